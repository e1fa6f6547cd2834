import {
  applyAction,
  conflict,
  NO_ROLES,
  Refusal,
  refuseActor,
  type Action,
  type Actor,
  type Intent,
  type Receipt,
  type Sheet,
} from "@flag-league/domain";
import { recheckAwards } from "../awards/recheck";
import type { Tx } from "../database/store";
import { found } from "../http/access";
import { newId } from "../ids";
import { announceAction } from "./announce-action";
import { loadSheet } from "./load-sheet";
import { saveSheet } from "./save-sheet";
import { lockGames, publishGame } from "./summaries";

type SentAction = Action & { version: number };

const receiptOf = (sheet: Sheet, { clientId }: Action, version: number): Receipt => ({
  version,
  play: sheet.plays.findLast((play) => play.clientId === clientId),
});

async function openGame({ db }: Tx, gameId: string) {
  const locked = await lockGames(db).where("id", "=", gameId).returning("countsForAwards").executeTakeFirst();
  return { countsForAwards: found(locked, "game").countsForAwards === 1, sheet: await loadSheet(db, gameId) };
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
  return next;
}

/** In this order: a repeat is answered as the first time, then access, the version and the rules are checked. */
export async function recordAction(
  tx: Tx,
  gameId: string,
  action: SentAction,
  actor: Actor,
): Promise<Receipt> {
  const { db } = tx;
  const { clientId } = action;
  const game = await openGame(tx, gameId);
  const earlier = await db
    .selectFrom("gameActions")
    .select(["userId", "version"])
    .where("gameId", "=", gameId)
    .where("clientId", "=", clientId)
    .executeTakeFirst();
  if (earlier?.userId === actor.userId) return receiptOf(game.sheet, action, earlier.version);
  if (earlier) {
    throw (
      refuseActor(game.sheet, action.kind, actor) ??
      conflict("client_id_taken", "Someone else has used that clientId.")
    );
  }

  const next = await change(tx, game, action, actor);
  await db
    .insertInto("gameActions")
    .values({ gameId, clientId, userId: actor.userId, version: next.version })
    .execute();
  return receiptOf(next, action, next.version);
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
