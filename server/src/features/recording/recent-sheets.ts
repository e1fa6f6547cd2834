import { attendeeIn, idsNamedIn, type Action, type Sheet } from "@flag-league/domain";
import { LRUCache } from "lru-cache";

export type RecentSheets = ReturnType<typeof createRecentSheets>;

/** What the database says of a game, read under its lock. */
export type Stamp = { version: number; lastChangeId: string; joins: number };

/** Names and rosters change without a new version, so a kept sheet serves only plays by players already on it. */
const needsOnlyTheLog = (sheet: Sheet, action: Action): boolean =>
  action.kind === "play" &&
  idsNamedIn(action).every((userId) => attendeeIn(sheet, userId)?.teamId === action.teamId);

/** The sheets of live games as this process last committed them, which spares a play from reading its whole game. */
export function createRecentSheets() {
  const sheets = new LRUCache<string, { sheet: Sheet; joins: number }>({ max: 200, ttl: 10 * 60_000 });
  return {
    get(
      gameId: string,
      { version, lastChangeId, joins }: Stamp,
      actions: readonly Action[],
    ): Sheet | undefined {
      const kept = sheets.get(gameId);
      const isCurrent =
        kept?.joins === joins && kept.sheet.version === version && kept.sheet.lastChangeId === lastChangeId;
      return isCurrent && actions.every((action) => needsOnlyTheLog(kept.sheet, action))
        ? kept.sheet
        : undefined;
    },
    /** Only for a sheet that has been committed. */
    keep: (sheet: Sheet, joins: number): void =>
      void (sheet.state === "live" ? sheets.set(sheet.id, { sheet, joins }) : sheets.delete(sheet.id)),
  };
}
