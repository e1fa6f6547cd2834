import { endpoints, SCHEDULE_LIMITS, type GameFilter, type GameState } from "@flag-league/domain";
import { useDeferredValue, useState } from "react";
import { useRead } from "@/api";

type GameChoice = Pick<GameFilter, "seasonId" | "matchDayId" | "exceptDayId"> & {
  states?: readonly GameState[];
};

/** How many games a list asks for, which doubles at each "Show more". */
export function useGameLimit(step: number) {
  const [limit, setLimit] = useState(step);
  return { limit, showMore: () => setLimit(Math.min(limit * 2, SCHEDULE_LIMITS.gamesPerSeason)) };
}

/** The first `step` of a season's games that match, by kickoff, and their total. */
export function useGames({ states, ...within }: GameChoice, step: number) {
  const { limit, showMore } = useGameLimit(step);
  const input = { query: { ...within, states: states?.join(), limit } };
  return { query: useRead(endpoints.seasonGames, input, { keepPrevious: limit > step }), showMore };
}

/** Draws the rows that fill the screen at once, and those below them straight afterwards. */
export const useTopRowsFirst = <Row>(rows: readonly Row[], screenful: number): Row[] =>
  rows.slice(0, useDeferredValue(Infinity, rows.length > screenful ? screenful : Infinity));

/** Undefined until loaded. */
export const useGameCount = (choice: GameChoice): number | undefined => useGames(choice, 0).query.data?.total;
