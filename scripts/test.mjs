// Runs every suite that this machine can. With ALLOW_SKIPS=0, a missing program is a failure.
import { findChromium, findNginx, findPostgres } from "./programs.mjs";
import { run } from "./steps.mjs";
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
run("npx vitest run", { env: { TEST_DATABASE_URL: postgres ? startThrowawayPostgres(postgres) : "" } });
run("npx jest", { cwd: "mobile" });
if (chromium) run("npx playwright test");

console.log(
  skipped.length > 0 ? `\nPassed, but skipped:\n- ${skipped.join("\n- ")}` : "\nEvery suite ran and passed.",
);
