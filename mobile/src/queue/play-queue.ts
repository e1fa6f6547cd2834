import {
  refuseAction,
  type Actor,
  type Intent,
  type RefereeActionKind,
  type Sheet,
} from "@flag-league/domain";
import type { KeyValueStore } from "@/lib/key-value-store";
import { createQueueStorage, type QueuedAction } from "./queue-storage";
import { headOf, heldReasonOf, isStillHead, recordingOf, reviewItemsOf, type Conflict } from "./recording";
import { isFinalRefusal, sendNext, type RecorderApi } from "./send-next";

type QueueSetup = {
  store: KeyValueStore;
  api: RecorderApi;
  userId: string;
  stamp(): { clientId: string; at: string };
  onChange(gameId: string): void;
};

export type ReviewChoices = Record<string, "keep" | "discard">;

export type PlayQueue = ReturnType<typeof createPlayQueue>;

/** One tab's handle on a user's queues. Online and offline are the same path: store first, then `sync`. */
export function createPlayQueue({ store, api, userId, stamp, onChange }: QueueSetup) {
  const storage = createQueueStorage(store, userId);
  const conflicts = new Map<string, Conflict>();
  const syncing = new Map<string, Promise<void>>();
  /** The highest version that the server is known to have reached, or Infinity where news may have been missed. */
  const serverVersions = new Map<string, number>();

  const recording = (gameId: string) => recordingOf(storage, userId, gameId, conflicts.get(gameId));
  const isIdle = (gameId: string) => storage.pending(gameId).length === 0;
  const noteServerVersion = (gameId: string, version = Infinity) =>
    void serverVersions.set(gameId, Math.max(serverVersions.get(gameId) ?? 0, version));

  /** Left alone while actions are pending, or a touchdown that an admin also entered would count twice. */
  function offerSheet(sheet: Sheet): void {
    if (!isIdle(sheet.id)) return noteServerVersion(sheet.id);
    if (sheet.version < (storage.sheet(sheet.id)?.version ?? 0)) return;
    storage.putSheet(sheet);
    onChange(sheet.id);
  }

  function forget(gameId: string): void {
    if (!isIdle(gameId)) return;
    storage.forget(gameId);
    onChange(gameId);
  }

  function nextToSend(gameId: string) {
    const [head, conflict] = [headOf(storage, gameId), conflicts.get(gameId)];
    const waitsForUser =
      heldReasonOf(storage, gameId, head?.action) || (conflict && isStillHead(storage, conflict.head));
    return waitsForUser ? undefined : head;
  }

  const isBehind = (gameId: string) =>
    isIdle(gameId) && (serverVersions.get(gameId) ?? 0) > (storage.sheet(gameId)?.version ?? Infinity);

  async function reload(gameId: string): Promise<void> {
    serverVersions.delete(gameId);
    try {
      offerSheet(await api.load(gameId));
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      forget(gameId);
    }
  }

  async function drain(gameId: string): Promise<void> {
    for (let head = nextToSend(gameId); head || isBehind(gameId); head = nextToSend(gameId)) {
      if (!head) {
        await reload(gameId);
        continue;
      }
      // The server fixes a game's roster at Start, from what it knows and the phone may not.
      if (head.action.kind === "start") noteServerVersion(gameId);
      const conflict = await sendNext({ storage, api, userId }, head);
      if (conflict) conflicts.set(gameId, conflict);
      onChange(gameId);
    }
  }

  /** Newest first, so that a kill part of the way leaves no undo or credit without its play. */
  function discard(gameId: string, actions: QueuedAction[]): void {
    for (const { clientId } of [...actions].reverse()) storage.removeAction(gameId, clientId);
    noteServerVersion(gameId);
  }

  return {
    recording,
    offerSheet,
    forget,
    noteServerVersion,
    gameIds: storage.gameIds,

    /** Throws why not, in a sentence fit to show. The screen counts an action only once it is stored. */
    record(gameId: string, intent: Intent<RefereeActionKind>, actor: Actor): void {
      const sheet = recording(gameId)?.sheet;
      if (!sheet) throw new Error("This game is no longer stored on this device.");
      const action = { ...intent, ...stamp() };
      // The stored kickoff may be out of date, or an admin may have started the game: the server judges a Start.
      const refusal = action.kind === "start" ? undefined : refuseAction(sheet, action, actor);
      if (refusal) throw refusal;
      try {
        storage.append(gameId, action);
      } catch {
        throw new Error(
          "Not recorded: this device's storage is full. Free some space, then tap it again. Earlier plays are safe.",
        );
      }
      onChange(gameId);
    },

    /** Sends what can be sent, then reloads a sheet that is behind. Rejects if it should be tried again later. */
    sync(gameId: string): Promise<void> {
      const run =
        syncing.get(gameId) ??
        drain(gameId)
          .catch((error: unknown) => {
            noteServerVersion(gameId);
            throw error;
          })
          .finally(() => syncing.delete(gameId));
      syncing.set(gameId, run);
      return run;
    },

    /** Does nothing unless the review still stands, and every item that is pending now has been decided. */
    resolveReview(conflict: Conflict, choices: ReviewChoices): void {
      const gameId = conflict.latest.id;
      const pending = storage.pending(gameId);
      if (
        isStillHead(storage, conflict.head) &&
        reviewItemsOf(pending).every(({ clientId }) => choices[clientId])
      ) {
        const isDiscarded = (action: QueuedAction) =>
          choices[action.clientId] === "discard" ||
          ("playClientId" in action && choices[action.playClientId] === "discard");
        discard(gameId, pending.filter(isDiscarded));
        storage.putSheet(conflict.latest);
        conflicts.delete(gameId);
      }
      onChange(gameId);
    },

    retryHeld(gameId: string): void {
      storage.removeHold(gameId);
      onChange(gameId);
    },

    /** Discards the actions that the user was shown, and none that another tab has added since. */
    discardHeld(gameId: string, shown: QueuedAction[]): void {
      const pending = storage.pending(gameId);
      const isUnchanged =
        pending.map(({ clientId }) => clientId).join() === shown.map(({ clientId }) => clientId).join();
      if (isUnchanged && heldReasonOf(storage, gameId, pending[0])) discard(gameId, pending);
      onChange(gameId);
    },
  };
}
