import { applyBatch } from "..";
import { ADMIN, KICKOFF, madeUpGame } from "./made-up-game";

export const minute = (count) => new Date(Date.parse(KICKOFF) + count * 60_000).toISOString();

/** The next sheet, or the refusal. The action's clientId is "c" and the version that it was tapped on. */
export function attempt(sheet, intent, actor = ADMIN) {
  const actions = [{ clientId: `c${sheet.version}`, at: KICKOFF, ...intent }];
  const result = applyBatch(sheet, { version: sheet.version, actions }, { actor, now: minute(100_000) });
  return result.refusal ?? result.sheet;
}

export const after = (sheet, ...intents) =>
  intents.reduce((current, intent) => {
    const next = attempt(current, intent);
    if (next instanceof Error) throw next;
    return next;
  }, sheet);

export const markAll = (sheet) => ({
  kind: "attendance",
  marks: sheet.attendance.map(({ userId, teamId }) => ({ userId, teamId, present: true })),
});

export const play = (type, teamId, ...jerseys) => ({
  kind: "play",
  type,
  teamId,
  playerIds: jerseys.map((jersey) => `${teamId}-${jersey}`),
});

/** Everyone is checked in and the game has started, at version 2. */
export const live = after(madeUpGame(), markAll(madeUpGame()), { kind: "start" });
