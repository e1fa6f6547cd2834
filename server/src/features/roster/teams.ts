import {
  compareNames,
  type Actor,
  type Person,
  type TeamPlayer,
  type TeamSummary,
} from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { asPerson, byDisplayName, PERSON_COLUMNS } from "../account/people";
import { playerCountOf } from "./roster-limit";

export const teamRow = async (db: Db, id: string) =>
  found(await db.selectFrom("teams").selectAll().where("id", "=", id).executeTakeFirst(), "team");

export async function coachesOf(db: Db, teamId: string): Promise<Person[]> {
  const rows = await db
    .selectFrom("teamCoaches")
    .innerJoin("users", "users.id", "teamCoaches.userId")
    .select(PERSON_COLUMNS)
    .where("teamId", "=", teamId)
    .execute();
  return rows.map(asPerson).sort(byDisplayName);
}

export const playerRow = (db: Db, id: string) =>
  db
    .selectFrom("users")
    .select(["id as userId", "displayName", "gender", "sameAs", "listedTeamId", "walkOnGameId", "deletedAt"])
    .where("id", "=", id)
    .executeTakeFirst();

export type PlayerRow = NonNullable<Awaited<ReturnType<typeof playerRow>>>;

/** The team's players, or its former ones who still have a name and a record of their own. */
export async function rosterOf(
  db: Db,
  teamId: string,
  status: "active" | "removed" = "active",
): Promise<TeamPlayer[]> {
  const rows = await db
    .selectFrom("rosterEntries")
    .innerJoin("users", "users.id", "rosterEntries.userId")
    .select([...PERSON_COLUMNS, "jersey", "gender", "listedTeamId"])
    .where((eb) => eb.and({ teamId, status, ...(status === "removed" && { sameAs: null, deletedAt: null }) }))
    .orderBy("jersey")
    .orderBy("userId")
    .execute();
  return rows.map((row) => ({ ...asPerson(row), hasAccount: row.listedTeamId === null }));
}

/** The user ids of these teams' coaches and players. */
export async function peopleOfTeams(db: Db, teamIds: readonly string[]): Promise<string[]> {
  const rows = await db
    .selectFrom("teamCoaches")
    .select("userId")
    .where("teamId", "in", anyOf(teamIds))
    .union(
      db
        .selectFrom("rosterEntries")
        .select("userId")
        .where("teamId", "in", anyOf(teamIds))
        .where("status", "=", "active"),
    )
    .execute();
  return rows.map(({ userId }) => userId);
}

export async function teamSummaries(db: Db, { userId, roles }: Actor): Promise<TeamSummary[]> {
  const rows = await db
    .selectFrom("teams")
    .leftJoin("rosterEntries as own", (join) =>
      join.onRef("own.teamId", "=", "teams.id").on("own.userId", "=", userId).on("own.status", "=", "active"),
    )
    .select((eb) => ["id", "name", "own.jersey", playerCountOf(eb).as("playerCount")])
    .where("id", "in", anyOf([...roles.coach, ...roles.player]))
    .execute();
  return rows
    .map((row) => ({ ...row, playerCount: row.playerCount ?? 0 }))
    .sort((a, b) => compareNames(a.name, b.name));
}
