import type { GameSummary } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { gameChanged } from "../../platform/live/publish";

/** Game summaries, by kickoff. */
export const selectGames = (db: Db) =>
  db
    .selectFrom("games")
    .innerJoin("seasons", "seasons.id", "games.seasonId")
    .innerJoin("leagues", "leagues.id", "seasons.leagueId")
    .innerJoin("matchDays", "matchDays.id", "games.matchDayId")
    .innerJoin("teams as home", "home.id", "games.homeTeamId")
    .innerJoin("teams as away", "away.id", "games.awayTeamId")
    .leftJoin("users as referee", "referee.id", "games.refereeId")
    .select([
      "games.id",
      "seasons.leagueId",
      "leagues.name as leagueName",
      "games.seasonId",
      "seasons.number as seasonNumber",
      "matchDayId",
      "matchDays.number as matchDayNumber",
      "state",
      "version",
      "homeTeamId",
      "home.name as homeTeamName",
      "homeScore",
      "awayTeamId",
      "away.name as awayTeamName",
      "awayScore",
      "startsAt",
      "startedAt",
      "field",
      "refereeId",
      "referee.displayName as refereeName",
    ])
    .orderBy("startsAt")
    .orderBy("field")
    .orderBy("games.id");

export function publishGame(tx: Tx, game: GameSummary): void {
  const { id, version, state, homeScore, awayScore } = game;
  gameChanged(tx, game, { gameId: id, version, state, homeScore, awayScore });
}

export const gameSummaryOf = async (db: Db, id: string): Promise<GameSummary> =>
  found(await selectGames(db).where("games.id", "=", id).executeTakeFirst(), "game");
