import { attendeesOf, groupBy, personOf, UNSETTLED_STATES, type GameSummary } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db } from "../../platform/database/tables";
import { putRows } from "./put-rows";
import { aliasesAmong } from "./rosters";
import { checkInOfRow, lineRowsOf, playOfRow } from "./rows";
import { gameSummaryOf, selectGames } from "./summaries";

/** What is on sheets under these players' ids, and under every id that is joined to one of them. */
async function recordsOf(db: Db, userIds: readonly string[]) {
  const people = await db
    .selectFrom("users")
    .select(["id as userId", "sameAs", "sameAsSince"])
    .where((eb) => eb.or([eb("id", "in", userIds), eb("sameAs", "in", userIds)]))
    .execute();
  const ids = anyOf(people.map(({ userId }) => userId));
  const theirs = db.selectFrom("checkIns").where("userId", "in", ids);
  const plays = await db
    .selectFrom("plays")
    .selectAll()
    .where("gameId", "in", theirs.select("gameId"))
    .where("undone", "=", 0)
    .where((eb) => eb.or([eb("firstPlayerId", "in", ids), eb("secondPlayerId", "in", ids)]))
    .execute();
  return { ids, aliases: aliasesAmong(people), checkIns: await theirs.selectAll().execute(), plays };
}

/** Locks every game where an action could still name these players. Do it before joining or parting them. */
export async function lockGamesOfPlayers({ db, lock }: Tx, userIds: readonly string[]): Promise<void> {
  const teamIds = db
    .selectFrom("rosterEntries")
    .select("teamId")
    .where("userId", "in", userIds)
    .union(db.selectFrom("checkIns").select("teamId").where("userId", "in", userIds));
  const games = await db
    .selectFrom("games")
    .select("id")
    .where("seasonId", "in", db.selectFrom("registrations").select("seasonId").where("teamId", "in", teamIds))
    .where("state", "in", UNSETTLED_STATES)
    .where((eb) => eb.or([eb("homeTeamId", "in", teamIds), eb("awayTeamId", "in", teamIds)]))
    .execute();
  await lock(
    "game",
    games.map(({ id }) => id),
  );
}

export type ProofOfTwo = { game: GameSummary; cause: "onePlay" | "oppositeSides" };

/** A game which shows that these two players cannot be one person. */
export async function playedTogether(
  db: Db,
  firstId: string,
  secondId: string,
): Promise<ProofOfTwo | undefined> {
  const { aliases, checkIns, plays } = await recordsOf(db, [firstId, secondId]);
  const shared = plays.find(({ firstPlayerId, secondPlayerId }) => {
    const named = [firstPlayerId, secondPlayerId].map((userId) => userId && personOf(aliases, userId));
    return named.includes(firstId) && named.includes(secondId);
  });
  if (shared) return { game: await gameSummaryOf(db, shared.gameId), cause: "onePlay" };

  const presences = (personId: string) =>
    checkIns.filter(({ userId, present }) => present && personOf(aliases, userId) === personId);
  const sideOfFirst = new Map(presences(firstId).map(({ gameId, teamId }) => [gameId, teamId]));
  const opposed = presences(secondId).find(
    ({ gameId, teamId }) => (sideOfFirst.get(gameId) ?? teamId) !== teamId,
  );
  return opposed && { game: await gameSummaryOf(db, opposed.gameId), cause: "oppositeSides" };
}

/** Works out these players' box score lines again, once `sameAs` has changed among them. Returns their games. */
export async function recountPlayers({ db }: Tx, userIds: readonly string[]): Promise<GameSummary[]> {
  const { ids, aliases, checkIns, plays } = await recordsOf(db, userIds);
  const [checkInsIn, playsIn] = [
    groupBy(checkIns, ({ gameId }) => gameId),
    groupBy(plays, ({ gameId }) => gameId),
  ];
  const gameIds = anyOf([...checkInsIn.keys()]);
  const games = await selectGames(db).where("games.id", "in", gameIds).execute();
  const lines = games
    .filter(({ startedAt }) => startedAt !== null)
    .flatMap(({ id, state }) =>
      lineRowsOf(id, {
        state,
        attendance: attendeesOf((checkInsIn.get(id) ?? []).map(checkInOfRow), aliases, () => ""),
        plays: (playsIn.get(id) ?? []).map((row) => playOfRow(row, aliases)),
      }),
    );
  await db.deleteFrom("gamePlayers").where("userId", "in", ids).execute();
  await putRows(db, "gamePlayers", lines);
  await db
    .updateTable("games")
    .set((eb) => ({ joins: eb("joins", "+", 1) }))
    .where("id", "in", gameIds)
    .where("state", "=", "live")
    .execute();
  return games;
}
