import { idsNamedIn, refuseAction } from "@flag-league/domain";
import {
  idsOf,
  onSheet,
  playIdIn,
  type QueuedAction,
  type StepContext,
  type StoredGame,
} from "./stored-game";

export type Refused = { status: number; code: string; message: string };

/** These are about what an action names. Any other refusal is about the game, and would meet the next action too. */
const ABOUT_ONE_ACTION = ["other_side", "id_taken", "client_id_taken", "too_many_walk_ons", "too_many_plays"];

export const causeOf = ({ hold, pending: [first] }: StoredGame): QueuedAction | undefined =>
  first && hold?.clientId === first.clientId ? first : undefined;

/** A refused play that has since been corrected or undone goes without its players. What follows puts it right. */
export function withCauseCorrected(game: StoredGame): StoredGame {
  const cause = causeOf(game);
  if (!cause || !("playerIds" in cause) || idsNamedIn(cause).length === 0) return game;
  const later = game.pending.slice(1);
  if (!later.some((action) => playIdIn(action) === playIdIn(cause))) return game;
  return {
    ...game,
    hold: undefined,
    pending: [{ ...cause, playerIds: [], secondPlayerId: undefined }, ...later],
  };
}

/** The game once its first pending action has been refused. */
export function heldBy(game: StoredGame, { status, code, message }: Refused): StoredGame {
  const [first] = game.pending;
  if (!first) return game;
  const isCause =
    status === 400 || ABOUT_ONE_ACTION.includes(code) || (status === 404 && "playClientId" in first);
  return withCauseCorrected({
    ...game,
    hold: { reason: message, clientId: isCause ? first.clientId : undefined },
  });
}

/** What can be saved of a refused action: the marks of a check-in that are not themselves refused. */
function remainsOf(
  cause: QueuedAction,
  { sheet }: StoredGame,
  { actor, newId }: StepContext,
): QueuedAction[] {
  if (cause.kind !== "attendance") return [];
  const marks = cause.marks.filter((mark) => !refuseAction(sheet, { ...cause, marks: [mark] }, actor));
  return marks.length > 0 && marks.length < cause.marks.length
    ? [{ ...cause, clientId: newId(), marks }]
    : [];
}

/** Drops the action that holds the queue, if that is still the one shown. A play's corrections go with it. */
export function withoutCause(game: StoredGame, shownId: string, context: StepContext): StoredGame {
  const cause = causeOf(game);
  if (cause?.clientId !== shownId) return game;
  const rest = game.pending.slice(1).filter((action) => playIdIn(action) !== shownId);
  return { ...game, hold: undefined, pending: [...remainsOf(cause, game, context), ...rest] };
}

/** Discards a held queue, unless another tab has added to it since it was shown. */
export function withoutHeld(game: StoredGame, shown: readonly QueuedAction[]): StoredGame {
  if (!game.hold || idsOf(game.pending) !== idsOf(shown)) return game;
  return onSheet({ ...game, pending: [] }, game.latest ?? game.sheet);
}
