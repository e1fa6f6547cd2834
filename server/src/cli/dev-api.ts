// The API behind `npm run dev`, which runs this again after each edit, on the same folder.
import { existsSync, mkdtempSync, renameSync } from "node:fs";
import { join } from "node:path";
import { readSettings } from "../platform/settings";
import { startServer } from "../start-server";
import { demoSettings, printSignIns } from "./demo";
import { seedDemoLeague } from "./demo-league";

const dataDir = join(process.argv[2] ?? "", "league");
const settings = demoSettings(readSettings(process.env), dataDir);

if (!existsSync(dataDir)) {
  console.log("Making up a league…");
  // An edit can cut this short, and half a league must not pass for a whole one.
  const draft = mkdtempSync(dataDir);
  printSignIns(await seedDemoLeague({ ...settings, dataDir: draft }));
  renameSync(draft, dataDir);
}
await startServer(settings);
console.log("The API is ready.");
