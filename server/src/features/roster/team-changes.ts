import { conflict, type Actor } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { idTaken } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { rolesChanged } from "../account/roles";
import { renameInSeasons } from "../season/season-teams";
import { appointCoach } from "./coaches";
import { isCoachOf, lockAsCoach } from "./roster-access";
import { rosterChanged, seasonsOfTeam, tellOfTeam } from "./roster-news";
import { peopleOfTeams, teamRow } from "./teams";

const teamExists = async ({ db }: Tx, id: string): Promise<boolean> =>
  (await db.selectFrom("teams").select("id").where("id", "=", id).executeTakeFirst()) !== undefined;

export async function renameTeam(tx: Tx, teamId: string, name: string): Promise<void> {
  await renameInSeasons(tx, teamId, name);
  await tx.db.updateTable("teams").set({ name }).where("id", "=", teamId).execute();
  await rosterChanged(tx, teamId);
}

export async function formTeam(
  tx: Tx,
  { userId }: Actor,
  { id = newId(), name }: { id?: string; name: string },
): Promise<string> {
  await tx.lock("team", id);
  if (await isCoachOf(tx.db, userId, id)) await renameTeam(tx, id, name);
  else if (await teamExists(tx, id)) throw idTaken();
  else {
    await tx.db.insertInto("teams").values({ id, name, createdAt: tx.now }).execute();
    await appointCoach(tx, { teamId: id, userId });
  }
  return id;
}

/** A team that never registered has no games, so its listed players can go with it. */
export async function disbandTeam(tx: Tx, actor: Actor, teamId: string): Promise<void> {
  const { db } = tx;
  await lockAsCoach(tx, actor, (await teamRow(db, teamId)).id);
  if (await seasonsOfTeam(db, teamId).executeTakeFirst()) {
    const message = "This team has asked to join a league, so it stays in that league's records.";
    throw conflict("team_registered", message);
  }

  const people = await peopleOfTeams(db, [teamId]);
  await rolesChanged(tx, people);
  await db
    .deleteFrom("notifications")
    .where((eb) => eb.and({ type: "rosterRequest", refId: teamId }).and("userId", "in", people))
    .execute();
  const others = people.filter((userId) => userId !== actor.userId);
  await tellOfTeam(tx, teamId, others, { type: "role", text: (team) => `${team} was deleted by its coach.` });
  for (const table of [
    "playerJoins",
    "rosterRequests",
    "pastSpells",
    "rosterEntries",
    "teamCoaches",
  ] as const)
    await db.deleteFrom(table).where("teamId", "=", teamId).execute();
  await db.deleteFrom("users").where("listedTeamId", "=", teamId).execute();
  await db.deleteFrom("teams").where("id", "=", teamId).execute();
}
