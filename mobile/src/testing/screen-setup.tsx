// Stand-ins for the native modules. The app's own phone code runs above them.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The dropdown picker uses React Native's SafeAreaView, which warns that it is deprecated.
jest.mock("react-native/Libraries/Utilities/warnOnce");
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageTag: "en-GB" }]),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("@/lib/server-origin", () => ({ SERVER_ORIGIN: "https://league.example", APP_VERSION: "test" }));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

jest.mock("expo-sqlite/kv-store", () => {
  const store = require("./memory-store").memoryStore();
  return {
    __esModule: true,
    default: {
      getAllKeysSync: store.keys,
      getItemSync: store.get,
      setItemSync: jest.fn(store.set),
      removeItemSync: store.remove,
    },
  };
});

jest.mock("expo-sqlite", () => {
  const db = new (require("better-sqlite3"))(":memory:");
  const database = {
    execSync: (sql) => db.exec(sql),
    getAllSync: (sql, ...values) => db.prepare(sql).all(...values),
    runSync: jest.fn((sql, ...values) => db.prepare(sql).run(...values)),
    // As in expo-sqlite, which rolls back even where SQLite has done so already, and then throws for that.
    withTransactionSync(work) {
      try {
        db.exec("begin");
        work();
        db.exec("commit");
      } catch (error) {
        db.exec("rollback");
        throw error;
      }
    },
  };
  return { openDatabaseSync: () => database };
});

jest.mock("expo-secure-store", () => {
  const store = require("./memory-store").memoryStore();
  return { getItem: jest.fn(store.get), setItem: jest.fn(store.set) };
});

jest.mock(
  "react-native-sse",
  () =>
    class SilentStream {
      addEventListener() {}
      removeAllEventListeners() {}
      close() {}
    },
);

globalThis.XMLHttpRequest = require("./xhr-over-fetch").XhrOverFetch;
