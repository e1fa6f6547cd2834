import { NO_STATS, rankLeaders, ratingOf, statsEarnedBy, type RatedStats } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { playerSums, type PlayerSum } from "./player-sums";

/** What each player did for this team, best first. */
export const playersOfTeam = async (db: Db, seasonId: string, teamId: string): Promise<PlayerSum[]> =>
  rankLeaders(await playerSums(db, { seasonId, teamId }), "rating").map(({ player }) => player);

/** From the team's plays in final games, so it also counts those that name nobody, or an absent player. */
export async function teamTotals(db: Db, seasonId: string, teamId: string): Promise<RatedStats> {
  const finals = db
    .selectFrom("games")
    .select("id")
    .where((eb) => eb.and({ seasonId, state: "final" }))
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }));
  const kinds = await db
    .selectFrom("plays")
    .select(({ fn }) => [
      "type",
      fn.countAll<number>().as("plays"),
      fn.count<number>("secondPlayerId").as("withSecond"),
    ])
    .where("gameId", "in", finals)
    .where((eb) => eb.and({ teamId, undone: 0 }))
    .groupBy("type")
    .execute();
  const totals = { ...NO_STATS };
  for (const { type, plays, withSecond } of kinds) {
    for (const stat of statsEarnedBy(type, true).flat()) totals[stat] += withSecond;
    for (const stat of statsEarnedBy(type, false).flat()) totals[stat] += plays - withSecond;
  }
  return { ...totals, rating: ratingOf(totals) };
}
