import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { lockRecord } from "./join-access";
import { joinPlayers } from "./joining";
import { partPlayers } from "./parting";
import { listWalkOn } from "./walk-ons";

export function identityRoutes({ route, store }: Router): void {
  route(endpoints.joinPlayers, ({ actor, params: { id }, body }) =>
    store.write(async (tx) => joinPlayers(tx, await lockRecord(tx, actor, id), body.userId)),
  );

  route(endpoints.partPlayers, ({ actor, params: { id } }) =>
    store.write(async (tx) => partPlayers(tx, actor, await lockRecord(tx, actor, id))),
  );

  route(endpoints.listWalkOn, async ({ actor, params: { id }, body }) => ({
    userId: await store.write(async (tx) => listWalkOn(tx, actor, await lockRecord(tx, actor, id), body)),
  }));
}
