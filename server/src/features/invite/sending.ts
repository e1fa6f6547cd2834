import {
  conflict,
  forbidden,
  INVITE_CODE,
  INVITE_DAYS,
  INVITE_PHRASES,
  seasonClosed,
  type Actor,
  type SentInvite,
} from "@flag-league/domain";
import type { Selectable } from "kysely";
import type { Tx } from "../../platform/database/store";
import type { Db, Tables } from "../../platform/database/tables";
import { notify } from "../feed/news";
import { idTaken } from "../../platform/http/access";
import { newCode, newId } from "../../platform/ids";
import { requireRoom } from "../roster/roster-changes";
import { DAY_MS, shifted } from "../../platform/time";
import { holdsInvitedRole } from "./receiving";
import { describeScope, lockScope, requireInviter, type InviteScope } from "./scopes";

const withStatus = (invite: Selectable<Tables["invites"]>, now: string): SentInvite => ({
  ...invite,
  status: invite.acceptedBy ? "accepted" : invite.expiresAt <= now ? "expired" : "open",
});

const unacceptedInvites = (db: Db, { userId }: Actor, { kind, scopeId }: InviteScope) =>
  db
    .selectFrom("invites")
    .selectAll()
    .where("scopeId", "=", scopeId)
    .where("kind", "=", kind)
    .where("invitedBy", "=", userId)
    .where("acceptedBy", "is", null);

export async function sentInvites(
  db: Db,
  actor: Actor,
  scope: InviteScope,
  now: string,
): Promise<SentInvite[]> {
  await requireInviter(db, actor, scope);
  const invites = await unacceptedInvites(db, actor, scope).orderBy("expiresAt", "desc").execute();
  return invites.map((invite) => withStatus(invite, now));
}

export async function sendInvite(
  tx: Tx,
  actor: Actor,
  { id = newId(), targetEmail, ...scope }: InviteScope & { id?: string; targetEmail: string },
): Promise<SentInvite> {
  const { db, now } = tx;
  await requireInviter(db, actor, scope);
  await lockScope(tx, scope);
  const sameId = await db.selectFrom("invites").selectAll().where("id", "=", id).executeTakeFirst();
  if (sameId?.invitedBy === actor.userId) return withStatus(sameId, now);
  if (sameId) throw idTaken();
  const { scopeName, closed } = await describeScope(db, scope);
  if (closed) throw seasonClosed();

  const earlier = await unacceptedInvites(db, actor, scope).where("targetEmail", "=", targetEmail).execute();
  const stillOpen = earlier.find(({ expiresAt }) => expiresAt > now);
  if (stillOpen) return withStatus(stillOpen, now);
  const addressee = await db
    .selectFrom("users")
    .select("id")
    .where("email", "=", targetEmail)
    .executeTakeFirst();
  if (addressee && (await holdsInvitedRole(db, addressee.id, scope))) {
    throw conflict("already_joined", `That person has already joined ${scopeName}.`, {
      field: "targetEmail",
    });
  }
  if (scope.kind === "player") await requireRoom(db, scope.scopeId);

  const expiresAt = shifted(now, INVITE_DAYS * DAY_MS);
  const invite = {
    id,
    ...scope,
    targetEmail,
    code: newCode(INVITE_CODE),
    invitedBy: actor.userId,
    acceptedBy: null,
    acceptedAt: null,
    expiresAt,
  };
  await db.insertInto("invites").values(invite).execute();
  if (addressee) {
    const text = `invited you to ${INVITE_PHRASES[scope.kind]} ${scopeName}.`;
    await notify(tx, [addressee.id], {
      type: "invite",
      subjectId: actor.userId,
      text,
      refKind: "invite",
      refId: id,
    });
  }
  return withStatus(invite, now);
}

export async function withdrawInvite({ db }: Tx, actor: Actor, id: string): Promise<void> {
  const invite = await db.selectFrom("invites").selectAll().where("id", "=", id).executeTakeFirst();
  if (!invite) return;
  if (invite.invitedBy !== actor.userId)
    throw forbidden("Only the person who made an invite can withdraw it.");
  if (invite.acceptedBy) throw conflict("invite_used", "This invite has already been accepted.");
  await db.deleteFrom("invites").where("id", "=", id).where("acceptedBy", "is", null).execute();
}
