import { useRouteId } from "@/lib/url-state";
import { AdminSeasonGate, RefereesScreen } from "@/season";

export default function RefereesPage() {
  return <AdminSeasonGate seasonId={useRouteId()} screen={RefereesScreen} />;
}
