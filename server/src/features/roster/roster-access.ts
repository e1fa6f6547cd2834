import { forbidden, isAdminOf, type Actor } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { requireCoach } from "../../platform/http/access";
import { currentSeasonsOf } from "./roster-news";
import { coachesOf } from "./teams";

/** Asks the database and not the token, so that under the team's lock a coach removed a moment ago is none. */
export const isCoachOf = async (db: Db, userId: string, teamId: string): Promise<boolean> =>
  (await coachesOf(db, teamId)).some((coach) => coach.userId === userId);

export async function lockAsCoach(tx: Tx, actor: Actor, teamId: string): Promise<void> {
  requireCoach(actor, teamId);
  await tx.lock("team", teamId);
  if (!(await isCoachOf(tx.db, actor.userId, teamId))) throw forbidden("You no longer coach this team.");
}

/** Players with no account are in the care of the team's coaches, and of the admins of the leagues that it is in. */
export const mayListFor = async (db: Db, actor: Actor, teamId: string): Promise<boolean> =>
  (await isCoachOf(db, actor.userId, teamId)) ||
  (await currentSeasonsOf(db, teamId)).some(({ leagueId }) => isAdminOf(actor, leagueId));

export async function lockAsLister(tx: Tx, actor: Actor, teamId: string): Promise<void> {
  await tx.lock("team", teamId);
  if (!(await mayListFor(tx.db, actor, teamId)))
    throw forbidden("Only this team's coaches and its league's admins can do that.");
}
