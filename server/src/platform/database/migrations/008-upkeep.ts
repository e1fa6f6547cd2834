import type { Kysely } from "kysely";
import { runStatements } from "./statements";

export const upkeep = (db: Kysely<unknown>): Promise<void> =>
  runStatements(db, `create index notifications_age on notifications ("createdAt")`);
