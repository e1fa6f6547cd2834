import { LIMITS } from "@flag-league/domain";
import type { ExpressionBuilder } from "kysely";
import type { Db, Tables } from "../../platform/database/tables";

/** For a query that has `teams` in it. */
export const playerCountOf = (eb: ExpressionBuilder<Tables, "teams">) =>
  eb
    .selectFrom("rosterEntries as counted")
    .select((entries) => entries.fn.countAll<number>().as("count"))
    .whereRef("counted.teamId", "=", "teams.id")
    .where("counted.status", "=", "active");

/** A league's limit binds a team from its request to join until the season closes. */
const bindingRegistrations = (db: Db) =>
  db
    .selectFrom("registrations")
    .innerJoin("seasons", "seasons.id", "registrations.seasonId")
    .where("registrations.status", "in", ["pending", "approved"])
    .where("seasons.status", "<>", "closed");

export async function rosterLimitOf(db: Db, teamId: string): Promise<number> {
  const leagues = await bindingRegistrations(db)
    .innerJoin("leagues", "leagues.id", "seasons.leagueId")
    .select("rosterMax")
    .where("teamId", "=", teamId)
    .execute();
  return Math.min(LIMITS.rosterSize, ...leagues.map(({ rosterMax }) => rosterMax));
}

export async function teamsBoundBy(db: Db, leagueId: string): Promise<string[]> {
  const rows = await bindingRegistrations(db).select("teamId").where("leagueId", "=", leagueId).execute();
  return rows.map(({ teamId }) => teamId);
}

export async function largestRosterIn(
  db: Db,
  leagueId: string,
): Promise<{ name: string; players: number } | undefined> {
  const team = await db
    .selectFrom("teams")
    .select((eb) => ["name", playerCountOf(eb).as("players")])
    .where("id", "in", bindingRegistrations(db).select("teamId").where("leagueId", "=", leagueId))
    .orderBy("players", "desc")
    .executeTakeFirst();
  return team && { name: team.name, players: team.players ?? 0 };
}
