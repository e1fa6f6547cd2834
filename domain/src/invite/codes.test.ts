import fc from "fast-check";
import { expect, test } from "vitest";
import { codeInQr, inviteLink, JOIN_CODE, joinCodeField, joinLink, leagueQrText } from "..";

const ORIGIN = "https://league.example";

test("a join code is found however it is typed, pasted or scanned", () => {
  const code = fc.string({ unit: fc.constantFrom(...JOIN_CODE.alphabet), minLength: 6, maxLength: 6 });
  const ways = [
    (text) => ` ${text.toLowerCase()}\n`,
    (text) => `${text.slice(0, 3)}-${text.slice(3)}`,
    (text) => [...text].join("\u00a0"),
    (text) => text.replaceAll("O", "0").replaceAll("I", "1"),
    (text) => `Join us: ${joinLink(ORIGIN, text)} See you there`,
    leagueQrText,
  ];
  fc.assert(
    fc.property(
      code,
      (text) => void expect(ways.map((way) => joinCodeField.parse(way(text)))).toEqual(ways.map(() => text)),
    ),
    { seed: 20_270_106 },
  );
});

test("only our own QR codes hold a code", () => {
  expect([leagueQrText("ABC234"), inviteLink(ORIGIN, "ABCDEFGH23")].map(codeInQr)).toEqual([
    "ABC234",
    "ABCDEFGH23",
  ]);
  expect(codeInQr(`${ORIGIN}/join-team?code=ABCDEFGH2345`)).toBe("ABCDEFGH2345");
  for (const foreign of [
    "BANANA",
    "https://menu.example/?code=ABC234",
    "league:TOO-SHORT!",
    "WIFI:S:Field;;",
  ])
    expect(codeInQr(foreign)).toBeUndefined();
});
