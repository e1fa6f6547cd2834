import type { Gender } from "@flag-league/domain";
import { sql } from "kysely";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import type { SeasonRow } from "../season/seasons";

const PERSON_ID = sql<string>`coalesce(record."sameAs", record.id)`;

/** Fixes, from their profiles, the season's category of those present in a game who have none yet. */
export async function fixCategories(
  { db, now }: Tx,
  among: { gameId: string } | { userIds: readonly string[] },
): Promise<void> {
  const checkedIn = db
    .selectFrom("checkIns")
    .innerJoin("games", "games.id", "checkIns.gameId")
    .innerJoin("users as record", "record.id", "checkIns.userId")
    .innerJoin("users as person", (join) => join.on("person.id", "=", PERSON_ID))
    .select(["seasonId", "userId", "person.gender", "person.id", sql`cast(${now} as text)`.as("fixedAt")])
    .distinct()
    .where((eb) => ("gameId" in among ? eb("gameId", "=", among.gameId) : eb("userId", "in", among.userIds)))
    .where("present", "=", 1)
    .where("person.walkOnGameId", "is", null)
    // In one order, so that two games that check in the same players cannot deadlock.
    .orderBy("userId");
  await db
    .insertInto("seasonCategories")
    .columns(["seasonId", "userId", "gender", "profileId", "fixedAt"])
    .expression(checkedIn)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Drops what one person's ids took from someone else's profile while the two were joined. */
export async function dropBorrowedCategories(
  { db }: Tx,
  seasonId: string,
  userIds: readonly string[],
): Promise<void> {
  await db
    .deleteFrom("seasonCategories")
    .where("seasonId", "=", seasonId)
    .where("userId", "in", userIds)
    .where("profileId", "not in", userIds)
    .execute();
}

export async function overrideCategory(
  { db }: Tx,
  seasonId: string,
  userId: string,
  gender: Gender,
): Promise<void> {
  const adopted = { gender, profileId: userId, fixedAt: "" };
  await db
    .insertInto("seasonCategories")
    .values({ seasonId, userId, ...adopted })
    .onConflict((conflict) => conflict.columns(["seasonId", "userId"]).doUpdateSet(adopted))
    .execute();
}

export type Eligibility = { gender: Gender; profileGender: Gender; deleted: boolean };

/** By player, for everyone but walk-ons who has been checked in during the season. */
export async function eligibilityIn(
  db: Db,
  { seasonId, closedAt }: Pick<SeasonRow, "seasonId" | "closedAt">,
): Promise<Map<string, Eligibility>> {
  const rows = await db
    .selectFrom("seasonCategories as fixed")
    .innerJoin("users as record", "record.id", "fixed.userId")
    .innerJoin("users as person", (join) => join.on("person.id", "=", PERSON_ID))
    .select(["person.id", "fixed.gender", "person.gender as profileGender", "person.deletedAt"])
    .where("seasonId", "=", seasonId)
    // The row that counts comes last: the earliest, and of those the player's own.
    .orderBy("fixedAt", "desc")
    .orderBy(sql`record."sameAs" is null`)
    .execute();
  return new Map(
    rows.map(({ id, gender, profileGender, deletedAt }) => [
      id,
      { gender, profileGender, deleted: deletedAt !== null && (closedAt === null || deletedAt < closedAt) },
    ]),
  );
}
