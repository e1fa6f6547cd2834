import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const project = (name, include, env = {}) => ({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile/src", import.meta.url)) } },
  test: {
    name,
    include,
    env: { TZ: "UTC", ...env },
    setupFiles: ["server/src/testing/quick-hashing.ts"],
    // Loading and warming the server's libraries again for each file costs as much as its tests.
    isolate: name === "queue",
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

const SERVER_TESTS = ["server/src/**/*.test.ts", "system/*.test.ts"];

export default defineConfig({
  test: {
    projects: [
      project("domain", ["domain/src/**/*.test.ts"]),
      project("queue", ["system/queue/*.test.ts"]),
      project("webkit", ["system/webkit/*.test.ts"]),
      project("sqlite", [...SERVER_TESTS, "system/sqlite/*.test.ts"]),
      // scripts/test.mjs starts a PostgreSQL of its own and sets this, where there is one to start.
      ...(process.env.TEST_DATABASE_URL
        ? [project("postgres", [...SERVER_TESTS, "system/postgres/*.test.ts"], { TEST_ENGINE: "postgres" })]
        : []),
    ],
  },
});
