import { endpoints, LIMITS, storedSettings } from "@flag-league/domain";
import { describe, expect, test } from "vitest";
import { listPlayers } from "../../api-client/api-league";
import { listenAs } from "../../testing/event-stream";
import { by, newUser, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

describe("a league", () => {
  test("starts with a draft season, a 6-character code and the usual limits; sending it again makes no copy", async () => {
    const admin = await newUser(server);
    const body = { id: "valley", name: "Valley League", category: "mixed" };
    const made = await admin.call(endpoints.createLeague, { body });
    expect(made).toMatchObject({
      league: { joinCode: expect.stringMatching(/^[A-Z2-9]{6}$/), rosterMax: 20, minPlayers: 5 },
      season: { status: "draft" },
    });
    expect(await admin.call(endpoints.createLeague, { body })).toEqual(made);
    expect((await admin.call(endpoints.leagues)).leagues).toHaveLength(1);
    expect(await verdict((await newUser(server)).attempt(endpoints.createLeague, { body }))).toBe(
      "409 id_taken",
    );
  });

  test("cannot lower its roster limit below a team's size, or change a started season's points", async () => {
    const { admin, leagueId, hawks, finalGame, standings } = await smallLeague(server, {
      pointsRules: { win: 2, draw: 1, loss: 0 },
    });
    const save = (changes) =>
      verdict(
        admin.attempt(endpoints.saveLeague, {
          params: { id: leagueId },
          body: { name: "New", category: "mixed", ...changes },
        }),
      );
    expect(await save({ rosterMax: 2 })).toBe("409 roster_too_large");
    expect(await save({ pointsRules: { win: 5, draw: 2, loss: 1 } })).toBe("200");
    await finalGame([by("td", hawks, 0)]);
    expect((await standings()).map(({ points }) => points)).toEqual([2, 0]);
  });

  test("can make only a member with an account an admin", async () => {
    const { admin, leagueId, hawks } = await smallLeague(server);
    const add = ({ id }) =>
      verdict(admin.attempt(endpoints.addAdmin, { params: { id: leagueId }, body: { userId: id } }));
    const [listed] = await listPlayers(hawks.coach, hawks.id, [{ name: "Ana Díaz" }]);
    expect(await add(listed)).toBe("409 not_a_member");
    expect([await add(await newUser(server)), await add(hawks.coach)]).toEqual(["409 not_a_member", "200"]);
    expect((await hawks.coach.call(endpoints.league, { params: { id: leagueId } })).joinCode).toHaveLength(6);
  });
});

test("a league sent again with corrected settings saves them", async () => {
  const admin = await newUser(server);
  await admin.call(endpoints.createLeague, { body: { id: "typo", name: "Vally", category: "men" } });
  const body = { id: "typo", name: "Valley", category: "mixed", rosterMax: 9 };
  expect(await admin.call(endpoints.createLeague, { body })).toMatchObject({
    league: body,
    season: { leagueName: "Valley", leagueCategory: "mixed" },
  });
});

test("requests that race cannot pass the limit on one account's leagues", async () => {
  const admin = await newUser(server);
  const create = () =>
    verdict(admin.attempt(endpoints.createLeague, { body: { name: "L", category: "men" } }));
  for (let made = 1; made < LIMITS.leaguesPerAdmin; made += 1) await create();
  await admin.refresh();
  await Promise.all([create(), create(), create()]);
  expect(await create()).toBe("409 too_many_leagues");
  expect((await admin.call(endpoints.leagues)).leagues).toHaveLength(LIMITS.leaguesPerAdmin);
});

describe("two admins", () => {
  async function sharedLeague(options) {
    const league = await smallLeague(server, options);
    const [second, params] = [league.hawks.coach, { id: league.leagueId }];
    await league.admin.call(endpoints.addAdmin, { params, body: { userId: second.id } });
    const remove = (user, { id }) =>
      verdict(user.attempt(endpoints.removeAdmin, { params: { ...params, userId: id } }));
    return { ...league, second, params, remove };
  }

  test("keep each other's settings, and are told when both changed the same one", async () => {
    const { admin, second, params } = await sharedLeague({ teams: 1 });
    const seen = storedSettings.parse(await admin.call(endpoints.league, { params }));
    const save = (user, edits) =>
      user.attempt(endpoints.saveLeague, { params, body: { ...seen, ...edits, seen } });
    await save(admin, { name: "Hill League", rosterMax: 6 });
    expect((await save(second, { gameMinutes: 40 })).body).toMatchObject({
      name: "Hill League",
      rosterMax: 6,
      gameMinutes: 40,
    });
    expect((await save(second, { name: "Dale League" })).body).toMatchObject({
      field: "name",
      message: "This was changed to “Hill League” while you were editing. Save again to replace that.",
    });
    expect(await verdict(save(second, { minPlayers: 7 }))).toBe("409 minimum_over_limit");
  });

  test("hear of each other's new join code and invites, and can withdraw them", async () => {
    const { admin, second, params, seasonId } = await sharedLeague({ teams: 1 });
    const stream = await listenAs(second);
    const query = { kind: "referee", scopeId: seasonId };
    await admin.call(endpoints.renewJoinCode, { params });
    const invite = await admin.call(endpoints.sendInvite, {
      body: { ...query, targetEmail: "a@example.com" },
    });
    await expect.poll(() => stream.leagues.map(({ topic }) => topic)).toEqual(["league", "invites"]);
    stream.close();
    expect((await second.call(endpoints.sentInvites, { query })).invites).toEqual([invite]);
    await second.call(endpoints.withdrawInvite, { params: invite });
    expect((await admin.call(endpoints.sentInvites, { query })).invites).toEqual([]);
  });

  test("one who is removed is told, and loses their access, invites and unstarted games", async () => {
    const { admin, second, params, remove, seasonId, leagueId, newGame } = await sharedLeague();
    const [game, friend] = [await newGame({ refereeId: admin.id }), await newUser(server)];
    const { code } = await admin.call(endpoints.sendInvite, {
      body: { kind: "referee", scopeId: seasonId, targetEmail: friend.email },
    });
    expect([await remove(second, admin), await remove(second, admin), await remove(second, second)]).toEqual([
      "200",
      "200",
      "409 last_admin",
    ]);

    expect(await verdict(admin.attempt(endpoints.league, { params }))).toBe("403 forbidden");
    expect(await verdict(friend.attempt(endpoints.redeemInvite, { body: { code } }))).toBe(
      "404 unknown_code",
    );
    expect((await game.sheet()).refereeId).toBeNull();
    expect([
      ...(await notificationsOf(second, "role")),
      ...(await notificationsOf(admin, "role")),
    ]).toMatchObject([
      { text: "Ada Admin made you an admin of Valley League.", leagueId },
      { text: "Hawks coach removed you as an admin of Valley League.", leagueId },
    ]);
  });

  test("who step down at once leave one", async () => {
    const { admin, second, remove } = await sharedLeague({ teams: 1 });
    const answers = await Promise.all([remove(admin, admin), remove(second, second)]);
    expect(answers.sort()).toEqual(["200", "409 last_admin"]);
  });
});

describe("a host who names the creators of leagues", () => {
  const strict = useTestServer({ env: { LEAGUE_CREATORS: "Ada@Example.com" } });

  test.each([
    ["ada@example.com", true, "200"],
    ["sam@example.com", false, "403 creators_only"],
  ])("lets %s create one: %s", async (email, mayCreate, answer) => {
    const user = await newUser(strict, "Someone", { email });
    expect(await user.call(endpoints.leagues)).toMatchObject({ mayCreate });
    expect(
      await verdict(user.attempt(endpoints.createLeague, { body: { name: "L", category: "men" } })),
    ).toBe(answer);
  });
});
