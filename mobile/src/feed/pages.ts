import { endpoints, type FeedPage } from "@flag-league/domain";
import { infiniteQueryOptions } from "@tanstack/react-query";
import { queryKeyOf, request } from "@/api";

/** About two screens. The first page of notifications is polled, so it is kept short. */
const limit = 15;

const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<FeedPage, "nextCursor">) => page.nextCursor,
};

export const feedPages = (leagueId: string) =>
  infiniteQueryOptions({
    queryKey: queryKeyOf(endpoints.feed, { query: { leagueId } }),
    queryFn: ({ pageParam: cursor }) => request(endpoints.feed, { query: { leagueId, cursor, limit } }),
    ...BY_CURSOR,
  });

/** The poll, the bell and the list share these, so whatever has arrived is in the list offline too. */
export const notificationPages = (userId: string) =>
  infiniteQueryOptions({
    queryKey: queryKeyOf(endpoints.notifications),
    queryFn: ({ pageParam: cursor }) =>
      request(endpoints.notifications, { query: { cursor, limit } }, userId),
    ...BY_CURSOR,
  });
