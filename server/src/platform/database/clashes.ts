const CLASHES = new Set([
  "23505",
  "23503",
  "SQLITE_CONSTRAINT_UNIQUE",
  "SQLITE_CONSTRAINT_PRIMARYKEY",
  "SQLITE_CONSTRAINT_FOREIGNKEY",
]);

/** The database refused a row because its key is taken, or because what it refers to has gone. */
export const isClash = (error: unknown): boolean => CLASHES.has((error as { code: string }).code);
