import { endpoints, isOutdatedBy, type Change, type Endpoint } from "@flag-league/domain";
import type { Query } from "@tanstack/react-query";
import { FRESH_FOR_MS, queryClient } from "./query-cache";

const READS = new Map<unknown, Endpoint>(
  Object.values<Endpoint>(endpoints).flatMap((endpoint) =>
    endpoint.method === "GET" ? [[endpoint.path, endpoint]] : [],
  ),
);

/** Reloads those that are on screen, and marks the rest to reload when next shown. */
async function reload(predicate: (query: Query) => boolean): Promise<void> {
  // The library lets a first load run on, though its reply may be from before the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: "fetching" })
    .filter(({ state }) => state.data === undefined)
    .map(({ promise, queryKey }) =>
      promise?.then(() => queryClient.invalidateQueries({ queryKey, exact: true })),
    );
  await Promise.allSettled([queryClient.invalidateQueries({ predicate }), ...firstLoads]);
}

export const reloadEverything = (): Promise<void> => reload(() => true);

export const reloadChanged = (changes: readonly Change[]): Promise<void> =>
  reload(({ queryKey: [path, input], state }) => {
    const endpoint = READS.get(path);
    const read = endpoint && { endpoint, input: input as object, reply: state.data };
    return read !== undefined && changes.some((change) => isOutdatedBy(read, change));
  });

/** A game that starts or ends moves between lists. A game's own page follows its events instead. */
export const reloadGameLists = (): Promise<void> =>
  reload(
    ({ queryKey: [path] }) =>
      Boolean(READS.get(path)?.topics?.includes("schedule")) && !String(path).startsWith(endpoints.game.path),
  );

export function reloadIfStale(queryHash: string): void {
  const predicate = (query: Query) => query.queryHash === queryHash && query.isStaleByTime(FRESH_FOR_MS);
  void queryClient.refetchQueries({ type: "active", predicate }, { cancelRefetch: false });
}
