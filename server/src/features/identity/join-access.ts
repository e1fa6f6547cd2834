import { forbidden, isAdminOf, mayRecord, type Actor, type GameSummary } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { gameSummaryOf } from "../game/summaries";
import { isCoachOf, lockAsLister } from "../roster/roster-access";
import { playerRow, type PlayerRow } from "../roster/teams";
import { linksTo } from "./chains";

/** A player with no account, and the one team that they played for. */
export type RecordOnTeam = PlayerRow & { teamId: string };

export async function shirtOfWalkOn(db: Db, { userId, walkOnGameId }: PlayerRow) {
  const shirt = await db
    .selectFrom("checkIns")
    .select(["teamId", "jersey"])
    .where((eb) => eb.and({ gameId: walkOnGameId ?? "", userId }))
    .executeTakeFirst();
  return found(shirt, "walk-on");
}

const mayNameWalkOnsOf = (game: GameSummary, actor: Actor): boolean =>
  isAdminOf(actor, game.leagueId) || (game.state === "live" && mayRecord(game, actor));

async function lockTeamOf(tx: Tx, actor: Actor, player: PlayerRow): Promise<string> {
  if (player.listedTeamId) {
    await lockAsLister(tx, actor, player.listedTeamId);
    return player.listedTeamId;
  }
  if (!player.walkOnGameId) throw forbidden("Someone who has an account cannot be joined to another player.");

  const { teamId } = await shirtOfWalkOn(tx.db, player);
  await tx.lock("team", teamId);
  const game = await gameSummaryOf(tx.db, player.walkOnGameId);
  if (mayNameWalkOnsOf(game, actor) || (await isCoachOf(tx.db, actor.userId, teamId))) return teamId;
  throw forbidden("A walk-on is named by their coach or an admin, or by the referee while the game is live.");
}

/** The record that the actor wants joined or parted, as it stands once its team is locked. */
export async function lockRecord(tx: Tx, actor: Actor, userId: string): Promise<RecordOnTeam> {
  const read = async (id: string) => found(await playerRow(tx.db, id), "player");
  const teamId = await lockTeamOf(tx, actor, await read(userId));
  const player = await read(userId);
  const links = player.sameAs ? await linksTo(tx.db, player.sameAs) : [];
  const copy = links.find(({ id, isCopy }) => id === userId && isCopy);
  const original = copy && (await read(copy.to));
  return { ...(original?.walkOnGameId ? original : player), teamId };
}
