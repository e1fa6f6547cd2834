import { endpoints, HOUR_MS, SCHEDULE_LIMITS } from "@flag-league/domain";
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
const dayId = (number) => `${league.seasonId}-day${number}`;
const gamesWhere = (query) =>
  admin.call(endpoints.seasonGames, { query: { seasonId: league.seasonId, ...query } });
const save = (fixtures, number = 1, revision = undefined) =>
  admin.attempt(endpoints.saveMatchDay, {
    body: {
      id: dayId(number),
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

test("moving a game in undoes no change made to it meanwhile, and a retry is no such move", async () => {
  const game = fixture("a", hawks, owls);
  await save([game]);
  const [seen] = (await gamesWhere()).games;
  await save([{ ...game, field: "South" }]);
  expect((await save([{ ...game, revision: seen.revision }], 2)).body).toMatchObject({
    code: "game_changed",
    games: [{ id: game.id }],
  });
  const [current] = (await gamesWhere({ ids: game.id })).games;
  expect(current).toMatchObject({ field: "South", matchDayNumber: 1 });
  for (const _ of [1, 2]) expect(await verdict(save([current], 2))).toBe("200");
  expect(await schedule()).toEqual([[], ["scheduled v2"]]);

  const remove = (number) =>
    verdict(
      admin.attempt(endpoints.deleteMatchDay, { params: { id: league.seasonId, dayId: dayId(number) } }),
    );
  expect([await remove(1), await remove(1), await remove(2)]).toEqual(["200", "200", "409 match_day_in_use"]);
  expect(await schedule()).toEqual([["scheduled v2"]]);
});

test("a team that has withdrawn keeps its settled games, and can be given no new one", async () => {
  const [played, next] = [fixture("a", hawks, bears), fixture("b", hawks, owls, 60)];
  await save([played, next]);
  await (await ApiGameDriver.open(admin, played.id)).act({ kind: "forfeit", winnerTeamId: hawks.id });
  const { registrations } = await admin.call(endpoints.registrations, {
    query: { seasonId: league.seasonId },
  });
  const { id } = registrations.find(({ teamId }) => teamId === bears.id);
  await bears.coach.call(endpoints.decideRegistration, { params: { id }, body: { status: "withdrawn" } });
  expect(await verdict(save([played, { ...next, field: "South" }]))).toBe("200");
  expect(await verdict(save([played, { ...next, awayTeamId: bears.id }]))).toBe("400 team_not_approved");
});

test("a schedule is read a day at a time, starting at the first with a game to come", async () => {
  const read = (query) =>
    hawks.coach.call(endpoints.schedule, { query: { seasonId: league.seasonId, ...query } });
  expect(await read()).toEqual({ matchDays: [], day: null });
  await save([fixture("a", hawks, owls)]);
  await save([]);
  await save([fixture("c", owls, bears, 120), fixture("b", hawks, bears, 60)], 2);
  await save([fixture("d", hawks, owls, 180)], 3);
  expect(await read({ limit: 1, matchDayId: "deleted" })).toMatchObject({
    matchDays: [1, 2, 3].map((number) => ({ id: dayId(number), number })),
    day: { number: 2, total: 2, games: [{ homeTeamName: "Hawks" }] },
  });
  expect((await read({ matchDayId: dayId(1) })).day.games).toMatchObject([{ state: "cancelled" }]);

  const namesWhere = async (query) => (await gamesWhere(query)).games.map(({ id }) => id.at(-1)).join("");
  const { startsAt } = fixture("c", owls, bears, 120);
  expect(await namesWhere({ states: "scheduled,live", exceptDayId: dayId(3) })).toBe("bc");
  expect([await namesWhere({ from: startsAt }), await namesWhere({ to: startsAt })]).toEqual(["cd", "abc"]);
  expect(await gamesWhere({ limit: 0 })).toEqual({ games: [], total: 4 });
});

test("a full season takes no more days or games, and what it has can still be changed", async () => {
  const { matchDaysPerSeason, gamesPerSeason } = SCHEDULE_LIMITS;
  const { seasonId } = league;
  const upTo = (count) => Array.from({ length: count - 1 }, (_, index) => index + 2);
  await server.store.write(async ({ db }) => {
    const days = upTo(matchDaysPerSeason).map((number) => ({
      id: dayId(number),
      seasonId,
      number,
      date: "2030-01-01",
    }));
    await db.insertInto("matchDays").values(days).execute();
    const more = { seasonId, matchDayId: dayId(2), state: "cancelled" };
    const games = upTo(gamesPerSeason).map((name) => fixture(name, hawks, owls, 0, more));
    while (games.length > 0) await db.insertInto("games").values(games.splice(0, 1000)).execute();
  });
  const last = fixture("a", hawks, owls);
  expect([
    await verdict(save([last])),
    await verdict(save([{ ...last, field: "South" }])),
    await verdict(save([last, fixture("b", hawks, owls)])),
    await verdict(save([], matchDaysPerSeason + 1)),
  ]).toEqual(["200", "200", "409 too_many_games", "409 too_many_match_days"]);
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
