import { endpoints } from "@flag-league/domain";
import { by, smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, fill, pickChip, pickTab, press, see, text } from "./support/screen";

const mvpPath = (seasonId, game, category = "men") =>
  `/seasons/${seasonId}/mvp?scope=${game?.day.id ?? "season"}&category=${category}`;

test("a row opens into its arithmetic and its games, and says what broke a tie", async ({ open, server }) => {
  const { admin, hawks, owls, seasonId, finalGame } = await smallLeague(server);
  await finalGame([by("td", hawks, 0), by("int", hawks, 0), by("sack", owls, 0), by("sack", hawks, 2)]);
  await finalGame([by("td", hawks, 0)]);
  const page = await open(admin, mvpPath(seasonId));
  const rows = page.getByTestId("candidate");
  await press(rows.first(), /Max Hawk/);
  await see(rows.first(), "2 TD × 6 + 1 interception × 4 = 16");
  await expect(rows.nth(1)).toContainText("Ahead of Zed Hawk on the earlier first play");
  await expect(rows.nth(2)).toContainText("Behind Ole Owl on the earlier first play");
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

test("the cost shows before confirming, and a rating that changed meanwhile is refused with the new list", async ({
  open,
  server,
}) => {
  const { admin, hawks, owls, seasonId, finalGame } = await smallLeague(server);
  const game = await finalGame([by("td", hawks, 0), by("int", owls, 0)]);
  const page = await open(admin, mvpPath(seasonId, game));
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
  await see(page, "This player's rating is now 0, not 6. Check the new list.");
  await expect(button(page, "Confirm Ole Owl")).toBeVisible();
  expect((await admin.call(endpoints.awards, { query: { seasonId } })).awards).toEqual([]);
});

test("a corrected award is flagged, and revoking it takes a reason and stays in the history", async ({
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
  const page = await open(admin, `/seasons/${seasonId}/awards`);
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
