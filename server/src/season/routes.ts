import { endpoints } from "@flag-league/domain";
import { requireAdmin } from "../http/access";
import type { Router } from "../http/router";
import { leagueRow } from "../league/leagues";
import { refereesOf, removeReferee } from "./referees";
import { decideRegistration, registerTeam, registrationsWhere } from "./registrations";
import {
  addSeason,
  approvedTeamsOf,
  moveSeason,
  seasonForAdmin,
  seasonForMember,
  seasonToChange,
} from "./seasons";

export function seasonRoutes({ route, store, throttles }: Router): void {
  route(endpoints.season, async ({ actor, params }) => ({
    ...(await seasonForMember(store.db, actor, params.id)),
    teams: await approvedTeamsOf(store.db, params.id),
  }));

  route(endpoints.addSeason, ({ actor, params, body }) => {
    requireAdmin(actor, params.id);
    return store.write(async (tx) => addSeason(tx, await leagueRow(tx.db, params.id), body));
  });

  route(endpoints.moveSeason, ({ actor, params, body }) =>
    store.write(async (tx) => moveSeason(tx, await seasonForAdmin(tx.db, actor, params.id), body.status)),
  );

  route(endpoints.registerTeam, ({ actor, body, request }) =>
    throttles.guess(`codes ${actor.userId}`, request.ip, () =>
      store.write((tx) => registerTeam(tx, actor, body)),
    ),
  );

  route(endpoints.registrations, async ({ actor, query }) => {
    await seasonForAdmin(store.db, actor, query.seasonId);
    return { registrations: await registrationsWhere(store.db, "seasonId", query.seasonId) };
  });

  route(endpoints.decideRegistration, ({ actor, params, body }) =>
    store.write((tx) => decideRegistration(tx, actor, params.id, body.status)),
  );

  route(endpoints.referees, async ({ actor, params }) => {
    await seasonForAdmin(store.db, actor, params.id);
    return { referees: await refereesOf(store.db, params.id) };
  });

  route(endpoints.removeReferee, ({ actor, params }) =>
    store.write(async (tx) =>
      removeReferee(tx, await seasonToChange(tx.db, actor, params.id), params.userId),
    ),
  );
}
