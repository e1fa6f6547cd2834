import { groupBy, NEWS_KEPT, type FeedItem } from "@flag-league/domain";
import { sql } from "kysely";
import { parsePrefs } from "../account/profile";
import type { Tx } from "../../platform/database/store";
import { anyOf } from "../../platform/database/tables";
import { seasonChanged, userChanged } from "../../platform/live/publish";

/**
 * A text never holds a person's name. It starts after the name of `subjectId`, which is added on reading. Nor
 * does it hold a time: the app shows `kickoff` beside it in the reader's zone, and the name of the league.
 */
export type News = Pick<FeedItem, "type" | "text" | "refKind" | "refId"> &
  Partial<Pick<FeedItem, "leagueId" | "seasonId" | "matchDayId" | "kickoff">> & { subjectId?: string };

export type LeagueNews = News & { leagueId: string; seasonId: string };

export type Delivery = { userIds: readonly string[]; news: News };

const ROWS_PER_INSERT = 500;

export async function postToFeed(tx: Tx, news: LeagueNews): Promise<void> {
  const { db, now } = tx;
  await db
    .insertInto("feedItems")
    .values({ ...news, createdAt: now })
    .execute();
  if (news.type === "scheduleChange") await trimFeed(tx, news);
  const season = db.selectFrom("seasons").select("number as seasonNumber").where("id", "=", news.seasonId);
  seasonChanged(tx, { ...news, ...(await season.executeTakeFirstOrThrow()) }, "feed");
}

async function trimFeed({ db }: Tx, { leagueId, seasonId, type }: LeagueNews): Promise<void> {
  const alike = db
    .selectFrom("feedItems")
    .select("id")
    .where((eb) => eb.and({ leagueId, seasonId, type }));
  const newestToGo = alike.orderBy("id", "desc").limit(1).offset(NEWS_KEPT.feedItems);
  await db
    .deleteFrom("feedItems")
    .where("id", "in", alike.where("id", "<=", newestToGo))
    .execute();
}

/** Tells each delivery's users once, unless they have no account or have switched its type off. */
export async function notifyEach(tx: Tx, deliveries: readonly Delivery[]): Promise<void> {
  const { db, now } = tx;
  const users = await db
    .selectFrom("users")
    .select(["id", "notifyPrefs"])
    .where("id", "in", anyOf([...new Set(deliveries.flatMap(({ userIds }) => userIds))]))
    .where("email", "is not", null)
    .execute();
  const prefs = new Map(users.map(({ id, notifyPrefs }) => [id, parsePrefs(notifyPrefs)]));
  const rows = deliveries.flatMap(({ userIds, news }) =>
    [...new Set(userIds)]
      .filter((userId) => prefs.has(userId) && prefs.get(userId)?.[news.type] !== false)
      .map((userId) => ({ ...news, userId, unread: 1 as const, createdAt: now })),
  );
  if (rows.length === 0) return;
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT)
    await db
      .insertInto("notifications")
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  for (const alike of groupBy(rows, ({ leagueId, type }) => `${leagueId} ${type}`).values())
    await trimNotifications(tx, alike);
  const told = new Set(rows.map(({ userId }) => userId));
  for (const userId of told) userChanged(tx, userId, "notifications");
}

export const notify = (tx: Tx, userIds: readonly string[], news: News): Promise<void> =>
  notifyEach(tx, [{ userIds, news }]);

/** Counted by league and type, so that a flood of one kind pushes out no other. */
async function trimNotifications({ db }: Tx, added: readonly (News & { userId: string })[]): Promise<void> {
  const [{ leagueId = null, type }] = added as [News & { userId: string }];
  const alike = db
    .selectFrom("notifications")
    .select("notifications.id")
    .where("notifications.userId", "=", sql.ref<string>("users.id"))
    .where((eb) => eb.and({ leagueId, type }));
  const newestToGo = alike.orderBy("notifications.id", "desc").limit(1).offset(NEWS_KEPT.notifications);
  const surplus = db
    .selectFrom("users")
    .crossJoin("notifications")
    .select("notifications.id")
    .where("users.id", "in", [...new Set(added.map(({ userId }) => userId))])
    .whereRef("notifications.userId", "=", "users.id")
    .where((eb) => eb.and({ leagueId, type }))
    .where("notifications.id", "<=", newestToGo);
  await db.deleteFrom("notifications").where("id", "in", surplus).execute();
}
