import { endpoints } from "@flag-league/domain";
import { keepSession } from "@/api";
import { freshServer, NEWCOMER } from "@/testing/render-app";
import { createLocalPushService } from "./push-service";

let server, items;
beforeEach(() => {
  jest.useFakeTimers();
  server = freshServer();
  keepSession(server.sessionOf(NEWCOMER.userId));
  items = [];
  server.on(endpoints.notifications, () => ({ items, nextCursor: null, unreadCount: items.length }));
});

const arrive = (text, unread = true) =>
  items.unshift({
    id: String(items.length + 1),
    type: "result",
    text,
    refKind: "game",
    refId: "game",
    leagueId: null,
    seasonId: null,
    leagueName: null,
    matchDayId: null,
    kickoff: null,
    kickoffIsOff: false,
    unread,
    createdAt: "",
  });

async function listenFor(milliseconds, service = createLocalPushService(NEWCOMER.userId)) {
  const heard = [];
  const stop = service.onMessage(({ text }) => heard.push(text));
  await jest.advanceTimersByTimeAsync(milliseconds);
  stop();
  return heard;
}

test("each new notification is handed on once, oldest first, across restarts", async () => {
  arrive("From before this device");
  expect(await listenFor(100)).toEqual([]);
  arrive("First");
  arrive("Read on another device", false);
  arrive("Second");
  expect([await listenFor(60_000), await listenFor(60_000)]).toEqual([["First", "Second"], []]);
});

test("a local reminder comes inside the app, once it is due", async () => {
  const service = createLocalPushService(NEWCOMER.userId);
  service.schedule({ at: new Date(Date.now() + 50_000), text: "Kickoff soon" });
  expect([await listenFor(45_000, service), await listenFor(60_000, service)]).toEqual([
    [],
    ["Kickoff soon"],
  ]);
});

test("when registering fails, the token stays empty", async () => {
  server.fail("offline");
  expect(await createLocalPushService(NEWCOMER.userId).register()).toBeNull();
});
