import * as z from "zod";
import { person } from "../account/api";
import type { EndpointTable } from "../api/endpoint";
import { id, idParams } from "../api/fields";
import { award } from "../awards/api";
import { gameState } from "../game/states";
import { ratedStats } from "../game/rating";

const seasonTotals = ratedStats.extend({ gamesPresent: z.number() });

export const playerSeasonLine = seasonTotals.extend(person.shape);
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

export const statsEndpoints = {
  player: {
    method: "GET",
    path: "/players/:id",
    summary: "A player, and their seasons that the caller may read, newest first",
    params: idParams,
    reply: person.extend({
      seasons: z.array(
        z.object({
          id: z.string(),
          name: z.string(),
          leagueId: z.string(),
          leagueName: z.string(),
          teamNames: z.array(z.string()),
        }),
      ),
    }),
  },
  playerStats: {
    method: "GET",
    path: "/players/:id/stats",
    summary: "A player's totals, standing award and games present in one season",
    params: idParams,
    query: z.object({ seasonId: id }),
    reply: z.object({ totals: seasonTotals, games: z.array(playerGameLine), awards: z.array(award) }),
  },
} satisfies EndpointTable;
