import type { Attendee, Intent, RefereeActionKind, Sheet } from "@flag-league/domain";
import type { Blank } from "./intents";

/** A number being settled on one side, and the play that waits for its wearer, if one does. */
export type Numbering = { teamId: string; blank?: Blank };

export type RecorderView =
  | { name: "scoreboard" | "checkIn" | "noShow" | "submit" | "syncProblem" }
  | { name: "log"; only?: string[] }
  | { name: "playType"; playClientId: string; purpose: "change" | "putInBefore" }
  | { name: "picker"; blank: Blank }
  | ({ name: "keypad"; player?: Attendee } & Numbering)
  | ({ name: "wearer"; jersey: number } & Numbering)
  | { name: "walkOn"; walkOn: Attendee };

export type ViewNamed<Name extends RecorderView["name"]> = RecorderView & { name: Name };

/** The same object for as long as the recorder is open, so that a tap redraws only what it changed. */
export type Controls = {
  open(view: RecorderView): void;
  /** Closes the view in front. */
  back(): void;
  /** Stores the intents, all or none. If that fails, the recorder says why. */
  act(...intents: Intent<RefereeActionKind>[]): void;
  /** The same, and closes the steps that led to them. */
  finish(...intents: Intent<RefereeActionKind>[]): void;
  showProblem(problem: string): void;
};

export type ViewProps = { sheet: Sheet; controls: Controls };

const PLACES: readonly RecorderView["name"][] = ["checkIn", "log", "submit"];

/** The views up to the last that one stays in. The others are steps on the way to an action. */
export const withoutSteps = (views: readonly RecorderView[]): RecorderView[] =>
  views.slice(0, views.findLastIndex(({ name }) => PLACES.includes(name)) + 1);
