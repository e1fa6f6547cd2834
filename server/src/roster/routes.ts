import { endpoints, forbidden, type Actor, type Team } from "@flag-league/domain";
import type { Tx } from "../database/store";
import type { Db } from "../database/tables";
import { selectGames } from "../game/summaries";
import { isOnTeam, requireCoach } from "../http/access";
import type { Router } from "../http/router";
import { registrationsWhere } from "../season/registrations";
import { seasonForMember } from "../season/seasons";
import { playerSums } from "../stats/player-sums";
import { addCoach, addToRoster, dropPlayer, renameTeam, setJersey } from "./roster-changes";
import { rosterLimitOf } from "./roster-limit";
import { coachesOf, foundTeam, rosterOf, teamRow } from "./teams";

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

export function rosterRoutes({ route, store }: Router): void {
  function asCoach(actor: Actor, teamId: string, change: (tx: Tx) => Promise<void>): Promise<void> {
    requireCoach(actor, teamId);
    return store.write(change);
  }

  route(endpoints.foundTeam, async ({ actor, body }) => ({
    id: await store.write((tx) => foundTeam(tx, actor, body)),
  }));

  route(endpoints.team, ({ actor, params }) => teamFor(store.db, actor, params.id));

  route(endpoints.teamSeason, async ({ actor, params: { id: teamId, seasonId } }) => {
    await seasonForMember(store.db, actor, seasonId);
    const games = await selectGames(store.db)
      .where("games.seasonId", "=", seasonId)
      .where((eb) => eb.or([eb("homeTeamId", "=", teamId), eb("awayTeamId", "=", teamId)]))
      .execute();
    const players = await playerSums(store.db, { seasonId, teamId });
    return { games, players: players.sort((a, b) => b.rating - a.rating) };
  });

  route(endpoints.renameTeam, ({ actor, params: { id }, body }) =>
    asCoach(actor, id, (tx) => renameTeam(tx, id, body.name)),
  );

  route(endpoints.joinOwnRoster, ({ actor, params: { id } }) =>
    asCoach(actor, id, (tx) => addToRoster(tx, id, actor.userId)),
  );

  route(endpoints.setJersey, ({ actor, params: { id, userId }, body }) =>
    asCoach(actor, id, (tx) => setJersey(tx, id, userId, body.jersey)),
  );

  route(endpoints.dropPlayer, ({ actor, params: { id, userId } }) =>
    asCoach(actor, id, (tx) => dropPlayer(tx, id, userId)),
  );

  route(endpoints.addCoach, ({ actor, params: { id }, body }) =>
    asCoach(actor, id, (tx) => addCoach(tx, id, body.userId)),
  );
}
