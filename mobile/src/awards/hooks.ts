import { endpoints, type Category } from "@flag-league/domain";
import { useRead } from "@/api";
import { useRowLimit } from "./use-row-limit";

export type SlotQuery = { seasonId: string; category: Category; matchDayId?: string };

export const mvpPathOf = (seasonId: string, slot: { matchDayId: string | null; category: Category }) =>
  `/seasons/${seasonId}/mvp?scope=${slot.matchDayId ?? "season"}&category=${slot.category}` as const;

export function useCandidates(slot: SlotQuery) {
  const { limit, options, more } = useRowLimit(8, JSON.stringify(slot));
  return { list: useRead(endpoints.candidates, { query: { ...slot, limit } }, options), more };
}

export const useAwardCost = (slot: SlotQuery, userId: string) =>
  useRead(endpoints.awardCost, { query: { ...slot, userId } });

export function useAwardSlots(seasonId: string) {
  const { limit, options, more } = useRowLimit(2);
  return { overview: useRead(endpoints.awardSlots, { query: { seasonId, limit } }, options), more };
}
