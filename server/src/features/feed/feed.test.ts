import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { notificationsOf, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

test("the feed pages newest first, and an item that arrives meanwhile repeats or hides none", async () => {
  const { admin, leagueId, newGame } = await smallLeague(server);
  for (let day = 0; day < 35; day += 1) await newGame();
  const first = await admin.call(endpoints.feed, { query: { leagueId } });
  await newGame();
  const second = await admin.call(endpoints.feed, { query: { leagueId, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(
    Array.from({ length: 35 }, (_, index) => `Match day ${35 - index} has 1 new game.`),
  );
  expect(second.nextCursor).toBeNull();
});

test("a type that is switched off makes no notification, and leaves the others on", async () => {
  const { hawks, finalGame } = await smallLeague(server);
  const [max, mia] = hawks.players;
  await max.call(endpoints.saveNotifySettings, { body: { notifyPrefs: { result: false } } });
  await max.call(endpoints.saveNotifySettings, { body: { notifyPrefs: { award: false } } });
  await finalGame([]);
  const typesOf = async (user) => (await notificationsOf(user)).map(({ type }) => type);
  expect([await typesOf(max), await typesOf(mia)]).toEqual([
    ["scheduleChange", "invite"],
    ["result", "scheduleChange", "invite"],
  ]);
});
