import { scoreLine, shirtAndName, sidesOf } from "@flag-league/domain";
import { describePlay } from "@/game";
import { showDayAndTime, showTime } from "@/lib/dates";
import type { Recording } from "@/queue";

/** Enough for an admin to enter the game again by hand. */
export function sheetAsText({ sheet, pending, lastNote }: Recording): string {
  const unsent = new Set(pending.map(({ clientId }) => clientId));
  const checkedIn = (teamId: string) =>
    sheet.attendance.filter((entry) => entry.present && entry.teamId === teamId).map(shirtAndName);
  return [
    scoreLine(sheet),
    `${sheet.leagueName}, ${showDayAndTime(sheet.startsAt)}, ${sheet.field}`,
    ...sidesOf(sheet).map(
      ({ teamId, name }) => `${name} present: ${checkedIn(teamId).join(", ") || "nobody"}`,
    ),
    ...sheet.plays.map((play) => {
      const { label, team, players } = describePlay(sheet, play);
      const remark = play.undone ? " (undone)" : unsent.has(play.clientId) ? " (not sent)" : "";
      return `${showTime(play.createdAt)} ${label}, ${team}, ${players}${remark}`;
    }),
    ...(lastNote ? [`Note for the admins: ${lastNote}`] : []),
  ].join("\n");
}
