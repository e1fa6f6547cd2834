import { PLAY_RULES, playChanges, previewActions, sumOf, type Action, type Sheet } from "@flag-league/domain";
import type { QueueStorage } from "@/queue/queue-storage";
import type { Recording } from "@/queue/recording";
import type { StandInGames } from "../stand-in-games";

type Tap = {
  userId: string;
  action: Action;
  /** The versions of the server's log that the user has seen this action beside. */
  seenVersions: number[];
  discarded?: "inReview" | "whileHeld";
};

export class Violation extends Error {}

function insist(holds: boolean, problem: string): void {
  if (!holds) throw new Violation(problem);
}

/** What the users tapped, saw and discarded, kept apart from the queue, and the promises checked against it. */
export function createLedger(games: StandInGames, gameId: string) {
  const taps = new Map<string, Tap>();
  const history = new Map<number, Sheet>();
  const storedVersions = new Map<string, number>();
  let checkedActions = 0;

  const playsAt = (version: number) => history.get(version)?.plays ?? [];
  const tapsOf = (userId: string) => [...taps.values()].filter((tap) => tap.userId === userId);

  /** Whether the log before `version` is the one at `seenVersion` with only the user's own taps added. */
  function isAsSeen(userId: string, seenVersion: number, version: number): boolean {
    const ownSince = games.accepted
      .filter((own) => own.userId === userId && own.version > seenVersion && own.version < version)
      .map(({ action }) => action);
    const expected = previewActions(history.get(seenVersion) as Sheet, ownSince, userId);
    return playChanges(expected.plays, playsAt(version - 1)).length === 0;
  }

  function checkNothingMergedUnseen(): void {
    for (const { userId, action, version } of games.accepted.slice(checkedActions)) {
      const tap = taps.get(action.clientId);
      if (!tap) continue;
      insist(tap.discarded !== "inReview", "a play discarded in a review reached the server");
      insist(
        tap.seenVersions.some((seen) => isAsSeen(userId, seen, version)),
        "an action was merged with changes that its user never saw",
      );
    }
    checkedActions = games.accepted.length;
  }

  return {
    taps,

    noteServer(): void {
      history.set(games.stored(gameId).version, games.stored(gameId));
      checkNothingMergedUnseen();
    },

    checkPhone(userId: string, storage: QueueStorage, { sheet }: Recording): void {
      const stored = storage.sheet(gameId) as Sheet;
      insist(stored.version >= (storedVersions.get(userId) ?? 0), "the stored sheet went back a version");
      storedVersions.set(userId, stored.version);
      insist(history.has(stored.version), "the stored sheet has a version that the server never had");
      insist(
        playChanges(stored.plays, playsAt(stored.version)).length === 0,
        "the stored sheet differs from the server's of that version",
      );

      const shown = new Set(sheet.plays.map(({ clientId }) => clientId));
      insist(shown.size === sheet.plays.length, "the screen counts a play twice");
      const isShown = ({ action, discarded }: Tap) =>
        action.kind !== "play" || discarded || shown.has(action.clientId);
      insist(tapsOf(userId).every(isShown), "the screen lost a play");
    },

    checkEnd(userId: string, { sheet, pending }: Recording): void {
      const server = games.stored(gameId);
      insist(pending.length === 0, "the queue never emptied");
      const delivered = games.accepted
        .filter((entry) => entry.userId === userId && taps.has(entry.action.clientId))
        .map(({ action }) => action.clientId);
      const owed = tapsOf(userId).filter(
        ({ action, discarded }) => !discarded || delivered.includes(action.clientId),
      );
      insist(
        delivered.join() === owed.map(({ action }) => action.clientId).join(),
        "an action was lost, doubled or reordered",
      );
      insist(JSON.stringify(sheet) === JSON.stringify(server), "the phone's sheet is not the server's");

      const actions = games.accepted.map(({ action }) => action);
      const isUndone = (id: string) =>
        actions.some((action) => action.kind === "undo" && action.playClientId === id);
      const points = sumOf(actions, (action) =>
        action.kind === "play" && !isUndone(action.clientId) ? PLAY_RULES[action.type].points : 0,
      );
      insist(server.homeScore + server.awayScore === points, "the score is not the sum of the plays");
    },
  };
}
