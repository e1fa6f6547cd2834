import type { Action } from "./actions";
import { withMark } from "./check-in";
import { lineupOf, rosterTimeOf } from "./lineup";
import { withPlayAdded, withPlayChanged } from "./play-log";
import type { Sheet } from "./sheet";
import { isRecordable } from "./states";
import { withTotals } from "./totals";

function withEffect(sheet: Sheet, action: Action, userId: string): Sheet {
  switch (action.kind) {
    case "attendance":
      return action.marks.reduce((next, mark) => withMark(next, mark, action.at), sheet);
    case "no-show":
      return isRecordable(sheet.state) ? { ...sheet, noShowTeamIds: [...new Set(action.teamIds)] } : sheet;
    case "start": {
      if (sheet.startedAt !== null) return sheet;
      const attendance = lineupOf(sheet, rosterTimeOf(sheet, action.at));
      return { ...sheet, state: "live", startedAt: action.at, attendance, noShowTeamIds: [] };
    }
    case "play":
      return withPlayAdded(sheet, action, userId);
    case "credit":
    case "undo":
      return withPlayChanged(sheet, action);
    case "submit":
      return { ...sheet, state: "submitted" };
    case "recall":
      return { ...sheet, state: "live" };
    case "confirm":
      return { ...sheet, state: "final" };
    case "forfeit":
      return { ...sheet, state: "forfeit", forfeitWinnerId: action.winnerTeamId };
    case "cancel":
      return { ...sheet, state: "cancelled" };
    case "reopen": {
      const state = sheet.startedAt === null ? "scheduled" : "live";
      return { ...sheet, state, forfeitWinnerId: null, noShowTeamIds: [] };
    }
    case "reset":
      return {
        ...sheet,
        state: "scheduled",
        startedAt: null,
        resets: sheet.resets + 1,
        plays: [],
        attendance: lineupOf({ attendance: [], squads: sheet.squads }),
        noShowTeamIds: [],
      };
  }
}

/** The sheet as it would be with these actions, checked or not. It keeps its version. */
export const previewActions = (sheet: Sheet, actions: readonly Action[], userId: string): Sheet =>
  withTotals(actions.reduce((next, action) => withEffect(next, action, userId), sheet));

/** Chained, so that it stands for the whole history. It guards against accidents only, so any mixing will do. */
export function changeIdAfter(lastChangeId: string, clientId: string): string {
  const text = `${lastChangeId} ${clientId}`;
  let [high, low] = [1, 2];
  for (let place = 0; place < text.length; place += 1) {
    low = Math.imul(low ^ text.charCodeAt(place), 0x01000193);
    high = Math.imul(high ^ (low >>> 11), 0x9e3779b1);
  }
  return `${(high >>> 0).toString(36)}-${(low >>> 0).toString(36)}`;
}

/** The one way that a game changes, for an action that is accepted. Its totals are left for `withTotals`. */
export const withAction = (sheet: Sheet, action: Action, userId: string): Sheet => ({
  ...withEffect(sheet, action, userId),
  version: sheet.version + 1,
  lastChangeId: changeIdAfter(sheet.lastChangeId, action.clientId),
});

/** The sheet after actions that the server is known to have accepted on it. */
export const afterActions = (sheet: Sheet, actions: readonly Action[], userId: string): Sheet =>
  withTotals(actions.reduce((next, action) => withAction(next, action, userId), sheet));
