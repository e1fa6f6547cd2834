import { setTimeout } from "node:timers/promises";
import pg from "pg";
import type { Turns } from "../turns";
import { isClash } from "./clashes";
import type { Change, Engine, EngineTransaction } from "./engine";
import { advisoryLocks, LockBusy } from "./locks";
import { sendChanges } from "./postgres-changes";
import type { Db } from "./tables";

/** Longer than the database lets a dead process keep its locks. */
const LONGEST_WAIT_MS = 20_000;
const LONGEST_PAUSE_MS = 200;
/** A rule that lost a race sees the winner's row on its next run, and can then give its own answer. */
const RERUNS_AFTER_CLASH = 2;
const LOCK_TIMED_OUT = "55P03";

/** One of our locks was busy, or a row's was. PostgreSQL's error says which row. */
function busyLockOf(error: unknown): LockBusy | undefined {
  if (error instanceof LockBusy) return error;
  const isRowBusy = error instanceof pg.DatabaseError && error.code === LOCK_TIMED_OUT;
  return isRowBusy ? new LockBusy(error.where ?? "a row", []) : undefined;
}

/** Commits on PostgreSQL. A write that finds a lock busy waits in this process, holding no connection and no turn. */
export function postgresCommits(pool: Db, turns: Turns): Engine["commit"] {
  const lastInLine = new Map<string, Promise<void>>();

  /** Only the first in a lock's line asks the database for it. Returns the way to leave. */
  async function reachFrontOfLine(key: string): Promise<() => void> {
    const ahead = lastInLine.get(key);
    let letNextIn: () => void;
    const place = new Promise<void>((resolve) => (letNextIn = resolve));
    lastInLine.set(key, place);
    await turns.standAside(async () => ahead);
    return () => {
      if (lastInLine.get(key) === place) lastInLine.delete(key);
      letNextIn();
    };
  }

  const attempt = <Result>(work: (transaction: EngineTransaction) => Promise<Result>, waited?: LockBusy) =>
    pool.transaction().execute(async (db) => {
      const changes: Change[] = [];
      // A newcomer does not jump a line.
      const lock = await advisoryLocks(db, waited?.wanted ?? [], (key) => !waited && lastInLine.has(key));
      const result = await work({ db, lock, publish: (change) => changes.push(change) });
      await sendChanges(db, changes);
      return result;
    });

  return async (work) => {
    const giveUpAt = Date.now() + LONGEST_WAIT_MS;
    let [pauseMs, clashes] = [2, 0];
    let waited: LockBusy | undefined;
    let leaveLine: (() => void) | undefined;

    async function waitOut(error: unknown): Promise<void> {
      if (isClash(error) && (clashes += 1) <= RERUNS_AFTER_CLASH) return;
      const busy = busyLockOf(error);
      if (!busy || Date.now() > giveUpAt) throw error;
      if (busy.key === waited?.key) {
        pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
        await turns.standAside(() => setTimeout(pauseMs * Math.random()));
      } else {
        leaveLine?.();
        leaveLine = await reachFrontOfLine(busy.key);
      }
      waited = busy;
    }

    try {
      for (;;) {
        try {
          return await attempt(work, waited);
        } catch (error) {
          await waitOut(error);
        }
      }
    } finally {
      leaveLine?.();
    }
  };
}
