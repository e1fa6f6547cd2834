import Storage from "expo-sqlite/kv-store";
import type { DeviceStore } from "./key-value-store";

export const deviceStore: DeviceStore = {
  keys: () => Storage.getAllKeysSync(),
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
  remove: (key) => void Storage.removeItemSync(key),
  watch: () => () => undefined,
};
