import type { Kysely } from "kysely";
import type { AccountTables } from "./accounts";
import type { AwardTables } from "./awards";
import type { GameTables } from "./games";
import type { LeagueTables } from "./leagues";
import type { NewsTables } from "./news";
import type { TeamTables } from "./teams";

export { flag, type Flag } from "./flag";

export type Tables = AccountTables & LeagueTables & TeamTables & GameTables & AwardTables & NewsTables;

export type Db = Kysely<Tables>;

/** A list for `in`, which PostgreSQL will not take empty. No id is the empty string. */
export const anyOf = (ids: readonly string[]): readonly string[] => (ids.length > 0 ? ids : [""]);
