import { endpoints, HOUR_MS, LIMITS } from "@flag-league/domain";
import { expect, test } from "vitest";
import { PASSWORD, send } from "./api-client/api-user";
import { MOST_SESSIONS } from "./features/account/sessions";
import { notifyEach } from "./features/feed/news";
import { DAY_MS } from "./platform/time";
import { everyRowOf } from "./testing/every-row";
import { by, newUser, smallLeague, verdict } from "./testing/small-league";
import { useTestServer } from "./testing/test-server";

const server = useTestServer();
// A fiftieth of the day's allowance, which is 400 kB.
const stingy = useTestServer({ env: { RATE_LIMIT_SCALE: "0.02" } });

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const storedBytes = async ({ db }) => Object.values(await everyRowOf(db)).join().length;

test("an account that saves all it can, by the routes that store the most, is stopped, and nobody else is", async () => {
  const { admin, hawks, owls, leagueId, addMatchDay, liveGame, newGame } = await smallLeague(stingy);
  const [game, toggled] = [await liveGame(), await newGame()];
  const before = await storedBytes(stingy);
  const fixtures = many(100, (index) => ({
    home: hawks,
    away: owls,
    kickoff: Date.now() + (index + 9) * 2 * HOUR_MS,
  }));
  const toggles = many(50, () => [{ kind: "cancel" }, { kind: "reopen", reason: "Again" }]).flat();
  async function fillTheDisk() {
    for (;;) {
      await addMatchDay(fixtures);
      await toggled.actAll(toggles, admin);
    }
  }

  await expect(fillTheDisk()).rejects.toMatchObject({
    status: 429,
    message: "This account has saved as much as it may in a day. Try again in 24 hours.",
  });
  await stingy.travel(0);
  expect((await storedBytes(stingy)) - before).toBeLessThan(10 * 400_000);
  expect(await verdict(admin.attempt(endpoints.league, { params: { id: leagueId } }))).toBe("200");
  expect((await game.play(...by("td", hawks, 0))).play.points).toBe(6);
});

test("a refused change costs none of the allowance", async () => {
  const user = await newUser(stingy);
  const padding = "x".repeat(200_000);
  const refused = { params: { id: "none" }, body: { status: "active", padding } };
  for (const _ of [1, 2, 3])
    expect(await verdict(user.attempt(endpoints.moveSeason, refused))).toBe("404 not_found");
  expect(await verdict(user.attempt(endpoints.createTeam, { body: { name: "Foxes", padding } }))).toBe("200");
});

test("notifications go when they are old, however many there are", async () => {
  const user = await newUser(server);
  const tell = (text, count) => {
    const news = { type: "role", text, refKind: "league", refId: "any" };
    const deliveries = many(count, (index) => ({
      userIds: [user.id],
      news: { ...news, leagueId: `${index}` },
    }));
    return server.store.write((tx) => notifyEach(tx, deliveries));
  };
  const stored = server.db.selectFrom("notifications").select("text").where("userId", "=", user.id);

  await tell("old", 1200);
  await server.travel((LIMITS.notificationDays - 1) * DAY_MS);
  expect(await stored.execute()).toHaveLength(1200);
  await tell("new", 1);
  await server.travel(2 * DAY_MS);
  expect(await stored.execute()).toEqual([{ text: "new" }]);
});

test("one sign-in too many ends the one that has gone unused the longest", async () => {
  const user = await newUser(server);
  const idle = many(MOST_SESSIONS - 1, (index) => ({
    id: `idle ${index}`,
    userId: user.id,
    tokenHash: `hash ${index}`,
    expiresAt: new Date(server.now() + DAY_MS + index).toISOString(),
  }));
  await server.db.insertInto("sessions").values(idle).execute();
  await send(server.origin, endpoints.signIn, { body: { email: user.email, password: PASSWORD } });

  const kept = await server.db.selectFrom("sessions").select("id").where("userId", "=", user.id).execute();
  expect(kept).toHaveLength(MOST_SESSIONS);
  expect(kept).not.toContainEqual({ id: "idle 0" });
  await expect(user.refresh()).resolves.toBeTypeOf("string");
});
