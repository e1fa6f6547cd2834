import { endpoints, HOUR_MS } from "@flag-league/domain";
import { beforeAll, describe, expect, test } from "vitest";
import { by, MINUTE, newUser, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
let league, admin, referee, hawks, owls;
beforeAll(async () => ({ admin, referee, hawks, owls } = league = await smallLeague(server)));

const touchdown = (changes = {}) => ({
  kind: "play",
  type: "td",
  teamId: hawks.id,
  playerIds: [hawks.players[0].id],
  ...changes,
});
const tryAs = (user, game, intent, body = {}) => {
  const [endpoint, input] = game.prepare(intent);
  return verdict(user.attempt(endpoint, { ...input, body: { ...input.body, ...body } }));
};
const at = (time) => ({ at: new Date(time).toISOString() });

test("points come from the type, and each play credits its players", async () => {
  const game = await league.liveGame();
  await referee.call(
    ...game.prepare({ ...touchdown({ playerIds: [hawks.players[0].id, hawks.players[1].id] }), points: 99 }),
  );
  game.version += 1;
  await game.finish([
    by("xp2", hawks, 0),
    by("safety", owls, 0),
    by("int", owls, 1),
    by("sack", owls, 1),
    by("flagPull", owls, 2),
    by("completion", hawks, 1, 2),
    by("xp1", owls),
  ]);
  const { homeScore, awayScore, stats } = await game.sheet();
  const lineOf = (player) => stats.find(({ userId }) => userId === player.id);
  expect([homeScore, awayScore]).toEqual([8, 3]);
  expect(hawks.players.map(lineOf)).toMatchObject([
    { td: 1, xp: 1, rating: 8 },
    { completions: 2, rating: 1 },
    { rating: 0 },
  ]);
  expect(owls.players.map(lineOf)).toMatchObject([
    { rating: 0 },
    { int: 1, sacks: 1, flagPulls: 0, rating: 7 },
    { flagPulls: 1, rating: 1 },
  ]);
});

test("bad input gets its own message and changes nothing", async () => {
  const game = await league.liveGame();
  await game.act(touchdown());
  const before = await game.sheet();
  const messageOf = async (intent) => (await referee.attempt(...game.prepare(intent))).body.message;
  expect(await messageOf(touchdown({ type: "fieldGoal" }))).toMatch(/^Unknown play type/);
  expect(await messageOf(touchdown({ playerIds: [owls.players[0].id] }))).toBe(
    "Ole Owl is not on the roster of Hawks.",
  );
  expect(await messageOf(touchdown({ teamId: "another" }))).toBe("That team is not in this game.");
  expect(await messageOf({ kind: "undo", playClientId: "unknown" })).toBe("That play does not exist.");
  expect(await game.sheet()).toEqual(before);
  expect((await referee.attempt(...(await league.newGame()).prepare(touchdown()))).body.message).toBe(
    "This game has not started, so plays cannot be recorded.",
  );
});

describe("the order of checks", () => {
  test("a repeat is answered before access is checked, and access before the version", async () => {
    const game = await league.liveGame();
    const first = game.prepare(touchdown());
    const receipt = await referee.call(...first);
    await admin.call(endpoints.assignReferee, { params: { id: game.id }, body: { refereeId: admin.id } });
    expect(await referee.call(...first)).toEqual(receipt);
    expect(await tryAs(referee, game, touchdown())).toBe("403 forbidden");
    expect(await tryAs(admin, game, touchdown({ teamId: "another" }))).toBe("409 version_conflict");
  });

  test("one user's clientId shows nothing to another", async () => {
    const game = await league.liveGame();
    const sent = game.prepare(touchdown());
    await referee.call(...sent);
    expect(await verdict((await newUser(server)).attempt(...sent))).toBe("403 forbidden");
    expect(await verdict(admin.attempt(...sent))).toBe("409 client_id_taken");
  });

  test("of many plays sent at one version, one is stored; of many copies of one, all get its receipt", async () => {
    const game = await league.liveGame();
    const rivals = await Promise.all(Array.from({ length: 20 }, () => tryAs(referee, game, touchdown())));
    expect(rivals.sort()).toEqual(["200", ...Array(19).fill("409 version_conflict")]);
    game.version += 1;
    const copy = game.prepare(touchdown());
    const receipts = await Promise.all(Array.from({ length: 20 }, () => referee.call(...copy)));
    expect(new Set(receipts.map((receipt) => JSON.stringify(receipt))).size).toBe(1);
    expect((await game.sheet()).homeScore).toBe(12);
  });
});

describe("starting", () => {
  test("a referee has 2 hours either side of kickoff, judged at the tap; an admin has no late limit", async () => {
    const kickoff = server.now() - 5 * HOUR_MS;
    const [late, inTime] = [await league.newGame({ kickoff }), await league.newGame({ kickoff })];
    expect(await tryAs(admin, late, { kind: "start" }, at(kickoff - 2 * HOUR_MS - 1))).toBe("409 too_early");
    expect(await tryAs(referee, late, { kind: "start" }, at(kickoff + 2 * HOUR_MS + 1))).toBe("409 too_late");
    expect(await tryAs(admin, late, { kind: "start" }, at(server.now()))).toBe("200");
    expect(await tryAs(referee, late, { kind: "start" }, { version: 1, ...at(server.now()) })).toBe("200");
    expect(await tryAs(referee, inTime, { kind: "start" }, at(kickoff + 2 * HOUR_MS))).toBe("200");
  });

  test("a tap dated in the future is taken as now", async () => {
    expect(
      await tryAs(referee, await league.newGame({ kickoff: server.now() + 3 * HOUR_MS }), { kind: "start" }),
    ).toBe("409 too_early");
  });
});

describe("a game's roster", () => {
  test("is fixed at the tap of Start, takes late arrivals, and is not rewritten afterwards", async () => {
    const own = await smallLeague(server);
    const { coach, id: teamId, players } = own.hawks;
    const game = await own.newGame();
    await game.act({ kind: "attendance", marks: [{ userId: players[0].id, teamId, present: true }] });
    await coach.call(endpoints.setJersey, {
      params: { id: teamId, userId: players[0].id },
      body: { jersey: 50 },
    });
    await coach.call(endpoints.dropPlayer, { params: { id: teamId, userId: players[1].id } });
    const tapped = server.now();
    await server.travel(MINUTE);
    const newcomer = await newUser(server, "Nova", { jersey: 30 });
    await newcomer.join(coach, "player", teamId);
    await tryAs(own.referee, game, { kind: "start" }, at(tapped));
    const hawksListed = async () =>
      (await game.sheet()).attendance
        .filter((entry) => entry.teamId === teamId)
        .map(({ jersey, present }) => [jersey, present]);
    expect(await hawksListed()).toEqual([
      [0, false],
      [7, true],
    ]);

    game.version += 1;
    await game.act({ kind: "attendance", marks: [{ userId: newcomer.id, teamId, present: true }] });
    await game.play(...by("td", own.hawks, 1));
    await coach.call(endpoints.setJersey, {
      params: { id: teamId, userId: players[0].id },
      body: { jersey: 60 },
    });
    expect(await hawksListed()).toEqual([
      [0, false],
      [7, true],
      [8, false],
      [30, true],
    ]);
    const { homeScore, stats } = await game.sheet();
    expect([homeScore, stats.some(({ td }) => td > 0)]).toEqual([6, false]);
  });

  test("someone on both teams plays for one side", async () => {
    const own = await smallLeague(server);
    const [max] = own.hawks.players;
    await max.join(own.owls.coach, "player", own.owls.id);
    const game = await own.liveGame();
    const forOwls = { kind: "attendance", marks: [{ userId: max.id, teamId: own.owls.id, present: true }] };
    await game.act(forOwls);
    await game.play("td", own.owls.id, max.id);
    expect(
      await tryAs(own.referee, game, { kind: "play", type: "td", teamId: own.hawks.id, playerIds: [max.id] }),
    ).toBe("409 other_side");
    expect((await game.sheet()).attendance.filter(({ userId }) => userId === max.id)).toMatchObject([
      { teamId: own.owls.id, present: true },
    ]);
  });
});

describe("after the whistle", () => {
  test("only an admin confirms, forfeits, cancels or reopens", async () => {
    const game = await (await league.liveGame()).finish([]);
    for (const intent of [
      { kind: "confirm" },
      { kind: "forfeit", winnerTeamId: hawks.id },
      { kind: "cancel" },
      { kind: "reopen", reason: "Why not" },
    ]) {
      expect(await tryAs(referee, game, intent)).toBe("403 forbidden");
    }
  });

  test("reopening returns a game to live, or to scheduled if it never started, and the feed says so", async () => {
    const [played, unplayed] = [await league.finalGame([by("td", hawks, 0)]), await league.newGame()];
    await unplayed.act({ kind: "forfeit", winnerTeamId: owls.id }, admin);
    for (const game of [unplayed, played]) await game.act({ kind: "reopen", reason: "Wrong  scorer" }, admin);
    expect(await played.sheet()).toMatchObject({ state: "live", homeScore: 6 });
    expect(await unplayed.sheet()).toMatchObject({ state: "scheduled", awayScore: 0 });
    expect((await league.feed())[0].text).toBe("Hawks v Owls was reopened: Wrong scorer");
  });

  test("a sheet turns final 24 hours after it arrives, once, across a restart", async () => {
    const game = await (
      await league.liveGame({ kickoff: server.now() - 48 * HOUR_MS })
    ).finish([by("td", owls, 0)]);
    await server.travel(24 * HOUR_MS - MINUTE);
    expect((await game.sheet()).state).toBe("submitted");
    await server.restart();
    await Promise.all([server.travel(2 * MINUTE), server.travel(0)]);
    expect(await game.sheet()).toMatchObject({ state: "final", version: game.version + 1 });
    expect((await league.feed()).filter(({ refId }) => refId === game.id)).toMatchObject([
      { text: "Final: Hawks 0–6 Owls" },
    ]);
  });
});

test("a referee's assignments hold the sheets of the games still to record", async () => {
  const own = await smallLeague(server);
  const [done, next] = [await own.finalGame([]), await own.newGame()];
  await own.newGame({ refereeId: null });
  const { games, sheets } = await own.referee.call(endpoints.assignedGames);
  expect(games.map(({ id }) => id)).toEqual([done.id, next.id]);
  expect(sheets).toEqual([await next.sheet()]);
});
