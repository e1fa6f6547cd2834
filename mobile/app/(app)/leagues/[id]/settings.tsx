import { LeagueSettingsScreen } from "@/league";
import { useRouteId } from "@/lib/url-state";

export default function LeagueSettingsPage() {
  return <LeagueSettingsScreen leagueId={useRouteId()} />;
}
