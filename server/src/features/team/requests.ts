import { conflict, ROSTER_LIMITS, type Actor, type RosterRequest } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { teamChanged, userChanged } from "../../platform/live/publish";
import { admitToRoster } from "../identity/joining";
import { entryOf, type Member } from "../roster/entries";
import { lockAsCoach } from "../roster/roster-access";
import { tellOfRole, tellTeamCoaches } from "../roster/roster-news";
import { teamOfLink } from "./link";

export const waitingRequestsOf = (db: Db, teamId: string): Promise<RosterRequest[]> =>
  db
    .selectFrom("rosterRequests")
    .innerJoin("users", "users.id", "rosterRequests.userId")
    .select(["rosterRequests.id", "displayName", "askedAt"])
    .where((eb) => eb.and({ teamId, status: "pending", deletedAt: null }))
    .orderBy("askedAt")
    .execute();

const requestsBy = (db: Db, userId: string) =>
  db.selectFrom("rosterRequests").select(["id", "teamId", "status"]).where("userId", "=", userId).execute();

async function requireMayAsk(db: Db, member: Member, teamName: string): Promise<void> {
  const { refusalsPerLink, waitingRequestsPerUser, waitingRequestsPerTeam } = ROSTER_LIMITS;
  if ((await entryOf(db, member))?.status === "active")
    throw conflict("already_on_roster", `You already play for ${teamName}.`);
  const own = await requestsBy(db, member.userId);
  const refused = own.filter(({ teamId, status }) => teamId === member.teamId && status === "rejected");
  if (refused.length >= refusalsPerLink)
    throw conflict(
      "request_refused",
      `${teamName} has said no ${refusalsPerLink} times. Ask its coach for an invite.`,
    );
  if (own.filter(({ status }) => status === "pending").length >= waitingRequestsPerUser)
    throw conflict(
      "too_many_waiting",
      `You can be waiting for at most ${waitingRequestsPerUser} teams at once.`,
    );
  if ((await waitingRequestsOf(db, member.teamId)).length >= waitingRequestsPerTeam)
    throw conflict("too_many_waiting", `${teamName} has too many requests waiting. Try again later.`);
}

/** Returns the request's id, which is the same for as long as it waits. */
export async function askToJoinTeam(tx: Tx, userId: string, code: string): Promise<string> {
  const { db, now } = tx;
  await tx.lock("team", (await teamOfLink(db, code)).id);
  await tx.lock("user", userId);
  const { id: teamId, name } = await teamOfLink(db, code);
  const waiting = (await requestsBy(db, userId)).find(
    (own) => own.teamId === teamId && own.status === "pending",
  );
  if (waiting) return waiting.id;
  await requireMayAsk(db, { teamId, userId }, name);

  const id = newId();
  await db
    .insertInto("rosterRequests")
    .values({ id, teamId, userId, status: "pending", askedAt: now })
    .execute();
  const text = (team: string) => `asked to join ${team}.`;
  await tellTeamCoaches(tx, teamId, { type: "rosterRequest", subjectId: userId, text });
  teamChanged(tx, teamId, "roster");
  return id;
}

type Answer = { status: "approved" | "rejected"; sameAs?: string | null };

export async function answerRequest(tx: Tx, actor: Actor, id: string, answer: Answer): Promise<void> {
  const { db } = tx;
  const read = async () =>
    found(
      await db.selectFrom("rosterRequests").selectAll().where("id", "=", id).executeTakeFirst(),
      "request",
    );
  await lockAsCoach(tx, actor, (await read()).teamId);
  const { teamId, userId, ...request } = await read();
  const { status } = answer;
  const sameAs = (status === "approved" && answer.sameAs) || null;
  if (request.status === status && request.sameAs === sameAs) return;
  if (request.status !== "pending")
    throw conflict("already_answered", "That request has already been answered.");

  await db.updateTable("rosterRequests").set({ status, sameAs }).where("id", "=", id).execute();
  if (status === "approved") await admitToRoster(tx, teamId, userId, sameAs);
  const entry = await entryOf(db, { teamId, userId });
  await tellOfRole(tx, teamId, userId, (team) =>
    status === "approved"
      ? `You are on the roster of ${team}, as #${entry?.jersey}.`
      : `Your request to join ${team} was turned down.`,
  );
  teamChanged(tx, teamId, "roster");
  userChanged(tx, userId, "roster");
}
