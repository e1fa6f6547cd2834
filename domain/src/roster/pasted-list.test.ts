import fc from "fast-check";
import { expect, test } from "vitest";
import { byNearestName } from "./nearest-name";
import { refuseNewPlayers, withJerseys } from "./new-players";
import { readPastedList } from "./pasted-list";

function read(text) {
  const { players, problems } = readPastedList(text, "Night Owls");
  expect(problems).toEqual([]);
  return players.map(({ jersey, displayName, gender }) => [jersey, displayName, gender]);
}

test.each([
  ["7 Ana Díaz", null],
  ["#7 Ana Díaz", null],
  ["# 7 Ana Díaz", null],
  ["Ana Díaz 7", null],
  ["Ana Díaz (7)", null],
  ["Ana Díaz: 7", null],
  ["7 - Ana Díaz", null],
  ["7. Ana Díaz", null],
  ["7-Ana Díaz", null],
  ["• Ana Díaz, no. 7", null],
  ["\ufeff  ７\u00a0Ana   Di\u0301az \r\n", null],
  ["07, Ana Díaz, F", "women"],
  ["Ana Díaz;7;women", "women"],
  ["7.0\tAna\tDíaz\tFemale\tana@example.com\t\t", "women"],
  ['"7","Ana Díaz","W"', "women"],
  ["| 7 | Ana Díaz | Women's |", "women"],
  ["Ana Díaz #7 (f)", "women"],
  ["7 Ana Díaz F", "women"],
  ["Ana Díaz 7 X", "other"],
])("%j is Ana Díaz, #7", (line, gender) => {
  expect(read(line)).toEqual([[7, "Ana Díaz", gender]]);
});

test.each([
  "Ana M",
  "Ana Díaz M.",
  "Malcolm X",
  "Lee Ka Man",
  "Jo O'Neil-Ray",
  'Ed "Wheels" Holt',
  "李明",
  "No Min",
])("%s keeps every word of the name", (name) =>
  expect(read(`00 ${name}\n${name}`)).toEqual([
    [0, name, null],
    [null, name, null],
  ]),
);

test.each([
  "Night owls\n7 Ana Díaz\n8 Bo Li",
  "Spring roster 2027\n\n\n7 Ana Díaz\n\n8 Bo Li\nTotal: 2",
  "Sunday crew\n\n7 Ana Díaz\n8 Bo Li",
  "Sunday crew\nNo Name\n7 Ana Díaz\n8 Bo Li",
  "1. Ana Díaz 7\n2) Bo Li 8",
  "sep=;\rName;Jersey;Age\rAna Díaz;7;31\rName;Jersey;Age\rBo Li;8;\r;;",
  "#\tLast name\tFirst name\tPosition\tJersey #\n1\tDíaz\tAna\tQB\t7\n2\tLi\tBo\tWR\t8",
])("what is around the players is left out of %j", (text) => {
  expect(read(text)).toEqual([
    [7, "Ana Díaz", null],
    [8, "Bo Li", null],
  ]);
});

test("a surname is no title", () => {
  expect(read("Pia List 7\nBo Li 8")).toHaveLength(2);
});

test("a first player with no number is no title, and a heading gives its rows a category", () => {
  expect(read("Ana Díaz\n8 Bo Li\nWomen:\n9 Cy Dee\n10 Di Eze, M")).toEqual([
    [null, "Ana Díaz", null],
    [8, "Bo Li", null],
    [9, "Cy Dee", "women"],
    [10, "Di Eze", "men"],
  ]);
});

test.each([
  ["100 Bo Li", "from 0 to 99"],
  ["-8 Bo Li", "from 0 to 99"],
  ["8.5 Bo Li", "from 0 to 99"],
  ["8", "Enter a name"],
  ["8 Bo Li 9", "8 and 9"],
  ["8 Bo Li 9 Cy Dee", "one player on a line"],
  ["8E+00,Bo Li", "one player on a line"],
  ["#REF!,Bo Li,M", "one player on a line"],
  ['8,"Bo Li', "one player on a line"],
  ["Bo Li, Cy Dee", "“Cy Dee”"],
  ["8 former  PLAYER", "erased names"],
  [`8 ${"o".repeat(81)}`, "at most 80"],
])("%j is refused by its row", (line, cause) => {
  const { problems } = readPastedList(`7 Ana Díaz\n\n${line}`);
  expect(problems).toEqual([expect.stringMatching(/^Row 3 \(.+\): /)]);
  expect(problems[0]).toContain(cause);
});

test("any mix of layouts reads as the players that were written", () => {
  const player = fc.tuple(
    fc.nat(99),
    fc.constantFrom("Ana Díaz", "Jean-Luc D'Arcy", "Mary Ann van Dyke", "Øyvind Ås", "Bo Li Jr."),
    fc.constantFrom(["men", "M"], ["women", "f"], ["women", "WOMEN"], ["other", "x"]),
    fc.constantFrom("\t", ";", ", ", " | "),
    fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
  );
  const property = fc.property(fc.array(player), fc.constantFrom("\n", "\r\n", "\n\n"), (rows, newline) => {
    const lines = rows.map(([jersey, name, [, word], gap, order]) =>
      order.map((at) => [jersey, name, word][at]).join(gap),
    );
    expect(read(lines.join(newline))).toEqual(rows.map(([jersey, name, [gender]]) => [jersey, name, gender]));
  });
  fc.assert(property, { seed: 10 });
});

test("rows with no jersey take the lowest that neither the roster nor a later row has", () => {
  const { players } = readPastedList("Ana\nBo\n1 Cy");
  expect(withJerseys(players, [{ jersey: 2 }]).map(({ jersey }) => jersey)).toEqual([0, 3, 1]);
});

test("repeated and taken jerseys, and rows with no place, are named", () => {
  const { players } = readPastedList("7 Ana\n07 Bo\n00 Cy\nDi");
  const refusals = refuseNewPlayers(players, { roster: [{ displayName: "Zed", jersey: 0 }], rosterMax: 3 });
  expect(refusals.map(({ message }) => message)).toEqual([
    "The roster has 2 free places of 3, so there is no place for row 3 (Cy) to row 4 (Di).",
    "#7 is repeated, in row 1 (Ana) and row 2 (Bo).",
    "#0 is taken by Zed, so row 3 (Cy) cannot have it.",
  ]);
});

test.each(["ANA DIAZ", "Díaz, Ana", "Ana D.", "Anna Dias"])("the name nearest to %s comes first", (name) => {
  const players = ["Dana Ruiz", "Ana Brandt", "Ana Díaz", "Diego Díaz"].map((displayName) => ({
    displayName,
  }));
  expect(byNearestName(name, players)[0].displayName).toBe("Ana Díaz");
});
