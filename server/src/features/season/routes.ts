import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { teamsOfSeason } from "./season-teams";
import { seasonForMember } from "./seasons";

/** Moving a season on also enters its invited teams, so that route is with registration's. */
export function seasonRoutes({ route, store }: Router): void {
  route(endpoints.season, async ({ actor, params }) => {
    const season = await seasonForMember(store.db, actor, params.id);
    const teams = await teamsOfSeason(store.db, params.id);
    return {
      ...season,
      teams: teams.filter(({ withdrawn }) => !withdrawn),
      formerTeams: teams.filter(({ withdrawn }) => withdrawn),
    };
  });
}
