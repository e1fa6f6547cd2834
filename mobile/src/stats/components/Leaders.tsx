import { awardTitle, endpoints, MEASURES, type Leader, type Measure } from "@flag-league/domain";
import { router } from "expo-router";
import { useRead } from "@/api";
import { useRowLimit } from "@/awards";
import { Chips, DataTable, EmptyState, Loaded, Section, type Column } from "@/components/ui";
import { useUrlChoice } from "@/lib/url-state";
import { MEASURE_NAMES, MEASURE_OPTIONS } from "../measures";

const NOTE =
  "From final games in which the player was present (GP). An award holder can win no other this season.";

/** The chosen figure comes last. A phone has room for no other. */
const columnsFor = (by: Measure): Column<Leader>[] => [
  { heading: "GP", spoken: "Games present", cell: ({ games }) => games },
  ...[...MEASURES.filter((name) => name !== by), by].map((name) => ({
    heading: MEASURE_NAMES[name].short,
    spoken: MEASURE_NAMES[name].title,
    deciding: name === by,
    wideOnly: name !== by,
    cell: (player: Leader) => player[name],
  })),
];

export function Leaders({ seasonId }: { seasonId: string }) {
  const [by = "rating", setBy] = useUrlChoice("by", MEASURE_OPTIONS);
  const { limit, options, more } = useRowLimit(10, `${seasonId} ${by}`);
  const leaders = useRead(endpoints.leaders, { params: { id: seasonId }, query: { by, limit } }, options);
  const title = `Leaders by ${MEASURE_NAMES[by].title.toLowerCase()}`;
  return (
    <>
      <Chips label="Order by" options={MEASURE_OPTIONS} value={by} onChange={setBy} scrolls />
      <Loaded query={leaders}>
        {({ players, total }) =>
          total === 0 ? (
            <EmptyState
              icon="leaders"
              title="No leaders yet"
              text="Players appear here once a game is final."
            />
          ) : (
            <Section title={title} note={NOTE}>
              <DataTable
                label={title}
                nameHeading="Player"
                columns={columnsFor(by)}
                rows={players}
                keyOf={({ userId }) => userId}
                placeOf={({ rank }) => rank}
                nameOf={({ displayName }) => displayName}
                detailOf={({ walkOn, jersey, teamName }) =>
                  `${walkOn ? "Walk-on" : `#${jersey}`} · ${teamName}`
                }
                markOf={({ award }) => (award ? awardTitle(award.category, award.matchDayNumber) : undefined)}
                onPress={({ userId }) => router.push(`/players/${userId}?seasonId=${seasonId}`)}
              />
              {more(total)}
            </Section>
          )
        }
      </Loaded>
    </>
  );
}
