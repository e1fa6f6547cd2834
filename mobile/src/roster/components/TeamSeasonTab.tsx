import {
  leagueTable,
  LEAGUE_DEFAULTS,
  type GameSummary,
  type PlayerSeasonLine,
  type Team,
} from "@flag-league/domain";
import { router } from "expo-router";
import { DataTable, EmptyState, Loaded, Section, StatTiles } from "@/components/ui";
import { FixtureList, STAT_COLUMNS, STAT_KEY } from "@/game";
import { useTeamSeason } from "../hooks";

type SummaryProps = { team: Team; seasonId: string; games: GameSummary[]; players: PlayerSeasonLine[] };

function StatsSummary({ team, seasonId, games, players }: SummaryProps) {
  // Only the record is shown, so the points rules make no difference.
  const [record] = leagueTable([team], games, LEAGUE_DEFAULTS.pointsRules);
  if (!record?.played)
    return <EmptyState icon="chart" title="No results yet" text="Stats appear once a game is final." />;
  return (
    <>
      <StatTiles
        tiles={[
          { label: "Played", value: record.played },
          { label: "Record, W–D–L", value: `${record.won}–${record.drawn}–${record.lost}` },
          { label: "Points for", value: record.pointsFor },
          { label: "Points against", value: record.pointsAgainst },
        ]}
      />
      <Section title="Players, in final games" note={STAT_KEY}>
        <DataTable
          label="Player totals"
          nameHeading="Player"
          columns={STAT_COLUMNS}
          rows={players}
          keyOf={({ userId }) => userId}
          nameOf={({ displayName }) => displayName}
          onPress={({ userId }) => router.push(`/players/${userId}?season=${seasonId}`)}
        />
      </Section>
    </>
  );
}

export function TeamSeasonTab({
  team,
  seasonId,
  tab,
}: {
  team: Team;
  seasonId: string;
  tab: "schedule" | "stats";
}) {
  return (
    <Loaded query={useTeamSeason(team.id, seasonId)}>
      {({ games, players }) => {
        if (tab === "stats")
          return <StatsSummary team={team} seasonId={seasonId} games={games} players={players} />;
        if (games.length > 0) return <FixtureList games={games} />;
        return (
          <EmptyState
            icon="calendar"
            title="No games yet"
            text="They appear when the admin sets the match days."
          />
        );
      }}
    </Loaded>
  );
}
