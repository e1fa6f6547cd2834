import * as z from "zod";
import { personName } from "../account/names";
import { id, instant, reason, typedText, wholeNumber } from "../api/fields";
import { LIMITS } from "../limits";
import { playType } from "./play-types";

export const GAME_LIMITS = { actionsPerBatch: 500, walkOnsPerGame: 100, noteLength: 1000 } as const;

/** Text that may be left out, or left blank. */
const optionalText = (text: z.ZodType<string, string>) =>
  z
    .string()
    .nullish()
    .transform((typed) => typed?.trim() || undefined)
    .pipe(text.optional())
    .optional();

const refereeNote = optionalText(typedText("a note", GAME_LIMITS.noteLength));
export const walkOnName = optionalText(personName("a name"));

const stamp = z.object({
  clientId: id,
  /** The time of the tap. */
  at: instant,
});

/** Which sheet an action was tapped on. `after` tells two sheets of one version apart, as after a restore. */
export const sheetSeen = z.object({ version: z.int32().min(0), after: id.optional() });
export type SheetSeen = z.output<typeof sheetSeen>;

const playerIds = z.array(id).max(2, "A play names at most two players.");
/** For a play whose second player is known and whose first is not. */
const secondPlayerId = id.nullish();

const mark = z
  .object({
    userId: id,
    teamId: id,
    present: z.boolean(),
    /** The number worn in this game. */
    jersey: wholeNumber("A jersey", 0, 99).optional(),
    /** Someone on no roster, under an id that the sender makes up. */
    walkOn: z.boolean().optional(),
    displayName: walkOnName,
  })
  .refine(({ walkOn, jersey }) => !walkOn || jersey !== undefined, {
    error: "A walk-on needs a jersey number.",
    path: ["jersey"],
  });
export type Mark = z.output<typeof mark>;

export const ACTION_FIELDS = {
  attendance: stamp.extend({ marks: z.array(mark).max(4 * LIMITS.rosterSize) }),
  "no-show": stamp.extend({
    teamIds: z.array(id).min(1, "Say which team did not come.").max(2, "A game has two teams."),
    note: refereeNote,
  }),
  start: stamp,
  play: stamp.extend({
    type: playType,
    teamId: id,
    playerIds: playerIds.default([]),
    secondPlayerId,
    /** The play that this one goes just ahead of. */
    before: id.optional(),
  }),
  credit: stamp.extend({
    playClientId: id,
    playerIds,
    secondPlayerId,
    type: playType.optional(),
    teamId: id.optional(),
  }),
  undo: stamp.extend({ playClientId: id }),
  submit: stamp.extend({ note: refereeNote }),
  recall: stamp,
  confirm: stamp,
  forfeit: stamp.extend({ winnerTeamId: id }),
  cancel: stamp,
  reopen: stamp.extend({ reason }),
  reset: stamp.extend({ reason }),
};

export type ActionKind = keyof typeof ACTION_FIELDS;
export const ACTION_KINDS = Object.keys(ACTION_FIELDS) as [ActionKind, ...ActionKind[]];

type ActionsWithout<Left extends string> = {
  [Kind in ActionKind]: { kind: Kind } & Omit<z.output<(typeof ACTION_FIELDS)[Kind]>, Left>;
};

/** One change to a game. The version is no part of it, since that is settled only when it is sent. */
export type Action<Kind extends ActionKind = ActionKind> = ActionsWithout<never>[Kind];

/** An action as a screen asks for it, before it has an id and a time. */
export type Intent<Kind extends ActionKind = ActionKind> = ActionsWithout<"clientId" | "at">[Kind];

export type RefereeActionKind = Exclude<ActionKind, "confirm" | "forfeit" | "cancel" | "reopen" | "reset">;

const ofKind = (kind: ActionKind) => ACTION_FIELDS[kind].extend({ kind: z.literal(kind) });
const [firstKind, ...otherKinds] = ACTION_KINDS;

export const anyAction = z.discriminatedUnion(
  "kind",
  [ofKind(firstKind), ...otherKinds.map(ofKind)],
  `An action's kind is one of: ${ACTION_KINDS.join(", ")}.`,
) as z.ZodType as z.ZodType<Action, Action>;

export type Batch = SheetSeen & { actions: readonly Action[] };
