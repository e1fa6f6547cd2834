import type { NumberedDay } from "@flag-league/domain";
import { Chips, type Option } from "@/components/ui";

const MOST_LISTED_WHOLE = 24;
const STRIDE = 10;

type DayChipsProps = {
  days: readonly NumberedDay[];
  value: string | undefined;
  onChange(dayId: string): void;
  /** A choice to offer before the days. */
  first?: Option;
};

/** A long season lists every tenth day and those around the chosen one, so any day is two taps away. */
export function DayChips({ days, value, onChange, first }: DayChipsProps) {
  const chosen = Math.max(
    0,
    days.findIndex(({ id }) => id === value),
  );
  const isListed = (_: NumberedDay, index: number) =>
    days.length <= MOST_LISTED_WHOLE ||
    Math.abs(index - chosen) <= STRIDE / 2 ||
    (index + 1) % STRIDE === 0 ||
    index === 0 ||
    index === days.length - 1;
  const options = days.filter(isListed).map(({ id, number }) => ({ value: id, label: `Day ${number}` }));
  return (
    <Chips
      label="Match day"
      options={first ? [first, ...options] : options}
      value={value}
      onChange={onChange}
      scrolls
    />
  );
}
