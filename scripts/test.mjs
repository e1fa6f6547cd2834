// Runs every suite that this machine can. With ALLOW_SKIPS=0, a missing program is a failure.
import { availableParallelism } from "node:os";
import { findChromium, findNginx, findPostgres, findWebKit } from "./programs.mjs";
import { runSteps } from "./steps.mjs";
import { startThrowawayPostgres } from "./throwaway-postgres.mjs";

const [chromium, nginx, postgres] = [findChromium(), findNginx(), findPostgres()];
const skipped = [
  !postgres && "the server's tests on PostgreSQL, since initdb was not found",
  !chromium && "the browser tests, since Chromium was not found (set CHROMIUM to its path)",
  !nginx && "the reverse proxy's tests, since nginx was not found",
  !findWebKit() && "the WebKit test, since WebKitWebDriver or xvfb-run was not found",
].filter(Boolean);

if (skipped.length > 0 && process.env.ALLOW_SKIPS === "0") {
  console.error(`These may not be skipped:\n- ${skipped.join("\n- ")}`);
  process.exit(1);
}

process.once("SIGINT", () => process.exit(130));
// No test cuts the database's power, so its syncs to disk would only cost time.
const TEST_DATABASE_URL = postgres ? startThrowawayPostgres(postgres, "-c fsync=off") : "";
const workers = Math.max(2, Math.floor(availableParallelism() / 2));
const suites = [
  chromium && { title: "Playwright", command: `npx playwright test --workers ${workers}` },
  { title: "Vitest", command: `npx vitest run --maxWorkers ${workers}`, env: { TEST_DATABASE_URL } },
  { title: "Jest", command: "npx jest --maxWorkers 50%", cwd: "mobile" },
  process.argv.includes("--phones") && { title: "Phone bundles", command: "node scripts/export-phones.mjs" },
];
// Two at a time and the longest first, so that one works while the other waits.
await runSteps(
  suites.map((suite) => suite && { ...suite, showsOutput: true }),
  2,
);

console.log(
  skipped.length > 0 ? `\nPassed, but skipped:\n- ${skipped.join("\n- ")}` : "\nEvery suite ran and passed.",
);
