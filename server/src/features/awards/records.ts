import { groupBy } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";

/** Returns whom any of these ids now counts for. */
export async function personFinder(db: Db, userIds: readonly string[]): Promise<(userId: string) => string> {
  const rows = await db
    .selectFrom("users")
    .select(["id", "sameAs"])
    .where("id", "in", anyOf([...new Set(userIds)]))
    .execute();
  const people = new Map(rows.map(({ id, sameAs }) => [id, sameAs]));
  return (userId) => people.get(userId) ?? userId;
}

/** A player's own id, and every id that is joined to them. */
export async function idsOfPerson(db: Db, userId: string): Promise<string[]> {
  const joined = await db.selectFrom("users").select("id").where("sameAs", "=", userId).execute();
  return [userId, ...joined.map(({ id }) => id)];
}

/** Returns the ids that a player was present under in a scope's final games, their own first. */
export async function recordFinder(
  db: Db,
  seasonId: string,
  matchDayId: string | null,
): Promise<(userId: string) => string[]> {
  const joined = await db
    .selectFrom("seasonCategories")
    .innerJoin("users", "users.id", "seasonCategories.userId")
    .select(["userId", "sameAs"])
    .where("seasonId", "=", seasonId)
    .where("sameAs", "is not", null)
    .$narrowType<{ sameAs: string }>()
    .execute();
  const people = new Map(joined.map(({ userId, sameAs }) => [userId, sameAs]));
  const present = await db
    .selectFrom("checkIns")
    .crossJoin("games")
    .select("userId")
    .distinct()
    .whereRef("gameId", "=", "games.id")
    .where("userId", "in", anyOf([...people].flat()))
    .where((eb) => eb.and({ present: 1, state: "final", seasonId, ...(matchDayId && { matchDayId }) }))
    .orderBy("userId")
    .execute();
  const records = groupBy(
    present.map(({ userId }) => userId).sort((a, b) => Number(people.has(a)) - Number(people.has(b))),
    (userId) => people.get(userId) ?? userId,
  );
  return (userId) => records.get(userId) ?? [userId];
}
