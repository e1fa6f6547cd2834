import type { Person } from "@flag-league/domain";
import { asPerson, byDisplayName, PERSON_COLUMNS } from "../account/people";
import type { Db } from "../../platform/database/tables";

const adminIdsOf = (db: Db, leagueId: string) =>
  db.selectFrom("leagueAdmins").select("userId").where("leagueId", "=", leagueId);

export async function adminsOf(db: Db, leagueId: string): Promise<Person[]> {
  const rows = await db
    .selectFrom("users")
    .select(PERSON_COLUMNS)
    .where("id", "in", adminIdsOf(db, leagueId))
    .execute();
  return rows.map(asPerson).sort(byDisplayName);
}

/** The other side of `rolesOf`: every account whose roles let it read this league. */
export async function membersOf(db: Db, leagueId: string): Promise<(Person & { isAdmin: boolean })[]> {
  const seasonIds = db.selectFrom("seasons").select("id").where("leagueId", "=", leagueId);
  const teamIds = db
    .selectFrom("registrations")
    .select("teamId")
    .where("seasonId", "in", seasonIds)
    .where("status", "=", "approved");
  const memberIds = adminIdsOf(db, leagueId)
    .union(
      db.selectFrom("referees").select("userId").where("seasonId", "in", seasonIds).where("active", "=", 1),
    )
    .union(db.selectFrom("teamCoaches").select("userId").where("teamId", "in", teamIds))
    .union(
      db
        .selectFrom("rosterEntries")
        .select("userId")
        .where("teamId", "in", teamIds)
        .where("status", "=", "active"),
    );
  const rows = await db
    .selectFrom("users")
    .select(PERSON_COLUMNS)
    .where("id", "in", memberIds)
    .where("email", "is not", null)
    .execute();
  const adminIds = new Set((await adminIdsOf(db, leagueId).execute()).map(({ userId }) => userId));
  return rows.map((row) => ({ ...asPerson(row), isAdmin: adminIds.has(row.userId) })).sort(byDisplayName);
}
