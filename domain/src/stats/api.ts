import * as z from "zod";
import { person } from "../account/api";
import type { EndpointTable } from "../api/endpoint";
import { id, idParams } from "../api/fields";
import { award, heldAward, latestShirt, rowLimit } from "../awards/api";
import { ratedStats } from "../game/rating";
import { gameState } from "../game/states";
import { measure } from "./leaders";

const seasonTotals = ratedStats.extend({ gamesPresent: z.number() });

export const playerSeasonLine = seasonTotals.extend(person.shape).extend({ jersey: z.number() });
export type PlayerSeasonLine = z.output<typeof playerSeasonLine>;

const playerGameLine = ratedStats.extend({
  gameId: z.string(),
  matchDayId: z.string(),
  matchDayNumber: z.number(),
  startsAt: z.string(),
  state: gameState,
  /** The game is not final, so the season's totals leave it out. */
  provisional: z.boolean(),
  jersey: z.number(),
  teamName: z.string(),
  opponentName: z.string(),
  pointsFor: z.number(),
  pointsAgainst: z.number(),
});
export type PlayerGameLine = z.output<typeof playerGameLine>;

const playerWithSeasons = person.extend({
  seasons: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      leagueId: z.string(),
      leagueName: z.string(),
      teamNames: z.array(z.string()),
      /** False for a player who has left: they keep their own stats, but cannot open its games or awards. */
      readable: z.boolean(),
    }),
  ),
});

const playerSeason = z.object({
  totals: seasonTotals,
  /** By kickoff. With a limit, the latest of `gameCount`. */
  games: z.array(playerGameLine),
  gameCount: z.number(),
  awards: z.array(award),
});
export type PlayerSeason = z.output<typeof playerSeason>;

const leader = z.object({
  ...ratedStats.shape,
  ...person.shape,
  ...latestShirt.shape,
  teamId: z.string(),
  rank: z.number(),
  games: z.number(),
  walkOn: z.boolean(),
  award: heldAward.nullable(),
});
export type Leader = z.output<typeof leader>;

const PLAYER_TOPICS = ["results", "awards", "schedule", "roster", "registrations", "profile"] as const;

export const statsEndpoints = {
  leaders: {
    method: "GET",
    path: "/seasons/:id/leaders",
    summary: "The season's players by rating or one stat, from final games, award holders included",
    topics: ["results", "awards", "roster", "registrations"],
    params: idParams,
    query: z.object({ by: measure.default("rating"), limit: rowLimit }),
    reply: z.object({ players: z.array(leader), total: z.number() }),
  },
  player: {
    method: "GET",
    path: "/players/:id",
    summary: "A player, and their seasons that the caller may read, newest first",
    topics: PLAYER_TOPICS,
    params: idParams,
    reply: playerWithSeasons,
  },
  playerStats: {
    method: "GET",
    path: "/players/:id/stats",
    summary: "A player's totals, standing award and games present in one season",
    topics: PLAYER_TOPICS,
    params: idParams,
    query: z.object({ seasonId: id }),
    reply: playerSeason,
  },
  playerPage: {
    method: "GET",
    path: "/players/:id/page",
    summary: "A player with one season's stats: the season asked for, or else their latest with a game",
    topics: PLAYER_TOPICS,
    params: idParams,
    query: z.object({ seasonId: id.optional(), limit: rowLimit }),
    reply: playerWithSeasons.extend({ stats: playerSeason.extend({ seasonId: z.string() }).nullable() }),
  },
} satisfies EndpointTable;
