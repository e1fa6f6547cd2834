import * as z from "zod";
import { STAT_NAMES, type RatedStats } from "../game/rating";
import { compareNames } from "../words";

export const MEASURES = ["rating", ...STAT_NAMES] as const;
export const measure = z.enum(MEASURES, `Leaders are ordered by one of: ${MEASURES.join(", ")}.`);
export type Measure = z.output<typeof measure>;

/** Best first. Players with the same figure share a rank, and are listed by rating and then name. */
export function rankLeaders<Row extends RatedStats & { userId: string; displayName: string }>(
  players: readonly Row[],
  by: Measure,
): { player: Row; rank: number }[] {
  const ordered = [...players].sort(
    (a, b) =>
      b[by] - a[by] ||
      b.rating - a.rating ||
      compareNames(a.displayName, b.displayName) ||
      compareNames(a.userId, b.userId),
  );
  let rank = 0;
  return ordered.map((player, index) => {
    if (player[by] !== ordered[index - 1]?.[by]) rank = index + 1;
    return { player, rank };
  });
}
