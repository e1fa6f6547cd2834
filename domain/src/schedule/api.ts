import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import {
  clientMadeId,
  done,
  id,
  idField,
  idParams,
  instant,
  plainDate,
  typedText,
  wholeNumber,
} from "../api/fields";
import { hasRepeats } from "../collections";
import { gameSummary } from "../game/sheet";
import { gameState } from "../game/states";
import { LIMITS } from "../limits";
import { SCHEDULE_LIMITS } from "./limits";

const fixture = z
  .object({
    id: clientMadeId,
    homeTeamId: idField("Choose the home team."),
    awayTeamId: idField("Choose the away team."),
    startsAt: instant,
    field: typedText("a field"),
    refereeId: id.nullable().default(null),
    revision: id
      .optional()
      .describe("Of a game from another day, as last read. The save is refused if it has changed since"),
  })
  .refine((game) => game.homeTeamId !== game.awayTeamId, {
    error: "A team cannot play itself.",
    path: ["awayTeamId"],
  });
export type Fixture = z.output<typeof fixture>;

const matchDayPlan = z.object({
  id: clientMadeId,
  seasonId: id,
  number: wholeNumber("A match day's number", 1, 999),
  date: plainDate,
  fixtures: z
    .array(fixture)
    .max(LIMITS.fixturesPerMatchDay, `A match day holds at most ${LIMITS.fixturesPerMatchDay} fixtures.`)
    .refine((games) => !hasRepeats(games.flatMap((game) => game.id ?? [])), "A fixture is listed twice."),
  revision: id.optional().describe("As last read. The save is refused if the day has changed since"),
});
export type MatchDayPlan = z.output<typeof matchDayPlan>;

const numberedDay = z.object({ id: z.string(), number: z.number() });
export type NumberedDay = z.output<typeof numberedDay>;

const scheduledDay = numberedDay.extend({
  seasonId: z.string(),
  date: z.string(),
  revision: z.string(),
  games: z.array(gameSummary),
});
export type ScheduledDay = z.output<typeof scheduledDay>;

const listedGame = gameSummary.extend({ revision: z.string() });
export type ListedGame = z.output<typeof listedGame>;

const limit = wholeNumber("A limit", 0, SCHEDULE_LIMITS.gamesPerSeason).default(25);
const total = z.number().describe("How many games there are, whatever the limit");

const commaList = <Item extends z.ZodType<string, string>>(item: Item) =>
  z
    .string()
    .transform((list) => list.split(",") as z.input<Item>[])
    .pipe(z.array(item).max(LIMITS.fixturesPerMatchDay))
    .describe("Separated by commas");

const gameFilter = z.object({
  seasonId: id,
  matchDayId: id.optional(),
  exceptDayId: id.optional(),
  states: commaList(gameState).optional(),
  ids: commaList(id).optional(),
  from: instant.optional().describe("The earliest kickoff"),
  to: instant.optional().describe("The latest kickoff"),
});
export type GameFilter = z.output<typeof gameFilter>;

const warnings = z.array(z.object({ message: z.string(), gameIds: z.array(z.string()) }));

export const scheduleEndpoints = {
  matchDays: {
    method: "GET",
    path: "/match-days",
    summary: "A season's match days by number, each with its games by kickoff",
    topics: ["schedule", "results"],
    query: z.object({ seasonId: id }),
    reply: z.object({ matchDays: z.array(scheduledDay) }),
  },
  schedule: {
    method: "GET",
    path: "/schedule",
    summary: "A season's match days, and the games of one: that asked for, or the first with a game to come",
    topics: ["schedule", "results"],
    query: z.object({ seasonId: id, matchDayId: id.optional(), limit }),
    reply: z.object({
      matchDays: z.array(numberedDay),
      day: numberedDay.extend({ date: z.string(), games: z.array(gameSummary), total }).nullable(),
    }),
  },
  seasonGames: {
    method: "GET",
    path: "/schedule/games",
    summary: "Those of a season's games that match, by kickoff",
    topics: ["schedule", "results"],
    query: gameFilter.extend({ limit }),
    reply: z.object({ games: z.array(listedGame), total }),
  },
  matchDayToEdit: {
    method: "GET",
    path: "/schedule/editor",
    summary: "A match day with all its games, or else the last one, and the fields that the season uses",
    topics: ["schedule", "results"],
    query: z.object({ seasonId: id, matchDayId: id.optional() }),
    reply: z.object({
      matchDays: z.array(numberedDay),
      day: scheduledDay.nullable(),
      fields: z.array(z.string()),
    }),
  },
  saveMatchDay: {
    method: "PUT",
    path: "/match-days",
    summary: "Create or replace a match day; a scheduled fixture left out is cancelled",
    topics: ["schedule", "referees", "awards", "feed"],
    body: matchDayPlan,
    reply: scheduledDay.extend({
      warnings,
    }),
  },
  deleteMatchDay: {
    method: "DELETE",
    path: "/seasons/:id/match-days/:dayId",
    summary: "Delete a match day that has no games and no awards",
    topics: ["schedule", "awards"],
    params: z.object({ id, dayId: id }),
    reply: done,
  },
  assignReferee: {
    method: "PUT",
    path: "/games/:id/referee",
    summary: "Give one game to a referee, or to nobody",
    topics: ["schedule", "referees", "feed"],
    params: idParams,
    body: z.object({ refereeId: id.nullable() }),
    reply: z.object({ warnings }),
  },
} satisfies EndpointTable;
