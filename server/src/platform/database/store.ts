import type { Settings } from "../settings";
import { createTurns } from "../turns";
import type { ChangeListener, EngineTransaction } from "./engine";
import type { Db } from "./tables";

export type Tx = EngineTransaction & { now: string };

/** As many as Node has threads for hashing, and fewer than PostgreSQL's pool has connections. */
const JOBS_AT_ONCE = 4;

export type Store = Awaited<ReturnType<typeof openStore>>;

export async function openStore(settings: Pick<Settings, "dataDir" | "databaseUrl">, clock = Date.now) {
  const listeners = new Set<ChangeListener>();
  const tell: ChangeListener = (change) => listeners.forEach((listener) => listener(change));
  const turns = createTurns(JOBS_AT_ONCE);
  const engine = settings.databaseUrl
    ? await (await import("./postgres")).openPostgres(settings.databaseUrl, tell, turns)
    : await (await import("./sqlite")).openSqlite(settings.dataDir, tell);
  const now = (): string => new Date(clock()).toISOString();
  const write = <Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> =>
    engine.commit(({ db, lock, publish }) => work({ db, lock, publish, now: now() }));

  return {
    db: engine.db,
    clock,
    now,
    /** Requests and timed work share these. */
    turns,

    /** The work locks what its rule needs with `tx.lock`. It may be run again, so it changes only the database. */
    write,

    /** For timed work: a write for each item, in turn with requests. One that fails or waits holds up no other. */
    async writeEach<Item>(
      items: readonly Item[],
      work: (tx: Tx, item: Item) => Promise<unknown>,
    ): Promise<void> {
      const writes = items.map((item) => turns.take("timed work", () => write((tx) => work(tx, item))));
      await Promise.allSettled(writes);
      await Promise.all(writes);
    },

    /** For several reads that must see the same moment. */
    snapshot: <Result>(work: (db: Db) => Promise<Result>): Promise<Result> =>
      engine.db.transaction().setIsolationLevel("repeatable read").execute(work),

    onChange: (listener: ChangeListener): void => void listeners.add(listener),
    close: engine.close,
  };
}
