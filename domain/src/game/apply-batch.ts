import type { Actor } from "../account/roles";
import { conflict, type Refusal } from "../refusal";
import type { Action, Batch, SheetSeen } from "./actions";
import { changeIdAfter, withAction } from "./apply-action";
import { refuseAction, refuseActor } from "./check-action";
import type { Sheet } from "./sheet";
import { withTotals } from "./totals";

export const VERSION_CONFLICT = "version_conflict";

/** What is kept of an accepted action, so that a repeat is answered as the first time. */
export type StoredAction = { userId: string; version: number; changeId: string };

export type BatchContext = {
  actor: Actor;
  /** A tap dated later is taken as now. */
  now: string;
  /** By clientId, those of the batch's actions that the game already has. */
  stored?: ReadonlyMap<string, StoredAction>;
  /** The rules that rest on more than the sheet holds. */
  refuseOutsideSheet?(sheet: Sheet, action: Action): Refusal | undefined;
};

/** An action that was new, and the sheets either side of it. Their totals are not up to date. */
export type BatchStep = { action: Action; before: Sheet; after: Sheet };

export type BatchResult = {
  sheet: Sheet;
  steps: BatchStep[];
  /** How many are stored, now or before, and the version and change that the last of them made. */
  accepted: number;
  version: number;
  lastChangeId: string;
  refusal?: Refusal;
};

function refuseNew(
  sheet: Sheet,
  action: Action,
  seen: SheetSeen,
  context: BatchContext,
): Refusal | undefined {
  const { actor, stored } = context;
  const wrongActor = refuseActor(sheet, action.kind, actor);
  if (wrongActor) return wrongActor;
  if (stored?.has(action.clientId))
    return conflict("client_id_taken", "Someone else has used that clientId.");
  if (seen.version !== sheet.version || (seen.after ?? sheet.lastChangeId) !== sheet.lastChangeId)
    return conflict(VERSION_CONFLICT, "This game has changed since you loaded it.");
  return refuseAction(sheet, action, actor) ?? context.refuseOutsideSheet?.(sheet, action);
}

/** The actions one by one, each at the version that the one before produced, up to the first that is refused. */
export function applyBatch(start: Sheet, batch: Batch, context: BatchContext): BatchResult {
  const { actor, now, stored } = context;
  const made = new Map<string, StoredAction>();
  const steps: BatchStep[] = [];
  let [sheet, accepted] = [start, 0];
  let seen: SheetSeen = batch;
  let refusal: Refusal | undefined;
  let wasRebased = false;

  for (const sent of batch.actions) {
    let kept = made.get(sent.clientId) ?? stored?.get(sent.clientId);
    if (kept?.userId !== actor.userId) {
      const action = sent.at > now ? { ...sent, at: now } : sent;
      refusal = refuseNew(sheet, action, wasRebased ? batch : seen, context);
      if (refusal) break;
      wasRebased = false;
      const after = withAction(sheet, action, actor.userId);
      steps.push({ action, before: sheet, after });
      sheet = after;
      kept = { userId: actor.userId, version: sheet.version, changeId: sheet.lastChangeId };
      made.set(sent.clientId, kept);
    } else if (batch.after !== undefined && steps.length === 0) {
      // A repeat that was stored on another sheet marks a request from before a review, which may have discarded the rest.
      wasRebased ||= kept.changeId !== changeIdAfter(seen.after ?? "", sent.clientId);
    }
    seen = { version: kept.version, after: kept.changeId };
    accepted += 1;
  }
  const { version, after: lastChangeId = sheet.lastChangeId } = seen;
  return {
    sheet: steps.length > 0 ? withTotals(sheet) : sheet,
    steps,
    accepted,
    version,
    lastChangeId,
    refusal,
  };
}
