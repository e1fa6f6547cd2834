import { endpoints, pathOf } from "@flag-league/domain";
import { beforeAll, expect, test } from "vitest";
import { ApiGameDriver } from "../../api-client/api-game";
import { buildTeam } from "../../api-client/api-league";
import { callers, world } from "../../testing/access/cast";
import { callAs, ENTRIES } from "../../testing/access/entries";
import { listenAs } from "../../testing/event-stream";
import { uploadPhoto } from "../../testing/photo";
import { by, newUser, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const READS = ENTRIES.filter(([{ method }]) => method === "GET");
/** These span seasons, and give only what their reader may see. */
const ACROSS_SEASONS = ["/players/:id/page", endpoints.assignedSheets.path];
const isAbout = ({ seasonId, game }, endpoint, input) =>
  !ACROSS_SEASONS.includes(endpoint.path) &&
  [seasonId, game.id].some((id) => pathOf(endpoint, input).includes(id));

let league, first, second, shownAtClose, streams;

/** Every read of the season or its game that the API has. */
async function everythingIn(season) {
  Object.assign(world, season);
  const reads = READS.filter(([endpoint, , input]) => isAbout(season, endpoint, input()));
  const replies = reads.map(async ([endpoint, , input]) => [
    endpoint.path,
    await league.admin.call(endpoint, input()),
  ]);
  return Object.fromEntries(await Promise.all(replies));
}

async function giveAward(seasonId, { id: userId }) {
  return league.admin.call(endpoints.giveAward, { body: { seasonId, category: "mixed", userId, rating: 6 } });
}

/** Hawks return, Foxes are new, and Owls are rejected. */
async function playSecondSeason() {
  const { admin, hawks, owls, leagueId, joinCode } = league;
  const { id: seasonId } = await admin.call(endpoints.addSeason, {
    params: { id: leagueId },
    body: { name: "Spring" },
  });
  const moveTo = (status) => admin.call(endpoints.moveSeason, { params: { id: seasonId }, body: { status } });
  const foxes = await buildTeam(server.origin, { name: "Foxes", players: [{ name: "Finn Newcomer" }] });
  await moveTo("registration");
  for (const { coach, id: teamId } of [owls, hawks, foxes]) {
    const params = await coach.call(endpoints.registerTeam, { body: { joinCode, teamId } });
    await admin.call(endpoints.decideRegistration, {
      params,
      body: { status: teamId === owls.id ? "rejected" : "approved" },
    });
  }
  streams = { rejected: await listenAs(owls.coach), returning: await listenAs(hawks.coach) };
  await moveTo("active");

  const startsAt = new Date(server.now() - 600_000).toISOString();
  const fixtures = [{ homeTeamId: foxes.id, awayTeamId: hawks.id, startsAt, field: "North" }];
  const day = await admin.call(endpoints.saveMatchDay, {
    body: { seasonId, number: 1, date: startsAt.slice(0, 10), fixtures },
  });
  const game = await (await ApiGameDriver.open(admin, day.games[0].id)).begin();
  await game.finish([by("td", foxes, 0)], admin);
  const photoId = (await uploadPhoto(foxes.players[0])).body.photoUrl.split("/").at(-1);
  return { ...first, seasonId, game, foxes, photoId, award: await giveAward(seasonId, foxes.players[0]) };
}

beforeAll(async () => {
  league = await smallLeague(server);
  const [player] = league.hawks.players;
  const game = await league.finalGame([by("td", league.hawks, 0)]);
  callers.removed = player;
  first = {
    ...league,
    game,
    player,
    invite: { id: "none" },
    teamCode: "ABCDEFGH2345",
    award: await giveAward(league.seasonId, player),
  };
  await league.moveTo("closed");
  shownAtClose = await everythingIn(first);
  second = await playSecondSeason();
});

test("a team rejected from a season hears none of its live events", async () => {
  await league.admin.call(endpoints.renewJoinCode, { params: { id: league.leagueId } });
  for (const stream of Object.values(streams)) {
    await expect.poll(() => stream.leagues.at(-1)?.topic).toBe("league");
    stream.close();
  }
  expect(streams.returning.games).not.toEqual([]);
  expect(streams.rejected.games).toEqual([]);
  // A member's new photo, and the join code. Neither names the season.
  expect(streams.rejected.leagues).toEqual(
    ["roster", "league"].map((topic) => ({ leagueId: league.leagueId, topic })),
  );
});

test.each(["foxes", "hawks"])("nor does any read tell it of that season, asking about %s", async (team) => {
  const { owls } = league;
  Object.assign(world, second, { hawks: second[team], player: second[team].players[0] });
  const secrets = [second.seasonId, second.game.id, second.award.id, "Spring", "Foxes", "Finn Newcomer"];
  const leaks = new Set();
  for (const user of [owls.coach, owls.players[0]]) {
    for (const [endpoint, , input] of READS) {
      const { status, text } = await callAs(server, user, endpoint, input());
      const isBarred = isAbout(second, endpoint, input()) || endpoint.path === "/photos/:id";
      if (isBarred && status !== 403) leaks.add(`${endpoint.path} answers ${status}`);
      for (const secret of secrets) if (text.includes(secret)) leaks.add(`${endpoint.path} tells ${secret}`);
    }
  }
  expect([...leaks]).toEqual([]);
});

test("it keeps the season that it played, which a newcomer can read too", async () => {
  const params = { id: first.seasonId };
  expect((await league.owls.coach.call(endpoints.leagues)).leagues).toMatchObject([{ season: params }]);
  for (const { coach } of [league.owls, second.foxes])
    expect(await verdict(coach.attempt(endpoints.standings, { params }))).toBe("200");
});

test("nothing done later changes what a closed season shows, though a removed referee loses it", async () => {
  const { admin, referee, hawks, owls, leagueId } = league;
  const settings = {
    name: "Hill League",
    category: "women",
    rosterMax: 9,
    minPlayers: 7,
    gameMinutes: 20,
    pointsRules: { win: 9, draw: 4, loss: 1 },
  };
  await admin.call(endpoints.saveLeague, { params: { id: leagueId }, body: settings });
  await admin.call(endpoints.removeReferee, { params: { id: second.seasonId, userId: referee.id } });
  await hawks.coach.call(endpoints.renameTeam, { params: hawks, body: { name: "Kites" } });
  await owls.coach.call(endpoints.dropPlayer, { params: { id: owls.id, userId: owls.players[0].id } });
  await hawks.coach.call(endpoints.setJersey, {
    params: { id: hawks.id, userId: first.player.id },
    body: { jersey: 55 },
  });
  const newcomer = await newUser(server);
  await newcomer.join(hawks.coach, "player", hawks.id);
  await newcomer.join(admin, "referee", second.seasonId);

  expect(Object.keys(shownAtClose)).toContain(endpoints.referees.path);
  expect(await everythingIn(first)).toEqual(shownAtClose);
  expect(await verdict(referee.attempt(endpoints.game, { params: first.game }))).toBe("403 forbidden");
});
