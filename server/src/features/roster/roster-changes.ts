import { conflict, forbidden, type Actor } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { profileOf } from "../account/profile";
import { rolesChanged } from "../account/roles";
import { endSpell, entryOf, freeJersey, notOnRoster, putEntry, type Member } from "./entries";
import { lockAsCoach, lockAsLister } from "./roster-access";
import { rosterLimitOf } from "./roster-limit";
import { rosterChanged, tellOfRole, tellTeamCoaches } from "./roster-news";
import { playerRow, rosterOf, teamRow } from "./teams";

export const hasRoom = async (db: Db, teamId: string): Promise<boolean> =>
  (await rosterOf(db, teamId)).length < (await rosterLimitOf(db, teamId));

export async function requireRoom(db: Db, teamId: string): Promise<void> {
  if (await hasRoom(db, teamId)) return;
  const [{ name }, limit] = [await teamRow(db, teamId), await rosterLimitOf(db, teamId)];
  throw conflict("roster_full", `The roster of ${name} is full: it holds ${limit} players.`);
}

/** What follows from anyone's coming onto a roster, whichever way they came. */
export async function cameOnRoster(tx: Tx, { teamId, userId }: Member): Promise<void> {
  await tx.db
    .updateTable("rosterRequests")
    .set({ status: "approved" })
    .where((eb) => eb.and({ teamId, userId, status: "pending" }))
    .execute();
  await rolesChanged(tx, [userId]);
  await rosterChanged(tx, teamId);
}

export async function addToRoster(tx: Tx, teamId: string, userId: string, wanted?: number): Promise<void> {
  const [{ db, now }, member] = [tx, { teamId, userId }];
  if ((await entryOf(db, member))?.status === "active") return;
  await requireRoom(db, teamId);
  const jersey = await freeJersey(db, member, wanted ?? (await profileOf(db, userId)).defaultJersey);
  await putEntry(db, member, { jersey, status: "active", joinedAt: now });
  await cameOnRoster(tx, member);
}

/** A coach looks after the whole roster, and a league's admin only its listed players. */
export async function lockToChange(tx: Tx, actor: Actor, { teamId, userId }: Member): Promise<void> {
  if (actor.roles.coach.includes(teamId)) return lockAsCoach(tx, actor, teamId);
  await lockAsLister(tx, actor, teamId);
  if ((await playerRow(tx.db, userId))?.listedTeamId !== teamId)
    throw forbidden("An admin can change only this team's listed players. The rest is for its coaches.");
}

export async function setJersey(tx: Tx, { teamId, userId }: Member, jersey: number): Promise<void> {
  const roster = await rosterOf(tx.db, teamId);
  if (!roster.some((player) => player.userId === userId)) throw notOnRoster();
  const wearer = roster.find((player) => player.jersey === jersey && player.userId !== userId);
  if (wearer)
    throw conflict("jersey_taken", `#${jersey} is taken by ${wearer.displayName}.`, { field: "jersey" });
  await tx.db
    .updateTable("rosterEntries")
    .set({ jersey })
    .where((eb) => eb.and({ teamId, userId }))
    .execute();
  await rosterChanged(tx, teamId);
}

/** A player's leaving, or their removal by someone else. Whoever did not do it is told. */
export async function dropPlayer(tx: Tx, actor: Actor, member: Member): Promise<void> {
  const { teamId, userId } = member;
  const byChoice = actor.userId === userId;
  await (byChoice ? tx.lock("team", teamId) : lockToChange(tx, actor, member));
  if (!(await entryOf(tx.db, member))) throw notOnRoster();
  if (!(await endSpell(tx, member, { byChoice }))) return;
  await rolesChanged(tx, [userId]);
  await rosterChanged(tx, teamId);
  if (byChoice) {
    const text = (team: string) => `left the roster of ${team}.`;
    await tellTeamCoaches(tx, teamId, { type: "role", subjectId: userId, text });
  } else await tellOfRole(tx, teamId, userId, (team) => `You were removed from the roster of ${team}.`);
}
