import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { id, idParams } from "../api/fields";
import { rowLimit } from "../awards/api";
import { gameSummary } from "../game/sheet";
import { ratedStats } from "../game/rating";
import { season } from "../season/api";
import { playerSeasonLine } from "../stats/api";
import { projectedRow } from "./projection";
import { tableRow } from "./table";

const seasonQuery = z.object({ seasonId: id });
const turnout = z.object({
  teamId: z.string(),
  present: z.number(),
  games: z.number(),
  rate: z.number().nullable(),
});

const comparedTeam = tableRow.extend({
  position: z.number(),
  attendanceRate: z.number().nullable(),
  /** From the team's plays, whoever they name. */
  stats: ratedStats,
});
export type ComparedTeam = z.output<typeof comparedTeam>;

const seasonTable = z.object({
  seasonId: z.string(),
  pointsRules: season.shape.pointsRules,
  rows: z.array(tableRow),
  total: z.number(),
});
export type SeasonTable = z.output<typeof seasonTable>;

const TABLE_TOPICS = ["results", "registrations", "league"] as const;

export const standingsEndpoints = {
  standings: {
    method: "GET",
    path: "/seasons/:id/standings",
    summary: "The table, from final and forfeit games",
    topics: TABLE_TOPICS,
    params: idParams,
    reply: z.object({ rows: z.array(tableRow) }),
  },
  leaguePage: {
    method: "GET",
    path: "/leagues/:id/page",
    summary: "A league's seasons that the caller may read, with the table of the one asked for or the newest",
    topics: [...TABLE_TOPICS, "season"],
    params: idParams,
    query: z.object({ seasonId: id.optional(), limit: rowLimit }),
    reply: z.object({
      name: z.string(),
      isAdmin: z.boolean(),
      seasons: z.array(season.pick({ id: true, name: true, status: true })),
      table: seasonTable.nullable(),
    }),
  },
  teamStats: {
    method: "GET",
    path: "/teams/:id/stats",
    summary: "A team's record in one season, its totals from all its plays, and its players' totals",
    topics: ["results", "roster"],
    params: idParams,
    query: seasonQuery,
    reply: z.object({ record: tableRow.nullable(), totals: ratedStats, players: z.array(playerSeasonLine) }),
  },
  projections: {
    method: "GET",
    path: "/reports/projections",
    summary: "The projected final table",
    topics: [...TABLE_TOPICS, "schedule"],
    query: seasonQuery,
    reply: z.object({ rows: z.array(projectedRow) }),
  },
  attendanceReport: {
    method: "GET",
    path: "/reports/attendance",
    summary: "Attendance per player and team, over submitted and final games",
    topics: ["results", "registrations", "roster", "season"],
    query: seasonQuery.extend({ playersOf: id.optional().describe("List only this team's players") }),
    reply: z.object({
      players: z.array(turnout.extend({ userId: z.string(), displayName: z.string() })),
      teams: z.array(turnout.extend({ teamName: z.string(), withdrawn: z.boolean() })),
    }),
  },
  comparison: {
    method: "GET",
    path: "/reports/comparison",
    summary: "Two teams side by side, and their games against each other",
    topics: [...TABLE_TOPICS, "schedule"],
    query: seasonQuery.extend({ firstTeamId: id, secondTeamId: id }),
    reply: z.object({ first: comparedTeam, second: comparedTeam, meetings: z.array(gameSummary) }),
  },
} satisfies EndpointTable;
