import * as z from "zod";
import { seasonStage } from "../season/lifecycle";
import { ratedStats } from "./rating";
import { playType } from "./play-types";
import { gameState } from "./states";

export const play = z.object({
  id: z.string(),
  clientId: z.string(),
  /** The order of arrival, which is not always game order. */
  seq: z.number(),
  type: playType,
  teamId: z.string(),
  playerIds: z.array(z.string()),
  /** Only while the first player is unknown. Read both through `playersOf`. */
  secondPlayerId: z.string().optional(),
  /** The two ids as they were sent, where either has since been joined to another player. */
  recordedAs: z.array(z.string().nullable()).optional(),
  /** The play that this one was put in ahead of. */
  before: z.string().optional(),
  points: z.number(),
  undone: z.boolean(),
  createdBy: z.string(),
  /** The time of the tap. */
  createdAt: z.string(),
});
export type Play = z.output<typeof play>;

const shirt = z.object({ userId: z.string(), teamId: z.string(), jersey: z.number() });

const checkIn = shirt.extend({
  present: z.boolean(),
  /** Named in a check-in or a play, and so on the game's roster whatever becomes of the team's. */
  named: z.boolean(),
  /** When `present` and `jersey` were last set. Of two devices' marks, the later tap wins. */
  markedAt: z.string().optional(),
  numberedAt: z.string().optional(),
  walkOn: z.boolean().optional(),
});
export type CheckIn = z.output<typeof checkIn>;

const attendee = checkIn.extend({
  displayName: z.string(),
  /** What was recorded under each id, where another has been joined to this player. It lets a join be undone. */
  records: z.array(checkIn).optional(),
});
export type Attendee = z.output<typeof attendee>;

const squadMember = shirt.extend({
  displayName: z.string(),
  active: z.boolean(),
  joinedAt: z.string(),
  pastSpells: z.array(z.object({ joinedAt: z.string(), leftAt: z.string() })).optional(),
});
export type SquadMember = z.output<typeof squadMember>;

const alias = z.object({ userId: z.string(), sameAs: z.string(), since: z.string() });
export type Alias = z.output<typeof alias>;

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
  /** Stands for every change so far, so two sheets of one version differ in it. */
  lastChangeId: z.string(),
  /** Stands for what changes with no new version: names, rosters, joined players and the season's settings. */
  rosterStamp: z.string(),
  resets: z.number(),
  /** The teams that the referee reported as not having come. */
  noShowTeamIds: z.array(z.string()),
  /** Ids that an offline phone may still name, and the players that they now count for. */
  aliases: z.array(alias),
  /** In game order. */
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

export const unnamedWalkOn = (jersey: number): string => `#${jersey}`;

/** "#7 Ana Díaz", or "#23" for a walk-on with no name. */
export const shirtAndName = ({ jersey, displayName }: Pick<Attendee, "jersey" | "displayName">): string =>
  displayName === unnamedWalkOn(jersey) ? displayName : `#${jersey} ${displayName}`;

/** The same for two copies of a sheet only if nothing in them differs. */
export const stampOf = ({
  version,
  lastChangeId,
  rosterStamp,
}: Pick<Sheet, "version" | "lastChangeId" | "rosterStamp">): string =>
  `${version}.${lastChangeId}.${rosterStamp}`;
