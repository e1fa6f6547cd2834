import { endpoints } from "@flag-league/domain";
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

test("what blocks a step is listed, and goes when it is put right", async ({ open, server }) => {
  const { admin, seasonId, newGame } = await smallLeague(server);
  const game = await newGame();
  const page = await open(admin, `/seasons/${seasonId}`);
  for (const name of [/^Registrations/, "Reject Owls", "Reject team"]) await press(page, name);
  await see(page, /^Owls has 1 game that must first be .*: Hawks v Owls \(match day 1\)/);
  for (const name of ["Back", "Close season"]) await press(page, name);
  await expect(button(page, /^Hawks v Owls/)).toBeVisible();
  await game.act({ kind: "cancel" }, admin);
  await expect(text(page, /before the season closes/)).toHaveCount(0);
});
