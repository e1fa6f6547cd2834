import { endpoints } from "@flag-league/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { ApiGameDriver } from "../../api-client/api-game";
import { listPlayers } from "../../api-client/api-league";
import { PASSWORD } from "../../api-client/api-user";
import { by, MINUTE, newUser, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";
import { awardDesk } from "../../testing/award-desk";

const server = useTestServer();
let league, desk, admin, hawks, owls, seasonId, max, mia, zed, ole;
beforeEach(async () => {
  ({ admin, hawks, owls, seasonId } = league = await smallLeague(server));
  [max, mia, zed, ole] = [...hawks.players, ...owls.players];
  desk = awardDesk(league);
});

const setGender = (player, gender) =>
  player.call(endpoints.saveProfile, { body: { displayName: player.name, gender } });
const adopt = (player, gender) =>
  verdict(
    admin.attempt(endpoints.adoptCategory, { params: { id: seasonId, userId: player.id }, body: { gender } }),
  );

test("a team's totals count a play that names nobody, and one by an absent player", async () => {
  await league.finalGame(
    [by("td", hawks, 0, 1), by("td", hawks, 0), by("td", hawks, 2), by("td", hawks)],
    {},
    [zed.id],
  );
  const stats = { td: 4, catches: 1, completions: 1, tdPasses: 1 };
  const query = { seasonId, firstTeamId: hawks.id, secondTeamId: owls.id };
  expect((await admin.call(endpoints.comparison, { query })).first).toMatchObject({ pointsFor: 24, stats });
  const team = await ole.call(endpoints.teamStats, { params: { id: hawks.id }, query: { seasonId } });
  expect(team).toMatchObject({ totals: stats, players: [{ td: 2 }, { td: 0 }] });
});

describe("paper sheets", () => {
  async function typedNow({ id }) {
    const game = await ApiGameDriver.open(admin, id);
    game.lastTap = server.now() - MINUTE;
    await server.travel(10 * MINUTE);
    return game;
  }

  test("break a tie by kickoff, whichever was typed first, and follow a corrected kickoff", async () => {
    const kickoff = server.now() + 60 * MINUTE;
    const day = await league.addMatchDay(
      [0, 60].map((later) => ({ home: hawks, away: owls, kickoff: kickoff + later * MINUTE })),
    );
    await server.travel(48 * 60 * MINUTE);
    await (await (await typedNow(day.games[1])).begin()).finish([by("td", hawks, 0)], admin);
    await (await (await typedNow(day.games[0])).begin()).finish([by("td", owls, 0)], admin);
    for (const scope of [{ day }, undefined])
      expect((await desk.namesOn(scope)).slice(0, 2)).toEqual(["Ole Owl", "Max Hawk"]);

    await desk.give({ day }, "men", ole);
    const fixtures = day.games.with(1, {
      ...day.games[1],
      startsAt: new Date(kickoff - 60 * MINUTE).toISOString(),
    });
    await admin.call(endpoints.saveMatchDay, {
      body: { id: day.id, seasonId, number: 1, date: day.date, fixtures },
    });
    expect(await desk.flagged()).toMatchObject([{ flagCauses: ["rescheduled"], leaderChanged: true }]);
    await desk.revoke((await desk.history())[0]);
    expect((await desk.namesOn()).slice(0, 2)).toEqual(["Max Hawk", "Ole Owl"]);
  });

  test("count attendance from the roster at kickoff", async () => {
    const fixture = await league.newGame({ kickoff: server.now() + 60 * MINUTE });
    await server.travel(48 * 60 * MINUTE);
    const newcomer = await newUser(server);
    await newcomer.join(hawks.coach, "player", hawks.id);
    await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: max.id } });
    const game = await typedNow(fixture);
    await game.actAll([
      { kind: "start" },
      { kind: "attendance", marks: [{ userId: max.id, teamId: hawks.id, present: true }] },
    ]);
    await game.finish([], admin);
    const { players } = await admin.call(endpoints.attendanceReport, {
      query: { seasonId, playersOf: hawks.id },
    });
    expect(Object.fromEntries(players.map(({ displayName, rate }) => [displayName, rate]))).toEqual({
      "Max Hawk": 1,
      "Mia Hawk": 0,
      "Sam Stranger": null,
      "Zed Hawk": 0,
    });
  });
});

describe("a category", () => {
  test("edited after the first check-in moves no list, until an admin adopts it as a correction", async () => {
    const first = await league.finalGame([by("td", hawks, 0), by("int", hawks, 1)]);
    await desk.give(first, "women", mia);
    await setGender(max, "women");
    const second = await league.finalGame([by("td", hawks, 0)]);
    for (const scope of [first, second, undefined]) {
      expect(await desk.namesOn(scope, "women")).toEqual(["Oda Owl"]);
      expect((await desk.namesOn(scope))[0]).toBe("Max Hawk");
    }
    expect(await desk.listOf(second, "women")).toMatchObject({
      categoryLeftOut: 4,
      categoryChanges: [{ userId: max.id, gender: "men", profileGender: "women" }],
    });
    expect(await desk.flagged()).toEqual([]);

    expect([await adopt(max, "other"), await adopt(admin, "other"), await adopt(max, "women")]).toEqual([
      "409 profile_changed",
      "409 not_eligible",
      "200",
    ]);
    expect(await desk.listOf(second, "women")).toMatchObject({
      categoryChanges: [],
      candidates: [{ userId: max.id }, {}],
    });
    expect(await desk.flagged()).toMatchObject([{ flagCauses: ["category"], leaderChanged: true }]);
  });

  test("that is adopted flags its player's own award, even if they did not top the list", async () => {
    await desk.give(await league.finalGame([by("td", hawks, 0)]), "men", zed);
    await setGender(zed, "other");
    await adopt(zed, "other");
    expect(await desk.flagged()).toMatchObject([{ otherCategory: true, leaderChanged: false, ratingNow: 0 }]);
  });

  test("of a listed player is fixed in the same way, and not before they are marked present", async () => {
    const [lee] = await listPlayers(hawks.coach, hawks.id, [{ name: "Lee Hawk", gender: "men" }]);
    const edit = (gender) =>
      hawks.coach.call(endpoints.editListedPlayer, { params: { id: lee.id }, body: { gender } });
    await league.finalGame([], {}, [lee.id]);
    await edit("women");
    const game = await league.liveGame();
    await edit("men");
    await game.finish([["td", hawks.id, lee.id]], admin);
    expect(await desk.listOf(game, "women")).toMatchObject({
      candidates: { 0: { userId: lee.id } },
      categoryChanges: [{ userId: lee.id }],
    });
  });
});

test("a closed season's lists and awards outlast the league's category, a profile and an account", async () => {
  const game = await league.finalGame([by("td", hawks, 0), by("int", hawks, 2)]);
  const award = await desk.give(game, "mixed", max);
  await league.moveTo("closed");
  const shown = async () =>
    JSON.stringify([
      await desk.listOf(game, "mixed"),
      await desk.listOf(undefined, "men"),
      await desk.explain(award),
      await admin.call(endpoints.awardSlots, { query: { seasonId } }),
      await admin.call(endpoints.leaders, { params: { id: seasonId } }),
    ]);
  const before = await shown();
  const params = { id: league.leagueId };
  await admin.call(endpoints.saveLeague, {
    params,
    body: { ...(await admin.call(endpoints.league, { params })), category: "women" },
  });
  await setGender(ole, "women");
  await zed.call(endpoints.eraseAccount, { body: { password: PASSWORD } });
  expect(await adopt(ole, "women")).toBe("409 season_closed");
  expect(await shown()).toBe(before.replaceAll("Zed Hawk", "Former player"));
});

test("a flag says that games were added, that they were corrected, or both", async () => {
  const game = await league.finalGame([by("td", hawks, 0), by("int", hawks, 1)]);
  await desk.give(undefined, "men", max);
  await desk.give(undefined, "women", mia);
  const causes = async () =>
    (await desk.flagged()).map(({ displayName, flagCauses }) => [displayName, ...flagCauses]);
  await league.finalGame([by("sack", hawks, 0)]);
  expect(await causes()).toEqual([["Max Hawk", "gamesAdded"]]);
  await desk.correct(game, [by("sack", hawks, 0), by("sack", hawks, 1)]);
  expect(await causes()).toEqual([
    ["Mia Hawk", "correction"],
    ["Max Hawk", "gamesAdded", "correction"],
  ]);
  await desk.revoke((await desk.flagged())[0]);
  expect(await causes()).toHaveLength(1);
});

test("an award is refused if the top of the list changed unseen, by a correction or by a revoked award", async () => {
  const game = await league.finalGame([by("int", hawks, 0)]);
  const confirm = () =>
    admin.attempt(endpoints.giveAward, {
      body: { ...desk.slot(game), userId: max.id, rating: 4, leaderId: max.id },
    });
  await desk.correct(game, [by("td", owls, 0)]);
  expect((await confirm()).body).toEqual({
    code: "leader_changed",
    message: "Ole Owl now tops the list, with a rating of 6. Check the new list.",
  });
  await desk.revoke(await desk.give(game, "mixed", ole));
  expect(await verdict(confirm())).toBe("409 leader_changed");
  await desk.give(game, "mixed", ole);
  expect(await verdict(confirm())).toBe("200");
});
