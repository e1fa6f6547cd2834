// The rules once more, sharing nothing with the product. A game here is {kickoff, teamIds, marks, plays}.

const POINTS = { td: 6, xp1: 1, xp2: 2, safety: 2 };
const WEIGHTS = { td: 6, xp: 2, int: 4, flagPulls: 1, sacks: 3, completions: 0.5, catches: 0, tdPasses: 0 };
const FIRST_EARNS = {
  td: "td",
  xp1: "xp",
  xp2: "xp",
  int: "int",
  flagPull: "flagPulls",
  sack: "sacks",
  completion: "completions",
};
const NEVER = 9e15;

export const FIGURES = [...Object.keys(WEIGHTS), "rating"];

export const figuresOf = (row, ...more) =>
  Object.fromEntries([...FIGURES, ...more].map((name) => [name, row[name] ?? 0]));

const playsOf = (games) =>
  games.flatMap(({ plays, kickoff }) =>
    plays.filter(({ undone }) => !undone).map((play) => ({ ...play, kickoff })),
  );

function tally(plays, counts) {
  const total = figuresOf({});
  function add(userId, stat) {
    if (!stat || !counts(userId)) return;
    total[stat] += 1;
    total.rating += WEIGHTS[stat];
  }
  for (const { type, firstId, secondId } of plays) {
    add(firstId, FIRST_EARNS[type]);
    if (type === "completion") add(secondId, "catches");
    if (type !== "td" || !secondId) continue;
    add(firstId, "catches");
    add(secondId, "completions");
    add(secondId, "tdPasses");
  }
  return total;
}

export const teamTotalsOf = (games, id) =>
  tally(
    playsOf(games).filter(({ teamId }) => teamId === id),
    () => true,
  );

export function recordOf(games, id) {
  const own = games.filter(({ teamIds }) => teamIds.includes(id));
  const points = (isFor) =>
    playsOf(own).reduce(
      (sum, { type, teamId }) => sum + ((teamId === id) === isFor ? (POINTS[type] ?? 0) : 0),
      0,
    );
  return { played: own.length, pointsFor: points(true), pointsAgainst: points(false) };
}

/** One line for each player who was present in any of these games. */
export function linesOf(games) {
  const present = ({ marks }) => marks.filter((mark) => mark.present);
  const players = new Map(games.flatMap(present).map(({ userId, teamId }) => [userId, teamId]));
  return [...players].map(([userId, teamId]) => {
    const own = games.filter((game) => present(game).some((mark) => mark.userId === userId));
    const plays = playsOf(own).filter(({ firstId, secondId }) => [firstId, secondId].includes(userId));
    const [{ kickoff = NEVER, at = NEVER } = {}] = plays.toSorted(
      (a, b) => a.kickoff - b.kickoff || a.at - b.at,
    );
    return { userId, teamId, gamesPresent: own.length, kickoff, at, ...tally(plays, (id) => id === userId) };
  });
}

export function ranked(lines) {
  const beats = (a, b) =>
    (a.rating - b.rating || a.gamesPresent - b.gamesPresent || b.kickoff - a.kickoff || b.at - a.at) > 0;
  return lines.map((line) => ({ ...line, rank: 1 + lines.filter((other) => beats(other, line)).length }));
}
