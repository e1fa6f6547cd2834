import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import type { Change, ChangeListener, Engine, EngineTransaction } from "./engine";
import { advisoryLocks, LockedOutOfOrder } from "./locks";
import { migrate } from "./migrate";
import type { Tables } from "./tables";

const CHANNEL = "flag_league";
const RELISTEN_MS = 1000;

// Counts and sums would arrive as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Hears every process's changes on a connection of its own, and gets it back when it drops. */
async function listen(config: pg.ClientConfig, onChange: ChangeListener): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on("notification", ({ payload }) => onChange(JSON.parse(payload ?? "") as Change));
    // An error is always followed by "end".
    client.on("error", () => undefined);
    client.on("end", () => {
      if (!stopped) retry = setTimeout(() => connect().catch(() => client.end()), RELISTEN_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    onChange({ kind: "gap" });
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

async function commit<Result>(
  pool: Kysely<Tables>,
  work: (transaction: EngineTransaction) => Promise<Result>,
  firstLocks: string[] = [],
): Promise<Result> {
  try {
    return await pool.transaction().execute(async (db) => {
      const payloads: string[] = [];
      const lock = await advisoryLocks(db, firstLocks);
      const result = await work({ db, lock, publish: (change) => payloads.push(JSON.stringify(change)) });
      if (payloads.length > 0) {
        await sql`select pg_notify(${CHANNEL}, text) from unnest(${payloads}::text[]) as text`.execute(db);
      }
      return result;
    });
  } catch (error) {
    if (error instanceof LockedOutOfOrder) return commit(pool, work, error.keys);
    throw error;
  }
}

export async function openPostgres(connectionString: string, onChange: ChangeListener): Promise<Engine> {
  const config = { connectionString, connectionTimeoutMillis: 5000, keepAlive: true };
  const pool = new pg.Pool(config);
  // A connection that drops fails its own query. Unheard, its error event would end the process as well.
  pool.on("error", () => undefined).on("connect", (client) => client.on("error", () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db, {
    serial: "bigint generated always as identity primary key",
    bytes: "bytea",
    clustered: "",
  });
  const stopListening = await listen(config, onChange);

  return {
    db,
    commit: (work) => commit(db, work),
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
