import { useRouteId } from "@/lib/url-state";
import { AdminSeasonGate, DashboardScreen } from "@/season";

export default function DashboardPage() {
  return <AdminSeasonGate seasonId={useRouteId()} screen={DashboardScreen} />;
}
