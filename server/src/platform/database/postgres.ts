import { Socket } from "node:net";
import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Turns } from "../turns";
import type { ChangeListener, Engine } from "./engine";
import { migrate } from "./migrate";
import { listenForChanges } from "./postgres-changes";
import { postgresCommits } from "./postgres-commit";
import type { Tables } from "./tables";

const DIALECT = { serial: "bigint generated always as identity primary key", bytes: "bytea", clustered: "" };

/** A connection can die without a word. Each end gives up on the other after this long. */
const SILENCE_MS = 8000;

/** With these the database ends a dead process's transaction, and so frees its locks. */
const GIVE_UP_ON_US = `
  set idle_in_transaction_session_timeout = ${SILENCE_MS};
  set tcp_user_timeout = ${SILENCE_MS};
  set tcp_keepalives_idle = 4; set tcp_keepalives_interval = 2; set tcp_keepalives_count = 2;`;

const SHORT_QUERIES = `set statement_timeout = ${SILENCE_MS};`;

/** A write that waits longer for a row starts again. So it sits on no connection, and no deadlock lasts. */
const SHORT_WAITS = `set lock_timeout = 10;`;

// Counts and sums would arrive as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function socketThatGivesUp(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () => socket.destroy(new Error("PostgreSQL stopped answering.")));
}

function openPool(config: pg.PoolConfig, sessionSettings: string): Kysely<Tables> {
  const pool = new pg.Pool({ ...config, onConnect: (client) => client.query(sessionSettings) });
  // A connection that drops fails its own query. With no listener, its error event would end the process as well.
  pool.on("error", () => undefined).on("connect", (client) => client.on("error", () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export async function openPostgres(
  connectionString: string,
  onChange: ChangeListener,
  turns: Turns,
): Promise<Engine> {
  const patient = { connectionString, connectionTimeoutMillis: 5000 };
  // A migration may rightly be silent for minutes, or wait for another process's.
  const migrating = openPool(patient, GIVE_UP_ON_US);
  await migrate(migrating, DIALECT).finally(() => migrating.destroy());

  const config = { ...patient, stream: socketThatGivesUp, idleTimeoutMillis: 5000, max: 8 };
  const reads = openPool(config, GIVE_UP_ON_US + SHORT_QUERIES);
  const writes = openPool(config, GIVE_UP_ON_US + SHORT_QUERIES + SHORT_WAITS);
  const stopListening = await listenForChanges(config, onChange);
  return {
    db: reads,
    commit: postgresCommits(writes, turns),
    close: async () => void (await Promise.all([stopListening(), reads.destroy(), writes.destroy()])),
  };
}
