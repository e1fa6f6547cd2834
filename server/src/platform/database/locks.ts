import { sql } from "kysely";
import type { Db } from "./tables";

/** A transaction that starts again takes its locks in this order, and by id within a kind, so one always gets through. */
const LOCK_ORDER = ["league", "team", "game", "user"] as const;

/** Holds these until the transaction ends. Take it before reading what a rule checks, and before writing. */
export type Lock = (kind: (typeof LOCK_ORDER)[number], ids: string | readonly string[]) => Promise<void>;

/** Someone else has `key`. The transaction ends, and starts again later by taking all that it `wanted`. */
export class LockBusy extends Error {
  constructor(
    readonly key: string,
    readonly wanted: readonly string[],
  ) {
    super(`The lock "${key}" stayed busy.`);
  }
}

/**
 * One transaction's locks on PostgreSQL. They are advisory, so they also cover a row that is yet to be made.
 * None is waited for here: a waiter would keep its connection and its other locks from everyone else.
 */
export async function advisoryLocks(
  db: Db,
  firstKeys: readonly string[],
  isSpokenFor: (key: string) => boolean,
): Promise<Lock> {
  const held = new Set<string>();

  async function firstRefusedOf(keys: string[]): Promise<string | undefined> {
    const { rows } = await sql<{ key: string }>`
      select key from unnest(${keys}::text[]) as key
      where not pg_try_advisory_xact_lock(hashtextextended(key, 0)) limit 1
    `.execute(db);
    return rows[0]?.key;
  }

  async function take(keys: readonly string[]): Promise<void> {
    const wanted = keys.filter((key) => !held.has(key)).sort();
    if (wanted.length === 0) return;
    const busy = wanted.find(isSpokenFor) ?? (await firstRefusedOf(wanted));
    if (busy) throw new LockBusy(busy, [...held, ...wanted]);
    for (const key of wanted) held.add(key);
  }

  await take(firstKeys);
  return (kind, ids) => take([ids].flat().map((id) => `${LOCK_ORDER.indexOf(kind)} ${kind} ${id}`));
}
