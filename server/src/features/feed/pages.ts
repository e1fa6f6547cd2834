import type { Actor, NewsPaging, NotificationType } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { readableSeasonIds } from "./readable-seasons";

/** What these tell is a season's, so they are hidden from someone who can no longer read it. */
const SEASON_TYPES: NotificationType[] = ["reminder", "result", "scheduleChange"];
const ADMIN_TYPES: NotificationType[] = ["registrationRequest", "sheet"];

const newsIn = (db: Db, table: "feedItems" | "notifications") =>
  db.selectFrom(`${table} as news` as "notifications as news");

type NewsQuery = ReturnType<typeof newsIn>;

async function pageOf(news: NewsQuery, { cursor, limit }: NewsPaging) {
  const rows = await news
    .leftJoin("users", "users.id", "news.subjectId")
    .leftJoin("leagues", "leagues.id", "news.leagueId")
    .selectAll("news")
    .select(["users.displayName", "leagues.name as leagueName"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("games")
          .select("games.id")
          .where((eb) =>
            eb("games.id", "=", eb.ref("news.refId")).or("games.matchDayId", "=", eb.ref("news.matchDayId")),
          )
          .whereRef("startsAt", "=", "news.kickoff")
          .where("state", "<>", "cancelled"),
      ).as("kickoffStands"),
    )
    .$if(cursor !== undefined, (query) => query.where("news.id", "<", Number(cursor)))
    .orderBy("news.id", "desc")
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit).map((row) => ({
    ...row,
    id: String(row.id),
    text: row.displayName === null ? row.text : `${row.displayName} ${row.text}`,
    kickoffIsOff: row.kickoff !== null && !row.kickoffStands,
    unread: row.unread === 1,
  }));
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** The league's items about these seasons. */
export const feedPage = (db: Db, leagueId: string, seasonIds: readonly string[], paging: NewsPaging) =>
  pageOf(
    newsIn(db, "feedItems")
      .where("news.leagueId", "=", leagueId)
      .where("news.seasonId", "in", anyOf(seasonIds)),
    paging,
  );

export async function notificationPage(db: Db, actor: Actor, paging: NewsPaging) {
  const seasonIds = await readableSeasonIds(db, actor);
  const shown = newsIn(db, "notifications")
    .where("news.userId", "=", actor.userId)
    .where((eb) =>
      eb.or([
        eb("type", "not in", [...SEASON_TYPES, ...ADMIN_TYPES]),
        eb("type", "in", SEASON_TYPES).and("news.seasonId", "in", anyOf(seasonIds)),
        eb("news.leagueId", "in", anyOf(actor.roles.admin)),
      ]),
    );
  const { unreadCount } = await shown
    .select(({ fn }) => fn.countAll<number>().as("unreadCount"))
    .where("unread", "=", 1)
    .executeTakeFirstOrThrow();
  return { ...(await pageOf(shown, paging)), unreadCount };
}
