import { useRouteId } from "@/lib/url-state";
import { AwardsScreen } from "@/awards";
import { AdminSeasonGate } from "@/season";

export default function AwardsPage() {
  return <AdminSeasonGate seasonId={useRouteId()} screen={AwardsScreen} />;
}
