import { countOf } from "@flag-league/domain";
import { router } from "expo-router";
import { FlaggedAwards } from "@/awards";
import { Badge, Button, Chips, ListCard, ListRow, Page, Section } from "@/components/ui";
import { FixtureList } from "@/game";
import { JoinCode } from "@/league";
import type { AdminSeason } from "@/lib/admin-season";
import { MoreGames, useGameCount, useGames } from "@/schedule";
import { useRegistrations } from "../hooks";
import { SeasonStatusCard } from "./SeasonStatusCard";

function ResultsToConfirm({ seasonId }: { seasonId: string }) {
  const { query, showMore } = useGames({ seasonId, states: ["submitted"] }, 5);
  if (!query.data?.total) return null;
  return (
    <Section title="Results to confirm" note="A sheet becomes final by itself 24 hours after it arrives.">
      <FixtureList games={query.data.games} step={Infinity} />
      <MoreGames {...query.data} onPress={showMore} />
    </Section>
  );
}

export function DashboardScreen(props: AdminSeason) {
  const { season, league, isClosed } = props;
  const gameCount = useGameCount({ seasonId: season.id });
  const pending =
    useRegistrations(season.id).data?.registrations.filter(({ status }) => status === "pending").length ?? 0;
  const open = (page: "registrations" | "match-days" | "referees" | "awards" | "reports") => () =>
    router.push(`/seasons/${season.id}/${page}`);
  const seasons = league.seasons.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Page
      title={season.leagueName}
      subtitle={season.name}
      action={
        <Button
          label="League settings"
          icon="settings"
          size="round"
          variant="quiet"
          onPress={() => router.push(`/leagues/${league.id}/settings`)}
        />
      }
      pinned={
        seasons.length > 1 && (
          <Chips
            label="Season"
            options={seasons}
            value={season.id}
            onChange={(id) => router.setParams({ id })}
            scrolls
          />
        )
      }
    >
      <SeasonStatusCard key={season.id} {...props} />
      <ResultsToConfirm seasonId={season.id} />
      {!isClosed && <FlaggedAwards seasonId={season.id} />}
      <ListCard>
        <ListRow
          icon="team"
          title="Registrations"
          detail={countOf(season.teams.length, "approved team")}
          trailing={pending > 0 && !isClosed && <Badge label={`${pending} pending`} ink="gold" />}
          onPress={open("registrations")}
        />
        <ListRow
          icon="calendar"
          title="Match days"
          detail={gameCount === undefined ? "Dates and fixtures" : countOf(gameCount, "game")}
          onPress={open("match-days")}
        />
        <ListRow icon="referee" title="Referees" detail="Invite and assign" onPress={open("referees")} />
        <ListRow icon="award" title="Awards" detail="Match-day and season MVPs" onPress={open("awards")} />
        <ListRow
          icon="chart"
          title="Reports"
          detail="Attendance, comparison, projection"
          onPress={open("reports")}
        />
        <ListRow
          icon="list"
          title="Standings and feed"
          detail="What every member sees"
          onPress={() => router.push(`/leagues/${league.id}?season=${season.id}`)}
        />
      </ListCard>
      {!isClosed && <JoinCode league={league} />}
    </Page>
  );
}
