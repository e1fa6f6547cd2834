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
import { MoreGames, NO_REFEREE, refereeIdOf, refereeOptions, useGames } from "@/schedule";

type Choices = { officials: Person[]; gameMinutes: number };
type Warning = Pick<BookingWarning, "message" | "gameIds">;
type Assigned = { gameId?: string; warnings: Warning[] };

function RefereeSelect({
  game,
  officials,
  onAssigned,
}: {
  game: GameSummary;
  officials: Person[];
  onAssigned(last: Assigned): void;
}) {
  const assign = useWrite(endpoints.assignReferee, {
    onDone: ({ warnings }) => onAssigned({ gameId: game.id, warnings }),
  });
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

function Warnings({ warnings }: { warnings?: Warning[] }) {
  return (
    warnings && (
      <Notice kind="warning" text={[...new Set(warnings.map(({ message }) => message))].join("\n")} />
    )
  );
}

function AssignmentList({ games, officials, gameMinutes }: Choices & { games: GameSummary[] }) {
  const [last, setLast] = useState<Assigned>({ warnings: [] });
  const names = new Map(namesIn(games));
  const isListed = (id: string) => games.some((game) => game.id === id);
  // Worked out here, so that a warning goes with its cause. Only the server knows of games beyond this list.
  const warnings = [
    ...findDoubleBookings(games, [], gameMinutes, (id) => names.get(id) ?? ""),
    ...last.warnings.filter(({ gameIds }) => !gameIds.every(isListed)),
  ];
  const placeOf = ({ gameIds }: Warning) => gameIds.find((id) => id === last.gameId) ?? gameIds.at(-1);
  const warningsAt = groupBy(warnings, placeOf);
  return (
    <FormCard>
      {games.map((game) => (
        <Fragment key={game.id}>
          <RefereeSelect game={game} officials={officials} onAssigned={setLast} />
          <Warnings warnings={warningsAt.get(game.id)} />
        </Fragment>
      ))}
    </FormCard>
  );
}

export function Assignments({ seasonId, ...choices }: Choices & { seasonId: string }) {
  const { query, showMore } = useGames({ seasonId, states: RECORDABLE_STATES }, 10);
  return (
    <Loaded query={query}>
      {(loaded) =>
        loaded.total > 0 && (
          <Section title="Assign to fixtures">
            <AssignmentList games={loaded.games} {...choices} />
            <MoreGames {...loaded} onPress={showMore} />
          </Section>
        )
      }
    </Loaded>
  );
}
