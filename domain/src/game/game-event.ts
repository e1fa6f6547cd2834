import type { Action } from "./actions";
import { afterActions } from "./apply-action";
import { personOf, playersOf } from "./joined-players";
import { attendeeIn } from "./lineup";
import type { Sheet } from "./sheet";

/** What viewers are told of each change of a game. */
export type GameEvent = Pick<Sheet, "version" | "state" | "homeScore" | "awayScore"> & {
  gameId: string;
  /** These three are left out for an edit of the fixture, and the actions for a long batch. */
  actions?: Action[];
  userId?: string;
  lastChangeId?: string;
};

/** A referee's note is for the admins alone. */
export const withoutNote = (action: Action): Action =>
  "note" in action ? { ...action, note: undefined } : action;

/** The ids that an action names as players. */
export function idsNamedIn(action: Action): string[] {
  if (action.kind === "attendance") return action.marks.map(({ userId }) => userId);
  return "playerIds" in action ? playersOf(action).filter((userId) => userId !== undefined) : [];
}

/** A viewer's sheet after an event, or nothing where only a reload can tell. */
export function afterGameEvent(sheet: Sheet, event: GameEvent): Sheet | undefined {
  const isAt = ({ version, lastChangeId }: Sheet) =>
    version === event.version && lastChangeId === event.lastChangeId;
  if (isAt(sheet)) return sheet;
  const { actions = [], userId = "" } = event;
  const next = afterActions(sheet, actions, userId);
  const knowsEveryone = actions
    .flatMap(idsNamedIn)
    .every((id) => attendeeIn(next, personOf(next.aliases, id)));
  return isAt(next) && knowsEveryone ? next : undefined;
}
