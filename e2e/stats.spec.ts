import { endpoints } from "@flag-league/domain";
import { awardDesk } from "../server/src/testing/award-desk";
import { by, smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, pickChip, pickTab, press, see, select } from "./support/screen";

const SMALL_PHONE = { viewport: { width: 360, height: 740 } };

/** The texts of a page's table cells that run to a second line or past their box, and of names that are cut. */
const misfitsIn = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("[role=cell], [role=columnheader], [role=rowheader] *")]
      .filter(
        (cell) =>
          cell.scrollWidth > cell.clientWidth ||
          cell.scrollHeight > cell.clientHeight ||
          (["cell", "columnheader"].includes(cell.role) && cell.clientHeight > 24),
      )
      .map((cell) => cell.textContent),
  );

test("a member on a small phone follows an award to its reasons, the leaders and a player's long season", async ({
  open,
  server,
}) => {
  const league = await smallLeague(server);
  const [{ admin, hawks, owls, leagueId, seasonId }, desk] = [league, awardDesk(league)];
  const [max, mia, zed] = hawks.players;
  const games = [];
  for (let day = 1; day <= 12; day += 1) {
    const plays = [...Array(15).fill(by("td", hawks, 0, 1)), by("int", owls, 0), by("int", hawks, 2)];
    games.push(await league.finalGame(plays, { kickoff: Date.now() - (60 - day) * 60_000 }));
  }
  await desk.give(games[0], "men", max);
  await desk.give(undefined, "men", zed);

  const page = await open(max, `/leagues/${leagueId}`, SMALL_PHONE);
  await see(page, "+1080");
  expect(await misfitsIn(page)).toEqual([]);
  await pickTab(page, "Awards");
  const card = page.getByRole("group", { name: "Season men's MVP: Zed Hawk" });
  await expect(card).toContainText(String(new Date().getFullYear()));
  await press(card, "Why this player");
  await expect(page.getByRole("table", { name: "The rating" })).toContainText("Interceptions12× 448Total48");
  await see(
    page,
    "Zed Hawk was number 2 on a list of 3 eligible players. Ada Admin passed over Ole Owl, who topped it.",
  );
  await see(page, /^Behind Ole Owl on the earlier first play/);
  await expect(page.getByRole("table", { name: /^Rated higher/ })).toContainText(
    "Max HawkMatch day 1 men's MVP1080",
  );

  await press(page, "See the season's leaders");
  await expect(page.getByRole("row").nth(1)).toHaveText("1Max Hawk#7 · HawksMatch day 1 men's MVP121080");
  await pickChip(page, "Touchdown passes");
  await press(page, /^1 Mia Hawk/);
  await expect(page).toHaveURL(`/players/${mia.id}?seasonId=${seasonId}`);
  await expect(page.getByRole("group", { name: "Touchdown passes: 180" })).toBeVisible();
  const chart = page.getByRole("img", { name: /^Rating by game/ });
  const leftEdgeOf = async (label) => (await chart.getByText(label, { exact: true }).boundingBox()).x;
  await expect.poll(() => leftEdgeOf("D12")).toBeLessThan(320);
  expect(await misfitsIn(page)).toEqual([]);

  const list = await open(admin, `/seasons/${seasonId}/mvp?scope=${games[11].day.id}`, SMALL_PHONE);
  for (const name of ["Season", "Day 12"]) await expect(list.getByRole("radio", { name })).toBeInViewport();
  await press(list, "Scroll left");
  await expect(list.getByRole("radio", { name: "Day 12" })).not.toBeInViewport();
  await press(list, "Scroll right");
  await expect(list.getByRole("radio", { name: "Day 12" })).toBeInViewport();
  await list.goto(`/seasons/${seasonId}/match-day`);
  await press(list, /^Move a game here/);
  await see(list, /^No other day has a game still to play/);
  await pickChip(list, "Day 1");
  await expect(button(list, /^Day 1: Hawks v Owls Final/)).toBeVisible();

  await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: max.id } });
  await page.goto(`/players/${max.id}`);
  await see(page, /^You are no longer in this league/);
  await expect(page.getByRole("group", { name: "Touchdowns: 180" })).toBeVisible();
  await expect(button(page, /Owls|Why this player/)).toHaveCount(0);
  await page.goto("/notifications");
  await press(page, /^Max Hawk is the match day 1/);
  await expect(page).toHaveURL(`/players/${max.id}?seasonId=${seasonId}`);
});

test("Compare keeps its two teams until the reader changes one", async ({ open, server }) => {
  const { admin, owls, seasonId } = await smallLeague(server, { teams: 3 });
  const page = await open(admin, `/seasons/${seasonId}/reports?tab=compare`);
  const heads = page.getByRole("columnheader");
  await expect(heads).toHaveText(["Bears", "v", "Hawks"]);
  const reloaded = page.waitForResponse(`**/seasons/${seasonId}`);
  await owls.coach.call(endpoints.renameTeam, { params: { id: owls.id }, body: { name: "Aces" } });
  await reloaded;
  await expect(heads).toHaveText(["Bears", "v", "Hawks"]);
  await select(page, "First team", "Aces");
  await expect(heads).toHaveText(["Aces", "v", "Hawks"]);
  await select(page, "First team", "Hawks");
  await expect(heads).toHaveText(["Hawks", "v", "Aces"]);
});
