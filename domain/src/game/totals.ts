import { sumOf } from "../collections";
import { playersOf } from "./joined-players";
import { statsEarnedBy } from "./play-types";
import type { Play, Sheet } from "./sheet";
import { NO_STATS, STAT_RULES } from "./rating";

const pointsRecordedFor = (plays: readonly Play[], teamId: string): number =>
  sumOf(plays, (play) => (play.teamId === teamId && !play.undone ? play.points : 0));

function scoreOf(sheet: Sheet, teamId: string): number {
  if (sheet.state === "forfeit") return sheet.forfeitWinnerId === teamId ? 1 : 0;
  return pointsRecordedFor(sheet.plays, teamId);
}

type CountedPlay = Pick<Play, "type" | "playerIds" | "secondPlayerId" | "undone" | "createdAt">;

/** As much of a game as a box score needs. It may hold only some players, and the plays that name them. */
export type CountedGame = Pick<Sheet, "state" | "attendance"> & { plays: readonly CountedPlay[] };

/** Copying a whole line is several times quicker than building one from parts. */
const BLANK_LINE = { userId: "", ...NO_STATS };

export function statsOf({ state, attendance, plays }: CountedGame): Sheet["stats"] {
  if (state === "forfeit" || state === "cancelled") return [];
  const lines = new Map<string | undefined, Sheet["stats"][number]>();
  for (const { userId, present } of attendance) if (present) lines.set(userId, { ...BLANK_LINE, userId });
  for (const play of plays) {
    if (play.undone) continue;
    const players = playersOf(play);
    statsEarnedBy(play.type, players[1] !== undefined).forEach((earned, position) => {
      const line = lines.get(players[position]);
      if (!line) return;
      for (const stat of earned) {
        line[stat] += 1;
        line.rating += STAT_RULES[stat].weight;
      }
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
export function firstPlayTimes(plays: readonly CountedPlay[]): Map<string, string> {
  const times = new Map<string, string>();
  for (const play of plays) {
    for (const userId of playersOf(play)) {
      if (userId && !play.undone && play.createdAt <= (times.get(userId) ?? play.createdAt))
        times.set(userId, play.createdAt);
    }
  }
  return times;
}
