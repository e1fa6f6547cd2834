import { isSettled, mayRecord, stampOf, type endpoints, type ReplyOf, type Sheet } from "@flag-league/domain";
import type { Delivery, RecorderApi } from "./delivery";
import type { GameStorage } from "./game-storage";
import {
  hasMovedOn,
  isOnlyASheet,
  isSameChange,
  SECOND_COPY_MS,
  type StepContext,
  type StoredGame,
} from "./stored-game";

export type AssignedStamps = ReplyOf<typeof endpoints.assignedStamps>;

const SHEETS_PER_REQUEST = 15;

/** Nothing is left to record or to deliver again. */
function isDoneWith(game: StoredGame, { actor, now }: StepContext): boolean {
  const { sheet, pending, sent } = game;
  if (pending.length > 0) return false;
  if (sent?.actions.length) return Date.parse(now) - Date.parse(sent.at) > SECOND_COPY_MS;
  return isSettled(sheet.state) || !mayRecord(sheet, actor);
}

/** Keeps the stored games in step with the list of those that the user is to referee. */
export function createAssignments(
  storage: GameStorage,
  delivery: Delivery,
  api: RecorderApi,
  context: () => StepContext,
) {
  /** Soonest first. */
  let wanted: string[] = [];
  let fetching: Promise<void> | undefined;

  /** A sheet that came without its history replaces only one that no action rests on, and that is no newer. */
  const storeSheet = (sheet: Sheet, asked: StoredGame | undefined): Promise<void> =>
    storage.change(sheet.id, (game) => {
      if (!game || (isOnlyASheet(game) && !hasMovedOn(asked, game))) return { sheet, pending: [] };
      if (stampOf(sheet) !== stampOf(game.latest ?? game.sheet)) delivery.doubt(sheet.id);
      return game;
    });

  /** The soonest comes alone, so that a slow link has today's game ready first. */
  async function fetchInTurn(): Promise<void> {
    for (let count = 1; wanted.length > 0; count = SHEETS_PER_REQUEST) {
      const asked = new Map(wanted.slice(0, count).map((id) => [id, storage.game(id)]));
      const list = wanted;
      const sheets = await api.assignedSheets([...asked.keys()]);
      await Promise.all(sheets.map((sheet) => storeSheet(sheet, asked.get(sheet.id))));
      // A newer list may want newer sheets than these.
      if (wanted === list) wanted = list.slice(count);
    }
  }

  return {
    /** For a sheet of any age, such as a saved page's. */
    offerSheet: (sheet: Sheet): Promise<void> => storeSheet(sheet, undefined),

    /** Notes which sheets to fetch, and doubts every stored game that the list does not vouch for. */
    noteAssignments({ toStore, played }: AssignedStamps): void {
      const games = [...toStore, ...played];
      const changed = toStore.filter((listed) => {
        const game = storage.game(listed.id);
        return !game || stampOf(game.latest ?? game.sheet) !== stampOf(listed);
      });
      const hasActions = (game?: StoredGame) => game !== undefined && !isOnlyASheet(game);
      wanted = changed.map(({ id }) => id).filter((id) => !hasActions(storage.game(id)));

      for (const gameId of storage.gameIds().filter((id) => !wanted.includes(id))) {
        const { sheet, latest = sheet, hold } = storage.game(gameId) as StoredGame;
        const isIt = ({ id }: { id: string }) => id === gameId;
        if (hold || changed.some(isIt) || !isSameChange(games.find(isIt), latest)) delivery.doubt(gameId);
      }
    },

    fetchWanted: (): Promise<void> => (fetching ??= fetchInTurn().finally(() => (fetching = undefined))),

    /** It erases nothing that is in doubt, since the server may turn out to have lost it. */
    forgetIfDone: (gameId: string): Promise<void> =>
      storage.change(gameId, (game) =>
        game && !delivery.isDoubted(gameId) && isDoneWith(game, context()) ? undefined : game,
      ),
  };
}
