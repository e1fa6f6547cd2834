import { ApiGameDriver, intentOf } from "../server/src/api-client/api-game";
import { buildLeague } from "../server/src/api-client/api-league";
import { by, smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, checkInAndStart, expectScore, press, recordPlay, see, tap, touch } from "./support/screen";

async function pressAll(page, ...names) {
  for (const name of names) await press(page, name);
}

/** In the page: each control that is too small or off the screen, and anything that scrolls. */
function layoutFaults() {
  const shown = [...document.querySelectorAll("*")].filter((each) =>
    each.checkVisibility({ visibilityProperty: true }),
  );
  return shown.flatMap((element) => {
    const { width, height, top, left, bottom, right } = element.getBoundingClientRect();
    const fits =
      width >= 48 && height >= 48 && top >= 0 && left >= 0 && bottom <= innerHeight && right <= innerWidth;
    if (element.matches("button, [role=button], [role=checkbox]")) return fits ? [] : element.ariaLabel;
    const mayScroll = /auto|scroll/.test(getComputedStyle(element).overflowY);
    return mayScroll && element.scrollHeight > element.clientHeight ? "scrolls" : [];
  });
}

for (const [perSide, ...screens] of [
  [12, { width: 360, height: 640 }, { width: 844, height: 340 }],
  [20, { width: 390, height: 844 }],
]) {
  test(`with ${perSide} a side, nothing scrolls, every target is 48 px, and the play buttons never move`, async ({
    open,
    server,
    link,
  }) => {
    const players = Array.from({ length: perSide }, (_, place) => ({
      name: `Maximiliane Featherstonehaugh ${place}`,
      jersey: 80 + place,
    }));
    const teams = ["Hawks", "Owls"].map((name) => ({ name: `The Very Long Name Valley ${name}`, players }));
    const league = await buildLeague(server.origin, { teams });

    for (const viewport of screens) {
      const [home, away] = league.teams;
      const { games } = await league.addMatchDay([{ home, away, kickoff: Date.now() }]);
      const page = await open(league.referee, `/games/${games[0].id}/record`, {
        viewport,
        origin: link.origin,
      });
      await see(page, "…Owls");
      link.set("down");
      const places = new Set();
      async function check() {
        expect(await page.evaluate(layoutFaults)).toEqual([]);
        const boxes = await button(page, /^(Safety|Flag pull)$/).evaluateAll((all) =>
          all.map((each) => JSON.stringify(each.getBoundingClientRect())),
        );
        if (boxes.length > 0) places.add(boxes.join());
      }
      for (const name of [
        /^All present.*Hawks/,
        /^All present.*Owls/,
        "Start game",
        "Completion",
        /^#80.*Hawks/,
        /^#81.*Hawks/,
        /^#82.*Owls/,
        /^Pass by #80/,
        /^Other number/,
        "9",
        "A player of the team",
        /^#83/,
        "Check-in",
        "Done",
      ]) {
        await expect(button(page, name)).toBeVisible();
        await check();
        await press(page, name);
      }

      const admin = await (await ApiGameDriver.open(league.admin, games[0].id)).begin();
      await admin.play(...by("safety", away, 0));
      link.set("up");
      await expect(button(page, /^Needs review/)).toBeVisible({ timeout: 30_000 });
      await check();
      expect(places.size).toBe(1);
      await press(page, "Touchdown by #9");
      await expectScore(page, 6, 0);
    }
  });
}

test("a double tap counts once, wherever its second half lands", async ({ open, server }) => {
  const { referee, hawks, liveGame } = await smallLeague(server);
  const game = await liveGame();
  const page = await open(referee, "/referee");
  for (const name of [
    /^Hawks 0–0 Owls/,
    "Completion",
    /^#7 Max/,
    /^#8 Mia/,
    /^Pass by #7/,
    /^#0 Zed/,
    "Touchdown by #0",
    "Sack",
    "Other number, Owls",
    "1",
    "A walk-on",
    /^Undo/,
    "Submit final",
  ]) {
    await page.waitForTimeout(400);
    await button(page, name).dblclick();
  }
  await see(page, "Review the sheet");
  await see(page, "Everything is sent");
  const { plays, attendance } = await game.sheet();
  const [max, mia, zed] = hawks.players.map(({ id }) => id);
  expect(plays.map(({ type, playerIds, undone }) => [type, playerIds, undone])).toEqual([
    ["completion", [max, mia], false],
    ["td", [zed, max], false],
    // A digit is the one key that is meant to be pressed twice.
    ["sack", [attendance.find(({ jersey }) => jersey === 11).userId], true],
  ]);
});

test("Back closes a view, the keyboard follows it, and the log keeps its place", async ({ open, server }) => {
  const { referee, hawks, liveGame } = await smallLeague(server);
  const game = await liveGame();
  await game.actAll(Array.from({ length: 30 }, () => intentOf(by("sack", hawks, 0))));
  const page = await open(referee, `/games/${game.id}`);
  await pressAll(page, "Record this game", "Touchdown", "Other number, Owls");
  await page.goBack();
  await see(page, "Touchdown: scorer?");
  await page.goBack();
  await expect(button(page, "Touchdown")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(page.getByRole("group", { name: "Jerseys" })).toBeFocused();
  for (const key of ["Tab", "Tab", "Enter"]) await page.keyboard.press(key);
  await expectScore(page, 6, 0);
  await expect(button(page, "Touchdown")).toBeFocused();

  await press(page, "Play log");
  await page.getByTestId("play-log").hover();
  await page.mouse.wheel(0, 600);
  await press(page, /^12 Sack/);
  await button(page, "Change team").hover();
  const scrolled = () => page.getByTestId("play-log").evaluate((log) => log.scrollTop);
  const before = await scrolled();
  await pressAll(page, "Change team", /^#7 Ole/);
  await expect(button(page, /^12 Sack · Owls/)).toBeInViewport();
  expect([before > 0, await scrolled()]).toEqual([true, before]);
  await press(page, "Done");
  await page.goBack();
  await pressAll(page, "Record this game", "Safety", "Back", "Back");
  await expect(page).toHaveURL(`/games/${game.id}`);

  await page.goto(`/games/${game.id}/record`);
  await pressAll(page, "Sack", "Other number, Owls");
  await page.goBack();
  await press(page, /^#7 Ole/);
  await expect(button(page, "Undo Sack #7")).toBeVisible();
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
  await touch(page.getByRole("checkbox", { name: /^#0 Nil Owl/ }));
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
