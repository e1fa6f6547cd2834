import { madeUpGame } from "@flag-league/domain/src/testing/made-up-game";
import { dateAfterMove, draftOfDay, draftOfMovedGame, matchDayForm } from "./match-day-draft";
import { nextSlot } from "./next-slot";

const local = (day, hour) => new Date(2030, 4, day, hour).toISOString();
const DAY = { id: "day", seasonId: "season", number: 1, date: "2030-05-18", revision: "read" };

test("a game that is off its match day's date shows its own, and passes it to no new fixture", () => {
  const draft = draftOfDay({ ...DAY, games: [madeUpGame({ startsAt: local(11, 10) })] });
  expect(draft.fixtures).toMatchObject([{ date: "2030-05-11", startsAt: "10:00" }]);
  expect(matchDayForm.parse(draft).fixtures).toMatchObject([{ startsAt: local(11, 10) }]);
  expect(nextSlot(draft, undefined, 60)).toMatchObject({ date: DAY.date, startsAt: "11:00" });
});

test.each([
  ["scheduled", DAY.date],
  ["live", "2030-05-11"],
  ["forfeit", "2030-05-11"],
])("a %s game that is moved in is on %s", (state, date) => {
  expect(draftOfMovedGame(madeUpGame({ state, startsAt: local(11, 10) }), DAY.date).date).toBe(date);
});

test("a fixture follows its match day, and one past midnight stays past midnight", () => {
  const dates = ["2030-05-18", "2030-05-19", "2030-05-11", ""];
  expect(dates.map((date) => dateAfterMove(date, DAY.date, "2030-05-31"))).toEqual([
    "2030-05-31",
    "2030-06-01",
    "2030-05-31",
    "2030-05-31",
  ]);
});

test("a day repeats the one before only while it keeps its times", () => {
  const dayOf = (date, ...times) => ({
    date,
    fixtures: times.map((startsAt) => ({ date, startsAt, field: "North", refereeId: "remy" })),
  });
  const before = dayOf("2030-05-11", "09:00", "13:00");
  const next = (...times) => nextSlot(dayOf(DAY.date, ...times), before, 45).startsAt;
  expect([next(), next("09:00"), next("09:00", "13:00"), next("15:00")]).toEqual([
    "09:00",
    "13:00",
    "13:45",
    "15:45",
  ]);
});
