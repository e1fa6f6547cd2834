import { HOUR_MS, RECORDABLE_STATES, type Actor, type GameSummary } from "@flag-league/domain";
import { anyOf, type Db } from "../../platform/database/tables";
import { shifted } from "../../platform/time";
import { selectGames } from "../game/summaries";

const GAMES_SHOWN = 8;
/** A game that is late to start is still upcoming. */
const LATE_START_MS = 12 * HOUR_MS;

/** The user's next games in each role, and in all of them together. */
export async function nextGames(db: Db, { userId, roles }: Actor, seasonIds: string[], now: string) {
  const upcoming = selectGames(db)
    .where("games.seasonId", "in", anyOf(seasonIds))
    .where("state", "in", RECORDABLE_STATES)
    .where((eb) => eb("state", "=", "live").or("startsAt", ">=", shifted(now, -LATE_START_MS)))
    .limit(GAMES_SHOWN);
  const ofTeams = async (ids: string[]): Promise<GameSummary[]> =>
    ids.length > 0
      ? upcoming.where((eb) => eb("homeTeamId", "in", ids).or("awayTeamId", "in", ids)).execute()
      : [];

  const gamesByRole = {
    admin:
      roles.admin.length > 0 ? await upcoming.where("seasons.leagueId", "in", roles.admin).execute() : [],
    coach: await ofTeams(roles.coach),
    player: await ofTeams(roles.player),
  };
  const ids = Object.values(gamesByRole).flatMap((games) => games.map(({ id }) => id));
  const games = await upcoming
    .where((eb) => eb("games.id", "in", anyOf(ids)).or("refereeId", "=", userId))
    .execute();
  return { games, gamesByRole };
}
