import { notifyManager, QueryClient } from "@tanstack/react-query";
import { isTemporary, RequestError } from "./request-error";
import { useSession } from "./session";

export const KEPT_FOR_MS = 14 * 24 * 3_600_000;
export const FRESH_FOR_MS = 10_000;
const RETRY_MS = 5000;

// A reply is drawn in the frame in which it came, and not after a timer.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request with no network fails at once and says so, rather than waiting unseen.
    queries: {
      networkMode: "always",
      staleTime: FRESH_FOR_MS,
      gcTime: KEPT_FOR_MS,
      retry: false,
      refetchOnReconnect: false,
      // Then, while it is on screen, it is tried until it works.
      refetchInterval: ({ state }) => isTemporary(state.error) && RETRY_MS,
    },
    mutations: { networkMode: "always" },
  },
});

export const isDenial = (error: unknown): boolean =>
  error instanceof RequestError && [403, 404].includes(error.status);

useSession.subscribe(({ session }, before) => {
  if (session?.userId !== before.session?.userId) queryClient.clear();
});
