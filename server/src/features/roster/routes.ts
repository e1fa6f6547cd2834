import { endpoints, type Actor } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Router } from "../../platform/http/router";
import { addCoach, removeCoach } from "./coaches";
import { eraseListedPlayer } from "./erasing";
import { editListedPlayer, listPlayers, lockListedPlayer, restoreListedPlayer } from "./listed-players";
import { lockAsCoach, lockAsLister } from "./roster-access";
import { addToRoster, dropPlayer, lockToChange, setJersey } from "./roster-changes";
import { formTeam, disbandTeam, renameTeam } from "./team-changes";

export function rosterRoutes({ route, store }: Router): void {
  const asCoach = (actor: Actor, teamId: string, change: (tx: Tx) => Promise<void>): Promise<void> =>
    store.write(async (tx) => {
      await lockAsCoach(tx, actor, teamId);
      await change(tx);
    });

  route(endpoints.createTeam, async ({ actor, body }) => ({
    id: await store.write((tx) => formTeam(tx, actor, body)),
  }));

  route(endpoints.renameTeam, ({ actor, params: { id }, body }) =>
    asCoach(actor, id, (tx) => renameTeam(tx, id, body.name)),
  );

  route(endpoints.deleteTeam, ({ actor, params: { id } }) => store.write((tx) => disbandTeam(tx, actor, id)));

  route(endpoints.joinOwnRoster, ({ actor, params: { id } }) =>
    asCoach(actor, id, (tx) => addToRoster(tx, id, actor.userId)),
  );

  route(endpoints.setJersey, ({ actor, params: { id: teamId, userId }, body }) =>
    store.write(async (tx) => {
      await lockToChange(tx, actor, { teamId, userId });
      await setJersey(tx, { teamId, userId }, body.jersey);
    }),
  );

  route(endpoints.dropPlayer, ({ actor, params: { id: teamId, userId } }) =>
    store.write((tx) => dropPlayer(tx, actor, { teamId, userId })),
  );

  route(endpoints.addCoach, ({ actor, params: { id: teamId }, body: { userId } }) =>
    asCoach(actor, teamId, (tx) => addCoach(tx, { teamId, userId })),
  );

  route(endpoints.removeCoach, ({ actor, params: { id: teamId, userId } }) =>
    asCoach(actor, teamId, (tx) => removeCoach(tx, actor, { teamId, userId })),
  );

  route(endpoints.listPlayers, ({ actor, params: { id }, body }) =>
    store.write(async (tx) => {
      await lockAsLister(tx, actor, id);
      return { players: await listPlayers(tx, id, body.players) };
    }),
  );

  route(endpoints.editListedPlayer, ({ actor, params: { id }, body }) =>
    store.write(async (tx) => editListedPlayer(tx, await lockListedPlayer(tx, actor, id), body)),
  );

  route(endpoints.eraseListedPlayer, ({ actor, params: { id } }) =>
    store.write(async (tx) => eraseListedPlayer(tx, await lockListedPlayer(tx, actor, id))),
  );

  route(endpoints.restoreListedPlayer, ({ actor, params: { id } }) =>
    store.write(async (tx) => restoreListedPlayer(tx, await lockListedPlayer(tx, actor, id))),
  );
}
