import {
  groupBy,
  UNSETTLED_STATES,
  type GameFilter,
  type GameSummary,
  type ScheduledDay,
} from "@flag-league/domain";
import { expressionBuilder } from "kysely";
import type { Db, Tables } from "../../platform/database/tables";
import { selectGames } from "../game/summaries";
import { matchDayRows } from "../season/match-days";
import { storedRevisionOf } from "./revision";

type DayRow = Tables["matchDays"];
type DayWanted = { seasonId: string; matchDayId?: string };

function matching({ seasonId, matchDayId, exceptDayId, states, ids, from, to }: GameFilter) {
  const eb = expressionBuilder<Tables, "games">();
  const conditions = [eb("games.seasonId", "=", seasonId)];
  if (matchDayId) conditions.push(eb("games.matchDayId", "=", matchDayId));
  if (exceptDayId) conditions.push(eb("games.matchDayId", "<>", exceptDayId));
  if (states) conditions.push(eb("games.state", "in", states));
  if (ids) conditions.push(eb("games.id", "in", ids));
  if (from) conditions.push(eb("games.startsAt", ">=", from));
  if (to) conditions.push(eb("games.startsAt", "<=", to));
  return eb.and(conditions);
}

export const gamesMatching = (db: Db, filter: GameFilter) => selectGames(db).where(matching(filter));

export async function countGames(db: Db, filter: GameFilter): Promise<number> {
  const { count } = await db
    .selectFrom("games")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where(matching(filter))
    .executeTakeFirstOrThrow();
  return count;
}

export const firstGames = async (db: Db, filter: GameFilter, limit: number) => ({
  games: await gamesMatching(db, filter).limit(limit).execute(),
  total: await countGames(db, filter),
});

export const withGames = (day: DayRow, games: GameSummary[] = []): ScheduledDay => ({
  ...day,
  revision: storedRevisionOf(day, games),
  games,
});

export async function wholeSchedule(db: Db, seasonId: string): Promise<ScheduledDay[]> {
  const gamesByDay = groupBy(await gamesMatching(db, { seasonId }).execute(), (game) => game.matchDayId);
  return (await matchDayRows(db, seasonId)).map((day) => withGames(day, gamesByDay.get(day.id)));
}

async function currentDay(db: Db, seasonId: string, days: DayRow[]): Promise<DayRow | undefined> {
  const unsettled = await db
    .selectFrom("games")
    .select("matchDayId")
    .distinct()
    .where(matching({ seasonId, states: [...UNSETTLED_STATES] }))
    .execute();
  return days.find(({ id }) => unsettled.some(({ matchDayId }) => matchDayId === id)) ?? days.at(-1);
}

export async function dayToShow(db: Db, { seasonId, matchDayId }: DayWanted, limit: number) {
  const matchDays = await matchDayRows(db, seasonId);
  const day = matchDays.find(({ id }) => id === matchDayId) ?? (await currentDay(db, seasonId, matchDays));
  if (!day) return { matchDays, day: null };
  return { matchDays, day: { ...day, ...(await firstGames(db, { seasonId, matchDayId: day.id }, limit)) } };
}

export async function dayToEdit(db: Db, { seasonId, matchDayId }: DayWanted) {
  const matchDays = await matchDayRows(db, seasonId);
  const day = matchDays.find(({ id }) => id === matchDayId) ?? matchDays.at(-1);
  const fields = await db
    .selectFrom("games")
    .select("field")
    .distinct()
    .where(matching({ seasonId }))
    .execute();
  return {
    matchDays,
    day: day ? withGames(day, await gamesMatching(db, { seasonId, matchDayId: day.id }).execute()) : null,
    fields: fields.map(({ field }) => field),
  };
}
