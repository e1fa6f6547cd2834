import { STAT_NAMES, STAT_RULES, type RatedStats } from "@flag-league/domain";
import { DataTable, type Column } from "@/components/ui";

type Line = { title: string; count?: number; weight?: number; rating: number };

const COLUMNS: Column<Line>[] = [
  { heading: "Count", cell: ({ count }) => count ?? "" },
  { heading: "Worth", cell: ({ weight }) => (weight ? `× ${weight}` : "") },
  { heading: "Rating", deciding: true, cell: ({ rating }) => rating },
];

/** A rating's arithmetic with a stat to a line, so that it can be added up by eye. */
export function RatingSum({ stats }: { stats: RatedStats }) {
  const lines = STAT_NAMES.map((name): Line => {
    const { title, weight } = STAT_RULES[name];
    return { title, count: stats[name], weight, rating: stats[name] * weight };
  }).filter(({ rating }) => rating > 0);
  return (
    <DataTable
      label="The rating"
      nameHeading="Stat"
      columns={COLUMNS}
      rows={[...lines, { title: "Total", rating: stats.rating }]}
      keyOf={({ title }) => title}
      nameOf={({ title }) => title}
    />
  );
}
