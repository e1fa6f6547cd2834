import { addMinutes } from "date-fns/addMinutes";
import { areIntervalsOverlapping } from "date-fns/areIntervalsOverlapping";
import { nameKey } from "../account/names";
import type { GameSummary } from "../game/sheet";
import type { GameState } from "../game/states";

export type Booking = {
  id: string;
  homeTeamId: string;
  awayTeamId: string;
  startsAt: string;
  field: string;
  refereeId?: string | null;
};

/** `booked` is the id of the team or referee, or the name of the field. */
export type BookingWarning = { booked: string; message: string; gameIds: string[] };

/** A game that was cancelled or forfeited leaves its slot free. */
export const BOOKED_STATES: readonly GameState[] = ["scheduled", "live", "submitted", "final"];

const MOST_WARNINGS = 200;

const bookedIn = (game: Booking): string[] =>
  [game.homeTeamId, game.awayTeamId, game.refereeId ?? ""].filter(Boolean);

/** The id and name of each team and referee in these games. */
export const namesIn = (games: readonly GameSummary[]) =>
  games.flatMap((game): [string | null, string | null][] => [
    [game.homeTeamId, game.homeTeamName],
    [game.awayTeamId, game.awayTeamName],
    [game.refereeId, game.refereeName],
  ]);

/** The kickoffs between which another game could overlap one of these, of which there is at least one. */
export function overlapSpanOf(fixtures: readonly Booking[], gameMinutes: number) {
  const kickoffs = fixtures.map(({ startsAt }) => Date.parse(startsAt));
  return {
    from: addMinutes(Math.min(...kickoffs), -gameMinutes).toISOString(),
    to: addMinutes(Math.max(...kickoffs), gameMinutes).toISOString(),
  };
}

/**
 * Warns of each team, referee or field that one of `fixtures` shares with an overlapping game, among themselves
 * or the season's `others`. Back-to-back slots do not overlap.
 */
export function findDoubleBookings(
  fixtures: readonly Booking[],
  others: readonly Booking[],
  gameMinutes: number,
  nameOf: (teamOrRefereeId: string) => string,
): BookingWarning[] {
  const slots = [...fixtures, ...others].map((game) => {
    const start = new Date(game.startsAt);
    const end = addMinutes(start, gameMinutes);
    return { game, start, end, booked: bookedIn(game), field: nameKey(game.field) };
  });
  const titleOf = ({ homeTeamId, awayTeamId }: Booking) => `${nameOf(homeTeamId)} v ${nameOf(awayTeamId)}`;
  const warnings: BookingWarning[] = [];
  for (const [index, slot] of slots.slice(0, fixtures.length).entries()) {
    for (const other of slots.slice(index + 1)) {
      const shared = slot.booked.filter((booked) => other.booked.includes(booked));
      const sharesField = slot.field === other.field;
      if ((shared.length === 0 && !sharesField) || !areIntervalsOverlapping(slot, other)) continue;
      const gameIds = [slot.game.id, other.game.id];
      for (const booked of shared)
        warnings.push({
          booked,
          message: `${nameOf(booked)} is double-booked in two games that overlap.`,
          gameIds,
        });
      if (sharesField) {
        const message = `${slot.game.field} is double-booked: ${titleOf(slot.game)} overlaps ${titleOf(other.game)}.`;
        warnings.push({ booked: slot.field, message, gameIds });
      }
      if (warnings.length >= MOST_WARNINGS) return warnings;
    }
  }
  return warnings;
}
