import { conflict, type Actor, type InviteKind, type SeasonStage } from "@flag-league/domain";
import type { Updateable } from "kysely";
import type { Tx } from "../../platform/database/store";
import type { Db, Tables } from "../../platform/database/tables";
import { requireCoach } from "../../platform/http/access";
import { seasonChanged, teamChanged, userChanged } from "../../platform/live/publish";
import { refereesOf } from "../referee/referees";
import { rosterOf } from "../roster/teams";
import { requireUnclosed, seasonForAdmin, seasonRow } from "../season/seasons";
import { inviteWhere, type InviteRow } from "./invite-rows";

/** A player is invited to a team; a team or a referee, to a season. */
export type InviteScope = { kind: InviteKind; scopeId: string };

export async function requireInviter(db: Db, actor: Actor, { kind, scopeId }: InviteScope): Promise<void> {
  if (kind === "player") requireCoach(actor, scopeId);
  else await seasonForAdmin(db, actor, scopeId);
}

export function requireInviting(kind: InviteKind, status: SeasonStage): void {
  requireUnclosed({ status });
  if (kind === "team" && status === "active")
    throw conflict("registration_closed", "The season has started, so no more teams can ask to join.");
}

export async function holdsInvitedRole(
  db: Db,
  userId: string,
  { kind, scopeId }: InviteScope,
): Promise<boolean> {
  if (kind === "team") return false;
  const holders = kind === "player" ? await rosterOf(db, scopeId) : await refereesOf(db, scopeId);
  return holders.some((holder) => holder.userId === userId);
}

export const lockScope = async ({ db, lock }: Tx, { kind, scopeId }: InviteScope): Promise<void> =>
  kind === "player" ? lock("team", scopeId) : lock("league", (await seasonRow(db, scopeId)).leagueId);

/** The invite as it stands once its team or league is locked. */
export async function lockInvite(
  tx: Tx,
  column: "id" | "code",
  value: string,
): Promise<InviteRow | undefined> {
  const invite = await inviteWhere(tx, column, value);
  if (invite) await lockScope(tx, invite);
  return invite && inviteWhere(tx, column, value);
}

/** Tells those who could have made the invite, and its addressee. */
export async function inviteChanged(tx: Tx, { kind, scopeId, addresseeId }: InviteRow): Promise<void> {
  if (kind === "player") teamChanged(tx, scopeId, "invites");
  else seasonChanged(tx, await seasonRow(tx.db, scopeId), "invites");
  if (addresseeId) userChanged(tx, addresseeId, "invites");
}

export async function changeInvite(
  tx: Tx,
  invite: InviteRow,
  change: Updateable<Tables["invites"]>,
): Promise<void> {
  await tx.db.updateTable("invites").set(change).where("id", "=", invite.id).execute();
  await inviteChanged(tx, invite);
}
