import { useRouteId } from "@/lib/url-state";
import { MvpScreen } from "@/awards";
import { AdminSeasonGate } from "@/season";

export default function MvpPage() {
  return <AdminSeasonGate seasonId={useRouteId()} screen={MvpScreen} />;
}
