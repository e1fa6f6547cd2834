import * as z from "zod";

export const gameState = z.enum(["scheduled", "live", "submitted", "final", "forfeit", "cancelled"]);
export type GameState = z.output<typeof gameState>;

export const UNSETTLED_STATES: readonly GameState[] = ["scheduled", "live", "submitted"];

export const RECORDABLE_STATES: readonly GameState[] = ["scheduled", "live"];

export const isRecordable = (state: GameState): boolean => RECORDABLE_STATES.includes(state);

export const isSettled = (state: GameState): boolean => !UNSETTLED_STATES.includes(state);

export const HOUR_MS = 3_600_000;
export const START_WINDOW_MS = 2 * HOUR_MS;
export const REMINDER_LEAD_MS = 2 * HOUR_MS;
export const AUTO_FINAL_MS = 24 * HOUR_MS;
