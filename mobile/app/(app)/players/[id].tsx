import { PlayerScreen } from "@/stats";
import { useRouteId } from "@/lib/url-state";

export default function PlayerPage() {
  return <PlayerScreen userId={useRouteId()} />;
}
