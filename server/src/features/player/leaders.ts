import { rankLeaders, type Leader, type Measure } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { selectStanding } from "../awards/history";
import { playerSums } from "../stats/player-sums";
import { teamNamer } from "../stats/team-names";

export async function leadersOf(
  db: Db,
  seasonId: string,
  { by, limit }: { by: Measure; limit?: number },
): Promise<{ players: Leader[]; total: number }> {
  const ranked = rankLeaders(await playerSums(db, { seasonId }), by);
  const withTeam = await teamNamer(db, seasonId);
  const awards = new Map(
    (await selectStanding(db, seasonId).execute()).map((award) => [award.userId, award]),
  );
  const players = ranked.slice(0, limit).map(({ player, rank }) =>
    Object.assign(withTeam(player), {
      rank,
      games: player.gamesPresent,
      award: awards.get(player.userId) ?? null,
    }),
  );
  return { players, total: ranked.length };
}
