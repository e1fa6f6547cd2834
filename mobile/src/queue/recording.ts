import { playIn, previewActions, type Play, type Sheet } from "@flag-league/domain";
import { causeOf } from "./holds";
import { sentOf, type QueuedAction, type StoredGame } from "./stored-game";

/** One game as the screen shows it. */
export type Recording = {
  /** The stored sheet with the pending actions applied. */
  sheet: Sheet;
  pending: readonly QueuedAction[];
  /** Unsent plays that have not been undone. */
  pendingPlays: number;
  /** Of the plays that stand, the last one entered on this phone. */
  lastOwnPlay?: Play;
  /** The note of the last submit on this phone. */
  lastNote?: string;
  heldReason?: string;
  /** Set if this one action is why the queue is held. */
  heldBy?: QueuedAction;
  needsReview: boolean;
};

const lastPreviews = new WeakMap<Sheet, { applied: readonly QueuedAction[]; sheet: Sheet }>();

/** Carries on from the last preview while the queue only grows, so a long game offline costs a tap no more. */
export function shownSheetOf({ sheet: stored, pending }: StoredGame, userId: string): Sheet {
  const last = lastPreviews.get(stored);
  const from = last?.applied.every((action, place) => action === pending[place])
    ? last
    : { applied: [], sheet: stored };
  const added = pending.slice(from.applied.length);
  const sheet = added.length > 0 ? previewActions(from.sheet, added, userId) : from.sheet;
  lastPreviews.set(stored, { applied: pending, sheet });
  return sheet;
}

export function recordingOf(game: StoredGame, userId: string): Recording {
  const { pending, hold, latest } = game;
  const sheet = shownSheetOf(game, userId);
  const unsent = new Set(pending.map(({ clientId }) => clientId));
  const newestFirst = [...sentOf(game), ...pending].reverse();
  const lastOwn = newestFirst.find(
    ({ kind, clientId }) => kind === "play" && playIn(sheet, clientId)?.undone === false,
  );
  return {
    sheet,
    pending,
    pendingPlays: sheet.plays.filter(({ clientId, undone }) => !undone && unsent.has(clientId)).length,
    lastOwnPlay: playIn(sheet, lastOwn?.clientId),
    lastNote: newestFirst.find((action) => action.kind === "submit")?.note,
    heldReason: hold?.reason,
    heldBy: causeOf(game),
    needsReview: latest !== undefined && !hold,
  };
}
