import { addUpStats, endpoints, groupBy, type Actor, type PlayerGameLine } from "@flag-league/domain";
import { asPerson, PERSON_COLUMNS, requireAcquaintance } from "../account/people";
import { standingAwardsOf } from "../awards/history";
import type { Db } from "../../platform/database/tables";
import { found, mayReadSeason, requireSeasonReader } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { seasonRow } from "../season/seasons";

/** The seasons that a player has a game in or a team in, as far as the reader may know of them. */
async function seasonsOfPlayer(db: Db, reader: Actor, userId: string) {
  const spells = db
    .selectFrom("gamePlayers")
    .innerJoin("games", "games.id", "gamePlayers.gameId")
    .select(["seasonId", "teamId"])
    .where("userId", "=", userId)
    .union(
      db
        .selectFrom("rosterEntries")
        .innerJoin("registrations", "registrations.teamId", "rosterEntries.teamId")
        .innerJoin("seasons", "seasons.id", "registrations.seasonId")
        .select(["seasonId", "registrations.teamId"])
        .where("userId", "=", userId)
        .where("rosterEntries.status", "=", "active")
        .where("registrations.status", "=", "approved")
        .where("seasons.status", "<>", "closed"),
    );
  const rows = await db
    .selectFrom(spells.as("spells"))
    .innerJoin("seasons", "seasons.id", "spells.seasonId")
    .innerJoin("leagues", "leagues.id", "seasons.leagueId")
    .innerJoin("teams", "teams.id", "spells.teamId")
    .select([
      "seasons.id",
      "seasons.name",
      "seasons.number as seasonNumber",
      "leagueId",
      "leagues.name as leagueName",
      "teams.name as teamName",
    ])
    .orderBy("startDate", "desc")
    .orderBy("seasons.number", "desc")
    .execute();
  const readable = rows.filter((season) => reader.userId === userId || mayReadSeason(reader, season));
  return [...groupBy(readable, ({ id }) => id).values()].map((spellsInSeason) => ({
    ...found(spellsInSeason[0], "season"),
    teamNames: spellsInSeason.map(({ teamName }) => teamName),
  }));
}

async function gameLinesOf(db: Db, userId: string, seasonId: string): Promise<PlayerGameLine[]> {
  const rows = await db
    .selectFrom("gamePlayers")
    .innerJoin("games", "games.id", "gamePlayers.gameId")
    .innerJoin("matchDays", "matchDays.id", "games.matchDayId")
    .innerJoin("teams as home", "home.id", "games.homeTeamId")
    .innerJoin("teams as away", "away.id", "games.awayTeamId")
    .selectAll("gamePlayers")
    .select([
      "matchDayId",
      "matchDays.number as matchDayNumber",
      "startsAt",
      "state",
      "homeTeamId",
      "homeScore",
      "awayScore",
    ])
    .select(["home.name as homeName", "away.name as awayName"])
    .where("userId", "=", userId)
    .where("games.seasonId", "=", seasonId)
    .where("present", "=", 1)
    .where("state", "in", ["live", "submitted", "final"])
    .orderBy("startsAt")
    .execute();
  return rows.map((row) => ({
    ...row,
    provisional: row.state !== "final",
    ...(row.teamId === row.homeTeamId
      ? {
          teamName: row.homeName,
          opponentName: row.awayName,
          pointsFor: row.homeScore,
          pointsAgainst: row.awayScore,
        }
      : {
          teamName: row.awayName,
          opponentName: row.homeName,
          pointsFor: row.awayScore,
          pointsAgainst: row.homeScore,
        }),
  }));
}

export function playerRoutes({ route, store: { db } }: Router): void {
  route(endpoints.player, async ({ actor, params: { id } }) => {
    await requireAcquaintance(db, actor, id);
    const user = found(
      await db.selectFrom("users").select(PERSON_COLUMNS).where("id", "=", id).executeTakeFirst(),
      "player",
    );
    return { ...asPerson(user), seasons: await seasonsOfPlayer(db, actor, id) };
  });

  route(endpoints.playerStats, async ({ actor, params: { id }, query: { seasonId } }) => {
    const season = await seasonRow(db, seasonId);
    if (actor.userId !== id) requireSeasonReader(actor, season);
    const games = await gameLinesOf(db, id, seasonId);
    const finals = games.filter(({ provisional }) => !provisional);
    const awards = (await standingAwardsOf(db, seasonId)).filter(({ userId }) => userId === id);
    return { totals: { ...addUpStats(finals), gamesPresent: finals.length }, games, awards };
  });
}
