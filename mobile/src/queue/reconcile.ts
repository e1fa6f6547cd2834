import { playChanges, previewActions, type Play, type PlayChange, type Sheet } from "@flag-league/domain";
import { NO_ACCESS } from "@/api/request-error";
import type { Refused } from "./holds";
import { misfitOf, rebased } from "./rebase";
import { sortedByHistory } from "./second-copy";
import { isOnlyASheet, onSheet, playIdIn, sentOf, type StepContext, type StoredGame } from "./stored-game";

/** A game on the server at one moment, with the clientIds of this user's actions in its history. */
export type ServerCopy = { sheet: Sheet; clientIds: readonly string[] };

/** How the server's plays differ from those that the user has seen, but for what the pending actions put back. */
export function unseenChangesOf(game: StoredGame, latest: Sheet, userId: string): PlayChange[] {
  const changes = playChanges(game.sheet.plays, latest.plays);
  if (changes.length === 0) return changes;
  const { pending } = game;
  const asSent = previewActions({ ...latest, plays: [] }, sentOf(game), userId).plays;
  const isTouched = ({ clientId }: Play) => pending.some((action) => playIdIn(action) === clientId);
  const isAsSent = ({ play }: PlayChange) =>
    playChanges(asSent, [play]).every(({ change }) => change === "missing");
  const isPutBack = (each: PlayChange) =>
    each.change === "missing"
      ? pending.some(({ clientId }) => clientId === each.play.clientId)
      : isTouched(each.play) && isAsSent(each);
  const neverCounted = ({ change, play }: PlayChange) =>
    play.undone && change !== "undone" && !isTouched(play);
  return changes.filter((each) => !neverCounted(each) && !isPutBack(each));
}

/** The game in the light of the server's copy: up to date, ready to send, held, or awaiting a review. */
export function reconciled(
  before: StoredGame,
  { sheet: latest, clientIds }: ServerCopy,
  context: StepContext,
): StoredGame {
  const game = sortedByHistory(before, clientIds, context);
  if (game.pending.length === 0) return onSheet(game, latest);

  const reason = misfitOf(game, latest, context);
  if (reason) return { ...game, latest, hold: { reason } };

  const wasReset = latest.resets > game.sheet.resets;
  const needsReview = wasReset || unseenChangesOf(game, latest, context.actor.userId).length > 0;
  return needsReview ? { ...game, latest, hold: undefined } : rebased(game, latest, context);
}

/** The game when the server will not show it. If it has gone, as after a restore, the phone has its only plays. */
export function unreadable(game: StoredGame, { status, message }: Refused): StoredGame | undefined {
  if (isOnlyASheet(game)) return undefined;
  const hold = { reason: status === 403 ? `${NO_ACCESS}. ${message}` : message };
  if (status === 404 && game.sheet.plays.length > 0)
    return { sheet: game.sheet, pending: [...sentOf(game), ...game.pending], hold };
  return game.pending.length > 0 ? { ...game, hold } : game;
}
