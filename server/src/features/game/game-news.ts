import { fixtureTitle, groupBy, type GameSummary, type NotificationType } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db } from "../../platform/database/tables";
import { notify, postToFeed, type LeagueNews } from "../feed/news";

export const newsOfGame = (game: GameSummary, type: NotificationType, text: string): LeagueNews => ({
  type,
  text,
  refKind: "game",
  refId: game.id,
  leagueId: game.leagueId,
  seasonId: game.seasonId,
  kickoff: type === "scheduleChange" || type === "reminder" ? game.startsAt : null,
});

/** Two teams can meet more than once. */
export const titleWithDay = (game: GameSummary): string =>
  `${fixtureTitle(game)} on match day ${game.matchDayNumber}`;

export const newsOfCancellation = (game: GameSummary): LeagueNews =>
  newsOfGame(game, "scheduleChange", `${titleWithDay(game)} was cancelled.`);

type Participants = Pick<GameSummary, "leagueId" | "seasonId" | "homeTeamId" | "awayTeamId" | "refereeId">;

/**
 * Returns who is told of any of these games: its teams' coaches and players, and its referee. A game that has
 * started keeps the name of a referee who has since been removed, and they are told nothing.
 */
export async function audiencesOf(db: Db, games: readonly Participants[]) {
  const teamIds = anyOf([...new Set(games.flatMap((game) => [game.homeTeamId, game.awayTeamId]))]);
  const refereeIds = anyOf([...new Set(games.flatMap((game) => game.refereeId ?? []))]);
  const members = await db
    .selectFrom("teamCoaches")
    .select(["teamId", "userId"])
    .where("teamId", "in", teamIds)
    .union(
      db
        .selectFrom("rosterEntries")
        .select(["teamId", "userId"])
        .where("teamId", "in", teamIds)
        .where("status", "=", "active"),
    )
    .execute();
  const officials = await db
    .selectFrom("referees")
    .select(["seasonId as scopeId", "userId"])
    .where("userId", "in", refereeIds)
    .where("active", "=", 1)
    .union(
      db
        .selectFrom("leagueAdmins")
        .select(["leagueId as scopeId", "userId"])
        .where("userId", "in", refereeIds),
    )
    .execute();
  const [teams, scopes] = [groupBy(members, (row) => row.teamId), groupBy(officials, (row) => row.scopeId)];
  return (game: Participants): string[] => {
    const people = [game.homeTeamId, game.awayTeamId].flatMap((id) => teams.get(id) ?? []);
    const referee = [game.seasonId, game.leagueId]
      .flatMap((id) => scopes.get(id) ?? [])
      .filter(({ userId }) => userId === game.refereeId);
    return [...new Set([...people, ...referee].map(({ userId }) => userId))];
  };
}

const peopleOfGames = async ({ db }: Tx, games: readonly Participants[]): Promise<string[]> =>
  games.flatMap(await audiencesOf(db, games));

/** Posts to the feed, and notifies the players, coaches and referees of these games. */
export async function announce(tx: Tx, news: LeagueNews, games: readonly Participants[]): Promise<void> {
  await postToFeed(tx, news);
  await notify(tx, await peopleOfGames(tx, games), news);
}
