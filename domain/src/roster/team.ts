import * as z from "zod";
import { gender, person } from "../account/api";
import { registration } from "../season/api";

const teamPlayer = person.extend({
  jersey: z.number(),
  hasAccount: z.boolean(),
  /** Only of a listed player, and only for those who may edit them. */
  gender: gender.optional(),
});
export type TeamPlayer = z.output<typeof teamPlayer>;

const walkOnGame = z.object({
  id: z.string(),
  homeTeamName: z.string(),
  awayTeamName: z.string(),
  startsAt: z.string(),
});

const record = z.object({ userId: z.string(), displayName: z.string(), jersey: z.number() });

const walkOn = record.extend({
  game: walkOnGame,
  /** The players who were checked in for that game, and so are less likely to be this one. */
  presentIds: z.array(z.string()),
});
export type TeamWalkOn = z.output<typeof walkOn>;

const joinedRecord = record.extend({
  /** The game of a walk-on. A listed player has none. */
  game: walkOnGame.nullable(),
  sameAs: z.object({ userId: z.string(), displayName: z.string() }),
  /** The second came onto the roster by this join, and so leaves it if it is undone. */
  broughtOnRoster: z.boolean(),
});
export type JoinedRecord = z.output<typeof joinedRecord>;

const rosterRequest = z.object({ id: z.string(), displayName: z.string(), askedAt: z.string() });
export type RosterRequest = z.output<typeof rosterRequest>;

export const team = z.object({
  id: z.string(),
  name: z.string(),
  /** The smallest limit among the team's leagues. */
  rosterMax: z.number(),
  coaches: z.array(person),
  roster: z.array(teamPlayer),
  /** The seasons that the team plays in and the caller may read, newest first. */
  seasons: z.array(
    z.object({ id: z.string(), name: z.string(), leagueId: z.string(), leagueName: z.string() }),
  ),
  /** Whether the caller may add and edit listed players: a coach, or an admin of one of the team's leagues. */
  mayList: z.boolean(),
  /** These three hold only what the caller may name, join or undo. */
  formerPlayers: z.array(teamPlayer),
  walkOns: z.array(walkOn),
  joins: z.array(joinedRecord),
  /** These three are empty unless the caller coaches the team. */
  registrations: z.array(registration),
  requests: z.array(rosterRequest),
  linkCode: z.string().nullable(),
});
export type Team = z.output<typeof team>;

export const teamSummary = team.pick({ id: true, name: true }).extend({
  playerCount: z.number(),
  /** The caller's own, if they play for the team. */
  jersey: z.number().nullable(),
});
export type TeamSummary = z.output<typeof teamSummary>;
