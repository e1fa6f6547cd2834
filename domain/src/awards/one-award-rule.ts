import { CATEGORY_LABELS, type Category } from "../season/category";
import { conflict, type Refusal } from "../refusal";
import { countOf } from "../words";
import { mvpListOf, placingOf, type Contender } from "./ranking";

/** A match day and a category, or the season (no match day) and a category. */
export type Slot = { matchDayId: string | null; category: Category };

export type SlotFacts<Row extends Contender = Contender> = {
  leagueCategory: Category;
  /** The season's awards that have not been revoked. */
  standing: readonly (Slot & { id: string; userId: string })[];
  unsettledGames: readonly { id: string }[];
  contenders: readonly Row[];
};

export const isSameSlot = (a: Slot, b: Slot): boolean =>
  a.matchDayId === b.matchDayId && a.category === b.category;

export const awardTitle = (category: Category, matchDayNumber: number | null): string =>
  `${matchDayNumber === null ? "Season" : `Match day ${matchDayNumber}`} ${CATEGORY_LABELS[category].toLowerCase()} MVP`;

export const listForSlot = <Row extends Contender>(facts: SlotFacts<Row>, category: Category) =>
  mvpListOf(facts.contenders, {
    category,
    leagueCategory: facts.leagueCategory,
    holderIds: new Set(facts.standing.map(({ userId }) => userId)),
  });

/** An admin's choice, with what they saw of the list. */
export type Choice = Slot & { userId: string; rating: number; leaderId?: string };

/** Why a player cannot be given a slot on the list that the admin saw: the first reason that applies. */
export function refuseAward(wanted: Choice, facts: SlotFacts): Refusal | undefined {
  if (facts.standing.some(({ userId }) => userId === wanted.userId)) {
    return conflict("already_awarded", "This player already holds an award this season.");
  }
  if (facts.standing.some((award) => isSameSlot(award, wanted))) {
    return conflict("slot_taken", "This award has already been given. Revoke it to choose again.");
  }
  if (facts.unsettledGames.length > 0) {
    const message = `${countOf(facts.unsettledGames.length, "game")} must be final, forfeit or cancelled first.`;
    return conflict("games_unsettled", message, { games: facts.unsettledGames.map(({ id }) => ({ id })) });
  }
  if (wanted.category === "mixed" && facts.leagueCategory !== "mixed") {
    return conflict("not_eligible", "Only a mixed league gives mixed awards.");
  }
  const { candidates } = listForSlot(facts, wanted.category);
  const listed = placingOf(candidates, wanted.userId)?.player;
  if (!listed) return conflict("not_eligible", "This player is not on the list for this award.");
  if (listed.rating !== wanted.rating) {
    const message = `This player's rating is now ${listed.rating}, not ${wanted.rating}. Check the new list.`;
    return conflict("rating_changed", message);
  }
  if (wanted.leaderId && placingOf(candidates, wanted.leaderId)?.rank !== 1) {
    const top = candidates[0]?.player ?? listed;
    const message = `${top.displayName} now tops the list, with a rating of ${top.rating}. Check the new list.`;
    return conflict("leader_changed", message);
  }
  return undefined;
}
