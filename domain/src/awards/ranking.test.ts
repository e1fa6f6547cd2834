import fc from "fast-check";
import { expect, test } from "vitest";
import { explainRating, mvpListOf, NO_STATS, rankContenders } from "..";

const instant = fc.constantFrom("2027-03-21T10:00:00.000Z", "2027-03-21T10:00:01.000Z");
const NO_PLAY = { firstKickoffAt: null, firstPlayAt: null };

const contenders = fc
  .array(
    fc.record({
      rating: fc.constantFrom(0, 0.5, 6),
      gamesPresent: fc.integer({ min: 1, max: 2 }),
      first: fc.option(fc.record({ firstKickoffAt: instant, firstPlayAt: instant })),
      walkOn: fc.boolean(),
      gender: fc.constantFrom("men", "women", "other"),
      deleted: fc.boolean(),
      displayName: fc.constantFrom("Ana", "Bo"),
    }),
    { maxLength: 20 },
  )
  .map((rows) =>
    rows.map(({ first, ...row }, index) => ({ ...row, ...(first ?? NO_PLAY), userId: `p${index}` })),
  );

const forAnyPlayers = (check) =>
  fc.assert(fc.property(contenders, check), { seed: 20_270_106, numRuns: 500 });

const merit = ({ rating, gamesPresent, firstKickoffAt, firstPlayAt }) =>
  rating * 1000 +
  gamesPresent * 10 +
  (firstPlayAt ? 4 - 2 * new Date(firstKickoffAt).getSeconds() - new Date(firstPlayAt).getSeconds() : 0);

test("a rank is one more than the number of better players, whatever order they came in", () => {
  forAnyPlayers((players) => {
    const ranked = rankContenders(players);
    for (const row of ranked)
      expect(row.rank).toBe(1 + players.filter((other) => merit(other) > merit(row.player)).length);
    expect(rankContenders(players.toReversed())).toEqual(ranked);
  });
});

test("a tie-break is named exactly where neighbours have the same rating", () => {
  forAnyPlayers((players) => {
    const ranked = rankContenders(players);
    for (const [index, row] of ranked.entries()) {
      const above = ranked[index - 1];
      expect(row.tieAbove !== null).toBe(above?.player.rating === row.player.rating);
      expect(row.tieAbove === "level").toBe(above?.rank === row.rank);
      expect(row.tieAbove).toBe(above?.tieBelow ?? null);
    }
  });
});

test("a list has no holder, no deleted account, no walk-on and nobody of another category", () => {
  forAnyPlayers((players) => {
    const holderIds = new Set(["p0", "p3"]);
    const idsOn = (category, leagueCategory) =>
      mvpListOf(players, { category, leagueCategory, holderIds })
        .candidates.map(({ player }) => player.userId)
        .sort();
    const free = players.filter(
      ({ userId, deleted, walkOn }) => !deleted && !walkOn && !holderIds.has(userId),
    );
    expect(idsOn("mixed", "mixed")).toEqual(free.map(({ userId }) => userId).sort());
    expect(idsOn("women", "mixed")).toEqual(
      free
        .filter(({ gender }) => gender === "women")
        .map(({ userId }) => userId)
        .sort(),
    );
    expect(idsOn("mixed", "men")).toEqual([]);
  });
});

test("a rating is spelt out", () => {
  expect(explainRating({ ...NO_STATS, td: 2, int: 1 })).toBe("2 TD × 6 + 1 interception × 4 = 16");
  expect(explainRating({ ...NO_STATS, completions: 3 })).toBe("3 completions × 0.5 = 1.5");
  expect(explainRating(NO_STATS)).toBe("No rated plays = 0");
});
