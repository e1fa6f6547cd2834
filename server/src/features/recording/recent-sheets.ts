import type { Action, Sheet } from "@flag-league/domain";
import { LRUCache } from "lru-cache";
import type { Store } from "../../platform/database/store";

export type RecentSheets = ReturnType<typeof createRecentSheets>;

/** Names and rosters change without a new version, so a kept sheet serves only a play by players already on it. */
const needsOnlyTheLog = ({ attendance }: Sheet, action: Action): boolean =>
  action.kind === "play" &&
  action.playerIds.every((userId) =>
    attendance.some((player) => player.userId === userId && player.teamId === action.teamId),
  );

/** The sheets of live games as this process last committed them, which spares a play from reading its whole game. */
export function createRecentSheets(store: Store) {
  const sheets = new LRUCache<string, Sheet>({ max: 200, ttl: 10 * 60_000 });
  store.onChange(({ kind }) => kind === "gap" && sheets.clear());
  return {
    /** `version` is the database's, read under the game's lock. */
    get(gameId: string, version: number, action: Action): Sheet | undefined {
      const sheet = sheets.get(gameId);
      return sheet?.version === version && needsOnlyTheLog(sheet, action) ? sheet : undefined;
    },
    /** Only for a sheet that has been committed. */
    keep: (sheet: Sheet): void =>
      void (sheet.state === "live" ? sheets.set(sheet.id, sheet) : sheets.delete(sheet.id)),
  };
}
