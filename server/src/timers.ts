import type { FastifyBaseLogger } from "fastify";
import { expireNotifications } from "./features/feed/expiry";
import { finaliseOverdueGames } from "./features/recording/auto-final";
import { sendDueReminders } from "./features/schedule/reminders";
import type { Store } from "./platform/database/store";

const TICK_MS = 5000;

type Job = (store: Store) => Promise<void>;

/** What is due is read from the database each time, so it survives a restart and happens once among processes. */
const JOBS: Job[] = [sendDueReminders, finaliseOverdueGames, expireNotifications];

export async function runDueWork(store: Store): Promise<void> {
  for (const job of JOBS) await job(store);
}

function repeat(job: Job, store: Store, log: FastifyBaseLogger): () => Promise<void> {
  let running: Promise<void> | undefined;
  function tick(): void {
    running ??= job(store)
      .catch((error: Error) => log.error({ stack: error.stack }, "timed work failed"))
      .finally(() => (running = undefined));
  }

  const timer = setInterval(tick, TICK_MS);
  tick();
  return async () => {
    clearInterval(timer);
    await running;
  };
}

/** Each job has its own timer, so one that fails stops no other. Returns a function that stops them and waits. */
export function startTimers(store: Store, log: FastifyBaseLogger): () => Promise<unknown> {
  const stops = JOBS.map((job) => repeat(job, store, log));
  return () => Promise.all(stops.map((stop) => stop()));
}
