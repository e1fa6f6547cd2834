import { conflict, LIMITS, type Actor } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { teamChanged } from "../../platform/live/publish";
import { rolesChanged } from "../account/roles";
import { notOnRoster, type Member } from "./entries";
import { isCoachOf } from "./roster-access";
import { rosterChanged, tellOfRole, tellTeamCoaches } from "./roster-news";
import { coachesOf, rosterOf } from "./teams";

export async function appointCoach(tx: Tx, { teamId, userId }: Member): Promise<void> {
  await tx.lock("user", userId);
  const coached = await tx.db
    .selectFrom("teamCoaches")
    .select("teamId")
    .where("userId", "=", userId)
    .execute();
  if (coached.length >= LIMITS.teamsPerCoach)
    throw conflict("too_many_teams", `One account can coach at most ${LIMITS.teamsPerCoach} teams.`);
  await tx.db.insertInto("teamCoaches").values({ teamId, userId }).execute();
  await rolesChanged(tx, [userId]);
  await rosterChanged(tx, teamId);
}

export async function addCoach(tx: Tx, member: Member): Promise<void> {
  const { teamId, userId } = member;
  if (await isCoachOf(tx.db, userId, teamId)) return;
  const player = (await rosterOf(tx.db, teamId)).find((other) => other.userId === userId);
  if (!player) throw notOnRoster();
  if (!player.hasAccount)
    throw conflict("no_account", `${player.displayName} has no account, and so cannot be a coach.`);
  await appointCoach(tx, member);
  await tellOfRole(tx, teamId, userId, (team) => `You are now a coach of ${team}.`);
}

export async function removeCoach(tx: Tx, actor: Actor, { teamId, userId }: Member): Promise<void> {
  const coaches = await coachesOf(tx.db, teamId);
  if (!coaches.some((coach) => coach.userId === userId)) return;
  if (coaches.length === 1)
    throw conflict("last_coach", "A team needs a coach. Make a player a coach first.");
  await tx.db
    .deleteFrom("teamCoaches")
    .where((eb) => eb.and({ teamId, userId }))
    .execute();
  await rolesChanged(tx, [userId]);
  await rosterChanged(tx, teamId);
  // The invites that they made end with their coaching.
  teamChanged(tx, teamId, "invites");
  if (actor.userId === userId) {
    const text = (team: string) => `no longer coaches ${team}.`;
    await tellTeamCoaches(tx, teamId, { type: "role", subjectId: userId, text });
  } else await tellOfRole(tx, teamId, userId, (team) => `You are no longer a coach of ${team}.`);
}
