import type { Kysely } from "kysely";
import { runStatements } from "./statements";

export const gameHistory = (db: Kysely<unknown>): Promise<void> => runStatements(db, ``);
