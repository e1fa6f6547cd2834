import {
  anyAction,
  NO_ROLES,
  refusalOfIssue,
  refuseAction,
  type Intent,
  type RefereeActionKind,
} from "@flag-league/domain";
import { withCauseCorrected } from "./holds";
import { shownSheetOf } from "./recording";
import { sentOf, type QueuedAction, type StepContext, type StoredGame } from "./stored-game";

export type Tap = Intent<RefereeActionKind>;

/** A tap comes after all that its user has seen, whatever the clock says. An earlier check-in would change nothing. */
const latestTimeIn = (game: StoredGame): string =>
  [
    (game.pending.at(-1) ?? sentOf(game).at(-1))?.at,
    game.sheet.plays.at(-1)?.createdAt,
    ...game.sheet.attendance.map(({ markedAt }) => markedAt),
  ].reduce<string>((latest, at = "") => (at > latest ? at : latest), "");

/** The game with one more pending action. It throws the refusal of one that makes no sense on the sheet shown. */
export function withTap(game: StoredGame, tap: Tap, { actor, now, newId }: StepContext): StoredGame {
  const lastAt = latestTimeIn(game);
  const at = lastAt > now ? lastAt : now;

  // One action that breaks its schema would have its whole batch refused.
  const { data, error } = anyAction.safeParse({ ...tap, clientId: newId(), at });
  if (error?.issues[0]) throw refusalOfIssue(error.issues[0]);
  const action = data as QueuedAction;

  // Who may record, and when a game may start, can have changed since the sheet was stored. The server judges those.
  const sheet = shownSheetOf(game, actor.userId);
  const anyone = { ...actor, roles: { ...NO_ROLES, admin: [sheet.leagueId] } };
  const refusal = action.kind === "start" ? undefined : refuseAction(sheet, action, anyone);
  if (refusal) throw refusal;
  return withCauseCorrected({ ...game, pending: [...game.pending, action] });
}
