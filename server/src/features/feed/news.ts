import type { FeedItem } from "@flag-league/domain";
import { parsePrefs } from "../account/profile";
import type { Tx } from "../../platform/database/store";
import { anyOf } from "../../platform/database/tables";
import { leagueChanged, userChanged } from "../../platform/live/publish";

/** A text never holds a person's name. It starts after the name of `subjectId`, which is added on reading. */
export type News = Pick<FeedItem, "type" | "text" | "refKind" | "refId"> &
  Partial<Pick<FeedItem, "leagueId" | "seasonId" | "kickoff">> & { subjectId?: string };

const ROWS_PER_INSERT = 500;

export async function postToFeed(tx: Tx, news: News & { leagueId: string }): Promise<void> {
  await tx.db
    .insertInto("feedItems")
    .values({ ...news, createdAt: tx.now })
    .execute();
  leagueChanged(tx, news.leagueId, "feed");
}

/** Tells each of these users once, unless they have switched the type off. */
export async function notify(tx: Tx, userIds: readonly string[], news: News): Promise<void> {
  const { db, now } = tx;
  const users = await db
    .selectFrom("users")
    .select(["id", "notifyPrefs"])
    .where("id", "in", anyOf(userIds))
    .where("deletedAt", "is", null)
    .execute();
  const rows = users
    .filter(({ notifyPrefs }) => parsePrefs(notifyPrefs)[news.type] !== false)
    .map(({ id }) => ({ ...news, userId: id, createdAt: now }));
  for (const { userId } of rows) userChanged(tx, userId, "notifications");
  while (rows.length > 0)
    await db.insertInto("notifications").values(rows.splice(0, ROWS_PER_INSERT)).execute();
}
