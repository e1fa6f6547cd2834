import type { Play } from "@flag-league/domain";

export type Pair = { mine: Play; theirs: Play; gapMs: number };

/** Two devices' plays of one type and team, one to one, nearest in time first. */
export function pairPlays(myPlays: readonly Play[], theirPlays: readonly Play[]): Pair[] {
  const candidates = myPlays.flatMap((mine) =>
    theirPlays
      .filter(({ type, teamId }) => type === mine.type && teamId === mine.teamId)
      .map((theirs) => ({
        mine,
        theirs,
        gapMs: Math.abs(Date.parse(mine.createdAt) - Date.parse(theirs.createdAt)),
      })),
  );
  const paired = new Set<Play>();
  const pairs: Pair[] = [];
  for (const pair of candidates.sort((a, b) => a.gapMs - b.gapMs)) {
    if (paired.has(pair.mine) || paired.has(pair.theirs)) continue;
    paired.add(pair.mine).add(pair.theirs);
    pairs.push(pair);
  }
  return pairs;
}
