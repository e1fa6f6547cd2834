import { addMinutes } from "date-fns/addMinutes";
import { areIntervalsOverlapping } from "date-fns/areIntervalsOverlapping";

export type Booking = {
  id: string;
  homeTeamId: string;
  awayTeamId: string;
  startsAt: string;
  refereeId?: string | null;
};

export type BookingWarning = { message: string; gameIds: string[] };

const MOST_WARNINGS = 200;

const bookedIn = (game: Booking): string[] =>
  [game.homeTeamId, game.awayTeamId, game.refereeId ?? ""].filter(Boolean);

/**
 * Warns of each team or referee that one of `fixtures` shares with an overlapping game, among themselves or
 * the season's `others`. Back-to-back slots do not overlap.
 */
export function findDoubleBookings(
  fixtures: readonly Booking[],
  others: readonly Booking[],
  gameMinutes: number,
  nameOf: (teamOrRefereeId: string) => string,
): BookingWarning[] {
  const slots = [...fixtures, ...others].map((game) => {
    const start = new Date(game.startsAt);
    return { game, start, end: addMinutes(start, gameMinutes), booked: bookedIn(game) };
  });
  const warnings: BookingWarning[] = [];
  for (const [index, slot] of slots.slice(0, fixtures.length).entries()) {
    for (const other of slots.slice(index + 1)) {
      const shared = slot.booked.filter((booked) => other.booked.includes(booked));
      if (shared.length === 0 || !areIntervalsOverlapping(slot, other)) continue;
      for (const booked of shared) {
        const message = `${nameOf(booked)} is double-booked in two games that overlap.`;
        warnings.push({ message, gameIds: [slot.game.id, other.game.id] });
      }
      if (warnings.length >= MOST_WARNINGS) return warnings;
    }
  }
  return warnings;
}
