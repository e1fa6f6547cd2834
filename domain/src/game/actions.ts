import * as z from "zod";
import { id, instant, reason } from "../api/fields";
import { LIMITS } from "../limits";
import { playType } from "./play-types";

const envelope = z.object({
  clientId: id,
  version: z.int32().min(0),
  /** The time of the tap. */
  at: instant,
});

const playerIds = z.array(id).max(2, "A play names at most two players.");
const mark = z.object({ userId: id, teamId: id, present: z.boolean() });
export type Mark = z.output<typeof mark>;

export const ACTION_BODIES = {
  attendance: envelope.extend({ marks: z.array(mark).max(4 * LIMITS.rosterSize) }),
  start: envelope,
  play: envelope.extend({ type: playType, teamId: id, playerIds: playerIds.default([]) }),
  credit: envelope.extend({ playClientId: id, playerIds }),
  undo: envelope.extend({ playClientId: id }),
  submit: envelope,
  confirm: envelope,
  forfeit: envelope.extend({ winnerTeamId: id }),
  cancel: envelope,
  reopen: envelope.extend({ reason }),
};

export type ActionKind = keyof typeof ACTION_BODIES;

type ActionsWithout<Left extends string> = {
  [Kind in ActionKind]: { kind: Kind } & Omit<z.output<(typeof ACTION_BODIES)[Kind]>, Left>;
};

/** One change to a game. The version is no part of it, since that is settled only when it is sent. */
export type Action<Kind extends ActionKind = ActionKind> = ActionsWithout<"version">[Kind];

/** An action as a screen asks for it, before it has an id and a time. */
export type Intent<Kind extends ActionKind = ActionKind> = ActionsWithout<
  "version" | "clientId" | "at"
>[Kind];

export type RefereeActionKind = "attendance" | "start" | "play" | "credit" | "undo" | "submit";
