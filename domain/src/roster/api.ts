import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, created, done, id, idParams, typedText, wholeNumber } from "../api/fields";
import { gameSummary } from "../game/sheet";
import { playerSeasonLine } from "../stats/api";
import { HIGHEST_JERSEY } from "./jerseys";
import { linkEndpoints } from "./link-api";
import { playerEndpoints } from "./player-api";
import { team } from "./team";

export { teamSummary } from "./team";

const teamName = typedText("a team name");
const rosterParams = z.object({ id, userId: id });

export const rosterEndpoints = {
  createTeam: {
    method: "POST",
    path: "/teams",
    summary: "Create a team, coached by the caller",
    topics: ["roster"],
    body: z.object({ id: clientMadeId, name: teamName }),
    reply: created,
  },
  team: {
    method: "GET",
    path: "/teams/:id",
    summary: "A team and its roster",
    topics: ["roster", "registrations", "season", "league"],
    params: idParams,
    reply: team,
  },
  renameTeam: {
    method: "PATCH",
    path: "/teams/:id",
    summary: "Rename a team",
    topics: ["roster", "registrations"],
    params: idParams,
    body: z.object({ name: teamName }),
    reply: done,
  },
  teamSeason: {
    method: "GET",
    path: "/teams/:id/seasons/:seasonId",
    summary: "A team's games in one season, and its players' totals from the final ones",
    topics: ["schedule", "results", "registrations", "roster"],
    params: z.object({ id, seasonId: id }),
    reply: z.object({ games: z.array(gameSummary), players: z.array(playerSeasonLine) }),
  },
  joinOwnRoster: {
    method: "POST",
    path: "/teams/:id/roster",
    summary: "Put the calling coach on the roster as a player",
    topics: ["roster"],
    params: idParams,
    reply: done,
  },
  setJersey: {
    method: "PATCH",
    path: "/teams/:id/roster/:userId",
    summary: "Change a player's jersey",
    topics: ["roster"],
    params: rosterParams,
    body: z.object({ jersey: wholeNumber("A jersey", 0, HIGHEST_JERSEY) }),
    reply: done,
  },
  dropPlayer: {
    method: "DELETE",
    path: "/teams/:id/roster/:userId",
    summary: "Take a player off the roster, or leave it; their stats stay, and a coach stays a coach",
    topics: ["roster"],
    params: rosterParams,
    reply: done,
  },
  addCoach: {
    method: "POST",
    path: "/teams/:id/coaches",
    summary: "Make one of the team's players a coach",
    topics: ["roster"],
    params: idParams,
    body: z.object({ userId: id }),
    reply: done,
  },
  removeCoach: {
    method: "DELETE",
    path: "/teams/:id/coaches/:userId",
    summary: "End someone's coaching of the team, unless they are its last coach; a player stays a player",
    topics: ["roster", "invites"],
    params: rosterParams,
    reply: done,
  },
  deleteTeam: {
    method: "DELETE",
    path: "/teams/:id",
    summary: "Delete a team that never asked to join a league",
    topics: ["roster"],
    params: idParams,
    reply: done,
  },
  ...playerEndpoints,
  ...linkEndpoints,
} satisfies EndpointTable;
