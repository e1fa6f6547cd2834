import { Migrator, type Kysely } from "kysely";
import { firstRelease, type Dialect } from "./migrations/001-first-release";
import { people } from "./migrations/002-people";
import { gameHistory } from "./migrations/003-game-history";
import { seasons } from "./migrations/004-seasons";
import { rosters } from "./migrations/005-rosters";
import { awards } from "./migrations/006-awards";
import { notices } from "./migrations/007-notices";
import { upkeep } from "./migrations/008-upkeep";
import type { Db } from "./tables";

/** A released migration never changes. Add the next one below it. */
const MIGRATIONS = {
  "001-first-release": firstRelease,
  "002-people": people,
  "003-game-history": gameHistory,
  "004-seasons": seasons,
  "005-rosters": rosters,
  "006-awards": awards,
  "007-notices": notices,
  "008-upkeep": upkeep,
};

/** Calls `beforeUpgrade` if the database holds an earlier release's data, before changing it. */
export async function migrate(
  db: Db,
  dialect: Dialect,
  beforeUpgrade?: (nextMigration: string) => void,
): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (on: Kysely<unknown>) => up(on, dialect) }]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const known = await migrator.getMigrations();
  const next = known.find(({ executedAt }) => !executedAt);
  if (next && next !== known[0]) beforeUpgrade?.(next.name);
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
