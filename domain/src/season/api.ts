import * as z from "zod";
import { person } from "../account/api";
import type { EndpointTable } from "../api/endpoint";
import { clientMadeId, done, id, idField, idParams, typedText } from "../api/fields";
import { joinCodeField } from "../invite/codes";
import { category } from "./category";
import { seasonStage } from "./lifecycle";

export const season = z.object({
  id: z.string(),
  leagueId: z.string(),
  /** As they were when the season closed, and when it started. */
  leagueName: z.string(),
  leagueCategory: category,
  name: z.string(),
  status: seasonStage,
  startDate: z.string(),
  endDate: z.string().nullable(),
  closedAt: z.string().nullable(),
  pointsRules: z.object({ win: z.number(), draw: z.number(), loss: z.number() }),
});
export type Season = z.output<typeof season>;

/** A team in a season's table. One that has left keeps its results. */
export type SeasonTeam = { id: string; name: string; withdrawn: boolean };

const registrationStatus = z.enum(["pending", "approved", "rejected", "withdrawn"]);
export type RegistrationStatus = z.output<typeof registrationStatus>;

export const registration = z.object({
  id: z.string(),
  status: registrationStatus,
  teamId: z.string(),
  teamName: z.string(),
  playerCount: z.number(),
  requestedByName: z.string(),
  seasonId: z.string(),
  seasonName: z.string(),
  seasonStatus: seasonStage,
  leagueId: z.string(),
  leagueName: z.string(),
  hasFixture: z.boolean(),
  /** Its last coach has deleted their account, so it cannot be approved. */
  needsCoach: z.boolean(),
  decidedAt: z.string().nullable(),
});
export type Registration = z.output<typeof registration>;

const teams = z.array(z.object({ id: z.string(), name: z.string() }));

export const seasonEndpoints = {
  season: {
    method: "GET",
    path: "/seasons/:id",
    summary: "A season, its approved teams, and the former ones that keep their results",
    topics: ["league", "season", "registrations"],
    params: idParams,
    reply: season.extend({ teams, formerTeams: teams }),
  },
  addSeason: {
    method: "POST",
    path: "/leagues/:id/seasons",
    summary: "Add the next season, once the last is closed; its referees carry over",
    topics: ["league"],
    params: idParams,
    body: z.object({ id: clientMadeId, name: typedText("a season name").optional() }),
    reply: season,
  },
  moveSeason: {
    method: "PATCH",
    path: "/seasons/:id",
    summary: "Open registration, start or close; a blocked close is 409 with the unsettled games",
    topics: ["season"],
    params: idParams,
    body: z.object({ status: seasonStage }),
    reply: season,
  },
  registerTeam: {
    method: "POST",
    path: "/registrations",
    summary: "Ask for a team to join the league that has this code",
    topics: ["registrations", "invites"],
    body: z.object({ id: clientMadeId, joinCode: joinCodeField, teamId: idField("Choose a team.") }),
    reply: registration,
  },
  registrations: {
    method: "GET",
    path: "/registrations",
    summary: "A season's registrations",
    topics: ["registrations", "season", "roster"],
    query: z.object({ seasonId: id }),
    reply: z.object({ registrations: z.array(registration) }),
  },
  decideRegistration: {
    method: "PATCH",
    path: "/registrations/:id",
    summary: "Approve or reject as an admin, or withdraw as the coach",
    topics: ["registrations"],
    params: idParams,
    body: z.object({ status: registrationStatus }),
    reply: registration,
  },
  referees: {
    method: "GET",
    path: "/seasons/:id/referees",
    summary: "A season's referees, with the number of games that each has yet to finish",
    topics: ["referees", "schedule", "results"],
    params: idParams,
    reply: z.object({ referees: z.array(person.extend({ openGames: z.number() })) }),
  },
  removeReferee: {
    method: "DELETE",
    path: "/seasons/:id/referees/:userId",
    summary: "Remove a referee and unassign their games that have not started",
    topics: ["referees", "schedule"],
    params: z.object({ id, userId: id }),
    reply: done,
  },
} satisfies EndpointTable;
