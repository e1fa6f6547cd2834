import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { request } from "node:https";
import { createServer } from "node:net";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { findNginx } from "../../scripts/programs.mjs";
import { PASSWORD } from "../../server/src/api-client/api-user";
import { by, smallLeague } from "../../server/src/testing/small-league";
import { builtServer } from "../support/built-server";

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** Runs the documented configuration, changed only in its addresses and paths. */
async function startNginx(server) {
  const folder = server.env.DATA_DIR;
  const port = await freePort();
  const certificate =
    "req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=league.example.com -addext subjectAltName=DNS:league.example.com";
  execFileSync("openssl", certificate.split(" "), { cwd: folder, stdio: "ignore" });
  const site = readFileSync("docs/nginx.conf", "utf8")
    .replace("listen 443", `listen 127.0.0.1:${port}`)
    .replace("http://127.0.0.1:3333", server.origin)
    .replaceAll(/\/etc\/ssl\/league|\/var\/log\/nginx/g, folder);
  const scratchPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"]
    .map((kind) => `${kind}_temp_path ${folder}/${kind};`)
    .join("\n");
  writeFileSync(
    join(folder, "nginx.conf"),
    `daemon off; pid ${folder}/nginx.pid; events {} http {\n${scratchPaths}\n${site}}`,
  );
  const nginx = spawn(findNginx(), ["-c", join(folder, "nginx.conf"), "-e", "stderr"], { stdio: "ignore" });
  onTestFinished(() => void nginx.kill());

  const tls = {
    host: "127.0.0.1",
    port,
    servername: "league.example.com",
    ca: readFileSync(join(folder, "fullchain.pem")),
    agent: false,
  };
  const call = (path, { body, ...options } = {}) =>
    new Promise((resolve, reject) =>
      request({ ...tls, path, method: body ? "POST" : "GET", ...options }, resolve)
        .on("error", reject)
        .end(body),
    );
  await expect
    .poll(async () => (await call("/api/v1/health")).resume().statusCode, { timeout: 10_000 })
    .toBe(200);
  return call;
}

test.runIf(findNginx() && process.platform === "linux")(
  "behind nginx with HTTPS, events stream at once and each caller has their own rate limit",
  async () => {
    const server = await builtServer({ TRUST_PROXY: "127.0.0.1" });
    const call = await startNginx(server);
    const { hawks, referee, liveGame } = await smallLeague(server);
    const game = await liveGame();

    const stream = await call("/api/v1/live", {
      headers: { authorization: `Bearer ${await hawks.coach.refresh()}` },
    });
    let events = "";
    stream.on("data", (chunk) => (events += chunk)).on("error", () => undefined);
    await game.play(...by("td", hawks, 0));
    await expect.poll(() => events, { timeout: 5000 }).toContain('"homeScore":6');
    stream.destroy();

    async function signInFrom(localAddress, password, claimed = "192.0.2.1") {
      const headers = { "content-type": "application/json", "x-forwarded-for": claimed };
      return (
        await call("/api/v1/auth/signin", {
          localAddress,
          headers,
          body: JSON.stringify({ email: referee.email, password }),
        })
      ).resume().statusCode;
    }
    const guesses = [];
    while (guesses.length < 11)
      guesses.push(await signInFrom("127.0.0.2", "a guess", `192.0.2.${guesses.length}`));
    expect([guesses.at(-2), guesses.at(-1), await signInFrom("127.0.0.3", PASSWORD)]).toEqual([
      401, 429, 200,
    ]);

    (await call("/invite?code=ABCDEFGHJK")).resume();
    const log = () => readFileSync(join(server.env.DATA_DIR, "league.log"), "utf8");
    await expect.poll(log).toContain("GET /invite");
    expect(log()).not.toContain("ABCDEFGHJK");
  },
);
