import type { Attendee, Sheet, SquadMember } from "./sheet";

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
): SquadMember | undefined => sheet.squads.find((member) => sameSpot(member, { userId, teamId }));

/**
 * The roster of a game that is starting or yet to start: whoever is named so far, and the teams' players
 * who had joined by `joinedBy`. Someone on both teams is listed once, with the team they joined first.
 */
export function lineupOf(sheet: Pick<Sheet, "attendance" | "squads">, joinedBy?: string): Attendee[] {
  const lineup = new Map<string, Attendee>();
  for (const entry of sheet.attendance.filter(({ named }) => named)) {
    const jersey = findInSquads(sheet, entry.userId, entry.teamId)?.jersey ?? entry.jersey;
    lineup.set(entry.userId, { ...entry, jersey });
  }
  const players = sheet.squads.filter(
    ({ active, joinedAt }) => active && (!joinedBy || joinedAt <= joinedBy),
  );
  for (const member of players.sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt))) {
    if (!lineup.has(member.userId)) lineup.set(member.userId, absentee(member));
  }
  return inJerseyOrder([...lineup.values()]);
}

/** Puts a player on the game's roster for a team, and marks them if `present` is given. */
export function withPlayerNamed(sheet: Sheet, userId: string, teamId: string, present?: boolean): Sheet {
  const entry = sheet.attendance.find((attendee) => attendee.userId === userId);
  const member = findInSquads(sheet, userId, teamId);
  const base = entry?.teamId === teamId ? entry : member && absentee(member);
  // Absent for one side says nothing against being listed for the other.
  const listedOpposite = entry?.named && entry.teamId !== teamId && present === false;
  if (!base || listedOpposite) return sheet;

  const marked = { ...base, named: true, present: present ?? base.present };
  if (base === entry && entry.named && entry.present === marked.present) return sheet;
  const others = sheet.attendance.filter((attendee) => attendee !== entry);
  return { ...sheet, attendance: inJerseyOrder([...others, marked]) };
}

/** Whom the referee can check in for a team: the game's roster, and anyone who has joined the team since. */
export function checkInListOf(sheet: Sheet, teamId: string): Attendee[] {
  const listed = sheet.attendance.filter((attendee) => attendee.teamId === teamId);
  const unlisted = sheet.squads.filter(
    (member) => member.teamId === teamId && member.active && !listed.some((entry) => sameSpot(entry, member)),
  );
  return inJerseyOrder([...listed, ...unlisted.map(absentee)]);
}
