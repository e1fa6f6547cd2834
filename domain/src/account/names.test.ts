import { expect, test } from "vitest";
import { personName, sameName } from "./names";

const field = personName("your name");

test.each([
  "Former player",
  "  FORMER   PLAYER ",
  "formerplayer",
  "Former-Player.",
  "Fórmer pláyer",
  "Former\u00a0play\u200ber",
  "Ｆｏｒｍｅｒ ｐｌａｙｅｒ",
])("%j is no name", (typed) => {
  expect(field.safeParse(typed).error.issues[0].message).toBe(
    "“Former player” is kept for erased names. Enter your name.",
  );
});

test("a name that only resembles it is kept as typed", () => {
  expect(["Farmer Player", " Ana  Díaz"].map((name) => field.parse(name))).toEqual([
    "Farmer Player",
    "Ana Díaz",
  ]);
});

test.each([
  ["Hawks", " HAWKS! ", true],
  ["Águilas", "aguilas", true],
  ["Weiße Haie", "WEISSE HAIE", true],
  ["Hawks", "Hawks 2", false],
  ["🦅", "🦉", false],
  ["カラス", "ガラス", false],
])("%j and %j are one name: %j", (a, b, same) => {
  expect(sameName(a, b)).toBe(same);
});
