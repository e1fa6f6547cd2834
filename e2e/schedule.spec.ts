import { endpoints } from "@flag-league/domain";
import { ApiGameDriver } from "../server/src/api-client/api-game";
import { buildLeague } from "../server/src/api-client/api-league";
import { smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, field, fill, pickChip, press, see, select, text } from "./support/screen";

const BERLIN = { timezoneId: "Europe/Berlin", locale: "en-GB" };
const DESKTOP = { viewport: { width: 1280, height: 800 }, timezoneId: "UTC", locale: "en-GB" };

const daysOf = async ({ admin, seasonId }) =>
  (await admin.call(endpoints.matchDays, { query: { seasonId } })).matchDays;
const kickoffsOf = ({ games }) => games.map(({ startsAt }) => startsAt.slice(0, 16));
const row = (page, number) => page.getByRole("group", { name: `Fixture ${number}`, exact: true });

test("the editor saves the dates and times that it shows, in any zone and when the clocks change", async ({
  open,
  server,
}) => {
  const league = await smallLeague(server);
  const { admin, leagueId, seasonId } = league;
  const page = await open(admin, `/seasons/${seasonId}/match-day`, BERLIN);
  await press(page, "Add a fixture");
  await fill(page, { Date: "2020-03-29", Kickoff: "02:30" });
  await see(page, /^This date is in the past/);
  await press(page, "Save match day");
  await see(page, "The clocks skip this time on that date.");
  await fill(page, { Date: "2037-10-25", Kickoff: "23:00" });
  await expect(page.getByRole("alert")).toHaveCount(0);
  await select(page, "Home team", "Hawks");
  await press(page, /^Field:/);
  await fill(page, { "Type a field’s name": "North pitch" });
  await press(page, "Use “North pitch”");

  for (const name of ["Owls at home", "Hawks away"]) await press(page, name);
  await expect(field(row(page, 2), "Kickoff")).toHaveValue("00:00");
  await expect(field(row(page, 2), "Kickoff date")).toHaveValue("2037-10-26");
  await fill(row(page, 1), { Kickoff: "10:00" });
  await press(page, "Save match day");
  await expect(text(page, "Choose the away team.")).toBeInViewport();

  const question = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
  await select(page, "Away team", "Owls", row(page, 1));
  await press(page, "Save match day");
  await expect(button(page, /^Hawks v Owls/)).toHaveAccessibleName(/Sun 25 Oct, 10:00, North pitch/);
  const [day] = await daysOf(league);
  expect(kickoffsOf(day)).toEqual(["2037-10-25T09:00", "2037-10-25T23:00"]);

  // There the first kickoff is on the 24th, but the match day's date does not shift.
  const away = await open(admin, `/leagues/${leagueId}?tab=schedule`, {
    ...BERLIN,
    timezoneId: "Pacific/Honolulu",
  });
  await see(away, /Match day 1 · Sun, 25 Oct 2037/);
  await away.goto(`/seasons/${seasonId}/match-day?day=${day.id}`);
  await expect(field(row(away, 1), "Kickoff date")).toHaveValue("2037-10-24");
  for (const name of ["Hawks at home", "Owls away"]) await press(away, name);
  await fill(row(away, 3), { Kickoff: "08:00" });
  await press(away, "Save match day");
  await see(away, "Match day 1 saved");
  expect((await daysOf(league))[0].games).toMatchObject([
    day.games[0],
    { startsAt: "2037-10-25T18:00:00.000Z" },
    day.games[1],
  ]);
});

test("a new date moves only unstarted games, and no save undoes another admin's change", async ({
  open,
  server,
}) => {
  const league = await smallLeague(server, { teams: 3 });
  const { admin, hawks, owls, bears, seasonId, addMatchDay } = league;
  const game = (home, away, time) => ({ home, away, kickoff: Date.parse(`2040-05-${time}Z`) });
  const first = await addMatchDay([game(hawks, owls, "06T10:00"), game(owls, bears, "06T11:00")]);
  const second = await addMatchDay([game(bears, hawks, "13T11:00")]);
  await (await ApiGameDriver.open(admin, first.games[0].id)).act({ kind: "forfeit", winnerTeamId: hawks.id });
  const changeMeanwhile = ({ games, ...day }, change) =>
    admin.call(endpoints.saveMatchDay, { body: { ...day, revision: undefined, fixtures: games, ...change } });

  const page = await open(admin, `/seasons/${seasonId}/match-day?day=${first.id}`, DESKTOP);
  await fill(page, { Number: "5" });
  await changeMeanwhile(first, { number: 7 });
  await press(page, "Load afresh");
  await expect(field(page, "Number")).toHaveValue("7");
  await fill(page, { Number: "1", Date: "2040-05-13" });
  await see(row(page, 2), /^Bears is double-booked/);
  await fill(page, { Date: "2040-05-20" });
  await expect(text(page, /double-booked/)).toHaveCount(0);
  await changeMeanwhile(first, { number: 8 });
  await press(page, "Keep mine");

  await press(page, /^Move a game here/);
  await press(page, /^Day 2: Bears v Hawks Scheduled · Sun 13 May, 11:00 · Field 1/);
  await changeMeanwhile(second, { fixtures: [{ ...second.games[0], field: " field 2" }] });
  await press(page, "Save match day");
  await see(page, /^Not saved: Bears v Hawks was changed/);
  await see(row(page, 3), "Field 2 is double-booked: Owls v Bears overlaps Bears v Hawks.");
  await fill(row(page, 3), { Kickoff: "12:00" });
  await press(page, "Save match day");
  await see(page, "Match day 1 saved");

  await pickChip(page, "Day 2");
  await press(page, "Delete match day 2");
  await see(page, "Edit match day 1");
  const days = await daysOf(league);
  expect(days.map(kickoffsOf)).toEqual([["2040-05-06T10:00", "2040-05-20T11:00", "2040-05-20T12:00"]]);
  expect(days[0].games[2].field).toBe("field 2");
});

test("a season of seven days for eight teams takes 72 taps, with a day in view on a desktop", async ({
  open,
  server,
}) => {
  const names = ["Hawks", "Owls", "Bears", "Lions", "Foxes", "Wolves", "Otters", "Rams"];
  const league = await buildLeague(server.origin, { teams: names.map((name) => ({ name, players: [] })) });
  const page = await open(league.admin, `/seasons/${league.seasonId}/match-days`, DESKTOP);
  await page.evaluate(() => {
    window.taps = 0;
    for (const kind of ["pointerup", "input"]) addEventListener(kind, () => (window.taps += 1), true);
  });

  await press(page, "Add a match day");
  await fill(page, { Date: "2040-05-06" });
  for (let day = 0; day < 7; day += 1) {
    await expect(field(page, "Number")).toHaveValue(String(day + 1));
    for (let game = 0; game < 4; game += 1) {
      await press(page, `${names[(day + game) % 7]} at home`);
      await press(page, `${names[game === 0 ? 7 : (day + 7 - game) % 7]} away`);
      if (day > 0 || game !== 1) continue;
      await select(page, "Referee", "Remy Referee", row(page, 1));
      await fill(row(page, 2), { Kickoff: "10:00" });
      await select(page, "Field", "Field 2", row(page, 2));
      await select(page, "Referee", "Ada Admin", row(page, 2));
    }
    for (const number of [1, 4]) await expect(row(page, number)).toBeInViewport({ ratio: 1 });
    await press(page, day < 6 ? "Save and add next" : "Save match day");
  }
  await see(page, "Edit match day 7");
  expect(await page.evaluate(() => window.taps)).toBe(72);
  expect(
    (await daysOf(league))[6].games.map(({ startsAt, field, refereeName }) => [startsAt, field, refereeName]),
  ).toEqual([
    ["2040-06-17T10:00:00.000Z", "Field 1", "Remy Referee"],
    ["2040-06-17T10:00:00.000Z", "Field 2", "Ada Admin"],
    ["2040-06-17T11:00:00.000Z", "Field 1", "Remy Referee"],
    ["2040-06-17T11:00:00.000Z", "Field 2", "Ada Admin"],
  ]);
});
