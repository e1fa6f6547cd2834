import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { moveSeason } from "../season/season-changes";
import { lockSeason, seasonForAdmin } from "../season/seasons";
import { registerTeam } from "./asking";
import { decideRegistration } from "./deciding";
import { moveInvitesOn } from "./invited-teams";
import { registrationsWhere } from "./registrations";

export function registrationRoutes({ route, store, throttles }: Router): void {
  route(endpoints.moveSeason, ({ actor, params, body }) =>
    store.write(async (tx) => {
      const season = await lockSeason(tx, await seasonForAdmin(tx.db, actor, params.id));
      if (season.status === body.status) return season;
      const moved = await moveSeason(tx, season, body.status);
      await moveInvitesOn(tx, moved);
      return moved;
    }),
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
}
