import * as z from "zod";
import type { Gender } from "../account/api";
import type { Category } from "../league/api";
import { compareNames } from "../words";

export const tieBreak = z.enum(["gamesPresent", "firstPlay", "level"]);
export type TieBreak = z.output<typeof tieBreak>;

/** A player's sums over the final games of a match day or a season. */
export type Contender = {
  userId: string;
  displayName: string;
  gender: Gender;
  deleted: boolean;
  rating: number;
  gamesPresent: number;
  firstPlayAt: string | null;
};

export type Placing = {
  rank: number;
  /** What settled the order against the row above and the row below, where the ratings are equal. */
  tieAbove: TieBreak | null;
  tieBelow: TieBreak | null;
};

export function fitsCategory(
  player: Pick<Contender, "gender" | "deleted">,
  category: Category,
  leagueCategory: Category,
): boolean {
  if (player.deleted) return false;
  return category === "mixed" ? leagueCategory === "mixed" : player.gender === category;
}

function compareFirstPlays(a: string | null, b: string | null): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}

function tieBetween(a: Contender | undefined, b: Contender | undefined): TieBreak | null {
  if (!a || !b || a.rating !== b.rating) return null;
  if (a.gamesPresent !== b.gamesPresent) return "gamesPresent";
  return a.firstPlayAt === b.firstPlayAt ? "level" : "firstPlay";
}

/** By rating, then games present, then the earlier first play. Players still level share a rank. */
export function rankContenders<Row extends Contender>(contenders: readonly Row[]): (Row & Placing)[] {
  const ordered = [...contenders].sort(
    (a, b) =>
      b.rating - a.rating ||
      b.gamesPresent - a.gamesPresent ||
      compareFirstPlays(a.firstPlayAt, b.firstPlayAt) ||
      compareNames(a.displayName, b.displayName) ||
      compareNames(a.userId, b.userId),
  );
  let rank = 0;
  return ordered.map((row, index) => {
    const tieAbove = tieBetween(ordered[index - 1], row);
    if (tieAbove !== "level") rank = index + 1;
    return Object.assign({}, row, { rank, tieAbove, tieBelow: tieBetween(row, ordered[index + 1]) });
  });
}

export type ListRules = { category: Category; leagueCategory: Category; holderIds: ReadonlySet<string> };

/** The list for one slot, and how many players the one-award rule keeps off it. */
export function mvpListOf<Row extends Contender>(
  contenders: readonly Row[],
  { category, leagueCategory, holderIds }: ListRules,
): { candidates: (Row & Placing)[]; holdersLeftOut: number } {
  const fitting = contenders.filter((player) => fitsCategory(player, category, leagueCategory));
  const free = fitting.filter(({ userId }) => !holderIds.has(userId));
  return { candidates: rankContenders(free), holdersLeftOut: fitting.length - free.length };
}
