import * as z from "zod";
import { person } from "../account/api";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, created, done, id, idParams, typedText, wholeNumber } from "../api/fields";
import { gameSummary } from "../game/sheet";
import { registration } from "../season/api";
import { playerSeasonLine } from "../stats/api";
import { HIGHEST_JERSEY } from "./jerseys";

const teamName = typedText("a team name");
const rosterParams = z.object({ id, userId: id });

const team = z.object({
  id: z.string(),
  name: z.string(),
  /** The smallest limit among the team's leagues. */
  rosterMax: z.number(),
  coaches: z.array(person),
  roster: z.array(person.extend({ jersey: z.number() })),
  /** The seasons that the team plays in and the caller may read, newest first. */
  seasons: z.array(
    z.object({ id: z.string(), name: z.string(), leagueId: z.string(), leagueName: z.string() }),
  ),
  /** Empty unless the caller coaches the team. */
  registrations: z.array(registration),
});
export type Team = z.output<typeof team>;

export const teamSummary = team.pick({ id: true, name: true }).extend({
  playerCount: z.number(),
  /** The caller's own, if they play for the team. */
  jersey: z.number().nullable(),
});
export type TeamSummary = z.output<typeof teamSummary>;

export const rosterEndpoints = {
  createTeam: {
    method: "POST",
    path: "/teams",
    summary: "Create a team, coached by the caller",
    body: z.object({ id: clientMadeId, name: teamName }),
    reply: created,
  },
  team: {
    method: "GET",
    path: "/teams/:id",
    summary: "A team and its roster",
    params: idParams,
    reply: team,
  },
  renameTeam: {
    method: "PATCH",
    path: "/teams/:id",
    summary: "Rename a team",
    params: idParams,
    body: z.object({ name: teamName }),
    reply: done,
  },
  teamSeason: {
    method: "GET",
    path: "/teams/:id/seasons/:seasonId",
    summary: "A team's games in one season, and its players' totals from the final ones",
    params: z.object({ id, seasonId: id }),
    reply: z.object({ games: z.array(gameSummary), players: z.array(playerSeasonLine) }),
  },
  joinOwnRoster: {
    method: "POST",
    path: "/teams/:id/roster",
    summary: "Put the calling coach on the roster as a player",
    params: idParams,
    reply: done,
  },
  setJersey: {
    method: "PATCH",
    path: "/teams/:id/roster/:userId",
    summary: "Change a player's jersey",
    params: rosterParams,
    body: z.object({ jersey: wholeNumber("A jersey", 0, HIGHEST_JERSEY) }),
    reply: done,
  },
  dropPlayer: {
    method: "DELETE",
    path: "/teams/:id/roster/:userId",
    summary: "Take a player off the roster; their stats stay",
    params: rosterParams,
    reply: done,
  },
  addCoach: {
    method: "POST",
    path: "/teams/:id/coaches",
    summary: "Make one of the team's players a coach",
    params: idParams,
    body: z.object({ userId: id }),
    reply: done,
  },
} satisfies EndpointTable;
