import { appendFileSync, cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { readSettings } from "../server/src/platform/settings";
import { startServer } from "../server/src/start-server";
import { scratchDatabase } from "../server/src/testing/scratch-database";
import { smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { durableEntries } from "./support/offline";
import { recordPlay, see, storedForOffline } from "./support/screen";

test("the web app can be added to a home screen", async ({ open }) => {
  const page = await open();
  await storedForOffline(page);
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  expect([errors, JSON.parse(data).display]).toEqual([[], "standalone"]);
  const { installabilityErrors } = await devTools.send("Page.getInstallabilityErrors");
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("a new release is picked up, and the queue is left as it was", async ({ open }) => {
  const database = await scratchDatabase();
  const webRoot = join(database.dataDir, "web");
  cpSync("dist/web", webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await startServer(readSettings(database.env), { webRoot });
  const { referee, liveGame } = await smallLeague(server);
  const game = await liveGame();
  const page = await open(referee, `/games/${game.id}/record`, { origin: server.origin });
  await storedForOffline(page);
  await page.context().route("**/actions", (route) => route.abort());
  await recordPlay(page, "Touchdown", "Max Hawk");
  await see(page, /1 play/);
  const queued = async () =>
    Object.entries(await durableEntries(page)).filter(([key]) => key.includes("/pending/"));
  const before = await queued();

  appendFileSync(join(webRoot, "index.html"), '<meta name="release" content="next">');
  const worker = join(webRoot, "sw.js");
  writeFileSync(worker, readFileSync(worker, "utf8").replace(/(url:"index.html",revision:")\w+/, "$1next"));
  await expect(async () => {
    await page.reload();
    await expect(page.locator("meta[name=release]")).toHaveCount(1, { timeout: 3000 });
  }).toPass({ timeout: 60_000 });
  await see(page, /1 play/);
  expect([before.length, await queued()]).toEqual([1, before]);

  await page.context().unroute("**/actions");
  await expect.poll(() => game.sheet(), { timeout: 45_000 }).toMatchObject({ homeScore: 6 });
  await page.close();
  await server.stop();
  database.remove();
});
