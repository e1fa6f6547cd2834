import type { FeedPage } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";

const PAGE_SIZE = 30;

type Source = { table: "feedItems"; leagueId: string } | { table: "notifications"; userId: string };

export async function newsPage(db: Db, source: Source, cursor?: string, size = PAGE_SIZE): Promise<FeedPage> {
  const rows = await db
    .selectFrom(`${source.table} as news` as "notifications as news")
    .leftJoin("users", "users.id", "news.subjectId")
    .selectAll("news")
    .select("users.displayName")
    .where((eb) =>
      "userId" in source ? eb("userId", "=", source.userId) : eb("leagueId", "=", source.leagueId),
    )
    .$if(cursor !== undefined, (query) => query.where("news.id", "<", Number(cursor)))
    .orderBy("news.id", "desc")
    .limit(size + 1)
    .execute();
  const items = rows.slice(0, size).map((row) => ({
    ...row,
    id: String(row.id),
    text: row.displayName === null ? row.text : `${row.displayName} ${row.text}`,
  }));
  return { items, nextCursor: rows.length > size ? (items.at(-1)?.id ?? null) : null };
}
