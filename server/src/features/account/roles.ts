import type { Roles } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db } from "../../platform/database/tables";

export async function rolesOf(db: Db, userId: string): Promise<Roles> {
  const administered = await db
    .selectFrom("leagueAdmins")
    .select("leagueId")
    .where("userId", "=", userId)
    .execute();
  const refereed = await db
    .selectFrom("referees")
    .innerJoin("seasons", "seasons.id", "referees.seasonId")
    .select(["leagueId", "number"])
    .where("userId", "=", userId)
    .where("active", "=", 1)
    .execute();
  const coached = await db.selectFrom("teamCoaches").select("teamId").where("userId", "=", userId).execute();
  const playedFor = await db
    .selectFrom("rosterEntries")
    .select("teamId")
    .where("userId", "=", userId)
    .where("status", "=", "active")
    .execute();
  const teamIds = (rows: { teamId: string }[]) => rows.map(({ teamId }) => teamId);
  const leagueIds = (rows: { leagueId: string }[]) => [...new Set(rows.map(({ leagueId }) => leagueId))];

  const joined = await db
    .selectFrom("registrations")
    .innerJoin("seasons", "seasons.id", "registrations.seasonId")
    .select(["leagueId", "number"])
    .where("teamId", "in", anyOf(teamIds([...coached, ...playedFor])))
    .where("registrations.status", "=", "approved")
    .execute();
  return {
    admin: leagueIds(administered),
    referee: leagueIds(refereed),
    member: leagueIds([...administered, ...refereed, ...joined]),
    lastSeason: Object.fromEntries(
      [...refereed, ...joined]
        .sort((a, b) => a.number - b.number)
        .map(({ leagueId, number }) => [leagueId, number]),
    ),
    coach: teamIds(coached),
    player: teamIds(playedFor),
  };
}

/** Outdates these users' access tokens and ends their event streams, so their next refresh reads their roles anew. */
export async function rolesChanged(tx: Tx, userIds: readonly string[]): Promise<void> {
  await tx.lock("user", userIds);
  await tx.db
    .updateTable("users")
    .set((eb) => ({ rolesVersion: eb("rolesVersion", "+", 1) }))
    .where("id", "in", anyOf(userIds))
    .execute();
  for (const userId of userIds) tx.publish({ kind: "access", userId });
}
