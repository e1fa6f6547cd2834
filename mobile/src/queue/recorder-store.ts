import type { Actor, Intent, LiveEvents, RefereeActionKind } from "@flag-league/domain";
import { createStore } from "zustand";
import { onReconnect, RequestError } from "@/api";
import { deviceStore } from "@/lib/device-store";
import { newId } from "@/lib/new-id";
import { backOffMs } from "@/lib/pacing";
import { recorderApiFor } from "./api";
import { createPlayQueue } from "./play-queue";
import type { Recording } from "./recording";

const SWEEP_MS = 15_000;

type RecorderState = {
  games: Record<string, Recording | undefined>;
  /** The device would not store a sheet, so games cannot be made ready or cleared from the queue. */
  storageFailed: boolean;
};

export type RecorderStore = ReturnType<typeof createRecorderStore>;

/** The user's queue as state that screens can watch, and the timers that drain it from any screen. */
export function createRecorderStore(userId: string) {
  const state = createStore<RecorderState>(() => ({ games: {}, storageFailed: false }));
  const queue = createPlayQueue({
    store: deviceStore,
    api: recorderApiFor(userId),
    userId,
    stamp: () => ({ clientId: newId(), at: new Date().toISOString() }),
    onChange: (gameId) =>
      state.setState(({ games }) => ({ games: { ...games, [gameId]: queue.recording(gameId) } })),
  });
  const redrawAll = () =>
    state.setState({ games: Object.fromEntries(queue.gameIds().map((id) => [id, queue.recording(id)])) });
  redrawAll();

  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let running = false;

  function sync(gameId: string): void {
    queue.sync(gameId).catch((error: unknown) => {
      if (!(error instanceof RequestError)) state.setState({ storageFailed: true });
      if (running) retry ??= setTimeout(syncAll, backOffMs(failures++));
    });
  }

  function syncAll(): void {
    clearTimeout(retry);
    retry = undefined;
    queue.gameIds().forEach(sync);
  }

  /** For a change that stores sheets. A full device is shown, and tried again with the next change. */
  function changeQueue(gameId: string, change: () => void): void {
    try {
      change();
      state.setState({ storageFailed: false });
    } catch {
      state.setState({ storageFailed: true });
    }
    sync(gameId);
  }

  return {
    state,
    queue,
    changeQueue,

    record(gameId: string, intent: Intent<RefereeActionKind>, actor: Actor): void {
      queue.record(gameId, intent, actor);
      sync(gameId);
    },

    noteGameVersion({ gameId, version }: LiveEvents["game"]): void {
      if (!state.getState().games[gameId]) return;
      queue.noteServerVersion(gameId, version);
      if (!retry) sync(gameId);
    },

    /** Returns a function that stops it. */
    start(): () => void {
      running = true;
      syncAll();
      // The sweep also picks up what a closed tab left behind.
      const sweep = setInterval(syncAll, SWEEP_MS);
      const stops = [
        deviceStore.watch(redrawAll),
        onReconnect(() => {
          failures = 0;
          syncAll();
        }),
      ];
      return () => {
        running = false;
        clearInterval(sweep);
        clearTimeout(retry);
        retry = undefined;
        stops.forEach((stop) => stop());
      };
    },
  };
}
