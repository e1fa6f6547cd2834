import { buildApp, type AppOptions } from "./app";
import { openStore } from "./platform/database/store";
import type { Settings } from "./platform/settings";
import { startTimers } from "./timers";

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer(settings: Settings, options: AppOptions & { clock?: () => number } = {}) {
  const store = await openStore(settings, options.clock);
  const app = await buildApp(store, settings, options);
  const stopTimers = startTimers(store, app.log);
  app.addHook("onClose", async () => {
    await stopTimers();
    await store.close();
  });

  /** Requests under way get a moment to finish. A socket that has yet to send one would be waited for for minutes. */
  function stop(graceMs = 2000): Promise<void> {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), graceMs);
    return app.close().finally(() => clearTimeout(cutOff));
  }

  try {
    const origin = await app.listen({ port: settings.port, host: settings.host, backlog: 4096 });
    return { origin, app, store, stop };
  } catch (error) {
    await app.close();
    throw error;
  }
}
