import { recordedPlayersOf } from "./joined-players";
import type { Play } from "./sheet";

export type PlayChange = { change: "added" | "undone" | "credited" | "missing"; play: Play };

/** By the ids as recorded, so that joining two players changes no play. */
const contentOf = (play: Play): string => [play.type, play.teamId, ...recordedPlayersOf(play)].join();

/** How the server's log differs from the one that a phone last saw. */
export function playChanges(seen: readonly Play[], latest: readonly Play[]): PlayChange[] {
  const unmatched = new Map(seen.map((play) => [play.clientId, play]));
  const changes: PlayChange[] = [];
  for (const play of latest) {
    const before = unmatched.get(play.clientId);
    unmatched.delete(play.clientId);
    if (!before) changes.push({ change: "added", play });
    else if (before.undone !== play.undone) changes.push({ change: play.undone ? "undone" : "added", play });
    else if (contentOf(before) !== contentOf(play)) changes.push({ change: "credited", play });
  }
  // A play leaves the log only when the game is reset, or the server is restored from an older backup.
  return [...changes, ...[...unmatched.values()].map((play) => ({ change: "missing" as const, play }))];
}
