import type { Kysely } from "kysely";
import { runStatements } from "./statements";

export const awards = (db: Kysely<unknown>): Promise<void> => runStatements(db, ``);
