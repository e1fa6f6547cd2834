import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { Settings } from "../platform/settings";
import { startServer, type RunningServer } from "../start-server";

/** The build puts the web app beside the bundled command. */
const WEB_ROOT = fileURLToPath(new URL("../web", import.meta.url));

export async function serve(settings: Settings): Promise<RunningServer> {
  if (!existsSync(WEB_ROOT)) throw new Error("The web app has not been built. Run: npm run build");
  const server = await startServer(settings, { webRoot: WEB_ROOT });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
  console.log(`Flag League is running at ${server.origin}`);
  return server;
}
