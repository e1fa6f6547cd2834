import {
  conflict,
  Refusal,
  type Actor,
  type Endpoints,
  type ReceivedInvite,
  type ReplyOf,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found, requireCoach } from "../../platform/http/access";
import { WrongGuess } from "../../platform/http/throttles";
import { admitToRoster } from "../identity/joining";
import { addReferee } from "../referee/referees";
import { askToJoin, requireMayAsk } from "../registration/asking";
import { seasonRow } from "../season/seasons";
import { inviteWhere, isUnderWay, readInvites, selectInvites, type InviteRow } from "./invite-rows";
import { changeInvite, holdsInvitedRole, inviteChanged, lockInvite, requireInviting } from "./scopes";

const INVITES_ON_HOME = 20;
const BESIDE_CODE = { field: "code" };

export async function invitesOf(db: Db, userId: string, now: string): Promise<ReceivedInvite[]> {
  const unanswered = selectInvites(db)
    .where("addressee.id", "=", userId)
    .where("outcome", "is", null)
    .limit(INVITES_ON_HOME);
  return (await readInvites(unanswered, now)).filter(isUnderWay);
}

export async function receivedInvite(
  at: { db: Db; now: string },
  userId: string,
  { id = "", code }: { id?: string; code?: string },
): Promise<ReceivedInvite | null> {
  const invite = await inviteWhere(at, code ? "code" : "id", code ?? id);
  return invite?.addresseeId === userId ? invite : null;
}

function requireAddressee(invite: InviteRow, userId: string): void {
  if (invite.addresseeId === userId) return;
  const message = "This invite is for another email address. Sign in with that one, or ask for a new invite.";
  throw new Refusal(403, "wrong_address", message, BESIDE_CODE);
}

const unknownCode = (): Refusal =>
  new WrongGuess(404, "unknown_code", "No invite has that code. It may have been withdrawn.", BESIDE_CODE);

function requireUnderWay({ kind, status, seasonStatus }: InviteRow): void {
  if (status === "withdrawn") throw unknownCode();
  if (status === "accepted") throw conflict("invite_used", "This invite has already been used.", BESIDE_CODE);
  if (status === "declined")
    throw conflict("invite_declined", "You declined this invite. Ask for a new one.", BESIDE_CODE);
  if (status === "expired")
    throw conflict("invite_expired", "This invite has expired. Ask for a new one.", BESIDE_CODE);
  if (seasonStatus) requireInviting(kind, seasonStatus);
}

async function accept(tx: Tx, userId: string, invite: InviteRow): Promise<void> {
  const { kind, scopeId, targetEmail } = invite;
  if (kind === "player") await admitToRoster(tx, scopeId, userId, invite.sameAs);
  if (kind === "referee") await addReferee(tx, await seasonRow(tx.db, scopeId), userId);
  const acceptance = { acceptedBy: userId, acceptedAt: tx.now };
  // A team's invite is spent only when the team asks to join.
  if (kind === "team") return changeInvite(tx, invite, acceptance);
  // Any other invite to the same place is spent too, or it would undo a later removal.
  await tx.db
    .updateTable("invites")
    .set({ ...acceptance, outcome: "accepted" })
    .where((eb) => eb.and({ kind, scopeId, targetEmail, outcome: null }))
    .execute();
  await inviteChanged(tx, invite);
}

export async function redeemInvite(
  tx: Tx,
  userId: string,
  code: string,
): Promise<ReplyOf<Endpoints["redeemInvite"]>> {
  const invite = await lockInvite(tx, "code", code);
  if (!invite || invite.status === "withdrawn") throw unknownCode();
  requireAddressee(invite, userId);
  // A repeat after a lost reply is answered again, but gives back nothing that was taken away since.
  const isRepeat = invite.status === "accepted" && (await holdsInvitedRole(tx.db, userId, invite));
  if (!isRepeat) requireUnderWay(invite);
  if (invite.status === "open") await accept(tx, userId, invite);
  const { joinCode, ...accepted } = found(await inviteWhere(tx, "code", code), "invite");
  return { ...accepted, joinCode: joinCode ?? undefined };
}

export async function declineInvite(tx: Tx, userId: string, id: string): Promise<void> {
  const invite = found(await lockInvite(tx, "id", id), "invite");
  requireAddressee(invite, userId);
  if (invite.status === "accepted") requireUnderWay(invite);
  if (isUnderWay(invite)) await changeInvite(tx, invite, { outcome: "declined" });
}

export async function enterInvitedTeam(
  tx: Tx,
  actor: Actor,
  id: string,
  teamId: string,
): Promise<ReceivedInvite> {
  const invite = found(await lockInvite(tx, "id", id), "invite");
  requireAddressee(invite, actor.userId);
  requireCoach(actor, teamId);
  if (invite.status === "accepted" && invite.teamId === teamId) return invite;
  requireUnderWay(invite);
  if (invite.status === "open") throw conflict("not_accepted", "Accept a team’s invite with its code first.");

  await changeInvite(tx, invite, { teamId });
  const season = await seasonRow(tx.db, invite.scopeId);
  if (invite.beforeRegistration) await requireMayAsk(tx, season, teamId);
  else await askToJoin(tx, season, { teamId, requestedBy: actor.userId });
  return found(await inviteWhere(tx, "id", id), "invite");
}
