import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { feedItem } from "../feed/api";
import { gameSummary } from "../game/sheet";
import { receivedInvite } from "../invite/api";
import { leagueSummary } from "../league/api";
import { teamSummary } from "../roster/api";

const games = z.array(gameSummary);

export const homeEndpoints = {
  home: {
    method: "GET",
    path: "/home",
    summary: "The user's leagues, teams, next games, open invites and latest feed items",
    topics: [
      "profile",
      "league",
      "season",
      "registrations",
      "roster",
      "invites",
      "schedule",
      "results",
      "feed",
      "notifications",
    ],
    reply: z.object({
      displayName: z.string(),
      leagues: z.array(leagueSummary),
      teams: z.array(teamSummary),
      games,
      gamesByRole: z.object({ admin: games, coach: games, player: games }),
      invites: z.array(receivedInvite),
      feed: z.array(feedItem),
    }),
  },
} satisfies EndpointTable;
