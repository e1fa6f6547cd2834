import fc from "fast-check";
import { expect, test } from "vitest";
import { attendanceRate, formatRate, gameState, leagueTable, projectedTable, sumOf } from "..";

const RULES = { win: 3, draw: 1, loss: 0 };
const TEAMS = ["Zebras", "Émus", "bears", "Ants"].map((name) => ({ id: name, name }));
const game = (state, homeTeamId, homeScore, awayScore, awayTeamId) => ({
  state,
  homeTeamId,
  homeScore,
  awayScore,
  awayTeamId,
});
const namesOf = (rows) => rows.map(({ teamName }) => teamName);

test("the order is points, then difference, points scored, and name as a reader would sort it", () => {
  expect(namesOf(leagueTable(TEAMS, [], RULES))).toEqual(["Ants", "bears", "Émus", "Zebras"]);
  const byDifference = [game("final", "Zebras", 7, 0, "Ants"), game("final", "Émus", 20, 14, "bears")];
  expect(namesOf(leagueTable(TEAMS, byDifference, RULES))).toEqual(["Zebras", "Émus", "bears", "Ants"]);
  const byScored = [game("final", "Zebras", 12, 6, "bears"), game("final", "Émus", 6, 0, "Ants")];
  expect(namesOf(leagueTable(TEAMS, byScored, RULES))).toEqual(["Zebras", "Émus", "bears", "Ants"]);
});

test("a projection leaves forfeits out of the margin, and calls equal margins a draw", () => {
  const games = [
    game("forfeit", "Ants", 1, 0, "bears"),
    game("live", "Ants", 30, 0, "Émus"),
    game("cancelled", "Ants", 0, 0, "Zebras"),
  ];
  expect(projectedTable(TEAMS, games, RULES).slice(0, 2)).toMatchObject([
    { teamId: "Ants", points: 4, marginPerGame: 0, remaining: 1 },
    { teamId: "Émus", points: 1 },
  ]);
});

test("in any season the table balances, and the projection adds exactly the unsettled games", () => {
  const anyGame = fc
    .tuple(
      fc.constantFrom(...gameState.options),
      fc.shuffledSubarray(TEAMS, { minLength: 2, maxLength: 2 }),
      fc.nat(3),
      fc.nat(3),
    )
    .map(([state, [home, away], homeScore, awayScore]) =>
      game(state, home.id, homeScore, awayScore, away.id),
    );
  const balances = fc.property(fc.array(anyGame, { maxLength: 30 }), (games) => {
    const countOf = (...states) => games.filter(({ state }) => states.includes(state)).length;
    const [table, projected] = [leagueTable(TEAMS, games, RULES), projectedTable(TEAMS, games, RULES)];
    expect(sumOf(table, (row) => row.played)).toBe(2 * countOf("final", "forfeit"));
    expect(sumOf(projected, (row) => row.played)).toBe(2 * (games.length - countOf("cancelled")));
    for (const rows of [table, projected]) {
      expect(sumOf(rows, (row) => row.won - row.lost + 100 * (row.pointsFor - row.pointsAgainst))).toBe(0);
      expect(rows.map((row) => row.points)).toEqual(
        rows.map((row) => 3 * row.won + row.drawn).sort((a, b) => b - a),
      );
    }
  });
  fc.assert(balances, { seed: 20_270_106 });
});

test("no games is a dash, not 0%", () => {
  expect(
    [
      [3, 4],
      [0, 2],
      [0, 0],
    ].map((counts) => formatRate(attendanceRate(...counts))),
  ).toEqual(["75%", "0%", "–"]);
});
