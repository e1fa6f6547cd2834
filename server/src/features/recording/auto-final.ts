import { AUTO_FINAL_MS } from "@flag-league/domain";
import type { Store } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { shifted } from "../../platform/time";
import { actForLeague } from "./record-action";

export async function finaliseOverdueGames(store: Store): Promise<void> {
  const overdue = (db: Db) =>
    db
      .selectFrom("games")
      .innerJoin("seasons", "seasons.id", "games.seasonId")
      .select(["games.id", "leagueId"])
      .where("state", "=", "submitted")
      .where("submittedAt", "<=", shifted(store.now(), -AUTO_FINAL_MS));

  await store.writeEach(await overdue(store.db).execute(), async (tx, { id, leagueId }) => {
    await tx.lock("league", leagueId);
    await tx.lock("game", id);
    const stillOverdue = await overdue(tx.db).where("games.id", "=", id).executeTakeFirst();
    if (stillOverdue) await actForLeague(tx, id, { kind: "confirm" });
  });
}
