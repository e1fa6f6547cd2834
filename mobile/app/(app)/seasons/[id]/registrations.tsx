import { useRouteId } from "@/lib/url-state";
import { AdminSeasonGate, RegistrationsScreen } from "@/season";

export default function RegistrationsPage() {
  return <AdminSeasonGate seasonId={useRouteId()} screen={RegistrationsScreen} />;
}
