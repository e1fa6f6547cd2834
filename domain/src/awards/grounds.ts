import * as z from "zod";
import { addUpStats, type RatedStats } from "../game/rating";
import { merit, tieBetween, tieBreak, type Contender, type Placing } from "./ranking";

const TOP_ROWS_KEPT = 3;
const NEIGHBOURS_KEPT = 2;

export const keptRow = merit.extend({
  userId: z.string(),
  rank: z.number(),
  isWinner: z.boolean(),
  /** What settled the order between this player and the winner, where their ratings were equal. */
  tie: tieBreak.nullable(),
});

/** Why an award went where it did. It holds no names, since a name can be erased. */
export type Grounds = {
  stats: RatedStats;
  /** The top of the list, and the rows around the winner. */
  rows: z.output<typeof keptRow>[];
  /** The awards whose holders rated higher than the winner, best first. */
  holders: { awardId: string; rating: number }[];
};

/** A slot's ranked list, and the players whom only an award kept off it. */
export type Field = {
  list: readonly Placing<Contender & RatedStats>[];
  holders: readonly { awardId: string; rating: number }[];
};

export function groundsOf(winnerId: string, { list, holders }: Field): Grounds | undefined {
  const place = list.findIndex(({ player }) => player.userId === winnerId);
  const winner = list[place]?.player;
  if (!winner) return undefined;
  const kept = list.filter((_, index) => index < TOP_ROWS_KEPT || Math.abs(index - place) <= NEIGHBOURS_KEPT);
  return {
    stats: addUpStats([winner]),
    rows: kept.map(({ player, rank }) => {
      const isWinner = player === winner;
      return keptRow.parse({ ...player, rank, isWinner, tie: isWinner ? null : tieBetween(player, winner) });
    }),
    holders: holders.filter(({ rating }) => rating > winner.rating).sort((a, b) => b.rating - a.rating),
  };
}
