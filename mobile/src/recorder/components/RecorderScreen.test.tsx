import { playersOf } from "@flag-league/domain";
import { REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import {
  actOnServer,
  freshServer,
  OTHER_REFEREE,
  passTime,
  press,
  renderApp,
  startOnServer,
} from "@/testing/render-app";

const RECORDER = "/games/game/record";
const [HAWK_0, HAWK_7, HAWK_8] = [0, 7, 8].map((jersey) => `#${jersey} Hawk ${jersey}, Hawks`);
const OWL_7 = "#7 Owl 7, Owls";

let server;
beforeEach(() => (server = freshServer()));

const onServer = () => server.games.stored("game");
const playsOnServer = () => onServer().plays.map((play) => [play.type, ...playersOf(play)].join(" ").trim());
const shownScore = () =>
  ["home", "away"].map((side) => screen.getByTestId(`${side}-score`).props.children).join("-");
const goOffline = () => server.fail("offline", { times: Infinity });

async function openLiveGame() {
  startOnServer(server);
  await renderApp(server, REFEREE, RECORDER);
  await screen.findByText("Everything is sent");
}

async function reconnect() {
  server.recover();
  await passTime(16_000);
}

async function tick(name) {
  fireEvent.press(screen.getByRole("checkbox", { name }));
  await passTime(50);
}

test("a down takes three taps, each with a tick, and a tap wins back a wake lock that was refused", async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error("Not during a tap"));
  await openLiveGame();
  jest.clearAllMocks();
  await press("Completion", HAWK_7, HAWK_8, OWL_7, "Pass by #7, Hawks", HAWK_0, "Touchdown by #0");
  expect([impactAsync.mock.calls.length, activateKeepAwakeAsync.mock.calls.length]).toEqual([6, 1]);
  await passTime(1000);
  expect(playsOnServer()).toEqual(["completion hawks-7 hawks-8", "flagPull owls-7", "td hawks-0 hawks-7"]);
  await press("Undo Touchdown #0", "Undo Flag pull #7", "Undo Completion #7", "Undo");
  await passTime(1000);
  expect([shownScore(), onServer().homeScore, screen.queryByRole("alert")]).toEqual(["0-0", 0, null]);
});

test("offline, a missed play is put in, and a submitted sheet is recalled and corrected", async () => {
  await openLiveGame();
  goOffline();
  await press(
    "Touchdown",
    HAWK_7,
    "Touchdown",
    OWL_7,
    "Play log",
    "Touchdown · Owls",
    "Put in a play before",
  );
  await press("Extra point 1", "No player, Hawks", "Done", "Submit final");
  expect(screen.getByRole("button", { name: "Undo Extra point 1" })).toBeVisible();
  fireEvent.changeText(screen.getByLabelText("Note for the admins"), "Short second half");
  await press(
    "1 play has no player.",
    "Add scorer",
    HAWK_8,
    "Done",
    "Keep recording",
    "Submit final",
    "Submit sheet",
  );
  expect(screen.getByText(/^Saved on this phone, not sent yet/)).toBeVisible();
  await press(
    "Recall the sheet",
    "Play log",
    "Extra point 1 · Hawks",
    "Change type",
    "Extra point 2",
    "Done",
    "Submit final",
  );
  expect(screen.getByLabelText("Note for the admins")).toHaveDisplayValue("Short second half");
  await press("Submit sheet");
  await reconnect();
  expect(onServer()).toMatchObject({ state: "submitted", homeScore: 8, awayScore: 6 });
  expect(playsOnServer()).toEqual(["td hawks-7", "xp2 hawks-8", "td owls-7"]);
});

test("offline, shirts are swapped, a walk-on scores in five taps, and a taken number is asked about", async () => {
  await openLiveGame();
  goOffline();
  await press("Check-in", "Other number, Hawks", "8", "A player of the team", HAWK_7);
  await tick(HAWK_0);
  await press("Done", "Touchdown", "#8 Hawk 7, Hawks");
  await press("Touchdown", "Other number, Hawks", "0", "0", "A walk-on", "Check-in");
  await tick(HAWK_0);
  expect(screen.getByText("#0 is worn by a walk-on.")).toBeVisible();
  await press("5", "Check in with this number");
  await reconnect();
  const hawks = onServer().attendance.filter(({ teamId, present }) => teamId === "hawks" && present);
  expect(hawks.map(({ jersey, displayName }) => `${jersey} ${displayName}`)).toEqual([
    "0 #0",
    "5 Hawk 0",
    "7 Hawk 8",
    "8 Hawk 7",
  ]);
  expect(playsOnServer()).toEqual(["td hawks-7", `td ${hawks[0].userId}`]);
});

test("the system's Back closes the picker, and only then the recorder", async () => {
  startOnServer(server);
  await renderApp(server, REFEREE, "/games/game");
  await press("Record this game", "Touchdown");
  act(() => router.back());
  expect(screen.getByRole("button", { name: "Touchdown" })).toBeVisible();
  act(() => router.back());
  expect(screen).toHavePathname("/games/game");
});

test("a no-show is reported, and check-in stays up when someone else starts the game", async () => {
  await renderApp(server, REFEREE, RECORDER);
  await press("No-show");
  fireEvent.press(screen.getByRole("radio", { name: "Owls" }));
  await press("Tell the admins");
  await passTime(1000);
  expect(onServer().noShowTeamIds).toEqual(["owls"]);
  actOnServer(server, { kind: "start" });
  await press("All present, Hawks");
  await passTime(1000);
  await press("All present, Owls", "Done", "Safety", OWL_7);
  expect(shownScore()).toBe("0-2");
});

test("another referee is refused", async () => {
  await renderApp(server, OTHER_REFEREE, RECORDER);
  expect(await screen.findByText("You are not this game's referee")).toBeVisible();
});
