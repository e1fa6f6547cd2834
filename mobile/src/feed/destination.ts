import type { FeedItem } from "@flag-league/domain";

/** The screen that an item is about. */
export function destinationOf({ type, refKind, refId, leagueId, seasonId }: Partial<FeedItem>): string {
  if (type === "registrationRequest") return `/seasons/${refId}/registrations`;
  switch (refKind) {
    case "game":
      return `/games/${refId}`;
    case "team":
      return `/teams/${refId}`;
    case "league":
      return `/leagues/${refId}`;
    case "invite":
      return `/invite?id=${refId}`;
    case "award":
    case "season":
      return `/leagues/${leagueId}?season=${seasonId}&tab=${refKind === "award" ? "awards" : "schedule"}`;
    default:
      return "/notifications";
  }
}
