import {
  BOOKED_STATES,
  endpoints,
  LIMITS,
  overlapSpanOf,
  SCHEDULE_LIMITS,
  type Booking,
  type GameFilter,
  type GameState,
} from "@flag-league/domain";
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

/** The season's games that could overlap one of these, as they stand now. */
export function useGamesNear(
  bookings: readonly Booking[],
  gameMinutes: number,
  within: Omit<GameChoice, "states">,
) {
  const span = bookings.length > 0 ? overlapSpanOf(bookings, gameMinutes) : undefined;
  const query = { ...within, ...span, states: BOOKED_STATES.join(), limit: LIMITS.fixturesPerMatchDay };
  // A year that is half typed is out of the server's range.
  const enabled = span !== undefined && endpoints.seasonGames.query.safeParse(query).success;
  const { data } = useRead(endpoints.seasonGames, { query }, { enabled, keepPrevious: true });
  // A read that is off keeps its last reply, which nothing brings up to date.
  return (enabled && data?.games) || [];
}
