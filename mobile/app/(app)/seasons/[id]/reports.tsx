import { useRouteId } from "@/lib/url-state";
import { ReportsScreen } from "@/standings";
import { AdminSeasonGate } from "@/season";

export default function ReportsPage() {
  return <AdminSeasonGate seasonId={useRouteId()} screen={ReportsScreen} />;
}
