import { conflict, fixtureTitle } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { found } from "../../platform/http/access";
import { awardsFollowJoin, requireOneAwardEach } from "../awards/joined-players";
import { lockGamesOfPlayers, playedTogether, recountPlayers } from "../game/joined-players";
import { entryOf } from "../roster/entries";
import { requireListedPlayer, requireOwnRecord } from "../roster/listed-players";
import { addToRoster, cameOnRoster } from "../roster/roster-changes";
import { rosterChanged, tellOfRole } from "../roster/roster-news";
import { playerRow, type PlayerRow } from "../roster/teams";
import type { RecordOnTeam } from "./join-access";
import { handOverPlace, isActive } from "./roster-places";

async function requireOnePerson(db: Db, first: PlayerRow, second: PlayerRow): Promise<void> {
  const proof = await playedTogether(db, first.userId, second.userId);
  if (!proof) return;
  const { game, cause } = proof;
  const how = cause === "onePlay" ? "are both named in one play of" : "played on opposite sides in";
  const where = `${fixtureTitle(game)} on match day ${game.matchDayNumber}`;
  const message = `${first.displayName} and ${second.displayName} ${how} ${where}, so they are two people.`;
  throw conflict("played_together", message, { games: [{ id: game.id }] });
}

/** The team must be locked. */
async function join(tx: Tx, first: RecordOnTeam, secondId: string): Promise<void> {
  const [{ db, now }, { teamId, userId: firstId }] = [tx, first];
  await tx.lock("user", [firstId, secondId]);
  const second = found(await playerRow(db, secondId), "player");
  for (const player of [first, second]) requireOwnRecord(player);
  const pair = { teamId, firstId, secondId };
  await requireOneAwardEach(tx, pair);
  await lockGamesOfPlayers(tx, [firstId, secondId]);
  await requireOnePerson(db, first, second);

  const places = first.listedTeamId && JSON.stringify(await handOverPlace(db, pair));
  const { last } = await db
    .selectFrom("playerJoins")
    .select(({ fn }) => fn.max<number | null>("number").as("last"))
    .where("teamId", "=", teamId)
    .executeTakeFirstOrThrow();
  await db
    .insertInto("playerJoins")
    .values({ ...pair, number: (last ?? 0) + 1, joinedAt: now, places })
    .execute();
  await db.updateTable("users").set({ sameAs: secondId }).where("sameAs", "=", firstId).execute();
  await db
    .updateTable("users")
    .set({ sameAs: secondId, sameAsSince: now })
    .where("id", "=", firstId)
    .execute();
  await awardsFollowJoin(tx, pair, await recountPlayers(tx, [firstId, secondId]));
  await rosterChanged(tx, teamId);
}

/** "This player is that one", where that one is or was on the same team. */
export async function joinPlayers(tx: Tx, first: RecordOnTeam, chosenId: string): Promise<void> {
  const [{ db }, { teamId }] = [tx, first];
  const chosen = await playerRow(db, chosenId);
  if (!chosen || !(await entryOf(db, { teamId, userId: chosenId })))
    throw conflict("not_on_team", `Choose someone who is, or has been, on the team of ${first.displayName}.`);
  const second = { teamId, userId: chosen.sameAs ?? chosenId };
  if (first.sameAs === second.userId) return;
  if (first.userId === second.userId) throw conflict("same_player", "Those two are already one player.");

  const entry = await entryOf(db, second);
  const comesBack = !isActive(entry) && isActive(await entryOf(db, first));
  if (comesBack && entry?.leftByChoice) {
    const message = `${chosen.displayName} left the team, and can come back only by its link or an invite.`;
    throw conflict("left_team", message);
  }
  await join(tx, first, second.userId);
  if (!comesBack) return;
  await cameOnRoster(tx, second);
  await tellOfRole(tx, teamId, second.userId, (team) => `You are back on the roster of ${team}.`);
}

/** Puts an account that asked or was invited on the roster: as the listed player `sameAs`, or else as a new one. */
export async function admitToRoster(
  tx: Tx,
  teamId: string,
  userId: string,
  sameAs: string | null,
): Promise<void> {
  await tx.lock("team", teamId);
  if (sameAs && (await playerRow(tx.db, sameAs))?.sameAs !== userId) {
    await join(tx, { ...(await requireListedPlayer(tx.db, teamId, sameAs)), teamId }, userId);
    await cameOnRoster(tx, { teamId, userId });
  }
  // A former listed player has no place to hand over, so their account needs a free one.
  const listed = sameAs ? await entryOf(tx.db, { teamId, userId: sameAs }) : undefined;
  await addToRoster(tx, teamId, userId, listed?.jersey);
}
