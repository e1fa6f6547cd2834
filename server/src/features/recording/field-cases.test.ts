// Faults reported against other scoring software. Those that need a phone are in the app's and the browser's tests.
import { endpoints } from "@flag-league/domain";
import { beforeEach, expect, test } from "vitest";
import { by, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
let league, admin, referee, hawks, owls;
beforeEach(async () => void ({ admin, referee, hawks, owls } = league = await smallLeague(server)));

const scoreOf = async (game) => game.sheet().then(({ homeScore, awayScore }) => `${homeScore}-${awayScore}`);
const playOf = ([type, teamId, ...playerIds]) => ({ kind: "play", type, teamId, playerIds });

/** Returns a function that delivers the same request again. */
async function deliver(game, intent, user = referee) {
  const sent = game.prepare(intent);
  const receipt = await user.call(...sent);
  game.version = receipt.version;
  return Object.assign(() => user.call(...sent), { receipt });
}

test("a lost reply, then submit and confirm each delivered twice, count once", async () => {
  const game = await league.liveGame();
  const again = await deliver(game, playOf(by("td", hawks, 0)));
  expect(await again()).toEqual(again.receipt);
  expect(again.receipt.play).toMatchObject({ type: "td", points: 6, seq: 1 });
  await (
    await deliver(game, { kind: "submit" })
  )();
  await (
    await deliver(game, { kind: "confirm" }, admin)
  )();
  expect(await scoreOf(game)).toBe("6-0");
  expect((await league.standings()).map(({ played }) => played)).toEqual([1, 1]);
  expect((await league.feed()).filter(({ refId }) => refId === game.id)).toHaveLength(1);
});

test("an undo delivered again removes nothing more, and its play delivered again does not come back", async () => {
  const game = await league.liveGame();
  await game.play(...by("td", hawks, 0));
  await game.play(...by("td", owls, 0));
  const tryAgain = await deliver(game, playOf(by("xp2", hawks, 0)));
  const undoAgain = await deliver(game, { kind: "undo", playClientId: tryAgain.receipt.play.clientId });
  for (const repeat of [undoAgain, tryAgain]) {
    await repeat();
    expect(await scoreOf(game)).toBe("6-6");
  }
  expect((await game.sheet()).plays.map(({ undone }) => undone)).toEqual([false, false, true]);
});

test("one touchdown undone twice is 0-0, and no error", async () => {
  const game = await league.liveGame();
  const { play } = await game.play(...by("td", hawks, 0));
  await game.act({ kind: "undo", playClientId: play.clientId });
  await game.act({ kind: "undo", playClientId: play.clientId });
  expect(await scoreOf(game)).toBe("0-0");
});

test("a touchdown given to another player five plays later moves six rating points and no score", async () => {
  const game = await league.liveGame();
  const { play } = await game.play(...by("td", hawks, 0));
  for (const type of ["flagPull", "sack", "int", "td", "xp1"]) await game.play(...by(type, owls, 0));
  await game.act({ kind: "credit", playClientId: play.clientId, playerIds: [hawks.players[1].id] });
  await game.finish([], admin);
  expect(await scoreOf(game)).toBe("6-7");
  const ratingOf = async ({ id }) =>
    (await admin.call(endpoints.playerStats, { params: { id }, query: { seasonId: league.seasonId } })).totals
      .rating;
  expect([await ratingOf(hawks.players[0]), await ratingOf(hawks.players[1])]).toEqual([0, 6]);
});

test('jersey 0 scores, and "00" is refused as taken', async () => {
  const sheet = await (await league.finalGame([by("td", hawks, 2)])).sheet();
  expect(sheet.attendance.find(({ userId }) => userId === sheet.plays[0].playerIds[0]).jersey).toBe(0);
  const { body } = await hawks.coach.attempt(endpoints.setJersey, {
    params: { id: hawks.id, userId: hawks.players[0].id },
    body: { jersey: "00" },
  });
  expect(body).toMatchObject({ code: "jersey_taken", message: "#0 is taken by Zed Hawk." });
});

test("a team that leads 12-0 and forfeits loses 1-0, and nobody gets stats or attendance", async () => {
  const game = await league.liveGame();
  await game.finish([by("td", hawks, 0), by("td", hawks, 0)]);
  await game.act({ kind: "forfeit", winnerTeamId: owls.id }, admin);
  const query = { seasonId: league.seasonId };
  expect(await game.sheet()).toMatchObject({ homeScore: 0, awayScore: 1, stats: [] });
  expect(await league.standings()).toMatchObject([
    { teamId: owls.id, points: 3, pointsFor: 1 },
    { teamId: hawks.id, points: 0, pointsFor: 0 },
  ]);
  expect(
    (await admin.call(endpoints.candidates, { query: { ...query, category: "mixed" } })).candidates,
  ).toEqual([]);
  expect(
    (await admin.call(endpoints.playerStats, { params: { id: hawks.players[0].id }, query })).games,
  ).toEqual([]);
  expect((await admin.call(endpoints.attendanceReport, { query })).teams.map(({ rate }) => rate)).toEqual([
    null,
    null,
  ]);
});

test("of a scheduled, a cancelled and a final 0-0, only the final is a draw", async () => {
  await league.newGame();
  await (await league.newGame()).act({ kind: "cancel" }, admin);
  await league.finalGame([]);
  expect(await league.standings()).toMatchObject(Array(2).fill({ played: 1, drawn: 1, points: 1 }));
});

test("a 10:00 kickoff in Berlin on the day the clocks go back is 09:00Z, with its reminder and window from 07:00Z", async () => {
  await server.travelTo("2026-10-24T12:00:00Z");
  const fixtures = [
    {
      homeTeamId: hawks.id,
      awayTeamId: owls.id,
      startsAt: "2026-10-25T10:00:00+01:00",
      field: "1",
      refereeId: referee.id,
    },
  ];
  const { date, games } = await admin.call(endpoints.saveMatchDay, {
    body: { seasonId: league.seasonId, number: 1, date: "2026-10-25", fixtures },
  });
  expect([date, games[0].startsAt]).toEqual(["2026-10-25", "2026-10-25T09:00:00.000Z"]);
  const start = (at) =>
    verdict(
      referee.attempt(endpoints.start, {
        params: { id: games[0].id },
        body: { clientId: "start", version: 0, at },
      }),
    );

  await server.travelTo("2026-10-25T06:59:00Z");
  expect([await start("2026-10-25T06:59:00Z"), await notificationsOf(referee, "reminder")]).toEqual([
    "409 too_early",
    [],
  ]);
  await server.travelTo("2026-10-25T07:00:00Z");
  expect(await notificationsOf(referee, "reminder")).toMatchObject([{ kickoff: "2026-10-25T09:00:00.000Z" }]);
  expect(await start("2026-10-25T07:00:00Z")).toBe("200");
});
