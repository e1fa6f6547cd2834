import { setTimeout } from "node:timers/promises";
import { afterAll, beforeAll } from "vitest";
import { readSettings } from "../platform/settings";
import { startServer } from "../start-server";
import { runDueWork } from "../timers";
import { scratchDatabase } from "./scratch-database";

/** A real server for one test file, on an empty database, with a clock that the tests can move. */
export function useTestServer({ env = {}, prepare } = {}) {
  let offset = 0;
  let database;
  let running;

  async function start(port = "0") {
    const settings = readSettings({ ...database.env, PORT: port, ...env });
    running = await startServer(settings, { clock: server.now, prepare });
    Object.assign(server, { settings, origin: running.origin, store: running.store, db: running.store.db });
  }

  const server = {
    now: () => Date.now() + offset,
    /** Moves the clock, and does whatever has then fallen due. */
    async travelTo(time) {
      offset = new Date(time).getTime() - Date.now();
      await runDueWork(server.store);
    },
    travel: (milliseconds) => server.travelTo(server.now() + milliseconds),
    async restart() {
      await running.stop(0);
      // Lets clients notice that their kept-alive sockets have closed.
      await setTimeout(100);
      await start(new URL(server.origin).port);
    },
  };

  beforeAll(async () => {
    database = await scratchDatabase();
    await start();
  });
  afterAll(async () => {
    await running.stop(0);
    database.remove();
  });
  return server;
}
