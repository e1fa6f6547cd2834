import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { idParams } from "../api/fields";
import { ACTION_BODIES, type ActionKind } from "./actions";
import { gameSummary, play, sheet, type GameSummary } from "./sheet";

const receipt = z.object({ version: z.number(), play: play.optional() });
export type Receipt = z.output<typeof receipt>;

const action = <Kind extends ActionKind>(kind: Kind, summary: string, segment: string = kind) => ({
  method: "POST" as const,
  path: `/games/:id/${segment}`,
  summary,
  params: idParams,
  body: ACTION_BODIES[kind],
  reply: receipt,
});

export const actionEndpoints = {
  attendance: action("attendance", "Mark players present or absent"),
  start: action("start", "Start a game"),
  play: action("play", "Record a play", "plays"),
  credit: action("credit", "Set the players of a play"),
  undo: action("undo", "Strike a play out"),
  submit: action("submit", "Hand in the sheet"),
  confirm: action("confirm", "Make a submitted game final"),
  forfeit: action("forfeit", "Give a game to one team, 1-0"),
  cancel: action("cancel", "Cancel a game"),
  reopen: action("reopen", "Reopen a game to correct it"),
} satisfies EndpointTable;

export const gameEndpoints = {
  game: { method: "GET", path: "/games/:id", summary: "A game's sheet", params: idParams, reply: sheet },
  assignedGames: {
    method: "GET",
    path: "/assignments",
    summary:
      "The caller's games to referee in unclosed seasons, and the sheets of the next ones to store offline",
    reply: z.object({ games: z.array(gameSummary), sheets: z.array(sheet) }),
  },
  ...actionEndpoints,
} satisfies EndpointTable;

/** What viewers are told of each change of a game. */
export type GameEvent = { gameId: string } & Pick<
  GameSummary,
  "version" | "state" | "homeScore" | "awayScore"
>;
