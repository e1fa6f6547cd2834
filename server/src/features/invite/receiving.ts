import { conflict, Refusal, type Endpoints, type ReceivedInvite, type ReplyOf } from "@flag-league/domain";
import { profileOf } from "../account/profile";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { WrongGuess } from "../../platform/http/throttles";
import { leagueRow } from "../league/leagues";
import { addToRoster } from "../roster/roster-changes";
import { rosterOf } from "../roster/teams";
import { addReferee, refereesOf } from "../referee/referees";
import { requireUnclosed, seasonRow } from "../season/seasons";
import { describeScope, lockScope, type InviteScope } from "./scopes";

/** How long a used team invite still tells the join code, which may be replaced to shut its holder out. */
const REPEAT_WINDOW_MS = 5 * 60_000;
const BESIDE_CODE = { field: "code" };

export async function holdsInvitedRole(
  db: Db,
  userId: string,
  { kind, scopeId }: InviteScope,
): Promise<boolean> {
  if (kind === "team") return false;
  const holders = kind === "player" ? await rosterOf(db, scopeId) : await refereesOf(db, scopeId);
  return holders.some((holder) => holder.userId === userId);
}

export async function receivedInvites(
  db: Db,
  userId: string,
  email: string,
  now: string,
): Promise<ReceivedInvite[]> {
  const invites = await db
    .selectFrom("invites")
    .innerJoin("users", "users.id", "invites.invitedBy")
    .select(["invites.id", "kind", "scopeId", "expiresAt", "displayName as inviterName"])
    .where("targetEmail", "=", email)
    .where("acceptedBy", "is", null)
    .where("expiresAt", ">", now)
    .orderBy("expiresAt", "desc")
    .limit(20)
    .execute();
  const received = [];
  for (const invite of invites) {
    const { scopeName, closed } = await describeScope(db, invite);
    if (!closed && !(await holdsInvitedRole(db, userId, invite))) received.push({ ...invite, scopeName });
  }
  return received;
}

async function takeRole(tx: Tx, userId: string, { kind, scopeId }: InviteScope): Promise<void> {
  if (kind === "player") return addToRoster(tx, scopeId, userId);
  const season = await seasonRow(tx.db, scopeId);
  requireUnclosed(season);
  if (kind === "referee") await addReferee(tx, season, userId);
}

export async function redeemInvite(
  tx: Tx,
  userId: string,
  code: string,
): Promise<ReplyOf<Endpoints["redeemInvite"]>> {
  const { db, now } = tx;
  const withCode = db.selectFrom("invites").selectAll().where("code", "=", code);
  const scope = await withCode.executeTakeFirst();
  if (scope) await lockScope(tx, scope);
  const invite = await withCode.executeTakeFirst();
  if (!invite)
    throw new WrongGuess(
      404,
      "unknown_code",
      "No invite has that code. It may have been withdrawn.",
      BESIDE_CODE,
    );
  const { kind, scopeId, targetEmail } = invite;
  if (targetEmail !== (await profileOf(db, userId)).email) {
    const message =
      "This invite is for another email address. Sign in with that one, or ask for a new invite.";
    throw new Refusal(403, "wrong_address", message, BESIDE_CODE);
  }

  if (invite.acceptedBy) {
    // A repeat after a lost reply is answered again, but gives back nothing that was taken away since.
    const justNow =
      kind === "team" && Date.parse(now) - Date.parse(invite.acceptedAt ?? "") < REPEAT_WINDOW_MS;
    const isRepeat = justNow || (await holdsInvitedRole(db, userId, invite));
    if (!isRepeat) throw conflict("invite_used", "This invite has already been used.", BESIDE_CODE);
  } else {
    if (invite.expiresAt <= now)
      throw conflict("invite_expired", "This invite has expired. Ask for a new one.", BESIDE_CODE);
    await takeRole(tx, userId, invite);
    // Any other invite to the same place is spent too, or it would undo a later removal.
    await db
      .updateTable("invites")
      .set({ acceptedBy: userId, acceptedAt: now })
      .where((eb) => eb.and({ kind, scopeId, targetEmail }))
      .where("acceptedBy", "is", null)
      .execute();
  }

  const { scopeName } = await describeScope(db, invite);
  if (kind !== "team") return { kind, scopeId, scopeName };
  const { joinCode } = await leagueRow(db, (await seasonRow(db, scopeId)).leagueId);
  return { kind, scopeId, scopeName, joinCode };
}
