import type { Mark } from "./actions";
import { attendeeOf, checkInsOf, personOf } from "./joined-players";
import { attendeeIn, findInSquads, inJerseyOrder } from "./lineup";
import { unnamedWalkOn, type Attendee, type CheckIn, type Sheet } from "./sheet";

/** The marks that set this on a player. They carry the number on screen, which a renumbering then cannot change. */
export function marksFor(player: Attendee, change: { present: boolean; jersey?: number }): Mark[] {
  const { present, jersey = player.jersey } = change;
  const records = checkInsOf(player);
  // Any one record makes a joined player present, so absent goes on them all.
  return (present ? records.slice(0, 1) : records).map(({ userId, walkOn }) => ({
    userId,
    teamId: player.teamId,
    present,
    jersey,
    ...(walkOn && { walkOn }),
  }));
}

/** The check-in under this id for this team: the one there is, or a first one, if the player can play for it. */
function checkInFor(sheet: Sheet, userId: string, teamId: string): CheckIn | undefined {
  const personId = personOf(sheet.aliases, userId);
  const entry = attendeeIn(sheet, personId);
  const own =
    entry && checkInsOf(entry).find((record) => record.userId === userId && record.teamId === teamId);
  if (own) return own;
  if (entry?.teamId === teamId) return { userId, teamId, jersey: entry.jersey, present: false, named: false };
  const member = findInSquads(sheet, personId, teamId);
  return member && { userId, teamId, jersey: member.jersey, present: false, named: false };
}

function nameOf(sheet: Sheet, entry: Attendee | undefined, next: Attendee, typed?: string): string {
  if (!next.walkOn) return (entry ?? findInSquads(sheet, next.userId, next.teamId))?.displayName ?? "";
  const hasName = entry && entry.displayName !== unnamedWalkOn(entry.jersey);
  return typed ?? (hasName ? entry.displayName : unnamedWalkOn(next.jersey));
}

/** Replaces some of one person's check-ins. */
function withCheckIns(sheet: Sheet, changed: [CheckIn, ...CheckIn[]], typedName?: string): Sheet {
  const personId = personOf(sheet.aliases, changed[0].userId);
  const entry = attendeeIn(sheet, personId);
  const kept = (entry ? checkInsOf(entry) : []).filter(
    (old) => !changed.some(({ userId }) => userId === old.userId),
  );
  const next = attendeeOf(personId, "", [...changed, ...kept]);
  next.displayName = nameOf(sheet, entry, next, typedName);
  return {
    ...sheet,
    attendance: inJerseyOrder([...sheet.attendance.filter((other) => other !== entry), next]),
  };
}

/** Puts someone whom a play names on the game's roster. */
export function withPlayerNamed(sheet: Sheet, userId: string, teamId: string): Sheet {
  const entry = attendeeIn(sheet, userId);
  if (entry?.named && entry.teamId === teamId && !entry.records) return sheet;
  const record = checkInFor(sheet, userId, teamId);
  return record && !record.named ? withCheckIns(sheet, [{ ...record, named: true }]) : sheet;
}

export const isNewWalkOn = (sheet: Sheet, { walkOn, userId }: Mark): boolean =>
  walkOn === true && !sheet.attendance.flatMap(checkInsOf).some((record) => record.userId === userId);

/** Two devices that add one number to one side mean one player. */
function withWalkOn(
  sheet: Sheet,
  { userId, teamId, present, jersey = 0, displayName }: Mark,
  at: string,
): Sheet {
  const wearsIt = (record: CheckIn) => record.walkOn && record.teamId === teamId && record.jersey === jersey;
  const twin = sheet.attendance.find((entry) => checkInsOf(entry).some(wearsIt));
  const isJoined = sheet.aliases.some((alias) => alias.userId === userId || alias.sameAs === userId);
  const aliases =
    twin && !isJoined ? [...sheet.aliases, { userId, sameAs: twin.userId, since: at }] : sheet.aliases;
  const record = { userId, teamId, jersey, present, named: true, markedAt: at, walkOn: true };
  return withCheckIns({ ...sheet, aliases }, [record], displayName);
}

/** Whoever marks a player after a join sees one player, and so overrules what the other record said before it. */
function overruledBy(sheet: Sheet, { userId, present }: Mark, at: string): CheckIn[] {
  return (attendeeIn(sheet, userId)?.records ?? []).filter((record) => {
    const since = sheet.aliases.find((alias) => alias.userId === record.userId)?.since;
    return !present && since !== undefined && (record.markedAt ?? "") <= since && since < at;
  });
}

export function withMark(sheet: Sheet, mark: Mark, at: string): Sheet {
  if (isNewWalkOn(sheet, mark)) return withWalkOn(sheet, mark, at);
  const record = checkInFor(sheet, mark.userId, mark.teamId);
  const entry = attendeeIn(sheet, personOf(sheet.aliases, mark.userId));
  // Absent for one side says nothing against being listed for the other.
  const staysOpposite =
    entry?.named &&
    entry.teamId !== mark.teamId &&
    (!mark.present || (entry.present && at < (entry.markedAt ?? "")));
  if (!record || staysOpposite) return sheet;

  const { jersey = record.jersey } = mark;
  const presence = { present: mark.present, markedAt: at };
  const marked = {
    ...record,
    named: true,
    ...(at >= (record.markedAt ?? "") && presence),
    ...(jersey !== record.jersey && at >= (record.numberedAt ?? "") && { jersey, numberedAt: at }),
  };
  const overruled = overruledBy(sheet, mark, at).map((other) => ({ ...other, ...presence }));
  return withCheckIns(sheet, [marked, ...overruled], mark.displayName);
}
