import type { Kysely } from "kysely";
import { runStatements } from "./statements";

export const notices = (db: Kysely<unknown>): Promise<void> => runStatements(db, ``);
