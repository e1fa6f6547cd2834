import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import {
  clientMadeId,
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
import { LIMITS } from "../limits";

const fixture = z
  .object({
    id: clientMadeId,
    homeTeamId: idField("Choose the home team."),
    awayTeamId: idField("Choose the away team."),
    startsAt: instant,
    field: typedText("a field"),
    refereeId: id.nullable().default(null),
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

const scheduledDay = z.object({
  id: z.string(),
  seasonId: z.string(),
  number: z.number(),
  date: z.string(),
  revision: z.string(),
  games: z.array(gameSummary),
});
export type ScheduledDay = z.output<typeof scheduledDay>;

const warnings = z.array(z.object({ message: z.string(), gameIds: z.array(z.string()) }));

export const scheduleEndpoints = {
  matchDays: {
    method: "GET",
    path: "/match-days",
    summary: "A season's match days by number, each with its games by kickoff",
    query: z.object({ seasonId: id }),
    reply: z.object({ matchDays: z.array(scheduledDay) }),
  },
  saveMatchDay: {
    method: "PUT",
    path: "/match-days",
    summary: "Create or replace a match day; a scheduled fixture left out is cancelled",
    body: matchDayPlan,
    reply: scheduledDay.extend({
      warnings,
    }),
  },
  assignReferee: {
    method: "PUT",
    path: "/games/:id/referee",
    summary: "Give one game to a referee, or to nobody",
    params: idParams,
    body: z.object({ refereeId: id.nullable() }),
    reply: z.object({ warnings }),
  },
} satisfies EndpointTable;
