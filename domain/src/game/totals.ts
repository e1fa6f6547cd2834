import { sumOf } from "../collections";
import { PLAY_RULES } from "./play-types";
import type { Play, Sheet } from "./sheet";
import { STAT_RULES } from "./rating";

const pointsRecordedFor = (plays: readonly Play[], teamId: string): number =>
  sumOf(plays, (play) => (play.teamId === teamId && !play.undone ? play.points : 0));

function scoreOf(sheet: Sheet, teamId: string): number {
  if (sheet.state === "forfeit") return sheet.forfeitWinnerId === teamId ? 1 : 0;
  return pointsRecordedFor(sheet.plays, teamId);
}

function statsOf({ state, attendance, plays }: Sheet): Sheet["stats"] {
  if (state === "forfeit" || state === "cancelled") return [];
  const lines = new Map<string, Sheet["stats"][number]>();
  for (const { userId, present } of attendance) {
    if (present)
      lines.set(userId, { userId, td: 0, xp: 0, int: 0, flagPulls: 0, sacks: 0, completions: 0, rating: 0 });
  }
  for (const { type, playerIds, undone } of plays) {
    if (undone) continue;
    playerIds.forEach((userId, position) => {
      const line = lines.get(userId);
      const stat = PLAY_RULES[type].parts[position]?.stat;
      if (!line || !stat) return;
      line[stat] += 1;
      line.rating += STAT_RULES[stat].weight;
    });
  }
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
