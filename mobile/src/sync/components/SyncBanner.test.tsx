import { endpoints, HOUR_MS } from "@flag-league/domain";
import { madeUpGame, REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { screen } from "expo-router/testing-library";
import { openDatabaseSync } from "expo-sqlite";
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
const goOffline = () => server.fail("offline", { times: Infinity });
const expectToSee = (text) => expect(screen.getByText(text)).toBeVisible();

async function openLiveGame() {
  startOnServer(server);
  await renderApp(server, REFEREE, RECORDER);
  await screen.findByText("Everything is sent");
}

async function reconnect() {
  server.recover();
  await passTime(2000);
}

async function killAndReopen(path) {
  screen.unmount();
  queryClient.clear();
  await renderApp(server, undefined, path);
}

test("an assigned game is recorded offline across a kill, and the banner always says what waits", async () => {
  server.games.put(madeUpGame({ id: "next", homeTeamName: "Bears", startsAt: onServer().startsAt }));
  await renderApp(server, REFEREE, "/referee");
  expect(await screen.findAllByText("Ready offline")).toHaveLength(2);
  goOffline();
  await killAndReopen("/referee");
  await press(/^Hawks v Owls/, "All present, Hawks", "All present, Owls", "Start game");
  expectToSee("Offline – check-in pending");
  await press("Touchdown", HAWK_7, "Extra point 1", HAWK_7, "Interception", "No player, Owls");
  await killAndReopen("/games/next/record");
  expectToSee("Offline – 1 other game pending");
  await killAndReopen(RECORDER);
  expectToSee("Offline – 3 plays pending");

  fetch.mockClear();
  await reconnect();
  expect(fetch.mock.calls.filter(([, { method }]) => method === "POST")).toHaveLength(1);
  goOffline();
  await press(/^Undo/);
  expectToSee("Offline – undo pending");
  await press("Submit final", "Submit sheet");
  expectToSee("Offline – submit pending");
  await reconnect();
  expectToSee("Everything is sent");
  expect(onServer()).toMatchObject({ state: "submitted", homeScore: 7, plays: { length: 3 } });
});

test("a timeout, a 401 and a 409 are each got over without the referee, and a 403 holds until Retry", async () => {
  await openLiveGame();
  for (const fault of ["timeout", 401, 409, 403]) {
    server.fail(fault, { only: endpoints.gameActions });
    await press("Safety", HAWK_7);
    await passTime(12_000);
  }
  expect(onServer().homeScore).toBe(6);
  await press("Held – 1 play not sent");
  expectToSee("You no longer have access");
  await press("Retry");
  expect(onServer().homeScore).toBe(8);
  expectToSee("Everything is sent");
});

test("a game long delayed is recorded offline, and arrives once an admin has started it", async () => {
  server.games.edit("game", { startsAt: new Date(Date.now() - 3 * HOUR_MS).toISOString() });
  await renderApp(server, REFEREE, RECORDER);
  await screen.findByText("Everything is sent");
  goOffline();
  await press("All present, Hawks", "All present, Owls", "Start game", "Start anyway", "Touchdown", HAWK_7);
  await reconnect();
  await press("Held – 1 play not sent");
  expectToSee(/an admin has to start this game/);
  actOnServer(server, { kind: "start" });
  await killAndReopen("/");
  expect(onServer().homeScore).toBe(6);
});

test("a review waits to be opened, keeps its choices through Later, and shows the score that results", async () => {
  await openLiveGame();
  goOffline();
  await press("Touchdown", HAWK_7, "Extra point 1");
  jest.setSystemTime(Date.now() + HOUR_MS / 4);
  actOnServer(
    server,
    { kind: "play", type: "td", teamId: "hawks", playerIds: [] },
    { kind: "play", type: "safety", teamId: "owls", playerIds: [] },
  );
  await reconnect();
  await press(HAWK_7, "Needs review – 2 plays pending");
  expectToSee("1 choice left to make");
  await press("Use mine", "Later", "Sack", HAWK_7, "Needs review – 3 plays pending");
  expectToSee("Result: Hawks 7–2 Owls");
  expect(onServer().plays).toHaveLength(2);
  await press("Accept and send");
  expect(onServer()).toMatchObject({ homeScore: 7, awayScore: 2 });
});

test("a game that was given to someone else is refused offline too", async () => {
  await openLiveGame();
  await press("Touchdown", HAWK_7);
  server.games.edit("game", { refereeId: OTHER_REFEREE.userId });
  await killAndReopen("/referee");
  goOffline();
  await killAndReopen(RECORDER);
  expectToSee("You are not this game's referee");
});

test("with storage full a play is not counted, and the earlier ones are sent", async () => {
  await openLiveGame();
  goOffline();
  await press("Touchdown", HAWK_7);
  const full = () => {
    throw new Error("database or disk is full");
  };
  await openDatabaseSync("").runSync.withImplementation(full, async () => {
    await press("Safety", HAWK_7);
    expectToSee(/^Not recorded: this device's storage is full/);
    await reconnect();
    expectToSee("Storage is full – nothing pending");
  });
  await passTime(16_000);
  expectToSee("Everything is sent");
  expect(onServer().homeScore).toBe(6);
});

test("an app that cannot understand its server says that it is out of date, and keeps its queue", async () => {
  await openLiveGame();
  fetch.mockImplementation((address, options) =>
    address.endsWith("/actions") ? new Response('{"stored":[]}') : server.fetch(address, options),
  );
  await press("Touchdown", HAWK_7);
  expectToSee("App out of date – 1 play pending");
  fetch.mockImplementation(server.fetch);
  await passTime(16_000);
  expect(onServer().homeScore).toBe(6);
});
