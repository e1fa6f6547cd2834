import { LeagueScreen } from "@/league";
import { useRouteId } from "@/lib/url-state";

export default function LeaguePage() {
  return <LeagueScreen leagueId={useRouteId()} />;
}
