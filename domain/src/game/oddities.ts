import { groupBy } from "../collections";
import { countOf } from "../words";
import { playersOf } from "./joined-players";
import { shirtAndName, sidesOf, type Play, type Sheet, type Side } from "./sheet";

/** Each says where its fix is: in these plays, or in this team's check-in. */
export type Oddity = { text: string } & (
  | { kind: "noPlayer" | "extraPoints"; playClientIds: string[] }
  | { kind: "walkOn" | "sharedNumber" | "absentWithPlays" | "shortSide"; teamId: string; userIds: string[] }
);

function oddPlays(plays: readonly Play[]): Oddity[] {
  const idsOf = (keep: (play: Play) => boolean) => plays.filter(keep).map(({ clientId }) => clientId);
  const unnamed = idsOf(({ playerIds }) => playerIds.length === 0);
  const tries = idsOf(({ type }) => type === "xp1" || type === "xp2");
  const touchdowns = idsOf(({ type }) => type === "td").length;
  const oddities: Oddity[] = [];
  if (unnamed.length > 0) {
    const text = `${countOf(unnamed.length, "play has", "plays have")} no player.`;
    oddities.push({ kind: "noPlayer", text, playClientIds: unnamed });
  }
  // Over the whole game, since a defence can return a try.
  if (tries.length > touchdowns) {
    const text = `The game has ${countOf(tries.length, "extra point")} but ${countOf(touchdowns, "touchdown")}.`;
    oddities.push({ kind: "extraPoints", text, playClientIds: tries });
  }
  return oddities;
}

function oddCheckIn(sheet: Sheet, { teamId, name }: Side, withPlays: ReadonlySet<unknown>): Oddity[] {
  const players = sheet.attendance.filter((entry) => entry.teamId === teamId);
  const present = players.filter((entry) => entry.present);
  const oddities: Oddity[] = [];
  if (present.length < sheet.minPlayers) {
    const text = `${name} has ${present.length} checked in; the minimum is ${sheet.minPlayers}.`;
    oddities.push({ kind: "shortSide", text, teamId, userIds: [] });
  }
  for (const [jersey, wearers] of groupBy(present, (entry) => entry.jersey)) {
    if (wearers.length === 1) continue;
    const text = `${name} has ${wearers.length} players in #${jersey}.`;
    oddities.push({ kind: "sharedNumber", text, teamId, userIds: wearers.map(({ userId }) => userId) });
  }
  for (const player of players) {
    const [who, about, hasPlays] = [
      shirtAndName(player),
      { teamId, userIds: [player.userId] },
      withPlays.has(player.userId),
    ];
    if (hasPlays && !player.present)
      oddities.push({
        kind: "absentWithPlays",
        text: `${who} has plays but is marked absent, so gets no stats.`,
        ...about,
      });
    if (player.walkOn && (player.present || hasPlays))
      oddities.push({ kind: "walkOn", text: `${who} is a walk-on for ${name}.`, ...about });
  }
  return oddities;
}

/** What a referee should look at again before submitting, and an admin before confirming. None of it stops them. */
export function odditiesOf(sheet: Sheet): Oddity[] {
  const plays = sheet.plays.filter((play) => !play.undone);
  const withPlays = new Set(plays.flatMap(playersOf));
  return [...oddPlays(plays), ...sidesOf(sheet).flatMap((side) => oddCheckIn(sheet, side, withPlays))];
}
