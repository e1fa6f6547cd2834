import {
  naming,
  playChanges,
  previewActions,
  recordedPlayersOf,
  type Play,
  type Sheet,
} from "@flag-league/domain";
import { playIdIn, sentOf, type QueuedAction, type StepContext, type StoredGame } from "./stored-game";

/**
 * Someone else's corrections of these plays were lost along with them. They are made again, before any last
 * submit, or a touchdown that an admin had struck out would come back.
 */
function withCorrectionsSeen(
  lost: QueuedAction[],
  seen: Sheet,
  { actor, newId }: StepContext,
): QueuedAction[] {
  const place = lost.findLastIndex(({ kind }) => kind !== "submit") + 1;
  const at = lost[place - 1]?.at ?? "";
  // A play that the server still has, and of which only corrections were lost, starts out standing.
  const isAbout = ({ clientId }: Play) => lost.some((action) => playIdIn(action) === clientId);
  const corrected = seen.plays
    .filter((play) => isAbout(play) && !lost.some(({ clientId }) => clientId === play.clientId))
    .map((play) => ({ ...play, undone: false }));
  const asTapped = previewActions({ ...seen, plays: corrected }, lost, actor.userId).plays;
  const corrections = playChanges(asTapped, seen.plays).flatMap(({ change, play }): QueuedAction[] => {
    if (change !== "undone" && change !== "credited") return [];
    const stamp = { clientId: newId(), at, playClientId: play.clientId };
    if (change === "undone") return [{ kind: "undo", ...stamp }];
    return [
      { kind: "credit", ...stamp, type: play.type, teamId: play.teamId, ...naming(recordedPlayersOf(play)) },
    ];
  });
  return [...lost.slice(0, place), ...corrections, ...lost.slice(place)];
}

/** What the history holds is sent, though its reply was lost. What it lacks is pending, though it was acknowledged. */
export function sortedByHistory(
  game: StoredGame,
  clientIds: readonly string[],
  context: StepContext,
): StoredGame {
  const stored = new Set(clientIds);
  const isStored = ({ clientId }: QueuedAction) => stored.has(clientId);
  const arrived = game.pending.filter(isStored);
  const lost = sentOf(game).filter((action) => !isStored(action));
  if (arrived.length + lost.length === 0) return game;
  return {
    ...game,
    sheet: previewActions(game.sheet, arrived, context.actor.userId),
    sent: { actions: [...sentOf(game).filter(isStored), ...arrived], at: context.now },
    pending: [
      ...withCorrectionsSeen(lost, game.sheet, context),
      ...game.pending.filter((action) => !isStored(action)),
    ],
  };
}
