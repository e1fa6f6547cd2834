/** Synchronous, so that a step can read and write with nothing in between. `set` throws when it cannot store. */
export type KeyValueStore = {
  keys(): string[];
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
};

export type DeviceStore = KeyValueStore & {
  /** Calls back when another browser tab has written. */
  watch(onChange: () => void): () => void;
};

export const QUERY_CACHE_KEY = "query-cache";
