import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { created, done, id, idParams } from "../api/fields";
import { teamCodeField } from "./team-link";

export const linkEndpoints = {
  renewTeamLink: {
    method: "POST",
    path: "/teams/:id/link",
    summary: "Make the team's link; the one before stops working",
    topics: ["roster"],
    params: idParams,
    reply: z.object({ code: z.string() }),
  },
  linkedTeam: {
    method: "GET",
    path: "/roster-requests/team",
    summary: "The name of the team that a link is for, and where the caller stands with it",
    topics: ["roster"],
    query: z.object({ code: teamCodeField }),
    reply: z.object({
      teamName: z.string(),
      standing: z.enum(["stranger", "pending", "rejected", "member"]),
      /** Only for one of its coaches or players. */
      teamId: z.string().nullable(),
    }),
  },
  askToJoinTeam: {
    method: "POST",
    path: "/roster-requests",
    summary: "Ask for a place on the team that a link is for; safe to repeat",
    topics: ["roster"],
    body: z.object({ code: teamCodeField }),
    reply: created,
  },
  answerRosterRequest: {
    method: "PATCH",
    path: "/roster-requests/:id",
    summary: "Take someone on as a new player or as a listed one, or turn them down",
    topics: ["roster", "results", "awards"],
    params: idParams,
    body: z.object({
      status: z.enum(["approved", "rejected"], "Choose approved or rejected."),
      sameAs: id.nullish(),
    }),
    reply: done,
  },
} satisfies EndpointTable;
