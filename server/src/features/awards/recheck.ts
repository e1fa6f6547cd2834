import { groupBy, recheckAward, type AwardChange, type Occasion } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { anyOf } from "../../platform/database/tables";
import { seasonChanged, type SeasonRef } from "../../platform/live/publish";
import { eligibilityIn } from "./categories";
import { contendersIn } from "./contenders";
import { parseList, selectAwards, selectStanding } from "./history";
import { personFinder } from "./records";

/**
 * Brings up to date the flags of an unclosed season's awards: all, or those of these match days, where null is
 * the season. A reopened game still counts here, so that reopening alone flags nothing. The league must be locked.
 */
export async function reflagAwards(
  tx: Tx,
  season: SeasonRef,
  occasion: Occasion,
  scopes?: readonly (string | null)[],
): Promise<void> {
  const [{ db }, { seasonId }] = [tx, season];
  const standing = selectStanding(db, seasonId).select(["rating", "chosenFrom", "changes"]);
  const rows = await (
    scopes
      ? standing.where(
          (eb) => eb.fn.coalesce("matchDayId", "awards.seasonId"),
          "in",
          anyOf(scopes.map((matchDayId) => matchDayId ?? seasonId)),
        )
      : standing
  ).execute();
  if (rows.length === 0) return;

  const toCheck = rows.map((row) => ({
    ...row,
    chosenFrom: parseList(row.chosenFrom),
    changes: JSON.parse(row.changes) as AwardChange[],
  }));
  const personOf = await personFinder(
    db,
    toCheck
      .flatMap(({ chosenFrom, changes }) => [chosenFrom, ...changes])
      .flatMap(({ leaderIds }) => leaderIds ?? []),
  );
  const awards = await selectAwards(db, seasonId).execute();
  const eligibility = await eligibilityIn(db, { seasonId, closedAt: null });

  for (const [matchDayId, inScope] of groupBy(toCheck, (award) => award.matchDayId)) {
    const contenders = await contendersIn(db, { seasonId, matchDayId, withReopened: true }, eligibility);
    for (const award of inScope) {
      const changes = JSON.stringify(recheckAward(award, { contenders, awards, personOf }, occasion));
      if (changes === JSON.stringify(award.changes)) continue;
      await db.updateTable("awards").set({ changes }).where("id", "=", award.id).execute();
      seasonChanged(tx, season, "awards");
    }
  }
}
