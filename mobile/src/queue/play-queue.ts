import type { Actor, Sheet } from "@flag-league/domain";
import type { KeyValueStore } from "@/lib/key-value-store";
import { createAssignments } from "./assignments";
import { createDelivery, type RecorderApi } from "./delivery";
import { moveInFirstRelease } from "./first-release";
import { createGameStorage, StorageFailure, type StorageSetup } from "./game-storage";
import { withoutCause, withoutHeld } from "./holds";
import { recordingOf, shownSheetOf, type Recording } from "./recording";
import { reviewOf, type Review } from "./review";
import { outcomeOf, settled } from "./settle-review";
import {
  isOnlyASheet,
  type QueuedAction,
  type ReviewChoice,
  type StepContext,
  type StoredGame,
} from "./stored-game";
import { withTap, type Tap } from "./taps";

export type QueueSetup = StorageSetup & {
  api: RecorderApi;
  roles(): Actor["roles"];
  /** In milliseconds, by the server's clock. */
  now(): number;
};

const NOT_STORED =
  "Not recorded: this device's storage is full. Free some space, then tap it again. Earlier plays are safe.";

/** One tab's handle on a user's queues. Online and offline are the same path: store first, then `sync`. */
export function createPlayQueue(setup: QueueSetup) {
  const { api, userId, roles, now, newId } = setup;
  const context = (): StepContext => ({
    actor: { userId, roles: roles() },
    now: new Date(now()).toISOString(),
    newId,
  });
  const storage = createGameStorage(setup);
  const delivery = createDelivery(storage, api, context);
  const { game: stored, gameIds, isOnDisk, refresh, followOtherTabs, eraseAll } = storage;

  /** What the user does counts only once it is on disk. It rejects with a sentence fit to show. */
  const byUser = (gameId: string, step: (game: StoredGame) => StoredGame): Promise<void> =>
    storage
      .changeOnDisk(gameId, (game) => {
        if (!game) throw new Error("This game is no longer stored on this device.");
        return step(game);
      })
      .catch((error: unknown) =>
        Promise.reject(error instanceof StorageFailure ? new Error(NOT_STORED) : error),
      );

  return {
    ...delivery,
    ...createAssignments(storage, delivery, api, context),
    stored,
    gameIds,
    isOnDisk,
    refresh,
    followOtherTabs,
    eraseAll,

    /** Reads what is stored, and what version 0.1.0 left in `oldStore`. */
    async load(oldStore?: KeyValueStore): Promise<void> {
      await storage.load();
      if (oldStore) await moveInFirstRelease(oldStore, storage, userId);
    },

    recording(gameId: string): Recording | undefined {
      const game = stored(gameId);
      return game && recordingOf(game, userId);
    },

    /** Stores all of the taps or none. */
    record(gameId: string, ...taps: Tap[]): Promise<void> {
      const atTap = context();
      return byUser(gameId, (game) => taps.reduce((next, tap) => withTap(next, tap, atTap), game));
    },

    review(gameId: string): Review | undefined {
      const game = stored(gameId);
      return game && reviewOf(game, userId);
    },
    choose: (gameId: string, choices: Record<string, ReviewChoice>): Promise<void> =>
      storage.change(gameId, (game) =>
        game?.latest ? { ...game, choices: { ...game.choices, ...choices } } : game,
      ),
    sheetAfter: (review: Review): Sheet => shownSheetOf(outcomeOf(review, context()), userId),
    settle: (review: Review): Promise<void> =>
      byUser(review.latest.id, (game) => settled(game, review, context())),

    dropCause: (gameId: string, clientId: string): Promise<void> =>
      byUser(gameId, (game) => withoutCause(game, clientId, context())),
    discardHeld: (gameId: string, shown: readonly QueuedAction[]): Promise<void> =>
      byUser(gameId, (game) => withoutHeld(game, shown)).then(() => delivery.doubt(gameId)),

    /** Writes what lasted only in memory while storage was full. */
    storeAgain: (gameId: string): Promise<void> => storage.change(gameId, (game) => game),

    /** Erases a sheet, unless actions are kept with it. */
    forget: (gameId: string): Promise<void> =>
      storage.change(gameId, (game) => (game && isOnlyASheet(game) ? undefined : game)),
  };
}

export type PlayQueue = ReturnType<typeof createPlayQueue>;
