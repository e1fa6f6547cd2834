import {
  endpoints,
  findDoubleBookings,
  fixtureTitle,
  groupBy,
  namesIn,
  RECORDABLE_STATES,
  type BookingWarning,
  type GameSummary,
  type Person,
} from "@flag-league/domain";
import { Fragment, useState } from "react";
import { useWrite } from "@/api";
import { FormCard, Loaded, Notice, Section, Select } from "@/components/ui";
import { showDayAndTime } from "@/lib/dates";
import { MoreGames, NO_REFEREE, refereeIdOf, refereeOptions, useGames, useGamesNear } from "@/schedule";

type AssignmentsProps = { seasonId: string; officials: Person[]; gameMinutes: number };

function RefereeSelect({
  game,
  officials,
  onAssigned,
}: {
  game: GameSummary;
  officials: Person[];
  onAssigned(): void;
}) {
  const assign = useWrite(endpoints.assignReferee, { onDone: onAssigned });
  return (
    <Select
      label={fixtureTitle(game)}
      hint={`${showDayAndTime(game.startsAt)} · ${game.field}`}
      options={refereeOptions(officials, game)}
      value={(assign.busyWith?.body ?? game).refereeId ?? NO_REFEREE}
      onChange={(value) => assign.run({ params: { id: game.id }, body: { refereeId: refereeIdOf(value) } })}
    />
  );
}

function Warnings({ warnings }: { warnings?: BookingWarning[] }) {
  return (
    warnings && (
      <Notice kind="warning" text={[...new Set(warnings.map(({ message }) => message))].join("\n")} />
    )
  );
}

function AssignmentList({
  games,
  seasonId,
  officials,
  gameMinutes,
}: AssignmentsProps & { games: GameSummary[] }) {
  const [assignedId, setAssignedId] = useState<string>();
  const isListed = (id: string) => games.some((game) => game.id === id);
  // Worked out here, so that a warning goes with its cause. The last game assigned is checked beyond this list too.
  const assigned = games.filter(({ id }) => id === assignedId);
  const others = useGamesNear(assigned, gameMinutes, { seasonId }).filter(({ id }) => !isListed(id));
  const names = new Map(namesIn([...games, ...others]));
  const warnings = findDoubleBookings(games, others, gameMinutes, (id) => names.get(id) ?? "");
  const placeOf = ({ gameIds }: BookingWarning) =>
    gameIds.find((id) => id === assignedId) ?? gameIds.findLast(isListed);
  const warningsAt = groupBy(warnings, placeOf);
  return (
    <FormCard>
      {games.map((game) => (
        <Fragment key={game.id}>
          <RefereeSelect game={game} officials={officials} onAssigned={() => setAssignedId(game.id)} />
          <Warnings warnings={warningsAt.get(game.id)} />
        </Fragment>
      ))}
    </FormCard>
  );
}

export function Assignments(props: AssignmentsProps) {
  const { query, showMore } = useGames({ seasonId: props.seasonId, states: RECORDABLE_STATES }, 10);
  return (
    <Loaded query={query}>
      {(loaded) =>
        loaded.total > 0 && (
          <Section title="Assign to fixtures">
            <AssignmentList games={loaded.games} {...props} />
            <MoreGames {...loaded} onPress={showMore} />
          </Section>
        )
      }
    </Loaded>
  );
}
