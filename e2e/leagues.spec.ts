import { endpoints } from "@flag-league/domain";
import { ApiGameDriver } from "../server/src/api-client/api-game";
import { smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, field, fill, press, see, shownCode, text } from "./support/screen";

test("two admins see and keep each other's changes, until one removes the other", async ({
  open,
  server,
}) => {
  const { admin, referee, leagueId, seasonId, joinCode } = await smallLeague(server, { teams: 0 });
  const params = { id: leagueId };
  await admin.call(endpoints.addAdmin, { params, body: { userId: referee.id } });
  const [ada, remy] = [
    await open(admin, `/seasons/${seasonId}`),
    await open(referee, `/seasons/${seasonId}`),
  ];
  expect(await shownCode(remy, "Join code")).toBe(joinCode);
  for (const name of ["Regenerate code", "Replace code"]) await press(ada, name);
  await expect.poll(() => shownCode(remy, "Join code")).not.toBe(joinCode);

  for (const page of [ada, remy]) await press(page, "League settings");
  await fill(remy, { "Game length in minutes": "40", "Roster limit": "12" });
  await fill(ada, { "League name": "Hill League", "Roster limit": "15", Win: "2" });
  await press(ada, "Save league");
  await expect(field(remy, "League name")).toHaveValue("Hill League");
  await expect(field(remy, "Win")).toHaveValue("2");
  await press(remy, "Save league");
  await see(remy, /^This was changed to “15” while you were editing/);
  await press(remy, "Save league");
  await expect(button(remy, "Start season")).toBeVisible();
  expect(await admin.call(endpoints.league, { params })).toMatchObject({
    name: "Hill League",
    rosterMax: 12,
    gameMinutes: 40,
    pointsRules: { win: 2 },
  });

  for (const name of ["League settings", "Remove Remy Referee", "Remove admin"]) await press(ada, name);
  await see(remy, "For admins only");
  await expect(button(ada, /^Remove/)).toHaveCount(0);
});

test("what blocks a step, or is double-booked, is shown until it is put right", async ({ open, server }) => {
  const { admin, hawks, newGame } = await smallLeague(server);
  const game = await newGame();
  const clash = await newGame({ refereeId: null });
  const page = await open(admin, "/admin");
  let sendCount;
  const counted = new Promise((resolve) => (sendCount = resolve));
  await page.route("**/schedule/games?*", (route) => counted.then(() => route.continue()));
  await press(page, /^Valley League/);
  await expect(button(page, /^Match days/)).not.toContainText(/\d/);
  sendCount();
  await see(page, "2 games");

  for (const name of [/^Referees/, "Hawks v Owls: No referee yet"]) await press(page, name);
  await press(page.getByRole("dialog"), "Remy Referee");
  await see(page, /Remy Referee is double-booked/);
  await game.act({ kind: "cancel" }, admin);
  await expect(text(page, /double-booked/)).toHaveCount(0);

  for (const name of ["Back", /^Registrations/, "Reject Owls", "Reject team"]) await press(page, name);
  await see(page, /^Owls has 1 game that must first be .*: Hawks v Owls \(match day 2\)/);
  for (const name of ["Back", "Close season"]) await press(page, name);
  await expect(button(page, /^Hawks v Owls/)).toBeVisible();
  await (await ApiGameDriver.open(admin, clash.id)).act({ kind: "cancel" });
  await expect(text(page, /before the season closes/)).toHaveCount(0);

  const coach = await open(hawks.coach, `/teams/${hawks.id}`);
  for (const name of ["Withdraw", "Withdraw team"]) await press(coach, name);
  await see(coach, "Season 1 · Withdrawn");
  await see(page, "1 approved team");
});
