import { useRouteId } from "@/lib/url-state";
import { MatchDaysScreen } from "@/schedule";
import { AdminSeasonGate } from "@/season";

export default function MatchDaysPage() {
  return <AdminSeasonGate seasonId={useRouteId()} screen={MatchDaysScreen} />;
}
