import { Migrator, type Kysely } from "kysely";
import { firstRelease, type Dialect } from "./migrations/001-first-release";
import type { Db } from "./tables";

/** A released migration never changes. Add the next one below it. */
const MIGRATIONS = { "001-first-release": firstRelease };

export async function migrate(db: Db, dialect: Dialect): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (on: Kysely<unknown>) => up(on, dialect) }]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
