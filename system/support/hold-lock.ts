// A server that freezes in mid-write, as one does whose machine has lost power: its connection never closes.
import { openStore } from "../../server/src/platform/database/store";
import { readSettings } from "../../server/src/platform/settings";

const [leagueId = "", gameId = ""] = process.argv.slice(2);
const store = await openStore(readSettings(process.env));
await store.write(async ({ db, lock }) => {
  await lock("league", leagueId);
  await lock("game", gameId);
  await db.updateTable("games").set({ field: "Never saved" }).where("id", "=", gameId).execute();
  console.log("holding");
  process.kill(process.pid, "SIGSTOP");
});
