import { endpoints } from "@flag-league/domain";
import { REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { fireEvent, screen } from "expo-router/testing-library";
import Storage from "expo-sqlite/kv-store";
import { queryClient } from "@/api";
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
const HAWK_7 = "#7 Hawk 7, Hawks";

let server;
beforeEach(() => (server = freshServer()));

const onServer = () => server.games.stored("game");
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

async function killAndReopen(path) {
  screen.unmount();
  queryClient.clear();
  await renderApp(server, undefined, path);
}

test("a play takes two taps and one request, with the screen awake and a tick", async () => {
  await openLiveGame();
  jest.clearAllMocks();
  await press("Touchdown", HAWK_7);
  expect([fetch.mock.calls.length, impactAsync.mock.calls.length]).toEqual([1, 1]);
  await press("Extra point 2", HAWK_7);
  expect(shownScore()).toBe("8-0");
  expect(onServer().stats.find(({ userId }) => userId === "hawks-7")).toMatchObject({ td: 1, xp: 1 });
  await killAndReopen(RECORDER);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test("an assigned game is recorded offline from check-in to submit, across a kill", async () => {
  await renderApp(server, REFEREE, "/referee");
  await screen.findByText("Ready offline");
  goOffline();
  await killAndReopen("/referee");
  await press(/^Hawks v Owls/, "All present, Hawks", "All present, Owls", "Start game");
  await press("Touchdown", HAWK_7, "Extra point 1", HAWK_7, "Interception", "No player, Owls");
  await killAndReopen(RECORDER);
  expect(screen.getByText("Offline – 3 plays pending")).toBeVisible();
  await press("Submit final", "Submit sheet");
  expect(screen.getByText(/^Saved on this phone, not sent yet/)).toBeVisible();
  await reconnect();
  expect(onServer()).toMatchObject({ state: "submitted", homeScore: 7, awayScore: 0, plays: { length: 3 } });
});

test("a game long delayed can be recorded offline, and arrives once an admin has started it", async () => {
  server.games.edit("game", { startsAt: new Date(Date.now() - 3 * 3_600_000).toISOString() });
  await renderApp(server, REFEREE, RECORDER);
  await screen.findByText("Check-in");
  goOffline();
  await press("All present, Hawks", "All present, Owls", "Start game", "Start anyway", "Touchdown", HAWK_7);
  await reconnect();
  expect(screen.getByText(/an admin has to start this game/)).toBeVisible();
  actOnServer(server, { kind: "start" });
  await press("Retry");
  expect(onServer().homeScore).toBe(6);
});

test("one touchdown and Undo twice is 0-0, and no error", async () => {
  await openLiveGame();
  await press("Touchdown", HAWK_7, "Undo Touchdown #7", "Undo");
  expect([shownScore(), onServer().homeScore, screen.queryByRole("alert")]).toEqual(["0-0", 0, null]);
});

test("a second tap at the same spot is dropped, and one elsewhere is not", async () => {
  await openLiveGame();
  const tapAt = (name, pageX) =>
    fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { pageX, pageY: 500 } });
  tapAt("Touchdown", 60);
  tapAt(HAWK_7, 64);
  expect(shownScore()).toBe("0-0");
  tapAt(HAWK_7, 120);
  await passTime(50);
  expect(shownScore()).toBe("6-0");
});

test("another referee is refused", async () => {
  await renderApp(server, OTHER_REFEREE, RECORDER);
  expect(await screen.findByText("You are not this game's referee")).toBeVisible();
});

test("a game that was given to someone else is refused offline too", async () => {
  await openLiveGame();
  server.games.edit("game", { refereeId: OTHER_REFEREE.userId });
  await killAndReopen("/referee");
  goOffline();
  await killAndReopen(RECORDER);
  expect(await screen.findByText("You are not this game's referee")).toBeVisible();
});

test.each(["timeout", 401, 409])("a %s is got over without the referee", async (fault) => {
  await openLiveGame();
  server.fail(fault, { only: endpoints.play });
  await press("Safety", HAWK_7);
  await passTime(12_000);
  expect(onServer()).toMatchObject({ homeScore: 2, plays: { length: 1 } });
  expect(screen.getByText("Everything is sent")).toBeVisible();
});

test("a 403 holds the sheet until Retry", async () => {
  await openLiveGame();
  server.fail(403, { only: endpoints.play });
  await press("Safety", HAWK_7);
  await passTime(60_000);
  expect([screen.getByText("You no longer have access"), onServer().homeScore]).toEqual([
    expect.anything(),
    0,
  ]);
  await press("Retry");
  expect(onServer().homeScore).toBe(2);
});

test("a review never interrupts a play, and can be put off", async () => {
  await openLiveGame();
  goOffline();
  await press("Touchdown", HAWK_7, "Extra point 1");
  actOnServer(server, { kind: "play", type: "safety", teamId: "owls", playerIds: [] });
  await reconnect();
  await press(HAWK_7, "Later", "Sack", HAWK_7, "Needs review – 3 plays pending");
  expect(onServer().homeScore).toBe(0);
  await press("Keep 3, discard 0");
  expect([shownScore(), onServer().homeScore]).toEqual(["7-2", 7]);
});

test("a play that cannot be stored is not counted", async () => {
  await openLiveGame();
  Storage.setItemSync.mockImplementationOnce(() => {
    throw new Error("database or disk is full");
  });
  await press("Touchdown", HAWK_7);
  expect(screen.getByText(/^Not recorded: this device's storage is full/)).toBeVisible();
  expect([shownScore(), onServer().homeScore]).toEqual(["0-0", 0]);
});
