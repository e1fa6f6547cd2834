import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { selectGames } from "../game/summaries";
import { seasonForMember } from "../season/seasons";
import { playersOfTeam, teamTotals } from "./team-totals";

export function statsRoutes({ route, store }: Router): void {
  route(endpoints.teamSeason, async ({ actor, params: { id: teamId, seasonId } }) => {
    await seasonForMember(store.db, actor, seasonId);
    const games = await selectGames(store.db)
      .where("games.seasonId", "=", seasonId)
      .where((eb) => eb.or([eb("homeTeamId", "=", teamId), eb("awayTeamId", "=", teamId)]))
      .execute();
    return {
      games,
      totals: await teamTotals(store.db, seasonId, teamId),
      players: await playersOfTeam(store.db, seasonId, teamId),
    };
  });
}
