import { sql } from "kysely";
import type { Db, Tables } from "../../platform/database/tables";

const ROWS_PER_INSERT = 50;

/** Each table's key within a game. */
const KEYS = { plays: "seq", checkIns: "userId", gamePlayers: "userId", gameActions: "clientId" } as const;

/** Inserts a game's rows, or replaces those that it has. In plain SQL, since building it costs more than running it. */
export async function putRows<Table extends keyof typeof KEYS>(
  db: Db,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const into = sql.raw(`insert into "${table}" (${columns.map((column) => `"${column}"`).join()})`);
  const orReplace = sql.raw(
    `on conflict ("gameId", "${KEYS[table]}") do update set ${columns
      .filter((column) => !["gameId", KEYS[table]].includes(column))
      .map((column) => `"${column}" = excluded."${column}"`)
      .join()}`,
  );
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    const values = rows
      .slice(first, first + ROWS_PER_INSERT)
      .map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);
    await sql`${into} values ${sql.join(values)} ${orReplace}`.execute(db);
  }
}
