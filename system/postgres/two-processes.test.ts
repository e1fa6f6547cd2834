import { endpoints, HOUR_MS } from "@flag-league/domain";
import { expect, onTestFinished, test } from "vitest";
import { openStore } from "../../server/src/platform/database/store";
import { ApiUser } from "../../server/src/api-client/api-user";
import { listenAs } from "../../server/src/testing/event-stream";
import { asPostgresAdmin } from "../../server/src/testing/scratch-database";
import { by, notificationsOf, smallLeague, verdict } from "../../server/src/testing/small-league";
import { runDueWork } from "../../server/src/timers";
import { builtServer, expectPhonesToCatchUp } from "../support/built-server";
import { phoneRecording } from "../support/phone";
import { spawnServer } from "../support/server-process";

const SOON = { timeout: 20_000 };

async function twoServers() {
  const first = await builtServer();
  const second = await spawnServer({ ...first.env, PORT: "0", DATA_DIR: `${first.env.DATA_DIR}-second` });
  onTestFinished(() => second.stop());
  const onSecond = ({ name, email, session }) => new ApiUser(second.origin, name, email, session);
  return { first, onSecond, ...(await smallLeague(first)) };
}

test("a play through either process reaches the other's viewers, and a lost role closes a stream there", async () => {
  const { onSecond, referee, hawks, liveGame } = await twoServers();
  const game = await liveGame();
  const stream = await listenAs(onSecond(hawks.players[0]));
  for (const user of [referee, onSecond(referee), referee])
    await game.act({ kind: "play", type: "td", teamId: hawks.id, playerIds: [] }, user);
  await expect.poll(() => stream.games.map(({ homeScore }) => homeScore), SOON).toEqual([6, 12, 18]);
  await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: hawks.players[0].id } });
  await expect.poll(() => stream.ended, SOON).toBe(true);
});

test("an award raced through both is given once", async () => {
  const { onSecond, admin, hawks, seasonId, finalGame } = await twoServers();
  await finalGame([]);
  await admin.refresh();
  const give = (user, index) =>
    verdict(
      user.attempt(endpoints.giveAward, {
        body: { seasonId, category: "mixed", userId: hawks.players[index % 3].id, rating: 0 },
      }),
    );
  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, index) => give(index % 2 ? admin : onSecond(admin), index)),
  );
  expect(answers.filter((answer) => !answer.startsWith("409"))).toEqual(["200"]);
});

test("each reminder and automatic final is sent once, however many processes find it due", async () => {
  const { first, referee, hawks, newGame, liveGame } = await twoServers();
  const stores = await Promise.all([1, 2, 3].map(() => openStore({ databaseUrl: first.env.DATABASE_URL })));
  onTestFinished(() => Promise.all(stores.map((store) => store.close())));
  for (const _ of [1, 2, 3]) {
    await newGame({ kickoff: Date.now() + HOUR_MS });
    await (await liveGame()).finish([by("td", hawks, 0)]);
  }
  await stores[0].db
    .updateTable("games")
    .set({ submittedAt: "2020-01-01T00:00:00.000Z" })
    .where("state", "=", "submitted")
    .execute();

  await Promise.all(stores.map(runDueWork));
  // Long enough for both servers' own timers to look as well.
  await new Promise((resolve) => setTimeout(resolve, 6000));
  expect([
    (await notificationsOf(referee, "reminder")).length,
    (await notificationsOf(referee, "result")).length,
  ]).toEqual([3, 3]);
});

test("a lost database gives errors and no acknowledgement; phones and viewers catch up when it is back", async () => {
  const server = await builtServer({ LOG_LEVEL: "silent" });
  const { hawks, liveGame } = await smallLeague(server);
  const phone = await phoneRecording(await liveGame());
  const before = await listenAs(hawks.coach);
  const { name } = server.database;
  await asPostgresAdmin(`alter database ${name} allow_connections false`);
  await asPostgresAdmin("select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1", [
    name,
  ]);

  phone.tap();
  expect([
    await phone.sync(),
    phone.acknowledged,
    (await hawks.coach.attempt(endpoints.health)).status,
  ]).toEqual([false, [], 500]);
  await new Promise((resolve) => setTimeout(resolve, 2500));
  await asPostgresAdmin(`alter database ${name} allow_connections true`);
  await expect.poll(() => before.ended, SOON).toBe(true);
  const after = await listenAs(hawks.coach);
  await expectPhonesToCatchUp([phone]);
  await expect.poll(() => after.games, SOON).toHaveLength(1);
});
