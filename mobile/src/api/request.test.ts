import { endpoints } from "@flag-league/domain";
import { ADMIN, REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { getItem, setItem } from "expo-secure-store";
import { deviceStore } from "@/lib/device-store";
import { freshServer } from "@/testing/render-app";
import { currentSession, dropSession, keepSession, request, rereadSession, useConnection } from ".";

let server;
beforeEach(() => {
  jest.useFakeTimers();
  server = freshServer();
  keepSession(server.sessionOf(REFEREE.userId));
});

const readGame = (userId) => request(endpoints.game, { params: { id: "game" } }, userId);
const pathsFetched = () => fetch.mock.calls.map(([address]) => address.split("/").at(-1));

test("tokens go to the secure store alone, and one that is too long for it is not kept", () => {
  keepSession({ ...currentSession(), refreshToken: "secret-refresh", accessToken: "x".repeat(3000) });
  expect([getItem("refresh-token"), getItem("access-token")]).toEqual(["secret-refresh", ""]);
  expect(deviceStore.keys().map(deviceStore.get).join()).not.toContain("secret-refresh");
  rereadSession();
  expect(currentSession()).toMatchObject({ userId: "referee", refreshToken: "secret-refresh" });
});

describe("the keychain", () => {
  function refuse() {
    throw new Error("User interaction is not allowed.");
  }

  /** Who a new launch finds signed in. Only the device's two stores outlive the app. */
  function userAtNextLaunch() {
    let session;
    jest.isolateModules(() => {
      jest.doMock("expo-secure-store", () => ({ getItem, setItem }));
      jest.doMock("@/lib/device-store", () => ({ deviceStore }));
      session = require("./session").currentSession();
    });
    return session?.userId;
  }

  test("keeps a sign-in for the next launch, until the user signs out", () => {
    expect(userAtNextLaunch()).toBe("referee");
    dropSession();
    expect([userAtNextLaunch(), getItem("refresh-token")]).toEqual([undefined, ""]);
  });

  test("may be without an access token that was too long, which a refresh then replaces", async () => {
    keepSession({ ...currentSession(), accessToken: "x".repeat(2049) });
    rereadSession();
    await readGame();
    expect([pathsFetched(), getItem("access-token")]).toEqual([["game", "refresh", "game"], "referee"]);
  });

  test("that cannot be read starts the app signed out, and loses nothing", () => {
    getItem.withImplementation(refuse, () => expect(userAtNextLaunch()).toBeUndefined());
    expect(userAtNextLaunch()).toBe("referee");
  });

  test("that refuses a write keeps the new user in until the app closes, and never brings back the last", async () => {
    setItem.withImplementation(refuse, () => keepSession(server.sessionOf(ADMIN.userId)));
    rereadSession();
    await expect(readGame(ADMIN.userId)).resolves.toMatchObject({ id: "game" });
    expect(userAtNextLaunch()).toBeUndefined();
  });

  test("that refuses to forget still signs the user out for good", () => {
    setItem.withImplementation(refuse, dropSession);
    expect([currentSession(), userAtNextLaunch()]).toEqual([null, undefined]);
  });

  test("that outlived an uninstall, as on iOS, signs nobody in", () => {
    deviceStore.keys().forEach(deviceStore.remove);
    expect([getItem("refresh-token"), userAtNextLaunch()]).toEqual(["referee", undefined]);
  });
});

test("requests that get 401 together share one refresh, and are sent again", async () => {
  keepSession({ ...currentSession(), accessToken: "expired" });
  await Promise.all([readGame(), readGame()]);
  expect(pathsFetched()).toEqual(["game", "game", "refresh", "game", "game"]);
});

test("only a refresh that the server refuses signs the user out", async () => {
  server.fail(401, { times: 2, only: endpoints.game });
  server.fail("offline", { only: endpoints.refresh });
  await expect(readGame()).rejects.toMatchObject({ isTemporary: true });
  expect(currentSession()).not.toBeNull();
  server.fail(401, { only: endpoints.refresh });
  await expect(readGame()).rejects.toMatchObject({ status: 401 });
  expect(currentSession()).toBeNull();
});

test("a 403 on a write says that access has gone", async () => {
  server.fail(403);
  const body = { clientId: "a", version: 0, at: new Date().toISOString() };
  await expect(request(endpoints.start, { params: { id: "game" }, body })).rejects.toThrow(
    "You no longer have access",
  );
});

test("a server that hangs is given up on, and counts as offline", async () => {
  server.fail("timeout");
  const outcome = readGame().catch((error) => error);
  await jest.advanceTimersByTimeAsync(8000);
  expect([(await outcome).isTemporary, useConnection.getState().online]).toEqual([true, false]);
});

test.each([
  [200, "<h1>Log in</h1>"],
  [200, "{}"],
  [401, '{"error":"login required"}'],
  [403, "Blocked"],
  [503, '{"code":"busy","message":"Busy."}'],
])("a reply of %s %s is not our server's verdict", async (status, body) => {
  fetch.mockResolvedValue(new Response(body, { status }));
  await expect(readGame()).rejects.toMatchObject({ isTemporary: true });
  expect(currentSession()).not.toBeNull();
});

test("one user's request is never sent as another", async () => {
  await expect(readGame("someone-who-signed-out")).rejects.toMatchObject({ status: 401 });
  expect(pathsFetched()).toEqual([]);
});
