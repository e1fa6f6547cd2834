import { endpoints, type Endpoints, type NumberedDay, type ReplyOf } from "@flag-league/domain";
import { useNavigation } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { isDenial, useRead } from "@/api";
import { EmptyState, Loaded, Notice, Section } from "@/components/ui";
import { FixtureList } from "@/game";
import { showPlainDate } from "@/lib/dates";
import { useParam } from "@/lib/url-state";
import { useGameLimit } from "../hooks";
import { DayChips } from "./DayChips";
import { MoreGames } from "./MoreGames";

/** They fill a phone's screen. */
const GAMES_AT_FIRST = 6;

export type ShownDay = NonNullable<ReplyOf<Endpoints["schedule"]>["day"]>;

type ScheduleProps = { seasonId: string; emptyText?: string; actionFor?(day: ShownDay): ReactNode };

function Games({ day, onMore }: { day: ShownDay; onMore(): void }) {
  if (day.total === 0) return <Notice text="This match day has no fixtures yet." />;
  return (
    <>
      <FixtureList games={day.games} step={Infinity} />
      <MoreGames {...day} onPress={onMore} />
    </>
  );
}

function SeasonSchedule({
  seasonId,
  emptyText = "They appear when an admin sets them.",
  actionFor,
}: ScheduleProps) {
  const navigation = useNavigation<{ setParams(params: { day?: string }): void }>();
  const matchDayId = useParam("day");
  const { limit, showMore } = useGameLimit(GAMES_AT_FIRST);
  const schedule = useRead(
    endpoints.schedule,
    { query: { seasonId, matchDayId, limit } },
    { keepPrevious: true },
  );
  // The chips outlast a day that fails to load, or there would be no way back to one that did.
  const [days, setDays] = useState<NumberedDay[]>(schedule.data?.matchDays ?? []);
  if (schedule.data && schedule.data.matchDays !== days) setDays(schedule.data.matchDays);
  const chosen = days.find(({ id }) => id === matchDayId) ?? schedule.data?.day;
  // While the address names a deleted day, changes to the one shown in its place would go unnoticed.
  const isGone =
    matchDayId !== undefined && schedule.isFetched && schedule.isSuccess && chosen?.id !== matchDayId;
  useEffect(() => {
    if (isGone) navigation.setParams({ day: undefined });
  }, [isGone, navigation]);
  return (
    <>
      {days.length > 0 && !isDenial(schedule.error) && (
        <DayChips days={days} value={chosen?.id} onChange={(day) => navigation.setParams({ day })} />
      )}
      <Loaded query={schedule}>
        {({ day }) =>
          day ? (
            <Section title={`Match day ${day.number} · ${showPlainDate(day.date)}`}>
              <Games day={day} onMore={showMore} />
              {actionFor?.(day)}
            </Section>
          ) : (
            <EmptyState icon="calendar" title="No match days yet" text={emptyText} />
          )
        }
      </Loaded>
    </>
  );
}

/** One match day at a time: the one in the address, or else the first that has a game to come. */
export const Schedule = (props: ScheduleProps) => <SeasonSchedule key={props.seasonId} {...props} />;
