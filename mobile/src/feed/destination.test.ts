import { NO_ROLES } from "@flag-league/domain";
import { destinationOf } from "./destination";

const ROLES = { ...NO_ROLES, admin: ["valley"], member: ["valley"], coach: ["it"] };

test.each([
  ["reminder", "game", "/games/it", "/games/it"],
  ["invite", "invite", "/invite?id=it", "/invite?id=it"],
  ["scheduleChange", "season", "/leagues/valley?season=spring&tab=schedule&day=third", "/"],
  ["registrationRequest", "season", "/seasons/it/registrations", "/"],
  ["rosterRequest", "team", "/teams/it", "/"],
  ["role", "season", "/seasons/it", "/"],
  ["role", "league", "/leagues/valley", "/"],
])("a %s about a %s opens %s, and %s once access has ended", (type, refKind, path, pathAfterwards) => {
  const item = { type, refKind, refId: "it", leagueId: "valley", seasonId: "spring", matchDayId: "third" };
  expect([destinationOf(item, ROLES), destinationOf(item, NO_ROLES)]).toEqual([path, pathAfterwards]);
});
