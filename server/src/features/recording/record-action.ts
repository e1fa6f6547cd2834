import {
  applyBatch,
  isAdminAction,
  isAdminOf,
  NO_ROLES,
  type Actor,
  type Batch,
  type BatchResult,
  type Intent,
} from "@flag-league/domain";
import { fixedSql } from "../../platform/database/fixed-sql";
import type { Tx } from "../../platform/database/store";
import type { Db, Flag } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { addToHistory, storedActions } from "../game/history";
import { loadSheet } from "../game/load-sheet";
import { saveSheet } from "../game/save-sheet";
import { gameSummaryOf } from "../game/summaries";
import { followUp } from "./follow-up";
import { outsideRulesFor } from "./outside-rules";
import type { RecentSheets, Stamp } from "./recent-sheets";

async function standingOf(db: Db, gameId: string) {
  const [game] = await fixedSql<Stamp & { countsForAwards: Flag }>(db)`
    select version, "lastChangeId", joins, "countsForAwards" from games where id = ${gameId}`;
  return found(game, "game");
}

/** The one write path of a game. It throws the refusal of a batch's first action, and returns a later one's. */
export async function recordActions(
  tx: Tx,
  { gameId, batch, actor }: { gameId: string; batch: Batch; actor: Actor },
  recent?: RecentSheets,
): Promise<{ result: BatchResult; joins: number }> {
  const [{ db, now }, { actions }] = [tx, batch];
  // An admin's action can race a season's close or an award; a referee's touches its own game alone.
  if (actions.some(({ kind }) => isAdminAction(kind))) {
    const { leagueId } = await gameSummaryOf(db, gameId);
    if (isAdminOf(actor, leagueId)) await tx.lock("league", leagueId);
  }
  await tx.lock("game", gameId);
  const game = await standingOf(db, gameId);
  const before = recent?.get(gameId, game, actions) ?? (await loadSheet(db, gameId));
  const result = applyBatch(before, batch, {
    actor,
    now,
    stored: await storedActions(
      db,
      gameId,
      actions.map(({ clientId }) => clientId),
    ),
    refuseOutsideSheet: await outsideRulesFor(db, before, actions),
  });
  if (result.refusal && result.accepted === 0) throw result.refusal;

  if (result.steps.length > 0) {
    await saveSheet(tx, before, result.sheet);
    await addToHistory(tx, actor.userId, result.steps);
    await followUp(tx, {
      before,
      after: result.sheet,
      steps: result.steps,
      userId: actor.userId,
      countedForAwards: game.countsForAwards === 1,
    });
  }
  return { result, joins: game.joins };
}

/** An action that the server takes itself on a locked game, with an admin's rights, for `userId` if anyone. */
export async function actForLeague(
  tx: Tx,
  gameId: string,
  intent: Intent<"confirm" | "cancel">,
  userId = "",
): Promise<void> {
  const { version, leagueId } = await gameSummaryOf(tx.db, gameId);
  const actor = { userId, roles: { ...NO_ROLES, admin: [leagueId] } };
  await recordActions(tx, {
    gameId,
    actor,
    batch: { version, actions: [{ ...intent, clientId: newId(), at: tx.now }] },
  });
}
