import { countOf, fixtureTitle, type GameSummary } from "@flag-league/domain";
import type { LeagueNews } from "../feed/news";
import { newsOfGame, titleWithDay } from "../game/game-news";

/** A new game has no `before`. */
export type FixtureChange = { before?: GameSummary; after: GameSummary };

/** A change as it touches one person, whose game it was, is, or both. */
export type OwnChange = FixtureChange & { userId: string; wasTheirs: boolean; isTheirs: boolean };

const LIST = new Intl.ListFormat("en-GB");
const DATE = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeZone: "UTC" });

export const dateInWords = (plainDate: string): string => DATE.format(new Date(plainDate));

const about = (game: GameSummary, text: string): LeagueNews => newsOfGame(game, "scheduleChange", text);

/** What a change says to anyone. */
export function newsOfChange({ before, after }: FixtureChange): LeagueNews {
  if (!before) return about(after, `New game: ${titleWithDay(after)}, on ${after.field}.`);
  const isRematched = before.homeTeamId !== after.homeTeamId || before.awayTeamId !== after.awayTeamId;
  const changes = LIST.format(
    [
      isRematched && `replaces ${fixtureTitle(before)}`,
      before.matchDayId !== after.matchDayId && `moved to match day ${after.matchDayNumber}`,
      before.startsAt !== after.startsAt && "has a new kickoff",
      before.field !== after.field && `is now on ${after.field}`,
      before.refereeId !== null && after.refereeId === null && "no longer has a referee",
    ].filter((change) => change !== false),
  );
  if (!after.refereeId || after.refereeId === before.refereeId)
    return about(after, `${fixtureTitle(after)} ${changes}.`);
  const text = `now referees ${fixtureTitle(after)}${changes && `, which ${changes}`}.`;
  return { ...about(after, text), subjectId: after.refereeId };
}

/** Whoever has lost a game is given no kickoff, which they might take for theirs. */
export function newsOfOwnChange({ before, after, userId, wasTheirs, isTheirs }: OwnChange): LeagueNews {
  if (after.refereeId === userId && before?.refereeId !== userId)
    return about(after, `You referee ${titleWithDay(after)}, on ${after.field}.`);
  if (isTheirs || !before) return newsOfChange({ before: wasTheirs ? before : undefined, after });
  const text =
    before.refereeId === userId
      ? `You no longer referee ${titleWithDay(before)}.`
      : `${titleWithDay(before)} is off. ${fixtureTitle(after)} takes its place.`;
  return { ...about(after, text), kickoff: null };
}

/** As in "2 new games and 1 changed game". */
export function tallyOf(changes: readonly (FixtureChange & { isTheirs?: boolean })[]): string {
  const added = changes.filter(({ before }) => !before).length;
  const lost = changes.filter(({ isTheirs }) => isTheirs === false).length;
  const changed = changes.length - added - lost;
  return LIST.format(
    [
      added > 0 && countOf(added, "new game"),
      changed > 0 && countOf(changed, "changed game"),
      lost > 0 && countOf(lost, "game fewer", "games fewer"),
    ].filter((part) => part !== false),
  );
}
