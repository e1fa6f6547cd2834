import { flagOf, type Award, type AwardChange, type ChosenFrom } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { PERSON_COLUMNS, photoUrlOf } from "../account/people";

/** A season's awards, newest first, each with no more than its slot and its player. */
export const selectAwards = (db: Db, seasonId: string) =>
  db
    .selectFrom("awards")
    .leftJoin("matchDays", "matchDays.id", "awards.matchDayId")
    .select(["awards.id", "userId", "category", "matchDayId", "matchDays.number as matchDayNumber"])
    .where("awards.seasonId", "=", seasonId)
    .orderBy("awards.number", "desc");

export const selectStanding = (db: Db, seasonId: string) =>
  selectAwards(db, seasonId).where("revokedAt", "is", null);

type AwardQuery = ReturnType<typeof selectAwards>;

export const withHolderNames = (awards: AwardQuery) =>
  awards.innerJoin("users", "users.id", "awards.userId").select(PERSON_COLUMNS);

export async function inFull(awards: AwardQuery): Promise<Award[]> {
  const rows = await withHolderNames(awards)
    .innerJoin("users as giver", "giver.id", "awards.awardedBy")
    .leftJoin("users as revoker", "revoker.id", "awards.revokedBy")
    .select(["awards.seasonId", "rating", "changes", "awardedAt", "revokedAt", "revokeReason"])
    .select(["giver.displayName as awardedByName", "revoker.displayName as revokedByName"])
    .execute();
  return rows.map((row) =>
    Object.assign(row, flagOf(row.rating, JSON.parse(row.changes) as AwardChange[]), {
      photoUrl: photoUrlOf(row.photoId),
      kind: row.matchDayId === null ? ("season" as const) : ("matchDay" as const),
    }),
  );
}

export const awardsOf = (db: Db, seasonId: string, limit?: number): Promise<Award[]> =>
  inFull(limit ? selectAwards(db, seasonId).limit(limit) : selectAwards(db, seasonId));

export async function flaggedAwardsOf(db: Db, seasonId: string, limit?: number): Promise<Award[]> {
  const changed = await inFull(selectStanding(db, seasonId).where("changes", "<>", "[]"));
  return changed.filter(({ flagged }) => flagged).slice(0, limit);
}

export const parseList = (chosenFrom: string): ChosenFrom => JSON.parse(chosenFrom) as ChosenFrom;
