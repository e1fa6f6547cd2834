import { LIMITS } from "@flag-league/domain";
import { markAll, play } from "@flag-league/domain/src/testing/acting";
import { madeUpGame, madeUpPlayer } from "@flag-league/domain/src/testing/made-up-game";
import { describe, expect, test } from "vitest";
import { memoryStore } from "@/testing/memory-store";
import firstRelease from "../fixtures/0.1.0/sqlite/saved.json";
import { queueOf } from "../support/phone";
import { atTheField, scoreOf } from "./support";

const TOUCHDOWN = play("td", "hawks", 7);
const DAY = 24 * 60;

test("a request takes up to 500 actions, and no more bytes than the server reads", async () => {
  const { tap, reconnect, batches, shown } = await atTheField();
  await tap(...Array(600).fill(TOUCHDOWN));
  await reconnect();
  expect(batches.splice(0).map(({ actions }) => actions.length)).toEqual([500, 100]);

  for (let turn = 0; turn < 100; turn += 1)
    await tap({ kind: "submit", note: "雨".repeat(1000) }, { kind: "recall" });
  await reconnect();
  expect(batches.map((batch) => Buffer.byteLength(JSON.stringify(batch)) <= LIMITS.bodyBytes)).toEqual([
    true,
    true,
  ]);
  expect(shown().pending).toEqual([]);
});

test("taps that break a schema or a rule are refused together, and leave the queue as it was", async () => {
  const { tap, shown } = await atTheField();
  await expect(tap(TOUCHDOWN, { kind: "submit", note: "x".repeat(1001) })).rejects.toThrow(/1000/);
  await expect(tap(TOUCHDOWN, play("td", "hawks", 99))).rejects.toThrow("is not on the roster of Hawks");
  expect(shown().pending).toEqual([]);
});

describe("a held queue", () => {
  test("keeps its teams and goes on recording when the fixture's are changed, and the admin's fix delivers it", async () => {
    const { tap, games, onServer, shown, reconnect } = await atTheField({ isLive: false });
    await tap({ kind: "start" }, TOUCHDOWN);
    games.edit("game", { awayTeamId: "bears", awayTeamName: "Bears" });
    await reconnect();
    await tap(play("safety", "owls", 8), { kind: "submit" });
    expect(shown()).toMatchObject({
      heldReason: "This fixture is now Hawks v Bears, and you recorded Hawks v Owls.",
      sheet: { awayTeamName: "Owls", awayScore: 2 },
    });
    expect(onServer().state).toBe("scheduled");
    games.edit("game", { awayTeamId: "owls", awayTeamName: "Owls" });
    await reconnect();
    expect([onServer().state, scoreOf(onServer())]).toEqual(["submitted", "6-2"]);
  });

  test.each([
    [
      "corrected",
      "6-2",
      ({ tap }, playClientId) => tap({ kind: "credit", playClientId, playerIds: ["hawks-8"] }),
    ],
    ["undone", "0-2", ({ tap }, playClientId) => tap({ kind: "undo", playClientId })],
    ["dropped", "0-2", ({ queue }, clientId) => queue.dropCause("game", clientId)],
  ])("goes on once the one play that holds it is %s", async (_, score, fix) => {
    const squads = [...madeUpGame().squads, madeUpPlayer("owls", 9, { userId: "hawks-7" })];
    const field = await atTheField({ squads });
    const clientId = await field.tap(TOUCHDOWN);
    await field.tap(play("safety", "owls", 8));
    field.admin({ kind: "attendance", marks: [{ userId: "hawks-7", teamId: "owls", present: true }] });
    await field.reconnect();
    expect(field.shown()).toMatchObject({
      heldReason: expect.stringContaining("plays for Owls"),
      heldBy: { clientId },
    });
    await fix(field, clientId);
    await field.queue.sync("game");
    expect([scoreOf(field.onServer()), field.shown().pending]).toEqual([score, []]);
  });
});

describe("after a restore", () => {
  test("a game is delivered again as it was last seen, with what an admin had started, reopened and struck out", async () => {
    const { tap, admin, games, onServer, reconnect, shown } = await atTheField({ isLive: false });
    const restore = games.backUp();
    admin(markAll(onServer()), { kind: "start" });
    await reconnect();
    const struckOut = await tap(TOUCHDOWN, TOUCHDOWN);
    await tap({ kind: "submit" });
    await reconnect();
    admin({ kind: "reopen", reason: "One too many" }, { kind: "undo", playClientId: struckOut });
    await reconnect();
    await tap(play("xp1", "hawks", 8), { kind: "submit" });
    await reconnect();
    const { stats } = onServer();

    restore();
    await reconnect();
    expect([onServer(), shown().pending]).toMatchObject([{ state: "submitted", homeScore: 7, stats }, []]);
  });

  test("a touchdown that the backup holds stays struck out, if this phone had corrected it before an admin did that", async () => {
    const { tap, admin, games, onServer, reconnect } = await atTheField();
    const playClientId = await tap(TOUCHDOWN);
    await reconnect();
    const restore = games.backUp();
    await tap({ kind: "credit", playClientId, playerIds: ["hawks-8"] });
    await reconnect();
    admin({ kind: "undo", playClientId });
    await reconnect();
    restore();
    await reconnect();
    expect(onServer().plays).toMatchObject([{ playerIds: ["hawks-8"], undone: true }]);
  });

  test("a touchdown that an admin typed in again, up to the same version, counts once", async () => {
    const { tap, admin, games, onServer, reconnect, accept, shown } = await atTheField();
    const restore = games.backUp();
    await tap(TOUCHDOWN);
    await reconnect();
    restore();
    admin(TOUCHDOWN);
    expect(onServer().version).toBe(shown().sheet.version);
    await reconnect();
    expect(shown()).toMatchObject({ needsReview: true, pendingPlays: 1 });
    await accept();
    expect([scoreOf(onServer()), scoreOf(shown().sheet)]).toEqual(["6-0", "6-0"]);
  });

  test("a game that the server no longer has is held with its plays", async () => {
    const { queue, games, onServer } = await atTheField();
    const restore = games.backUp();
    games.put({ ...onServer(), id: "later" });
    await queue.offerSheet(games.stored("later"));
    await queue.record("later", TOUCHDOWN);
    await queue.sync("later");
    restore();
    queue.noteAssignments({ toStore: [], played: [] });
    await queue.sync("later");
    expect(queue.recording("later")).toMatchObject({
      pendingPlays: 1,
      heldReason: "That game does not exist.",
    });
  });

  test("the second copy is kept for 30 days, and erased only once the server is known to have it", async () => {
    const { tap, games, onServer, reconnect, passMinutes, disk } = await atTheField();
    const restore = games.backUp();
    await tap(TOUCHDOWN, { kind: "submit" });
    await reconnect();
    passMinutes(29 * DAY);
    await reconnect();
    passMinutes(2 * DAY);
    restore();
    await reconnect();
    expect([onServer().state, disk.size > 0]).toEqual(["submitted", true]);
    passMinutes(31 * DAY);
    await reconnect();
    expect(disk.size).toBe(0);
  });
});

describe("with storage full", () => {
  test("other games' sheets give way to a tap", async () => {
    const field = await atTheField();
    await field.queue.offerSheet(madeUpGame({ id: "next-week" }));
    field.roomLeft = () => ![...field.disk.keys()].some((key) => key.includes("next-week"));
    await field.tap(TOUCHDOWN);
    expect([field.queue.gameIds(), field.shown().pendingPlays]).toEqual([["game"], 1]);
  });

  test("a tap is refused, what is stored is still sent, and a restart doubles nothing", async () => {
    const field = await atTheField();
    await field.tap(TOUCHDOWN);
    field.roomLeft = () => false;
    await expect(field.tap(TOUCHDOWN)).rejects.toThrow("Not recorded: this device's storage is full");
    for (let launch = 0; launch < 2; launch += 1) {
      await field.reconnect();
      expect([field.shown().pending, scoreOf(field.onServer())]).toEqual([[], "6-0"]);
      await field.openApp();
    }
  });
});

test("a game that 0.1.0 left unsent is moved in whole, once, and its old keys go only when it is on disk", async () => {
  const { phone, referee, ids } = firstRelease;
  const [disk, user] = [new Map(), { id: referee.session.userId, session: referee.session }];
  async function launch(changes) {
    const [queue, old] = [queueOf(user, disk, changes), memoryStore(new Map(Object.entries(phone)))];
    await queue.load(old);
    expect(queue.recording(ids.gameIds[1])).toMatchObject({
      pending: { length: 7, 0: { marks: [{ jersey: 7 }, { jersey: 8 }, { jersey: 0 }] } },
      sheet: { state: "submitted", homeScore: 6, stats: { length: 3 } },
    });
    return old.keys().length;
  }
  expect(
    await launch({ store: { read: async () => new Map(), write: () => Promise.reject(new Error("Full")) } }),
  ).toBe(8);
  // The second time is a crash that lost the removal of the old keys.
  expect([await launch(), await launch()]).toEqual([0, 0]);
});
