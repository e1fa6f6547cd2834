import * as z from "zod";
import { accountEndpoints } from "./account/api";
import { awardEndpoints } from "./awards/api";
import { feedEndpoints } from "./feed/api";
import { gameEndpoints } from "./game/api";
import { homeEndpoints } from "./home/api";
import { inviteEndpoints } from "./invite/api";
import { leagueEndpoints } from "./league/api";
import { rosterEndpoints } from "./roster/api";
import { scheduleEndpoints } from "./schedule/api";
import { seasonEndpoints } from "./season/api";
import { standingsEndpoints } from "./standings/api";
import { statsEndpoints } from "./stats/api";
import type { EndpointTable } from "./api/endpoint";

export const endpoints = {
  health: {
    method: "GET",
    path: "/health",
    summary: "Answers 200 once the server and its database are ready",
    open: true,
    reply: z.object({ status: z.literal("ok") }),
  },
  ...accountEndpoints,
  ...homeEndpoints,
  ...leagueEndpoints,
  ...seasonEndpoints,
  ...rosterEndpoints,
  ...inviteEndpoints,
  ...scheduleEndpoints,
  ...gameEndpoints,
  ...statsEndpoints,
  ...awardEndpoints,
  ...standingsEndpoints,
  ...feedEndpoints,
} satisfies EndpointTable;

export type Endpoints = typeof endpoints;
