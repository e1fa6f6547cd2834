import type { FeedItem, GameSummary, NotificationType } from "@flag-league/domain";
import { parsePrefs } from "../account/profile";
import type { Tx } from "../database/store";
import { anyOf } from "../database/tables";
import { peopleOfTeams } from "../roster/teams";

/** A text never holds a person's name. It starts after the name of `subjectId`, which is added on reading. */
export type News = Pick<FeedItem, "type" | "text" | "refKind" | "refId"> &
  Partial<Pick<FeedItem, "leagueId" | "seasonId" | "kickoff">> & { subjectId?: string };

const ROWS_PER_INSERT = 500;

export async function postToFeed(tx: Tx, news: News & { leagueId: string }): Promise<void> {
  await tx.db
    .insertInto("feedItems")
    .values({ ...news, createdAt: tx.now })
    .execute();
  tx.publish({ kind: "league", leagueId: news.leagueId });
}

/** Tells each of these users once, unless they have switched the type off. */
export async function notify({ db, now }: Tx, userIds: readonly string[], news: News): Promise<void> {
  const users = await db
    .selectFrom("users")
    .select(["id", "notifyPrefs"])
    .where("id", "in", anyOf(userIds))
    .where("deletedAt", "is", null)
    .execute();
  const rows = users
    .filter(({ notifyPrefs }) => parsePrefs(notifyPrefs)[news.type] !== false)
    .map(({ id }) => ({ ...news, userId: id, createdAt: now }));
  while (rows.length > 0)
    await db.insertInto("notifications").values(rows.splice(0, ROWS_PER_INSERT)).execute();
}

export const newsOfGame = (
  game: GameSummary,
  type: NotificationType,
  text: string,
): News & { leagueId: string } => ({
  type,
  text,
  refKind: "game",
  refId: game.id,
  leagueId: game.leagueId,
  seasonId: game.seasonId,
});

type Participants = Pick<GameSummary, "homeTeamId" | "awayTeamId" | "refereeId">;

export async function peopleOfGames({ db }: Tx, games: readonly Participants[]): Promise<string[]> {
  const teamIds = new Set(games.flatMap((game) => [game.homeTeamId, game.awayTeamId]));
  return [...(await peopleOfTeams(db, [...teamIds])), ...games.flatMap((game) => game.refereeId ?? [])];
}

/** Posts to the feed, and notifies the players, coaches and referees of these games. */
export async function announce(
  tx: Tx,
  news: News & { leagueId: string },
  games: readonly Participants[],
): Promise<void> {
  await postToFeed(tx, news);
  await notify(tx, await peopleOfGames(tx, games), news);
}
