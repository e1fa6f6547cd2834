import {
  endpoints,
  SCHEDULE_LIMITS,
  type GameFilter,
  type GameState,
  type GameSummary,
} from "@flag-league/domain";
import { useState } from "react";
import { useRead } from "@/api";

export const useMatchDays = (seasonId: string) => useRead(endpoints.matchDays, { query: { seasonId } });

/** Empty until loaded. */
export const useSeasonGames = (seasonId: string): GameSummary[] =>
  useMatchDays(seasonId).data?.matchDays.flatMap(({ games }) => games) ?? [];

type GameChoice = Pick<GameFilter, "seasonId" | "matchDayId" | "exceptDayId"> & {
  states?: readonly GameState[];
};

/** The first `step` of a season's games that match, by kickoff, and their total. */
export function useGames({ states, ...within }: GameChoice, step: number) {
  const [limit, setLimit] = useState(step);
  const query = useRead(endpoints.seasonGames, { query: { ...within, states: states?.join(), limit } });
  return { query, showMore: () => setLimit(Math.min(limit * 2, SCHEDULE_LIMITS.gamesPerSeason)) };
}

/** Undefined until loaded. */
export const useGameCount = (choice: GameChoice): number | undefined => useGames(choice, 0).query.data?.total;
