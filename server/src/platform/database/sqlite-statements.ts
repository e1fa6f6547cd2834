import type Database from "better-sqlite3";
import type { SqliteDatabase, SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";

/** Naming a row's values here takes half the time that it takes the driver. */
function withRowsNamedHere(statement: Database.Statement): SqliteStatement {
  const names = statement.columns().map(({ name }) => name);
  function named(values: unknown): object {
    const row: Record<string, unknown> = {};
    for (let place = 0; place < names.length; place += 1)
      row[names[place] as string] = (values as unknown[])[place];
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(named),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    run: (parameters) => statement.run(parameters),
  };
}

/** Kysely prepares each query afresh, which costs more than running most of ours. */
export function withStatementCache(connection: Database.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod(text) {
      const statement = connection.prepare(text);
      return statement.reader ? withRowsNamedHere(statement) : statement;
    },
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}
