import { endpoints } from "@flag-league/domain";
import { buildTeam } from "../server/src/api-client/api-league";
import { by, MINUTE, newUser, smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import {
  button,
  expectScore,
  field,
  fill,
  pickChip,
  pickTab,
  press,
  recordPlay,
  see,
  select,
  shownCode,
  text,
} from "./support/screen";

test("1. Empty app", async ({ open }) => {
  const page = await open();
  await press(page, /Create an account/);
  await fill(page, { Email: `${crypto.randomUUID()}@example.com`, Password: "a long password" });
  await press(page, "Create account");
  await fill(page, { Name: "Nova New" });
  await pickChip(page, "Women");
  await press(page, "Continue");
  for (const action of ["Create a league", "Create a team", "Join with a code"]) await see(page, action);
  await expect(page.getByRole("tab")).toHaveText(["Home", "Account"]);
});

test("2. League creation", async ({ open, server }) => {
  const user = await newUser(server);
  const page = await open(user);
  await press(page, /^Create a league/);
  await fill(page, { "League name": "Valley League" });
  await pickChip(page, "Mixed");
  await press(page, "Create league");
  await expect(page.getByTestId("season-status")).toHaveText("Draft");
  expect(await shownCode(page, "Join code")).toMatch(/^[A-Z2-9]{6}$/);
  expect((await user.call(endpoints.leagues)).leagues).toMatchObject([
    { name: "Valley League", category: "mixed" },
  ]);
  await press(page, "Back");
  await expect(page.getByRole("tab")).toHaveText(["Home", "Admin", "Account"]);
});

test("3. Join by code", async ({ open, server }) => {
  const { admin, joinCode } = await smallLeague(server, { teams: 0 });
  const adminPage = await open(admin);
  await see(adminPage, "Valley League");
  const page = await open((await buildTeam(server.origin, { name: "Hawks", players: [] })).coach, "/join");
  await fill(page, { Code: ` ${joinCode.toLowerCase()} ` });
  await press(page, "Ask to join");
  await see(page, /Pending: waiting for the admin/);

  await expect(adminPage.getByRole("alert")).toContainText("Hawks asked to join Valley League.");
  await press(adminPage, "Open");
  await see(adminPage, "Pending · 1");
});

test("4. Camera denied", async ({ open, server }) => {
  const page = await open((await buildTeam(server.origin, { name: "Hawks", players: [] })).coach, "/join");
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });
  await press(page, "Scan QR");
  await see(page, /The camera is not available/);
  await expect(field(page, "Code")).toBeFocused();
});

test("5. Season start guard", async ({ open, server }) => {
  const { admin, seasonId } = await smallLeague(server, { teams: 1 });
  const page = await open(admin, `/seasons/${seasonId}`);
  await press(page, "Start season");
  await see(page, /^At least 2 approved teams/);
  await expect(page.getByTestId("season-status")).toHaveText("Registration open");
});

test("6. Scoring", async ({ open, server }) => {
  const { referee, liveGame } = await smallLeague(server);
  const game = await liveGame();
  const page = await open(referee, `/games/${game.id}/record`);
  await recordPlay(page, "Touchdown", "Max Hawk");
  await recordPlay(page, "Extra point 2", "Max Hawk");
  await expectScore(page, 8, 0);
  await see(page, "Everything is sent");
  await page.goto(`/games/${game.id}?tab=box`);
  await expect(page.getByRole("row", { name: /Max Hawk/ }).getByRole("cell")).toHaveText([
    "1",
    "1",
    "0",
    "0",
    "0",
    "0",
    "0",
    "0",
    "8",
  ]);
});

test("7. Offline recording", async ({ open, server, link }) => {
  const { referee, liveGame } = await smallLeague(server);
  const game = await liveGame();
  const page = await open(referee, `/games/${game.id}/record`, { origin: link.origin });
  await see(page, "Everything is sent");
  await page.context().setOffline(true);
  link.set("down");
  for (const play of ["Touchdown", "Extra point 1", "Sack"]) await recordPlay(page, play, "Oda Owl");
  await see(page, "Offline – 3 plays pending");
  link.set("up");
  await page.context().setOffline(false);
  await see(page, "Everything is sent");
  expect((await game.sheet()).plays.map(({ type }) => type)).toEqual(["td", "xp1", "sack"]);
});

test("8. Wrong referee", async ({ open, server }) => {
  const { admin, seasonId, liveGame } = await smallLeague(server);
  const other = await newUser(server, "Referee B");
  await other.join(admin, "referee", seasonId);
  const page = await open(other, `/games/${(await liveGame()).id}/record`);
  await see(page, "Only the assigned referee or a league admin can record this game.");
  await expect(button(page, "Touchdown")).toHaveCount(0);
});

test("9. One-award rule", async ({ open, server }) => {
  const { admin, hawks, seasonId, finalGame } = await smallLeague(server);
  for (const _ of [1, 2]) await finalGame([by("td", hawks, 0)]);
  const page = await open(admin, `/seasons/${seasonId}/mvp`);
  await pickChip(page, "Day 1");
  await pickTab(page, "Men's");
  await press(page, "Confirm Max Hawk");
  await press(page, "Give the award");
  await expect(page.getByRole("group", { name: "Match day 1 men's MVP: Max Hawk" })).toBeVisible();
  for (const scope of ["Day 2", "Season"]) {
    await pickChip(page, scope);
    await expect(page.getByTestId("candidate")).toHaveCount(3);
    await see(page, "1 player is left out for already holding an award.");
    await expect(text(page, "Max Hawk")).toHaveCount(0);
  }
});

test("10. Close guard", async ({ open, server }) => {
  const { admin, bears, seasonId, finalGame, newGame } = await smallLeague(server, { teams: 3 });
  await finalGame([]);
  await newGame({ away: bears });
  const page = await open(admin, `/seasons/${seasonId}`);
  await press(page, "Close season");
  await see(page, /^1 game must be final, forfeit or cancelled/);
  await expect(button(page, /^Hawks/)).toHaveAccessibleName(/^Hawks v Bears, Scheduled/);
  await expect(page.getByTestId("season-status")).toHaveText("Active");
});

test("11. Attendance rate", async ({ open, server }) => {
  const { admin, hawks, seasonId, finalGame } = await smallLeague(server);
  for (const absent of [[], [], [hawks.players[0].id], []]) await finalGame([], {}, absent);
  const page = await open(admin, `/seasons/${seasonId}/reports`);
  await expect(page.getByRole("row", { name: /Max Hawk/ }).getByRole("cell")).toHaveText(["3 of 4", "75%"]);
});

test("12. Double booking", async ({ open, server }) => {
  const { admin, hawks, owls, bears, seasonId, addMatchDay } = await smallLeague(server, { teams: 3 });
  const kickoff = Date.parse("2040-05-01T10:00:00Z");
  const day = await addMatchDay([
    { home: hawks, away: owls, kickoff },
    { home: bears, away: owls, kickoff: kickoff + 30 * MINUTE, refereeId: null },
  ]);
  const page = await open(admin, `/seasons/${seasonId}/match-day?day=${day.id}`, { timezoneId: "UTC" });
  const second = page.getByRole("group", { name: "Fixture 2" });
  const warning = "Remy Referee is double-booked in two games that overlap.";
  await see(second, /^Owls is double-booked/);
  await expect(text(page, warning)).toHaveCount(0);
  await select(page, "Referee", "Remy Referee", second);
  await see(second, warning);
  await field(second, "Kickoff").fill("11:00");
  await expect(text(page, /double-booked/)).toHaveCount(0);
});
