// Installs and builds whatever is out of date.
import { installPackages, sqliteStepIfNeeded } from "./install.mjs";
import { runSteps } from "./steps.mjs";

const node = ["node", ...process.execArgv].join(" ");

await installPackages();
await runSteps([{ title: "Building the server", command: `${node} scripts/build-server.mjs` }]);
await runSteps([
  sqliteStepIfNeeded(),
  {
    title: "Building the web app",
    waitsFor: "Metro to bundle what has changed",
    command: `${node} scripts/build-web.mjs`,
  },
]);
