import { sql } from "kysely";
import { runFixed } from "../../platform/database/fixed-sql";
import type { Db, Tables } from "../../platform/database/tables";

const ROWS_PER_INSERT = 50;

/** Each table's key within a game. */
const KEYS = { plays: "seq", checkIns: "userId", gamePlayers: "userId", gameActions: "clientId" } as const;

type GameTable = keyof typeof KEYS;

function upsertOf(table: GameTable, columns: string[], rowCount: number) {
  const key = ["gameId", KEYS[table]];
  const blank = sql`(${sql.join(columns.map(() => null))})`;
  const replaced = columns.filter((column) => !key.includes(column)).map((column) => sql.id(column));
  return sql`
    insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    values ${sql.join(Array(rowCount).fill(blank))}
    on conflict (${sql.join(key.map((column) => sql.id(column)))})
    do update set ${sql.join(replaced.map((column) => sql`${column} = excluded.${column}`))}
  `;
}

/** Inserts a game's rows, or replaces those that it has. */
export async function putRows<Table extends GameTable>(
  db: Db,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    const some = rows.slice(first, first + ROWS_PER_INSERT);
    const shape = `${table} ${some.length} ${columns.join()}`;
    const values = [];
    for (const row of some) for (const column of columns) values.push(row[column]);
    await runFixed(db, shape, () => upsertOf(table, columns, some.length), values);
  }
}
