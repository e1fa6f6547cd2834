import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, done, email, id, idParams } from "../api/fields";
import { inviteCodeField } from "./codes";

const inviteKind = z.enum(["team", "player", "referee"], "An invite is for a team, a player or a referee.");
export type InviteKind = z.output<typeof inviteKind>;

const sentInvite = z.object({
  id: z.string(),
  kind: inviteKind,
  scopeId: z.string(),
  targetEmail: z.string(),
  code: z.string(),
  status: z.enum(["open", "accepted", "expired"]),
  expiresAt: z.string(),
});
export type SentInvite = z.output<typeof sentInvite>;

/** An invite as its addressee sees it. It has no code, since an address alone proves nothing. */
export const receivedInvite = z.object({
  id: z.string(),
  kind: inviteKind,
  /** The team's name for a player, else the league's. */
  scopeName: z.string(),
  inviterName: z.string(),
  expiresAt: z.string(),
});
export type ReceivedInvite = z.output<typeof receivedInvite>;

export const inviteEndpoints = {
  sendInvite: {
    method: "POST",
    path: "/invites",
    summary: "Make an invite; scopeId is the team for a player, else the season",
    topics: ["invites"],
    body: z.object({ id: clientMadeId, kind: inviteKind, targetEmail: email, scopeId: id }),
    reply: sentInvite,
  },
  sentInvites: {
    method: "GET",
    path: "/invites",
    summary: "The caller's own invites to a team or season that nobody has accepted",
    topics: ["invites"],
    query: z.object({ kind: inviteKind, scopeId: id }),
    reply: z.object({ invites: z.array(sentInvite) }),
  },
  withdrawInvite: {
    method: "DELETE",
    path: "/invites/:id",
    summary: "Withdraw an invite",
    topics: ["invites"],
    params: idParams,
    reply: done,
  },
  redeemInvite: {
    method: "POST",
    path: "/invites/accept",
    summary: "Accept an invite made out to the caller's address",
    topics: ["invites", "roster", "referees"],
    body: z.object({ code: inviteCodeField }),
    reply: z.object({
      kind: inviteKind,
      scopeId: z.string(),
      scopeName: z.string(),
      joinCode: z.string().optional(),
    }),
  },
} satisfies EndpointTable;

/** Each completes "invited you to … Hawks". */
export const INVITE_PHRASES: Record<InviteKind, string> = {
  player: "play for",
  referee: "referee in",
  team: "enter a team in",
};
