import type { Settings } from "../settings";
import type { ChangeListener, EngineTransaction } from "./engine";
import type { Db } from "./tables";

export type Tx = EngineTransaction & { now: string };

export type Store = Awaited<ReturnType<typeof openStore>>;

export async function openStore(settings: Pick<Settings, "dataDir" | "databaseUrl">, clock = Date.now) {
  const listeners = new Set<ChangeListener>();
  const tell: ChangeListener = (change) => listeners.forEach((listener) => listener(change));
  const engine = settings.databaseUrl
    ? await (await import("./postgres")).openPostgres(settings.databaseUrl, tell)
    : await (await import("./sqlite")).openSqlite(settings.dataDir, tell);
  const now = (): string => new Date(clock()).toISOString();

  return {
    db: engine.db,
    clock,
    now,

    /** The work locks what its rule needs with `tx.lock`. It may be run again, so it changes only the database. */
    write: <Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> =>
      engine.commit((transaction) => work({ ...transaction, now: now() })),

    /** For several reads that must see the same moment. */
    snapshot: <Result>(work: (db: Db) => Promise<Result>): Promise<Result> =>
      engine.db.transaction().setIsolationLevel("repeatable read").execute(work),

    onChange: (listener: ChangeListener): void => void listeners.add(listener),
    close: engine.close,
  };
}
