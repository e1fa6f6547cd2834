import { smallLeague } from "../../server/src/testing/small-league";
import { see, storedForOffline } from "./screen";

export const SYNC = { timeout: 45_000 };

/** The referee's recorder on a live game, with the link then cut. */
export async function recordOffline({ open, server, link }, options = {}) {
  const league = await smallLeague(server);
  const game = await league.liveGame();
  const page = await open(league.referee, `/games/${game.id}/record`, { origin: link.origin, ...options });
  await see(page, "Everything is sent");
  await storedForOffline(page);
  link.set("down");
  return { ...league, game, page };
}

export async function reopenTab(page, path) {
  const context = page.context();
  await page.close();
  const next = await context.newPage();
  await next.goto(path);
  return next;
}

/** As when a phone finds a signal again. */
export async function reconnect(page, link) {
  link.set("up");
  await page.evaluate(() => window.dispatchEvent(new Event("online")));
}

/** Everything in the browser's durable store, by key. */
export const durableEntries = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await resultOf(indexedDB.open("recorder"))).transaction("entries").objectStore("entries");
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf));
    return Object.fromEntries(keys.map((key, place) => [key, values[place]]));
  });
