import { groupBy } from "../collections";
import type { Alias, Attendee, CheckIn, Play } from "./sheet";

export const personOf = (aliases: readonly Alias[], userId: string): string =>
  aliases.find((alias) => alias.userId === userId)?.sameAs ?? userId;

export type PlayPlayers = [first: string | undefined, second: string | undefined];

/** The two players of a play or an action. Either may be unknown. */
export const playersOf = (named: {
  playerIds: readonly string[];
  secondPlayerId?: string | null;
}): PlayPlayers => [named.playerIds[0], named.playerIds[1] ?? named.secondPlayerId ?? undefined];

/** The other way: the fields that name these two. */
export const naming = ([first, second]: PlayPlayers): Pick<Play, "playerIds" | "secondPlayerId"> =>
  first
    ? { playerIds: second ? [first, second] : [first], secondPlayerId: undefined }
    : { playerIds: [], secondPlayerId: second };

export const recordedPlayersOf = (play: Play): PlayPlayers =>
  play.recordedAs ? [play.recordedAs[0] ?? undefined, play.recordedAs[1] ?? undefined] : playersOf(play);

/** Whom a play counts for. Where a join has made its two players one, it keeps the first. */
export function creditsFor(
  aliases: readonly Alias[],
  recorded: PlayPlayers,
): Pick<Play, "playerIds" | "secondPlayerId" | "recordedAs"> {
  const [first, second] = recorded.map((userId) => userId && personOf(aliases, userId));
  const { playerIds, secondPlayerId } = naming([first, second === first ? undefined : second]);
  const isAsRecorded = first === recorded[0] && second === recorded[1];
  const recordedAs = isAsRecorded ? undefined : recorded.map((userId) => userId ?? null);
  return { playerIds, secondPlayerId, recordedAs };
}

export const checkInsOf = ({ records, displayName, ...own }: Attendee): CheckIn[] => records ?? [own];

const weightOf = ({ present, named, markedAt = "", userId }: CheckIn): string =>
  `${Number(present)} ${Number(named)} ${markedAt} ${userId}`;

/** One person's check-ins as one entry: present if any is, on the side and in the shirt of the latest such. */
export function attendeeOf(userId: string, displayName: string, checkIns: readonly CheckIn[]): Attendee {
  const records = [...checkIns].sort((a, b) => (weightOf(a) > weightOf(b) ? -1 : 1));
  const [shown] = records as [CheckIn];
  if (records.length === 1 && shown.userId === userId) return { ...shown, displayName };
  const walkOn = records.find((record) => record.userId === userId)?.walkOn;
  return { ...shown, userId, displayName, walkOn, records };
}

export const attendeesOf = (
  checkIns: readonly CheckIn[],
  aliases: readonly Alias[],
  nameOf: (userId: string) => string,
): Attendee[] =>
  [...groupBy(checkIns, ({ userId }) => personOf(aliases, userId))].map(([userId, own]) =>
    attendeeOf(userId, nameOf(userId), own),
  );
