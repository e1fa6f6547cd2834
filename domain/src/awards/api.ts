import * as z from "zod";
import { person } from "../account/api";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, created, done, id, idParams, reason } from "../api/fields";
import { gameSummary } from "../game/sheet";
import { category } from "../league/api";
import { ratedStats } from "../game/rating";
import { tieBreak } from "./ranking";

export const award = person.extend({
  id: z.string(),
  seasonId: z.string(),
  kind: z.enum(["matchDay", "season"]),
  category,
  matchDayId: z.string().nullable(),
  matchDayNumber: z.number().nullable(),
  /** As it was when the award was given. */
  rating: z.number(),
  /** A correction has changed the rating to `ratingNow`, or has changed who tops the list. */
  flagged: z.boolean(),
  ratingNow: z.number(),
  leaderChanged: z.boolean(),
  awardedAt: z.string(),
  awardedByName: z.string(),
  revokedAt: z.string().nullable(),
  revokedByName: z.string().nullable(),
  revokeReason: z.string().nullable(),
});
export type Award = z.output<typeof award>;

const candidate = ratedStats.extend(person.shape).extend({
  rank: z.number(),
  gamesPresent: z.number(),
  firstPlayAt: z.string().nullable(),
  tieAbove: tieBreak.nullable(),
  tieBelow: tieBreak.nullable(),
});
export type Candidate = z.output<typeof candidate>;

const slotOverview = z.object({
  matchDayId: z.string().nullable(),
  matchDayNumber: z.number().nullable(),
  category,
  /** `waiting` has unsettled games or none yet; `empty` is settled but has no eligible player. */
  status: z.enum(["given", "open", "waiting", "empty"]),
  award: award.nullable(),
});
export type SlotOverview = z.output<typeof slotOverview>;

const slotQuery = z.object({ seasonId: id, category, matchDayId: id.optional() });

export const awardEndpoints = {
  candidates: {
    method: "GET",
    path: "/awards/candidates",
    summary: "The ranked list for a match day's or the season's MVP",
    query: slotQuery,
    reply: z.object({
      provisional: z.boolean(),
      unsettledGames: z.array(gameSummary),
      holdersLeftOut: z.number(),
      /** The slot's standing award, once given. */
      award: award.nullable(),
      candidates: z.array(candidate),
    }),
  },
  awardCost: {
    method: "GET",
    path: "/awards/cost",
    summary: "A player's places on the season's lists and this day's other lists, which the award would cost",
    query: slotQuery.extend({ userId: id }),
    reply: z.object({
      places: z.array(
        z.object({ matchDayNumber: z.number().nullable(), category, rank: z.number(), listed: z.number() }),
      ),
    }),
  },
  awardSlots: {
    method: "GET",
    path: "/awards/slots",
    summary: "Every slot of a season: match days by number, then the season",
    query: z.object({ seasonId: id }),
    reply: z.object({ slots: z.array(slotOverview) }),
  },
  giveAward: {
    method: "POST",
    path: "/awards",
    summary:
      "Give an award; 409 already_awarded, slot_taken, games_unsettled, not_eligible or rating_changed",
    body: z.object({
      id: clientMadeId,
      seasonId: id,
      matchDayId: id.nullable().default(null),
      category,
      userId: id,
      /** As the admin saw it. */
      rating: z.number(),
    }),
    reply: created,
  },
  revokeAward: {
    method: "POST",
    path: "/awards/:id/revoke",
    summary: "Revoke an award, which frees its player and its slot",
    params: idParams,
    body: z.object({ reason }),
    reply: done,
  },
  awards: {
    method: "GET",
    path: "/awards",
    summary: "A season's awards, revoked ones too, newest first",
    query: z.object({ seasonId: id }),
    reply: z.object({ awards: z.array(award) }),
  },
} satisfies EndpointTable;
