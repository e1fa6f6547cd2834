import { FORMER_PLAYER } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { endSpell, type Member } from "./entries";
import { requireOwnRecord } from "./listed-players";
import { rosterChanged } from "./roster-news";
import type { PlayerRow } from "./teams";

/** The teams' part in erasing anyone: they leave every roster, and the records joined to them lose their names. */
export async function eraseFromTeams(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  await tx.lock("user", userId);
  const teams = await db
    .selectFrom("rosterEntries")
    .select("teamId")
    .where("userId", "=", userId)
    .union(db.selectFrom("rosterRequests").select("teamId").where("userId", "=", userId))
    .execute();
  const teamIds = teams.map(({ teamId }) => teamId);
  await tx.lock("team", teamIds);

  await db.deleteFrom("rosterRequests").where("userId", "=", userId).execute();
  await db.updateTable("users").set({ displayName: FORMER_PLAYER }).where("sameAs", "=", userId).execute();
  for (const teamId of teamIds) {
    await endSpell(tx, { teamId, userId });
    await rosterChanged(tx, teamId, ["results", "awards", "feed"]);
  }
}

export async function eraseListedPlayer(tx: Tx, player: PlayerRow & Member): Promise<void> {
  if (player.deletedAt) return;
  requireOwnRecord(player);
  await eraseFromTeams(tx, player.userId);
  await tx.db
    .updateTable("users")
    .set({ displayName: FORMER_PLAYER, deletedAt: tx.now })
    .where("id", "=", player.userId)
    .execute();
}
