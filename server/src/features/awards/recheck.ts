import { groupBy, recheckAward, type ChosenFrom } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { flag } from "../../platform/database/tables";
import { seasonChanged, type SeasonRef } from "../../platform/live/publish";
import { playerSums } from "../stats/player-sums";

/**
 * Brings up to date the flags of the awards that rest on these match days, the season's included. A reopened
 * game still counts here, so that reopening alone flags nothing.
 */
export async function recheckAwards(
  tx: Tx,
  season: SeasonRef,
  matchDayIds: readonly string[],
): Promise<void> {
  const [{ db }, { seasonId, leagueId }] = [tx, season];
  // Locked, so that two games corrected at once are both counted by whichever finishes last.
  await tx.lock("league", leagueId);
  const awards = await db
    .selectFrom("awards")
    .selectAll()
    .where("seasonId", "=", seasonId)
    .where("revokedAt", "is", null)
    .where((eb) => eb.or([eb("matchDayId", "is", null), eb("matchDayId", "in", matchDayIds)]))
    .execute();

  for (const [matchDayId, inScope] of groupBy(awards, (award) => award.matchDayId)) {
    const contenders = await playerSums(db, { seasonId, matchDayId, withReopened: true });
    for (const award of inScope) {
      const checked = recheckAward(
        { ...award, chosenFrom: JSON.parse(award.chosenFrom) as ChosenFrom },
        contenders,
      );
      const [ratingNow, leaderChanged] = [checked.ratingNow, flag(checked.leaderChanged)];
      if (ratingNow === award.ratingNow && leaderChanged === award.leaderChanged) continue;
      await db.updateTable("awards").set({ ratingNow, leaderChanged }).where("id", "=", award.id).execute();
      seasonChanged(tx, season, "awards");
    }
  }
}
