import { conflict, LIMITS, type Actor } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { leagueChanged } from "../../platform/live/publish";
import { rolesChanged, rolesOf } from "../account/roles";
import { notify } from "../feed/news";
import { leagueRow } from "./league-row";
import { adminsOf, membersOf } from "./members";

/** Counted under the user's lock, since a token's roles are behind when requests race. */
export async function appointAdmin(tx: Tx, leagueId: string, userId: string): Promise<void> {
  await rolesChanged(tx, [userId]);
  if ((await rolesOf(tx.db, userId)).admin.length >= LIMITS.leaguesPerAdmin)
    throw conflict("too_many_leagues", `One account can run at most ${LIMITS.leaguesPerAdmin} leagues.`);
  await tx.db.insertInto("leagueAdmins").values({ leagueId, userId }).execute();
}

/** Tells someone what an admin has done to their role. `deed` goes before the league's name. */
export async function announceRole(
  tx: Tx,
  actor: Actor,
  { leagueId, userId }: { leagueId: string; userId: string },
  deed: string,
): Promise<void> {
  if (userId === actor.userId) return;
  await notify(tx, [userId], {
    type: "role",
    subjectId: actor.userId,
    text: `${deed} ${(await leagueRow(tx.db, leagueId)).name}.`,
    refKind: "league",
    refId: leagueId,
    leagueId,
  });
}

export async function addAdmin(tx: Tx, actor: Actor, leagueId: string, userId: string): Promise<void> {
  await tx.lock("league", leagueId);
  const member = (await membersOf(tx.db, leagueId)).find((candidate) => candidate.userId === userId);
  if (!member) {
    const message = "Only a member of the league who has an account can become its admin.";
    throw conflict("not_a_member", message, { field: "userId" });
  }
  if (member.isAdmin) return;
  await appointAdmin(tx, leagueId, userId);
  await announceRole(tx, actor, { leagueId, userId }, "made you an admin of");
  leagueChanged(tx, leagueId, "league");
}

export async function removeAdmin(tx: Tx, actor: Actor, leagueId: string, userId: string): Promise<void> {
  await tx.lock("league", leagueId);
  const admins = await adminsOf(tx.db, leagueId);
  if (!admins.some((admin) => admin.userId === userId)) return;
  if (admins.length === 1)
    throw conflict("last_admin", "A league needs an admin. Make another member one first.");
  await tx.db
    .deleteFrom("leagueAdmins")
    .where((eb) => eb.and({ leagueId, userId }))
    .execute();
  await rolesChanged(tx, [userId]);
  await announceRole(tx, actor, { leagueId, userId }, "removed you as an admin of");
  leagueChanged(tx, leagueId, "league");
  leagueChanged(tx, leagueId, "invites");
}
