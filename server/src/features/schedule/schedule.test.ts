import { endpoints, HOUR_MS } from "@flag-league/domain";
import { beforeEach, expect, test } from "vitest";
import { ApiGameDriver } from "../../api-client/api-game";
import { MINUTE, newUser, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
let league, admin, referee, hawks, owls, bears, base;
beforeEach(async () => {
  ({ admin, referee, hawks, owls, bears } = league = await smallLeague(server, { teams: 3 }));
  base = server.now();
});

const fixture = (name, home, away, minutes = 0, more = {}) => ({
  id: `${league.seasonId}-${name}`,
  homeTeamId: home.id,
  awayTeamId: away.id,
  startsAt: new Date(base + minutes * MINUTE).toISOString(),
  field: "North",
  ...more,
});
const save = (fixtures, number = 1, revision = undefined) =>
  admin.attempt(endpoints.saveMatchDay, {
    body: {
      id: `${league.seasonId}-day${number}`,
      seasonId: league.seasonId,
      number,
      date: "2027-03-21",
      fixtures,
      revision,
    },
  });
const schedule = async () =>
  (await admin.call(endpoints.matchDays, { query: { seasonId: league.seasonId } })).matchDays.map(
    ({ games }) => games.map(({ state, version }) => `${state} v${version}`),
  );

test("saving keeps ids and order, raises the version only of what changed, and cancels what is left out", async () => {
  const [first, second] = [fixture("a", hawks, owls, 300), fixture("b", owls, bears, 200)];
  expect((await save([first, second])).body.games.map(({ id }) => id)).toEqual([first.id, second.id]);
  await save([{ ...first, field: "South" }, second]);
  expect(await schedule()).toEqual([["scheduled v0", "scheduled v1"]]);
  for (const _ of [1, 2]) expect(await verdict(save([second]))).toBe("200");
  expect(await schedule()).toEqual([["scheduled v0", "cancelled v2"]]);
  expect((await notificationsOf(hawks.players[0], "scheduleChange")).map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Hawks v Owls .*was cancelled/),
    "Hawks v Owls is now on South.",
    "New game: Hawks v Owls on match day 1, on North.",
  ]);
});

test("a save made from an old reading of the day undoes nobody's change, and a retry is no such save", async () => {
  const [first, second] = [fixture("a", hawks, owls), fixture("b", owls, bears, 200)];
  const { revision } = (await save([first])).body;
  await (await ApiGameDriver.open(admin, first.id)).begin();
  for (const _ of [1, 2]) expect(await verdict(save([first, second], 1, revision))).toBe("200");
  expect(await verdict(save([{ ...first, field: "South" }], 1, revision))).toBe("409 match_day_changed");
  expect(await schedule()).toEqual([["live v2", "scheduled v0"]]);
});

test("a started game keeps its teams and cannot be left out, but can move", async () => {
  const game = fixture("a", hawks, owls);
  await save([game]);
  await (await ApiGameDriver.open(admin, game.id)).begin();
  expect([await verdict(save([])), await verdict(save([{ ...game, awayTeamId: bears.id }]))]).toEqual([
    "409 fixture_played",
    "409 teams_fixed",
  ]);
  await save([{ ...game, refereeId: referee.id }], 2);
  expect(await schedule()).toEqual([[], ["live v3"]]);
});

test("changing a team before the start drops that team's check-in", async () => {
  const game = fixture("a", hawks, owls);
  await save([game]);
  const driver = await ApiGameDriver.open(admin, game.id);
  await driver.act({
    kind: "attendance",
    marks: [hawks, owls].map(({ id, players }) => ({ userId: players[0].id, teamId: id, present: true })),
  });
  await save([{ ...game, awayTeamId: bears.id }]);
  const { attendance } = await driver.sheet();
  expect([
    attendance.length,
    attendance.filter(({ present }) => present).map(({ displayName }) => displayName),
  ]).toEqual([6, ["Max Hawk"]]);
});

test("a bad fixture is named, and nothing of the day is saved", async () => {
  const other = await smallLeague(server);
  const fieldOf = async (bad) => (await save([fixture("ok", hawks, owls), bad])).body.field;
  expect(await fieldOf(fixture("a", hawks, hawks))).toBe("fixtures.1.awayTeamId");
  expect(await fieldOf(fixture("a", other.hawks, owls))).toBe("fixtures.1.homeTeamId");
  expect(await fieldOf(fixture("a", hawks, owls, 0, { refereeId: (await newUser(server)).id }))).toBe(
    "fixtures.1.refereeId",
  );
  expect(await verdict(save([fixture("a", hawks, owls, 0, { id: (await other.newGame()).id })]))).toBe(
    "409 id_taken",
  );
  expect(await schedule()).toEqual([]);
});

test("a double booking warns and saves, across match days too; back to back is none", async () => {
  const withReferee = { refereeId: referee.id };
  const [first, next] = [
    fixture("a", hawks, owls, 0, withReferee),
    fixture("b", owls, bears, 60, withReferee),
  ];
  expect((await save([first, next])).body.warnings).toEqual([]);
  const clash = fixture("c", bears, hawks, 119, withReferee);
  expect((await save([clash], 2)).body.warnings).toEqual([
    { message: "Bears is double-booked in two games that overlap.", gameIds: [clash.id, next.id] },
    { message: "Remy Referee is double-booked in two games that overlap.", gameIds: [clash.id, next.id] },
    { message: "North is double-booked: Bears v Hawks overlaps Owls v Bears.", gameIds: [clash.id, next.id] },
  ]);
});

test("the reminder comes once, 2 hours before, across restarts, and again if the kickoff moves", async () => {
  const game = fixture("a", hawks, owls, 180, { refereeId: referee.id });
  await save([game]);
  await owls.coach.call(endpoints.saveNotifySettings, { body: { notifyPrefs: { reminder: false } } });
  const counts = () =>
    Promise.all(
      [hawks.players[0], hawks.coach, referee, owls.coach, bears.coach].map(
        async (user) => (await notificationsOf(user, "reminder")).length,
      ),
    );
  await server.travel(59 * MINUTE);
  expect(await counts()).toEqual([0, 0, 0, 0, 0]);
  await server.travel(2 * MINUTE);
  await server.restart();
  await server.travel(MINUTE);
  expect(await counts()).toEqual([1, 1, 1, 0, 0]);
  await save([fixture("a", hawks, owls, 600, { refereeId: referee.id })]);
  await server.travel(7 * HOUR_MS);
  expect(await counts()).toEqual([2, 2, 2, 0, 0]);
});
