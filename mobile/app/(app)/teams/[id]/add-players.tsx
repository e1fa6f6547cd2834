import { useRouteId } from "@/lib/url-state";
import { AddPlayersScreen } from "@/roster";

export default function AddPlayersPage() {
  return <AddPlayersScreen teamId={useRouteId()} />;
}
