/** For small settings that are needed at once. `set` throws when it cannot store. */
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

/** A value of `undefined` removes its key. */
export type Changes = ReadonlyMap<string, string | undefined>;

/** For what has to outlive a crash or a flat battery. Browser tabs share it. */
export type DurableStore = {
  /** Every entry whose key starts so, as of one moment. */
  read(prefix: string): Promise<Map<string, string>>;
  /**
   * Makes all of the changes and resolves to true once they are on disk. It makes none and resolves to false if
   * the guard's key no longer holds that value, and rejects if it cannot store.
   */
  write(changes: Changes, guard: { key: string; value: string | undefined }): Promise<boolean>;
  removeAll(prefix: string): Promise<void>;
  /** Calls back with the guard's key when another tab has written. */
  watch(onWrite: (key: string) => void): () => void;
};

/** Sorts after every key that starts with the prefix. */
export const endOfPrefix = (prefix: string): string => `${prefix}\uffff`;

export const QUERY_CACHE_KEY = "query-cache";
