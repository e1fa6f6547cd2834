import * as z from "zod";
import { person } from "../account/api";
import type { EndpointTable } from "../api/endpoint";
import { done, id, idParams } from "../api/fields";
import { season } from "../season/api";
import { storedSettings, typedSettings } from "./settings";

export * from "../season/category";
export * from "./settings";

export const CREATORS_ONLY =
  "On this server, only people whom its host has named can create a league. Ask the host to add your email address.";

const league = storedSettings.extend({
  id: z.string(),
  /** Sent to admins only. */
  joinCode: z.string().optional(),
  admins: z.array(person),
  /** Those that the caller may read, newest first. */
  seasons: z.array(season),
});
export type League = z.output<typeof league>;

export const leagueSummary = league
  .pick({ id: true, name: true, category: true })
  .extend({ season: season.pick({ id: true, name: true, status: true }) });
export type LeagueSummary = z.output<typeof leagueSummary>;

export const leagueEndpoints = {
  createLeague: {
    method: "POST",
    path: "/leagues",
    summary: "Create a league and its first season",
    topics: ["league"],
    body: typedSettings,
    reply: z.object({ league, season }),
  },
  leagues: {
    method: "GET",
    path: "/leagues",
    summary: "The leagues that the user belongs to, each with the latest season that they may read",
    topics: ["league", "season", "profile"],
    reply: z.object({
      leagues: z.array(leagueSummary),
      /** False where the server's host lets only other addresses create leagues. */
      mayCreate: z.boolean(),
    }),
  },
  league: {
    method: "GET",
    path: "/leagues/:id",
    summary: "A league",
    topics: ["league", "season"],
    params: idParams,
    reply: league,
  },
  saveLeague: {
    method: "PUT",
    path: "/leagues/:id",
    summary: "Save a league's settings; a season that has started keeps its category and points rules",
    topics: ["league"],
    params: idParams,
    body: typedSettings,
    reply: league,
  },
  renewJoinCode: {
    method: "POST",
    path: "/leagues/:id/join-code/regenerate",
    summary: "Replace the join code; the old one stops working",
    topics: ["league"],
    params: idParams,
    reply: z.object({ joinCode: z.string() }),
  },
  leagueMembers: {
    method: "GET",
    path: "/leagues/:id/members",
    summary: "Everyone in a league, for an admin choosing another",
    topics: ["league", "registrations", "referees", "roster"],
    params: idParams,
    reply: z.object({ members: z.array(person.extend({ isAdmin: z.boolean() })) }),
  },
  addAdmin: {
    method: "POST",
    path: "/leagues/:id/admins",
    summary: "Make a member an admin",
    topics: ["league"],
    params: idParams,
    body: z.object({ userId: id }),
    reply: done,
  },
  removeAdmin: {
    method: "DELETE",
    path: "/leagues/:id/admins/:userId",
    summary: "Remove an admin, unless they are the last",
    topics: ["league", "schedule", "invites"],
    params: z.object({ id, userId: id }),
    reply: done,
  },
} satisfies EndpointTable;
