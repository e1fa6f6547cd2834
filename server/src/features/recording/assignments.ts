import { mayRecord, type Actor } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { DAY_MS, shifted } from "../../platform/time";
import { loadSheet } from "../game/load-sheet";
import { selectGames } from "../game/summaries";

/** A phone keeps the sheets of this many next games. */
const SHEETS_KEPT_OFFLINE = 30;

export async function assignmentsOf(db: Db, actor: Actor, now: string, wantedIds?: readonly string[]) {
  const assigned = await selectGames(db)
    .select("lastChangeId")
    .where("refereeId", "=", actor.userId)
    .where("seasons.status", "<>", "closed")
    .execute();
  const games = assigned.filter((game) => mayRecord(game, actor));
  const yesterday = shifted(now, -DAY_MS);
  const next = [
    ...games.filter(({ state }) => state === "live"),
    ...games.filter(({ state, startsAt }) => state === "scheduled" && startsAt >= yesterday),
    ...games.filter(({ state, startsAt }) => state === "scheduled" && startsAt < yesterday).reverse(),
  ];
  const toStore = [];
  for (const { id } of next.slice(0, SHEETS_KEPT_OFFLINE)) toStore.push(await loadSheet(db, id));
  return { games, toStore, sheets: toStore.filter(({ id }) => wantedIds?.includes(id) ?? true) };
}
