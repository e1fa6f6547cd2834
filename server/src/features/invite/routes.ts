import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { declineInvite, enterInvitedTeam, receivedInvite, redeemInvite } from "./receiving";
import { sendInvite, sentInvites, withdrawInvite } from "./sending";

export function inviteRoutes({ route, store, throttles }: Router): void {
  route(endpoints.sendInvite, async ({ actor, body }) => {
    await throttles.spend("invitesPerUser", actor.userId);
    return store.write((tx) => sendInvite(tx, actor, body));
  });

  route(endpoints.sentInvites, async ({ actor, query }) => ({
    invites: await sentInvites(store.db, actor, query, store.now()),
  }));

  route(endpoints.withdrawInvite, ({ actor, params }) =>
    store.write((tx) => withdrawInvite(tx, actor, params.id)),
  );

  route(endpoints.receivedInvite, async ({ actor, query }) => ({
    invite: await receivedInvite({ db: store.db, now: store.now() }, actor.userId, query),
  }));

  route(endpoints.declineInvite, ({ actor, params }) =>
    store.write((tx) => declineInvite(tx, actor.userId, params.id)),
  );

  route(endpoints.enterInvitedTeam, ({ actor, params, body }) =>
    store.write((tx) => enterInvitedTeam(tx, actor, params.id, body.teamId)),
  );

  route(endpoints.redeemInvite, ({ actor: { userId }, body, request }) =>
    throttles.guess(`codes ${userId}`, request.ip, () =>
      store.write((tx) => redeemInvite(tx, userId, body.code)),
    ),
  );
}
