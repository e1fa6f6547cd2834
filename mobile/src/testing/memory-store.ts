import type { DurableStore, KeyValueStore } from "@/lib/key-value-store";

export function memoryStore(entries = new Map<string, string>()): KeyValueStore {
  return {
    keys: () => [...entries.keys()],
    get: (key) => entries.get(key) ?? null,
    set: (key, value) => void entries.set(key, value),
    remove: (key) => void entries.delete(key),
  };
}

/** The durable store over these entries. Tabs that share them hear nothing of each other unless they look. */
export function memoryDisk(entries = new Map<string, string>()): DurableStore {
  const keysFrom = (prefix: string) => [...entries.keys()].filter((key) => key.startsWith(prefix));
  return {
    read: async (prefix) => new Map(keysFrom(prefix).map((key) => [key, entries.get(key) as string])),
    async write(changes, guard) {
      if (entries.get(guard.key) !== guard.value) return false;
      for (const [key, value] of changes) {
        if (value === undefined) entries.delete(key);
        else entries.set(key, value);
      }
      return true;
    },
    removeAll: async (prefix) => keysFrom(prefix).forEach((key) => entries.delete(key)),
    watch: () => () => undefined,
  };
}
