import { AwardScreen } from "@/awards";
import { useRouteId } from "@/lib/url-state";

export default function AwardPage() {
  return <AwardScreen id={useRouteId()} />;
}
