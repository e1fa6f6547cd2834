import * as z from "zod";
import type { Gender } from "../account/api";
import type { Category } from "../season/category";
import { compareNames } from "../words";

export const tieBreak = z.enum(["gamesPresent", "firstPlay", "level"]);
export type TieBreak = z.output<typeof tieBreak>;

/** What orders a list. The first play is the earliest tap in the earliest game where a play names the player. */
export const merit = z.object({
  rating: z.number(),
  gamesPresent: z.number(),
  firstKickoffAt: z.string().nullable(),
  firstPlayAt: z.string().nullable(),
});
export type Merit = z.output<typeof merit>;

/** A player's sums over the final games of a match day or a season. */
export type Contender = Merit & {
  userId: string;
  displayName: string;
  /** As it was fixed for the season. */
  gender: Gender;
  deleted: boolean;
  /** Nobody has said yet who this was, and it may be someone who holds an award. */
  walkOn: boolean;
};

export type Placing<Row = Contender> = {
  player: Row;
  rank: number;
  /** What settled the order against the row above and the row below, where the ratings are equal. */
  tieAbove: TieBreak | null;
  tieBelow: TieBreak | null;
};

export const fitsCategory = (gender: Gender, category: Category, leagueCategory: Category): boolean =>
  category === "mixed" ? leagueCategory === "mixed" : gender === category;

function earlierFirst(a: string | null, b: string | null): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}

const compareFirstPlays = (a: Merit, b: Merit): number =>
  earlierFirst(a.firstKickoffAt, b.firstKickoffAt) || earlierFirst(a.firstPlayAt, b.firstPlayAt);

export function tieBetween(a: Merit | undefined, b: Merit | undefined): TieBreak | null {
  if (!a || !b || a.rating !== b.rating) return null;
  if (a.gamesPresent !== b.gamesPresent) return "gamesPresent";
  return compareFirstPlays(a, b) === 0 ? "level" : "firstPlay";
}

/** By rating, then games present, then the earlier first play. Players still level share a rank. */
export function rankContenders<Row extends Contender>(contenders: readonly Row[]): Placing<Row>[] {
  const ordered = [...contenders].sort(
    (a, b) =>
      b.rating - a.rating ||
      b.gamesPresent - a.gamesPresent ||
      compareFirstPlays(a, b) ||
      compareNames(a.displayName, b.displayName) ||
      compareNames(a.userId, b.userId),
  );
  let rank = 0;
  return ordered.map((row, index) => {
    const tieAbove = tieBetween(ordered[index - 1], row);
    if (tieAbove !== "level") rank = index + 1;
    return { player: row, rank, tieAbove, tieBelow: tieBetween(row, ordered[index + 1]) };
  });
}

export const placingOf = <Row extends Contender>(
  list: readonly Placing<Row>[],
  userId: string,
): Placing<Row> | undefined => list.find(({ player }) => player.userId === userId);

export type ListRules = { category: Category; leagueCategory: Category; holderIds: ReadonlySet<string> };

/** The list for one slot, and how many players the one-award rule and the category keep off it. */
export function mvpListOf<Row extends Contender>(
  contenders: readonly Row[],
  { category, leagueCategory, holderIds }: ListRules,
): { candidates: Placing<Row>[]; holdersLeftOut: number; categoryLeftOut: number } {
  const known = contenders.filter(({ deleted, walkOn }) => !deleted && !walkOn);
  const fitting = known.filter(({ gender }) => fitsCategory(gender, category, leagueCategory));
  const free = fitting.filter(({ userId }) => !holderIds.has(userId));
  return {
    candidates: rankContenders(free),
    holdersLeftOut: fitting.length - free.length,
    categoryLeftOut: known.length - fitting.length,
  };
}
