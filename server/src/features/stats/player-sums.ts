import {
  ratingOf,
  STAT_NAMES,
  type Contender,
  type PlayerSeasonLine,
  type StatName,
} from "@flag-league/domain";
import { sql, type AliasedRawBuilder } from "kysely";
import { photoUrlOf } from "../account/people";
import type { Db } from "../../platform/database/tables";

export type SumScope = {
  seasonId: string;
  matchDayId?: string | null;
  teamId?: string;
  /** Also count a final game that has been reopened, as it now stands. */
  withReopened?: boolean;
};

const STAT_SUMS = STAT_NAMES.map((name) => sql`sum(${sql.ref(name)})`.as(name)) as {
  [Name in StatName]: AliasedRawBuilder<number, Name>;
}[StatName][];

/** The lines of players who were present in the scope's final games. */
function countedLines(db: Db, { seasonId, matchDayId, teamId, withReopened }: SumScope) {
  let games = db.selectFrom("games").select("id");
  games = matchDayId ? games.where("matchDayId", "=", matchDayId) : games.where("seasonId", "=", seasonId);
  games = withReopened ? games.where("countsForAwards", "=", 1) : games.where("state", "=", "final");
  if (teamId)
    games = games.where((eb) => eb.or([eb("homeTeamId", "=", teamId), eb("awayTeamId", "=", teamId)]));
  const lines = db.selectFrom("gamePlayers").where("gameId", "in", games).where("present", "=", 1);
  return teamId ? lines.where("teamId", "=", teamId) : lines;
}

export type PlayerSum = PlayerSeasonLine & Contender;

export async function playerSums(db: Db, scope: SumScope): Promise<PlayerSum[]> {
  const sums = countedLines(db, scope)
    .select(({ fn }) => [
      "userId",
      fn.countAll<number>().as("gamesPresent"),
      fn.min("firstPlayAt").as("firstPlayAt"),
    ])
    .select(STAT_SUMS)
    .groupBy("userId");
  const rows = await db
    .selectFrom(sums.as("sums"))
    .innerJoin("users", "users.id", "sums.userId")
    .selectAll("sums")
    .select(["displayName", "gender", "photoId", "deletedAt"])
    .execute();
  return rows.map((row) =>
    Object.assign(row, {
      rating: ratingOf(row),
      photoUrl: photoUrlOf(row.photoId),
      deleted: row.deletedAt !== null,
    }),
  );
}
