import { isRecordable, mayRecord, type Actor, type GameSummary } from "@flag-league/domain";
import type { Db } from "../../platform/database/tables";
import { DAY_MS, shifted } from "../../platform/time";
import { selectGames } from "../game/summaries";

/** A phone keeps the sheets of this many next games. */
const SHEETS_KEPT_OFFLINE = 30;

/** A phone asks after each older game that it still holds. */
const PLAYED_GAMES_LISTED = 50;

/** By kickoff. */
export async function gamesAssignedTo(db: Db, actor: Actor) {
  const assigned = await selectGames(db)
    .select("lastChangeId")
    .where("refereeId", "=", actor.userId)
    .where("seasons.status", "<>", "closed")
    .execute();
  return assigned.filter((game) => mayRecord(game, actor));
}

/** The ids of the games to be recorded next, soonest first. */
export function nextAmong(games: readonly GameSummary[], now: string): string[] {
  const yesterday = shifted(now, -DAY_MS);
  const next = [
    ...games.filter(({ state }) => state === "live"),
    ...games.filter(({ state, startsAt }) => state === "scheduled" && startsAt >= yesterday),
    ...games.filter(({ state, startsAt }) => state === "scheduled" && startsAt < yesterday).reverse(),
  ];
  return next.slice(0, SHEETS_KEPT_OFFLINE).map(({ id }) => id);
}

export const latestPlayedAmong = <Game extends GameSummary>(games: readonly Game[]): Game[] =>
  games.filter(({ state }) => !isRecordable(state)).slice(-PLAYED_GAMES_LISTED);
