import type { Kysely } from "kysely";
import { runStatements } from "./statements";

export const seasons = (db: Kysely<unknown>): Promise<void> => runStatements(db, ``);
