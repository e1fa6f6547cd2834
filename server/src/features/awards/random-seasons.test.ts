import { CATEGORIES, endpoints, GENDERS, PLAY_TYPES } from "@flag-league/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { ApiGameDriver } from "../../api-client/api-game";
import { buildLeague } from "../../api-client/api-league";
import { awardDesk } from "../../testing/award-desk";
import { figuresOf, FIGURES, linesOf, ranked, recordOf, teamTotalsOf } from "../../testing/award-recount";
import { MINUTE } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

const index = fc.noBias(fc.nat(999));
const whoever = fc.option(index, { freq: 5, nil: undefined });
const play = fc.record({
  type: fc.constantFrom("td", ...PLAY_TYPES),
  side: fc.nat(1),
  first: whoever,
  second: whoever,
});
const gamePlan = fc.record({
  plays: fc.array(play, { maxLength: 8, size: "max" }),
  absent: fc.array(index, { maxLength: 2 }),
  hoursAgo: fc.integer({ min: 3, max: 5 }),
  hasWalkOn: fc.boolean(),
});
const KINDS = [
  "award",
  "award",
  "award",
  "revoke",
  "correct",
  "correct",
  "reopen",
  "void",
  "remove",
  "gender",
  "adopt",
];
const step = fc.record({
  kind: fc.noBias(fc.constantFrom(...KINDS)),
  first: index,
  second: index,
  third: index,
  play,
});
const nth = (items, number) => items[number % items.length];

/** Sends a play, and notes it in the test's own log. Nothing in that log is ever read back from the server. */
async function record(game, { type, side, first, second }) {
  const teamId = game.teamIds[side];
  const squad = game.marks.filter((mark) => mark.teamId === teamId);
  const [firstId, otherId] = [first, second].map((place) => nth(squad, place)?.userId);
  const secondId = ["td", "completion"].includes(type) && otherId !== firstId ? otherId : undefined;
  const named = firstId
    ? { playerIds: [firstId, secondId].filter(Boolean) }
    : { playerIds: [], secondPlayerId: secondId };
  const clientId = `play-${game.plays.length}`;
  await game.driver.act({ kind: "play", clientId, type, teamId, ...named });
  game.plays.push({ clientId, type, teamId, firstId, secondId, at: game.driver.lastTap });
}

async function finish(game) {
  await game.driver.actAll([{ kind: "submit" }, { kind: "confirm" }]);
  game.state = "final";
}

async function checkIn(season, game, marks) {
  await game.driver.act({ kind: "attendance", marks });
  for (const person of season.people)
    if (marks.some(({ userId, present }) => present && userId === person.id)) person.fixed ??= person.gender;
}

/** Four paper sheets on two match days, typed in an order that has nothing to do with their kickoffs. */
async function playSeason(plans) {
  const squad = (team) =>
    ["men", "women", "men"].map((gender, jersey) => ({ name: `${team} ${jersey}`, gender, jersey }));
  const league = await buildLeague(server.origin, {
    teams: ["Hawks", "Owls", "Bears"].map((name) => ({ name, listed: squad(name) })),
  });
  const people = league.teams.flatMap((team) =>
    team.listed.map(({ id, jersey }) => ({ id, team, gender: jersey === 1 ? "women" : "men" })),
  );
  const season = { ...league, desk: awardDesk(league), people, games: [], awards: [] };
  const now = server.now();
  for (const numbers of [
    [0, 1],
    [2, 3],
  ]) {
    const fixtures = numbers.map((number) => ({
      home: nth(league.teams, number),
      away: nth(league.teams, number + 1),
      kickoff: now - plans[number].hoursAgo * 60 * MINUTE,
    }));
    const day = await league.addMatchDay(fixtures);
    for (const [place, { home, away, kickoff }] of fixtures.entries()) {
      const [{ plays, absent, hasWalkOn }, { id }] = [plans[numbers[place]], day.games[place]];
      const marks = [home, away].flatMap((team) =>
        team.listed.map((player) => ({ userId: player.id, teamId: team.id, present: true })),
      );
      for (const chosen of absent) nth(marks, chosen).present = false;
      if (hasWalkOn)
        marks.push({ userId: `walk-on-${id}`, teamId: home.id, present: true, jersey: 23, walkOn: true });
      const driver = Object.assign(await ApiGameDriver.open(league.admin, id), {
        lastTap: now - (60 - 10 * numbers[place]) * MINUTE,
      });
      const game = { driver, day, kickoff, teamIds: [home.id, away.id], marks, plays: [] };
      await checkIn(season, game, marks);
      await driver.act({ kind: "start" });
      for (const next of plays) await record(game, next);
      await finish(game);
      season.games.push(game);
    }
  }
  const scopes = [season.games[0], season.games[2], undefined];
  return { ...season, slots: scopes.flatMap((scope) => CATEGORIES.map((category) => ({ scope, category }))) };
}

const gamesIn = ({ games }, scope, states = ["final"]) =>
  games.filter(({ state, day }) => states.includes(state) && (!scope || day === scope.day));

function expectedList(season, { scope, category }) {
  const isListed = ({ userId }) =>
    season.people.some(({ id, fixed }) => id === userId && [fixed, "mixed"].includes(category)) &&
    !season.awards.some((award) => award.userId === userId);
  return ranked(linesOf(gamesIn(season, scope)).filter(isListed));
}

async function take(season, { kind, first, second, third, play: added }) {
  const { admin, desk, seasonId, awards } = season;
  const [person, game, slot] = [
    nth(season.people, second),
    nth(season.games, first),
    nth(season.slots, first),
  ];
  const { id: userId, team } = person;
  if (kind === "award") {
    const rating = expectedList(season, slot).find((row) => row.userId === userId)?.rating;
    const isOpen =
      !awards.some((award) => award.slot === slot) && gamesIn(season, slot.scope, ["live"]).length === 0;
    const { status, body } = await admin.attempt(endpoints.giveAward, {
      body: { ...desk.slot(slot.scope, slot.category), userId, rating: rating ?? 0 },
    });
    expect(status).toBe(isOpen && rating !== undefined ? 200 : 409);
    if (status === 200) awards.push({ id: body.id, userId, slot, list: expectedList(season, slot) });
  } else if (kind === "revoke") {
    for (const award of awards.splice(first % 4, 1)) await desk.revoke(award);
  } else if (kind === "remove") {
    await team.coach.call(endpoints.dropPlayer, { params: { id: team.id, userId } });
  } else if (kind === "gender" || kind === "adopt") {
    const body = { gender: (person.gender = nth(GENDERS, third)) };
    await team.coach.call(endpoints.editListedPlayer, { params: { id: userId }, body });
    if (kind === "gender" || !person.fixed) return;
    await admin.call(endpoints.adoptCategory, { params: { id: seasonId, userId }, body });
    person.fixed = person.gender;
  } else {
    if (game.state !== "live") await game.driver.act({ kind: "reopen", reason: "Random" });
    game.state = kind === "void" ? "cancelled" : "live";
    if (kind === "void") await game.driver.act({ kind: "cancel" });
    if (kind !== "correct") return;
    const [mark, struck] = [nth(game.marks, second), nth(game.plays, second)];
    if (third % 3 === 0) await checkIn(season, game, [Object.assign(mark, { present: !mark.present })]);
    if (third % 2 === 0 && struck) {
      await game.driver.act({ kind: "undo", playClientId: struck.clientId });
      struck.undone = true;
    }
    await record(game, added);
    await finish(game);
  }
}

const byPlayer = (rows, ...more) =>
  Object.fromEntries(rows.map((row) => [row.userId, figuresOf(row, ...more)]));

async function checkStats(season, by) {
  const { admin, seasonId, teams } = season;
  const finals = gamesIn(season);
  const lines = linesOf(finals);
  for (const game of season.games)
    expect(byPlayer((await game.driver.sheet()).stats)).toEqual(
      byPlayer(linesOf(game.state === "cancelled" ? [] : [game])),
    );

  for (const { id } of season.people) {
    const { stats } = await admin.call(endpoints.playerPage, { params: { id }, query: { seasonId } });
    const own = (games) => linesOf(games).filter(({ userId }) => userId === id);
    expect(stats.totals).toEqual(figuresOf(own(finals)[0] ?? {}, "gamesPresent"));
    expect(Object.fromEntries(stats.games.map((line) => [line.gameId, figuresOf(line)]))).toEqual(
      Object.fromEntries(
        gamesIn(season, undefined, ["final", "live"]).flatMap((game) =>
          own([game]).map((line) => [game.driver.id, figuresOf(line)]),
        ),
      ),
    );
  }

  for (const [place, { id }] of teams.entries()) {
    const team = await admin.call(endpoints.teamStats, { params: { id }, query: { seasonId } });
    const { first } = await admin.call(endpoints.comparison, {
      query: { seasonId, firstTeamId: id, secondTeamId: nth(teams, place + 1).id },
    });
    expect([team.totals, first.stats]).toEqual(Array(2).fill(teamTotalsOf(finals, id)));
    expect([team.record, first]).toMatchObject(Array(2).fill(recordOf(finals, id)));
    expect(byPlayer(team.players, "gamesPresent")).toEqual(
      byPlayer(
        lines.filter(({ teamId }) => teamId === id),
        "gamesPresent",
      ),
    );
  }

  const { players } = await admin.call(endpoints.leaders, { params: { id: seasonId }, query: { by } });
  const leaders = lines.map((line) => ({
    ...line,
    games: line.gamesPresent,
    rank: 1 + lines.filter((other) => other[by] > line[by]).length,
  }));
  expect(byPlayer(players, "games", "rank")).toEqual(byPlayer(leaders, "games", "rank"));
  expect(players).toEqual(players.toSorted((a, b) => a.rank - b.rank));
  for (const { userId, award } of players)
    expect(award?.id).toBe(season.awards.find((held) => held.userId === userId)?.id);
}

async function checkAwards(season) {
  const { desk, awards } = season;
  for (const slot of season.slots) {
    const { candidates } = await desk.listOf(slot.scope, slot.category);
    expect(byPlayer(candidates, "gamesPresent", "rank")).toEqual(
      byPlayer(expectedList(season, slot), "gamesPresent", "rank"),
    );
    expect(candidates).toEqual(candidates.toSorted((a, b) => a.rank - b.rank));
  }
  for (const { id, userId, slot, list } of awards) {
    const { award, stats, listed, rows, passedOver } = await desk.explain({ id });
    const won = list.find((row) => row.userId === userId);
    expect([stats, listed, rows.find(({ isWinner }) => isWinner).rank, passedOver.length > 0]).toEqual([
      figuresOf(won),
      list.length,
      won.rank,
      won.rank > 1,
    ]);
    if (gamesIn(season, slot.scope, ["live"]).length > 0) continue;
    expect(award.ratingNow).toBe(byPlayer(linesOf(gamesIn(season, slot.scope)))[userId]?.rating ?? 0);
  }
}

test("in random seasons, every figure on every screen equals a recount from the plays alone", async () => {
  let mostHeld = 0;
  const seasons = fc.asyncProperty(
    fc.array(gamePlan, { minLength: 4, maxLength: 4 }),
    fc.array(step, { minLength: 24, maxLength: 24 }),
    async (plans, steps) => {
      const season = await playSeason(plans);
      for (const [count, next] of steps.entries()) {
        await take(season, next);
        mostHeld = Math.max(mostHeld, season.awards.length);
        if (count % 3 === 2)
          await Promise.all([checkStats(season, nth(FIGURES, next.third)), checkAwards(season)]);
      }
    },
  );
  await fc.assert(seasons, { seed: 20_270_106, numRuns: 8, endOnFailure: true });
  expect(mostHeld).toBeGreaterThan(2);
});
