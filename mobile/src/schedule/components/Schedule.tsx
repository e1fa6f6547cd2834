import { isSettled, type ScheduledDay } from "@flag-league/domain";
import type { ReactNode } from "react";
import { Chips, EmptyState, Loaded, Notice, Section } from "@/components/ui";
import { FixtureList } from "@/game";
import { showPlainDate } from "@/lib/dates";
import { useUrlChoice } from "@/lib/url-state";
import { useMatchDays } from "../hooks";

type ScheduleProps = { seasonId: string; emptyText?: string; actionFor?(day: ScheduledDay): ReactNode };

function Days({ days, actionFor }: Pick<ScheduleProps, "actionFor"> & { days: ScheduledDay[] }) {
  const options = days.map(({ id, number }) => ({ value: id, label: `Day ${number}` }));
  const current = days.find(({ games }) => games.some(({ state }) => !isSettled(state))) ?? days.at(-1);
  const [dayId, setDayId] = useUrlChoice("day", options, current?.id);
  const day = days.find(({ id }) => id === dayId);
  return (
    <>
      <Chips label="Match day" options={options} value={dayId} onChange={setDayId} scrolls />
      {day && (
        <Section title={`Match day ${day.number} · ${showPlainDate(day.date)}`}>
          {day.games.length > 0 ? (
            <FixtureList games={day.games} />
          ) : (
            <Notice text="This match day has no fixtures yet." />
          )}
          {actionFor?.(day)}
        </Section>
      )}
    </>
  );
}

/** One match day at a time, starting at the first that has a game to come. */
export function Schedule({
  seasonId,
  emptyText = "They appear when an admin sets them.",
  actionFor,
}: ScheduleProps) {
  return (
    <Loaded query={useMatchDays(seasonId)}>
      {({ matchDays }) =>
        matchDays.length > 0 ? (
          <Days days={matchDays} actionFor={actionFor} />
        ) : (
          <EmptyState icon="calendar" title="No match days yet" text={emptyText} />
        )
      }
    </Loaded>
  );
}
