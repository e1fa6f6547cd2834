import { groupBy } from "@flag-league/domain";
import type { Changes, DurableStore } from "@/lib/key-value-store";
import { isOnlyASheet, type StoredGame } from "./stored-game";
import { changesBetween, gameOfEntries, keysFor } from "./stored-format";

export type StorageSetup = {
  store: DurableStore;
  userId: string;
  newId(): string;
  /** Frees the room that caches take. */
  dropCaches(): Promise<void>;
  onChange(gameId: string): void;
};

/** It returns the game that it was given to change nothing, and `undefined` to erase it. It may run twice. */
type Step = (game: StoredGame | undefined) => StoredGame | undefined;

/** `game` is ahead of `onDisk` only while the device will not store. */
type Copy = { revision?: string; onDisk?: StoredGame; game?: StoredGame };

export class StorageFailure extends Error {}

/**
 * One user's games, with a copy in memory for the screens. A step's write lands only if no other tab has written
 * that game since the copy was made; otherwise the game is read again and the step is repeated.
 */
export function createGameStorage({ store, userId, newId, dropCaches, onChange }: StorageSetup) {
  const keys = keysFor(userId);
  const copies = new Map<string, Copy>();
  const turns = new Map<string, Promise<unknown>>();
  const copyOf = (gameId: string): Copy => copies.get(gameId) ?? {};

  function keep(gameId: string, copy: Copy): void {
    copies.set(gameId, copy);
    onChange(gameId);
  }

  function keepEntries(gameId: string, entries: Iterable<[string, string]>): void {
    const { revision, game } = gameOfEntries(keys.game(gameId), entries);
    keep(gameId, { revision, onDisk: game, game });
  }

  const reread = async (gameId: string) => keepEntries(gameId, await store.read(keys.game(gameId)));

  function inTurn<Result>(gameId: string, work: () => Promise<Result>): Promise<Result> {
    const turn = (turns.get(gameId) ?? Promise.resolve()).then(work, work);
    turns.set(gameId, turn);
    return turn;
  }

  async function write(gameId: string, game: StoredGame | undefined): Promise<boolean> {
    const [before, key, revision] = [copyOf(gameId), keys.revision(gameId), game && newId()];
    const changes: Changes = changesBetween(keys.game(gameId), before.onDisk, game).set(key, revision);
    if (!(await store.write(changes, { key, value: before.revision }))) return false;
    keep(gameId, { revision, onDisk: game, game });
    return true;
  }

  /** Other games' sheets can be fetched again, so they give way to what was recorded. */
  async function makeRoomFor(game: StoredGame | undefined): Promise<void> {
    await dropCaches();
    if (!game?.pending.length) return;
    for (const [id, other] of copies) {
      if (id !== game.sheet.id && other.game && isOnlyASheet(other.game)) await write(id, undefined);
    }
  }

  async function apply(gameId: string, step: Step, mustLast: boolean): Promise<void> {
    const before = copyOf(gameId);
    const game = step(before.game);
    if (game === before.game && game === before.onDisk) return;
    try {
      const withRoom = () => makeRoomFor(game).then(() => write(gameId, game));
      if (await write(gameId, game).catch(withRoom)) return;
      await reread(gameId);
    } catch (cause) {
      if (mustLast) throw new StorageFailure("The device would not store it.", { cause });
      return keep(gameId, { ...before, game });
    }
    return apply(gameId, step, mustLast);
  }

  /** Takes in what another tab has written. Storage that cannot be read leaves the copy as it is. */
  const refresh = (gameId: string): Promise<void> =>
    inTurn(gameId, async () => {
      const key = keys.revision(gameId);
      if ((await store.read(key)).get(key) !== copyOf(gameId).revision) await reread(gameId);
    }).catch(() => undefined);

  return {
    refresh,
    game: (gameId: string): StoredGame | undefined => copyOf(gameId).game,
    gameIds: (): string[] => [...copies].flatMap(([gameId, { game }]) => (game ? gameId : [])),
    isOnDisk: (gameId: string): boolean => copyOf(gameId).game === copyOf(gameId).onDisk,

    async load(): Promise<void> {
      const entries = [...(await store.read(keys.user))];
      for (const [gameId, own] of groupBy(entries, ([key]) => keys.gameIdIn(key))) {
        if (!copies.has(gameId)) keepEntries(gameId, own);
      }
    },

    /** For what the server could tell the phone again. With storage full it lasts in memory, so sending goes on. */
    change: (gameId: string, step: Step): Promise<void> => inTurn(gameId, () => apply(gameId, step, false)),

    /** For what the user did. It rejects with a `StorageFailure`, and changes nothing, unless it is on disk. */
    changeOnDisk: (gameId: string, step: Step): Promise<void> =>
      inTurn(gameId, () => apply(gameId, step, true)),

    /** Returns a function that stops it. */
    followOtherTabs: (): (() => void) =>
      store.watch((key) => void (key.startsWith(keys.user) && refresh(keys.gameIdIn(key)))),

    eraseAll: (): Promise<void> => store.removeAll(keys.user),
  };
}

export type GameStorage = ReturnType<typeof createGameStorage>;
