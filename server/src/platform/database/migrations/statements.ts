import { sql, type Kysely } from "kysely";

/** Runs them one at a time, as both drivers require. */
export async function runStatements(db: Kysely<unknown>, statements: string): Promise<void> {
  for (const statement of statements.split(";").filter((text) => text.trim()))
    await sql.raw(statement).execute(db);
}
