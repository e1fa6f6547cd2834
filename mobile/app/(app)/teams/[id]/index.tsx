import { TeamScreen } from "@/roster";
import { useRouteId } from "@/lib/url-state";

export default function TeamPage() {
  return <TeamScreen teamId={useRouteId()} />;
}
