import { endpoints, isOutdatedBy, type Change, type Endpoint } from "@flag-league/domain";
import type { Query } from "@tanstack/react-query";
import { batched } from "@/lib/pacing";
import { FRESH_FOR_MS, queryClient } from "./query-cache";

type Picker = (query: Query) => boolean;

const READS = new Map<unknown, Endpoint>(
  Object.values<Endpoint>(endpoints).flatMap((endpoint) =>
    endpoint.method === "GET" ? [[endpoint.path, endpoint]] : [],
  ),
);

/** Reloads those that are on screen, and marks the rest to reload when next shown. */
async function reload(predicate: Picker): Promise<void> {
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

function shows({ queryKey: [path, input], state }: Query, change: Change): boolean {
  const endpoint = READS.get(path);
  return (
    endpoint !== undefined && isOutdatedBy({ endpoint, input: input as object, reply: state.data }, change)
  );
}

export const reloadChanged = (changes: readonly Change[]): Promise<void> =>
  reload((query) => changes.some((change) => shows(query, change)));

/** One thing that happens often sends several events. A read that they all outdate is reloaded once. */
const waiting: Picker[] = [];
const reloadWaiting = batched(() => {
  const pickers = waiting.splice(0);
  void reload((query) => pickers.some((picks) => picks(query)));
}, 300);

function reloadSoon(picks: Picker): void {
  waiting.push(picks);
  reloadWaiting();
}

export const reloadChangedSoon = (change: Change): void => reloadSoon((query) => shows(query, change));

/** A game that starts or ends moves between lists. A game's own page follows its events instead. */
export const reloadGameListsSoon = (): void =>
  reloadSoon(
    (query) =>
      shows(query, { topic: "schedule" }) && !String(query.queryKey[0]).startsWith(endpoints.game.path),
  );

export function reloadIfStale(queryHash: string): void {
  const predicate = (query: Query) => query.queryHash === queryHash && query.isStaleByTime(FRESH_FOR_MS);
  void queryClient.refetchQueries({ type: "active", predicate }, { cancelRefetch: false });
}
