import {
  afterActions,
  GAME_LIMITS,
  LIMITS,
  VERSION_CONFLICT,
  type Batch,
  type BatchReceipt,
} from "@flag-league/domain";
import { heldBy, type Refused } from "./holds";
import {
  hasMovedOn,
  isBlocked,
  isSameChange,
  sentOf,
  type QueuedAction,
  type StepContext,
  type StoredGame,
} from "./stored-game";

const ENVELOPE_BYTES = 1000;

/** More than the phone's idea of the server's clock can be out by, just after a reply. */
const CLOCK_DOUBT_MS = 30_000;

/** In UTF-8, at most. */
const bytesOf = (text: string): number => text.length + 2 * text.replace(/[ -~]+/g, "").length;

/** As much of the queue as one request takes. */
export function nextBatchOf({ sheet, pending }: StoredGame): Batch {
  let room = LIMITS.bodyBytes - ENVELOPE_BYTES;
  const actions = pending
    .slice(0, GAME_LIMITS.actionsPerBatch)
    .filter((action, place) => (room -= bytesOf(JSON.stringify(action))) > 0 || place === 0);
  return { version: sheet.version, after: sheet.lastChangeId, actions };
}

/** The server took a tap dated in the future as made now. */
function notAfter(now: string, actions: readonly QueuedAction[]): QueuedAction[] {
  const at = new Date(Date.parse(now) + CLOCK_DOUBT_MS).toISOString();
  return actions.map((action) => (action.at > at ? { ...action, at } : action));
}

/**
 * The game after the server's answer to a batch. There is none unless the receipt names the very change that these
 * actions make on the stored sheet: the queue has moved on since, or they had been stored on another sheet before.
 */
export function afterReceipt(
  game: StoredGame,
  asked: StoredGame,
  receipt: BatchReceipt,
  { actor, now }: StepContext,
): StoredGame | undefined {
  const accepted = game.pending.slice(0, receipt.accepted);
  const sheet = afterActions(game.sheet, notAfter(now, accepted), actor.userId);
  if (isBlocked(game) || !isSameChange(sheet, receipt)) return undefined;
  const pending = game.pending.slice(receipt.accepted);
  // They keep the times that they were sent with, so that copies old and new arrive in order after a restore.
  const next = { sheet, pending, sent: { actions: [...sentOf(game), ...accepted], at: now } };
  const refused = { ...next, pending: asked.pending.slice(receipt.accepted) };
  return (receipt.refusal && afterRefusal(next, refused, receipt.refusal)) ?? next;
}

export const isStillAsked = (game: StoredGame, asked: StoredGame): boolean =>
  !hasMovedOn(asked, game) && game.pending[0]?.clientId === asked.pending[0]?.clientId;

/** The game after its batch's first action was refused. There is none for a conflict, or if the queue has moved on. */
export const afterRefusal = (
  game: StoredGame,
  asked: StoredGame,
  refusal: Refused,
): StoredGame | undefined =>
  isStillAsked(game, asked) && refusal.code !== VERSION_CONFLICT ? heldBy(game, refusal) : undefined;
