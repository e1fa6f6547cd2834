import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { approvedTeamsOf, lockSeason, moveSeason, seasonForAdmin, seasonForMember } from "./seasons";

export function seasonRoutes({ route, store }: Router): void {
  route(endpoints.season, async ({ actor, params }) => ({
    ...(await seasonForMember(store.db, actor, params.id)),
    teams: await approvedTeamsOf(store.db, params.id),
  }));

  route(endpoints.moveSeason, ({ actor, params, body }) =>
    store.write(async (tx) =>
      moveSeason(tx, await lockSeason(tx, await seasonForAdmin(tx.db, actor, params.id)), body.status),
    ),
  );
}
