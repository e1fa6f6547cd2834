import { endpoints } from "@flag-league/domain";
import { buildTeam } from "../server/src/api-client/api-league";
import { PASSWORD } from "../server/src/api-client/api-user";
import { openStore } from "../server/src/platform/database/store";
import { smallPicture } from "../server/src/testing/photo";
import { newUser, smallLeague } from "../server/src/testing/small-league";
import { runCommand } from "../system/support/server-process";
import { expect, test } from "./support/fixtures";
import {
  button,
  field,
  fill,
  pickChip,
  pickTab,
  press,
  see,
  select,
  shownCode,
  text,
} from "./support/screen";

/** The message stands in the same block as the field, which keeps what was typed. */
async function expectBeside(page, label, typed, message) {
  await expect(field(page, label).locator("..").getByRole("alert")).toHaveText(message);
  await expect(field(page, label)).toHaveValue(typed);
}

test("a wrong field is named beside it, and leaving with changes asks first", async ({ open, server }) => {
  const page = await open(await newUser(server));
  await press(page, /^Create a league/);
  await fill(page, { "League name": "Valley <b>League</b>", "Roster limit": "many" });
  await press(page, "Create league");
  await expectBeside(page, "Roster limit", "many", "The roster limit is a whole number from 1 to 100.");
  await press(page, "Back");
  await press(page, "Keep editing");
  await fill(page, { "Roster limit": " 12 " });
  await press(page, "Create league");
  await expect(page.getByRole("heading", { name: "Valley <b>League</b>" })).toBeVisible();
});

test("Retry after a lost reply makes no second copy, and saves a correction", async ({
  open,
  server,
  link,
}) => {
  const user = await newUser(server);
  const page = await open(user, "/teams/new", { origin: link.origin });
  await fill(page, { "Team name": "Tigres" });
  link.set("losingReplies");
  await press(page, "Create team");
  await see(page, /^The server is slow or cannot be reached/);
  link.set("up");
  await fill(page, { "Team name": "Tigers" });
  await press(page, "Retry");
  await see(page, "No players yet");
  await expect(button(page, "Retry")).toHaveCount(0);
  expect((await user.call(endpoints.home)).teams).toMatchObject([{ name: "Tigers" }]);

  for (const name of ["Delete team", "Delete for good"]) await press(page, name);
  await see(page, "Get started");
});

test("editing a listed player saves what was edited, and keeps what someone else changed", async ({
  open,
  server,
  link,
}) => {
  const listed = [{ name: "Ana Dias", gender: "women", jersey: 7 }];
  const { id, coach, ...team } = await buildTeam(server.origin, { name: "Foxes", listed });
  const page = await open(coach, `/teams/${id}`, { origin: link.origin });
  await press(page, "Edit Ana Dias");
  await coach.call(endpoints.editListedPlayer, { params: team.listed[0], body: { jersey: 9 } });
  await pickChip(page, "Men");
  link.set("losingReplies");
  await press(page, "Save player");
  await see(page, /^The server is slow or cannot be reached/);
  link.set("up");
  await pickChip(page, "Women");
  await fill(page, { Name: "Ana Díaz" });
  await press(page, "Save player");
  await expect(button(page, "Edit Ana Díaz")).toBeVisible();
  expect((await coach.call(endpoints.team, { params: { id } })).roster).toMatchObject([
    { gender: "women", jersey: 9 },
  ]);
});

test("an old code, a taken jersey, a full roster and an expired invite each get their own message", async ({
  open,
  server,
}) => {
  const { admin, hawks, seasonId, joinCode } = await smallLeague(server, { teams: 1, rosterMax: 3 });
  const adminPage = await open(admin, `/seasons/${seasonId}`);
  await press(adminPage, "Regenerate code");
  await press(adminPage, "Replace code");
  await expect.poll(() => shownCode(adminPage, "Join code")).not.toBe(joinCode);
  const foxes = await buildTeam(server.origin, { name: "Foxes", players: [] });
  const joining = await open(foxes.coach, `/join?code=${joinCode}`);
  await press(joining, "Ask to join");
  await expectBeside(joining, "Code", joinCode, /^No league has that code/);

  const page = await open(hawks.coach, `/teams/${hawks.id}`);
  await press(page, "Edit Max Hawk");
  await fill(page, { Jersey: "00" });
  await press(page, "Save jersey");
  await expectBeside(page, "Jersey", "00", "#0 is taken by Zed Hawk.");
  await press(page, "Close");
  await press(page, "Invite a player");
  await fill(page, { "Player’s email": "one.more@example.com" });
  await press(page, "Make invite");
  await see(page, "The roster of Hawks is full: it holds 3 players.");

  const late = await newUser(server);
  const { id, code } = await foxes.coach.call(endpoints.sendInvite, {
    body: { kind: "player", scopeId: foxes.id, targetEmail: late.email },
  });
  const store = await openStore({ dataDir: server.env.DATA_DIR });
  await store.write(({ db }) =>
    db.updateTable("invites").set({ expiresAt: "2020-01-01T00:00:00.000Z" }).where("id", "=", id).execute(),
  );
  await store.close();
  const invited = await open(late, "/join");
  await fill(invited, { Code: code });
  await press(invited, "Continue");
  await see(invited, "This invite has expired. Ask for a new one.");
});

test("a photo is shown once saved, and a file that is no image is refused", async ({ open, server }) => {
  const page = await open(await newUser(server), "/profile");
  async function choose(name, mimeType, buffer) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Choose photo")]);
    await chooser.setFiles({ name, mimeType, buffer });
  }
  for (const [name, type] of [
    ["notes.txt", "text/plain"],
    ["fake.png", "image/png"],
  ]) {
    await choose(name, type, Buffer.from("not a picture"));
    await see(page, /^That file is not an image/);
  }
  await see(page, "SS");
  await choose("me.png", "image/png", await smallPicture());
  await expect
    .poll(() =>
      page
        .locator("img")
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(512);
  await expect(text(page, "SS")).toHaveCount(0);
  await fill(page, { Name: "Sam Renamed", "Birth year": "1999" });
  await press(page, "Save profile");
  await see(page, "Sam Renamed");
});

test("a password is changed, reset by the operator's link, and then the account is deleted", async ({
  open,
  server,
}) => {
  const user = await newUser(server);
  const page = await open(user, "/password");
  await fill(page, { "Current password": "a wrong guess", "New password": "a second password" });
  await press(page, "Save password");
  await expectBeside(page, "Current password", "a wrong guess", "That is not your password.");
  await fill(page, { "Current password": PASSWORD });
  await press(page, "Save password");
  await see(page, "Password changed");

  const { output } = runCommand(
    { ...server.env, PUBLIC_URL: server.origin },
    "reset-password",
    user.email.toUpperCase(),
  );
  const other = await open(undefined, /http\S+/.exec(output)[0]);
  await fill(other, { "New password": "a third password" });
  await press(other, "Save password");
  await see(page, "Welcome back");
  await pickTab(other, "Account");
  await press(other, "Delete account");
  await fill(other, { Password: "a third password" });
  await press(other, "Delete my account");
  await see(other, "Your account has been deleted");
  await see(other, "Welcome back");
});

test("a coach removes and promotes, an admin adds an admin and removes a referee, and lost roles lose their tabs", async ({
  open,
  server,
}) => {
  const { admin, referee, hawks, leagueId, seasonId, newGame } = await smallLeague(server);
  await newGame({ refereeId: null });
  const [removed, refereeing] = [
    await open(hawks.players[0], `/leagues/${leagueId}`),
    await open(referee, "/referee"),
  ];
  await see(removed, "Hawks");
  const coach = await open(hawks.coach, `/teams/${hawks.id}`);
  for (const name of [
    "Edit Max Hawk",
    "Remove from team",
    "Remove player",
    "Edit Mia Hawk",
    "Make a coach",
    "Make coach",
  ])
    await press(coach, name);
  await expect(button(coach, "Remove Mia Hawk as a coach")).toBeVisible();
  await see(removed, "Only this league's members can see that.");
  await expect(text(removed, "Hawks")).toHaveCount(0);

  const page = await open(admin, `/seasons/${seasonId}/referees`);
  await select(page, "Hawks v Owls", "Remy Referee");
  await see(refereeing, "Ready offline");
  for (const name of ["Remove Remy Referee", "Remove referee"]) await press(page, name);
  await expect(button(page, "Hawks v Owls: No referee yet")).toBeVisible();
  await expect(refereeing.getByRole("tab")).toHaveText(["Home", "Account"]);
  await page.goto(`/leagues/${leagueId}/settings`);
  for (const name of ["Add an admin", "Oda Owl", "Make admin"]) await press(page, name);
  await see(page, "Admin added");
});
