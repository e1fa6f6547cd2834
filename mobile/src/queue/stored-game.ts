import { HOUR_MS, type Action, type Actor, type RefereeActionKind, type Sheet } from "@flag-league/domain";

export type QueuedAction = Action<RefereeActionKind>;

/** Why the server will not take the queue. With a `clientId`, that one action is the cause. */
export type Hold = { reason: string; clientId?: string };

export type ReviewChoice = "keep" | "discard" | "one" | "both" | "mine" | "theirs";

/** All that a phone keeps of one game for one user. */
export type StoredGame = {
  /** The sheet that the pending actions were tapped on. */
  sheet: Sheet;
  /** In tap order. */
  pending: readonly QueuedAction[];
  /** The second copy: what the server has acknowledged, and when it last did. */
  sent?: { actions: readonly QueuedAction[]; at: string };
  /** The server's sheet, while the pending actions cannot go on it. Without a hold, that awaits a review. */
  latest?: Sheet;
  hold?: Hold;
  /** What the user has chosen so far in the review, by item. */
  choices?: Record<string, ReviewChoice>;
};

/** What a step needs from outside. `now` is by the server's clock. */
export type StepContext = { actor: Actor; now: string; newId(): string };

export const SECOND_COPY_MS = 30 * 24 * HOUR_MS;

export const sentOf = (game: StoredGame): readonly QueuedAction[] => game.sent?.actions ?? [];

export const isOnlyASheet = (game: StoredGame): boolean => game.pending.length + sentOf(game).length === 0;

/** Held, or awaiting a review. */
export const isBlocked = ({ hold, latest }: StoredGame): boolean =>
  hold !== undefined || latest !== undefined;

/** The play that an action records, corrects or undoes. */
export const playIdIn = (action: QueuedAction): string | undefined =>
  action.kind === "play" ? action.clientId : "playClientId" in action ? action.playClientId : undefined;

export const idsOf = (actions: readonly QueuedAction[]): string =>
  actions.map(({ clientId }) => clientId).join();

type Change = Pick<Sheet, "version" | "lastChangeId">;

/** After a restore one version can mean two sheets, so a version alone proves nothing. */
export const isSameChange = (a: Change | undefined, b: Change | undefined): boolean =>
  a?.version === b?.version && a?.lastChangeId === b?.lastChangeId;

/** True once another tab, or the user, has moved the queue on. Whatever was asked for `then` is void. */
export const hasMovedOn = (then: StoredGame | undefined, now: StoredGame | undefined): boolean =>
  !isSameChange(then?.sheet, now?.sheet) || !isSameChange(then?.latest, now?.latest);

/** The game on the server's sheet, with nothing in its way. What a reset struck out is not delivered again. */
export const onSheet = (game: StoredGame, sheet: Sheet): StoredGame => ({
  sheet,
  pending: game.pending,
  sent: sheet.resets > game.sheet.resets ? undefined : game.sent,
});
