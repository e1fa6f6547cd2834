import { TEAM_CODE, type Actor, type Endpoints, type ReplyOf } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { isOnTeam } from "../../platform/http/access";
import { WrongGuess } from "../../platform/http/throttles";
import { newCode } from "../../platform/ids";
import { teamChanged } from "../../platform/live/publish";

/** Requests that are waiting stay. Those who were turned down start afresh, if they are given the new link. */
export async function renewLink(tx: Tx, teamId: string): Promise<string> {
  const linkCode = newCode(TEAM_CODE);
  await tx.db.updateTable("teams").set({ linkCode }).where("id", "=", teamId).execute();
  await tx.db
    .deleteFrom("rosterRequests")
    .where((eb) => eb.and({ teamId, status: "rejected" }))
    .execute();
  teamChanged(tx, teamId, "roster");
  return linkCode;
}

/** A link ends with the team's last coach, since nobody could answer. */
export async function teamOfLink(db: Db, code: string): Promise<{ id: string; name: string }> {
  const team = await db
    .selectFrom("teams")
    .innerJoin("teamCoaches", "teamCoaches.teamId", "teams.id")
    .select(["id", "name"])
    .where("linkCode", "=", code)
    .executeTakeFirst();
  if (team) return team;
  const message = "No team has that link. It may have been replaced, so ask the coach for the new one.";
  throw new WrongGuess(404, "unknown_code", message, { field: "code" });
}

export async function linkedTeam(
  db: Db,
  actor: Actor,
  code: string,
): Promise<ReplyOf<Endpoints["linkedTeam"]>> {
  const { id: teamId, name: teamName } = await teamOfLink(db, code);
  const latest = await db
    .selectFrom("rosterRequests")
    .select("status")
    .where((eb) => eb.and({ teamId, userId: actor.userId }))
    .orderBy("askedAt", "desc")
    .executeTakeFirst();
  const asked = !latest || latest.status === "approved" ? "stranger" : latest.status;
  return {
    teamName,
    standing: actor.roles.player.includes(teamId) ? "member" : asked,
    teamId: isOnTeam(actor, teamId) ? teamId : null,
  };
}
