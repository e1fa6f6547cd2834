import { isAdminOf, type Actor } from "../account/roles";
import { LIMITS } from "../limits";
import { conflict, forbidden, notFound, type Refusal } from "../refusal";
import { seasonClosed } from "../season/lifecycle";
import type { Action, ActionKind } from "./actions";
import { refuseCredits, refuseMarks, refuseTeam } from "./check-players";
import { playIn } from "./play-log";
import type { GameSummary, Sheet } from "./sheet";
import { RECORDABLE_STATES, START_WINDOW_MS, UNSETTLED_STATES, type GameState } from "./states";

type ActionRule = {
  states: readonly GameState[];
  /** Where it is accepted and changes nothing, since a refusal would hold up a phone's whole queue. */
  idleIn?: readonly GameState[];
  adminOnly?: true;
  /** It brings the game nearer its end, and so is taken past the limit on changes. */
  settles?: true;
  outcome: string;
};

const ACTION_RULES: Record<ActionKind, ActionRule> = {
  attendance: { states: RECORDABLE_STATES, outcome: "check-in is closed" },
  "no-show": {
    states: RECORDABLE_STATES,
    idleIn: ["forfeit", "cancelled"],
    outcome: "a no-show cannot be reported",
  },
  start: { states: ["scheduled"], idleIn: ["live"], outcome: "it cannot be started" },
  play: { states: ["live"], outcome: "plays cannot be recorded" },
  credit: { states: ["live"], outcome: "its plays cannot be changed" },
  undo: { states: ["live"], outcome: "its plays cannot be undone" },
  submit: { states: ["live"], idleIn: ["submitted"], settles: true, outcome: "it cannot be submitted" },
  recall: { states: ["submitted"], idleIn: ["live"], outcome: "it cannot be recalled" },
  confirm: { states: ["submitted"], adminOnly: true, settles: true, outcome: "it cannot be confirmed" },
  forfeit: { states: UNSETTLED_STATES, adminOnly: true, settles: true, outcome: "it cannot be forfeited" },
  cancel: { states: UNSETTLED_STATES, adminOnly: true, settles: true, outcome: "it cannot be cancelled" },
  reopen: {
    states: ["submitted", "final", "forfeit", "cancelled"],
    adminOnly: true,
    outcome: "there is nothing to reopen",
  },
  reset: { states: ["live"], adminOnly: true, outcome: "it cannot be reset" },
};

const STATE_PHRASES: Record<GameState, string> = {
  scheduled: "has not started",
  live: "is live",
  submitted: "has been submitted",
  final: "is final",
  forfeit: "was forfeited",
  cancelled: "was cancelled",
};

type Assignment = Pick<GameSummary, "leagueId" | "refereeId">;

export const mayRecord = (game: Assignment, actor: Actor): boolean =>
  isAdminOf(actor, game.leagueId) ||
  (game.refereeId === actor.userId && actor.roles.referee.includes(game.leagueId));

export const isAdminAction = (kind: ActionKind): boolean => ACTION_RULES[kind].adminOnly === true;

export const isAllowedInState = (kind: ActionKind, state: GameState): boolean =>
  ACTION_RULES[kind].states.includes(state);

export function refuseActor(game: Assignment, kind: ActionKind, actor: Actor): Refusal | undefined {
  if (isAdminAction(kind)) {
    return isAdminOf(actor, game.leagueId) ? undefined : forbidden("Only a league admin can do that.");
  }
  if (mayRecord(game, actor)) return undefined;
  return forbidden("Only the assigned referee or a league admin can record this game.");
}

function refuseStart(sheet: Sheet, at: string, actor: Actor): Refusal | undefined {
  if (sheet.seasonStatus !== "active")
    return conflict("season_not_active", "The season has not started yet.");
  const sinceKickoff = Date.parse(at) - Date.parse(sheet.startsAt);
  if (sinceKickoff < -START_WINDOW_MS) {
    return conflict("too_early", "A game can be started from 2 hours before kickoff.");
  }
  if (sinceKickoff > START_WINDOW_MS && !isAdminOf(actor, sheet.leagueId)) {
    return conflict("too_late", "Kickoff was more than 2 hours ago, so an admin has to start this game.");
  }
  return undefined;
}

function refuseContent(sheet: Sheet, action: Action, actor: Actor): Refusal | undefined {
  switch (action.kind) {
    case "attendance":
      return refuseMarks(sheet, action.marks);
    case "no-show":
      return action.teamIds.map((teamId) => refuseTeam(sheet, teamId)).find(Boolean);
    case "start":
      return refuseStart(sheet, action.at, actor);
    case "play":
      if (sheet.plays.length >= LIMITS.playsPerGame) {
        return conflict("too_many_plays", `A game holds at most ${LIMITS.playsPerGame} plays.`);
      }
      return refuseCredits(sheet, action);
    case "credit":
    case "undo": {
      const play = playIn(sheet, action.playClientId);
      if (!play) return notFound("play");
      if (action.kind === "undo" || play.undone) return undefined;
      return refuseCredits(sheet, {
        ...action,
        type: action.type ?? play.type,
        teamId: action.teamId ?? play.teamId,
      });
    }
    case "forfeit":
      return refuseTeam(sheet, action.winnerTeamId);
    default:
      return undefined;
  }
}

/** Why this actor may not take this action on this sheet, if there is a reason. */
export function refuseAction(sheet: Sheet, action: Action, actor: Actor): Refusal | undefined {
  const wrongActor = refuseActor(sheet, action.kind, actor);
  if (wrongActor) return wrongActor;
  if (sheet.seasonStatus === "closed") return seasonClosed();
  const { idleIn, settles, outcome } = ACTION_RULES[action.kind];
  const isIdle = idleIn?.includes(sheet.state);
  if (!isIdle && !isAllowedInState(action.kind, sheet.state)) {
    return conflict("wrong_state", `This game ${STATE_PHRASES[sheet.state]}, so ${outcome}.`);
  }
  if ((isIdle || !settles) && sheet.version >= LIMITS.actionsPerGame) {
    return conflict("too_many_actions", `A game takes at most ${LIMITS.actionsPerGame} changes.`);
  }
  return isIdle ? undefined : refuseContent(sheet, action, actor);
}
