import { endpoints, type GameSummary } from "@flag-league/domain";
import { useRead } from "@/api";

export const useMatchDays = (seasonId: string) => useRead(endpoints.matchDays, { query: { seasonId } });

/** Empty until loaded. */
export const useSeasonGames = (seasonId: string): GameSummary[] =>
  useMatchDays(seasonId).data?.matchDays.flatMap(({ games }) => games) ?? [];
