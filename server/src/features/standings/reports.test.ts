import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { by, newUser, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

test("attendance is games present out of submitted and final games rostered, and no games is no rate", async () => {
  const { admin, hawks, owls, bears, seasonId, finalGame, liveGame } = await smallLeague(server, {
    teams: 3,
  });
  const [max] = hawks.players;
  for (const absent of [[], [], [max.id]]) await finalGame([], {}, absent);
  await (await liveGame()).finish([]);
  await liveGame({}, [max.id]);
  const newcomer = await newUser(server);
  await newcomer.join(hawks.coach, "player", hawks.id);

  const { players, teams } = await admin.call(endpoints.attendanceReport, { query: { seasonId } });
  const rowOf = ({ id }) => players.find(({ userId }) => userId === id);
  expect([rowOf(max), rowOf(newcomer)]).toMatchObject([
    { present: 3, games: 4, rate: 0.75 },
    { games: 0, rate: null },
  ]);
  expect(Object.fromEntries(teams.map(({ teamId, rate }) => [teamId, rate]))).toEqual({
    [hawks.id]: 11 / 12,
    [owls.id]: 1,
    [bears.id]: null,
  });
});

test("the projection gives each game left to the better margin, and two teams compare side by side", async () => {
  const { admin, hawks, owls, bears, seasonId, finalGame, newGame } = await smallLeague(server, { teams: 3 });
  await finalGame([by("td", hawks, 0), by("int", owls, 0)]);
  await newGame({ home: owls, away: bears });
  await newGame({ home: bears, away: hawks });
  const { rows } = await admin.call(endpoints.projections, { query: { seasonId } });
  expect(rows.map(({ teamName, points, currentPoints }) => [teamName, points, currentPoints])).toEqual([
    ["Hawks", 6, 3],
    ["Bears", 3, 0],
    ["Owls", 0, 0],
  ]);

  expect(
    await admin.call(endpoints.comparison, {
      query: { seasonId, firstTeamId: owls.id, secondTeamId: hawks.id },
    }),
  ).toMatchObject({
    first: { position: 3, lost: 1, stats: { int: 1, td: 0 }, attendanceRate: 1 },
    second: { position: 1, pointsFor: 6, stats: { td: 1 } },
    meetings: [{ homeScore: 6 }],
  });
});

test("a live game shows in a player's stats as provisional, and not in their totals", async () => {
  const { hawks, owls, seasonId, finalGame, liveGame } = await smallLeague(server);
  await finalGame([by("td", owls, 0)]);
  await (await liveGame()).play(...by("sack", owls, 0));
  const { totals, games } = await hawks.coach.call(endpoints.playerStats, {
    params: { id: owls.players[0].id },
    query: { seasonId },
  });
  expect(totals).toMatchObject({ rating: 6, sacks: 0, gamesPresent: 1 });
  expect(games).toMatchObject([
    { provisional: false, opponentName: "Hawks", pointsFor: 6 },
    { provisional: true, sacks: 1, rating: 3 },
  ]);
});
