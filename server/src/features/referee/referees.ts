import { RECORDABLE_STATES, type Person } from "@flag-league/domain";
import { asPerson, byDisplayName, PERSON_COLUMNS } from "../account/people";
import { rolesChanged } from "../account/roles";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { seasonChanged } from "../../platform/live/publish";
import { gameSummaryOf, publishGame } from "../game/summaries";
import type { SeasonRow } from "../season/seasons";

export async function refereesOf(db: Db, seasonId: string): Promise<(Person & { openGames: number })[]> {
  const rows = await db
    .selectFrom("referees")
    .innerJoin("users", "users.id", "referees.userId")
    .select(PERSON_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom("games")
        .select((games) => games.fn.countAll<number>().as("count"))
        .whereRef("refereeId", "=", "users.id")
        .where("games.seasonId", "=", seasonId)
        .where("state", "in", RECORDABLE_STATES)
        .as("openGames"),
    )
    .where("seasonId", "=", seasonId)
    .where("active", "=", 1)
    .execute();
  return rows.map((row) => ({ ...asPerson(row), openGames: row.openGames ?? 0 })).sort(byDisplayName);
}

export async function addReferee(tx: Tx, season: SeasonRow, userId: string): Promise<void> {
  await tx.db
    .insertInto("referees")
    .values({ seasonId: season.id, userId, active: 1 })
    .onConflict((clash) => clash.columns(["seasonId", "userId"]).doUpdateSet({ active: 1 }))
    .execute();
  await rolesChanged(tx, [userId]);
  seasonChanged(tx, season, "referees");
}

export async function unassignUnstartedGames(tx: Tx, refereeId: string, seasonId?: string): Promise<void> {
  const unstarted = tx.db
    .selectFrom("games")
    .select("id")
    .where("refereeId", "=", refereeId)
    .where("startedAt", "is", null)
    .where(
      "seasonId",
      "in",
      seasonId ? [seasonId] : tx.db.selectFrom("seasons").select("id").where("status", "<>", "closed"),
    );
  await tx.lock(
    "game",
    (await unstarted.execute()).map(({ id }) => id),
  );
  const unassigned = await tx.db
    .updateTable("games")
    .set((eb) => ({ refereeId: null, version: eb("version", "+", 1) }))
    .where("id", "in", unstarted)
    .returning("id")
    .execute();
  for (const { id } of unassigned) publishGame(tx, await gameSummaryOf(tx.db, id));
}

/** Ends the role for the whole league, or an earlier season would keep the door open. */
export async function removeReferee(tx: Tx, season: SeasonRow, userId: string): Promise<void> {
  const removed = await tx.db
    .updateTable("referees")
    .set({ active: 0 })
    .where("userId", "=", userId)
    .where("active", "=", 1)
    .where("seasonId", "in", tx.db.selectFrom("seasons").select("id").where("leagueId", "=", season.leagueId))
    .returning("userId")
    .execute();
  if (removed.length === 0) return;
  await unassignUnstartedGames(tx, userId, season.id);
  await rolesChanged(tx, [userId]);
  seasonChanged(tx, season, "referees");
}
