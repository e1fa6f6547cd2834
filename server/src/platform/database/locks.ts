import { sql } from "kysely";
import type { Db } from "./tables";

/** A transaction waits for locks only in this order, and by id within a kind, so no two can wait for each other. */
const LOCK_ORDER = ["league", "team", "game", "user"] as const;

/** Holds these until the transaction ends. Take it before reading what a rule checks, and before writing. */
export type Lock = (kind: (typeof LOCK_ORDER)[number], ids: string | readonly string[]) => Promise<void>;

/** A lock was wanted out of order while someone held it. The transaction starts again, and takes these first. */
export class LockedOutOfOrder extends Error {
  constructor(readonly keys: string[]) {
    super("A lock was wanted out of order.");
  }
}

/** One transaction's locks on PostgreSQL. They are advisory, so they also cover a row that is yet to be made. */
export async function advisoryLocks(db: Db, firstKeys: readonly string[]): Promise<Lock> {
  const held = new Set<string>();
  let last = "";

  async function take(keys: readonly string[]): Promise<void> {
    const wanted = [...new Set(keys)].filter((key) => !held.has(key)).sort();
    const [early, inOrder] = [wanted.filter((key) => key < last), wanted.filter((key) => key > last)];
    if (early.length > 0) {
      const { rows } = await sql<{ got: boolean }>`
        select pg_try_advisory_xact_lock(hashtextextended(key, 0)) as got from unnest(${early}::text[]) as key
      `.execute(db);
      if (!rows.every(({ got }) => got)) throw new LockedOutOfOrder([...held, ...wanted]);
    }
    if (inOrder.length > 0) {
      await sql`
        select pg_advisory_xact_lock(hashtextextended(key, 0)) from unnest(${inOrder}::text[]) as key
      `.execute(db);
    }
    for (const key of wanted) held.add(key);
    last = inOrder.at(-1) ?? last;
  }

  await take(firstKeys);
  return (kind, ids) => take([ids].flat().map((id) => `${LOCK_ORDER.indexOf(kind)} ${id}`));
}
