import type { ReceivedInvite } from "./api";

/** Each but the first counts invites of the last 14 days that nobody accepted, withdrawn ones too. */
export const INVITE_LIMITS = {
  openPerScope: 200,
  perInviter: 1000,
  perInviterAndAddress: 10,
  /** Past this an invite still works, but makes no notification, so that a flood cannot shut real invites out. */
  noticesPerAddress: 20,
} as const;

/** What the addressee can do next, or why there is nothing. */
export function inviteStep({ status, teamName }: Pick<ReceivedInvite, "status" | "teamName">): string {
  return {
    open: "Tap to accept or decline",
    entering: teamName ? `${teamName} will be entered when registration opens` : "Choose your team",
    accepted: "You have accepted this invite",
    declined: "You have declined this invite",
    withdrawn: "This invite was withdrawn",
    expired: "This invite has expired. Ask for a new one",
    lapsed: "It is too late for this invite’s season",
  }[status];
}
