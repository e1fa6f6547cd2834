import { endpoints } from "@flag-league/domain";
import { requireMember } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { userChanged } from "../../platform/live/publish";
import { feedPage, notificationPage } from "./pages";
import { readableSeasonIds } from "./readable-seasons";

export function feedRoutes({ route, store }: Router): void {
  route(endpoints.feed, async ({ actor, query: { leagueId, ...paging } }) => {
    requireMember(actor, leagueId);
    return feedPage(store.db, leagueId, await readableSeasonIds(store.db, actor), paging);
  });

  route(endpoints.notifications, ({ actor, query }) => notificationPage(store.db, actor, query));

  route(endpoints.readNotifications, ({ actor: { userId }, body: { through } }) =>
    store.write(async (tx) => {
      const { numUpdatedRows } = await tx.db
        .updateTable("notifications")
        .set({ unread: 0 })
        .where((eb) => eb.and({ userId, unread: 1 }))
        .where("id", "<=", Number(through))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0) userChanged(tx, userId, "notifications");
    }),
  );
}
