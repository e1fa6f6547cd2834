import { endpoints } from "@flag-league/domain";
import { ApiGameDriver } from "../server/src/api-client/api-game";
import { buildLeague } from "../server/src/api-client/api-league";
import { by, smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, checkInAndStart, expectScore, press, recordPlay, see, tap, text } from "./support/screen";

for (const [perSide, width, height] of [
  [12, 360, 640],
  [20, 390, 844],
]) {
  test(`with ${perSide} a side at ${width}×${height}, nothing scrolls and every target is 48 px`, async ({
    open,
    server,
  }) => {
    const players = Array.from({ length: perSide }, (_, place) => ({
      name: `Maximiliane Featherstonehaugh ${place}`,
      jersey: 80 + place,
    }));
    const teams = ["The Very Long Name Hawks of the Valley", "Owls"].map((name) => ({ name, players }));
    const league = await buildLeague(server.origin, { teams });
    const { games } = await league.addMatchDay([
      { home: league.teams[0], away: league.teams[1], kickoff: Date.now() },
    ]);
    await (
      await (await ApiGameDriver.open(league.referee, games[0].id)).begin()
    ).play(...by("xp2", league.teams[0], 0));
    const page = await open(league.referee, `/games/${games[0].id}/record`, { viewport: { width, height } });

    for (const [view, targets] of [
      ["Touchdown", 13],
      ["Cancel", 2 * perSide + 7],
    ]) {
      await expect(button(page, view)).toBeVisible();
      const boxes = await page
        .getByRole("button")
        .evaluateAll((all) => all.map((element) => element.getBoundingClientRect().toJSON()));
      expect(boxes).toHaveLength(targets);
      expect(
        boxes.filter((box) => box.width < 48 || box.height < 48 || box.bottom > height || box.right > width),
      ).toEqual([]);
      const scrolls = (element) =>
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        element.scrollHeight > element.clientHeight;
      expect(await page.evaluate(`[...document.querySelectorAll("*")].filter(${scrolls}).length`)).toBe(0);
      await tap(page, view);
    }
  });
}

test("a double tap scores for nobody, and undoes one play", async ({ open, server }) => {
  const { referee, hawks, liveGame } = await smallLeague(server);
  const game = await liveGame();
  for (const type of ["td", "td"]) await game.play(...by(type, hawks, 0));
  const page = await open(referee, `/games/${game.id}/record`);
  await button(page, "Completion").dblclick({ position: { x: 20, y: 30 } });
  await expect(button(page, "Cancel")).toBeVisible();
  await button(page, /^#7 Max/).dblclick();
  await expect(button(page, "Undo Completion #7")).toBeVisible();
  await expect(button(page, "Touchdown")).toBeVisible();
  await button(page, /^Undo/).dblclick();
  await see(page, "Everything is sent");
  expect((await game.sheet()).plays.map(({ type, undone }) => [type, undone])).toEqual([
    ["td", false],
    ["td", false],
    ["completion", true],
  ]);
});

test("a play can name nobody, a late arrival or a passer, and be changed from the log; #0 shows everywhere", async ({
  open,
  server,
}) => {
  const { referee, hawks, owls, liveGame } = await smallLeague(server);
  const game = await liveGame({}, [owls.players[2].id]);
  const page = await open(referee, `/games/${game.id}/record`);
  await recordPlay(page, "Touchdown", "Max Hawk");
  await recordPlay(page, "Add passer", "Zed Hawk");
  await see(page, "#7 Max Hawk from #0 Zed Hawk");
  for (const name of ["Safety", "No player, Owls", "Interception", "Late arrival, Owls"])
    await tap(page, name);
  await page.getByRole("checkbox", { name: /^#0 Nil Owl/ }).click();
  for (const name of ["Done", /^#0 Nil Owl/, "Play log", /^1 Touchdown/]) await tap(page, name);
  await recordPlay(page, "Change scorer", "Mia Hawk");
  await expectScore(page, 6, 2);
  for (const name of ["Done", "Submit final"]) await tap(page, name);
  await see(page, "1 play has no player.");
  await expect(
    page
      .getByRole("row", { name: /#0 Nil Owl/ })
      .getByRole("cell")
      .last(),
  ).toHaveText("4");
  await see(page, "Everything is sent");
  expect((await game.sheet()).plays.map(({ playerIds }) => playerIds)).toEqual([
    [hawks.players[1].id, hawks.players[2].id],
    [],
    [owls.players[2].id],
  ]);
  await page.goto(`/teams/${owls.id}`);
  await expect(button(page, /^Nil Owl/)).toContainText("#0");
});

test("too few players is a warning, and too early is a refusal", async ({ open, server }) => {
  const { referee, newGame } = await smallLeague(server);
  const page = await open(
    referee,
    `/games/${(await newGame({ kickoff: Date.now() + 3 * 3_600_000 })).id}/record`,
  );
  await press(page, "Start game");
  await see(page, "A game can be started from 2 hours before kickoff.");
  await page.goto(`/games/${(await newGame()).id}/record`);
  await press(page, "Start game");
  await see(page, /Hawks has 0 checked in; the minimum is 2\./);
  await press(page, "Start anyway");
  await expect(button(page, "Touchdown")).toBeVisible();
});

test("a full device says so, counts nothing, and loses nothing", async ({ open, server, link }) => {
  const { referee, liveGame } = await smallLeague(server);
  const game = await liveGame();
  const page = await open(referee, `/games/${game.id}/record`, { origin: link.origin });
  await see(page, "Everything is sent");
  link.set("down");
  await recordPlay(page, "Touchdown", "Max Hawk");
  await page.waitForTimeout(2500);
  await page.evaluate(() => {
    localStorage.removeItem("query-cache");
    for (let size = 2 ** 22, count = 0; size >= 1; count += 1) {
      try {
        localStorage.setItem(`f${count}`, "x".repeat(size));
      } catch {
        size = Math.floor(size / 2);
      }
    }
  });
  await recordPlay(page, "Touchdown", "Ole Owl");
  await see(page, /^Not recorded: this device's storage is full/);
  await expectScore(page, 6, 0);

  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => /^f\d/.test(key) && localStorage.removeItem(key)),
  );
  await tap(page, /^#7 Ole Owl/);
  link.set("up");
  await expect.poll(() => game.sheet(), { timeout: 30_000 }).toMatchObject({ homeScore: 6, awayScore: 6 });
});

test("recording works over plain HTTP, with no service worker or randomUUID", async ({ open, server }) => {
  const { referee, newGame } = await smallLeague(server);
  const game = await newGame();
  const page = await open(referee, `/games/${game.id}/record`, {
    flags: ["--no-proxy-server", "--host-resolver-rules=MAP league.test 127.0.0.1"],
    origin: server.origin.replace("127.0.0.1", "league.test"),
  });
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await checkInAndStart(page);
  await recordPlay(page, "Touchdown", "Max Hawk");
  await expect.poll(() => game.sheet()).toMatchObject({ homeScore: 6 });
});

test("an admin forfeits, reopens, confirms and cancels on the game page, and a viewer follows", async ({
  open,
  server,
}) => {
  const { admin, hawks, liveGame } = await smallLeague(server);
  const game = await liveGame();
  await game.play(...by("td", hawks, 0));
  const [page, viewer] = [
    await open(admin, `/games/${game.id}`),
    await open(hawks.players[0], `/games/${game.id}`),
  ];
  const expectState = (state) =>
    Promise.all([page, viewer].map((each) => expect(each.getByTestId("game-state")).toHaveText(state)));
  async function reopen() {
    await press(page, "Reopen");
    await page.getByLabel("Reason").fill("A mistake");
    await press(page, "Reopen the game");
    await expectState("Live");
  }

  await press(page, "Forfeit");
  await press(page, "Owls wins");
  await expectScore(viewer, 0, 1);
  await reopen();
  game.version = (await admin.call(endpoints.game, { params: game })).version;
  await game.finish([by("safety", hawks, 1)]);
  await see(viewer, "Safety");
  await press(page, "Confirm result");
  await expectState("Final");
  await expect(text(viewer, "Reopen")).toHaveCount(0);
  await reopen();
  await press(page, "Cancel game");
  await press(page, "Cancel the game");
  await expectState("Cancelled");
});
