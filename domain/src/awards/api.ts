import * as z from "zod";
import { gender, person } from "../account/api";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, created, done, id, idParams, reason, wholeNumber } from "../api/fields";
import { ratedStats } from "../game/rating";
import { gameSummary } from "../game/sheet";
import { category } from "../season/category";
import { seasonStage } from "../season/lifecycle";
import { flagCause } from "./flags";
import { keptRow } from "./grounds";
import { merit, tieBreak } from "./ranking";

/** For a screen that shows only the start of a long list. */
export const rowLimit = wholeNumber("A limit", 1, 100_000).optional();

const slotName = z.object({ category, matchDayNumber: z.number().nullable() });

export const award = person.extend(slotName.shape).extend({
  id: z.string(),
  seasonId: z.string(),
  kind: z.enum(["matchDay", "season"]),
  matchDayId: z.string().nullable(),
  /** As it was when the award was given. */
  rating: z.number(),
  /** The rating is now `ratingNow`, someone else tops the list, or the winner counts in another category. */
  flagged: z.boolean(),
  flagCauses: z.array(flagCause),
  ratingNow: z.number(),
  leaderChanged: z.boolean(),
  otherCategory: z.boolean(),
  awardedAt: z.string(),
  awardedByName: z.string(),
  revokedAt: z.string().nullable(),
  revokedByName: z.string().nullable(),
  revokeReason: z.string().nullable(),
});
export type Award = z.output<typeof award>;

export const heldAward = slotName.extend({ id: z.string() });

/** The team and shirt of a player's latest game. */
export const latestShirt = z.object({ teamName: z.string(), jersey: z.number() });

const candidate = z.object({
  ...ratedStats.shape,
  ...person.shape,
  ...latestShirt.shape,
  ...merit.shape,
  rank: z.number(),
  tieAbove: tieBreak.nullable(),
  tieBelow: tieBreak.nullable(),
});
export type Candidate = z.output<typeof candidate>;

const named = person.pick({ userId: true, displayName: true });

const mvpList = z.object({
  provisional: z.boolean(),
  unsettled: z.number(),
  unsettledGames: z.array(gameSummary),
  holdersLeftOut: z.number(),
  categoryLeftOut: z.number(),
  /** Those with a rating whom nobody has named yet. */
  walkOns: z.array(named.extend(latestShirt.shape).extend({ teamId: z.string(), rating: z.number() })),
  /** Players who would come on to this list, or leave it, if their profile's category were adopted. */
  categoryChanges: z.array(named.extend({ gender, profileGender: gender })),
  /** The slot's standing award, once given. */
  award: award.nullable(),
  listed: z.number(),
  candidates: z.array(candidate),
});
export type MvpList = z.output<typeof mvpList>;

const slotOverview = slotName.extend({
  matchDayId: z.string().nullable(),
  /** `waiting` has unsettled games or none yet; `empty` is settled but has no eligible player. */
  status: z.enum(["given", "open", "waiting", "empty"]),
  award: award.nullable(),
});
export type SlotOverview = z.output<typeof slotOverview>;

const explanation = z.object({
  award,
  season: z.object({ name: z.string(), status: seasonStage, leagueId: z.string(), leagueName: z.string() }),
  /** How many were on the list. */
  listed: z.number(),
  /** Who topped it, if the winner did not. */
  passedOver: z.array(named),
  /**
   * Version 0.1.0 kept nothing below. For its awards the rest is `recounted` from the games as they stand, or
   * `lost` where they no longer give the award's rating and leader.
   */
  figures: z.enum(["kept", "recounted", "lost"]),
  stats: ratedStats.nullable(),
  /** The top of the list as it stood, and the rows around the winner. */
  rows: z.array(keptRow.extend(named.shape)),
  /** Who rated higher, but already held an award. */
  holders: z.array(named.extend({ rating: z.number(), award: heldAward })),
});
export type AwardExplanation = z.output<typeof explanation>;

const slotQuery = z.object({ seasonId: id, category, matchDayId: id.optional() });

const LIST_TOPICS = ["awards", "results", "schedule", "roster", "season"] as const;

export const awardEndpoints = {
  candidates: {
    method: "GET",
    path: "/awards/candidates",
    summary: "The ranked list for a match day's or the season's MVP",
    topics: LIST_TOPICS,
    query: slotQuery.extend({ limit: rowLimit }),
    reply: mvpList,
  },
  awardCost: {
    method: "GET",
    path: "/awards/cost",
    summary: "The places on other lists that an award would cost a player, and holders with the same name",
    topics: LIST_TOPICS,
    query: slotQuery.extend({ userId: id }),
    reply: z.object({
      places: z.array(slotName.extend({ rank: z.number(), listed: z.number() })),
      namesakes: z.array(slotName.extend(named.shape)),
    }),
  },
  awardSlots: {
    method: "GET",
    path: "/awards/slots",
    summary: "Every slot of a season: match days by number, then the season",
    topics: LIST_TOPICS,
    query: z.object({
      seasonId: id,
      limit: rowLimit.describe(
        "Only this many match days: those under way or past, latest first, then the rest",
      ),
    }),
    reply: z.object({
      slots: z.array(slotOverview),
      /** These cover the whole season, whatever the limit. */
      matchDays: z.array(z.object({ id: z.string(), number: z.number() })),
      open: z.number(),
    }),
  },
  giveAward: {
    method: "POST",
    path: "/awards",
    summary:
      "Give an award; 409 already_awarded, slot_taken, games_unsettled, not_eligible, rating_changed or leader_changed",
    topics: ["awards", "feed"],
    body: z.object({
      id: clientMadeId,
      seasonId: id,
      matchDayId: id.nullable().default(null),
      category,
      userId: id,
      /** These two are as the admin saw them. */
      rating: z.number(),
      leaderId: id.optional(),
    }),
    reply: created,
  },
  revokeAward: {
    method: "POST",
    path: "/awards/:id/revoke",
    summary: "Revoke an award, which frees its player and its slot",
    topics: ["awards", "feed"],
    params: idParams,
    body: z.object({ reason }),
    reply: done,
  },
  adoptCategory: {
    method: "PUT",
    path: "/seasons/:id/players/:userId/category",
    summary: "Count a player, for the whole season, in the category that their profile now has",
    topics: ["awards"],
    params: z.object({ id, userId: id }),
    body: z.object({ gender }),
    reply: done,
  },
  awards: {
    method: "GET",
    path: "/awards",
    summary: "A season's awards, revoked ones too, newest first",
    topics: ["awards", "roster", "schedule"],
    query: z.object({
      seasonId: id,
      only: z.literal("flagged", "The one filter is flagged.").optional(),
      limit: rowLimit,
    }),
    reply: z.object({ awards: z.array(award) }),
  },
  awardExplanation: {
    method: "GET",
    path: "/awards/:id",
    summary: "An award, with its arithmetic and the list as it stood",
    topics: ["awards", "roster", "season"],
    params: idParams,
    reply: explanation,
  },
} satisfies EndpointTable;
