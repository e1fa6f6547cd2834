import AxeBuilder from "@axe-core/playwright";
import { endpoints } from "@flag-league/domain";
import { ApiGameDriver } from "../server/src/api-client/api-game";
import { askByLink, buildLeague, listPlayers } from "../server/src/api-client/api-league";
import { uploadPhoto } from "../server/src/testing/photo";
import { by, newUser, smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, expectScore, pickChip, pickTab, press, see } from "./support/screen";

const LONG = "Wolfeschlegelsteinhausenbergerdorff";

/** One user holds every role, in a league where every name is long and some cannot wrap. */
async function longNamedLeague(server) {
  const team = (name) => ({
    name,
    players: [0, 1, 2].map((jersey) => ({ name: `Maximiliane ${LONG} ${jersey}`, jersey, gender: "women" })),
  });
  const league = await buildLeague(server.origin, {
    settings: { name: `The Greater ${LONG} Valley Mixed League` },
    admin: {
      name: `${LONG} the Administrator`,
      email: `${LONG}.${crypto.randomUUID()}@example.com`.toLowerCase(),
    },
    teams: [team(`${LONG} Hawks`), team("Königlich-Württembergische Nachteulen von 1899 e.V.")],
  });
  const {
    admin: user,
    teams: [home, away],
    seasonId,
  } = league;
  await user.join(user, "referee", seasonId);
  await user.join(home.coach, "player", home.id);
  await home.coach.call(endpoints.addCoach, { params: { id: home.id }, body: { userId: user.id } });
  await away.coach.call(endpoints.sendInvite, {
    body: { kind: "player", scopeId: away.id, targetEmail: user.email },
  });
  await listPlayers(home.coach, home.id, [{ name: `Konstantina ${LONG}`, gender: "women", jersey: 88 }]);
  await askByLink(await newUser(server, `Konstantina ${LONG}`), home);
  await uploadPhoto(home.players[0]);
  const fixture = { home, away, kickoff: Date.now(), refereeId: user.id };
  const days = [await league.addMatchDay([fixture]), await league.addMatchDay([fixture, fixture])];
  const [final, live, scheduled] = await Promise.all(
    days.flatMap(({ games }) => games).map(({ id }) => ApiGameDriver.open(user, id)),
  );
  await (
    await final.begin()
  ).finish([...Array(17).fill(by("td", home, 0, 1)), ...Array(17).fill(by("td", away, 0, 1))], user);
  await (await live.begin()).play(...by("td", home, 0, 1));
  const slot = { seasonId, matchDayId: days[0].id, category: "women" };
  const award = await user.call(endpoints.giveAward, {
    body: { ...slot, userId: home.players[0].id, rating: 102 },
  });
  return { ...league, award, user, home, days, final, live, scheduled };
}

/** Each screen's address, with the buttons that lead to the sheets and views within it. */
const screensOf = ({ leagueId, seasonId, home, days, award, final, live, scheduled }) => [
  ...[
    "/",
    "/admin",
    "/coach",
    "/player",
    "/referee",
    "/account",
    "/profile",
    "/password",
    "/delete-account",
    "/notifications",
  ].map((path) => [path]),
  ...[
    "/notification-settings",
    "/invite",
    "/leagues/new",
    "/teams/new",
    "/no-such-page",
    "/reset-password",
  ].map((path) => [path]),
  ["/join", /^Team:/],
  ...["standings", "schedule", "leaders", "awards", "feed"].map((tab) => [`/leagues/${leagueId}?tab=${tab}`]),
  [`/leagues/${leagueId}/settings`, "Add an admin"],
  [`/seasons/${seasonId}`, "Close season"],
  ...["registrations", "match-days", `match-day?day=${days[1].id}`, "awards", "mvp"].map((part) => [
    `/seasons/${seasonId}/${part}`,
  ]),
  [`/seasons/${seasonId}/referees`, "Invite a referee"],
  [`/seasons/${seasonId}/awards?tab=history`, "Revoke"],
  [`/awards/${award.id}`],
  [`/seasons/${seasonId}/mvp?scope=${days[0].id}&category=mixed`, /^1 /, /^Confirm/],
  ...["attendance", "compare", "projection"].map((tab) => [`/seasons/${seasonId}/reports?tab=${tab}`]),
  [`/teams/${home.id}`, /^Edit .* 1$/],
  [`/teams/${home.id}/add-players`],
  ...["schedule", "stats"].map((tab) => [`/teams/${home.id}?tab=${tab}`]),
  [`/players/${home.players[0].id}`],
  [`/games/${live.id}`, "Forfeit"],
  ...["box", "history"].map((tab) => [`/games/${final.id}?tab=${tab}`]),
  [`/games/${final.id}/record`],
  [`/games/${scheduled.id}/record`],
  [`/games/${live.id}/record`, "Sack", /^Other number/, "Back", "Cancel", "Play log", "Done", "Submit final"],
];

/** In the page: text or controls that run past the screen's edge, other than in a row made to scroll sideways. */
function cutOffElements() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("[dir=auto], button, input")]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    })
    .map((element) => element.textContent);
}

const VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

async function audit(page, name, testInfo) {
  await expect(
    page.getByRole("heading", { level: 1 }).or(page.getByRole("status")).or(page.getByRole("dialog")).first(),
  ).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  const number = String(testInfo.annotations.push({ type: "screen", description: name })).padStart(2, "0");
  for (const viewport of VIEWPORTS) {
    const where = `${name} at ${viewport.width} px`;
    await page.setViewportSize(viewport);
    await page.waitForTimeout(200);
    await page.screenshot({ path: testInfo.outputPath(`${viewport.width}-${number}.png`) });
    expect.soft(await page.evaluate(cutOffElements), where).toEqual([]);
    // The two phones have one layout.
    if (viewport.width === 390) continue;
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
    const findings = serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(findings, where).toEqual([]);
  }
}

test("every screen fits each width with long names, and has no serious axe finding", async ({
  open,
  server,
}, testInfo) => {
  test.setTimeout(1_200_000);
  const league = await longNamedLeague(server);
  const visitor = await open(undefined, "/");
  await audit(visitor, "sign-in", testInfo);
  await press(visitor, /Create an account/);
  await press(visitor, "Create account");
  await audit(visitor, "sign-up", testInfo);
  await visitor.getByLabel("Email").fill(`${crypto.randomUUID()}@example.com`);
  await visitor.getByLabel("Password").fill("a long password");
  await press(visitor, "Create account");
  await see(visitor, "Set up your profile");
  await audit(visitor, "welcome", testInfo);

  const page = await open(league.user, "/");
  for (const [path, ...steps] of screensOf(league)) {
    await page.goto(path);
    await audit(page, path, testInfo);
    for (const step of steps) {
      await button(page, step).first().click();
      await audit(page, `${path} after ${step}`, testInfo);
    }
  }
});

test("Back and reload keep the place", async ({ open, server }) => {
  const { hawks, finalGame, newGame } = await smallLeague(server);
  await finalGame([by("td", hawks, 0)]);
  await newGame();
  const page = await open(hawks.players[0]);
  await press(page, /^Valley League/);
  await pickTab(page, "Schedule");
  await pickChip(page, "Day 1");
  await press(page, /^Hawks 6–0 Owls/);
  await pickTab(page, "Box score");
  await page.reload();
  await expect(page.getByRole("tab", { name: "Box score" })).toHaveAttribute("aria-selected", "true");
  await page.goBack();
  await expect(page.getByRole("radio", { name: "Day 1" })).toBeChecked();
  await press(page, /^Hawks 6–0 Owls/);
  await press(page, "Back");
  await expect(page.getByRole("radio", { name: "Day 1" })).toBeChecked();
});

test("a link opened before signing in leads on to its page, but never to another site", async ({
  open,
  server,
}) => {
  const { hawks } = await smallLeague(server);
  for (const [path, arrival] of [
    [`/teams/${hawks.id}?tab=schedule`, "No games yet"],
    ["/sign-in?next=//example.com", "Hello, Hawks"],
  ]) {
    const page = await open(undefined, path);
    await page.getByLabel("Email").fill(hawks.coach.email);
    await page.getByLabel("Password").fill("made-up-league");
    await page.keyboard.press("Enter");
    await see(page, arrival);
  }
});

test("a form, a menu, a sheet and the recorder all work by keyboard alone", async ({ open, server }) => {
  const { admin, seasonId, newGame } = await smallLeague(server, { minPlayers: 1 });
  const game = await newGame();
  const page = await open(admin, `/seasons/${seasonId}/match-days`, {
    viewport: { width: 1280, height: 800 },
  });
  async function activate(role, name, key = "Enter") {
    const target = page.getByRole(role, { name }).first();
    await expect(target).toBeVisible();
    for (
      let presses = 0;
      presses < 60 && !(await target.evaluate((element) => element === document.activeElement));
      presses += 1
    )
      await page.keyboard.press("Tab");
    await expect(target).toBeFocused();
    await expect(target).not.toHaveCSS("outline-style", "none");
    await page.keyboard.press(key);
  }

  for (const name of [
    "Edit match day 1",
    /^Field:/,
    "Field 3",
    "Save match day",
    /^Hawks v Owls.*Field 3/,
    "Forfeit",
  ])
    await activate("button", name);
  await page.keyboard.press("Escape");
  await activate("button", "Record this game");
  await activate("checkbox", /Max Hawk/, "Space");
  await activate("checkbox", /Ole Owl/);
  for (const name of ["Start game", /^Touchdown/, /Max Hawk/]) await activate("button", name);
  await expectScore(page, 6, 0);
  await expect.poll(() => game.sheet()).toMatchObject({ field: "Field 3", homeScore: 6 });
});
