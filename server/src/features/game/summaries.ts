import type { GameEvent, GameSummary } from "@flag-league/domain";
import { sql } from "kysely";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { gameChanged } from "../../platform/live/publish";

/** Game summaries, by kickoff. */
export const selectGames = (db: Db) =>
  db
    .selectFrom("games")
    .innerJoin("seasons", "seasons.id", "games.seasonId")
    .innerJoin("matchDays", "matchDays.id", "games.matchDayId")
    .innerJoin("registrations as home", (join) =>
      join.onRef("home.seasonId", "=", "games.seasonId").onRef("home.teamId", "=", "games.homeTeamId"),
    )
    .innerJoin("registrations as away", (join) =>
      join.onRef("away.seasonId", "=", "games.seasonId").onRef("away.teamId", "=", "games.awayTeamId"),
    )
    .leftJoin("users as referee", "referee.id", "games.refereeId")
    .select([
      "games.id",
      "seasons.leagueId",
      "seasons.leagueName",
      "games.seasonId",
      "seasons.number as seasonNumber",
      "matchDayId",
      "matchDays.number as matchDayNumber",
      "state",
      "version",
      "homeTeamId",
      "home.teamName as homeTeamName",
      "homeScore",
      "awayTeamId",
      "away.teamName as awayTeamName",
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
  game: GameSummary,
  cause: Pick<GameEvent, "actions" | "userId" | "lastChangeId"> = {},
): void {
  const { id, version, state, homeScore, awayScore } = game;
  gameChanged(tx, game, { gameId: id, version, state, homeScore, awayScore, ...cause });
}

export const gameSummaryOf = async (db: Db, id: string): Promise<GameSummary> =>
  found(await selectGames(db).where("games.id", "=", id).executeTakeFirst(), "game");

/** What an edit of a game's fixture sets besides, so that a phone that holds the sheet notices it. */
export const fixtureEdited = () => ({ version: sql<number>`version + 1`, lastChangeId: newId() });
