import * as z from "zod";
import type { GameSummary } from "../game/sheet";
import type { PointsRules } from "../league/api";
import { compareNames } from "../words";

export const tableRow = z.object({
  teamId: z.string(),
  teamName: z.string(),
  /** It has left the season, and keeps its results. */
  withdrawn: z.boolean(),
  played: z.number(),
  won: z.number(),
  drawn: z.number(),
  lost: z.number(),
  pointsFor: z.number(),
  pointsAgainst: z.number(),
  points: z.number(),
});
export type TableRow = z.output<typeof tableRow>;

export type GameResult = Pick<GameSummary, "state" | "homeTeamId" | "awayTeamId" | "homeScore" | "awayScore">;
export type NamedTeam = { id: string; name: string; withdrawn?: boolean };

export const TABLE_ORDER = "Ordered by points, then point difference, points scored and name.";

export const differenceOf = (row: TableRow): number => row.pointsFor - row.pointsAgainst;

export const inTableOrder = (a: TableRow, b: TableRow): number =>
  b.points - a.points ||
  differenceOf(b) - differenceOf(a) ||
  b.pointsFor - a.pointsFor ||
  compareNames(a.teamName, b.teamName);

/** Adds one result to a row; only the sign of `margin` matters. */
export function addOutcome(row: TableRow, margin: number, rules: PointsRules): void {
  const [column, points] =
    margin > 0
      ? (["won", rules.win] as const)
      : margin < 0
        ? (["lost", rules.loss] as const)
        : (["drawn", rules.draw] as const);
  row.played += 1;
  row[column] += 1;
  row.points += points;
}

const NO_RESULTS = { played: 0, won: 0, drawn: 0, lost: 0, pointsFor: 0, pointsAgainst: 0, points: 0 };

/** The table from final and forfeit games. */
export function leagueTable(
  teams: readonly NamedTeam[],
  games: readonly GameResult[],
  rules: PointsRules,
): TableRow[] {
  const rows = new Map(
    teams.map(({ id, name, withdrawn = false }) => [
      id,
      { teamId: id, teamName: name, withdrawn, ...NO_RESULTS },
    ]),
  );
  const count = (teamId: string, scored: number, conceded: number) => {
    const row = rows.get(teamId);
    if (!row) return;
    row.pointsFor += scored;
    row.pointsAgainst += conceded;
    addOutcome(row, scored - conceded, rules);
  };
  for (const game of games.filter(({ state }) => state === "final" || state === "forfeit")) {
    count(game.homeTeamId, game.homeScore, game.awayScore);
    count(game.awayTeamId, game.awayScore, game.homeScore);
  }
  return [...rows.values()].sort(inTableOrder);
}
