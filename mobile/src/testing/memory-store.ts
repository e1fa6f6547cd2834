import type { KeyValueStore } from "@/lib/key-value-store";

export function memoryStore(onWrite?: () => unknown): KeyValueStore {
  const entries = new Map<string, string>();
  return {
    keys: () => [...entries.keys()],
    get: (key) => entries.get(key) ?? null,
    set(key, value) {
      onWrite?.();
      entries.set(key, value);
    },
    remove(key) {
      onWrite?.();
      entries.delete(key);
    },
  };
}
