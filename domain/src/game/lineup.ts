import type { Attendee, Sheet, SquadMember } from "./sheet";
import { START_WINDOW_MS } from "./states";

const sameSpot = (a: { userId: string; teamId: string }, b: { userId: string; teamId: string }): boolean =>
  a.userId === b.userId && a.teamId === b.teamId;

const absentee = ({ userId, teamId, displayName, jersey }: SquadMember): Attendee => ({
  userId,
  teamId,
  displayName,
  jersey,
  present: false,
  named: false,
});

export const inJerseyOrder = (attendance: readonly Attendee[]): Attendee[] =>
  [...attendance].sort((a, b) => a.jersey - b.jersey || (a.userId < b.userId ? -1 : 1));

export const findInSquads = (
  sheet: Pick<Sheet, "squads">,
  userId: string,
  teamId: string,
): SquadMember | undefined =>
  sheet.squads.find((member) => member.userId === userId && member.teamId === teamId);

export const attendeeIn = (
  sheet: Pick<Sheet, "attendance">,
  userId: string | undefined,
): Attendee | undefined => sheet.attendance.find((attendee) => attendee.userId === userId);

const wasOnTeamAt = ({ active, joinedAt, pastSpells = [] }: SquadMember, time: string): boolean =>
  (active && joinedAt <= time) || pastSpells.some((spell) => spell.joinedAt <= time && time < spell.leftAt);

/** The moment whose rosters a game has: the tap of Start, or kickoff for a sheet that is entered long after. */
export const rosterTimeOf = ({ startsAt }: Pick<Sheet, "startsAt">, startedAt: string): string =>
  Date.parse(startedAt) - Date.parse(startsAt) > START_WINDOW_MS ? startsAt : startedAt;

/**
 * The roster of a game that is starting or yet to start: whoever is named so far, and the teams' players at
 * `time`, or now. Someone on both teams is listed once, with the team they joined first.
 */
export function lineupOf(sheet: Pick<Sheet, "attendance" | "squads">, time?: string): Attendee[] {
  const lineup = new Map(sheet.attendance.filter(({ named }) => named).map((entry) => [entry.userId, entry]));
  const players = sheet.squads.filter((member) => (time ? wasOnTeamAt(member, time) : member.active));
  for (const member of players.sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt))) {
    if (!lineup.has(member.userId)) lineup.set(member.userId, absentee(member));
  }
  return inJerseyOrder([...lineup.values()]);
}

export type CheckInRow = Attendee & {
  /** Not on the team when the game's roster was drawn up, so "All present" should pass them over. */
  joinedSince: boolean;
  hasLeft: boolean;
};

/** Whom the referee can check in for a team: the game's roster, and anyone who has come or gone since. */
export function checkInListOf(sheet: Sheet, teamId: string, now: string): CheckInRow[] {
  const time = rosterTimeOf(sheet, sheet.startedAt ?? now);
  const squad = sheet.squads.filter((member) => member.teamId === teamId);
  const listed = sheet.attendance.filter((attendee) => attendee.teamId === teamId);
  const unlisted = squad.filter(
    (member) =>
      (member.active || member.pastSpells?.some(({ leftAt }) => leftAt > time)) &&
      !listed.some((entry) => sameSpot(entry, member)),
  );
  // A team that was typed in after its game had nobody then, and all of its players are expected.
  const hadPlayers = squad.some((member) => wasOnTeamAt(member, time));
  return inJerseyOrder([...listed, ...unlisted.map(absentee)]).map((entry) => {
    const member = squad.find(({ userId }) => userId === entry.userId);
    const joinedSince = hadPlayers && time < now && member !== undefined && !wasOnTeamAt(member, time);
    return { ...entry, joinedSince, hasLeft: member?.active === false };
  });
}
