import { endpoints, type FeedPage } from "@flag-league/domain";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { queryClient, queryKeyOf, request, useActor } from "@/api";
import { toast } from "@/lib/toast";
import { destinationOf } from "./destination";
import { createLocalPushService, type PushMessage } from "./push-service";

const TOAST_SPACING_MS = 4000;
const MOST_TOASTS = 3;
const MORE: PushMessage = { text: "You have more notifications." };

/** A league's feed, or with no league, the user's notifications. */
export function useNewsPages(leagueId?: string) {
  return useInfiniteQuery({
    queryKey: leagueId ? queryKeyOf(endpoints.feed, { leagueId }) : queryKeyOf(endpoints.notifications),
    queryFn: ({ pageParam: cursor }): Promise<FeedPage> =>
      leagueId
        ? request(endpoints.feed, { query: { leagueId, cursor } })
        : request(endpoints.notifications, { query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}

/** Someone who was away gets a few toasts and a pointer to the list, not minutes of them. */
function withMessage(waiting: PushMessage[], message: PushMessage): PushMessage[] {
  if (waiting.includes(MORE)) return waiting;
  return [...waiting, waiting.length < MOST_TOASTS ? message : MORE];
}

/** Shows each new notification as a toast, one after another. They wait while a game is being recorded. */
export function useNotificationToasts(): void {
  const { userId } = useActor();
  const isRecording = usePathname().endsWith("/record");
  const [waiting, setWaiting] = useState<PushMessage[]>([]);

  useEffect(() => {
    const push = createLocalPushService(userId);
    void push.register();
    return push.onMessage((message) => {
      setWaiting((earlier) => withMessage(earlier, message));
      // An invite or a decision comes from a league whose events this user does not get.
      for (const { path } of [endpoints.home, endpoints.team])
        void queryClient.invalidateQueries({ queryKey: [path] });
    });
  }, [userId]);

  const next = isRecording ? undefined : waiting[0];
  useEffect(() => {
    if (!next) return undefined;
    toast("news", next.text, { label: "Open", run: () => router.push(destinationOf(next)) });
    const moveOn = () => setWaiting((all) => all.filter((message) => message !== next));
    const timer = setTimeout(moveOn, TOAST_SPACING_MS);
    return () => {
      clearTimeout(timer);
      moveOn();
    };
  }, [next]);
}
