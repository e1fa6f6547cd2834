import * as SecureStore from "expo-secure-store";
import type { KeyValueStore } from "./key-value-store";

// The queue may still be sending when the phone locks in a pocket.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: Omit<KeyValueStore, "keys"> = {
  get(key) {
    try {
      return SecureStore.getItem(key, OPTIONS);
    } catch {
      // Android cannot decrypt what came from another phone's backup. The user signs in again.
      return null;
    }
  },
  set: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  // Deleting is asynchronous, and could finish after the next sign-in has stored its tokens.
  remove: (key) => SecureStore.setItem(key, "", OPTIONS),
};
