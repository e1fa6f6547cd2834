import { defineConfig } from "@playwright/test";
import { CHROMIUM } from "./system/support/browser";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "50%",
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { launchOptions: CHROMIUM, actionTimeout: 20_000 },
});
