import { addMinutes } from "date-fns/addMinutes";
import { isValid } from "date-fns/isValid";
import { dateAfterMove, type FixtureDraft } from "./match-day-draft";
import { isWholeDate, momentOf, wallTimeOf } from "./plain-dates";
import { NO_REFEREE } from "./referee-options";

type Slot = Pick<FixtureDraft, "date" | "startsAt" | "field" | "refereeId">;
type Slots = { date: string; fixtures: readonly Slot[] };

const slotsOn = (date: string, day: Slots): Slot[] =>
  day.fixtures.map((fixture) => ({
    date: dateAfterMove(fixture.date, day.date, date),
    startsAt: fixture.startsAt,
    field: fixture.field,
    refereeId: fixture.refereeId,
  }));

/**
 * When, where and with whom a day's next fixture is likely to be. A day repeats the one before for as long as it
 * keeps its times. Otherwise the games of its first kickoff repeat, one game's length apart.
 */
export function nextSlot(day: Slots, dayBefore: Slots | undefined, gameMinutes: number): Slot {
  const { date } = day;
  const first = { date, startsAt: "10:00", field: "Field 1", refereeId: NO_REFEREE };
  if (!isWholeDate(date)) return first;
  const slots = slotsOn(date, day);
  const pattern = dayBefore ? slotsOn(date, dayBefore) : [];
  const repeat = pattern[slots.length];
  if (repeat && slots.every(({ startsAt }, index) => startsAt === pattern[index]?.startsAt)) return repeat;

  const above = slots.at(-slots.filter(({ startsAt }) => startsAt === slots[0]?.startsAt).length);
  if (!above || !isValid(momentOf(above))) return first;
  return { ...above, ...wallTimeOf(addMinutes(momentOf(above), gameMinutes)) };
}
