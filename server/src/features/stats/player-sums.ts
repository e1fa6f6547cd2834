import { MEASURES, type Measure, type Person } from "@flag-league/domain";
import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from "kysely";
import type { Tx } from "../../platform/database/store";
import { anyOf, type Db, type Tables } from "../../platform/database/tables";
import { photoUrlOf } from "../account/people";

export type SumScope = {
  seasonId: string;
  matchDayId?: string | null;
  teamId?: string;
  userIds?: readonly string[];
  /** Also count a final game that has been reopened, as it now stands. */
  withReopened?: boolean;
};

type Sums = Omit<Tables["seasonTotals"], "seasonId">;

// An instant is 24 characters that sort as text, so what follows a kickoff is picked out along with it.
const FIRST_PLAY = sql`min("startsAt" || "firstPlayAt")`;
const LATEST_SHIRT = sql`max("startsAt" || (100 + jersey) || "teamId")`;

const SUMS = [
  ...(MEASURES.map((name) => sql`sum(${sql.ref(name)})`.as(name)) as {
    [Name in Measure]: AliasedRawBuilder<number, Name>;
  }[Measure][]),
  sql<number>`count(*)`.as("gamesPresent"),
  sql<string | null>`substr(${FIRST_PLAY}, 1, 24)`.as("firstKickoffAt"),
  sql<string | null>`substr(${FIRST_PLAY}, 25)`.as("firstPlayAt"),
  sql<string | null>`min("firstPlayAt")`.as("firstTapAt"),
  sql<string>`substr(${LATEST_SHIRT}, 28)`.as("teamId"),
  sql<number>`cast(substr(${LATEST_SHIRT}, 26, 2) as integer)`.as("jersey"),
];

/** The lines of players who were present in the scope's final games. */
export function countedLines(db: Db, { seasonId, matchDayId, teamId, userIds, withReopened }: SumScope) {
  // SQLite reads a cross join in the order written, and a few players' lines are fewer than a season's.
  const tables = userIds
    ? db.selectFrom("gamePlayers").crossJoin("games").where("userId", "in", anyOf(userIds))
    : db.selectFrom("games").crossJoin("gamePlayers");
  const lines = tables
    .whereRef("gameId", "=", "games.id")
    .where((eb) => eb.and(matchDayId ? { matchDayId } : { seasonId }))
    .where((eb) => eb.and(withReopened ? { countsForAwards: 1 } : { state: "final" }))
    .where("present", "=", 1);
  return teamId
    ? lines.where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId })).where("teamId", "=", teamId)
    : lines;
}

const addedUp = (db: Db, scope: SumScope) =>
  countedLines(db, scope).select("userId").select(SUMS).groupBy("userId");

/** Stores these players' season totals afresh, or everyone's. The season's league must be locked. */
export async function retotalSeason(
  { db }: Tx,
  seasonId: string,
  userIds?: readonly string[],
): Promise<void> {
  const stale = db.deleteFrom("seasonTotals").where("seasonId", "=", seasonId);
  await (userIds ? stale.where("userId", "in", anyOf(userIds)) : stale).execute();
  await db
    .insertInto("seasonTotals")
    .columns(["userId", ...SUMS.map(({ alias }) => alias as keyof Sums), "seasonId"])
    .expression(addedUp(db, { seasonId, userIds }).select("seasonId").groupBy("seasonId"))
    .execute();
}

export type PlayerSum = Sums & Person & { walkOn: boolean };

async function withPeople(db: Db, sums: SelectQueryBuilder<Tables, never, Sums>): Promise<PlayerSum[]> {
  const rows = await db
    .selectFrom(sums.as("sums"))
    .innerJoin("users", "users.id", "sums.userId")
    .selectAll("sums")
    .select(["displayName", "photoId", "walkOnGameId"])
    .execute();
  return rows.map((row) =>
    Object.assign(row, { photoUrl: photoUrlOf(row.photoId), walkOn: row.walkOnGameId !== null }),
  );
}

/** The stored totals leave a reopened game out, so only its players are added up again. */
async function withReopenedGames(db: Db, seasonId: string, totals: PlayerSum[]): Promise<PlayerSum[]> {
  const lines = await countedLines(db, { seasonId, withReopened: true })
    .where("state", "<>", "final")
    .select("userId")
    .distinct()
    .execute();
  if (lines.length === 0) return totals;
  const userIds = new Set(lines.map(({ userId }) => userId));
  const again = await playerSums(db, { seasonId, userIds: [...userIds], withReopened: true });
  return [...totals.filter(({ userId }) => !userIds.has(userId)), ...again];
}

export async function playerSums(db: Db, scope: SumScope): Promise<PlayerSum[]> {
  const { seasonId, withReopened, ...within } = scope;
  if (Object.values(within).some(Boolean)) return withPeople(db, addedUp(db, scope));
  const stored = db.selectFrom("seasonTotals").selectAll().where("seasonId", "=", seasonId);
  const totals = await withPeople(db, stored);
  return withReopened ? withReopenedGames(db, seasonId, totals) : totals;
}
