import { openDB, type IDBPDatabase } from "idb";
import { endOfPrefix, type DurableStore } from "./key-value-store";

type Database = IDBPDatabase<{ entries: { key: string; value: string } }>;

const otherTabs = new BroadcastChannel("recorder");
const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, endOfPrefix(prefix));

let connection: Promise<Database> | undefined;

/** Safari cuts the connection of a page that was long in the background, so any failure makes a new one. */
async function withDatabase<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  connection ??= openDB("recorder", 1, { upgrade: (db) => void db.createObjectStore("entries") });
  try {
    return await work(await connection);
  } catch (error) {
    connection = undefined;
    throw error;
  }
}

export const durableStore: DurableStore = {
  read: (prefix) =>
    withDatabase(async (db) => {
      const [{ store, done }, range] = [db.transaction("entries"), startingWith(prefix)];
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range), done]);
      return new Map(keys.map((key, place) => [key, values[place] as string]));
    }),

  write: (changes, guard) =>
    withDatabase(async (db) => {
      // Without "strict", a browser reports a write as done before it has reached the disk.
      const transaction = db.transaction("entries", "readwrite", { durability: "strict" });
      const { store, done } = transaction;
      async function writeIfUnchanged(): Promise<boolean> {
        if ((await store.get(guard.key)) !== guard.value) return false;
        const requests = [...changes].map(([key, value]) =>
          value === undefined ? store.delete(key) : store.put(value, key),
        );
        // From here it needs nothing more of the page, which may be busy drawing, or closed.
        transaction.commit();
        await Promise.all(requests);
        return true;
      }
      const [isWritten] = await Promise.all([writeIfUnchanged(), done]);
      if (isWritten) otherTabs.postMessage(guard.key);
      return isWritten;
    }),

  removeAll: (prefix) => withDatabase((db) => db.delete("entries", startingWith(prefix))),

  watch(onWrite) {
    const listener = ({ data }: MessageEvent<string>) => onWrite(data);
    otherTabs.addEventListener("message", listener);
    return () => otherTabs.removeEventListener("message", listener);
  },
};
