import fc from "fast-check";
import { expect, test } from "vitest";
import { findDoubleBookings } from "..";

test("two games warn exactly when they share someone and start less than a game apart", () => {
  const booking = (id, minute, homeTeamId, refereeId) => ({
    id,
    homeTeamId,
    awayTeamId: `${id} away`,
    refereeId,
    field: id,
    startsAt: new Date(minute * 60_000).toISOString(),
  });
  const minute = fc.nat(12).map((quarter) => 15 * quarter);
  const referee = fc.constantFrom(null, "Remy", "Robin");
  const warns = fc.property(
    minute,
    minute,
    referee,
    referee,
    fc.constantFrom("Hawks", "Owls"),
    (first, second, firstReferee, secondReferee, team) => {
      const warnings = findDoubleBookings(
        [booking("a", first, "Hawks", firstReferee)],
        [booking("b", second, team, secondReferee)],
        60,
        String,
      );
      const shared = [team === "Hawks" && team, firstReferee === secondReferee && firstReferee].filter(
        Boolean,
      );
      expect(warnings.map(({ message }) => message.split(" ")[0])).toEqual(
        Math.abs(first - second) < 60 ? shared : [],
      );
    },
  );
  fc.assert(warns, { seed: 20_270_106, numRuns: 500 });
});

test.each([
  ["Field 1", " field 1", true],
  ["Field 1", "FIELD1", true],
  ["Pré Vert", "pre  vert", true],
  ["Field 1", "Field 11", false],
])("two games at 10:00 on %j and %j share a field: %s", (first, second, isShared) => {
  const game = (id, homeTeamId, awayTeamId, field) => ({
    id,
    homeTeamId,
    awayTeamId,
    field,
    startsAt: "2027-03-21T10:00:00.000Z",
  });
  const games = [game("a", "Hawks", "Owls", first), game("b", "Bears", "Lions", second)];
  const message = `${first} is double-booked: Hawks v Owls overlaps Bears v Lions.`;
  expect(findDoubleBookings(games, [], 60, String)).toMatchObject(
    isShared ? [{ message, gameIds: ["a", "b"] }] : [],
  );
});
