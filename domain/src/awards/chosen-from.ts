import type { RatedStats } from "../game/rating";
import type { Category } from "../season/category";
import { groundsOf, type Field, type Grounds } from "./grounds";
import type { SlotFacts } from "./one-award-rule";
import { fitsCategory, rankContenders, type Contender } from "./ranking";

/** Who could be listed when an award was given, so that later awards and erased accounts change nothing. */
type ListTerms = {
  leagueCategory: Category;
  heldAwardIds: string[];
  /** Players who were on the list, or off it, whatever their category for the season says. */
  listedIds: string[];
  leftOutIds: string[];
  /** Version 0.1.0 took the earliest tap as the first play, whichever game kicked off first. */
  byTapTime?: true;
};

export type ChosenFrom = ListTerms & {
  listed: number;
  leaderIds: string[];
  /** The ids that the winner was checked in under. They say whose award it is when a join is undone. */
  playedAs: string[];
  /** Version 0.1.0 kept none. */
  grounds?: Grounds;
};

export type GivenAward = { userId: string; category: Category; rating: number; chosenFrom: ChosenFrom };

export type CountedContender = Contender & RatedStats & { firstTapAt: string | null };

/** An award's scope as it now stands. */
export type Recount = {
  contenders: readonly CountedContender[];
  /** The season's awards, with the players that they now belong to. */
  awards: readonly { id: string; userId: string }[];
  personOf(userId: string): string;
};

export function fieldOf(
  category: Category,
  terms: ListTerms,
  { contenders, awards }: Omit<Recount, "personOf">,
): Field {
  const held = new Set(terms.heldAwardIds);
  const awardOf = new Map(awards.filter(({ id }) => held.has(id)).map(({ id, userId }) => [userId, id]));
  const fitting = contenders.filter(
    ({ userId, gender, walkOn }) =>
      terms.listedIds.includes(userId) ||
      (!walkOn && !terms.leftOutIds.includes(userId) && fitsCategory(gender, category, terms.leagueCategory)),
  );
  const free = fitting.filter(({ userId }) => !awardOf.has(userId));
  const byTapTime = (player: CountedContender) => ({
    ...player,
    firstKickoffAt: null,
    firstPlayAt: player.firstTapAt,
  });
  return {
    list: rankContenders(terms.byTapTime ? free.map(byTapTime) : free),
    holders: fitting.flatMap(({ userId, rating }) => {
      const awardId = awardOf.get(userId);
      return awardId ? { awardId, rating } : [];
    }),
  };
}

export const leadersIn = ({ list }: Field): string[] =>
  list.filter(({ rank }) => rank === 1).map(({ player }) => player.userId);

/**
 * What is kept of the list that a winner is chosen from. Each player is kept under an id that they were checked
 * in under, which `playedAs` lists, so that the list stays true when players are joined or parted.
 */
export function rememberList(
  { leagueCategory, standing, contenders }: SlotFacts<CountedContender>,
  winner: { userId: string; category: Category },
  playedAs = (userId: string): string[] => [userId],
): ChosenFrom {
  const terms = {
    leagueCategory,
    heldAwardIds: standing.map(({ id }) => id),
    listedIds: [],
    leftOutIds: contenders.filter(({ deleted }) => deleted).map(({ userId }) => userId),
  };
  const field = fieldOf(winner.category, terms, { contenders, awards: standing });
  const grounds = groundsOf(winner.userId, field);
  const recordOf = (userId: string) => playedAs(userId)[0] ?? userId;
  return {
    ...terms,
    listed: field.list.length,
    leaderIds: leadersIn(field).map(recordOf),
    playedAs: playedAs(winner.userId),
    grounds: grounds && {
      ...grounds,
      rows: grounds.rows.map((row) => ({ ...row, userId: recordOf(row.userId) })),
    },
  };
}
