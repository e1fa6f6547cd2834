import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { done, id, wholeNumber } from "../api/fields";

export const NOTIFICATION_TYPES = [
  "invite",
  "registrationRequest",
  "registrationDecision",
  "reminder",
  "result",
  "award",
  "scheduleChange",
  "sheet",
  "rosterRequest",
  "role",
] as const;
export const notificationType = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.output<typeof notificationType>;

/** What an item's `refId` is the id of. */
const refKind = z.enum(["game", "season", "team", "invite", "award", "league"]);
export type RefKind = z.output<typeof refKind>;

export const feedItem = z.object({
  /** Ids rise with time, read as numbers. */
  id: z.string(),
  type: notificationType,
  text: z.string(),
  refKind,
  refId: z.string(),
  leagueId: z.string().nullable(),
  leagueName: z.string().nullable(),
  seasonId: z.string().nullable(),
  /** Of an item about several games of one day. */
  matchDayId: z.string().nullable(),
  /** The kickoff that the text speaks of. The app shows it in the device's zone. */
  kickoff: z.string().nullable(),
  /** The game has been cancelled or moved, so nobody should turn up then. */
  kickoffIsOff: z.boolean(),
  createdAt: z.string(),
});
export type FeedItem = z.output<typeof feedItem>;

const ITEM_ID = /^\d{1,9}$/;

const paging = z.object({
  cursor: z.string().regex(ITEM_ID, "A cursor is the nextCursor of an earlier page.").optional(),
  limit: wholeNumber("A limit", 1, 100).default(30),
});
export type NewsPaging = z.output<typeof paging>;

const page = z.object({ items: z.array(feedItem), nextCursor: z.string().nullable() });
export type FeedPage = z.output<typeof page>;

export const feedEndpoints = {
  feed: {
    method: "GET",
    path: "/feed",
    summary: "A league's results, awards and schedule changes, newest first",
    topics: ["feed"],
    query: paging.extend({ leagueId: id }),
    reply: page,
  },
  notifications: {
    method: "GET",
    path: "/notifications",
    summary: "The user's notifications, newest first",
    topics: ["notifications"],
    query: paging,
    reply: page.extend({
      items: z.array(feedItem.extend({ unread: z.boolean() })),
      unreadCount: z.number(),
    }),
  },
  readNotifications: {
    method: "POST",
    path: "/notifications/read",
    summary: "Mark a notification and all before it as read",
    topics: ["notifications"],
    body: z.object({ through: z.string().regex(ITEM_ID, "Give the id of a notification.") }),
    reply: done,
  },
} satisfies EndpointTable;
