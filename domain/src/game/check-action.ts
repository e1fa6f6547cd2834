import { isAdminOf, type Actor } from "../account/roles";
import { hasRepeats } from "../collections";
import { LIMITS } from "../limits";
import { badInput, conflict, forbidden, notFound, type Refusal } from "../refusal";
import { seasonClosed } from "../season/lifecycle";
import { countOf } from "../words";
import type { Action, ActionKind, Mark } from "./actions";
import { findInSquads } from "./lineup";
import { PLAY_RULES } from "./play-types";
import { sidesOf, type GameSummary, type Play, type Sheet } from "./sheet";
import { RECORDABLE_STATES, START_WINDOW_MS, UNSETTLED_STATES, type GameState } from "./states";

const ACTION_RULES: Record<ActionKind, { states: readonly GameState[]; adminOnly?: true; outcome: string }> =
  {
    attendance: { states: RECORDABLE_STATES, outcome: "check-in is closed" },
    start: { states: RECORDABLE_STATES, outcome: "it cannot be started" },
    play: { states: ["live"], outcome: "plays cannot be recorded" },
    credit: { states: ["live"], outcome: "its plays cannot be changed" },
    undo: { states: ["live"], outcome: "its plays cannot be undone" },
    submit: { states: ["live"], outcome: "it cannot be submitted" },
    confirm: { states: ["submitted"], adminOnly: true, outcome: "it cannot be confirmed" },
    forfeit: { states: UNSETTLED_STATES, adminOnly: true, outcome: "it cannot be forfeited" },
    cancel: { states: UNSETTLED_STATES, adminOnly: true, outcome: "it cannot be cancelled" },
    reopen: {
      states: ["submitted", "final", "forfeit", "cancelled"],
      adminOnly: true,
      outcome: "there is nothing to reopen",
    },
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
  if (sheet.state === "live") return undefined;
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

const teamNameOf = (sheet: Sheet, teamId: string): string | undefined =>
  sidesOf(sheet).find((side) => side.teamId === teamId)?.name;

const refuseTeam = (sheet: Sheet, teamId: string): Refusal | undefined =>
  teamNameOf(sheet, teamId) === undefined
    ? badInput("wrong_team", "That team is not in this game.")
    : undefined;

function refusePlayer(sheet: Sheet, userId: string, teamId: string): Refusal | undefined {
  if (findInSquads(sheet, userId, teamId)) return undefined;
  const name = sheet.squads.find((member) => member.userId === userId)?.displayName ?? "That player";
  return badInput("wrong_player", `${name} is not on the roster of ${teamNameOf(sheet, teamId)}.`);
}

/** Someone on both teams plays for one side. A check-in can move them until a play names them. */
function refuseSideChange(
  sheet: Sheet,
  userId: string,
  teamId: string,
  by: "checkIn" | "play",
): Refusal | undefined {
  const entry = sheet.attendance.find((attendee) => attendee.userId === userId);
  if (!entry || entry.teamId === teamId) return undefined;
  const hasPlayed = sheet.plays.some((play) => !play.undone && play.playerIds.includes(userId));
  if (!hasPlayed && (by === "checkIn" || !entry.present)) return undefined;
  return conflict(
    "other_side",
    `${entry.displayName} plays for ${teamNameOf(sheet, entry.teamId)} in this game.`,
  );
}

const refuseMark = (sheet: Sheet, { userId, teamId, present }: Mark): Refusal | undefined =>
  refuseTeam(sheet, teamId) ??
  refusePlayer(sheet, userId, teamId) ??
  (present ? refuseSideChange(sheet, userId, teamId, "checkIn") : undefined);

function refuseCredits(sheet: Sheet, play: Pick<Play, "type" | "teamId" | "playerIds">): Refusal | undefined {
  const { label, parts } = PLAY_RULES[play.type];
  if (play.playerIds.length > parts.length) {
    return badInput("too_many_players", `${label} names at most ${countOf(parts.length, "player")}.`);
  }
  if (hasRepeats(play.playerIds))
    return badInput("player_twice", "A play cannot name the same player twice.");
  return play.playerIds
    .map(
      (userId) =>
        refusePlayer(sheet, userId, play.teamId) ?? refuseSideChange(sheet, userId, play.teamId, "play"),
    )
    .find(Boolean);
}

function refuseContent(sheet: Sheet, action: Action, actor: Actor): Refusal | undefined {
  switch (action.kind) {
    case "attendance":
      return action.marks.map((mark) => refuseMark(sheet, mark)).find(Boolean);
    case "start":
      return refuseStart(sheet, action.at, actor);
    case "play":
      if (sheet.plays.length >= LIMITS.playsPerGame) {
        return conflict("too_many_plays", `A game holds at most ${LIMITS.playsPerGame} plays.`);
      }
      return refuseTeam(sheet, action.teamId) ?? refuseCredits(sheet, action);
    case "credit":
    case "undo": {
      const play = sheet.plays.find(({ clientId }) => clientId === action.playClientId);
      if (!play) return notFound("play");
      if (action.kind === "undo" || play.undone) return undefined;
      return refuseCredits(sheet, { ...play, playerIds: action.playerIds });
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
  const { adminOnly, outcome } = ACTION_RULES[action.kind];
  if (!isAllowedInState(action.kind, sheet.state)) {
    return conflict("wrong_state", `This game ${STATE_PHRASES[sheet.state]}, so ${outcome}.`);
  }
  if (!adminOnly && action.kind !== "submit" && sheet.version >= LIMITS.actionsPerGame) {
    return conflict("too_many_actions", `A game takes at most ${LIMITS.actionsPerGame} changes.`);
  }
  return refuseContent(sheet, action, actor);
}
