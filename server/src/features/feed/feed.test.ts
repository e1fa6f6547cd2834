import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { ApiGameDriver } from "../../api-client/api-game";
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

test("notifications are unread until marked, and marking spares those that came since and other people's", async () => {
  const { hawks, newGame } = await smallLeague(server);
  const [max, mia] = hawks.players;
  const listOf = (user) => user.call(endpoints.notifications, { query: {} });
  await newGame();
  const { items } = await listOf(max);
  await newGame();
  await max.call(endpoints.readNotifications, { body: { through: items[0].id } });
  expect(await listOf(max)).toMatchObject({
    unreadCount: 1,
    items: [true, false, false].map((unread) => ({ unread })),
  });
  expect((await listOf(mia)).unreadCount).toBe(3);
});

test("a removed referee is told nothing more of a game that still bears their name", async () => {
  const { admin, bears, seasonId, newGame } = await smallLeague(server, { teams: 3 });
  // They still play in the league, so they could read whatever was sent.
  const [referee] = bears.players;
  await referee.join(admin, "referee", seasonId);
  const { id } = await newGame({ refereeId: referee.id });
  const game = await (await ApiGameDriver.open(admin, id)).begin();
  await admin.call(endpoints.removeReferee, { params: { id: seasonId, userId: referee.id } });
  await game.finish([], admin);
  expect(await game.sheet()).toMatchObject({ state: "final", refereeId: referee.id });
  expect(await notificationsOf(referee, "scheduleChange")).toHaveLength(1);
  expect(await notificationsOf(referee, "result")).toEqual([]);
});

test("the feed, Home and notifications show a season only to those who may read it", async () => {
  const { admin, hawks, owls, bears, leagueId, joinCode, finalGame, moveTo } = await smallLeague(server, {
    teams: 3,
  });
  await finalGame([], { away: bears });
  await moveTo("closed");
  const { id: seasonId } = await admin.call(endpoints.addSeason, { params: { id: leagueId }, body: {} });
  await admin.call(endpoints.moveSeason, { params: { id: seasonId }, body: { status: "registration" } });
  const decide = ({ id }, status) =>
    admin.call(endpoints.decideRegistration, { params: { id }, body: { status } });
  let registration;
  for (const { id: teamId, coach } of [hawks, owls, bears])
    registration = await decide(
      await coach.call(endpoints.registerTeam, { body: { joinCode, teamId } }),
      "approved",
    );
  for (const away of [bears, owls]) {
    const fixtures = [
      { homeTeamId: hawks.id, awayTeamId: away.id, startsAt: "2040-05-20T10:00:00Z", field: "North" },
    ];
    await admin.call(endpoints.saveMatchDay, {
      body: { id: seasonId, seasonId, number: 1, date: "2040-05-20", fixtures },
    });
  }

  const seasonsShownTo = async (user) =>
    [
      (await user.call(endpoints.feed, { query: { leagueId } })).items,
      (await user.call(endpoints.home)).feed,
      await notificationsOf(user, "scheduleChange"),
    ].map((items) => [...new Set(items.map((item) => (item.seasonId === seasonId ? 2 : 1)))].join());
  expect(await seasonsShownTo(bears.coach)).toEqual(["2,1", "2,1", "2,1"]);
  await decide(registration, "rejected");
  expect(await seasonsShownTo(bears.coach)).toEqual(["1", "1", "1"]);
  expect((await notificationsOf(bears.coach))[0].type).toBe("registrationDecision");
});
