import { conflict, FORMER_PLAYER, type Roles } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { seasonChanged } from "../../platform/live/publish";
import { leagueRow } from "../league/league-row";
import { renewJoinCode } from "../league/leagues";
import { membersOf } from "../league/members";
import { registrationsWhere } from "../registration/registrations";
import { eraseFromTeams } from "../roster/erasing";
import { coachesOf, rosterOf, teamRow } from "../roster/teams";
import { endRefereeRole, releaseGames } from "../referee/referees";
import { changeProfile, profileChanged, profileOf } from "../account/profile";
import { rolesOf } from "../account/roles";
import { endSessionsOf } from "../account/sessions";

async function requireSuccessors(db: Db, userId: string, roles: Roles): Promise<void> {
  for (const leagueId of roles.admin) {
    const others = (await membersOf(db, leagueId)).filter((member) => member.userId !== userId);
    if (others.length > 0 && !others.some((member) => member.isAdmin)) {
      const { name } = await leagueRow(db, leagueId);
      throw conflict("last_admin", `You are the only admin of ${name}. Make another member an admin first.`);
    }
  }
  for (const teamId of roles.coach) {
    const hasOthers = (await rosterOf(db, teamId)).some(
      (player) => player.hasAccount && player.userId !== userId,
    );
    if (hasOthers && (await coachesOf(db, teamId)).length === 1) {
      const { name } = await teamRow(db, teamId);
      throw conflict("last_coach", `You are the only coach of ${name}. Make a player a coach first.`);
    }
  }
}

/** The user's row stays, nameless, so that their stats and awards do. */
export async function eraseAccount(tx: Tx, userId: string): Promise<void> {
  const { db, now } = tx;
  await tx.lock("user", userId);
  const roles = await rolesOf(db, userId);
  await tx.lock("league", roles.member);
  await tx.lock("team", [...roles.coach, ...roles.player]);
  await requireSuccessors(db, userId, roles);

  const { email } = await profileOf(db, userId);
  await db
    .deleteFrom("invites")
    .where((eb) =>
      eb.or({ targetEmail: email, acceptedBy: userId }).or(eb.and({ invitedBy: userId, acceptedBy: null })),
    )
    .execute();
  for (const table of ["leagueAdmins", "teamCoaches", "photos", "passwordResets", "notifications"] as const) {
    await db.deleteFrom(table).where("userId", "=", userId).execute();
  }
  await eraseFromTeams(tx, userId);
  for (const leagueId of roles.referee) await endRefereeRole(tx, leagueId, userId);
  for (const leagueId of roles.member) await releaseGames(tx, leagueId, userId);
  await changeProfile(db, userId, {
    displayName: FORMER_PLAYER,
    email: null,
    passwordHash: null,
    birthYear: null,
    defaultJersey: null,
    photoId: null,
    pushToken: null,
    notifyPrefs: "{}",
    deletedAt: now,
  });
  await endSessionsOf(tx, userId);

  for (const leagueId of roles.admin) {
    // Nobody is left to answer a team that asks to join.
    if ((await membersOf(db, leagueId)).length === 0) await renewJoinCode(tx, leagueId);
  }
  profileChanged(tx, { userId, roles });
  // A league that has yet to answer their team is not among their own.
  for (const teamId of roles.coach)
    for (const entry of await registrationsWhere(db, "teamId", teamId))
      seasonChanged(tx, entry, "registrations");
}
