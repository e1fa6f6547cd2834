import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, done, email, id, idField, idParams } from "../api/fields";
import { inviteCodeField } from "./codes";

const inviteKind = z.enum(["team", "player", "referee"], "An invite is for a team, a player or a referee.");
export type InviteKind = z.output<typeof inviteKind>;

/**
 * A team invite is `entering` from when its code is given until a team has asked to join. It has `lapsed` once
 * its season has started, as a referee's has once that is closed.
 */
const inviteStatus = z.enum(["open", "entering", "accepted", "declined", "withdrawn", "expired", "lapsed"]);
export type InviteStatus = z.output<typeof inviteStatus>;

const invite = z.object({
  id: z.string(),
  kind: inviteKind,
  status: inviteStatus,
  inviterName: z.string(),
  expiresAt: z.string(),
});

const sentInvite = invite.extend({
  scopeId: z.string(),
  targetEmail: z.string(),
  code: z.string(),
  /** The listed player that it was made for. */
  playerName: z.string().nullable(),
});
export type SentInvite = z.output<typeof sentInvite>;

/** An invite as its addressee sees it. It has no code, since an address alone proves nothing. */
export const receivedInvite = invite.extend({
  /** The team's name for a player, else the league's. */
  scopeName: z.string(),
  /** Only while `entering`. */
  joinCode: z.string().nullable(),
  beforeRegistration: z.boolean(),
  /** The team that will be entered when registration opens. */
  teamName: z.string().nullable(),
});
export type ReceivedInvite = z.output<typeof receivedInvite>;

export const inviteEndpoints = {
  sendInvite: {
    method: "POST",
    path: "/invites",
    summary: "Make an invite; scopeId is the team for a player, else the season; sameAs is a listed player",
    topics: ["invites"],
    body: z.object({
      id: clientMadeId,
      kind: inviteKind,
      targetEmail: email,
      scopeId: id,
      sameAs: id.optional(),
    }),
    reply: sentInvite,
  },
  sentInvites: {
    method: "GET",
    path: "/invites",
    summary: "A team's or a season's invites that have not been taken up, whoever made them",
    topics: ["invites", "roster", "season"],
    query: z.object({ kind: inviteKind, scopeId: id }),
    reply: z.object({ invites: z.array(sentInvite) }),
  },
  withdrawInvite: {
    method: "DELETE",
    path: "/invites/:id",
    summary: "Withdraw an invite, as anyone who could have made it",
    topics: ["invites"],
    params: idParams,
    reply: done,
  },
  receivedInvite: {
    method: "GET",
    path: "/invites/received",
    summary: "The invite to the caller's address that has this id or code, if there is one",
    topics: ["invites"],
    query: z.object({ id: id.optional(), code: inviteCodeField.optional() }),
    reply: z.object({ invite: receivedInvite.nullable() }),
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
  declineInvite: {
    method: "POST",
    path: "/invites/:id/decline",
    summary: "Decline an invite made out to the caller's address",
    topics: ["invites"],
    params: idParams,
    reply: done,
  },
  enterInvitedTeam: {
    method: "PUT",
    path: "/invites/:id/team",
    summary: "Choose the team for an accepted team invite; it asks to join as soon as registration is open",
    topics: ["invites", "registrations"],
    params: idParams,
    body: z.object({ teamId: idField("Choose a team.") }),
    reply: receivedInvite,
  },
} satisfies EndpointTable;

/** Each completes "invited you to … Hawks". */
export const INVITE_PHRASES: Record<InviteKind, string> = {
  player: "play for",
  referee: "referee in",
  team: "enter a team in",
};
