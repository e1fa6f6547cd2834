import { BOOKED_STATES, findDoubleBookings, namesIn, type GameSummary } from "@flag-league/domain";
import type { Option } from "@/components/ui";
import { showPlainDate } from "@/lib/dates";
import { useGamesNear } from "./hooks";
import { bookingOf, isUnstarted, type FixtureDraft } from "./match-day-draft";
import { isWholeDate, today } from "./plain-dates";
import type { EditedDay } from "./use-match-day-form";

type Shown = {
  date: string;
  fixtures: readonly FixtureDraft[];
  games: ReadonlyMap<string, GameSummary>;
  /** The teams and referees. */
  people: readonly Option[];
};

/** Gives each fixture's warnings. They follow from what the editor shows, so each ends with its cause. */
export function useFixtureWarnings({ seasonId, dayId, gameMinutes }: EditedDay, shown: Shown) {
  const { fixtures, games } = shown;
  const bookings = fixtures
    .filter(({ id }) => BOOKED_STATES.includes(games.get(id)?.state ?? "scheduled"))
    .map(bookingOf)
    .filter(({ startsAt }) => startsAt);
  const near = useGamesNear(bookings, gameMinutes, { seasonId, exceptDayId: dayId });
  const others = near.filter(({ id }) => !fixtures.some((fixture) => fixture.id === id));

  const names = new Map(namesIn([...games.values(), ...others]));
  for (const { value, label } of shown.people) names.set(value, label);
  const clashes = findDoubleBookings(bookings, others, gameMinutes, (id) => names.get(id) ?? "?");

  return ({ id, date }: FixtureDraft): string[] => {
    const own = clashes.filter(({ gameIds }) => gameIds.includes(id));
    // One for each team, referee and field, however many games it is booked in.
    const warnings = new Set(new Map(own.map(({ booked, message }) => [booked, message])).values());
    if (isUnstarted(games.get(id)) && date !== shown.date && [date, shown.date].every(isWholeDate)) {
      const remark = date < today() ? "which is in the past" : "not on the match day’s date";
      warnings.add(`This game is on ${showPlainDate(date)}, ${remark}.`);
    }
    return [...warnings];
  };
}
