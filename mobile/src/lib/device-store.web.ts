import { QUERY_CACHE_KEY, type DeviceStore } from "./key-value-store";

export const deviceStore: DeviceStore = {
  keys: () => Object.keys(localStorage),
  get: (key) => localStorage.getItem(key),
  remove: (key) => localStorage.removeItem(key),

  set(key, value) {
    try {
      localStorage.setItem(key, value);
    } catch {
      // The saved pages share this quota, and can be fetched again.
      localStorage.removeItem(QUERY_CACHE_KEY);
      localStorage.setItem(key, value);
    }
  },

  watch(onChange) {
    window.addEventListener("storage", onChange);
    return () => window.removeEventListener("storage", onChange);
  },
};
