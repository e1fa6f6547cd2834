// Runs the kinds of check that are named, or all of them. They need no build.
import { availableParallelism } from "node:os";
import { installPackages } from "./install.mjs";
import { EXPO_ENV, runSteps } from "./steps.mjs";

const CHECKS = {
  lint: [
    { title: "ESLint", command: "npx eslint --max-warnings 0 ." },
    { title: "Prettier", command: "npx prettier --check ." },
  ],
  types: [
    {
      title: "The app's types",
      // This is how Expo writes the routes' types without starting Metro.
      command: "npx expo customize tsconfig.json && npx tsc",
      cwd: "mobile",
      env: EXPO_ENV,
    },
    { title: "The server's types", command: "npx tsc" },
  ],
};

const kinds = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
await installPackages();
await runSteps(
  kinds.flatMap((kind) => CHECKS[kind]),
  availableParallelism(),
);
