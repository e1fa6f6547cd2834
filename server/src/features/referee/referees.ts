import { RECORDABLE_STATES, type Actor, type Person } from "@flag-league/domain";
import { asPerson, byDisplayName, PERSON_COLUMNS } from "../account/people";
import { rolesChanged } from "../account/roles";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { seasonChanged } from "../../platform/live/publish";
import { fixtureEdited, gameSummaryOf, publishGame } from "../game/summaries";
import { announceRole } from "../league/admins";
import { seasonsOf, type SeasonRow } from "../season/seasons";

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

async function unassignUnstartedGames(tx: Tx, season: SeasonRow, refereeId: string): Promise<void> {
  const unstarted = tx.db
    .selectFrom("games")
    .select("id")
    .where((eb) => eb.and({ refereeId, seasonId: season.id, startedAt: null }));
  await tx.lock(
    "game",
    (await unstarted.execute()).map(({ id }) => id),
  );
  const unassigned = await tx.db
    .updateTable("games")
    .set({ refereeId: null, ...fixtureEdited() })
    .where("id", "in", unstarted)
    .returning("id")
    .execute();
  for (const { id } of unassigned) publishGame(tx, await gameSummaryOf(tx.db, id));
  if (unassigned.length > 0) seasonChanged(tx, season, "schedule");
}

/** For someone who is no longer an admin of the league, and so keeps their games only as one of its referees. */
export async function releaseGames(tx: Tx, leagueId: string, userId: string): Promise<void> {
  const [season] = await seasonsOf(tx.db, leagueId);
  if (!season || season.status === "closed") return;
  const isReferee = (await refereesOf(tx.db, season.id)).some((referee) => referee.userId === userId);
  if (!isReferee) await unassignUnstartedGames(tx, season, userId);
}

/** Closed seasons still list them, but no longer let them in. */
export async function endRefereeRole(tx: Tx, leagueId: string, userId: string): Promise<void> {
  const { db } = tx;
  const seasonIds = db.selectFrom("seasons").select("id").where("leagueId", "=", leagueId);
  await db
    .deleteFrom("referees")
    .where("userId", "=", userId)
    .where("seasonId", "in", seasonIds.where("status", "<>", "closed"))
    .execute();
  await db
    .updateTable("referees")
    .set({ active: 0 })
    .where("userId", "=", userId)
    .where("seasonId", "in", seasonIds)
    .execute();
  await rolesChanged(tx, [userId]);
}

export async function removeReferee(tx: Tx, actor: Actor, season: SeasonRow, userId: string): Promise<void> {
  const { leagueId } = season;
  if (!(await refereesOf(tx.db, season.id)).some((referee) => referee.userId === userId)) return;
  await unassignUnstartedGames(tx, season, userId);
  await endRefereeRole(tx, leagueId, userId);
  await announceRole(tx, actor, { leagueId, userId }, "removed you as a referee of");
  seasonChanged(tx, season, "referees");
}
