import { naming, personOf, playersOf, playIn, type Play, type Sheet } from "@flag-league/domain";
import { misfitOf, rebased } from "./rebase";
import { isUndecided, type Review, type ReviewItem } from "./review";
import {
  hasMovedOn,
  idsOf,
  playIdIn,
  type QueuedAction,
  type StepContext,
  type StoredGame,
} from "./stored-game";
import type { Tap } from "./taps";

const keepsMine = ({ choice }: ReviewItem): boolean =>
  choice === "keep" || choice === "both" || choice === "mine";

/** Gives the server's play whichever players are named, this phone's first. */
function creditToMerge(mine: Play, theirs: Play, { aliases }: Sheet): Tap[] {
  const [myFirst, mySecond] = playersOf(mine).map((userId) => userId && personOf(aliases, userId));
  const [theirFirst, theirSecond] = playersOf(theirs);
  const first = myFirst ?? (theirFirst === mySecond ? undefined : theirFirst);
  const second = mySecond ?? theirSecond;
  if (first === theirFirst && second === theirSecond) return [];
  return [
    {
      kind: "credit",
      playClientId: theirs.clientId,
      ...naming([first, second === first ? undefined : second]),
    },
  ];
}

/** What a choice does to the server's play. */
function tapsFor(item: ReviewItem, latest: Sheet, last: QueuedAction): Tap[] {
  const { mine, theirs, choice, isCorrection } = item;
  // It shows as undone here by someone else's undo, which a restore has taken away.
  if (mine?.undone && keepsMine(item) && last.kind !== "undo")
    return [{ kind: "undo", playClientId: mine.clientId }];
  if (!mine || !theirs || isCorrection) return [];
  if (choice === "mine") return [{ kind: "undo", playClientId: theirs.clientId }];
  return choice === "one" ? creditToMerge(mine, theirs, latest) : [];
}

function pendingAfter({ game, latest, items, wasReset }: Review, { newId }: StepContext): QueuedAction[] {
  // With none of its plays, the check-in and submit of a game that was reset would only start it again.
  if (wasReset && !items.some(keepsMine)) return [];
  const itemOf = new Map(items.flatMap((item) => (item.mine ? [[item.mine.clientId, item]] : [])));
  const lastAbout = new Map(game.pending.map((action) => [playIdIn(action), action]));
  const unsentIds = new Set(game.pending.map(({ clientId }) => clientId));

  /** A play that was put in ahead of a discarded one stays ahead of its twin. */
  function inPlace(action: QueuedAction): QueuedAction {
    const next = action.kind === "play" && itemOf.get(action.before ?? "");
    return next && next.theirs && !keepsMine(next) ? { ...action, before: next.theirs.clientId } : action;
  }

  return game.pending.flatMap((action) => {
    const playId = playIdIn(action);
    if (playId === undefined) return action;
    const item = itemOf.get(playId);
    if (!item) return unsentIds.has(playId) || playIn(latest, playId) ? action : [];
    // At the last action about a play, every walk-on that it names has been checked in.
    const taps = lastAbout.get(playId) === action ? tapsFor(item, latest, action) : [];
    const added = taps.map((tap) => ({ ...tap, clientId: newId(), at: action.at }));
    return keepsMine(item) ? [inPlace(action), ...added] : added;
  });
}

/** The game as the review's present choices would leave it. */
export const outcomeOf = (review: Review, context: StepContext): StoredGame =>
  rebased({ ...review.game, pending: pendingAfter(review, context) }, review.latest, context);

/** It changes nothing unless every line is decided, and the review shows the very queue and sheet that are stored. */
export function settled(game: StoredGame, review: Review, context: StepContext): StoredGame {
  const isAsShown = !hasMovedOn(review.game, game) && idsOf(review.game.pending) === idsOf(game.pending);
  if (!isAsShown || game.hold || review.items.some(isUndecided)) return game;
  // What was recorded while the review waited may have no place on that sheet.
  const reason = misfitOf(game, review.latest, context);
  return reason ? { ...game, hold: { reason } } : outcomeOf({ ...review, game }, context);
}
