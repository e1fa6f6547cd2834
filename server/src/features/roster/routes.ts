import { endpoints, type Actor } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import { requireCoach } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { addCoach, addToRoster, dropPlayer, renameTeam, setJersey } from "./roster-changes";
import { createTeam } from "./teams";

export function rosterRoutes({ route, store }: Router): void {
  function asCoach(actor: Actor, teamId: string, change: (tx: Tx) => Promise<void>): Promise<void> {
    requireCoach(actor, teamId);
    return store.write(async (tx) => {
      await tx.lock("team", teamId);
      await change(tx);
    });
  }

  route(endpoints.createTeam, async ({ actor, body }) => ({
    id: await store.write((tx) => createTeam(tx, actor, body)),
  }));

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
