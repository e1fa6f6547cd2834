import {
  differenceOf,
  TABLE_ORDER,
  type ProjectedRow,
  type SeasonTable,
  type TableRow,
} from "@flag-league/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { DataTable, EmptyState, Loaded, Section, ShowMore, type Column } from "@/components/ui";
import { useProjection } from "../hooks";

export const signed = (value: number): string => (value > 0 ? `+${value}` : String(value).replace("-", "−"));

export const NoTeams = () => (
  <EmptyState icon="team" title="No teams yet" text="This fills in as teams are approved." />
);

const STANDINGS: Column<TableRow>[] = [
  { heading: "P", spoken: "Played", cell: (row) => row.played },
  { heading: "W", spoken: "Won", cell: (row) => row.won },
  { heading: "D", spoken: "Drawn", cell: (row) => row.drawn },
  { heading: "L", spoken: "Lost", cell: (row) => row.lost },
  { heading: "For", wideOnly: true, cell: (row) => row.pointsFor },
  { heading: "Agst", spoken: "Against", wideOnly: true, cell: (row) => row.pointsAgainst },
  { heading: "+/−", spoken: "Point difference", cell: (row) => signed(differenceOf(row)) },
  { heading: "Pts", spoken: "Points", deciding: true, cell: (row) => row.points },
];

const PROJECTION: Column<ProjectedRow>[] = [
  { heading: "Now", spoken: "Points now", cell: (row) => row.currentPoints },
  { heading: "Left", spoken: "Games left", cell: (row) => row.remaining },
  {
    heading: "+/−",
    spoken: "Margin per game",
    cell: (row) => signed(Math.round(row.marginPerGame * 10) / 10),
  },
  { heading: "Proj", spoken: "Projected points", deciding: true, cell: (row) => row.points },
];

export const withdrawnMark = ({ withdrawn }: { withdrawn: boolean }) => (withdrawn ? "Withdrawn" : undefined);

type TeamTableProps<Row> = { label: string; seasonId: string; columns: Column<Row>[]; rows: Row[] };

function TeamTable<Row extends TableRow>({ seasonId, ...table }: TeamTableProps<Row>) {
  return (
    <DataTable
      {...table}
      nameHeading="Team"
      keyOf={({ teamId }) => teamId}
      placeOf={(_, index) => index + 1}
      nameOf={({ teamName }) => teamName}
      detailOf={withdrawnMark}
      onPress={({ teamId }) => router.push(`/teams/${teamId}?season=${seasonId}`)}
    />
  );
}

export function Standings({
  table: { seasonId, pointsRules, rows },
  more,
}: {
  table: SeasonTable;
  more: ReactNode;
}) {
  if (rows.length === 0) return <NoTeams />;
  const note = `Final and forfeit games count: ${pointsRules.win} for a win, ${pointsRules.draw} for a draw, ${pointsRules.loss} for a loss. ${TABLE_ORDER}`;
  return (
    <Section title="Standings" note={note}>
      <TeamTable label="Standings" seasonId={seasonId} columns={STANDINGS} rows={rows} />
      {more}
    </Section>
  );
}

export function Projection({ seasonId }: { seasonId: string }) {
  const title = "Projected final standings";
  const note =
    "Each game left goes to the team with the better margin per final game (+/−), and is a draw where they are equal. Forfeits are left out of the margin.";
  return (
    <Loaded query={useProjection(seasonId)}>
      {({ rows }) =>
        rows.length === 0 ? (
          <NoTeams />
        ) : (
          <Section title={title} note={note}>
            <ShowMore items={rows} step={10}>
              {(shown) => <TeamTable label={title} seasonId={seasonId} columns={PROJECTION} rows={shown} />}
            </ShowMore>
          </Section>
        )
      }
    </Loaded>
  );
}
