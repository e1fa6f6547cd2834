import {
  badInput,
  conflict,
  INVITE_CODE,
  INVITE_PHRASES,
  type Actor,
  type Endpoints,
  type ParsedInputOf,
  type SentInvite,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found, idTaken } from "../../platform/http/access";
import { newCode, newId } from "../../platform/ids";
import { shifted } from "../../platform/time";
import { notify } from "../feed/news";
import { requireListedPlayer } from "../roster/listed-players";
import { requireRoom } from "../roster/roster-changes";
import { seasonRow } from "../season/seasons";
import { forgetOldInvites, isFlooded, requireAllowance } from "./allowance";
import {
  INVITE_LIFE_MS,
  inviteWhere,
  isUnderWay,
  readInvites,
  selectInvites,
  type InviteRow,
} from "./invite-rows";
import {
  changeInvite,
  holdsInvitedRole,
  inviteChanged,
  lockInvite,
  lockScope,
  requireInviter,
  requireInviting,
  type InviteScope,
} from "./scopes";

type Wanted = ParsedInputOf<Endpoints["sendInvite"]>["body"];

const invitesTo = (db: Db, { kind, scopeId }: InviteScope) =>
  selectInvites(db).where("scopeId", "=", scopeId).where("kind", "=", kind);

/** Those under way, and an address's latest if it expired or was declined. */
export async function sentInvites(
  db: Db,
  actor: Actor,
  scope: InviteScope,
  now: string,
): Promise<SentInvite[]> {
  await requireInviter(db, actor, scope);
  const invites = await readInvites(invitesTo(db, scope), now);
  const latest = new Map([...invites].reverse().map((invite) => [invite.targetEmail, invite]));
  return invites.filter(
    (invite) =>
      isUnderWay(invite) ||
      (latest.get(invite.targetEmail) === invite && ["expired", "declined"].includes(invite.status)),
  );
}

/** Refuses an invite that its addressee could not take up. */
async function requirePlace(db: Db, wanted: Wanted): Promise<void> {
  const { kind, scopeId, targetEmail, sameAs } = wanted;
  if (sameAs && kind !== "player")
    throw badInput("bad_input", "Only a player’s invite can have sameAs.", "sameAs");
  // The listed player's own place is handed over.
  if (sameAs) return void (await requireListedPlayer(db, scopeId, sameAs));
  const addressee = await db
    .selectFrom("users")
    .select("id")
    .where("email", "=", targetEmail)
    .executeTakeFirst();
  const season = kind === "player" ? undefined : await seasonRow(db, scopeId);
  if (season) requireInviting(kind, season.status);
  if (addressee && (await holdsInvitedRole(db, addressee.id, wanted))) {
    const role = season ? "one of this season’s referees" : "on this team’s roster";
    throw conflict("already_joined", `That person is already ${role}.`, { field: "targetEmail" });
  }
  if (kind === "player") await requireRoom(db, scopeId);
}

async function announce(tx: Tx, invite: InviteRow): Promise<void> {
  const { id, kind, scopeName, invitedBy, leagueId, addresseeId, targetEmail } = invite;
  await inviteChanged(tx, invite);
  if (!addresseeId || (await isFlooded(tx, targetEmail))) return;
  await notify(tx, [addresseeId], {
    type: "invite",
    subjectId: invitedBy,
    text: `invited you to ${INVITE_PHRASES[kind]} ${scopeName}.`,
    refKind: "invite",
    refId: id,
    leagueId,
  });
}

export async function sendInvite(tx: Tx, actor: Actor, wanted: Wanted): Promise<SentInvite> {
  const { db, now } = tx;
  const { id = newId(), kind, scopeId, targetEmail, sameAs = null } = wanted;
  const invitedBy = actor.userId;
  await requireInviter(db, actor, wanted);
  await lockScope(tx, wanted);

  const sameId = await lockInvite(tx, "id", id);
  if (sameId && sameId.invitedBy !== invitedBy) throw idTaken();
  const isRepeat = sameId?.kind === kind && sameId.scopeId === scopeId && sameId.targetEmail === targetEmail;
  if (isRepeat && !isUnderWay(sameId)) return sameId;
  // Sent again with a corrected address: the mistaken invite gives up its id, and its code stops working.
  if (sameId && !isRepeat)
    await changeInvite(tx, sameId, { id: newId(), outcome: sameId.outcome ?? "withdrawn" });

  const earlier = await readInvites(invitesTo(db, wanted).where("targetEmail", "=", targetEmail), now);
  const underWay = earlier.find(isUnderWay);
  if (underWay?.sameAs === sameAs) return underWay;
  await requirePlace(db, wanted);
  if (underWay) {
    await changeInvite(tx, underWay, { sameAs });
    return found(await inviteWhere(tx, "id", underWay.id), "invite");
  }

  await requireAllowance(tx, { invitedBy, targetEmail, scopeId });
  await forgetOldInvites(tx, invitedBy);
  const [code, expiresAt] = [newCode(INVITE_CODE), shifted(now, INVITE_LIFE_MS)];
  await db
    .insertInto("invites")
    .values({ id, kind, scopeId, targetEmail, sameAs, code, invitedBy, expiresAt })
    .execute();
  const invite = found(await inviteWhere(tx, "id", id), "invite");
  await announce(tx, invite);
  return invite;
}

export async function withdrawInvite(tx: Tx, actor: Actor, id: string): Promise<void> {
  const invite = await lockInvite(tx, "id", id);
  if (!invite) return;
  await requireInviter(tx.db, actor, invite);
  if (invite.status === "accepted") throw conflict("invite_used", "This invite has already been accepted.");
  await changeInvite(tx, invite, { outcome: "withdrawn" });
}
