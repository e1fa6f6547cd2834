import { CATEGORIES, endpoints, GENDERS, PLAY_TYPES } from "@flag-league/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { ApiGameDriver } from "../../api-client/api-game";
import { MINUTE, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

// The recount shares nothing with the product: these are the specification's weights, by play and position.
const WORTH = {
  td: [6, 0.5],
  xp1: [2],
  xp2: [2],
  safety: [0],
  int: [4],
  flagPull: [1],
  sack: [3],
  completion: [0.5, 0],
};

function recount(sheets, isListed) {
  const totals = new Map();
  for (const { attendance, plays } of sheets.filter(({ state }) => state === "final")) {
    for (const { userId } of attendance.filter((entry) => entry.present && isListed(entry.userId))) {
      const total = totals.get(userId) ?? { userId, rating: 0, gamesPresent: 0, first: 9e15 };
      total.gamesPresent += 1;
      for (const { type, playerIds, createdAt } of plays.filter(
        (play) => !play.undone && play.playerIds.includes(userId),
      )) {
        total.rating += WORTH[type][playerIds.indexOf(userId)];
        total.first = Math.min(total.first, Date.parse(createdAt));
      }
      totals.set(userId, total);
    }
  }
  const beats = (a, b) => (a.rating - b.rating || a.gamesPresent - b.gamesPresent || b.first - a.first) > 0;
  const all = [...totals.values()];
  return all
    .map(
      (row) =>
        `${1 + all.filter((other) => beats(other, row)).length} ${row.userId} ${row.rating} ${row.gamesPresent}`,
    )
    .sort();
}

const index = fc.nat(999);
const play = fc.record({
  type: fc.constantFrom(...PLAY_TYPES),
  side: fc.nat(1),
  who: fc.uniqueArray(fc.nat(2), { maxLength: 2 }),
});
const gamePlan = fc.record({
  plays: fc.array(play, { maxLength: 6 }),
  absent: fc.array(index, { maxLength: 2 }),
});
const step = fc.record({
  kind: fc.constantFrom(
    "award",
    "award",
    "award",
    "revoke",
    "correct",
    "correct",
    "void",
    "remove",
    "gender",
  ),
  first: index,
  second: index,
  third: index,
  play,
});
const nth = (items, number) => items[number % items.length];

async function playSeason(plans) {
  const league = await smallLeague(server, { teams: 3 });
  const people = league.teams.flatMap((team) =>
    team.players.map((user, place) => ({ user, team, gender: place === 1 ? "women" : "men" })),
  );
  const games = [];
  for (const [number, { plays, absent }] of plans.entries()) {
    const sides = [nth(league.teams, number), nth(league.teams, number + 1)];
    const fixture = { home: sides[0], away: sides[1], kickoff: server.now() - (90 - number) * MINUTE };
    const scripted = ({ type, side, who }) => [
      type,
      sides[side].id,
      ...who.slice(0, WORTH[type].length).map((place) => sides[side].players[place].id),
    ];
    games.push({ fixture, scripted, plays, absent: absent.map((chosen) => nth(people, chosen).user.id) });
  }
  const days = [
    await league.addMatchDay(games.slice(0, 2).map(({ fixture }) => fixture)),
    await league.addMatchDay(games.slice(2).map(({ fixture }) => fixture)),
  ];
  for (const [number, { id }] of days.flatMap((day) => day.games).entries()) {
    const game = Object.assign(games[number], { driver: await ApiGameDriver.open(league.admin, id) });
    await (await game.driver.begin(game.absent)).finish(game.plays.map(game.scripted), league.admin);
  }
  const slots = [...days.map(({ id }) => id), undefined].flatMap((matchDayId) =>
    CATEGORIES.map((category) => ({ seasonId: league.seasonId, matchDayId, category })),
  );
  const awards = async () =>
    (await league.admin.call(endpoints.awards, { query: { seasonId: league.seasonId } })).awards;
  return { admin: league.admin, people, games, slots, awards };
}

async function take({ admin, people, games, slots, awards }, { kind, first, second, third, play: added }) {
  const person = nth(people, second);
  const { driver, scripted } = nth(games, first);
  if (kind === "award") {
    const { candidates } = await admin.call(endpoints.candidates, { query: nth(slots, first) });
    const rating = candidates.find(({ userId }) => userId === person.user.id)?.rating ?? 0;
    await admin.attempt(endpoints.giveAward, {
      body: { ...nth(slots, first), userId: person.user.id, rating },
    });
  } else if (kind === "revoke") {
    await admin.attempt(endpoints.revokeAward, {
      params: { id: nth(await awards(), first)?.id ?? "none" },
      body: { reason: "Random" },
    });
  } else if (kind === "remove") {
    await person.team.coach.call(endpoints.dropPlayer, {
      params: { id: person.team.id, userId: person.user.id },
    });
  } else if (kind === "gender") {
    person.gender = nth(GENDERS, third);
    await person.user.call(endpoints.saveProfile, {
      body: { displayName: person.user.name, gender: person.gender },
    });
  } else {
    await driver.act({ kind: "reopen", reason: "Random" });
    if (kind === "void") return driver.act({ kind: "cancel" });
    const { plays, attendance } = await driver.sheet();
    const { userId, teamId, present } = nth(attendance, second);
    if (third % 3 === 0)
      await driver.act({ kind: "attendance", marks: [{ userId, teamId, present: !present }] });
    if (third % 2 === 0 && plays.length > 0)
      await driver.act({ kind: "undo", playClientId: nth(plays, second).clientId });
    await driver.finish([scripted(added)], admin);
  }
  return undefined;
}

async function check({ admin, people, games, slots, awards }) {
  const standing = (await awards()).filter(({ revokedAt }) => revokedAt === null);
  const holders = standing.map(({ userId }) => userId);
  expect(new Set(holders).size).toBe(standing.length);
  expect(new Set(standing.map(({ matchDayId, category }) => matchDayId + category)).size).toBe(
    standing.length,
  );

  const sheets = await Promise.all(games.map(({ driver }) => driver.sheet()));
  for (const slot of slots) {
    const fits = (userId) =>
      slot.category === "mixed" || people.find(({ user }) => user.id === userId).gender === slot.category;
    const inScope = sheets.filter(({ matchDayId }) => !slot.matchDayId || matchDayId === slot.matchDayId);
    const { candidates } = await admin.call(endpoints.candidates, { query: slot });
    const listed = candidates.map(
      ({ rank, userId, rating, gamesPresent }) => `${rank} ${userId} ${rating} ${gamesPresent}`,
    );
    expect(listed.toSorted()).toEqual(
      recount(inScope, (userId) => fits(userId) && !holders.includes(userId)),
    );
    expect(candidates.map(({ rank }) => rank)).toEqual(
      candidates.map(({ rank }) => rank).sort((a, b) => a - b),
    );
  }
  for (const { matchDayId, userId, ratingNow } of standing) {
    const [line = "0 0 0"] = recount(
      sheets.filter((sheet) => !matchDayId || sheet.matchDayId === matchDayId),
      (id) => id === userId,
    );
    expect(ratingNow).toBe(Number(line.split(" ")[2]));
  }
  return standing.length;
}

test("in random seasons no player holds two awards, no slot has two, and every list equals a recount from the plays", async () => {
  let mostHeld = 0;
  const season = fc.asyncProperty(
    fc.array(gamePlan, { minLength: 4, maxLength: 4 }),
    fc.array(step, { minLength: 20, maxLength: 20 }),
    async (plans, steps) => {
      const played = await playSeason(plans);
      for (const next of steps) {
        await take(played, next);
        mostHeld = Math.max(mostHeld, await check(played));
      }
    },
  );
  await fc.assert(season, { seed: 20_270_106, numRuns: 8, endOnFailure: true });
  expect(mostHeld).toBeGreaterThan(2);
});
