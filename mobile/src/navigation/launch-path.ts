import { currentSession } from "@/api/session";
import { gameToReopen } from "@/queue/open-game";

/** "/" in a browser, and the app's bare scheme on a phone. */
const PLAIN_LAUNCH = /^(\w+:\/\/)?\/?$/;

/** An app that was closed in mid-game opens on that game, unless a link asked for something else. */
export function launchPath(asked: string): string {
  const userId = currentSession()?.userId;
  const gameId = userId && PLAIN_LAUNCH.test(asked) && gameToReopen(userId);
  return gameId ? `/games/${gameId}/record` : asked;
}
