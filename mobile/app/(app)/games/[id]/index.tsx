import { GameScreen } from "@/game";
import { useRouteId } from "@/lib/url-state";

export default function GamePage() {
  return <GameScreen gameId={useRouteId()} />;
}
