import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { QUERY_CACHE_KEY } from "@/lib/key-value-store";
import { APP_VERSION } from "@/lib/server-origin";
import { RequestError } from "./request-error";
import { currentSession, useSession } from "./session";

const SAVED_FOR_MS = 14 * 24 * 3_600_000;

/** A browser gives about 5 million characters, and the recorder's queue must always find room. */
const MOST_SAVED_CHARACTERS = 1_000_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request with no network fails at once and says so, rather than waiting unseen.
    queries: {
      networkMode: "always",
      staleTime: 10_000,
      gcTime: SAVED_FOR_MS,
      retry: false,
      refetchOnReconnect: false,
    },
    mutations: { networkMode: "always" },
  },
});

/** Reloads what is on screen, and marks the rest to reload when next shown. */
export const reloadEverything = (): Promise<void> => queryClient.invalidateQueries();

export const isDenial = (error: unknown): boolean =>
  error instanceof RequestError && [403, 404].includes(error.status);

function newestThatFit(saved: PersistedClient): string {
  let room = MOST_SAVED_CHARACTERS;
  const queries = [...saved.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: "success",
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({
    ...saved,
    owner: currentSession()?.userId,
    clientState: { mutations: [], queries },
  });
}

function ownSavedCache(text: string): PersistedClient {
  const saved = JSON.parse(text) as PersistedClient & { owner?: string };
  return saved.owner === currentSession()?.userId
    ? saved
    : { ...saved, clientState: { mutations: [], queries: [] } };
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: QUERY_CACHE_KEY,
  serialize: newestThatFit,
  deserialize: ownSavedCache,
});

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister,
  maxAge: SAVED_FOR_MS,
  buster: APP_VERSION,
  // A page whose reload failed is the very one that is wanted offline.
  dehydrateOptions: { shouldDehydrateQuery: ({ state }) => Boolean(state.data) && !isDenial(state.error) },
};

useSession.subscribe(({ session }, before) => {
  if (session?.userId === before.session?.userId) return;
  queryClient.clear();
  void persister.removeClient();
});
