import { endpoints, type Category } from "@flag-league/domain";
import { useRead } from "@/api";

export type SlotQuery = { seasonId: string; category: Category; matchDayId?: string };

export const useCandidates = (query: SlotQuery) => useRead(endpoints.candidates, { query });

export const useAwardCost = (slot: SlotQuery, userId: string) =>
  useRead(endpoints.awardCost, { query: { ...slot, userId } });

export const useAwardSlots = (seasonId: string) => useRead(endpoints.awardSlots, { query: { seasonId } });

export const useAwards = (seasonId: string) => useRead(endpoints.awards, { query: { seasonId } });
