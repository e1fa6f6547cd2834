import type { Play } from "./sheet";

export type PlayChange = { change: "added" | "undone" | "credited" | "missing"; play: Play };

/** How the server's log differs from the one that a phone last saw. */
export function playChanges(seen: readonly Play[], latest: readonly Play[]): PlayChange[] {
  const unmatched = new Map(seen.map((play) => [play.clientId, play]));
  const changes: PlayChange[] = [];
  for (const play of latest) {
    const before = unmatched.get(play.clientId);
    unmatched.delete(play.clientId);
    if (!before) changes.push({ change: "added", play });
    else if (before.undone !== play.undone) changes.push({ change: play.undone ? "undone" : "added", play });
    else if (before.playerIds.join() !== play.playerIds.join()) changes.push({ change: "credited", play });
  }
  // A play leaves the log only when the server is restored from a backup older than it.
  return [...changes, ...[...unmatched.values()].map((play) => ({ change: "missing" as const, play }))];
}
