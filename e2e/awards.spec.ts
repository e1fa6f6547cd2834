import { endpoints } from "@flag-league/domain";
import { by, smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, fill, pickChip, pickTab, press, see, text } from "./support/screen";

const mvpPath = (seasonId, game, category = "men") =>
  `/seasons/${seasonId}/mvp?scope=${game?.day.id ?? "season"}&category=${category}`;

test("a row opens into its arithmetic and its games without being chosen, and says what broke a tie", async ({
  open,
  server,
}) => {
  const { admin, hawks, owls, seasonId, finalGame } = await smallLeague(server);
  await finalGame([by("td", hawks, 0), by("int", hawks, 0), by("sack", owls, 0), by("sack", hawks, 2)]);
  await finalGame([by("td", hawks, 0)]);
  const page = await open(admin, mvpPath(seasonId));
  const rows = page.getByTestId("candidate");
  await press(rows.first(), /Max Hawk/);
  await see(rows.first(), "2 TD × 6 + 1 interception × 4 = 16");
  await expect(rows.nth(1)).toContainText("Ahead of Zed Hawk on the earlier first play");
  await expect(rows.nth(2)).toContainText("Behind Ole Owl on the earlier first play");
  await expect(rows.nth(1)).toContainText("#7 · Owls · 2 games");
  await press(rows.nth(1), /Ole Owl/);
  await see(rows.nth(1), "1 sack × 3 = 3");
  await expect(button(page, "Confirm Max Hawk")).toBeVisible();
  await pickChip(page, "Choose Zed Hawk");
  await expect(button(page, "Confirm Zed Hawk")).toBeVisible();
  await press(rows.first(), /Max Hawk/);
  await press(rows.first(), /^Day 2: Hawks 6–0 Owls/);
  await expect(page.getByTestId("game-state")).toHaveText("Final");
});

test("a provisional list names its games and leads to them, and can be confirmed once they are settled", async ({
  open,
  server,
}) => {
  const { admin, hawks, seasonId, liveGame } = await smallLeague(server);
  const game = await (await liveGame()).finish([by("td", hawks, 1)]);
  const page = await open(admin, mvpPath(seasonId, game, "women"));
  await see(page, "Provisional: 1 game is not settled.");
  await see(page, "No eligible players");
  await press(page, /^Hawks v Owls/);
  await press(page, "Confirm result");
  await expect(page.getByTestId("game-state")).toHaveText("Final");
  await press(page, "Back");
  await expect(button(page, "Confirm Mia Hawk")).toBeEnabled();
});

test("the cost shows before confirming, and a rating or a leader that changed meanwhile is refused with the new list", async ({
  open,
  server,
}) => {
  const { admin, hawks, owls, seasonId, finalGame } = await smallLeague(server);
  const game = await finalGame([by("td", hawks, 0), by("int", owls, 0)]);
  const page = await open(admin, mvpPath(seasonId, game), { viewport: { width: 360, height: 480 } });
  await page.getByTestId("candidate").last().scrollIntoViewIfNeeded();
  await press(page, "Confirm Max Hawk");
  const sheet = page.getByRole("dialog");
  await see(sheet, "Max Hawk can win nothing else this season, not even season MVP.");
  await expect(sheet).toContainText(
    "Season men's MVP1 of 4Season mixed MVP1 of 6Match day 1 mixed MVP1 of 6",
  );

  await game.act({ kind: "reopen", reason: "No touchdown" }, admin);
  await game.act({ kind: "undo", playClientId: (await game.sheet()).plays[0].clientId });
  await game.finish([], admin);
  await press(page, "Give the award");
  await expect(text(page, "This player's rating is now 0, not 6. Check the new list.")).toBeInViewport();

  await press(page, "Confirm Ole Owl");
  await game.act({ kind: "reopen", reason: "It was Zed's" }, admin);
  await game.finish([by("td", hawks, 2)], admin);
  await press(page, "Give the award");
  await see(page, "Zed Hawk now tops the list, with a rating of 6. Check the new list.");
  await expect(button(page, "Confirm Zed Hawk")).toBeVisible();
  expect((await admin.call(endpoints.awards, { query: { seasonId } })).awards).toEqual([]);
});

test("a corrected award is flagged on the dashboard and at the close, and revoking it takes a reason and stays in the history", async ({
  open,
  server,
}) => {
  const { admin, hawks, seasonId, finalGame } = await smallLeague(server);
  const [max] = hawks.players;
  const game = await finalGame([by("td", hawks, 0)]);
  await admin.call(endpoints.giveAward, {
    body: { seasonId, matchDayId: game.day.id, category: "men", userId: max.id, rating: 6 },
  });
  const own = await open(max, `/players/${max.id}`);
  await see(own, "Match day 1 men's MVP");
  await expect(own.getByRole("img", { name: "Rating by game: day 1 against Owls, 6" })).toBeVisible();

  await game.act({ kind: "reopen", reason: "A sack was missed" }, admin);
  await game.finish([by("sack", hawks, 0)], admin);
  const page = await open(admin, `/seasons/${seasonId}`);
  await expect(button(page, /^Match day 1 men's MVP: Max Hawk Its games were corrected/)).toBeVisible();
  await press(page, "Close season");
  await see(page, /1 award is flagged, and cannot be revoked afterwards: match day 1 men's MVP Max Hawk\./);
  await page.goto(`/seasons/${seasonId}/awards`);
  await see(page, "Flagged");
  await pickTab(page, "History");
  await see(page, /The rating was 6 then, and is 9 now\./);
  await press(page, "Revoke");
  await press(page, "Revoke award");
  await see(page, "Enter a reason.");
  await fill(page, { Reason: "To give it again" });
  await press(page, "Revoke award");
  await see(page, /Revoked by Ada Admin, .*: To give it again/);
  await expect(text(own, "Match day 1 men's MVP")).toHaveCount(0);
  await pickChip(own, "Sacks");
  await expect(own.getByRole("img", { name: "Sacks by game: day 1 against Owls, 1" })).toBeVisible();
});

test("a list points out a changed profile, which the admin adopts, and leads to naming a walk-on", async ({
  open,
  server,
}) => {
  const { admin, hawks, seasonId, liveGame } = await smallLeague(server);
  const game = await liveGame();
  const walkOn = { userId: `walk-on-${game.id}`, teamId: hawks.id, present: true, jersey: 23, walkOn: true };
  await game.act({ kind: "attendance", marks: [walkOn] });
  await game.finish([["td", hawks.id, walkOn.userId], by("int", hawks, 0)], admin);
  await hawks.players[0].call(endpoints.saveProfile, { body: { displayName: "Max Hawk", gender: "women" } });
  const page = await open(admin, mvpPath(seasonId, game, "women"));
  await see(page, "4 players are left out for being in another category.");
  await press(page, "Max Hawk Was men, now women");
  await press(page, "Use the profile's category");
  await expect(button(page, "Confirm Max Hawk")).toBeVisible();
  await press(page, /^Name #23 of Hawks/);
  await see(page, /Who was #23/);
});
