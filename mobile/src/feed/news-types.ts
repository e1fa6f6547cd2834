import type { NotificationType } from "@flag-league/domain";
import type { IconName } from "@/components/ui";

export const NEWS_TYPES: Record<NotificationType, { icon: IconName; label: string }> = {
  invite: { icon: "invite", label: "Invites" },
  registrationRequest: { icon: "team", label: "Registration requests" },
  registrationDecision: { icon: "done", label: "Registration decisions" },
  reminder: { icon: "clock", label: "Game reminders" },
  result: { icon: "referee", label: "Final results" },
  award: { icon: "award", label: "Awards" },
  scheduleChange: { icon: "calendar", label: "Schedule changes" },
  sheet: { icon: "list", label: "Game sheets and no-shows" },
  rosterRequest: { icon: "people", label: "Requests to join and walk-ons" },
  role: { icon: "key", label: "Changes to my roles" },
};
