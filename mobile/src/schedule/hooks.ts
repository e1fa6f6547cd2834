import { endpoints, SCHEDULE_LIMITS, type GameFilter, type GameState } from "@flag-league/domain";
import { useState } from "react";
import { useRead } from "@/api";

const FEWEST_ADDED = 20;

type GameChoice = Pick<GameFilter, "seasonId" | "matchDayId" | "exceptDayId"> & {
  states?: readonly GameState[];
};

/** How many games a list asks for, which grows at each "Show more". */
export function useGameLimit(step: number) {
  const [limit, setLimit] = useState(step);
  const next = Math.min(limit + Math.max(limit, FEWEST_ADDED), SCHEDULE_LIMITS.gamesPerSeason);
  return { limit, showMore: () => setLimit(next) };
}

/** The first `step` of a season's games that match, by kickoff, and their total. */
export function useGames({ states, ...within }: GameChoice, step: number) {
  const { limit, showMore } = useGameLimit(step);
  const input = { query: { ...within, states: states?.join(), limit } };
  return { query: useRead(endpoints.seasonGames, input, { keepPrevious: limit > step }), showMore };
}

/** Undefined until loaded. */
export const useGameCount = (choice: GameChoice): number | undefined => useGames(choice, 0).query.data?.total;
