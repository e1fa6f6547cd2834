import * as z from "zod";
import { fieldOf, leadersIn, type GivenAward, type Recount } from "./chosen-from";
import { placingOf } from "./ranking";

export const flagCause = z.enum(["correction", "gamesAdded", "rescheduled", "category", "joined", "parted"]);
export type FlagCause = z.output<typeof flagCause>;

/** `joinedId` is the player who was joined to another, or parted from them. */
export type Occasion = { cause: FlagCause; joinedId?: string };

type Finding = {
  ratingNow: number;
  leaderChanged: boolean;
  /** The winner no longer counts in the award's category. */
  otherCategory: boolean;
  /** Who tops the list instead. Version 0.1.0 did not keep them. */
  leaderIds?: string[];
};

/** Something that changed an award's standing, and how it left it. An award keeps these, oldest first. */
export type AwardChange = Occasion & Finding;

const asGiven = (rating: number): Finding => ({
  ratingNow: rating,
  leaderChanged: false,
  otherCategory: false,
});

function samePeople(a: readonly string[], b: readonly string[], personOf: Recount["personOf"]): boolean {
  const keyOf = (ids: readonly string[]) => [...new Set(ids.map(personOf))].sort().join();
  return keyOf(a) === keyOf(b);
}

const looksTheSame = (a: Finding, b: Finding): boolean =>
  a.ratingNow === b.ratingNow && a.leaderChanged === b.leaderChanged && a.otherCategory === b.otherCategory;

function findingOf({ userId, category, chosenFrom }: GivenAward, recount: Recount): Required<Finding> {
  const field = fieldOf(category, chosenFrom, recount);
  const winner = recount.contenders.find((player) => player.userId === userId);
  const leaderIds = leadersIn(field);
  return {
    ratingNow: winner?.rating ?? 0,
    leaderChanged: !samePeople(leaderIds, chosenFrom.leaderIds, recount.personOf),
    otherCategory: winner?.walkOn === false && !placingOf(field.list, userId),
    leaderIds,
  };
}

export const standsAsGiven = (award: GivenAward, recount: Recount): boolean =>
  looksTheSame(findingOf(award, recount), asGiven(award.rating));

/** An award's changes once it has been recounted on this occasion. Undoing a join takes back that join's change. */
export function recheckAward(
  award: GivenAward & { changes: readonly AwardChange[] },
  recount: Recount,
  occasion: Occasion,
): AwardChange[] {
  const isTakenBack = ({ cause, joinedId }: AwardChange) =>
    occasion.cause === "parted" && cause === "joined" && joinedId === occasion.joinedId;
  const kept = award.changes.filter((change) => !isTakenBack(change));
  const [last, now] = [kept.at(-1), findingOf(award, recount)];
  const hasSameLeaders = samePeople(last?.leaderIds ?? now.leaderIds, now.leaderIds, recount.personOf);
  if (hasSameLeaders && looksTheSame(now, last ?? asGiven(award.rating))) return kept;

  const change = { ...occasion, ...now };
  // A join keeps all that came before it, even when it clears the flag, since it may be undone.
  if (occasion.cause === "joined") return [...kept, change];
  if (looksTheSame(now, asGiven(award.rating))) return [];
  return [...(last?.cause === occasion.cause ? kept.slice(0, -1) : kept), change];
}

/** How an award stands, and all that has changed it since it last stood as it was given. */
export function flagOf(rating: number, changes: readonly AwardChange[]) {
  const { ratingNow, leaderChanged, otherCategory } = changes.at(-1) ?? asGiven(rating);
  const lastClear = changes.map((change) => looksTheSame(change, asGiven(rating))).lastIndexOf(true);
  const flagCauses = [...new Set(changes.slice(lastClear + 1).map(({ cause }) => cause))];
  return { flagged: flagCauses.length > 0, flagCauses, ratingNow, leaderChanged, otherCategory };
}
