import { countOf, STAGE_LABELS, type LeagueSummary, type TeamSummary } from "@flag-league/domain";
import { router, type Href } from "expo-router";
import { Crest, ListCard, ListRow } from "@/components/ui";

export function LeagueList({
  leagues,
  pathOf,
}: {
  leagues: LeagueSummary[];
  pathOf(league: LeagueSummary): Href;
}) {
  return (
    <ListCard>
      {leagues.map((league) => (
        <ListRow
          key={league.id}
          leading={<Crest name={league.name} gold />}
          title={league.name}
          detail={`${league.season.name} · ${STAGE_LABELS[league.season.status]}`}
          onPress={() => router.push(pathOf(league))}
        />
      ))}
    </ListCard>
  );
}

export function TeamList({ teams }: { teams: TeamSummary[] }) {
  return (
    <ListCard>
      {teams.map(({ id, name, playerCount, jersey }) => (
        <ListRow
          key={id}
          leading={<Crest name={name} />}
          title={name}
          detail={`${countOf(playerCount, "player")}${jersey === null ? "" : ` · You wear #${jersey}`}`}
          onPress={() => router.push(`/teams/${id}`)}
        />
      ))}
    </ListCard>
  );
}
