import { RecorderScreen } from "@/recorder";
import { useRouteId } from "@/lib/url-state";

export default function RecorderPage() {
  return <RecorderScreen gameId={useRouteId()} />;
}
