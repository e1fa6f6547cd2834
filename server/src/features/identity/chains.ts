import type { Db } from "../../platform/database/tables";

/**
 * Every record that counts for this player, and the one that it was joined to. A second device's copy of a
 * walk-on was joined by the sheet and not by anyone's choice, and goes wherever that walk-on goes.
 */
export async function linksTo(db: Db, personId: string) {
  const records = await db
    .selectFrom("users")
    .leftJoin("playerJoins", "playerJoins.firstId", "users.id")
    .leftJoin("checkIns", (join) =>
      join.onRef("checkIns.gameId", "=", "users.walkOnGameId").onRef("checkIns.userId", "=", "users.id"),
    )
    .select(["users.id", "secondId", "checkIns.gameId", "jersey"])
    .where("sameAs", "=", personId)
    .orderBy("number")
    .execute();
  return records.map(({ id, secondId, gameId, jersey }) => {
    const named = records.filter((other) => other.secondId && gameId && other.gameId === gameId);
    const original = named.find((other) => other.jersey === jersey) ?? named[0];
    return { id, to: secondId ?? original?.id ?? personId, isCopy: secondId === null };
  });
}

type Links = Awaited<ReturnType<typeof linksTo>>;

/** The records that reach the end of the chain by way of this one. */
export const followersOf = (links: Links, userId: string): string[] =>
  links.filter(({ to }) => to === userId).flatMap(({ id }) => [id, ...followersOf(links, id)]);
