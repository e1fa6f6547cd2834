import type { Intent, PlayType, RefereeActionKind } from "@flag-league/domain";
import type { Recording } from "@/queue/recording";
import type { Guard } from "./use-double-tap-guard";

/** Choosing the player of a new play, or the first or second player of a recorded one. */
export type Picking =
  | { name: "newPlay"; type: PlayType }
  | { name: "credit"; playClientId: string; position: number; from: "pad" | "log" };

export type RecorderView =
  Picking | { name: "pad" | "log" | "submit" | "review" } | { name: "checkIn"; then: RecorderView };

export const PAD: RecorderView = { name: "pad" };

/** What every view of the recorder is given. */
export type ViewProps = {
  recording: Recording;
  show(view: RecorderView): void;
  /** Returns whether it was stored. If not, the recorder has said why. */
  act(intent: Intent<RefereeActionKind>): boolean;
  guard: Guard;
};
