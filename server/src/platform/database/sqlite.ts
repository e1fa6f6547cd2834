import { closeSync, mkdirSync, openSync, statSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import type { Change, ChangeListener, Engine } from "./engine";
import { groupCommits } from "./group-commit";
import { migrate } from "./migrate";
import { copyDatabase } from "./sqlite-copies";
import { withStatementCache } from "./sqlite-statements";
import type { Tables } from "./tables";

export const sqliteFileIn = (dataDir: string): string => join(dataDir, "league.db");

/** SQLite goes on writing to a file that has been deleted, and would let us acknowledge what nobody can read. */
function watchForLoss(files: string[]): () => void {
  const identify = () => files.map((file) => statSync(file, { throwIfNoEntry: false })?.ino).join();
  const opened = identify();
  return () => {
    if (identify() !== opened)
      throw new Error(`${files[0]} was removed or replaced. Restore it and restart.`);
  };
}

/** On a connection of its own, since SQLite copies nothing from within a transaction. */
function backUpBeforeUpgrade(file: string, nextMigration: string): void {
  const target = `${file}.before-${nextMigration}`;
  const reader = new Database(file, { readonly: true });
  try {
    copyDatabase(reader, target);
  } catch (error) {
    throw new Error(
      `The database was not upgraded, since it could not be copied to ${target}: ${String(error)}`,
    );
  } finally {
    reader.close();
  }
  console.log(`Upgrading the database. A backup of it is kept as ${target}`);
}

export async function openSqlite(dataDir: string, onChange: ChangeListener): Promise<Engine> {
  const file = sqliteFileIn(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  closeSync(openSync(file, "a", 0o600));

  const connection = new Database(file);
  connection.pragma("journal_mode = WAL");
  // In WAL mode, anything less than FULL leaves a commit unsynced.
  connection.pragma("synchronous = FULL");
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  // Live games rewrite the same few pages, so a longer log means far fewer of them copied back.
  connection.pragma("wal_autocheckpoint = 4000");
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: withStatementCache(connection) }) });

  const dialect = { serial: "integer primary key autoincrement", bytes: "blob", clustered: "without rowid" };
  // Kysely leaves SQLite's migrations outside a transaction.
  connection.exec("begin immediate");
  await migrate(db, dialect, (next) => backUpBeforeUpgrade(file, next));
  connection.exec("commit");

  const assertNotLost = watchForLoss([file, `${file}-wal`]);
  const inGroup = groupCommits(db, connection, assertNotLost);
  return {
    db,
    async commit(work) {
      const changes: Change[] = [];
      // SQLite runs one write at a time, so there is nothing to lock.
      const result = await inGroup((held) =>
        work({ db: held, lock: async () => undefined, publish: (change) => changes.push(change) }),
      );
      changes.forEach(onChange);
      return result;
    },
    close: () => db.destroy(),
  };
}
