import * as z from "zod";
import { ACTION_KINDS } from "./actions";
import { playType } from "./play-types";

const mark = z.object({
  userId: z.string(),
  teamId: z.string(),
  present: z.boolean(),
  jersey: z.number().optional(),
  walkOn: z.boolean().optional(),
  displayName: z.string().optional(),
});

const fieldsOfAnyKind = z.object({
  marks: z.array(mark),
  teamIds: z.array(z.string()),
  note: z.string(),
  type: playType,
  teamId: z.string(),
  playerIds: z.array(z.string()),
  secondPlayerId: z.string().nullable(),
  before: z.string(),
  playClientId: z.string(),
  winnerTeamId: z.string(),
  reason: z.string(),
});

/** An accepted action, with the fields of its kind. Version 0.1.0 kept only plays whole; its others are "unknown". */
export const historyEntry = fieldsOfAnyKind.partial().extend({
  kind: z.enum([...ACTION_KINDS, "unknown"]),
  clientId: z.string(),
  /** Empty, with no name, for what the server did by itself. */
  userId: z.string(),
  userName: z.string().nullable(),
  version: z.number(),
  at: z.string().nullable(),
  receivedAt: z.string().nullable(),
});
export type HistoryEntry = z.output<typeof historyEntry>;
