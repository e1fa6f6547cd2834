import * as z from "zod";
import { isSettled } from "../game/states";
import type { PointsRules } from "../league/api";
import {
  addOutcome,
  differenceOf,
  inTableOrder,
  leagueTable,
  tableRow,
  type GameResult,
  type NamedTeam,
} from "./table";

export const projectedRow = tableRow.extend({
  currentPoints: z.number(),
  remaining: z.number(),
  /** Points scored less points conceded, per final game. */
  marginPerGame: z.number(),
});
export type ProjectedRow = z.output<typeof projectedRow>;

/** The table if each unsettled game went to the team with the better margin per final game. */
export function projectedTable(
  teams: readonly NamedTeam[],
  games: readonly GameResult[],
  rules: PointsRules,
): ProjectedRow[] {
  const finals = games.filter(({ state }) => state === "final");
  const margins = new Map(
    leagueTable(teams, finals, rules).map((row) => [
      row.teamId,
      row.played && differenceOf(row) / row.played,
    ]),
  );
  const rows = new Map(
    leagueTable(teams, games, rules).map((row) => [
      row.teamId,
      { ...row, currentPoints: row.points, remaining: 0, marginPerGame: margins.get(row.teamId) ?? 0 },
    ]),
  );
  const project = (row: ProjectedRow, opponent: ProjectedRow) => {
    row.remaining += 1;
    addOutcome(row, row.marginPerGame - opponent.marginPerGame, rules);
  };
  for (const game of games.filter(({ state }) => !isSettled(state))) {
    const [home, away] = [rows.get(game.homeTeamId), rows.get(game.awayTeamId)];
    if (!home || !away) continue;
    project(home, away);
    project(away, home);
  }
  return [...rows.values()].sort(inTableOrder);
}
