import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import type { Change, ChangeListener, Engine } from "./engine";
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
    commit: (work, changes) =>
      db.transaction().execute(async (trx) => {
        const result = await work(trx);
        if (changes.length > 0) {
          const payloads = changes.map((change) => JSON.stringify(change));
          await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
            trx,
          );
        }
        return result;
      }),
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
