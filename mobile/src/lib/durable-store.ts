import { openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";
import { endOfPrefix, type DurableStore } from "./key-value-store";

let opened: SQLiteDatabase | undefined;

function database(): SQLiteDatabase {
  if (opened) return opened;
  const db = openDatabaseSync("recorder.db");
  db.execSync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma fullfsync = on;
    create table if not exists entries (key text primary key, value text not null)`);
  return (opened = db);
}

function entriesBetween(first: string, last: string): Map<string, string> {
  const rows = database().getAllSync<{ key: string; value: string }>(
    "select key, value from entries where key between ? and ?",
    first,
    last,
  );
  return new Map(rows.map(({ key, value }) => [key, value]));
}

export const durableStore: DurableStore = {
  read: async (prefix) => entriesBetween(prefix, endOfPrefix(prefix)),

  async write(changes, guard) {
    if (entriesBetween(guard.key, guard.key).get(guard.key) !== guard.value) return false;
    const db = database();
    db.withTransactionSync(() => {
      for (const [key, value] of changes) {
        if (value === undefined) db.runSync("delete from entries where key = ?", key);
        else db.runSync("replace into entries values (?, ?)", key, value);
      }
    });
    return true;
  },

  async removeAll(prefix) {
    database().runSync("delete from entries where key between ? and ?", prefix, endOfPrefix(prefix));
  },

  watch: () => () => undefined,
};
