import { expect, startScratchServer, test } from "./support/fixtures";
import {
  button,
  checkInAndStart,
  expectScore,
  fill,
  pickChip,
  pickTab,
  press,
  recordPlay,
  see,
  select,
  shownCode,
  submitSheet,
} from "./support/screen";

test("a season through the screens alone, from an empty server into the next season", async ({ open }) => {
  test.setTimeout(300_000);
  const server = await startScratchServer();
  const emailOf = (name) => `${name.split(" ")[0].toLowerCase()}@example.com`;

  async function signUp(name, category, path = "/sign-up") {
    const page = await open(undefined, path, {
      origin: server.origin,
      timezoneId: "UTC",
      permissions: ["clipboard-read", "clipboard-write"],
    });
    // Toasts come at their own pace, and cover part of the screen.
    await page.addLocatorHandler(
      button(page, "Dismiss"),
      (dismiss) => dismiss.click({ timeout: 2000 }).catch(() => undefined),
      { noWaitAfter: true },
    );
    await fill(page, { Email: emailOf(name), Password: "a long password" });
    await press(page, "Create account");
    await fill(page, { Name: name });
    await pickChip(page, category);
    await press(page, "Continue");
    return page;
  }

  /** The inviter copies the link; the newcomer opens it, makes an account and accepts. */
  async function invite(inviter, action, name, category = "Other") {
    await press(inviter, action);
    await inviter.getByLabel(/email$/).fill(emailOf(name));
    await press(inviter, "Make invite");
    await press(inviter, "Copy link");
    const link = await inviter.evaluate(() => navigator.clipboard.readText());
    await press(inviter, "Close");
    const page = await signUp(name, category, link);
    await press(page, "Accept invite");
    return page;
  }

  const admin = await signUp("Ada Admin", "Other");
  const openSection = (name) => press(admin, new RegExp(`^${name}`));
  const expectStatus = (status) =>
    expect(admin.getByTestId("season-status").locator("visible=true")).toHaveText(status);
  await press(admin, /^Create a league/);
  await fill(admin, { "League name": "Valley League", "Minimum players": "1" });
  await press(admin, "Create league");
  await press(admin, "Open registration");
  const joinCode = await shownCode(admin, "Join code");

  const hawksCoach = await signUp("Cora Coach", "Women");
  await press(hawksCoach, /^Create a team/);
  await fill(hawksCoach, { "Team name": "Hawks" });
  await press(hawksCoach, "Create team");
  const max = await invite(hawksCoach, "Invite a player", "Max Hawk", "Men");
  const mia = await invite(hawksCoach, "Invite a player", "Mia Hawk", "Women");
  for (const page of [mia, hawksCoach]) await see(page, "Players · 2");
  async function askToJoin(coach) {
    await press(coach, "Join a league");
    await fill(coach, { Code: joinCode });
    await press(coach, "Ask to join");
    await see(coach, /Pending/);
  }
  await askToJoin(hawksCoach);

  await openSection("Registrations");
  const owlsCoach = await invite(admin, "Invite a team", "Otto Coach", "Men");
  await see(owlsCoach, /You coach no team yet/);
  await press(owlsCoach, "Continue");
  await fill(owlsCoach, { "Team name": "Owls" });
  await press(owlsCoach, "Create team");
  await press(owlsCoach, "Ask to join");
  await press(owlsCoach, "Add myself as a player");
  await see(await invite(owlsCoach, "Invite a player", "Oda Owl", "Women"), "Players · 2 of 20");
  for (const team of ["Hawks", "Owls"]) await press(admin, `Approve ${team}`);
  await see(admin, "Approved · 2");
  await press(admin, "Back");

  await openSection("Referees");
  const referee = await invite(admin, "Invite a referee", "Remy Referee");
  await see(referee, "No games assigned");
  await press(admin, "Back");
  for (const name of ["Start season", "Start now"]) await press(admin, name);
  await expectStatus("Active");

  await openSection("Match days");
  await press(admin, "Add a match day");
  await press(admin, "Add a fixture");
  const now = new Date().toISOString();
  await fill(admin, { Date: now.slice(0, 10), Kickoff: now.slice(11, 16) });
  for (const [label, option] of [
    ["Home team", "Hawks"],
    ["Away team", "Owls"],
    ["Referee", "Remy Referee"],
  ])
    await select(admin, label, option);
  await press(admin, "Save match day");
  await see(admin, "Edit match day 1");
  await press(admin, "Back");

  await press(referee, /^Hawks v Owls/);
  await checkInAndStart(referee);
  for (const [play, player] of [
    ["Touchdown", "Max Hawk"],
    ["Add passer", "Mia Hawk"],
    ["Interception", "Oda Owl"],
    ["Safety", "Otto Coach"],
  ]) {
    await recordPlay(referee, play, player);
  }
  await submitSheet(referee);
  await see(referee, /^The server has the sheet/);

  await press(admin, /^Hawks 6–2 Owls, Submitted/);
  await press(admin, "Confirm result");
  await expect(button(admin, "Confirm result")).toHaveCount(0);
  await press(admin, "Back");
  await openSection("Awards");
  await button(admin, /^Men's MVP/)
    .first()
    .click();
  for (const [scope, category, winner] of [
    ["Day 1", "Men's", "Max Hawk"],
    ["Season", "Mixed", "Oda Owl"],
    ["Season", "Women's", "Mia Hawk"],
  ]) {
    await pickChip(admin, scope);
    await pickTab(admin, category);
    await press(admin, `Confirm ${winner}`);
    await press(admin, "Give the award");
    await expect(admin.getByRole("group", { name: `MVP: ${winner}` })).toBeVisible();
  }
  for (const _ of [1, 2]) await press(admin, "Back");
  await press(admin, "Close season");
  await see(admin, /^2 MVP awards have not been given/);
  await press(admin, "Close for good");
  await expectStatus("Closed");
  await openSection("Match days");
  await expect(button(admin, /^(Add a|Edit) match day/)).toHaveCount(0);
  await press(admin, "Back");

  await press(admin, "Add the next season");
  await press(admin, "Open registration");
  await expectStatus("Registration open");
  for (const coach of [hawksCoach, owlsCoach]) await askToJoin(coach);
  await openSection("Registrations");
  for (const team of ["Hawks", "Owls"]) await press(admin, `Approve ${team}`);
  await see(admin, "Approved · 2");
  await press(admin, "Back");
  for (const name of ["Start season", "Start now"]) await press(admin, name);
  await expectStatus("Active");

  await press(max, "Back");
  await press(max, /^Valley League Season 2/);
  const hawksRow = max.getByRole("row", { name: /Hawks/ }).getByRole("cell");
  async function expectOdaFromTable(name) {
    for (const row of [/^2 Owls/, /^Oda Owl/]) await press(max, row);
    await expect(max.getByRole("group", { name })).toBeVisible();
    for (const _ of [1, 2]) await press(max, "Back");
  }
  await expect(hawksRow.last()).toHaveText("0");
  await expectOdaFromTable("Interceptions: 0");
  await pickChip(max, "Season 1");
  await expect(hawksRow.last()).toHaveText("3");
  await expectOdaFromTable("Interceptions: 1");
  await pickTab(max, "Awards");
  await expect(max.getByRole("group", { name: /MVP/ })).toHaveCount(3);
  await pickTab(max, "Feed");
  await press(max, /^Final: Hawks 6–2 Owls/);
  await expectScore(max, 6, 2);
  await server.stop();
});
