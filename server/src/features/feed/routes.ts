import { endpoints } from "@flag-league/domain";
import { requireMember } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { newsPage } from "./pages";

export function feedRoutes({ route, store }: Router): void {
  route(endpoints.feed, ({ actor, query: { leagueId, cursor } }) => {
    requireMember(actor, leagueId);
    return newsPage(store.db, { table: "feedItems", leagueId }, cursor);
  });

  route(endpoints.notifications, ({ actor, query }) =>
    newsPage(store.db, { table: "notifications", userId: actor.userId }, query.cursor),
  );
}
