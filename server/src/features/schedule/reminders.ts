import { RECORDABLE_STATES, fixtureTitle, REMINDER_LEAD_MS } from "@flag-league/domain";
import type { Store } from "../../platform/database/store";
import { notify } from "../feed/news";
import { newsOfGame, peopleOfGames } from "../game/game-news";
import type { Db } from "../../platform/database/tables";
import { selectGames } from "../game/summaries";
import { shifted } from "../../platform/time";

const dueGames = (db: Db, now: string) =>
  selectGames(db)
    .where("state", "in", RECORDABLE_STATES)
    .where("reminded", "=", 0)
    .where("startsAt", ">", now)
    .where("startsAt", "<=", shifted(now, REMINDER_LEAD_MS));

/** A game is marked in the transaction that reminds of it. One whose kickoff passed during downtime gets none. */
export async function sendDueReminders(store: Store): Promise<void> {
  for (const { id } of await dueGames(store.db, store.now()).execute()) {
    await store.write(async (tx) => {
      await tx.lock("game", id);
      const game = await dueGames(tx.db, tx.now).where("games.id", "=", id).executeTakeFirst();
      if (!game) return;
      await tx.db.updateTable("games").set({ reminded: 1 }).where("id", "=", game.id).execute();
      const news = newsOfGame(game, "reminder", `${fixtureTitle(game)} kicks off soon on ${game.field}.`);
      await notify(tx, await peopleOfGames(tx, [game]), { ...news, kickoff: game.startsAt });
    });
  }
}
