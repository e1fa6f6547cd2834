import type { Actor } from "../account/roles";
import { conflict, type Refusal } from "../refusal";
import { withTotals } from "./totals";
import type { Action } from "./actions";
import { refuseAction, refuseActor } from "./check-action";
import { lineupOf, withPlayerNamed } from "./lineup";
import { PLAY_RULES } from "./play-types";
import type { Play, Sheet } from "./sheet";

export const playIdOf = (gameId: string, clientId: string): string => `${gameId}.${clientId}`;

const withPlayersNamed = (sheet: Sheet, { playerIds, teamId }: Play): Sheet =>
  playerIds.reduce((next, userId) => withPlayerNamed(next, userId, teamId), sheet);

function withPlayAdded(sheet: Sheet, action: Action<"play">, userId: string): Sheet {
  const { clientId, type, teamId, playerIds, at } = action;
  if (sheet.plays.some((play) => play.clientId === clientId)) return sheet;
  const play: Play = {
    id: playIdOf(sheet.id, clientId),
    clientId,
    seq: sheet.plays.length + 1,
    type,
    teamId,
    playerIds,
    points: PLAY_RULES[type].points,
    undone: false,
    createdBy: userId,
    createdAt: at,
  };
  return withPlayersNamed({ ...sheet, plays: [...sheet.plays, play] }, play);
}

function withPlayChanged(sheet: Sheet, clientId: string, change: Partial<Play>): Sheet {
  const play = sheet.plays.find((candidate) => candidate.clientId === clientId);
  if (!play || play.undone) return sheet;
  const changed = { ...play, ...change };
  const plays = sheet.plays.map((candidate) => (candidate === play ? changed : candidate));
  return withPlayersNamed({ ...sheet, plays }, changed);
}

/** Whatever an action leaves alone keeps its identity, so a caller can tell what to store or redraw. */
function withEffect(sheet: Sheet, action: Action, userId: string): Sheet {
  switch (action.kind) {
    case "attendance":
      return action.marks.reduce(
        (next, mark) => withPlayerNamed(next, mark.userId, mark.teamId, mark.present),
        sheet,
      );
    case "start":
      if (sheet.startedAt !== null) return sheet;
      return { ...sheet, state: "live", startedAt: action.at, attendance: lineupOf(sheet, action.at) };
    case "play":
      return withPlayAdded(sheet, action, userId);
    case "credit":
      return withPlayChanged(sheet, action.playClientId, { playerIds: action.playerIds });
    case "undo":
      return withPlayChanged(sheet, action.playClientId, { undone: true });
    case "submit":
      return { ...sheet, state: "submitted" };
    case "confirm":
      return { ...sheet, state: "final" };
    case "forfeit":
      return { ...sheet, state: "forfeit", forfeitWinnerId: action.winnerTeamId };
    case "cancel":
      return { ...sheet, state: "cancelled" };
    case "reopen":
      return { ...sheet, state: sheet.startedAt === null ? "scheduled" : "live", forfeitWinnerId: null };
  }
}

/** The sheet as it would be with these actions, checked or not. It keeps its version. */
export const previewActions = (sheet: Sheet, actions: readonly Action[], userId: string): Sheet =>
  withTotals(actions.reduce((next, action) => withEffect(next, action, userId), sheet));

/** The sheet after an action that is known to be accepted. */
export function afterAction(sheet: Sheet, action: Action, userId: string): Sheet {
  const next = previewActions(sheet, [action], userId);
  next.version += 1;
  return next;
}

export const VERSION_CONFLICT = "version_conflict";

/** The one way that a game changes: the next sheet, or why not. A tap dated after `now` is taken as now. */
export function applyAction(
  sheet: Sheet,
  sent: Action & { version: number },
  actor: Actor,
  now: string,
): Sheet | Refusal {
  const action = sent.at > now ? { ...sent, at: now } : sent;
  const stale = () => conflict(VERSION_CONFLICT, "This game has changed since you loaded it.");
  const refusal =
    refuseActor(sheet, action.kind, actor) ??
    (sent.version === sheet.version ? refuseAction(sheet, action, actor) : stale());
  return refusal ?? afterAction(sheet, action, actor.userId);
}
