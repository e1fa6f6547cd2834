import { compareNames, conflict, type Registration } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { seasonChanged, teamChanged } from "../../platform/live/publish";
import { notify } from "../feed/news";
import { adminsOf } from "../league/members";
import { playerCountOf } from "../roster/roster-limit";
import { coachesOf, rosterOf, teamRow } from "../roster/teams";
import { gamesOfRegistration, requireOwnName } from "../season/season-teams";
import type { SeasonRow } from "../season/seasons";

export async function registrationsWhere(
  db: Db,
  column: "id" | "seasonId" | "teamId",
  value: string,
): Promise<(Registration & { requestedBy: string; seasonNumber: number })[]> {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("teams", "teams.id", "registrations.teamId")
    .innerJoin("seasons", "seasons.id", "registrations.seasonId")
    .innerJoin("users", "users.id", "registrations.requestedBy")
    .selectAll("registrations")
    .select((eb) => [
      "seasons.name as seasonName",
      "seasons.status as seasonStatus",
      "seasons.number as seasonNumber",
      "leagueId",
      "leagueName",
      "users.displayName as requestedByName",
      playerCountOf(eb).as("playerCount"),
      eb.exists(gamesOfRegistration(eb)).as("hasFixture"),
      eb
        .exists(eb.selectFrom("teamCoaches").select("userId").whereRef("teamCoaches.teamId", "=", "teams.id"))
        .as("hasCoach"),
    ])
    .where(`registrations.${column}`, "=", value)
    .orderBy("seasons.number", "desc")
    .execute();
  return rows
    .map((row) => ({
      ...row,
      playerCount: row.playersAtClose ?? row.playerCount ?? 0,
      hasFixture: Boolean(row.hasFixture),
      needsCoach: row.seasonStatus !== "closed" && !row.hasCoach,
    }))
    .sort((a, b) => compareNames(a.teamName, b.teamName));
}

export const registrationById = async (db: Db, id: string): Promise<Registration> =>
  found((await registrationsWhere(db, "id", id))[0], "registration");

/** What a team needs, both to ask for a place and to be given one. Its league and the team must be locked. */
export async function requireFit(db: Db, season: SeasonRow, teamId: string, knownAs?: string): Promise<void> {
  const name = knownAs ?? (await teamRow(db, teamId)).name;
  const besideTeam = { field: "teamId" };
  if ((await coachesOf(db, teamId)).length === 0)
    throw conflict("no_coach", `${name} no longer has a coach, so it cannot take part.`, besideTeam);
  const players = (await rosterOf(db, teamId)).length;
  if (players > season.rosterMax) {
    const message = `${name} has ${players} players, and ${season.leagueName} allows ${season.rosterMax}.`;
    throw conflict("roster_too_large", message, besideTeam);
  }
  await requireOwnName(db, season, { id: teamId, name }, besideTeam.field);
}

/** A team that is not approved hears nothing of the season, so it is told apart. */
export function registrationChanged(tx: Tx, season: SeasonRow, teamId: string): void {
  seasonChanged(tx, season, "registrations");
  teamChanged(tx, teamId, "registrations");
}

export async function tellAdmins(tx: Tx, { leagueId, seasonId }: SeasonRow, text: string): Promise<void> {
  const adminIds = (await adminsOf(tx.db, leagueId)).map(({ userId }) => userId);
  await notify(tx, adminIds, {
    type: "registrationRequest",
    text,
    refKind: "season",
    refId: seasonId,
    leagueId,
    seasonId,
  });
}

export async function tellCoaches(
  tx: Tx,
  { leagueId }: SeasonRow,
  teamId: string,
  text: string,
): Promise<void> {
  const coachIds = (await coachesOf(tx.db, teamId)).map(({ userId }) => userId);
  await notify(tx, coachIds, {
    type: "registrationDecision",
    text,
    refKind: "team",
    refId: teamId,
    leagueId,
  });
}
