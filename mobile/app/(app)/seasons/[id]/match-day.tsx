import { useRouteId } from "@/lib/url-state";
import { MatchDayEditorScreen } from "@/schedule";
import { AdminSeasonGate } from "@/season";

export default function MatchDayEditorPage() {
  return <AdminSeasonGate seasonId={useRouteId()} screen={MatchDayEditorScreen} />;
}
