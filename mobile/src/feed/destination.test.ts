import { NO_ROLES } from "@flag-league/domain";
import { destinationOf } from "./destination";

const ROLES = { ...NO_ROLES, admin: ["valley"], member: ["valley"], coach: ["it"] };

test.each([
  ["reminder", "game", "/games/it", "/games/it"],
  ["invite", "invite", "/invite?id=it", "/invite?id=it"],
  ["scheduleChange", "season", "/leagues/valley?season=spring&tab=schedule&day=third", "/"],
  ["registrationRequest", "season", "/seasons/it/registrations", "/"],
  ["rosterRequest", "team", "/teams/it", "/"],
  ["award", "award", "/awards/it", "/players/me?seasonId=spring"],
  ["role", "season", "/seasons/it", "/"],
  ["role", "league", "/leagues/valley", "/"],
])("a %s about a %s opens %s, and %s once access has ended", (type, refKind, path, pathAfterwards) => {
  const item = { type, refKind, refId: "it", leagueId: "valley", seasonId: "spring", matchDayId: "third" };
  const paths = [ROLES, NO_ROLES].map((roles) => destinationOf(item, { userId: "me", roles }));
  expect(paths).toEqual([path, pathAfterwards]);
});
