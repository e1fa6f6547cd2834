import { CATEGORIES, endpoints, pick, seededRandom } from "@flag-league/domain";
import { afterAll, expect, test } from "vitest";
import { listPlayers } from "../../api-client/api-league";
import { madeUpPlays } from "../../api-client/made-up-plays";
import { smallLeague } from "../../testing/small-league";
import { addWalkOn, join, part, signUpAs, teamPage } from "../../testing/teams";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const SEEDS = Array.from({ length: Number(process.env.JOIN_SEASONS ?? 4) }, (_, at) => at + 1);
const STEPS = 45;
const outcomes = new Set();

/** A league, and beside it the test's own account of who scored and who was joined to whom. */
async function openSeason(seed) {
  const league = await smallLeague(server);
  const records = [];
  for (const team of league.teams) {
    const people = ["men", "women", "women", "other"].map((gender) => ({ name: "Listed", gender }));
    records.push(...(await listPlayers(team.coach, team.id, people)).map((player) => ({ ...player, team })));
  }
  const joinedTo = new Map();
  const personOf = (id) => (joinedTo.has(id) ? personOf(joinedTo.get(id)) : id);
  const read = (endpoint, params, query) =>
    league.admin.call(endpoint, {
      params: { id: league.seasonId, ...params },
      query: { seasonId: league.seasonId, ...query },
    });
  return { ...league, random: seededRandom(seed), records, joinedTo, personOf, read, games: [], scorers: [] };
}

async function resultsOf({ read, teams: [home, away], seasonId }) {
  const totalsOf = async ({ id }) => (await read(endpoints.teamStats, { id })).totals;
  const { games } = await read(endpoints.teamSeason, { id: home.id, seasonId });
  return [games, await read(endpoints.standings), await totalsOf(home), await totalsOf(away)];
}

const allThatShows = ({ read, teams, games }) =>
  Promise.all([
    ...[endpoints.leaders, endpoints.awards, endpoints.attendanceReport].map((endpoint) => read(endpoint)),
    ...CATEGORIES.map((category) => read(endpoints.candidates, {}, { category })),
    ...teams.map((team) => teamPage(team)),
    ...games.map((game) => game.sheet()),
  ]);

async function playGame({ random, teams, records, games, scorers, newGame, admin }) {
  const game = await newGame();
  const { attendance } = await game.sheet();
  const absent = attendance.filter(() => random() < 0.4).map(({ userId }) => userId);
  await game.begin(absent);
  const sides = [];
  for (const team of teams) {
    const present = attendance.filter(({ teamId, userId }) => teamId === team.id && !absent.includes(userId));
    const walkOn = await addWalkOn(game, team, 50);
    records.push({ ...walkOn, team });
    sides.push({ id: team.id, playerIds: [walkOn.id, ...present.map(({ userId }) => userId)] });
  }
  const plays = madeUpPlays(random, sides, 10);
  games.push(await game.finish(plays, admin));
  scorers.push(...plays.filter(([type]) => type === "td").map(([, , userId]) => userId));
}

async function giveAward({ random, games, read, admin, seasonId }) {
  const slot = {
    seasonId,
    category: pick(random, CATEGORIES),
    matchDayId: pick(random, [{}, ...games]).day?.id,
  };
  const { candidates, award } = await read(endpoints.candidates, {}, slot);
  if (award || candidates.length === 0) return;
  const { userId, rating } = pick(random, candidates.slice(0, 3));
  await admin.call(endpoints.giveAward, { body: { ...slot, userId, rating } });
}

async function joinTwo({ random, records, joinedTo }) {
  const first = pick(
    random,
    records.filter(({ id, name }) => !joinedTo.has(id) && (name || random() < 0.5)).concat(records.at(-1)),
  );
  const { roster, formerPlayers } = await teamPage(first.team);
  const { userId } = pick(random, [...roster, ...formerPlayers]);
  if (joinedTo.has(first.id)) return undefined;
  const outcome = await join(first.team.coach, first, { id: userId });
  outcomes.add(`join ${outcome}`);
  if (outcome === "200") joinedTo.set(first.id, userId);
  return outcome === "200" ? first : undefined;
}

async function undoAny({ random, joinedTo, admin }) {
  if (joinedTo.size === 0) return;
  const id = pick(random, [...joinedTo.keys()]);
  const outcome = await part(admin, { id });
  outcomes.add(`undo ${outcome}`);
  if (outcome === "200") joinedTo.delete(id);
}

async function joinAndUndo(season) {
  const before = await allThatShows(season);
  const first = await joinTwo(season);
  if (first) expect(await part(season.admin, first)).toBe("200");
  season.joinedTo.delete(first?.id);
  expect(await allThatShows(season)).toEqual(before);
}

async function signUp({ random, records, joinedTo }) {
  const listed = pick(
    random,
    records.filter(({ name }) => name),
  );
  if (joinedTo.has(listed.id)) return;
  const account = await signUpAs(server, listed.team, listed, { gender: pick(random, ["men", "women"]) });
  joinedTo.set(listed.id, account.id);
}

async function removePlayer({ random, teams }) {
  const team = pick(random, teams);
  const { roster } = await teamPage(team);
  if (roster.length > 3)
    await team.coach.call(endpoints.dropPlayer, {
      params: { id: team.id, userId: pick(random, roster).userId },
    });
}

async function expectOneOfEach({ read, personOf, scorers, records, teams }) {
  const holders = (await read(endpoints.awards)).awards.map(({ userId }) => userId);
  expect([...new Set(holders.map(personOf))]).toEqual(holders);

  const isUnnamed = (userId) => records.some(({ id, name }) => id === userId && !name);
  const credited = (await read(endpoints.leaders)).players.flatMap(({ userId, td }) =>
    Array(td).fill(userId),
  );
  const named = (userIds) => userIds.filter((userId) => !isUnnamed(userId)).sort();
  expect(named(credited)).toEqual(named(scorers.map(personOf)));

  for (const team of teams)
    for (const { userId } of (await teamPage(team)).roster) expect(personOf(userId)).toBe(userId);
}

const MOVES = [
  playGame,
  giveAward,
  giveAward,
  giveAward,
  joinTwo,
  joinTwo,
  undoAny,
  undoAny,
  joinAndUndo,
  joinAndUndo,
  signUp,
  removePlayer,
];

test.each(SEEDS)(
  "season %i of games, awards, joins and undos keeps every result and one award each",
  async (seed) => {
    const season = await openSeason(seed);
    await playGame(season);
    let results = await resultsOf(season);
    for (let step = 0; step < STEPS; step += 1) {
      const move = pick(season.random, MOVES);
      await move(season);
      const before = results;
      results = await resultsOf(season);
      if (move !== playGame) expect(results, move.name).toEqual(before);
      await expectOneOfEach(season);
    }
  },
  120_000,
);

afterAll(() => {
  expect([...outcomes]).toEqual(expect.arrayContaining(["join 200", "undo 200"]));
  const ruled = /^\w+ (200|409 (already_awarded|played_together|same_player|award_shared))$/;
  expect([...outcomes].filter((outcome) => !ruled.test(outcome))).toEqual([]);
});
