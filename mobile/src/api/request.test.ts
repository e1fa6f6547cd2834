import { endpoints } from "@flag-league/domain";
import { REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { getItem } from "expo-secure-store";
import { deviceStore } from "@/lib/device-store";
import { freshServer } from "@/testing/render-app";
import { currentSession, keepSession, request, rereadSession, useConnection } from ".";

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
