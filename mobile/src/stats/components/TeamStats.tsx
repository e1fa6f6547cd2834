import { countOf, endpoints, shirtAndName } from "@flag-league/domain";
import { router } from "expo-router";
import { useRead } from "@/api";
import { DataTable, EmptyState, Loaded, Section, ShowMore, StatTiles } from "@/components/ui";
import { STAT_COLUMNS, STAT_KEY } from "@/game";

const TEAM_COLUMNS = STAT_COLUMNS.filter(({ deciding }) => !deciding);

export function TeamStats({ teamId, seasonId }: { teamId: string; seasonId: string }) {
  return (
    <Loaded query={useRead(endpoints.teamStats, { params: { id: teamId }, query: { seasonId } })}>
      {({ record, totals, players }) =>
        record?.played ? (
          <>
            <StatTiles
              tiles={[
                { label: "Played", value: record.played },
                { label: "Record, W–D–L", value: `${record.won}–${record.drawn}–${record.lost}` },
                { label: "Points for", value: record.pointsFor },
                { label: "Points against", value: record.pointsAgainst },
              ]}
            />
            <Section
              title="Team totals"
              note="Every play in a final game counts here, with or without a player."
            >
              <DataTable
                label="Team totals"
                nameHeading="Team"
                columns={TEAM_COLUMNS}
                rows={[totals]}
                keyOf={() => teamId}
                nameOf={() => record.teamName}
              />
            </Section>
            {players.length > 0 && (
              <Section title="Players, in final games" note={STAT_KEY}>
                <ShowMore items={players} step={5}>
                  {(shown) => (
                    <DataTable
                      label="Player totals"
                      nameHeading="Player"
                      columns={STAT_COLUMNS}
                      rows={shown}
                      keyOf={({ userId }) => userId}
                      nameOf={shirtAndName}
                      detailOf={({ gamesPresent }) => countOf(gamesPresent, "game")}
                      onPress={({ userId }) => router.push(`/players/${userId}?seasonId=${seasonId}`)}
                    />
                  )}
                </ShowMore>
              </Section>
            )}
          </>
        ) : (
          <EmptyState icon="chart" title="No results yet" text="Stats appear once a game is final." />
        )
      }
    </Loaded>
  );
}
