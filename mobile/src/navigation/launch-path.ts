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

const LINK_WITH_CODE = /\/(invite|join-team|join)\?code=[\w-]+/;

/**
 * The way in for a link with a code, until the user has a profile. `SignedInArea` would lose the code: it asks the
 * router before that has read a link that starts the app on Android, or that comes while the app is open.
 */
export function entryPath(asked: string): string | undefined {
  const session = currentSession();
  const [next, page] = LINK_WITH_CODE.exec(asked) ?? [];
  if (!next || session?.hasProfile) return undefined;
  const entry = session ? "/welcome" : page === "join" ? "/sign-in" : "/sign-up";
  return `${entry}?next=${encodeURIComponent(next)}`;
}
