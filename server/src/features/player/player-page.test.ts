import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { by, MINUTE, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

test("a player's page opens on the season asked for, or their latest with a game, and outlasts their removal", async () => {
  const { admin, hawks, leagueId, seasonId, finalGame, moveTo } = await smallLeague(server);
  const [max, mia] = hawks.players;
  await finalGame([by("td", hawks, 0)]);
  await finalGame([by("sack", hawks, 0)], { kickoff: server.now() - 90 * MINUTE });
  await moveTo("closed");
  const next = await admin.call(endpoints.addSeason, { params: { id: leagueId }, body: {} });
  await admin.call(endpoints.moveSeason, { params: next, body: { status: "registration" } });
  const { joinCode } = await admin.call(endpoints.league, { params: { id: leagueId } });
  const entry = await hawks.coach.call(endpoints.registerTeam, { body: { joinCode, teamId: hawks.id } });
  await admin.call(endpoints.decideRegistration, { params: entry, body: { status: "approved" } });

  const pageFor = (reader, query) => reader.call(endpoints.playerPage, { params: { id: max.id }, query });
  expect(await pageFor(mia, { limit: 1 })).toMatchObject({
    seasons: [{ id: next.id }, { id: seasonId, readable: true, teamNames: ["Hawks"] }],
    stats: { seasonId, totals: { rating: 9, gamesPresent: 2 }, gameCount: 2, games: [{ td: 1 }] },
  });
  expect((await pageFor(mia, { seasonId: next.id })).stats).toMatchObject({ seasonId: next.id, games: [] });

  const tableOf = async (query) =>
    (await mia.call(endpoints.leaguePage, { params: { id: leagueId }, query })).table;
  expect([await tableOf({}), await tableOf({ seasonId, limit: 1 })]).toMatchObject([
    { seasonId: next.id, total: 1, rows: [{ played: 0 }] },
    { seasonId, total: 2, rows: [{ teamName: "Hawks", played: 2 }] },
  ]);

  await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: max.id } });
  expect(await pageFor(max, {})).toMatchObject({
    seasons: [{ id: seasonId, readable: false }],
    stats: { totals: { rating: 9 } },
  });
});
