// Bundles the app for both phones, which catches an import that only the web accepts.
import { EXPO_ENV, run } from "./steps.mjs";

// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? "--no-bytecode" : "";
run(`npx expo export --platform ios --platform android ${bytecode} --output-dir dist/phones`, {
  cwd: "mobile",
  env: { ...EXPO_ENV, SERVER_URL: "https://league.example" },
});
