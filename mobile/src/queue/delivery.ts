import {
  afterGameEvent,
  stampOf,
  type Batch,
  type BatchReceipt,
  type GameEvent,
  type Sheet,
} from "@flag-league/domain";
import { RequestError } from "@/api/request-error";
import { afterReceipt, afterRefusal, isStillAsked, nextBatchOf } from "./batches";
import type { GameStorage } from "./game-storage";
import { reconciled, unreadable, type ServerCopy } from "./reconcile";
import { hasMovedOn, isBlocked, onSheet, type StepContext, type StoredGame } from "./stored-game";

export type RecorderApi = {
  send(gameId: string, batch: Batch): Promise<BatchReceipt>;
  /** Gives nothing if the server's sheet has the stamp `unless`. */
  load(gameId: string, unless?: string): Promise<ServerCopy | undefined>;
  /** Those of these games that the user is still to record. */
  assignedSheets(gameIds: readonly string[]): Promise<Sheet[]>;
};

/** A sign-in that has ended says nothing about the request, which waits for the next one. */
function refusalIn(error: unknown): RequestError {
  if (error instanceof RequestError && !error.isTemporary && error.status !== 401) return error;
  throw error;
}

/** The exchange with the server, one request at a time for each game. */
export function createDelivery(storage: GameStorage, api: RecorderApi, context: () => StepContext) {
  /** Games whose server's copy may differ from what the phone knows of it. */
  const doubted = new Set<string>();
  const news = new Map<string, GameEvent>();
  const runs = new Map<string, Promise<void>>();

  async function send(gameId: string, asked: StoredGame): Promise<void> {
    const batch = nextBatchOf(asked);
    const answer = await api.send(gameId, batch).catch(refusalIn);
    const isRefused = answer instanceof RequestError;
    let next: StoredGame | undefined;
    await storage.change(gameId, (game) => {
      next =
        game &&
        (isRefused ? afterRefusal(game, asked, answer) : afterReceipt(game, asked, answer, context()));
      return next ?? game;
    });
    // The server fixes a game's roster at Start, from what it knows and the phone may not.
    if (!isRefused && batch.actions.some(({ kind }) => kind === "start")) doubted.add(gameId);
    if (next) return;

    await compare(gameId);
    const game = storage.game(gameId);
    if (game && !isBlocked(game) && isStillAsked(game, asked))
      throw new Error("The same batch would meet the same answer.");
  }

  async function compare(gameId: string): Promise<void> {
    const asked = storage.game(gameId);
    if (!asked) return;
    doubted.delete(gameId);
    const unless = asked.pending.length === 0 ? stampOf(asked.sheet) : undefined;
    const answer = await api.load(gameId, unless).catch(refusalIn);
    if (!answer) return;
    await storage.change(gameId, (game) => {
      if (!game || hasMovedOn(asked, game)) {
        doubted.add(gameId);
        return game;
      }
      return answer instanceof RequestError ? unreadable(game, answer) : reconciled(game, answer, context());
    });
  }

  /** The echo of the phone's own batch is no news. To a held queue an earlier version is, since a restore gives those. */
  function weighNews({ sheet, latest = sheet, hold }: StoredGame): void {
    const heard = news.get(sheet.id);
    news.delete(sheet.id);
    if (heard && (hold || heard.version >= latest.version) && heard.lastChangeId !== latest.lastChangeId)
      doubted.add(sheet.id);
  }

  async function drain(gameId: string): Promise<void> {
    try {
      for (;;) {
        await storage.refresh(gameId);
        const game = storage.game(gameId);
        if (!game) return;
        weighNews(game);
        if (game.pending.length > 0 && !isBlocked(game)) await send(gameId, game);
        else if (doubted.has(gameId)) await compare(gameId).catch(keepDoubt(gameId));
        else return;
      }
    } finally {
      runs.delete(gameId);
    }
  }

  const keepDoubt = (gameId: string) => (error: unknown) => {
    doubted.add(gameId);
    throw error;
  };

  return {
    /** Has the next `sync` compare the game with the server's copy. */
    doubt: (gameId: string): void => void doubted.add(gameId),
    isDoubted: (gameId: string): boolean => doubted.has(gameId) || news.has(gameId),

    /** With nothing pending, an event that follows on from the stored sheet is applied with no request. */
    noteNews(event: GameEvent): Promise<void> {
      return storage.change(event.gameId, (game) => {
        news.set(event.gameId, event);
        const next = game?.pending.length === 0 && afterGameEvent(game.sheet, event);
        return next && next !== game.sheet ? onSheet(game, next) : game;
      });
    },

    /** Sends what can be sent, then checks a game that is in doubt. It rejects if it should be tried again later. */
    sync(gameId: string): Promise<void> {
      const run = runs.get(gameId) ?? drain(gameId);
      runs.set(gameId, run);
      return run;
    },
  };
}

export type Delivery = ReturnType<typeof createDelivery>;
