import { readFileSync } from "node:fs";
import { build } from "esbuild";
import { expect, test } from "vitest";

const SCHEDULES = 500;

/** The passage, however its lines are broken. */
const patternOf = (passage) => new RegExp(passage.replace(/[^\w ]/g, "\\$&").replaceAll(" ", "\\s*"));

/** The simulation and the app's real queue, bundled, with one passage of the source replaced if asked. */
async function simulationWith(file, safeguard, replacement) {
  let removed = 0;
  const removeSafeguard = ({ path }) => ({
    loader: "ts",
    contents: readFileSync(path, "utf8").replace(patternOf(safeguard), () => ((removed += 1), replacement)),
  });
  const setup = ({ onLoad }) => onLoad({ filter: new RegExp(`/${file}\\.ts$`) }, removeSafeguard);
  const { outputFiles } = await build({
    entryPoints: ["mobile/src/testing/simulation/run-schedule.ts"],
    bundle: true,
    write: false,
    format: "iife",
    globalName: "simulation",
    plugins: file ? [{ name: "remove-safeguard", setup }] : [],
  });
  expect(removed, "the safeguard is where this test expects it").toBe(file ? 1 : 0);
  return new Function(`${outputFiles[0].text}; return simulation;`)();
}

test(`${SCHEDULES} fault schedules lose, double, reorder and merge unseen nothing`, async () => {
  const { failure, taps, ...rarer } = await (await simulationWith()).runSchedules(SCHEDULES);
  expect(failure).toBeUndefined();
  expect(taps).toBeGreaterThan(10 * SCHEDULES);
  expect(Math.min(rarer.reviews, rarer.restores, rarer.deliveredAgain)).toBeGreaterThan(SCHEDULES / 2);
});

// Where a fault shows only once in a few thousand schedules, the last column starts the search near one.
// prettier-ignore
test.each([
  ["counting a tap only once it is on disk", "game-storage", "apply(gameId, step, true)", "apply(gameId, step, false)"],
  ["repeating a step that another tab got ahead of", "game-storage", "return apply(gameId, step, mustLast);", ""],
  ["a new revision for each write", "game-storage", "game && newId()", 'game && "same"'],
  ["reading what other tabs wrote before sending", "delivery", "await storage.refresh(gameId);", "await 0;"],
  ["tap times that never go backwards", "taps", "lastAt > now ? lastAt : now", "now"],
  ["naming the change last seen", "batches", "after: sheet.lastChangeId,", ""],
  ["believing more than a version number", "stored-game", "&& a?.lastChangeId === b?.lastChangeId", ""],
  ["ignoring a receipt for another sheet", "batches", "|| !isSameChange(sheet, receipt)", ""],
  ["ignoring a late refusal", "batches", "isStillAsked(game, asked) && refusal", "refusal", 2150],
  ["ignoring a late reload", "delivery", "|| hasMovedOn(asked, game)", ""],
  ["trying a failed reload again", "delivery", ".catch(keepDoubt(gameId))", "", 2400],
  ["trying again when the game changes", "delivery", "weighNews(game);", ""],
  ["keeping live events off a sheet with pending actions", "delivery", "game?.pending.length === 0 &&", "game &&"],
  ["leaving the sheet alone while actions rest on it", "assignments", "isOnlyASheet(game) && !hasMovedOn", "!hasMovedOn"],
  ["checking the games that are no longer to be stored", "assignments", "|| !isSameChange(games.find(isIt), latest)", ""],
  ["the second copy", "batches", "[...sentOf(game), ...accepted]", "[]"],
  ["delivering again what the history lacks", "second-copy", "const lost = sentOf(game)", "const lost = []"],
  ["making lost corrections again", "second-copy", "...corrections,", ""],
  ["reviewing a conflict", "reconcile", "return needsReview ?", "return wasReset ?"],
  ["reviewing a reset", "reconcile", "= wasReset ||", "="],
  ["holding a queue whose teams were changed", "rebase", "hasSameTeams || isOnlyCheckIn", "true"],
  ["ignoring a review of a queue that has grown", "settle-review", "&& idsOf(review.game.pending) === idsOf(game.pending)", ""],
  ["asking for every choice", "settle-review", "|| review.items.some(isUndecided)", ""],
  ["discarding a play's corrections with it", "settle-review", "return keepsMine(item) ?", 'return keepsMine(item) || action.kind !== "play" ?'],
  ["discarding only what was shown", "holds", "|| idsOf(game.pending) !== idsOf(shown)", ""],
  ["the later check-in winning", "check-in", 'at >= (record.markedAt ?? "") && presence', "presence"],
])("without %s, the simulation fails", async (_, file, safeguard, replacement, firstSeed = 1) => {
  const simulation = await simulationWith(file, safeguard, replacement);
  const { failure } = await simulation.runSchedules(6 * SCHEDULES, firstSeed);
  expect(failure).toMatch(/^Seed \d+: (an?|the) /);
});
