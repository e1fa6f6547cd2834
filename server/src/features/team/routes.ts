import { endpoints, forbidden, type Actor, type Team } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { isOnTeam } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { registrationsWhere } from "../registration/registrations";
import { rosterLimitOf } from "../roster/roster-limit";
import { coachesOf, rosterOf, teamRow } from "../roster/teams";

async function teamFor(db: Db, actor: Actor, id: string): Promise<Team> {
  const team = await teamRow(db, id);
  const registrations = await registrationsWhere(db, "teamId", id);
  const seasons = registrations
    .filter(({ status, leagueId }) => status === "approved" && actor.roles.member.includes(leagueId))
    .sort((a, b) => Number(a.seasonStatus === "closed") - Number(b.seasonStatus === "closed"))
    .map(({ seasonId, seasonName, leagueId, leagueName }) => ({
      id: seasonId,
      name: seasonName,
      leagueId,
      leagueName,
    }));
  if (!isOnTeam(actor, id) && seasons.length === 0)
    throw forbidden("Only this team and its leagues can see it.");
  return {
    ...team,
    rosterMax: await rosterLimitOf(db, id),
    coaches: await coachesOf(db, id),
    roster: await rosterOf(db, id),
    seasons,
    registrations: actor.roles.coach.includes(id) ? registrations : [],
  };
}

export function teamRoutes({ route, store }: Router): void {
  route(endpoints.team, ({ actor, params }) => teamFor(store.db, actor, params.id));
}
