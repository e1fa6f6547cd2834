// zustand uses import.meta, which leaves a web page blank unless it is transformed.
const expo = (jsxImportSource) => [
  "babel-preset-expo",
  { jsxImportSource, unstable_transformImportMeta: true },
];

const isOurs = (file = "") => !file.includes("node_modules");

module.exports = (api) =>
  api.caller((caller) => caller?.platform) === "web"
    ? // A browser applies classes by itself, so it needs NativeWind's style sheet but not its runtime.
      { presets: [expo("react")], overrides: [{ test: isOurs, presets: [expo("@/lib/dom")] }] }
    : { presets: [expo("nativewind"), "nativewind/babel"] };
