import { sidesOf, type GameSummary, type Side } from "@flag-league/domain";

/** A side without its score, and with a name short enough for half a screen. */
export type Team = Omit<Side, "score"> & { shortName: string };

/** About as many letters as the narrowest label shows. */
const LETTERS_SHOWN = 14;

/** Where a cut would leave two names looking alike, their shared start is left out instead of their ends. */
export function toldApart(name: string, other: string): string {
  const [letters, others] = [[...name], [...other]];
  let shared = 0;
  while (shared < letters.length && letters[shared]?.toLowerCase() === others[shared]?.toLowerCase())
    shared += 1;
  if (shared < LETTERS_SHOWN / 2 || Math.max(letters.length, others.length) <= LETTERS_SHOWN) return name;
  const wordStart = letters.lastIndexOf(" ", shared - 1) + 1;
  const from = shared - wordStart < LETTERS_SHOWN - 4 ? wordStart : shared - 4;
  return from === 0 ? name : `…${letters.slice(from).join("")}`;
}

export function teamsOf(game: GameSummary): [Team, Team] {
  const [home, away] = sidesOf(game);
  const team = ({ score, ...side }: Side, other: Side) => ({
    ...side,
    shortName: toldApart(side.name, other.name),
  });
  return [team(home, away), team(away, home)];
}

export const teamOf = (game: GameSummary, teamId: string): Team =>
  teamsOf(game)[teamId === game.homeTeamId ? 0 : 1];

export const opponentOf = (game: GameSummary, teamId: string): string =>
  teamId === game.homeTeamId ? game.awayTeamId : game.homeTeamId;
