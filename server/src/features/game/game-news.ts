import type { GameSummary, NotificationType } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { notify, postToFeed, type News } from "../feed/news";
import { peopleOfTeams } from "../roster/teams";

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
