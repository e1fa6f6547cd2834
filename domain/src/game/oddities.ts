import { countOf } from "../words";
import { sidesOf, type Sheet } from "./sheet";

/** What a referee should look at again before submitting. None of it stops them. */
export function odditiesOf(sheet: Sheet): string[] {
  const plays = sheet.plays.filter((play) => !play.undone);
  const oddities: string[] = [];

  const unnamed = plays.filter((play) => play.playerIds.length === 0).length;
  if (unnamed > 0) oddities.push(`${countOf(unnamed, "play has", "plays have")} no player.`);

  for (const { userId, displayName, jersey, present } of sheet.attendance) {
    if (!present && plays.some((play) => play.playerIds.includes(userId))) {
      oddities.push(`#${jersey} ${displayName} has plays but is marked absent, so gets no stats.`);
    }
  }

  for (const { teamId, name } of sidesOf(sheet)) {
    const types = plays.filter((play) => play.teamId === teamId).map((play) => play.type);
    const tries = types.filter((type) => type === "xp1" || type === "xp2").length;
    const touchdowns = types.filter((type) => type === "td").length;
    if (tries > touchdowns) {
      oddities.push(`${name} has ${countOf(tries, "extra point")} but ${countOf(touchdowns, "touchdown")}.`);
    }
  }
  return oddities;
}

/** A warning for each team with fewer players checked in than the league asks for. */
export const shortSidesOf = (sheet: Sheet): string[] =>
  sidesOf(sheet).flatMap(({ teamId, name }) => {
    const present = sheet.attendance.filter((entry) => entry.teamId === teamId && entry.present).length;
    return present < sheet.minPlayers
      ? `${name} has ${present} checked in; the minimum is ${sheet.minPlayers}.`
      : [];
  });
