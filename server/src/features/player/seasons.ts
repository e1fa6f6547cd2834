import { groupBy, type Actor } from "@flag-league/domain";
import { sql } from "kysely";
import type { Db } from "../../platform/database/tables";
import { found, mayReadSeason } from "../../platform/http/access";
import { STATES_WITH_STATS } from "./season-stats";

/** The seasons that a player has a game in or a team in, newest first, as far as the reader may know of them. */
export async function seasonsOfPlayer(db: Db, reader: Actor, userId: string) {
  const spells = db
    .selectFrom("gamePlayers")
    .innerJoin("games", "games.id", "gamePlayers.gameId")
    .select((eb) => [
      "seasonId",
      "teamId",
      sql<number>`case when ${eb("state", "in", STATES_WITH_STATS)} then present else 0 end`.as("played"),
    ])
    .where("userId", "=", userId)
    .union(
      db
        .selectFrom("rosterEntries")
        .innerJoin("registrations", "registrations.teamId", "rosterEntries.teamId")
        .innerJoin("seasons", "seasons.id", "registrations.seasonId")
        .select(["seasonId", "registrations.teamId", sql<number>`0`.as("played")])
        .where("userId", "=", userId)
        .where("rosterEntries.status", "=", "active")
        .where("registrations.status", "=", "approved")
        .where("seasons.status", "<>", "closed"),
    );
  const rows = await db
    .selectFrom(spells.as("spells"))
    .innerJoin("seasons", "seasons.id", "spells.seasonId")
    .innerJoin("registrations as entry", (join) =>
      join.onRef("entry.seasonId", "=", "spells.seasonId").onRef("entry.teamId", "=", "spells.teamId"),
    )
    .select(["seasons.id", "name", "number as seasonNumber", "leagueId", "leagueName", "teamName", "played"])
    .orderBy("startDate", "desc")
    .orderBy("number", "desc")
    .orderBy("teamName")
    .execute();
  return [...groupBy(rows, ({ id }) => id).values()]
    .map((spellsInSeason) => {
      const season = found(spellsInSeason[0], "season");
      return {
        ...season,
        teamNames: [...new Set(spellsInSeason.map(({ teamName }) => teamName))],
        played: spellsInSeason.some(({ played }) => played === 1),
        readable: mayReadSeason(reader, season),
      };
    })
    .filter(({ readable }) => readable || reader.userId === userId);
}
