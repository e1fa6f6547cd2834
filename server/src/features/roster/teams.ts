import {
  compareNames,
  conflict,
  LIMITS,
  type Actor,
  type Person,
  type TeamSummary,
} from "@flag-league/domain";
import { asPerson, byDisplayName, PERSON_COLUMNS } from "../account/people";
import { rolesChanged } from "../account/roles";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db } from "../../platform/database/tables";
import { found, idTaken } from "../../platform/http/access";
import { newId } from "../../platform/ids";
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

export async function rosterOf(db: Db, teamId: string): Promise<(Person & { jersey: number })[]> {
  const rows = await db
    .selectFrom("rosterEntries")
    .innerJoin("users", "users.id", "rosterEntries.userId")
    .select([...PERSON_COLUMNS, "jersey"])
    .where("teamId", "=", teamId)
    .where("status", "=", "active")
    .orderBy("jersey")
    .execute();
  return rows.map(asPerson);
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

export async function createTeam(
  tx: Tx,
  actor: Actor,
  { id = newId(), name }: { id?: string; name: string },
): Promise<string> {
  const { db, now } = tx;
  await tx.lock("team", id);
  if ((await coachesOf(db, id)).some(({ userId }) => userId === actor.userId)) return id;
  if (await db.selectFrom("teams").select("id").where("id", "=", id).executeTakeFirst()) throw idTaken();
  if (actor.roles.coach.length >= LIMITS.teamsPerCoach) {
    throw conflict("too_many_teams", `One account can coach at most ${LIMITS.teamsPerCoach} teams.`);
  }
  await db.insertInto("teams").values({ id, name, createdAt: now }).execute();
  await db.insertInto("teamCoaches").values({ teamId: id, userId: actor.userId }).execute();
  await rolesChanged(tx, [actor.userId]);
  return id;
}
