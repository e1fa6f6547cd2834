import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { seasonForAdmin, seasonToChange } from "../season/seasons";
import { refereesOf, removeReferee } from "./referees";

export function refereeRoutes({ route, store }: Router): void {
  route(endpoints.referees, async ({ actor, params }) => {
    await seasonForAdmin(store.db, actor, params.id);
    return { referees: await refereesOf(store.db, params.id) };
  });

  route(endpoints.removeReferee, ({ actor, params }) =>
    store.write(async (tx) => removeReferee(tx, await seasonToChange(tx, actor, params.id), params.userId)),
  );
}
