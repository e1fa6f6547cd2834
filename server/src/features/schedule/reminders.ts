import { RECORDABLE_STATES, fixtureTitle, REMINDER_LEAD_MS } from "@flag-league/domain";
import type { Store } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { shifted } from "../../platform/time";
import { notify } from "../feed/news";
import { audiencesOf, newsOfGame } from "../game/game-news";
import { selectGames } from "../game/summaries";

const dueGames = (db: Db, now: string) =>
  selectGames(db)
    .where("state", "in", RECORDABLE_STATES)
    .where("reminded", "=", 0)
    .where("startsAt", ">", now)
    .where("startsAt", "<=", shifted(now, REMINDER_LEAD_MS));

/** A game is marked in the transaction that reminds of it. One whose kickoff passed during downtime gets none. */
export async function sendDueReminders(store: Store): Promise<void> {
  const due = await dueGames(store.db, store.now()).clearSelect().select("games.id").execute();
  await store.writeEach(due, async (tx, { id }) => {
    await tx.lock("game", id);
    const game = await dueGames(tx.db, tx.now).where("games.id", "=", id).executeTakeFirst();
    if (!game) return;
    await tx.db.updateTable("games").set({ reminded: 1 }).where("id", "=", id).execute();
    const audienceOf = await audiencesOf(tx.db, [game]);
    const text = `${fixtureTitle(game)} kicks off soon on ${game.field}.`;
    await notify(tx, audienceOf(game), newsOfGame(game, "reminder", text));
  });
}
