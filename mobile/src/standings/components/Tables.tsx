import {
  differenceOf,
  TABLE_ORDER,
  type ProjectedRow,
  type Season,
  type TableRow,
} from "@flag-league/domain";
import { router } from "expo-router";
import { AppText, DataTable, EmptyState, Loaded, Section, type Column } from "@/components/ui";
import { useProjection, useStandings } from "../hooks";

export const signed = (value: number): string => (value > 0 ? `+${value}` : String(value));

export const NoTeams = () => (
  <EmptyState icon="team" title="No teams yet" text="This fills in as teams are approved." />
);

const STANDINGS: Column<TableRow>[] = [
  { heading: "P", spoken: "Played", width: 24, cell: (row) => row.played },
  { heading: "W", spoken: "Won", width: 24, cell: (row) => row.won },
  { heading: "D", spoken: "Drawn", width: 22, cell: (row) => row.drawn },
  { heading: "L", spoken: "Lost", width: 24, cell: (row) => row.lost },
  { heading: "For", wideOnly: true, cell: (row) => row.pointsFor },
  { heading: "Agst", spoken: "Against", wideOnly: true, cell: (row) => row.pointsAgainst },
  { heading: "+/−", spoken: "Point difference", width: 42, cell: (row) => signed(differenceOf(row)) },
  { heading: "Pts", spoken: "Points", width: 34, deciding: true, cell: (row) => row.points },
];

const PROJECTION: Column<ProjectedRow>[] = [
  { heading: "Now", spoken: "Points now", width: 34, cell: (row) => row.currentPoints },
  { heading: "Left", spoken: "Games left", width: 36, cell: (row) => row.remaining },
  {
    heading: "+/−",
    spoken: "Margin per game",
    width: 48,
    cell: (row) => signed(Math.round(row.marginPerGame * 10) / 10),
  },
  { heading: "Proj", spoken: "Projected points", width: 42, deciding: true, cell: (row) => row.points },
];

type TeamTableProps<Row> = {
  title: string;
  note: string;
  seasonId: string;
  columns: Column<Row>[];
  rows: Row[];
};

function TeamTable<Row extends TableRow>({ title, note, seasonId, columns, rows }: TeamTableProps<Row>) {
  if (rows.length === 0) return <NoTeams />;
  return (
    <Section title={title} note={note}>
      <DataTable
        label={title}
        nameHeading="Team"
        columns={columns}
        rows={rows}
        keyOf={({ teamId }) => teamId}
        nameOf={({ teamName }) => teamName}
        leadingOf={(_, index) => (
          <AppText variant="label" ink="muted" className="min-w-4">
            {index + 1}
          </AppText>
        )}
        onPress={({ teamId }) => router.push(`/teams/${teamId}?season=${seasonId}`)}
      />
    </Section>
  );
}

export function Standings({ season: { id, pointsRules } }: { season: Season }) {
  const note = `Final and forfeit games count: ${pointsRules.win} for a win, ${pointsRules.draw} for a draw, ${pointsRules.loss} for a loss. ${TABLE_ORDER}`;
  return (
    <Loaded query={useStandings(id)}>
      {({ rows }) => (
        <TeamTable title="Standings" note={note} seasonId={id} columns={STANDINGS} rows={rows} />
      )}
    </Loaded>
  );
}

export function Projection({ seasonId }: { seasonId: string }) {
  const note =
    "Each game left goes to the team with the better margin per final game (+/−), and is a draw where they are equal. Forfeits are left out of the margin.";
  return (
    <Loaded query={useProjection(seasonId)}>
      {({ rows }) => (
        <TeamTable
          title="Projected final standings"
          note={note}
          seasonId={seasonId}
          columns={PROJECTION}
          rows={rows}
        />
      )}
    </Loaded>
  );
}
