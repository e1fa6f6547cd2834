import type { Actor, InviteKind } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { requireCoach } from "../../platform/http/access";
import { teamRow } from "../roster/teams";
import { seasonForAdmin, seasonRow } from "../season/seasons";

/** A player is invited to a team; a team or a referee, to a season. */
export type InviteScope = { kind: InviteKind; scopeId: string };

export async function requireInviter(db: Db, actor: Actor, { kind, scopeId }: InviteScope): Promise<void> {
  if (kind === "player") requireCoach(actor, scopeId);
  else await seasonForAdmin(db, actor, scopeId);
}

export async function describeScope(
  db: Db,
  { kind, scopeId }: InviteScope,
): Promise<{ scopeName: string; closed: boolean }> {
  if (kind === "player") return { scopeName: (await teamRow(db, scopeId)).name, closed: false };
  const { leagueName, status } = await seasonRow(db, scopeId);
  return { scopeName: leagueName, closed: status === "closed" };
}

export const lockScope = async ({ db, lock }: Tx, { kind, scopeId }: InviteScope): Promise<void> =>
  kind === "player" ? lock("team", scopeId) : lock("league", (await seasonRow(db, scopeId)).leagueId);
