import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { seasonForAdmin } from "../season/seasons";
import { decideRegistration, registerTeam, registrationsWhere } from "./registrations";

export function registrationRoutes({ route, store, throttles }: Router): void {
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
}
