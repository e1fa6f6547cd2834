import type { GameSummary } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";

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

export function publishGame(
  tx: Tx,
  { id, leagueId, version, state, homeScore, awayScore }: GameSummary,
): void {
  tx.publish({ kind: "game", leagueId, event: { gameId: id, version, state, homeScore, awayScore } });
}

/** Takes the games' rows until the transaction ends. SQLite has no FOR UPDATE, but both lock on a write. */
export const lockGames = (db: Db) => db.updateTable("games").set((eb) => ({ version: eb.ref("version") }));

export const gameSummaryOf = (db: Db, id: string): Promise<GameSummary> =>
  selectGames(db).where("games.id", "=", id).executeTakeFirstOrThrow();
