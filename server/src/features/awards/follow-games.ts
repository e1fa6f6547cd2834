import type { BatchStep, Sheet } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { SeasonRef } from "../../platform/live/publish";
import { retotalSeason } from "../stats/player-sums";
import { fixCategories } from "./categories";
import { reflagAwards } from "./recheck";

type Recorded = { before: Sheet; after: Sheet; steps: readonly BatchStep[]; countedForAwards: boolean };

/** What a saved batch means for categories, season totals and flags. For a plain play, it reads nothing. */
export async function awardsFollowBatch(
  tx: Tx,
  { before, after, steps, countedForAwards }: Recorded,
): Promise<void> {
  const counts = countedForAwards || steps.some((step) => step.after.state === "final");
  // Locked, so that two games corrected at once are both counted by whichever finishes last.
  if (counts) await tx.lock("league", after.leagueId);
  if (steps.some(({ action }) => action.kind === "attendance")) await fixCategories(tx, { gameId: after.id });
  if (before.state === "final" || after.state === "final") {
    const userIds = new Set([...before.attendance, ...after.attendance].map(({ userId }) => userId));
    await retotalSeason(tx, after.seasonId, [...userIds]);
  }
  const cause = countedForAwards ? "correction" : "gamesAdded";
  if (counts) await reflagAwards(tx, after, { cause }, [null, after.matchDayId]);
}

/** For games that have started and were given another kickoff, or moved between these match days. */
export async function awardsFollowMoves(
  tx: Tx,
  season: SeasonRef,
  matchDayIds: readonly string[],
): Promise<void> {
  await tx.lock("league", season.leagueId);
  await retotalSeason(tx, season.seasonId);
  await reflagAwards(tx, season, { cause: "rescheduled" }, [null, ...matchDayIds]);
}
