import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { askByLink, listPlayers } from "../../api-client/api-league";
import { PASSWORD } from "../../api-client/api-user";
import { everyRowOf } from "../../testing/every-row";
import { newUser, smallLeague, verdict } from "../../testing/small-league";
import { addWalkOn, answer, join, part, shirtsOf, signUpAs, teamPage } from "../../testing/teams";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

/** The small league, where the Hawks have also listed Ana at #30 and Bea at #31. */
async function leagueWithListed(settings) {
  const league = await smallLeague(server, settings);
  const { hawks, admin, seasonId } = league;
  const [ana, bea] = await listPlayers(hawks.coach, hawks.id, [
    { name: "Ana", gender: "women", jersey: 30 },
    { name: "Bea", gender: "women", jersey: 31 },
  ]);
  const slotOf = (game) => ({ seasonId, matchDayId: game.day.id, category: "mixed" });
  return {
    ...league,
    ana,
    bea,
    coach: hawks.coach,
    td: (...players) => ["td", hawks.id, ...players.map(({ id }) => id)],
    listOf: async (game) =>
      (await admin.call(endpoints.candidates, { query: slotOf(game) })).candidates.map(
        ({ userId }) => userId,
      ),
    award: (game, { id }, rating = 6) =>
      verdict(admin.attempt(endpoints.giveAward, { body: { ...slotOf(game), userId: id, rating } })),
    holders: async () =>
      (await admin.call(endpoints.awards, { query: { seasonId } })).awards.map(({ userId }) => userId),
    async touchdownsOf(...players) {
      const leaders = (await admin.call(endpoints.leaders, { params: { id: seasonId }, query: {} })).players;
      return players.map(({ id }) => leaders.find(({ userId }) => userId === id)?.td ?? 0);
    },
    listedShirts: async () => (await shirtsOf(hawks)).filter((shirt) => !shirt.endsWith("Hawk")),
  };
}

test("a walk-on's touchdowns become the absent #8's, and a second device's copy goes both ways with them", async () => {
  const { hawks, coach, referee, admin, td, ...league } = await leagueWithListed();
  const mia = hawks.players[1];
  const game = await league.liveGame({}, [mia.id]);
  const walkOn = await addWalkOn(game, hawks, 23);
  await game.play(...td(walkOn));
  expect((await teamPage(hawks)).walkOns).toMatchObject([
    { userId: walkOn.id, jersey: 23, game: { id: game.id } },
  ]);
  expect(await join(referee, walkOn, mia)).toBe("200");

  const copy = await addWalkOn(game, hawks, 23);
  await game.finish([td(copy)], admin);
  expect(await league.touchdownsOf(mia)).toEqual([2]);
  expect(await teamPage(hawks)).toMatchObject({
    walkOns: [],
    joins: [{ userId: walkOn.id, sameAs: { userId: mia.id } }],
  });

  expect([await part(referee, walkOn), await part(coach, walkOn)]).toEqual(["403 forbidden", "200"]);
  const { stats, homeScore, version } = await game.sheet();
  expect(stats.filter((line) => line.td)).toMatchObject([{ userId: walkOn.id, td: 2 }]);
  expect([homeScore, version]).toEqual([12, game.version]);
  expect(await join(coach, copy, league.ana)).toBe("200");
  expect(await league.touchdownsOf(mia, league.ana)).toEqual([0, 2]);
});

test("a typed name makes a listed player of a walk-on, and a former one once the roster is full", async () => {
  const { hawks, coach, admin, td, ...league } = await leagueWithListed({ rosterMax: 6 });
  const game = await league.liveGame();
  const walkOns = [await addWalkOn(game, hawks, 23), await addWalkOn(game, hawks, 24)];
  await game.finish(
    walkOns.map((walkOn) => td(walkOn)),
    admin,
  );
  const name = (walkOn, id, displayName) =>
    coach.call(endpoints.listWalkOn, { params: walkOn, body: { id, displayName, gender: "men" } });
  await name(walkOns[0], "cy", "Cyy");
  await name(walkOns[0], "cy", "Cy");
  await name(walkOns[1], "di", "Di");
  expect(await league.listedShirts()).toEqual(["#23 Cy", "#30 Ana", "#31 Bea"]);
  expect((await teamPage(hawks)).formerPlayers).toMatchObject([{ displayName: "Di", jersey: 24 }]);
  expect((await league.listOf(game)).slice(0, 2)).toEqual(["cy", "di"]);
});

test("a listed winner who signs up has both days and is on no list, and only an admin can undo it", async () => {
  const { hawks, coach, admin, ana, td, seasonId, ...league } = await leagueWithListed();
  await league.award(await league.finalGame([td(ana)]), ana);
  const account = await signUpAs(server, hawks, ana);
  const second = await league.finalGame([td(account), td(ana)]);
  const page = await account.call(endpoints.playerStats, { params: { id: account.id }, query: { seasonId } });
  expect(page).toMatchObject({ totals: { td: 3, gamesPresent: 2 }, awards: [{ userId: account.id }] });
  expect(await league.listOf(second)).not.toContain(account.id);
  expect(await league.award(second, account, 12)).toBe("409 already_awarded");
  expect(await league.award(second, ana, 12)).toMatch(/^409/);

  expect([await part(coach, ana), await part(admin, ana)]).toEqual(["403 forbidden", "200"]);
  expect(await league.holders()).toEqual([ana.id]);
});

test("a wrong link undone a game later leaves each with their own games, and the account off the team", async () => {
  const { hawks, coach, ana, bea, td, ...league } = await leagueWithListed();
  await league.finalGame([td(ana)]);
  const account = await signUpAs(server, hawks, { id: ana.id, name: "Beatriz" });
  await league.finalGame([td(account), td(account)]);
  expect([await part(coach, ana), await part(coach, ana)]).toEqual(["200", "200"]);
  expect(await league.touchdownsOf(ana, account)).toEqual([1, 2]);
  expect(await league.listedShirts()).toEqual(["#30 Ana", "#31 Bea"]);
  expect(await verdict(account.attempt(endpoints.team, { params: { id: hawks.id } }))).toBe("403 forbidden");

  await join(coach, bea, account);
  expect((await teamPage(hawks, account)).roster.at(-1)).toMatchObject({ userId: account.id, jersey: 31 });
});

test("joins are undone in any order", async () => {
  const { hawks, coach, ana, bea, ...league } = await leagueWithListed();
  const account = await signUpAs(server, hawks, { id: ana.id, name: "Beatriz" });
  await join(coach, bea, account);
  await part(coach, ana);
  expect(await league.listedShirts()).toEqual(["#30 Ana", "#31 Beatriz"]);
  await part(coach, bea);
  expect(await league.listedShirts()).toEqual(["#30 Ana", "#31 Bea"]);

  await join(coach, ana, bea);
  await join(coach, bea, account);
  expect(await join(coach, bea, ana)).toBe("200");
  await part(coach, ana);
  expect(await league.listedShirts()).toEqual(["#30 Ana", "#31 Beatriz"]);
});

test("an undo keeps to the roster's limit, and to numbers that were given out meanwhile", async () => {
  const { hawks, coach, ana, ...league } = await leagueWithListed({ rosterMax: 5 });
  await join(coach, ana, hawks.players[1]);
  await listPlayers(coach, hawks.id, [{ name: "Cy", jersey: 8 }]);
  expect(await part(coach, ana)).toBe("200");
  expect(await shirtsOf(hawks)).toEqual(["#0 Zed Hawk", "#1 Mia Hawk", "#7 Max Hawk", "#8 Cy", "#31 Bea"]);
  expect((await teamPage(hawks, league.admin)).formerPlayers).toMatchObject([{ userId: ana.id }]);
});

test("a paper sheet has the account for a game from before its sign-up, and the listed player after an undo", async () => {
  const { hawks, coach, admin, ana, ...league } = await leagueWithListed();
  const kickoff = server.now() + 1000;
  const games = [await league.newGame({ kickoff }), await league.newGame({ kickoff })];
  async function rosterAtKickoff(game) {
    await game.act({ kind: "start", at: new Date(server.now()).toISOString() }, admin);
    return (await game.sheet()).attendance.filter(({ jersey }) => jersey === 30).map(({ userId }) => userId);
  }
  await server.travel(86_400_000);
  const account = await signUpAs(server, hawks, ana);
  await account.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: account.id } });
  expect(await rosterAtKickoff(games[0])).toEqual([account.id]);
  await part(coach, ana);
  expect(await rosterAtKickoff(games[1])).toEqual([ana.id]);
  expect(await league.listedShirts()).toEqual(["#30 Ana", "#31 Bea"]);
});

test("an email invite for a listed player hands over a closed season's award, unflagged", async () => {
  const { hawks, coach, ana, td, seasonId, ...league } = await leagueWithListed();
  await league.award(await league.finalGame([td(ana)]), ana);
  await league.moveTo("closed");
  const account = await newUser(server, "Ana Díaz");
  const body = { kind: "player", scopeId: hawks.id, targetEmail: account.email, sameAs: ana.id };
  const { code } = await coach.call(endpoints.sendInvite, { body });
  await account.call(endpoints.redeemInvite, { body: { code } });
  const { awards } = await account.call(endpoints.awards, { query: { seasonId } });
  expect(awards).toMatchObject([{ userId: account.id, flagged: false }]);
  expect(await part(coach, ana)).toBe("200");
  expect(await league.holders()).toEqual([ana.id]);
});

test("two who hold awards, share a play or faced each other are two people, and nothing changes", async () => {
  const { hawks, owls, coach, ana, bea, td, ...league } = await leagueWithListed();
  const [[max], [ole]] = [hawks.players, owls.players];
  await league.award(await league.finalGame([td(ana, max)]), ana);
  await league.award(await league.finalGame([td(bea)]), bea);
  const request = await askByLink(ole, hawks);
  const before = await everyRowOf(server.db);
  expect(await join(coach, ana, bea)).toBe("409 already_awarded");
  expect(await join(coach, ana, max)).toBe("409 played_together");
  expect(await answer(coach, request, { sameAs: ana.id })).toBe("409 played_together");
  expect(await everyRowOf(server.db)).toEqual(before);
});

test("a join that races an award, or its own mirror, never leaves two awards or a loop", async () => {
  const { hawks, coach, admin, td, ...league } = await leagueWithListed();
  for (let round = 0; round < 4; round += 1) {
    const [one, other] = await listPlayers(coach, hawks.id, [{ name: "One" }, { name: "Other" }]);
    await league.award(await league.finalGame([td(one)], {}, [other.id]), one);
    const game = await league.finalGame([td(other)], {}, [one.id]);
    const racers = [
      () => league.award(game, other),
      () => join(coach, one, other),
      () => join(admin, other, one),
    ];
    const answers = await Promise.all((round % 2 ? racers : racers.toReversed()).map((race) => race()));
    expect(answers.map((answer) => answer.slice(0, 3)).sort()).toEqual(["200", "409", "409"]);
  }
  const holders = await league.holders();
  expect(new Set(holders).size).toBe(holders.length);
  expect((await teamPage(hawks)).roster.map(({ userId }) => userId)).toEqual(expect.arrayContaining(holders));
});

test("plays that race a join and its undo all count, for whoever the walk-on then is", async () => {
  const { hawks, coach, admin, ana, td, ...league } = await leagueWithListed();
  const game = await league.liveGame();
  const walkOn = await addWalkOn(game, hawks, 23);
  for (let count = 1; count <= 7; count += 1)
    await Promise.all([game.play(...td(walkOn)), count % 2 ? join(coach, walkOn, ana) : part(coach, walkOn)]);
  await game.finish([], admin);
  expect(await league.touchdownsOf(ana)).toEqual([7]);
});

test("nobody names, edits or takes over another team's player or an account, with a made-up id either", async () => {
  const { hawks, owls, coach, admin, referee, ana, ...league } = await leagueWithListed();
  const [[max], [ole]] = [hawks.players, owls.players];
  const [own] = await listPlayers(owls.coach, owls.id, [{ name: "Own" }]);
  const game = await league.liveGame();
  const [walkOn, ownWalkOn] = [await addWalkOn(game, hawks, 23), await addWalkOn(game, owls, 23)];
  const [stranger, nobody] = [await newUser(server), { id: "made-up" }];
  const request = await askByLink(stranger, owls);
  const details = { displayName: "Mine", gender: "men" };
  const send = (user, endpoint, params, body) => verdict(user.attempt(endpoint, { params, body }));
  for (const user of [max, admin, referee, coach]) await user.refresh();
  const before = await everyRowOf(server.db);

  for (const { id } of [ana, walkOn, max, ole, stranger]) {
    const expected = ["403 forbidden", "409 not_listed", "409 id_taken"].flatMap((answer, at) =>
      Array([5, 1, 2][at]).fill(answer),
    );
    expect([
      await send(owls.coach, endpoints.editListedPlayer, { id }, details),
      await send(owls.coach, endpoints.eraseListedPlayer, { id }),
      await send(owls.coach, endpoints.listWalkOn, { id }, details),
      await join(owls.coach, { id }, own),
      await part(owls.coach, { id }),
      await answer(owls.coach, request, { sameAs: id }),
      await send(owls.coach, endpoints.listPlayers, owls, { players: [{ id, ...details }] }),
      await send(owls.coach, endpoints.listWalkOn, ownWalkOn, { id, ...details }),
    ]).toEqual(expected);
  }
  for (const other of [ana, walkOn, max, stranger, nobody])
    expect(await join(owls.coach, own, other)).toBe("409 not_on_team");
  expect(await join(owls.coach, nobody, own)).toBe("404 not_found");
  expect(await join(owls.coach, own, own)).toBe("409 same_player");
  expect([
    await join(max, ana, max),
    await join(referee, ana, max),
    await send(referee, endpoints.listWalkOn, walkOn, details),
    await send(admin, endpoints.setJersey, { id: hawks.id, userId: max.id }, { jersey: 50 }),
    await send(admin, endpoints.dropPlayer, { id: hawks.id, userId: max.id }),
  ]).toEqual(Array(5).fill("403 forbidden"));
  expect(await everyRowOf(server.db)).toEqual(before);
});

test("deleting an account erases the names of the records that were joined to it", async () => {
  const { hawks, coach, admin, td, ...league } = await leagueWithListed();
  const [listed] = await listPlayers(coach, hawks.id, [{ name: "Quilla Listed" }]);
  const game = await league.liveGame();
  const walkOn = await addWalkOn(game, hawks, 23, { displayName: "Quilla Walker" });
  await game.finish([td(walkOn)], admin);
  await join(coach, walkOn, listed);
  const account = await signUpAs(server, hawks, listed);
  await account.call(endpoints.eraseAccount, { body: { password: PASSWORD } });
  const holding = Object.entries(await everyRowOf(server.db)).filter(([, rows]) => rows.includes("Quilla"));
  expect(holding.map(([table]) => table)).toEqual([]);
  expect((await game.sheet()).stats.find(({ td }) => td).userId).toBe(account.id);
});
