import { addUpStats, sidesOf, type PlayerGameLine, type PlayerSeason } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { inFull, selectStanding } from "../awards/history";
import { selectGames } from "../game/summaries";

export const STATES_WITH_STATS = ["live", "submitted", "final"] as const;

/** With a limit, only the latest games are listed. The totals are always the whole season's. */
export async function statsOfPlayer(
  db: Db,
  userId: string,
  seasonId: string,
  limit = Infinity,
): Promise<PlayerSeason> {
  const rows = await selectGames(db)
    .innerJoin("gamePlayers", "gamePlayers.gameId", "games.id")
    .selectAll("gamePlayers")
    .where("userId", "=", userId)
    .where("games.seasonId", "=", seasonId)
    .where("present", "=", 1)
    .where("state", "in", STATES_WITH_STATS)
    .execute();
  const lineOf = (row: (typeof rows)[number]): PlayerGameLine => {
    const [home, away] = sidesOf(row);
    const [own, other] = row.teamId === home.teamId ? [home, away] : [away, home];
    return Object.assign(row, {
      provisional: row.state !== "final",
      teamName: own.name,
      opponentName: other.name,
      pointsFor: own.score,
      pointsAgainst: other.score,
    });
  };
  const finals = rows.filter(({ state }) => state === "final");
  return {
    totals: { ...addUpStats(finals), gamesPresent: finals.length },
    games: rows.slice(-limit).map(lineOf),
    gameCount: rows.length,
    awards: await inFull(selectStanding(db, seasonId).where("userId", "=", userId)),
  };
}
