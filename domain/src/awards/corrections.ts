import type { Category } from "../league/api";
import { listForSlot, type SlotFacts } from "./one-award-rule";
import { fitsCategory, rankContenders, type Contender } from "./ranking";

/** The list that an award was chosen from, kept so that only a corrected game can change it. */
export type ChosenFrom = {
  leagueCategory: Category;
  leaderIds: string[];
  listedIds: string[];
  leftOutIds: string[];
};

const idsOf = (players: readonly { userId: string }[]): string[] => players.map(({ userId }) => userId);

const leadersOf = (players: readonly Contender[]): string[] =>
  idsOf(rankContenders(players).filter(({ rank }) => rank === 1)).sort();

export function rememberList(facts: SlotFacts, category: Category): ChosenFrom {
  const { candidates } = listForSlot(facts, category);
  const listed = new Set(idsOf(candidates));
  return {
    leagueCategory: facts.leagueCategory,
    leaderIds: leadersOf(candidates),
    listedIds: [...listed],
    leftOutIds: [...new Set(idsOf([...facts.contenders, ...facts.standing]))].filter((id) => !listed.has(id)),
  };
}

/**
 * Recounts an award's list from its games as they stand. Who could be listed stays as it was then, so later
 * awards, gender edits and deleted accounts change nothing; a player whom a correction brought in is added.
 */
export function recheckAward(
  award: { userId: string; category: Category; chosenFrom: ChosenFrom },
  contenders: readonly Contender[],
): { ratingNow: number; leaderChanged: boolean } {
  const { leagueCategory, leaderIds, listedIds, leftOutIds } = award.chosenFrom;
  const [listed, leftOut] = [new Set(listedIds), new Set(leftOutIds)];
  const list = contenders.filter(
    (player) =>
      listed.has(player.userId) ||
      (!leftOut.has(player.userId) && fitsCategory(player, award.category, leagueCategory)),
  );
  return {
    ratingNow: list.find(({ userId }) => userId === award.userId)?.rating ?? 0,
    leaderChanged: leadersOf(list).join() !== leaderIds.join(),
  };
}
