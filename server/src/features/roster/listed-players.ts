import {
  conflict,
  forbidden,
  hasRepeats,
  refuseNewPlayers,
  ROSTER_LIMITS,
  withJerseys,
  type Actor,
  type Gender,
} from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found, idTaken } from "../../platform/http/access";
import { newId } from "../../platform/ids";
import { entryOf, type Member, type Place } from "./entries";
import { lockAsLister } from "./roster-access";
import { addToRoster, setJersey } from "./roster-changes";
import { rosterLimitOf } from "./roster-limit";
import { rosterChanged } from "./roster-news";
import { playerRow, rosterOf, type PlayerRow } from "./teams";

type Details = { displayName: string; gender: Gender; jersey?: number | null };

const SHOWING_NAMES = ["results", "awards"] as const;

/** Refuses a record that no longer stands for a player of its own. */
export function requireOwnRecord({ displayName, sameAs, deletedAt }: PlayerRow): void {
  if (sameAs)
    throw conflict("already_joined", `${displayName} has been joined to another player. Undo that first.`);
  if (deletedAt) throw conflict("player_erased", "That player's name has been erased.");
}

/** The listed player of this team whom an account may turn out to be. */
export async function requireListedPlayer(db: Db, teamId: string, userId: string): Promise<PlayerRow> {
  const player = await playerRow(db, userId);
  if (player?.listedTeamId !== teamId)
    throw conflict("not_listed", "That is not one of this team's players without an account.");
  requireOwnRecord(player);
  return player;
}

/** A listed player as they stand once their team is locked, if the actor may change them. */
export async function lockListedPlayer(tx: Tx, actor: Actor, userId: string): Promise<PlayerRow & Member> {
  const teamId = found(await playerRow(tx.db, userId), "player").listedTeamId;
  if (!teamId) throw forbidden("Only a listed player can be changed by someone else.");
  await lockAsLister(tx, actor, teamId);
  return { ...found(await playerRow(tx.db, userId), "player"), teamId };
}

export async function insertListedPlayers(
  { db, now }: Tx,
  teamId: string,
  players: readonly (Details & { userId: string; jersey: number })[],
  status: Place["status"] = "active",
): Promise<void> {
  await db
    .insertInto("users")
    .values(
      players.map(({ userId, displayName, gender }) => ({
        id: userId,
        displayName,
        gender,
        listedTeamId: teamId,
        createdAt: now,
      })),
    )
    .onConflict((clash) =>
      clash
        .column("id")
        .doUpdateSet(({ ref }) => ({
          displayName: ref("excluded.displayName"),
          gender: ref("excluded.gender"),
        }))
        .where("users.listedTeamId", "=", teamId),
    )
    .execute();

  const listed = await db.selectFrom("users").select("id").where("listedTeamId", "=", teamId).execute();
  // An id is the sender's to make up. One that is someone else's has changed nothing, and is not among these.
  if (!players.every(({ userId }) => listed.some(({ id }) => id === userId))) throw idTaken();
  if (listed.length > ROSTER_LIMITS.listedPerTeam) {
    const message = `A team can list at most ${ROSTER_LIMITS.listedPerTeam} players, former ones included.`;
    throw conflict("too_many_players", message);
  }
  const entries = await db
    .insertInto("rosterEntries")
    .values(players.map(({ userId, jersey }) => ({ teamId, userId, jersey, status, joinedAt: now })))
    .onConflict((clash) => clash.columns(["teamId", "userId"]).doNothing())
    .returning("userId")
    .execute();
  if (entries.length < players.length) throw idTaken();
}

/** A list that is sent again saves its corrections, for those of its players who are still on the roster. */
export async function listPlayers(tx: Tx, teamId: string, sent: readonly (Details & { id?: string })[]) {
  const { db } = tx;
  const rows = sent.map(({ id = newId(), ...player }, index) => ({ ...player, userId: id, row: index + 1 }));
  const ids = rows.map(({ userId }) => userId);
  if (hasRepeats(ids)) throw idTaken();

  const roster = (await rosterOf(db, teamId)).filter(({ userId }) => !ids.includes(userId));
  const refusals = refuseNewPlayers(rows, { roster, rosterMax: await rosterLimitOf(db, teamId) });
  if (refusals[0]) throw conflict(refusals[0].code, refusals.map(({ message }) => message).join(" "));

  // Entered afresh, since two of them may be swapping numbers.
  const earlier = await db
    .deleteFrom("rosterEntries")
    .where((eb) => eb.and({ teamId, status: "active" }).and("userId", "in", ids))
    .returning(["userId", "joinedAt"])
    .execute();
  const players = withJerseys(rows, roster);
  await insertListedPlayers(tx, teamId, players);
  for (const { userId, joinedAt } of earlier) {
    await db
      .updateTable("rosterEntries")
      .set({ joinedAt })
      .where((eb) => eb.and({ teamId, userId }))
      .execute();
  }
  await rosterChanged(tx, teamId);
  return players;
}

export async function editListedPlayer(
  tx: Tx,
  player: PlayerRow & Member,
  { displayName = player.displayName, gender = player.gender, jersey }: Partial<Details>,
): Promise<void> {
  requireOwnRecord(player);
  if (typeof jersey === "number") await setJersey(tx, player, jersey);
  await tx.db.updateTable("users").set({ displayName, gender }).where("id", "=", player.userId).execute();
  await rosterChanged(tx, player.teamId, SHOWING_NAMES);
}

export async function restoreListedPlayer(tx: Tx, player: PlayerRow & Member): Promise<void> {
  requireOwnRecord(player);
  await addToRoster(tx, player.teamId, player.userId, (await entryOf(tx.db, player))?.jersey);
}
