import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import { QUERY_CACHE_KEY } from "@/lib/key-value-store";
import { batched } from "@/lib/pacing";
import { APP_VERSION } from "@/lib/server-origin";
import { isDenial, KEPT_FOR_MS, queryClient } from "./query-cache";
import { currentSession, useSession } from "./session";

type SavedPage = PersistedClient["clientState"]["queries"][number];

/** All of it is read at every launch. No one page may take more than half, and so push out all the others. */
const MOST_CHARACTERS = { inAll: 1_000_000, inOnePage: 500_000 };

/** Saving waits until the screen that asked for a page has drawn it. */
const SAVE_DELAY_MS = 500;

function newestThatFit({ clientState, ...stamp }: PersistedClient): string {
  let room = MOST_CHARACTERS.inAll;
  const kept: string[] = [];
  for (const page of [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const text = JSON.stringify(asOutOfDate(page));
    if (text.length > Math.min(room, MOST_CHARACTERS.inOnePage)) continue;
    room -= text.length;
    kept.push(text);
  }
  const envelope = { ...stamp, owner: currentSession()?.userId, clientState: { mutations: [], queries: [] } };
  return JSON.stringify(envelope).replace('"queries":[]', () => `"queries":[${kept.join()}]`);
}

const asOutOfDate = (page: SavedPage): SavedPage => ({
  ...page,
  state: { ...page.state, status: "success", error: null, fetchFailureReason: null, isInvalidated: true },
});

function ownPages(text: string): PersistedClient {
  const saved = JSON.parse(text) as PersistedClient & { owner?: string };
  return saved.owner === currentSession()?.userId
    ? saved
    : { ...saved, clientState: { mutations: [], queries: [] } };
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: QUERY_CACHE_KEY,
  throttleTime: 0,
  serialize: newestThatFit,
  deserialize: ownPages,
});

const saving = { queryClient, persister, buster: APP_VERSION };

/** Frees the room that the saved pages take. They can all be fetched again. */
export const dropSavedPages = async (): Promise<void> => persister.removeClient();

export const savePages = (): Promise<void> =>
  persistQueryClientSave({
    ...saving,
    // A page whose reload failed is the very one that is wanted offline.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => Boolean(state.data) && !isDenial(state.error) },
  });

/** Pages that cannot be read are dropped, and the app starts without them. */
export const restorePages = (): Promise<void> =>
  persistQueryClientRestore({ ...saving, maxAge: KEPT_FOR_MS }).catch(() => undefined);

/** Saves the pages after each reply, until the function returned is called. */
export function keepPagesSaved(): () => void {
  const saveSoon = batched(() => void savePages(), SAVE_DELAY_MS);
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && ["success", "error"].includes(event.action.type)) saveSoon();
  });
}

useSession.subscribe(({ session }, before) => {
  if (session?.userId !== before.session?.userId) void dropSavedPages();
});
