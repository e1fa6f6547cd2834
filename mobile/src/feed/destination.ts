import { NO_ROLES, type Actor, type FeedItem } from "@flag-league/domain";
import { router, type Href } from "expo-router";
import { currentSession } from "@/api";

/** The screen that an item is about, or Home if it tells of a place that is now closed to its reader. */
export function destinationOf(item: Partial<FeedItem>, { userId, roles }: Actor): Href {
  const { type, refKind, refId = "", leagueId, seasonId, matchDayId } = item;
  if (refKind === undefined) return "/notifications";
  if (refKind === "game") return `/games/${refId}`;
  if (refKind === "invite") return `/invite?id=${refId}`;
  if (refKind === "team") return [...roles.coach, ...roles.player].includes(refId) ? `/teams/${refId}` : "/";

  if (!leagueId || !roles.member.includes(leagueId))
    // Its winner still has an award on their own page.
    return refKind === "award" ? `/players/${userId}?seasonId=${seasonId ?? ""}` : "/";
  if (refKind === "award") return `/awards/${refId}`;
  if (type === "registrationRequest") return `/seasons/${refId}/registrations`;
  if (type === "scheduleChange")
    return `/leagues/${leagueId}?season=${seasonId}&tab=schedule&day=${matchDayId ?? ""}`;
  return refKind === "season" && roles.admin.includes(leagueId)
    ? `/seasons/${refId}`
    : `/leagues/${leagueId}`;
}

export const openNews = (item: Partial<FeedItem>): void =>
  router.push(destinationOf(item, currentSession() ?? { userId: "", roles: NO_ROLES }));
