import { endpoints } from "@flag-league/domain";
import { ADMIN, callers, inSeason, league, MEMBERS, season, team, world } from "./cast";

export const AWARDS = [
  [endpoints.standings, MEMBERS, season()],
  [endpoints.leaguePage, MEMBERS, league({ query: {} })],
  [endpoints.teamStats, MEMBERS, () => team(inSeason())()],
  [endpoints.teamSeason, MEMBERS, team()],
  [endpoints.player, MEMBERS, () => ({ params: { id: world.player.id } })],
  [endpoints.playerStats, MEMBERS, () => ({ params: { id: world.player.id }, ...inSeason() })],
  [
    endpoints.playerStats,
    [...MEMBERS, "removed"],
    () => ({ params: { id: callers.removed.id }, ...inSeason() }),
  ],
  [endpoints.playerPage, MEMBERS, () => ({ params: { id: world.player.id }, ...inSeason() })],
  [endpoints.leaders, MEMBERS, season({ query: {} })],
  [endpoints.awardExplanation, MEMBERS, () => ({ params: world.award })],
  [endpoints.adoptCategory, ADMIN, season({ body: { gender: "men" } })],
  [endpoints.candidates, ADMIN, inSeason],
  [endpoints.awardCost, ADMIN, inSeason],
  [endpoints.awardSlots, ADMIN, inSeason],
  [endpoints.awards, MEMBERS, inSeason],
  [endpoints.giveAward, ADMIN, () => ({ body: { ...inSeason().query, rating: 0 } })],
  [endpoints.revokeAward, ADMIN, () => ({ params: world.award, body: { reason: "Any" } })],
  [endpoints.projections, ADMIN, inSeason],
  [endpoints.attendanceReport, ADMIN, inSeason],
  [endpoints.comparison, ADMIN, inSeason],
];
