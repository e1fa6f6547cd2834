import { CompiledQuery, sql } from "kysely";
import type { Db, Tables } from "../../platform/database/tables";

const ROWS_PER_INSERT = 50;

/** Each table's key within a game. */
const KEYS = { plays: "seq", checkIns: "userId", gamePlayers: "userId", gameActions: "clientId" } as const;

type GameTable = keyof typeof KEYS;

/** Building a statement costs more than running it, so its text is kept. It holds only placeholders. */
const statements = new Map<string, string>();

function upsertText(db: Db, table: GameTable, columns: string[], rowCount: number): string {
  const key = ["gameId", KEYS[table]];
  const blank = sql`(${sql.join(columns.map(() => null))})`;
  const replaced = columns.filter((column) => !key.includes(column)).map((column) => sql.id(column));
  return sql`
    insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    values ${sql.join(Array(rowCount).fill(blank))}
    on conflict (${sql.join(key.map((column) => sql.id(column)))})
    do update set ${sql.join(replaced.map((column) => sql`${column} = excluded.${column}`))}
  `.compile(db).sql;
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
    const text = statements.get(shape) ?? upsertText(db, table, columns, some.length);
    statements.set(shape, text);
    const values = [];
    for (const row of some) for (const column of columns) values.push(row[column]);
    await db.executeQuery(CompiledQuery.raw(text, values));
  }
}
