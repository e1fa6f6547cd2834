import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { idParams } from "../api/fields";
import { ACTION_FIELDS, anyAction, GAME_LIMITS, sheetSeen, type ActionKind } from "./actions";
import { historyEntry } from "./history";
import { gameSummary, play, sheet } from "./sheet";

const changeMade = z.object({ version: z.number(), lastChangeId: z.string() });

const receipt = changeMade.extend({ play: play.optional() });
export type Receipt = z.output<typeof receipt>;

const batchReceipt = changeMade.extend({
  accepted: z.number(),
  refusal: z.object({ status: z.number(), code: z.string(), message: z.string() }).optional(),
});
export type BatchReceipt = z.output<typeof batchReceipt>;

const action = <Kind extends ActionKind>(kind: Kind, summary: string, segment: string = kind) => ({
  method: "POST" as const,
  path: `/games/:id/${segment}`,
  summary,
  topics: ["schedule", "results", "awards"] as const,
  params: idParams,
  body: sheetSeen.extend(ACTION_FIELDS[kind].shape as (typeof ACTION_FIELDS)[Kind]["shape"]),
  reply: receipt,
});

export const actionEndpoints = {
  attendance: action("attendance", "Mark players present or absent, set their numbers, or add walk-ons"),
  "no-show": action("no-show", "Tell the admins that a team did not come"),
  start: action("start", "Start a game"),
  play: action("play", "Record a play", "plays"),
  credit: action("credit", "Correct a play's players, type or team"),
  undo: action("undo", "Strike a play out"),
  submit: action("submit", "Hand in the sheet"),
  recall: action("recall", "Take a submitted sheet back"),
  confirm: action("confirm", "Make a submitted game final"),
  forfeit: action("forfeit", "Give a game to one team, 1-0"),
  cancel: action("cancel", "Cancel a game"),
  reopen: action("reopen", "Reopen a game to correct it"),
  reset: action("reset", "Make a live game scheduled again, with no plays or check-in"),
} satisfies EndpointTable;

export const gameEndpoints = {
  game: {
    method: "GET",
    path: "/games/:id",
    summary: "A game's sheet",
    topics: ["roster", "season", "league"],
    params: idParams,
    reply: sheet,
  },
  gameActions: {
    method: "POST",
    path: "/games/:id/actions",
    summary: "Several actions in one transaction, up to the first that is refused",
    topics: [],
    params: idParams,
    body: sheetSeen.extend({
      actions: z
        .array(anyAction)
        .min(1, "Send at least one action.")
        .max(GAME_LIMITS.actionsPerBatch, `Send at most ${GAME_LIMITS.actionsPerBatch} actions at a time.`),
    }),
    reply: batchReceipt,
  },
  gameHistory: {
    method: "GET",
    path: "/games/:id/history",
    summary: "Every accepted action, oldest first, for the game's referee and the admins",
    topics: ["results"],
    params: idParams,
    reply: z.object({ actions: z.array(historyEntry) }),
  },
  gameReceipts: {
    method: "GET",
    path: "/games/:id/receipts",
    summary: "A game's sheet with the clientIds of the caller's own actions in it, read at one moment",
    params: idParams,
    query: z.object({
      unless: z
        .string()
        .max(200)
        .optional()
        .describe("version.lastChangeId.rosterStamp of a sheet that need not be sent again"),
    }),
    reply: z.object({ changed: z.object({ sheet, clientIds: z.array(z.string()) }).optional() }),
  },
  assignedGames: {
    method: "GET",
    path: "/assignments",
    summary: "The caller's games to referee in unclosed seasons, and the sheets of the next ones",
    topics: ["schedule", "season", "league", "referees"],
    query: z.object({ sheets: z.literal("none").optional() }),
    reply: z.object({ games: z.array(gameSummary), sheets: z.array(sheet) }),
  },
  assignedStamps: {
    method: "GET",
    path: "/assignments/stamps",
    summary: "How the caller's next and latest games stand, so that a phone fetches only what has changed",
    topics: ["schedule", "roster", "season", "league", "referees"],
    reply: z.object({
      /** The games worth storing, soonest first. A stored sheet is current while it agrees in all of these. */
      toStore: z.array(sheet.pick({ id: true, version: true, lastChangeId: true, rosterStamp: true })),
      /** The latest games that are over, of which a phone may hold the second copy. */
      played: z.array(sheet.pick({ id: true, version: true, lastChangeId: true })),
    }),
  },
  assignedSheets: {
    method: "GET",
    path: "/assignments/sheets",
    summary: "The sheets of some of the caller's next games",
    query: z.object({ ids: z.string().max(4000).describe("The games' ids, with commas between") }),
    reply: z.object({ sheets: z.array(sheet) }),
  },
  ...actionEndpoints,
} satisfies EndpointTable;
