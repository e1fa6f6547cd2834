import { attendeeIn, groupBy, withTotals, type Sheet } from "@flag-league/domain";
import type { KeyValueStore } from "@/lib/key-value-store";
import type { GameStorage } from "./game-storage";
import { sentOf, type QueuedAction } from "./stored-game";

/** As the server's own migration leaves a game. The empty stamp has the sheet fetched again. */
const ADDED_SINCE = {
  seasonNumber: 1,
  lastChangeId: "new",
  rosterStamp: "",
  resets: 0,
  noShowTeamIds: [],
  aliases: [],
} satisfies Partial<Sheet>;

/** A check-in now carries the number that the referee saw. */
const withJerseys = (action: QueuedAction, sheet: Sheet): QueuedAction =>
  action.kind === "attendance"
    ? {
        ...action,
        marks: action.marks.map((mark) => ({ ...mark, jersey: attendeeIn(sheet, mark.userId)?.jersey })),
      }
    : action;

/**
 * Moves in the games that version 0.1.0 left under these keys, and removes those only once they are on disk:
 *
 *     recorder.1/<user>/<game>/sheet
 *     recorder.1/<user>/<game>/hold
 *     recorder.1/<user>/<game>/action/<place in the queue>/<clientId>
 */
export async function moveInFirstRelease(
  old: KeyValueStore,
  storage: GameStorage,
  userId: string,
): Promise<void> {
  const allKeys = old.keys().filter((key) => key.startsWith(`recorder.1/${userId}/`));
  for (const [gameId, keys] of groupBy(allKeys.sort(), (key) => key.split("/")[2] ?? "")) {
    const read = <Value>(part: string) =>
      keys
        .filter((key) => key.split("/")[3] === part)
        .flatMap<Value>((key) => JSON.parse(old.get(key) ?? "[]"));
    const [sheet] = read<Sheet>("sheet").map((saved) => withTotals({ ...ADDED_SINCE, ...saved }));
    if (!sheet) continue;
    const actions = read<QueuedAction>("action").map((action) => withJerseys(action, sheet));

    // A tab that still runs the old version may have added to a game that was moved in before.
    await storage.change(gameId, (game = { sheet, pending: [] }) => {
      const known = new Set([...sentOf(game), ...game.pending].map(({ clientId }) => clientId));
      const added = actions.filter(({ clientId }) => !known.has(clientId));
      if (added.length === 0) return game;
      return {
        ...game,
        sheet: game.pending.length > 0 ? game.sheet : sheet,
        pending: [...game.pending, ...added],
      };
    });
    if (storage.isOnDisk(gameId)) keys.forEach(old.remove);
  }
}
