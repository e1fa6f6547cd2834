import { refuseClosing, refuseStarting, UNSETTLED_STATES } from "@flag-league/domain";
import { Notice } from "@/components/ui";
import { FixtureList } from "@/game";
import type { AdminSeason } from "@/lib/admin-season";
import { MoreGames, useGames } from "@/schedule";

function UnsettledGames({ seasonId }: { seasonId: string }) {
  const { query, showMore } = useGames({ seasonId, states: UNSETTLED_STATES }, 5);
  const refusal = refuseClosing(query.data?.total ?? 0);
  if (!query.data || !refusal) return null;
  return (
    <>
      <Notice kind="problem" text={refusal.message} />
      <FixtureList games={query.data.games} step={Infinity} />
      <MoreGames {...query.data} onPress={showMore} />
    </>
  );
}

/** What stands in the way of the season's next step now, so that it goes as soon as it is put right. */
export function StepBlockers({ season }: Pick<AdminSeason, "season">) {
  if (season.status === "active") return <UnsettledGames seasonId={season.id} />;
  const refusal = refuseStarting(season.teams.length);
  return refusal && <Notice kind="problem" text={refusal.message} />;
}
