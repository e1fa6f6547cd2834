import { endpoints } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { queryClient, reloadChanged, request, useActor } from "@/api";
import { notificationPages } from "./pages";

export const useNotificationPages = () => useInfiniteQuery(notificationPages(useActor().userId));

/** For the list. Seeing a notification there reads it, but it keeps its mark until the list is closed. */
export function useNotificationReading() {
  const { userId } = useActor();
  const news = useNotificationPages();
  const items = news.data?.pages.flatMap((page) => page.items) ?? [];

  const [unreadIds, setUnreadIds] = useState<string[]>([]);
  const arrived = items.filter(({ id, unread }) => unread && !unreadIds.includes(id));
  if (arrived.length > 0) setUnreadIds([...unreadIds, ...arrived.map(({ id }) => id)]);

  const through = useIsFocused() && news.data?.pages[0]?.unreadCount ? items[0]?.id : undefined;
  useEffect(() => {
    if (!through) return;
    // If it fails they stay unread, and the next load tries again.
    request(endpoints.readNotifications, { body: { through } }).then(
      () => reloadChanged([{ topic: "notifications" }]),
      () => undefined,
    );
  }, [through, news.dataUpdatedAt]);

  // The poll would go on reloading every older page that was opened.
  useEffect(
    () => () =>
      void queryClient.setQueryData(
        notificationPages(userId).queryKey,
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      ),
    [userId],
  );

  return { news, unreadIds };
}
