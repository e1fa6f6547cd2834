import { groupBy, isRecordable, type NumberedDay } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { notifyEach, postToFeed, type LeagueNews } from "../feed/news";
import { audiencesOf } from "../game/game-news";
import {
  dateInWords,
  newsOfChange,
  newsOfOwnChange,
  tallyOf,
  type FixtureChange,
  type OwnChange,
} from "./wording";

type Day = NumberedDay & { leagueId: string; seasonId: string };

/** More changes than this in one save are told as a count, which leads to their match day. */
const MOST_TOLD_SINGLY = 3;

const newsOfDay = (day: Day, text: string, changes: readonly FixtureChange[] = []): LeagueNews => ({
  type: "scheduleChange",
  text,
  refKind: "season",
  refId: day.seasonId,
  leagueId: day.leagueId,
  seasonId: day.seasonId,
  matchDayId: day.id,
  kickoff: changes.map(({ after }) => after.startsAt).sort()[0] ?? null,
});

/** Which changes are told one by one, and which together. New games always go together. */
function split<Change extends FixtureChange>(changes: readonly Change[]) {
  const altered = changes.filter(({ before }) => before);
  const singly = altered.length > MOST_TOLD_SINGLY ? [] : altered;
  return { singly, together: changes.filter((change) => !singly.includes(change)) };
}

/** Everyone reads the feed, so an item about several games gives no kickoff. */
function feedNews(day: Day, changes: readonly FixtureChange[]): LeagueNews[] {
  const { singly, together } = split(changes);
  const news = singly.map(newsOfChange);
  if (together.length > 0) news.push(newsOfDay(day, `Match day ${day.number} has ${tallyOf(together)}.`));
  return news;
}

function ownNews(day: Day, changes: readonly OwnChange[]): LeagueNews[] {
  const { singly, together } = split(changes);
  if (together.length <= 1) return changes.map(newsOfOwnChange);
  const text = `You have ${tallyOf(together)} on match day ${day.number}.`;
  const kept = together.filter(({ isTheirs }) => isTheirs);
  return [...singly.map(newsOfOwnChange), newsOfDay(day, text, kept)];
}

export const announceDate = (tx: Tx, day: Day, date: string): Promise<void> =>
  postToFeed(tx, newsOfDay(day, `Match day ${day.number} is now on ${dateInWords(date)}.`));

/** Posts a day's changes to the feed, and tells each person of those to their own games that are not over. */
export async function announceChanges(tx: Tx, day: Day, changes: readonly FixtureChange[]): Promise<void> {
  for (const news of feedNews(day, changes)) await postToFeed(tx, news);

  const ahead = changes.filter(({ after }) => isRecordable(after.state));
  if (ahead.length === 0) return;
  const audienceOf = await audiencesOf(
    tx.db,
    ahead.flatMap(({ before, after }) => [before ?? after, after]),
  );
  const ownChanges = ahead.flatMap((change) => {
    const [was, is] = [
      new Set(change.before && audienceOf(change.before)),
      new Set(audienceOf(change.after)),
    ];
    return [...new Set([...was, ...is])].map((userId) => ({
      ...change,
      userId,
      wasTheirs: was.has(userId),
      isTheirs: is.has(userId),
    }));
  });
  const byPerson = groupBy(ownChanges, ({ userId }) => userId);
  await notifyEach(
    tx,
    [...byPerson].flatMap(([userId, own]) => ownNews(day, own).map((news) => ({ userIds: [userId], news }))),
  );
}
