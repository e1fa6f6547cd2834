import { readFileSync } from "node:fs";
import { build } from "esbuild";
import { expect, test } from "vitest";

const SCHEDULES = 500;

/** The simulation and the app's real queue, bundled, with one passage of the source replaced if asked. */
async function simulationWith(file, safeguard, replacement) {
  let removed = 0;
  const removeSafeguard = ({ path }) => ({
    loader: "ts",
    contents: readFileSync(path, "utf8").replace(
      safeguard,
      (...match) => ((removed += 1), match[0].replace(safeguard, replacement)),
    ),
  });
  const { outputFiles } = await build({
    entryPoints: ["mobile/src/testing/simulation/run-schedule.ts"],
    bundle: true,
    write: false,
    format: "iife",
    globalName: "simulation",
    plugins: file
      ? [
          {
            name: "remove-safeguard",
            setup: ({ onLoad }) => onLoad({ filter: new RegExp(`${file}\\.ts$`) }, removeSafeguard),
          },
        ]
      : [],
  });
  expect(removed, "the safeguard is where this test expects it").toBe(file ? 1 : 0);
  return new Function(`${outputFiles[0].text}; return simulation;`)();
}

test(`${SCHEDULES} fault schedules lose, double, reorder and merge unseen nothing`, async () => {
  const { taps, failure } = await (await simulationWith()).runSchedules(SCHEDULES);
  expect(failure).toBeUndefined();
  expect(taps).toBeGreaterThan(10 * SCHEDULES);
});

test.each([
  [
    "leaving the sheet alone while actions are pending",
    "play-queue",
    /if \(!isIdle\(sheet\.id\)\) return hear.*/,
    "",
  ],
  ["never going back a version", "play-queue", /if \(sheet\.version < \(storage.*/, ""],
  [
    "ignoring a review that no longer stands",
    "play-queue",
    /isStillHead\(storage, conflict\.head\) &&\s+reviewItemsOf/,
    "reviewItemsOf",
  ],
  ["asking about every pending play", "play-queue", /=> choices\[clientId\]\)/, "=> true)"],
  [
    "discarding a play's undos and credits with it",
    "play-queue",
    /"playClientId" in action && choices/,
    "false && choices",
  ],
  ["discarding newest first", "play-queue", /\[\.\.\.actions\]\.reverse\(\)/, "actions"],
  ["discarding only what was shown", "play-queue", /isUnchanged && /, ""],
  ["not applying an acknowledgement twice", "send-next", /if \(sheet\.version < receipt\.version\)/, ""],
  [
    "changeQueue the sheet before deleting the action",
    "send-next",
    /(if \(sheet\.version < receipt.*)\n(.*removeAction.*)/,
    "$2\n$1",
  ],
  [
    "ignoring a late reply",
    "send-next",
    /if \(isStillHead\(sender\.storage, head\)\) acknowledge/,
    "acknowledge",
  ],
  [
    "ignoring a late conflict reload",
    "send-next",
    /if \(!isStillHead\(storage, head\)\) return undefined;/,
    "",
  ],
  ["reviewing a conflict", "send-next", /if \(playChanges.*/, ""],
  ["sending in tap order", "queue-storage", /String\(lastPlace \+ 1\)/, '"1"'],
  ["skipping a pending play that the sheet already has", "apply-action", /if \(sheet\.plays\.some.*/, ""],
])("without %s, the simulation fails", async (_, file, safeguard, replacement) => {
  const { failure } = await (await simulationWith(file, safeguard, replacement)).runSchedules(4 * SCHEDULES);
  expect(failure).toMatch(/^Seed \d+: (an?|the) /);
});
