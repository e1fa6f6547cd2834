import { countOf, type RefereeActionKind } from "@flag-league/domain";
import { useIsOnline, useIsOutOfDate } from "@/api";
import type { IconName } from "@/components/ui";
import { playIdIn, useStorageFailed, useUnsentGameIds, type Recording } from "@/queue";

/** The most telling first. */
export const ACTION_NAMES: Record<RefereeActionKind, string> = {
  submit: "submit",
  recall: "recall",
  "no-show": "no-show report",
  undo: "undo",
  credit: "correction",
  attendance: "check-in",
  start: "start",
  play: "play",
};

/** "3 plays", or with no play that stands, what does wait. */
export function whatWaits({ pending, pendingPlays }: Recording): string {
  if (pendingPlays > 0) return countOf(pendingPlays, "play");
  const lastHandIn = pending.findLast(({ kind }) => kind === "submit" || kind === "recall");
  if (lastHandIn) return ACTION_NAMES[lastHandIn.kind];
  // A play that was undone before it was sent changes nothing, so it is named only if nothing else waits.
  const ids = new Set<string | undefined>(pending.map(({ clientId }) => clientId));
  const kinds = new Set<string>(
    pending.filter((action) => !ids.has(playIdIn(action))).map(({ kind }) => kind),
  );
  return Object.entries(ACTION_NAMES).find(([kind]) => kinds.has(kind))?.[1] ?? ACTION_NAMES.undo;
}

export function useSyncStatus(recording: Recording): { icon: IconName; text: string } {
  const [isOnline, isOutOfDate, storageFailed] = [useIsOnline(), useIsOutOfDate(), useStorageFailed()];
  const otherGames = useUnsentGameIds().filter((gameId) => gameId !== recording.sheet.id).length;
  const own = recording.pending.length > 0 && whatWaits(recording);
  const others = otherGames > 0 && countOf(otherGames, "other game");
  const pending = `${own || others || "nothing"} pending`;

  if (recording.heldReason) return { icon: "alert", text: `Held – ${own} not sent` };
  if (recording.needsReview) return { icon: "alert", text: `Needs review – ${pending}` };
  if (storageFailed) return { icon: "alert", text: `Storage is full – ${pending}` };
  if (!isOnline) return { icon: "offline", text: `Offline – ${pending}` };
  if (isOutOfDate) return { icon: "alert", text: `App out of date – ${pending}` };
  if (own) return { icon: "sending", text: `Sending ${own}…` };
  return others
    ? { icon: "sending", text: `This game is sent – ${pending}` }
    : { icon: "synced", text: "Everything is sent" };
}
