import { endpoints } from "@flag-league/domain";
import { requireAdmin } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { removeAdmin } from "../league/admins";
import { seasonForAdmin, seasonToChange } from "../season/seasons";
import { refereesOf, releaseGames, removeReferee } from "./referees";

export function refereeRoutes({ route, store }: Router): void {
  route(endpoints.referees, async ({ actor, params }) => {
    await seasonForAdmin(store.db, actor, params.id);
    return { referees: await refereesOf(store.db, params.id) };
  });

  route(endpoints.removeReferee, ({ actor, params }) =>
    store.write(async (tx) =>
      removeReferee(tx, actor, await seasonToChange(tx, actor, params.id), params.userId),
    ),
  );

  // An admin can be a game's referee too.
  route(endpoints.removeAdmin, ({ actor, params: { id, userId } }) => {
    requireAdmin(actor, id);
    return store.write(async (tx) => {
      await removeAdmin(tx, actor, id, userId);
      await releaseGames(tx, id, userId);
    });
  });
}
