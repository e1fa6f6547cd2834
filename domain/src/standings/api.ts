import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { id, idParams } from "../api/fields";
import { gameSummary } from "../game/sheet";
import { ratedStats } from "../game/rating";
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
    query: seasonQuery,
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
