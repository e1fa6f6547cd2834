import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import pg from "pg";
import type { Change, ChangeListener } from "./engine";
import type { Db } from "./tables";

const CHANNEL = "flag_league_changes";
const HEARTBEAT_MS = 2000;
const RECONNECT_MS = 1000;

/** A notification holds under 8,000 bytes. A transaction's arrive together and in order, so its changes go in parts. */
export async function sendChanges(db: Db, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const texts = JSON.stringify(changes).match(/.{1,1990}/gsu) ?? [];
  const parts = texts.map((text, index) => `${texts.length - index - 1} ${text}`);
  // Commits that notify go one at a time, which is a wait worth sitting out.
  await sql`
    select set_config('lock_timeout', '0', true), pg_notify(${CHANNEL}, part) from unnest(${parts}::text[]) as part
  `.execute(db);
}

function joiningParts(onChange: ChangeListener): (notification: pg.Notification) => void {
  let received = "";
  return ({ payload = "" }) => {
    received += payload.slice(payload.indexOf(" ") + 1);
    if (!payload.startsWith("0 ")) return;
    const changes = JSON.parse(received) as Change[];
    received = "";
    changes.forEach(onChange);
  };
}

/** Receives every process's changes on a connection of its own, which it gets back when it drops or falls silent. */
export async function listenForChanges(
  config: pg.ClientConfig,
  onChange: ChangeListener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let isStopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    // The next heartbeat fails too.
    client.on("error", () => undefined).on("notification", joiningParts(onChange));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    onChange({ kind: "gap" });
  }

  async function keepListening(): Promise<void> {
    let isUp = true;
    for (;;) {
      await setTimeout(isUp ? HEARTBEAT_MS : RECONNECT_MS, undefined, { ref: false });
      if (isStopped) return;
      try {
        await (isUp ? client.query(`listen ${CHANNEL}`) : connect());
        isUp = true;
      } catch {
        isUp = false;
        void client.end();
      }
    }
  }

  await connect();
  void keepListening();
  return () => {
    isStopped = true;
    return client.end();
  };
}
