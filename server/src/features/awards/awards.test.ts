import { endpoints } from "@flag-league/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { PASSWORD } from "../../api-client/api-user";
import { by, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
let league, admin, hawks, owls, seasonId, max, mia, zed, ole;
beforeEach(async () => {
  ({ admin, hawks, owls, seasonId } = league = await smallLeague(server));
  [max, mia, zed, ole] = [...hawks.players, ...owls.players];
});

const slot = (game, category = "men") => ({ seasonId, matchDayId: game?.day.id, category });
const listOf = (query) => admin.call(endpoints.candidates, { query });
const namesOn = async (query) => (await listOf(query)).candidates.map(({ displayName }) => displayName);
const give = (where, player, rating, user = admin) =>
  user.attempt(endpoints.giveAward, { body: { ...where, userId: player.id, rating } });
const history = async () => (await admin.call(endpoints.awards, { query: { seasonId } })).awards;
const revoke = (id) =>
  admin.attempt(endpoints.revokeAward, { params: { id }, body: { reason: "Wrong player" } });

async function correct(game, work) {
  await game.act({ kind: "reopen", reason: "A correction" }, admin);
  await work?.((await game.sheet()).plays);
  await game.finish([], admin);
}

describe("the list", () => {
  test("ranks by rating, games present and first play, and says which decided", async () => {
    await league.finalGame([by("td", owls, 0), by("td", hawks, 0), by("td", hawks, 2)]);
    await league.finalGame([], {}, [ole.id]);
    const { candidates } = await listOf(slot());
    expect(
      candidates.map(({ displayName, rank, tieAbove, tieBelow }) => [rank, displayName, tieAbove, tieBelow]),
    ).toEqual([
      [1, "Max Hawk", null, "firstPlay"],
      [2, "Zed Hawk", "firstPlay", "gamesPresent"],
      [3, "Ole Owl", "gamesPresent", null],
      [4, "Nil Owl", null, null],
    ]);
  });

  test("keeps a removed player and drops a deleted account", async () => {
    await league.finalGame([by("td", hawks, 0)]);
    await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: max.id } });
    await zed.call(endpoints.eraseAccount, { body: { password: PASSWORD } });
    expect(await namesOn(slot())).toEqual(["Max Hawk", "Nil Owl", "Ole Owl"]);
  });

  test("is provisional while a game in its scope is unsettled, and counts only final games", async () => {
    const done = await league.finalGame([by("td", hawks, 0)]);
    const waiting = await (await league.liveGame()).finish([by("td", hawks, 0)]);
    expect(await listOf(slot())).toMatchObject({
      provisional: true,
      unsettledGames: [{ id: waiting.id }],
      candidates: { 0: { rating: 6 } },
    });
    expect((await listOf(slot(done))).provisional).toBe(false);
    expect(await give(slot(), max, 6)).toMatchObject({
      status: 409,
      body: { code: "games_unsettled", games: [{ id: waiting.id }] },
    });
  });
});

describe("giving", () => {
  test("takes the winner off every other list, and tells the league and the winner", async () => {
    const [first, second] = [
      await league.finalGame([by("td", hawks, 0)]),
      await league.finalGame([by("td", hawks, 0)]),
    ];
    const { places } = await admin.call(endpoints.awardCost, { query: { ...slot(first), userId: max.id } });
    expect(
      places.map(({ matchDayNumber, category, rank, listed }) => [matchDayNumber, category, rank, listed]),
    ).toEqual([
      [null, "men", 1, 4],
      [null, "mixed", 1, 6],
      [1, "mixed", 1, 6],
    ]);
    await give(slot(first), max, 6);
    for (const other of [slot(second), slot(), slot(first, "mixed")])
      expect(await namesOn(other)).not.toContain("Max Hawk");
    expect([
      (await listOf(slot())).holdersLeftOut,
      (await listOf(slot(undefined, "women"))).holdersLeftOut,
    ]).toEqual([1, 0]);
    const text = "Max Hawk is the match day 1 men's MVP, with a rating of 6.";
    expect([(await league.feed())[0], ...(await notificationsOf(max, "award"))]).toMatchObject([
      { text },
      { text },
    ]);
  });

  test("refuses with the first reason that applies, and changes nothing", async () => {
    const [first, second] = [await league.finalGame([by("td", hawks, 0)]), await league.finalGame([])];
    const elsewhere = await (await smallLeague(server)).newGame();
    await give(slot(first), max, 6);
    const refusals = [
      [give(slot(first), max, 99), "409 already_awarded"],
      [give(slot(first), mia, 99), "409 slot_taken"],
      [give(slot(second), mia, 99), "409 not_eligible"],
      [give(slot(second), zed, 99), "409 rating_changed"],
      [give(slot(second, "juniors"), zed, 0), "400 bad_input"],
      [give(slot(elsewhere), zed, 0), "400 wrong_match_day"],
      [give(slot(second), zed, 0, league.referee), "403 forbidden"],
    ];
    for (const [answer, expected] of refusals) expect(await verdict(answer)).toBe(expected);
    expect(await history()).toHaveLength(1);
  });

  test("is safe to repeat under one id", async () => {
    const where = { ...slot(await league.finalGame([])), id: `award-${seasonId}` };
    expect([await verdict(give(where, max, 0)), await verdict(give(where, max, 0))]).toEqual(["200", "200"]);
    expect(await history()).toHaveLength(1);
  });

  test("only a mixed league has mixed awards", async () => {
    ({ admin, seasonId, hawks } = league = await smallLeague(server, { category: "women" }));
    await league.finalGame([]);
    expect(await namesOn(slot(undefined, "mixed"))).toEqual([]);
    expect((await give(slot(undefined, "mixed"), hawks.players[0], 0)).body.message).toBe(
      "Only a mixed league gives mixed awards.",
    );
  });

  test("the overview has each slot as given, open, empty or waiting", async () => {
    const first = await league.finalGame([], {}, [mia.id, owls.players[1].id]);
    await league.newGame();
    await give(slot(first), max, 0);
    const { slots } = await admin.call(endpoints.awardSlots, { query: { seasonId } });
    expect(slots.map(({ status }) => status)).toEqual([
      "given",
      "empty",
      "open",
      ...Array(6).fill("waiting"),
    ]);
  });
});

describe("50 requests at once", () => {
  const race = async (requests) =>
    (await Promise.all(Array.from({ length: 50 }, (_, index) => verdict(requests(index))))).filter(
      (answer) => answer !== "200",
    );

  test("for one player across slots leave one award", async () => {
    const scopes = [await league.finalGame([]), await league.finalGame([]), undefined];
    expect(await race((index) => give(slot(scopes[index % 3], index % 2 ? "men" : "mixed"), max, 0))).toEqual(
      Array(49).fill("409 already_awarded"),
    );
    expect(await history()).toHaveLength(1);
  });

  test.each(["a match day's", "the season's"])("for %s slot leave one award", async (kind) => {
    const game = await league.finalGame([]);
    const players = [...hawks.players, ...owls.players];
    const refused = await race((index) =>
      give(slot(kind === "the season's" ? undefined : game, "mixed"), players[index % 6], 0),
    );
    expect(refused.filter((answer) => /^409 (slot_taken|already_awarded)$/.test(answer))).toHaveLength(49);
    expect(await history()).toHaveLength(1);
  });

  test("or none at all: the database itself refuses a second award or a second winner", async () => {
    const game = await league.finalGame([]);
    await give(slot(), max, 0);
    const given = await server.db
      .selectFrom("awards")
      .selectAll()
      .where("seasonId", "=", seasonId)
      .executeTakeFirst();
    const insert = (changes) =>
      server.db
        .insertInto("awards")
        .values({ ...given, id: `copy-${seasonId}`, number: 2, ...changes })
        .execute();
    await expect(insert({ matchDayId: game.day.id })).rejects.toThrow(/unique/i);
    await expect(insert({ userId: zed.id })).rejects.toThrow(/unique/i);
    await expect(insert({ userId: zed.id, matchDayId: game.day.id })).resolves.toBeDefined();
  });
});

describe("corrections", () => {
  const flags = async () =>
    (await history())
      .reverse()
      .map(({ flagged, rating, ratingNow, leaderChanged }) => [flagged, rating, ratingNow, leaderChanged]);

  test("flag an award whose rating changed, without moving it, and clear when it is put back", async () => {
    const game = await league.finalGame([by("td", hawks, 0), by("td", hawks, 0)]);
    await give(slot(game), max, 12);
    await correct(game, ([play]) => game.act({ kind: "undo", playClientId: play.clientId }));
    expect(await flags()).toEqual([[true, 12, 6, false]]);
    await correct(game, () => game.play(...by("td", hawks, 0)));
    expect(await flags()).toEqual([[false, 12, 12, false]]);
  });

  test("flag an award whose list has a new leader, or whose game no longer counts", async () => {
    const game = await league.finalGame([by("int", hawks, 0)], {}, [ole.id]);
    await give(slot(), max, 4);
    await correct(game, async () => {
      await game.act({ kind: "attendance", marks: [{ userId: ole.id, teamId: owls.id, present: true }] });
      await game.play(...by("td", owls, 0));
    });
    expect(await flags()).toEqual([[true, 4, 4, true]]);
    await game.act({ kind: "reopen", reason: "Ineligible player" }, admin);
    await game.act({ kind: "forfeit", winnerTeamId: owls.id }, admin);
    expect(await flags()).toEqual([[true, 4, 0, true]]);
  });

  test("flag nothing for reopening alone, later awards, a gender edit, or a winner who was not top", async () => {
    const game = await league.finalGame([
      by("td", hawks, 0),
      by("int", hawks, 2),
      by("td", hawks, 1),
      by("td", hawks, 1),
    ]);
    await give(slot(game), zed, 4);
    await give(slot(game, "mixed"), max, 6);
    await mia.call(endpoints.saveProfile, { body: { displayName: "Mia Hawk", gender: "men" } });
    await correct(game, async () =>
      expect((await flags()).map(([flagged]) => flagged)).toEqual([false, false]),
    );
    expect((await flags()).map(([flagged]) => flagged)).toEqual([false, false]);
  });

  test("revoking frees the player and the slot, and stays in the history after the close", async () => {
    const game = await league.finalGame([by("td", hawks, 0)]);
    const { id } = (await give(slot(game), max, 6)).body;
    expect(
      await verdict(admin.attempt(endpoints.revokeAward, { params: { id }, body: { reason: " " } })),
    ).toBe("400 bad_input");
    await revoke(id);
    const next = [(await give(slot(game), zed, 0)).body, (await give(slot(undefined, "mixed"), max, 6)).body];
    await league.moveTo("closed");
    expect(await verdict(revoke(next[0].id))).toBe("409 season_closed");
    expect((await mia.call(endpoints.awards, { query: { seasonId } })).awards).toMatchObject([
      { userId: max.id, kind: "season", revokedAt: null },
      { userId: zed.id, kind: "matchDay", awardedByName: "Ada Admin" },
      { userId: max.id, revokeReason: "Wrong player", revokedByName: "Ada Admin" },
    ]);
  });
});
