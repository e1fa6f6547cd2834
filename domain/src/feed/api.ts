import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { id } from "../api/fields";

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
  seasonId: z.string().nullable(),
  /** The kickoff that the text speaks of. The app shows it in the device's zone. */
  kickoff: z.string().nullable(),
  createdAt: z.string(),
});
export type FeedItem = z.output<typeof feedItem>;

const cursor = z
  .string()
  .regex(/^\d{1,9}$/, "A cursor is the nextCursor of an earlier page.")
  .optional();

const page = z.object({ items: z.array(feedItem), nextCursor: z.string().nullable() });
export type FeedPage = z.output<typeof page>;

export const feedEndpoints = {
  feed: {
    method: "GET",
    path: "/feed",
    summary: "A league's results, awards and schedule changes, newest first",
    query: z.object({ leagueId: id, cursor }),
    reply: page,
  },
  notifications: {
    method: "GET",
    path: "/notifications",
    summary: "The user's notifications, newest first",
    query: z.object({ cursor }),
    reply: page,
  },
} satisfies EndpointTable;
