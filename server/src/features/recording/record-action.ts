import {
  applyAction,
  conflict,
  isAdminAction,
  NO_ROLES,
  Refusal,
  refuseActor,
  type Action,
  type Actor,
  type Intent,
  type Sheet,
} from "@flag-league/domain";
import { recheckAwards } from "../awards/recheck";
import type { Tx } from "../../platform/database/store";
import { found } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { seasonChanged } from "../../platform/live/publish";
import { announceAction } from "./announce-action";
import { loadSheet } from "../game/load-sheet";
import type { RecentSheets } from "./recent-sheets";
import { saveSheet } from "../game/save-sheet";
import { gameSummaryOf, publishGame } from "../game/summaries";

export type SentAction = Action & { version: number };

async function openGame(tx: Tx, gameId: string, keptAt?: (version: number) => Sheet | undefined) {
  const { db } = tx;
  await tx.lock("game", gameId);
  const { version, countsForAwards } = found(
    await db
      .selectFrom("games")
      .select(["version", "countsForAwards"])
      .where("id", "=", gameId)
      .executeTakeFirst(),
    "game",
  );
  return {
    countsForAwards: countsForAwards === 1,
    sheet: keptAt?.(version) ?? (await loadSheet(db, gameId)),
  };
}

type OpenGame = Awaited<ReturnType<typeof openGame>>;

async function change(
  tx: Tx,
  { sheet, countsForAwards }: OpenGame,
  action: SentAction,
  actor: Actor,
): Promise<Sheet> {
  const next = applyAction(sheet, action, actor, tx.now);
  if (next instanceof Refusal) throw next;
  await saveSheet(tx, sheet, next);
  await announceAction(tx, next, action);
  if (countsForAwards || next.state === "final") await recheckAwards(tx, next, [next.matchDayId]);
  publishGame(tx, next);
  if (next.state !== sheet.state) seasonChanged(tx, next, "results", { matchDayId: next.matchDayId });
  return next;
}

/**
 * In this order: a repeat is answered as the first time, then access, the version and the rules are checked.
 * Returns the sheet as it now stands, and the version that this action made.
 */
export async function recordAction(
  tx: Tx,
  { gameId, action, actor }: { gameId: string; action: SentAction; actor: Actor },
  recent: RecentSheets,
): Promise<{ sheet: Sheet; version: number }> {
  const { clientId } = action;
  // An admin's action can race a season's close or an award; a referee's touches its own game alone.
  if (isAdminAction(action.kind)) await tx.lock("league", (await gameSummaryOf(tx.db, gameId)).leagueId);
  const game = await openGame(tx, gameId, (version) => recent.get(gameId, version, action));
  const earlier = await tx.db
    .selectFrom("gameActions")
    .select(["userId", "version"])
    .where("gameId", "=", gameId)
    .where("clientId", "=", clientId)
    .executeTakeFirst();
  if (earlier?.userId === actor.userId) return { sheet: game.sheet, version: earlier.version };
  if (earlier) {
    throw (
      refuseActor(game.sheet, action.kind, actor) ??
      conflict("client_id_taken", "Someone else has used that clientId.")
    );
  }

  const sheet = await change(tx, game, action, actor);
  await tx.db
    .insertInto("gameActions")
    .values({ gameId, clientId, userId: actor.userId, version: sheet.version })
    .execute();
  return { sheet, version: sheet.version };
}

/** An action that the server takes itself, with an admin's rights and at whatever version the game has. */
export async function actForLeague(
  tx: Tx,
  gameId: string,
  intent: Intent<"confirm" | "cancel">,
): Promise<void> {
  const game = await openGame(tx, gameId);
  const { version, leagueId } = game.sheet;
  const league = { userId: "", roles: { ...NO_ROLES, admin: [leagueId] } };
  await change(tx, game, { ...intent, clientId: newId(), at: tx.now, version }, league);
}
