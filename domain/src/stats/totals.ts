import { sumOf } from "../collections";
import { PLAY_RULES } from "../game/play-types";
import type { Play, Sheet } from "../game/sheet";
import { NO_STATS, ratingOf } from "./rating";

export const pointsRecordedFor = (plays: readonly Play[], teamId: string): number =>
  sumOf(plays, (play) => (play.teamId === teamId && !play.undone ? play.points : 0));

function scoreOf(sheet: Sheet, teamId: string): number {
  if (sheet.state === "forfeit") return sheet.forfeitWinnerId === teamId ? 1 : 0;
  return pointsRecordedFor(sheet.plays, teamId);
}

function statsOf({ state, attendance, plays }: Sheet): Sheet["stats"] {
  if (state === "forfeit" || state === "cancelled") return [];
  const present = attendance.filter((entry) => entry.present);
  const lines = new Map(present.map(({ userId }) => [userId, { userId, ...NO_STATS }]));
  for (const { type, playerIds, undone } of plays) {
    if (undone) continue;
    playerIds.forEach((userId, position) => {
      const line = lines.get(userId);
      const stat = PLAY_RULES[type].parts[position]?.stat;
      if (line && stat) line[stat] += 1;
    });
  }
  for (const line of lines.values()) line.rating = ratingOf(line);
  return [...lines.values()];
}

/** The one place where a score and a box score come from plays. */
export const withTotals = (sheet: Sheet): Sheet => ({
  ...sheet,
  homeScore: scoreOf(sheet, sheet.homeTeamId),
  awayScore: scoreOf(sheet, sheet.awayTeamId),
  stats: statsOf(sheet),
});

/** When each player's earliest standing play was tapped, which breaks a tie for an award. */
export function firstPlayTimes(plays: readonly Play[]): Map<string, string> {
  const times = new Map<string, string>();
  for (const { playerIds, createdAt, undone } of plays) {
    if (undone) continue;
    for (const userId of playerIds) {
      const earliest = times.get(userId);
      if (earliest === undefined || createdAt < earliest) times.set(userId, createdAt);
    }
  }
  return times;
}
