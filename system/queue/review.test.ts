import { attendeeIn, marksFor } from "@flag-league/domain";
import { markAll, play } from "@flag-league/domain/src/testing/acting";
import { REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import fc from "fast-check";
import { expect, test } from "vitest";
import { atTheField, scoreOf } from "./support";

const standing = ({ plays }) => plays.filter(({ undone }) => !undone);
const chooseAll = ({ queue, review }, choice) =>
  queue.choose("game", Object.fromEntries(review().items.map(({ id }) => [id, choice])));

test("check-in merges unasked by the later tap, and keeps the number that was worn", async () => {
  const { tap, admin, games, onServer, shown, passMinutes, reconnect } = await atTheField({ isLive: false });
  const mark = (sheet, userId, present) => ({
    kind: "attendance",
    marks: marksFor(attendeeIn(sheet, userId), { present }),
  });
  await tap(mark(shown().sheet, "hawks-8", true), mark(shown().sheet, "hawks-7", false), { kind: "start" });
  passMinutes(5);
  const renumbered = (players) =>
    players.map((each) => (each.userId === "hawks-8" ? { ...each, jersey: 55 } : each));
  games.put({
    ...onServer(),
    squads: renumbered(onServer().squads),
    attendance: renumbered(onServer().attendance),
  });
  admin(mark(onServer(), "hawks-7", true));
  await reconnect();
  expect(shown().pending).toEqual([]);
  expect(["hawks-7", "hawks-8"].map((id) => attendeeIn(onServer(), id))).toMatchObject([
    { present: true },
    { present: true, jersey: 8 },
  ]);
});

test("a clock that is put back while offline moves no tap ahead of what the referee has seen", async () => {
  const { tap, admin, onServer, shown, passMinutes, reconnect } = await atTheField();
  admin(play("td", "hawks", 7));
  await reconnect();
  passMinutes(-180);
  const marks = marksFor(attendeeIn(shown().sheet, "hawks-8"), { present: false });
  await tap({ kind: "attendance", marks }, play("xp1", "hawks", 7));
  passMinutes(181);
  await reconnect();
  expect(attendeeIn(onServer(), "hawks-8").present).toBe(false);
  expect(onServer().plays.map(({ type }) => type)).toEqual(["td", "xp1"]);
});

test("two devices that record the same plays within two minutes end with each once, by default", async () => {
  const event = fc.record({
    type: fc.constantFrom("td", "xp1", "completion"),
    teamId: fc.constantFrom("hawks", "owls"),
    recordedBy: fc.constantFrom("both", "both", "referee"),
    lagSeconds: fc.integer({ min: 0, max: 120 }),
    namedBy: fc.constantFrom("referee", "admin"),
  });
  const endsWithEachOnce = fc.asyncProperty(
    fc.array(event, { minLength: 1, maxLength: 20 }),
    async (events) => {
      const field = await atTheField();
      for (const { type, teamId, recordedBy, lagSeconds, namedBy } of events) {
        await field.tap(
          play(type, teamId, ...(namedBy === "referee" || recordedBy === "referee" ? [7] : [])),
        );
        field.time += lagSeconds * 1000;
        if (recordedBy === "both") field.admin(play(type, teamId, ...(namedBy === "admin" ? [7] : [])));
        field.passMinutes(3);
      }
      await field.reconnect();
      if (field.shown().needsReview) await field.accept();
      expect(standing(field.onServer())).toMatchObject(
        events.map(({ type, teamId }) => ({ type, teamId, playerIds: [`${teamId}-7`] })),
      );
    },
  );
  await fc.assert(endsWithEachOnce, { seed: 1, numRuns: 200 });
});

test.each([
  ["both", ["hawks-7", "hawks-8"]],
  ["mine", ["hawks-7"]],
  ["theirs", ["hawks-8"]],
])(
  "a pair that is far apart has no default, and the choice of %s survives a restart",
  async (choice, scorers) => {
    const field = await atTheField();
    await field.tap(play("td", "hawks", 7), { kind: "submit" });
    field.passMinutes(30);
    field.admin(play("td", "hawks", 8));
    await field.reconnect();
    await field.accept();
    expect([field.shown().needsReview, field.onServer().plays.length]).toEqual([true, 1]);

    await chooseAll(field, choice);
    await field.openApp();
    field.admin(play("safety", "owls"));
    await field.reconnect();
    const promised = scoreOf(field.queue.sheetAfter(field.review()));
    await field.accept();
    expect(standing(field.onServer()).flatMap(({ playerIds }) => playerIds)).toEqual(scorers);
    expect([field.onServer().state, scoreOf(field.onServer())]).toEqual(["submitted", promised]);
  },
);

test("plays are paired as corrected, undone ones are left out, and one put in keeps its place", async () => {
  const { tap, admin, review, reconnect, accept, onServer, passMinutes } = await atTheField();
  const pass = await tap(play("completion", "hawks", 7));
  await tap({ kind: "credit", playClientId: pass, type: "td", playerIds: [], secondPlayerId: "hawks-7" });
  await tap({ kind: "undo", playClientId: await tap(play("td", "hawks", 0)) });
  passMinutes(1);
  admin(play("td", "hawks", 8));
  passMinutes(1);
  await tap({ ...play("sack", "owls"), before: pass });
  await reconnect();
  expect(
    review()
      .items.map(({ choice }) => choice)
      .sort(),
  ).toEqual(["keep", "one"]);
  await accept();
  expect(standing(onServer())).toMatchObject([
    { type: "sack" },
    { type: "td", playerIds: ["hawks-8", "hawks-7"] },
  ]);
});

test.each([
  [undefined, { state: "scheduled", homeScore: 0, stats: [] }],
  [
    "keep",
    {
      state: "submitted",
      homeScore: 6,
      stats: expect.arrayContaining([expect.objectContaining({ userId: "w", td: 1 })]),
    },
  ],
])("plays from before a reset are discarded unless they are kept (choice: %s)", async (choice, result) => {
  const field = await atTheField();
  await field.tap({
    kind: "attendance",
    marks: [{ userId: "w", teamId: "hawks", present: true, jersey: 23, walkOn: true }],
  });
  await field.reconnect();
  await field.tap({ ...play("td", "hawks"), playerIds: ["w"] }, { kind: "submit" });
  field.admin({ kind: "reset", reason: "The wrong game" });
  await field.reconnect();
  if (choice) await chooseAll(field, choice);
  await field.accept();
  expect([field.onServer(), field.shown().pending]).toMatchObject([result, []]);
});

test("a game recorded offline is not discarded by default because someone else's start was reset", async () => {
  const { tap, admin, onServer, reconnect, review } = await atTheField({ isLive: false });
  await tap(markAll(onServer()), { kind: "start" }, play("td", "hawks", 7));
  admin({ kind: "start" }, { kind: "reset", reason: "Started by mistake" });
  await reconnect();
  expect(review().items).toMatchObject([{ options: ["keep", "discard"], choice: undefined }]);
});

test("a request from before a review, arriving after it, does not bring back what was discarded", async () => {
  const { tap, admin, games, batches, onServer, reconnect, accept } = await atTheField();
  await tap(play("sack", "owls"), play("td", "hawks", 7));
  admin(play("td", "hawks", 7));
  await reconnect();
  await accept();
  expect(games.record(REFEREE, "game", batches[0])).toMatchObject({ accepted: 1, refusal: { status: 409 } });
  expect(scoreOf(onServer())).toBe("6-0");
});
