import type { Settings } from "../settings";
import type { Change, ChangeListener } from "./engine";
import type { Db } from "./tables";

/** One transaction. Query through its own `db`: on SQLite the outer one would wait for it forever. */
export type Tx = { db: Db; now: string; publish(change: Change): void };

export type Store = Awaited<ReturnType<typeof openStore>>;

export async function openStore(settings: Pick<Settings, "dataDir" | "databaseUrl">, clock = Date.now) {
  const listeners = new Set<ChangeListener>();
  const tell: ChangeListener = (change) => listeners.forEach((listener) => listener(change));
  const engine = settings.databaseUrl
    ? await (await import("./postgres")).openPostgres(settings.databaseUrl, tell)
    : await (await import("./sqlite")).openSqlite(settings.dataDir, tell);
  const now = (): string => new Date(clock()).toISOString();

  /** For work that locks its own game, so that games never wait for one another. */
  function writeUnlocked<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const changes: Change[] = [];
    return engine.commit(
      (db) => work({ db, now: now(), publish: (change) => changes.push(change) }),
      changes,
    );
  }

  return {
    db: engine.db,
    clock,
    now,
    writeUnlocked,

    /** Runs alone among all other such writes, in every process, so that a check still holds at the insert. */
    write: <Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> =>
      writeUnlocked(async (tx) => {
        await tx.db.updateTable("server").set({ id: 1 }).execute();
        return work(tx);
      }),

    /** For several reads that must see the same moment. */
    snapshot: <Result>(work: (db: Db) => Promise<Result>): Promise<Result> =>
      engine.db.transaction().setIsolationLevel("repeatable read").execute(work),

    onChange: (listener: ChangeListener): void => void listeners.add(listener),
    close: engine.close,
  };
}
