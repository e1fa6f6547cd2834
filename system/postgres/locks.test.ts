import { setTimeout } from "node:timers/promises";
import { endpoints, HOUR_MS, seededRandom } from "@flag-league/domain";
import { expect, onTestFinished, test } from "vitest";
import { openStore } from "../../server/src/platform/database/store";
import { by, newUser, notificationsOf, smallLeague, verdict } from "../../server/src/testing/small-league";
import { useTestServer } from "../../server/src/testing/test-server";

const server = useTestServer();
const many = (count, work) => Array.from({ length: count }, (_, index) => work(index));

/** The same database, as a second server process has it. */
async function otherStore() {
  const store = await openStore(server.settings);
  onTestFinished(store.close);
  return store;
}

/** Does the work, and keeps its transaction open until the returned function is called. */
async function holdOpen(store, work) {
  let isHeld = true;
  let written;
  await new Promise((ready) => {
    written = store.write(async (tx) => {
      ready(await work(tx));
      while (isHeld) await setTimeout(20).then(() => tx.db.selectFrom("server").select("id").execute());
    });
  });
  return () => {
    isHeld = false;
    return written;
  };
}

/** Resolves for its first two callers together, and for later ones at once. */
function meetingPoint() {
  let arrivals = 0;
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return () => ((arrivals += 1) === 2 ? open() : opened);
}

const countOf = async (db, { id }) =>
  (await db.selectFrom("users").select("birthYear").where("id", "=", id).executeTakeFirst()).birthYear ?? 0;

/** Reads and then writes, so that without a lock an update is lost. */
const countUp = async (db, user) =>
  db
    .updateTable("users")
    .set({ birthYear: (await countOf(db, user)) + 1 })
    .where("id", "=", user.id)
    .execute();

test("a write held open in one league, with more waiting for it than the pool has connections, delays nothing in another", async () => {
  const [held, free] = [await smallLeague(server), await smallLeague(server)];
  const heldGame = await held.liveGame();
  const kickoff = server.now() + 30 * HOUR_MS;
  const [heldLater] = [await held.newGame({ kickoff }), await free.newGame({ kickoff })];
  const letGo = await holdOpen(await otherStore(), async ({ db, lock }) => {
    await lock("league", held.leagueId);
    await lock("game", [heldGame.id, heldLater.id]);
    await countUp(db, held.hawks.coach);
  });

  const play = heldGame.prepare({ kind: "play", type: "td", teamId: held.hawks.id, playerIds: [] });
  let answered = 0;
  const reminders = server.travelTo(kickoff - HOUR_MS / 2);
  const waiting = many(20, () => [
    held.admin.attempt(endpoints.renewJoinCode, { params: { id: held.leagueId } }),
    held.referee.attempt(...play),
    held.hawks.coach.attempt(endpoints.saveProfile, { body: { displayName: "Cy", gender: "other" } }),
  ])
    .flat()
    .map((answer) => verdict(answer).finally(() => (answered += 1)));

  await expect.poll(() => notificationsOf(free.referee, "reminder"), { timeout: 15_000 }).toHaveLength(1);
  await free.finalGame([by("td", free.hawks, 0)]);
  await free.admin.call(endpoints.giveAward, {
    body: {
      seasonId: free.seasonId,
      matchDayId: (await free.finalGame([])).day.id,
      category: "men",
      userId: free.hawks.players[0].id,
      rating: 0,
    },
  });
  await (await newUser(server)).join(free.hawks.coach, "player", free.hawks.id);
  expect((await free.standings())[0]).toMatchObject({ teamId: free.hawks.id, won: 1 });
  expect(answered).toBe(0);

  await Promise.all([letGo(), reminders]);
  expect(new Set(await Promise.all(waiting))).toEqual(new Set(["200"]));
  expect((await heldGame.sheet()).homeScore).toBe(6);
  expect(await notificationsOf(held.referee, "reminder")).toHaveLength(1);
});

test("two writes that each hold the lock that the other wants both finish, once", async () => {
  const [user, meet] = [await newUser(server), meetingPoint()];
  let runs = 0;
  const cross = (store, first, second) =>
    store.write(async ({ db, lock }) => {
      runs += 1;
      await lock(first, "crossed");
      await meet();
      await lock(second, "crossed");
      await countUp(db, user);
    });
  await Promise.all([cross(await otherStore(), "user", "league"), cross(server.store, "league", "user")]);
  expect([runs > 2, await countOf(server.db, user)]).toEqual([true, 2]);
});

test("so do two that cross on rows, with no lock of ours", async () => {
  const [one, two, meet] = [await newUser(server), await newUser(server), meetingPoint()];
  const addLetter = (db, { id }) =>
    db
      .updateTable("users")
      .set((eb) => ({ displayName: eb("displayName", "||", "s") }))
      .where("id", "=", id)
      .execute();
  const cross = (first, second) =>
    server.store.write(({ db }) =>
      addLetter(db, first)
        .then(meet)
        .then(() => addLetter(db, second)),
    );
  await Promise.all([cross(one, two), cross(two, one)]);
  for (const user of [one, two])
    expect((await user.call(endpoints.profile)).displayName).toBe(`${user.name}ss`);
});

test("two processes that take locks in any order lose no update", async () => {
  const random = seededRandom(8);
  const stores = [server.store, await otherStore()];
  const counters = await Promise.all(
    ["league", "team", "game", "user"].map(async (kind) => ({ kind, user: await newUser(server), due: 0 })),
  );
  await Promise.all(
    many(100, (index) => {
      const chosen = many(3, () => counters[Math.floor(random() * counters.length)]);
      for (const counter of chosen) counter.due += 1;
      return stores[index % 2].write(async ({ db, lock }) => {
        for (const { kind, user } of chosen) await lock(kind, user.id).then(() => countUp(db, user));
      });
    }),
  );
  for (const { user, due } of counters) expect(await countOf(server.db, user)).toBe(due);
});
