import { scoreLine, withTotals } from "@flag-league/domain";
import { describePlay } from "@/game";
import { showDayAndTime } from "@/lib/dates";
import type { Recording } from "@/queue/recording";

/** Enough for an admin to enter the game again by hand. */
export function sheetAsText({ sheet, pending }: Recording): string {
  const unsent = new Set(pending.map(({ clientId }) => clientId));
  const present = sheet.attendance.filter((entry) => entry.present);
  const checkedIn = (teamId: string) =>
    present
      .filter((entry) => entry.teamId === teamId)
      .map(({ jersey, displayName }) => `#${jersey} ${displayName}`)
      .join(", ");
  return [
    scoreLine(withTotals({ ...sheet, state: "live" })),
    `${sheet.leagueName}, ${showDayAndTime(sheet.startsAt)}, ${sheet.field}`,
    `${sheet.homeTeamName} present: ${checkedIn(sheet.homeTeamId)}`,
    `${sheet.awayTeamName} present: ${checkedIn(sheet.awayTeamId)}`,
    ...sheet.plays.map((play) => {
      const { label, team, players } = describePlay(sheet, play);
      return `${play.seq}. ${label}, ${team}, ${players}${play.undone ? " (undone)" : ""}${unsent.has(play.clientId) ? " (not sent)" : ""}`;
    }),
  ].join("\n");
}
