import type { Kysely } from "kysely";
import { runStatements } from "./statements";

export const rosters = (db: Kysely<unknown>): Promise<void> => runStatements(db, ``);
