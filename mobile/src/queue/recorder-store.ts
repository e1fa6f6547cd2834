import { endpoints, NO_ROLES } from "@flag-league/domain";
import { createStore } from "zustand";
import { currentSession, dropSavedPages, onReconnect, request, RequestError, serverNow } from "@/api";
import { deviceStore } from "@/lib/device-store";
import { durableStore } from "@/lib/durable-store";
import { watchNetwork } from "@/lib/network-signal";
import { newId } from "@/lib/new-id";
import { askToKeepStorage } from "@/lib/offline-web";
import { backOffMs } from "@/lib/pacing";
import { onGameEvent, onStreamStart } from "@/live";
import { recorderApiOver } from "./api";
import type { AssignedStamps } from "./assignments";
import { createPlayQueue } from "./play-queue";
import type { Recording } from "./recording";

/** It picks up what a closed tab left behind. */
const SWEEP_MS = 15_000;

/** A signal often comes back unannounced, and a try that reaches no server costs the server nothing. */
const LONGEST_WAIT_FOR_SIGNAL_MS = 1500;

type RecorderState = {
  /** False until the device's store has been read. */
  isLoaded: boolean;
  games: Record<string, Recording | undefined>;
  /** The games whose newest state the device would not store. */
  notOnDisk: string[];
};

/** The user's queue as state that screens can watch, and whatever sets it going from any screen. */
export function createRecorderStore(userId: string) {
  const state = createStore<RecorderState>(() => ({ isLoaded: false, games: {}, notOnDisk: [] }));
  const api = recorderApiOver((endpoint, input) => request(endpoint, input, userId));
  const queue = createPlayQueue({
    store: durableStore,
    api,
    userId,
    roles: () => currentSession()?.roles ?? NO_ROLES,
    now: serverNow,
    newId,
    dropCaches: dropSavedPages,
    onChange: redraw,
  });
  /** The games whose recorder is open. */
  const open = new Set<string>();
  let loading: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let [failures, retryAt, hasNetwork, isRunning] = [0, Infinity, true, false];

  function redraw(gameId: string): void {
    state.setState(({ games }) => ({
      games: { ...games, [gameId]: queue.recording(gameId) },
      notOnDisk: queue.gameIds().filter((id) => !queue.isOnDisk(id)),
    }));
  }

  /** A store that cannot be read now is tried again at each sweep. */
  const load = (): Promise<void> =>
    (loading ??= queue
      .load(deviceStore)
      .catch(() => (loading = undefined))
      .then(() => state.setState({ isLoaded: true })));

  function retryLater(error: unknown, isUnsent = false): void {
    const awaitsSignal = isUnsent && hasNetwork && error instanceof RequestError && error.status === 0;
    const waitMs = backOffMs(failures, awaitsSignal ? LONGEST_WAIT_FOR_SIGNAL_MS : undefined);
    if (!isRunning || Date.now() + waitMs >= retryAt) return;
    clearTimeout(retry);
    retryAt = Date.now() + waitMs;
    retry = setTimeout(() => void syncAll(failures + 1), waitMs);
  }

  const sync = (gameId: string): Promise<void> =>
    queue.sync(gameId).then(
      () => (open.has(gameId) ? queue.storeAgain(gameId) : queue.forgetIfDone(gameId)),
      (error: unknown) => retryLater(error, Boolean(queue.stored(gameId)?.pending.length)),
    );

  const needsSync = (gameId: string) =>
    queue.stored(gameId)?.pending.length || queue.isDoubted(gameId) || !queue.isOnDisk(gameId);

  async function syncAll(failuresSoFar = 0): Promise<void> {
    clearTimeout(retry);
    [failures, retryAt] = [failuresSoFar, Infinity];
    await load();
    if (!isRunning) return;
    queue.gameIds().filter(needsSync).forEach(sync);
    queue.fetchWanted().catch(retryLater);
  }

  return {
    state,
    queue,
    sync,

    /** Keeps a game stored while its recorder is open, until the function returned is called. */
    holdOpen(gameId: string): () => void {
      open.add(gameId);
      askToKeepStorage();
      return () => void open.delete(gameId);
    },

    /** The sheets that have changed follow in the background. */
    async checkAssignments(): Promise<AssignedStamps> {
      const [stamps] = await Promise.all([request(endpoints.assignedStamps, undefined, userId), load()]);
      if (stamps.toStore.length > 0) askToKeepStorage();
      queue.noteAssignments(stamps);
      for (const gameId of queue.gameIds()) if (!open.has(gameId)) void queue.forgetIfDone(gameId);
      void syncAll();
      return stamps;
    },

    /** Returns a function that stops it. */
    start(): () => void {
      isRunning = true;
      void syncAll();
      const sweep = setInterval(() => void syncAll(failures), SWEEP_MS);
      const stops = [
        queue.followOtherTabs(),
        onReconnect(() => void syncAll()),
        watchNetwork((connected) => {
          hasNetwork = connected;
          if (connected) void syncAll();
        }),
        // A tab that was frozen in the background has missed what the others wrote.
        onStreamStart(() => queue.gameIds().forEach(queue.refresh)),
        onGameEvent((event) => {
          if (queue.stored(event.gameId)) void queue.noteNews(event).then(() => sync(event.gameId));
        }),
      ];
      return () => {
        isRunning = false;
        clearInterval(sweep);
        clearTimeout(retry);
        stops.forEach((stop) => stop());
      };
    },
  };
}

export type RecorderStore = ReturnType<typeof createRecorderStore>;
