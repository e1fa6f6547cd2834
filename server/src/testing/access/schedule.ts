import { endpoints } from "@flag-league/domain";
import { ADMIN, inSeason, MEMBERS, nothing, SIGNED_IN, world } from "./cast";

export const SCHEDULE = [
  [endpoints.home, SIGNED_IN, nothing],
  [endpoints.notifications, SIGNED_IN, nothing],
  [endpoints.readNotifications, SIGNED_IN, () => ({ body: { through: "1" } })],
  [endpoints.feed, MEMBERS, () => ({ query: { leagueId: world.leagueId } })],
  [endpoints.matchDays, MEMBERS, inSeason],
  [endpoints.schedule, MEMBERS, inSeason],
  [endpoints.seasonGames, MEMBERS, inSeason],
  [endpoints.matchDayToEdit, ADMIN, inSeason],
  [endpoints.deleteMatchDay, ADMIN, () => ({ params: { id: world.seasonId, dayId: "none" } })],
  [
    endpoints.saveMatchDay,
    ADMIN,
    () => ({ body: { seasonId: world.seasonId, number: 1, date: "2027-01-01", fixtures: [] } }),
  ],
  [
    endpoints.assignReferee,
    ADMIN,
    () => ({ params: { id: world.game.id }, body: { refereeId: world.referee.id } }),
  ],
];
