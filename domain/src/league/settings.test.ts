import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeSettings, SETTING_NAMES } from "./settings";

const settings = fc.record({
  name: fc.constantFrom("Valley", "Hill", "Dale"),
  category: fc.constantFrom("men", "mixed"),
  rosterMax: fc.constantFrom(12, 20),
  minPlayers: fc.constantFrom(4, 5),
  gameMinutes: fc.constantFrom(40, 60),
  pointsRules: fc.constantFrom(...[2, 3, 4].map((win) => ({ win, draw: 1, loss: 0 }))),
});

test("two edits of the same settings both stand, or the second is refused beside a field that both changed", () => {
  const keepsBoth = fc.property(settings, settings, settings, (seen, theirs, mine) => {
    const clash = SETTING_NAMES.find((name) => new Set([seen[name], theirs[name], mine[name]]).size === 3);
    const merge = () => mergeSettings(theirs, mine, seen);
    if (clash) {
      expect(merge).toThrow(expect.objectContaining({ details: { field: expect.stringContaining(clash) } }));
      return;
    }
    for (const name of SETTING_NAMES)
      expect(merge()[name]).toEqual(
        [mine[name], theirs[name]].find((value) => value !== seen[name]) ?? seen[name],
      );
    expect(mergeSettings(merge(), mine, seen)).toEqual(merge());
  });
  fc.assert(keepsBoth, { seed: 20_270_107, numRuns: 300 });
});
