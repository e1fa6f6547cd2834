import type { FastifyBaseLogger } from "fastify";
import type { Store } from "./platform/database/store";
import { finaliseOverdueGames } from "./features/recording/auto-final";
import { sendDueReminders } from "./features/schedule/reminders";

const TICK_MS = 5000;

/** What is due is read from the database each time, so it survives a restart and happens once among processes. */
export async function runDueWork(store: Store): Promise<void> {
  await sendDueReminders(store);
  await finaliseOverdueGames(store);
}

/** Returns a function that stops the timers and waits for work under way. */
export function startTimers(store: Store, log: FastifyBaseLogger): () => Promise<void> {
  let running: Promise<void> | undefined;
  const tick = () => {
    running ??= runDueWork(store)
      .catch((error: Error) => log.error({ stack: error.stack }, "timed work failed"))
      .finally(() => (running = undefined));
  };
  const timer = setInterval(tick, TICK_MS);
  tick();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
