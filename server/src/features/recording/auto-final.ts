import { AUTO_FINAL_MS } from "@flag-league/domain";
import type { Store } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { shifted } from "../../platform/time";
import { actForLeague } from "./record-action";

export async function finaliseOverdueGames(store: Store): Promise<void> {
  const overdue = (db: Db) =>
    db
      .selectFrom("games")
      .select("id")
      .where("state", "=", "submitted")
      .where("submittedAt", "<=", shifted(store.now(), -AUTO_FINAL_MS));

  for (const { id } of await overdue(store.db).execute()) {
    await store.write(async (tx) => {
      const stillOverdue = await overdue(tx.db).where("id", "=", id).executeTakeFirst();
      if (stillOverdue) await actForLeague(tx, id, { kind: "confirm" });
    });
  }
}
