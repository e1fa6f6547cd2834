import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { lockAsCoach } from "../roster/roster-access";
import { linkedTeam, renewLink } from "./link";
import { answerRequest, askToJoinTeam } from "./requests";
import { teamFor } from "./team-page";

export function teamRoutes({ route, store, throttles }: Router): void {
  route(endpoints.team, ({ actor, params }) => teamFor(store.db, actor, params.id));

  route(endpoints.renewTeamLink, ({ actor, params: { id } }) =>
    store.write(async (tx) => {
      await lockAsCoach(tx, actor, id);
      return { code: await renewLink(tx, id) };
    }),
  );

  route(endpoints.linkedTeam, ({ actor, query, request }) =>
    throttles.guess(`links ${actor.userId}`, request.ip, () => linkedTeam(store.db, actor, query.code)),
  );

  route(endpoints.askToJoinTeam, ({ actor: { userId }, body, request }) =>
    throttles.guess(`links ${userId}`, request.ip, async () => ({
      id: await store.write((tx) => askToJoinTeam(tx, userId, body.code)),
    })),
  );

  route(endpoints.answerRosterRequest, ({ actor, params, body }) =>
    store.write((tx) => answerRequest(tx, actor, params.id, body)),
  );
}
