import * as z from "zod";
import { seasonStage } from "../season/lifecycle";
import { ratedStats } from "./rating";
import { playType } from "./play-types";
import { gameState } from "./states";

export const play = z.object({
  id: z.string(),
  clientId: z.string(),
  seq: z.number(),
  type: playType,
  teamId: z.string(),
  playerIds: z.array(z.string()),
  points: z.number(),
  undone: z.boolean(),
  createdBy: z.string(),
  /** The time of the tap. */
  createdAt: z.string(),
});
export type Play = z.output<typeof play>;

const teamMember = z.object({
  userId: z.string(),
  teamId: z.string(),
  displayName: z.string(),
  jersey: z.number(),
});

const attendee = teamMember.extend({
  present: z.boolean(),
  /** Named in a check-in or a play, and so on the game's roster whatever becomes of the team's. */
  named: z.boolean(),
});
export type Attendee = z.output<typeof attendee>;

const squadMember = teamMember.extend({ active: z.boolean(), joinedAt: z.string() });
export type SquadMember = z.output<typeof squadMember>;

export const gameSummary = z.object({
  id: z.string(),
  leagueId: z.string(),
  leagueName: z.string(),
  seasonId: z.string(),
  seasonNumber: z.number(),
  matchDayId: z.string(),
  matchDayNumber: z.number(),
  state: gameState,
  version: z.number(),
  homeTeamId: z.string(),
  homeTeamName: z.string(),
  homeScore: z.number(),
  awayTeamId: z.string(),
  awayTeamName: z.string(),
  awayScore: z.number(),
  startsAt: z.string(),
  startedAt: z.string().nullable(),
  field: z.string(),
  refereeId: z.string().nullable(),
  refereeName: z.string().nullable(),
});
export type GameSummary = z.output<typeof gameSummary>;

export const sheet = gameSummary.extend({
  seasonStatus: seasonStage,
  minPlayers: z.number(),
  forfeitWinnerId: z.string().nullable(),
  plays: z.array(play),
  /** The game's roster, one entry a player. Before Start, the teams' present rosters. */
  attendance: z.array(attendee),
  /** Everyone who is or was on either team, since an offline phone may name any of them. */
  squads: z.array(squadMember),
  stats: z.array(ratedStats.extend({ userId: z.string() })),
});
export type Sheet = z.output<typeof sheet>;

export type Side = { teamId: string; name: string; score: number; side: "home" | "away" };

export const sidesOf = (game: GameSummary): [Side, Side] => [
  { side: "home", teamId: game.homeTeamId, name: game.homeTeamName, score: game.homeScore },
  { side: "away", teamId: game.awayTeamId, name: game.awayTeamName, score: game.awayScore },
];

export const fixtureTitle = (game: Pick<GameSummary, "homeTeamName" | "awayTeamName">): string =>
  `${game.homeTeamName} v ${game.awayTeamName}`;

export const scoreLine = (game: GameSummary): string =>
  `${game.homeTeamName} ${game.homeScore}–${game.awayScore} ${game.awayTeamName}`;
