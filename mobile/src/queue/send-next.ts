import { afterActions, playChanges, VERSION_CONFLICT, type Receipt, type Sheet } from "@flag-league/domain";
import { RequestError } from "@/api/request-error";
import type { QueuedAction, QueueStorage } from "./queue-storage";
import { isStillHead, type Conflict, type Head } from "./recording";

export type RecorderApi = {
  send(gameId: string, action: QueuedAction, version: number): Promise<Receipt>;
  load(gameId: string): Promise<Sheet>;
};

type Sender = { storage: QueueStorage; api: RecorderApi; userId: string };

/** The sheet is stored before the action is deleted. Killed in between, the action is sent again and known. */
function acknowledge({ storage, userId }: Sender, { action, sheet }: Head, receipt: Receipt): void {
  if (sheet.version < receipt.version) storage.putSheet(afterActions(sheet, [action], userId));
  storage.removeAction(sheet.id, action.clientId);
}

async function reloadAfterConflict({ storage, api }: Sender, head: Head): Promise<Conflict | undefined> {
  const latest = await api.load(head.sheet.id);
  if (!isStillHead(storage, head)) return undefined;
  if (playChanges(head.sheet.plays, latest.plays).length > 0) return { head, latest };
  storage.putSheet(latest);
  return undefined;
}

async function deliver(sender: Sender, head: Head): Promise<Conflict | undefined> {
  try {
    const receipt = await sender.api.send(head.sheet.id, head.action, head.sheet.version);
    if (isStillHead(sender.storage, head)) acknowledge(sender, head, receipt);
    return undefined;
  } catch (error) {
    if (error instanceof RequestError && error.code === VERSION_CONFLICT)
      return reloadAfterConflict(sender, head);
    throw error;
  }
}

/** A sign-in that has ended is no verdict on the action, which waits for the next one. */
export const isFinalRefusal = (error: unknown): error is RequestError =>
  error instanceof RequestError && !error.isTemporary && error.status !== 401;

/**
 * Sends the queue's first action and stores the outcome: delivered, rebased or held. It returns a conflict that
 * the user has to review, and throws if nothing was decided.
 */
export async function sendNext(sender: Sender, head: Head): Promise<Conflict | undefined> {
  try {
    return await deliver(sender, head);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    if (isStillHead(sender.storage, head)) {
      sender.storage.putHold(head.sheet.id, { clientId: head.action.clientId, reason: error.message });
    }
    return undefined;
  }
}
