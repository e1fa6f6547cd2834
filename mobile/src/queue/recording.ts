import { playChanges, previewActions, type PlayChange, type Sheet } from "@flag-league/domain";
import type { QueuedAction, QueueStorage } from "./queue-storage";

/** What a request was sent for: the queue's first action, at the stored sheet's version. */
export type Head = { action: QueuedAction; sheet: Sheet };

/** The server's log differs from the one that the pending actions were tapped on. */
export type Conflict = { head: Head; latest: Sheet };

/** One game as the screen shows it. */
export type Recording = {
  /** The stored sheet with the pending actions applied. */
  sheet: Sheet;
  pending: QueuedAction[];
  /** Unsent plays that have not been undone. */
  pendingPlays: number;
  heldReason?: string;
  review?: { conflict: Conflict; changes: PlayChange[] };
};

export function headOf(storage: QueueStorage, gameId: string): Head | undefined {
  const [sheet, [action]] = [storage.sheet(gameId), storage.pending(gameId)];
  return sheet && action && { action, sheet };
}

/** False once another tab, or the user, has moved the queue on. Whatever was learnt for `head` is then void. */
export function isStillHead(storage: QueueStorage, head: Head): boolean {
  const now = headOf(storage, head.sheet.id);
  return now?.action.clientId === head.action.clientId && now.sheet.version === head.sheet.version;
}

export function heldReasonOf(
  storage: QueueStorage,
  gameId: string,
  first: QueuedAction | undefined,
): string | undefined {
  const hold = storage.hold(gameId);
  return hold?.clientId === first?.clientId ? hold?.reason : undefined;
}

const lastPreviews = new WeakMap<Sheet, { applied: QueuedAction[]; sheet: Sheet }>();

/** Carries on from the last preview while the queue only grows, so a long game offline costs a tap no more. */
function previewOf(stored: Sheet, pending: QueuedAction[], userId: string): Sheet {
  const last = lastPreviews.get(stored);
  const from = last?.applied.every((action, place) => action === pending[place])
    ? last
    : { applied: [], sheet: stored };
  const added = pending.slice(from.applied.length);
  const sheet = added.length > 0 ? previewActions(from.sheet, added, userId) : from.sheet;
  lastPreviews.set(stored, { applied: pending, sheet });
  return sheet;
}

export function recordingOf(
  storage: QueueStorage,
  userId: string,
  gameId: string,
  conflict?: Conflict,
): Recording | undefined {
  const stored = storage.sheet(gameId);
  if (!stored) return undefined;
  const pending = storage.pending(gameId);
  const sheet = previewOf(stored, pending, userId);
  const isOpen = conflict && isStillHead(storage, conflict.head);
  return {
    sheet,
    pending,
    pendingPlays: sheet.plays.slice(stored.plays.length).filter((play) => !play.undone).length,
    heldReason: heldReasonOf(storage, gameId, pending[0]),
    review: isOpen ? { conflict, changes: playChanges(stored.plays, conflict.latest.plays) } : undefined,
  };
}

/** What a review asks about: each unsent play, and each unsent change to a play that the server already has. */
export function reviewItemsOf(pending: readonly QueuedAction[]): QueuedAction[] {
  const unsent = new Set(pending.map(({ clientId }) => clientId));
  return pending.filter(
    (action) => action.kind === "play" || ("playClientId" in action && !unsent.has(action.playClientId)),
  );
}
