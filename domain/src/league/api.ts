import * as z from "zod";
import { person } from "../account/api";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, done, id, idParams, typedText, wholeNumber } from "../api/fields";
import { LIMITS } from "../limits";
import { season } from "../season/api";

export const CATEGORIES = ["men", "women", "mixed"] as const;
export const category = z.enum(CATEGORIES, "A category is men, women or mixed.");
export type Category = z.output<typeof category>;

export const CATEGORY_LABELS: Record<Category, string> = { men: "Men's", women: "Women's", mixed: "Mixed" };

export const LEAGUE_DEFAULTS = {
  rosterMax: 20,
  minPlayers: 5,
  gameMinutes: 60,
  pointsRules: { win: 3, draw: 1, loss: 0 },
};

const pointsRules = z
  .object({
    win: wholeNumber("Points for a win", 0, 100),
    draw: wholeNumber("Points for a draw", 0, 100),
    loss: wholeNumber("Points for a loss", 0, 100),
  })
  .refine(({ win, draw, loss }) => win >= draw && draw >= loss, {
    error: "A draw is worth no more than a win and no less than a loss.",
    path: ["draw"],
  });
export type PointsRules = z.output<typeof pointsRules>;

const leagueSettings = z
  .object({
    id: clientMadeId,
    name: typedText("a league name"),
    category,
    rosterMax: wholeNumber("The roster limit", 1, LIMITS.rosterSize).default(LEAGUE_DEFAULTS.rosterMax),
    minPlayers: wholeNumber("The minimum of players", 1, LIMITS.rosterSize).optional(),
    gameMinutes: wholeNumber("A game's length in minutes", 5, 480).default(LEAGUE_DEFAULTS.gameMinutes),
    pointsRules: pointsRules.default(LEAGUE_DEFAULTS.pointsRules),
  })
  .refine(({ minPlayers = 1, rosterMax }) => minPlayers <= rosterMax, {
    error: "The minimum of players cannot be more than the roster limit.",
    path: ["minPlayers"],
  })
  .transform((settings) => ({
    ...settings,
    minPlayers: settings.minPlayers ?? Math.min(LEAGUE_DEFAULTS.minPlayers, settings.rosterMax),
  }));
export type LeagueSettings = z.output<typeof leagueSettings>;

const league = z.object({
  id: z.string(),
  name: z.string(),
  category,
  rosterMax: z.number(),
  minPlayers: z.number(),
  gameMinutes: z.number(),
  pointsRules: season.shape.pointsRules,
  /** Sent to admins only. */
  joinCode: z.string().optional(),
  admins: z.array(person),
  /** Newest first. */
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
    body: leagueSettings,
    reply: z.object({ league, season }),
  },
  leagues: {
    method: "GET",
    path: "/leagues",
    summary: "The leagues that the user belongs to, each with its latest season",
    topics: ["league", "season"],
    reply: z.object({ leagues: z.array(leagueSummary) }),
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
    summary: "Replace a league's settings; a season that has started keeps its points rules",
    topics: ["league"],
    params: idParams,
    body: leagueSettings,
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
} satisfies EndpointTable;
