// Serves the demo league from source at one address: the API from a server that restarts on each edit, the rest from Metro.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { createRequire } from "node:module";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { installPackages, sqliteStepIfNeeded } from "./install.mjs";
import { EXPO_ENV, runSteps } from "./steps.mjs";

const HOST = "127.0.0.1";
const { resolve } = createRequire(import.meta.url);

async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, HOST), "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

async function untilListening({ host, port }) {
  for (;;) {
    const socket = connect(port, host);
    const isOpen = await once(socket, "connect").then(
      () => true,
      () => false,
    );
    socket.destroy();
    if (isOpen) return;
    await setTimeout(50);
  }
}

/** It ends with us, and we with it. */
function start(program, words, { cwd, env }) {
  const options = { stdio: ["ignore", "inherit", "inherit"], cwd, env: { ...process.env, ...env } };
  const child = spawn(process.execPath, [resolve(program), ...words], options);
  child.on("exit", (status) => process.exit(status ?? 0));
  process.once("exit", () => child.kill());
}

await installPackages();
await runSteps([
  sqliteStepIfNeeded(),
  { title: "Copying fonts and icons", command: "node mobile/scripts/prepare-public.mjs" },
]);
const { createProxyServer } = await import("http-proxy-3");

const api = { host: HOST, port: await freePort() };
const metro = { host: "localhost", port: await freePort() };
const proxy = createProxyServer().on("error", (_error, _request, response) => response.destroy());
// The app has to see its event stream end with the old server, since it then reloads what it shows.
proxy.on("proxyRes", (reply, _request, response) => reply.on("error", () => response.destroy()));

const front = createServer(async (request, response) => {
  const target = request.url.startsWith("/api/") ? api : metro;
  await untilListening(target);
  proxy.web(request, response, { target });
}).on("upgrade", (request, socket, head) => proxy.ws(request, socket, head, { target: metro }));
await once(front.listen(process.env.PORT || 3333, HOST), "listening").catch((error) => {
  console.error(`${error.message}. Set PORT to a free one.`);
  process.exit(1);
});

// The league and its sign-ins outlast the server's restarts, and end with us.
const dataDir = mkdtempSync(join(tmpdir(), "flag-league-dev-"));
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit());
start("tsx/cli", ["watch", "--clear-screen=false", "server/src/cli/dev-api.ts", dataDir], {
  env: { PORT: api.port },
});
// Metro watches no files where CI is set.
start("expo/bin/cli", ["start", "--localhost", "--port", metro.port], {
  cwd: "mobile",
  env: { ...EXPO_ENV, CI: "0" },
});
process.once("exit", () => rmSync(dataDir, { recursive: true, force: true }));

await Promise.all([api, metro].map(untilListening));
console.log(`\nFlag League is running at http://${HOST}:${front.address().port}`);
console.log("The first page waits for Metro to bundle the app.");
