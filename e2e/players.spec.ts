import { endpoints } from "@flag-league/domain";
import { buildLeague } from "../server/src/api-client/api-league";
import { by, MINUTE, smallLeague } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import {
  button,
  checkInAndStart,
  expectScore,
  field,
  fill,
  pickChip,
  pickTab,
  press,
  recordPlay,
  see,
  shownCode,
  storedForOffline,
  submitSheet,
  text,
} from "./support/screen";

const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };
const TEAMS = ["Hawks", "Owls", "Bears", "Foxes", "Otters", "Comets", "Herons", "Lynx"];
const GIVEN_NAMES = "Ana Bo Cleo Dev Eli Fay Gus Hana Ivo Jo Kai Lea Moe Nia".split(" ");

const LAYOUTS = [
  (players) => players.map(([jersey, name]) => `${jersey} ${name}`).join("\n"),
  (players) => `Our roster:\n\n${players.map(([jersey, name]) => `${name} #${jersey}`).join("\n")}\n`,
  (players) => ["No.\tName\tGender", ...players.map((cells) => `${cells.join("\t")}\tM`)].join("\r\n"),
  (players) => players.map(([, name]) => name).join("\n"),
];

async function pressEach(page, ...names) {
  for (const name of names) await press(page, name);
}

async function signUp(page, name) {
  await fill(page, {
    Email: `${name.replace(/\W/g, "")}${Date.now()}@example.com`,
    Password: "a long password",
  });
  await press(page, "Create account");
  await fill(page, { Name: name });
  await pickChip(page, "Women");
  await press(page, "Continue");
  return page;
}

test("8 teams of 14 are ready with 10 accounts, and each roster takes one paste and 3 taps", async ({
  open,
}) => {
  test.setTimeout(240_000);
  const newcomer = async (name, path = "/sign-up") => signUp(await open(undefined, path, CLIPBOARD), name);
  const admin = await newcomer("Ada Admin");
  await press(admin, /^Create a league/);
  await fill(admin, { "League name": "Valley League" });
  await pressEach(admin, "Create league", "Open registration");
  const joinCode = await shownCode(admin, "Join code");

  for (const [place, team] of TEAMS.entries()) {
    const coach = await newcomer(`${team} Coach`);
    await press(coach, /^Create a team/);
    await fill(coach, { "Team name": team });
    await press(coach, "Create team");

    const list = LAYOUTS[place % LAYOUTS.length](GIVEN_NAMES.map((name, jersey) => [jersey, `${name} Holt`]));
    await coach.evaluate((copied) => navigator.clipboard.writeText(copied), list);
    await press(coach, "Add players");
    await expect(field(coach, "Players")).toBeFocused();
    await coach.keyboard.press("ControlOrMeta+V");
    await pickChip(coach, "Women");
    await press(coach, "Save 14 players");

    await press(coach, "Join a league");
    await fill(coach, { Code: joinCode });
    await press(coach, "Ask to join");
    await see(coach, "Players · 14 of 20");
    await coach.close();
  }

  await pressEach(admin, /^Registrations/, ...TEAMS.map((team) => `Approve ${team}`));
  await see(admin, "Approved · 8");
  await expect(text(admin, /14 players/)).toHaveCount(8);
  await pressEach(admin, "Back", /^Referees/, "Invite a referee");
  const referee = await newcomer("Remy Referee");
  await pickTab(referee, "Account");
  await admin.getByLabel(/email$/).fill(
    await text(referee, /@example\.com$/)
      .first()
      .textContent(),
  );
  await pressEach(admin, "Make invite", "Copy link");
  await referee.goto(await admin.evaluate(() => navigator.clipboard.readText()));
  await press(referee, "Accept invite");
  await press(admin, "Close");
  await see(admin, "Remy Referee");
  await pressEach(admin, "Back", "Start season", "Start now");
  await expect(admin.getByTestId("season-status").locator("visible=true")).toHaveText("Active");
});

test("a day offline with listed players, a walk-on and swapped shirts ends with its MVP signed up", async ({
  open,
  server,
  link,
}) => {
  test.setTimeout(180_000);
  const listed = (...names) => names.map((name, at) => ({ name, gender: "women", jersey: 7 + at }));
  const { admin, referee, seasonId, teams, addMatchDay } = await buildLeague(server.origin, {
    settings: { minPlayers: 2 },
    teams: [
      { name: "Hawks", listed: listed("Ana Díaz", "Bea Holt", "Cleo Juric") },
      { name: "Owls", listed: listed("Oda Keane", "Nia Farrow") },
    ],
  });
  const [hawks, owls] = teams;
  const kickoff = Date.now() - 30 * MINUTE;
  const day = await addMatchDay([
    { home: hawks, away: owls, kickoff },
    { home: owls, away: hawks, kickoff: kickoff + 60 * MINUTE },
  ]);

  const phone = await open(referee, "/referee", { origin: link.origin });
  await expect(text(phone, "Ready offline")).toHaveCount(2);
  await storedForOffline(phone);
  link.set("down");
  await press(phone, /^Hawks v Owls/);
  await checkInAndStart(phone);
  await pressEach(
    phone,
    "Touchdown",
    "Other number, Hawks",
    "8",
    "A player of the team",
    "#7 Ana Díaz, Hawks",
  );
  await pressEach(phone, "Interception", "#7 Bea Holt, Hawks");
  await pressEach(phone, "Touchdown", "Other number, Owls", "2", "3", "A walk-on");
  await pressEach(phone, "Touchdown", "#8 Ana Díaz, Hawks");
  await expectScore(phone, 12, 6);
  await submitSheet(phone);
  await see(phone, /^Saved on this phone/);
  await pressEach(phone, "Back", /^Owls v Hawks/);
  await checkInAndStart(phone);
  await pressEach(phone, "Touchdown", "#7 Ana Díaz, Hawks");
  await recordPlay(phone, "Sack", "Oda Keane");
  await submitSheet(phone);
  link.set("up");
  await phone.evaluate(() => window.dispatchEvent(new Event("online")));

  for (const params of day.games) {
    const sheet = () => admin.call(endpoints.game, { params });
    await expect.poll(async () => (await sheet()).state, { timeout: 45_000 }).toBe("submitted");
    expect((await sheet()).plays.filter(({ playerIds }) => playerIds.length === 0)).toEqual([]);
  }

  const owlsCoach = await open(owls.coach, "/notifications");
  await pressEach(owlsCoach, /^(Unread.*)?Who was #23 in/, /^Who was #23\?/, "Someone new");
  await fill(owlsCoach, { Name: "Tess Moreau" });
  await pickChip(owlsCoach, "Women");
  await press(owlsCoach, "Save player");
  await see(owlsCoach, "#23 is Tess Moreau");

  const desk = await open(admin);
  for (const { id } of day.games) {
    await desk.goto(`/games/${id}`);
    await press(desk, "Confirm result");
    await expect(button(desk, "Confirm result")).toHaveCount(0);
  }
  await desk.goto(`/seasons/${seasonId}/mvp`);
  await pickChip(desk, "Day 1");
  await pickTab(desk, "Women's");
  await pressEach(desk, "Confirm Ana Díaz", "Give the award");
  await expect(desk.getByRole("group", { name: "MVP: Ana Díaz" })).toBeVisible();

  const coach = await open(hawks.coach, `/teams/${hawks.id}`, CLIPBOARD);
  await pressEach(coach, "Team link", "Copy link", "Close");
  const ana = await signUp(
    await open(undefined, await coach.evaluate(() => navigator.clipboard.readText())),
    "Ana Diaz Ruiz",
  );
  await see(ana, "Hawks");
  await press(ana, "Ask to join");
  await press(coach, /^Ana Diaz Ruiz Asked/);
  await expect(button(coach, /^This is/).first()).toHaveText("This is Ana Díaz, #7");
  await press(coach, "This is Ana Díaz, #7");

  await pressEach(ana, "Open team", /^Ana Diaz Ruiz #7/);
  await see(ana, /women's MVP/);
  await see(ana, "18");
  await pickChip(desk, "Season");
  await expect(button(desk, "Confirm Tess Moreau")).toBeVisible();
  await expect(desk.getByRole("radio", { name: /Ana D/ })).toHaveCount(0);
});

test("a coach who plays is removed in two steps, and a player who leaves keeps their stats", async ({
  open,
  server,
}) => {
  const { hawks, finalGame } = await smallLeague(server);
  const [max, mia] = hawks.players;
  await finalGame([by("td", hawks, 1)]);
  const path = `/teams/${hawks.id}`;
  const [coach, maxPhone, miaPhone] = [
    await open(hawks.coach, path),
    await open(max, path),
    await open(mia, path),
  ];

  await pressEach(coach, "Edit Max Hawk", "Make a coach", "Make coach");
  await expect(button(maxPhone, "Add players")).toBeVisible();
  await pressEach(coach, "Edit Max Hawk", "Remove from roster");
  await see(coach, /stay a coach/);
  await pressEach(coach, "Remove player", "Remove Max Hawk as a coach", "Remove coach");
  await expect(button(maxPhone, "Add players")).toHaveCount(0);
  await press(maxPhone, "My stats");
  await see(maxPhone, /Owls/);

  await pressEach(miaPhone, "Leave this team", "Leave team");
  await see(coach, "Players · 1 of 20");
  await pickTab(miaPhone, "Account");
  await press(miaPhone, /^My stats/);
  await see(miaPhone, /Owls/);
  await expect(button(miaPhone, /Owls/)).toHaveCount(0);
});
