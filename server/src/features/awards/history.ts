import type { Award } from "@flag-league/domain";
import { asPerson, PERSON_COLUMNS } from "../account/people";
import type { Db } from "../../platform/database/tables";

/** Newest first, revoked ones too. */
export async function awardsOf(db: Db, seasonId: string): Promise<Award[]> {
  const rows = await db
    .selectFrom("awards")
    .innerJoin("users", "users.id", "awards.userId")
    .innerJoin("users as giver", "giver.id", "awards.awardedBy")
    .leftJoin("users as revoker", "revoker.id", "awards.revokedBy")
    .leftJoin("matchDays", "matchDays.id", "awards.matchDayId")
    .select([
      ...PERSON_COLUMNS,
      "awards.id",
      "awards.seasonId",
      "category",
      "matchDayId",
      "matchDays.number as matchDayNumber",
    ])
    .select(["rating", "ratingNow", "leaderChanged", "awardedAt", "revokedAt", "revokeReason"])
    .select(["giver.displayName as awardedByName", "revoker.displayName as revokedByName"])
    .where("awards.seasonId", "=", seasonId)
    .orderBy("awards.number", "desc")
    .execute();
  return rows.map((row) => ({
    ...asPerson(row),
    kind: row.matchDayId === null ? "season" : "matchDay",
    leaderChanged: row.leaderChanged === 1,
    flagged: row.leaderChanged === 1 || row.ratingNow !== row.rating,
  }));
}

export const standingAwardsOf = async (db: Db, seasonId: string): Promise<Award[]> =>
  (await awardsOf(db, seasonId)).filter(({ revokedAt }) => revokedAt === null);
