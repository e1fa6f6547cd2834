import { groupBy, sumOf } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { countedLines } from "../stats/player-sums";
import { parseList, selectStanding } from "./history";
import { idsOfPerson } from "./records";

/**
 * The match days, with null for the season, whose awards a change to these players alone could affect. An award
 * with no changes is safe unless one of them won it, topped its list, or now rates as high as its winner.
 */
export async function scopesWithinReach(
  db: Db,
  seasonId: string,
  userIds: readonly string[],
): Promise<(string | null)[]> {
  const lines = await countedLines(db, { seasonId, userIds, withReopened: true })
    .select(["userId", "matchDayId", "rating"])
    .execute();
  const byDay = groupBy(lines, ({ matchDayId }) => matchDayId);
  const ratingIn = (matchDayId: string | null, userId: string) =>
    sumOf(matchDayId ? (byDay.get(matchDayId) ?? []) : lines, (line) =>
      line.userId === userId ? line.rating : 0,
    );
  const theirIds = new Set<string>();
  for (const userId of userIds) for (const id of await idsOfPerson(db, userId)) theirIds.add(id);

  const standing = await selectStanding(db, seasonId).select(["rating", "chosenFrom", "changes"]).execute();
  return standing
    .filter(
      (award) =>
        award.changes !== "[]" ||
        [award.userId, ...parseList(award.chosenFrom).leaderIds].some((id) => theirIds.has(id)) ||
        userIds.some((userId) => ratingIn(award.matchDayId, userId) >= award.rating),
    )
    .map(({ matchDayId }) => matchDayId);
}
