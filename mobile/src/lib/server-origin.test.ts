jest.unmock("@/lib/server-origin");
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: require("../../app.config")({ config: {} }) },
}));
// The real NativeWind empties its compiled styles as it loads, which would spoil a build that is running.
jest.mock("nativewind/metro", () => ({ withNativeWind: (config) => config }));
jest.mock("expo/metro-config", () => ({
  getDefaultConfig: () => ({ transformer: {}, resolver: { assetExts: [], sourceExts: [] } }),
}));

function setServerUrl(serverUrl) {
  jest.resetModules();
  if (serverUrl === undefined) delete process.env.SERVER_URL;
  else process.env.SERVER_URL = serverUrl;
}

function bundle(serverUrl, options) {
  setServerUrl(serverUrl);
  return require("../../metro.config").transformer.getTransformOptions([], options);
}

function originAtLaunch(serverUrl, { dev }) {
  setServerUrl(serverUrl);
  globalThis.__DEV__ = dev;
  try {
    return require("./server-origin").SERVER_ORIGIN;
  } finally {
    globalThis.__DEV__ = true;
  }
}

const platform = process.env.EXPO_OS;

test.each([undefined, " ", "league.example", "http://league.example"])(
  "a release bundle for a phone is refused when SERVER_URL is %p",
  (serverUrl) => expect(bundle(serverUrl, { dev: false, platform })).rejects.toThrow("SERVER_URL"),
);

test.each([
  ["a release with an address", "https://league.example", { dev: false, platform }],
  ["a development build", undefined, { dev: true, platform }],
  ["the web export", undefined, { dev: false, platform: "web" }],
])("%s is bundled", (_, serverUrl, options) =>
  expect(bundle(serverUrl, options)).resolves.toHaveProperty("transform.inlineRequires", true),
);

test("the app uses the address that it was built with, tidied", () => {
  expect(originAtLaunch(" https://league.example/ ", { dev: false })).toBe("https://league.example");
});

test("with no address, only a development build uses the local server", () => {
  expect(originAtLaunch(undefined, { dev: true })).toBe("http://127.0.0.1:3333");
  expect(() => originAtLaunch(undefined, { dev: false })).toThrow("SERVER_URL");
});
