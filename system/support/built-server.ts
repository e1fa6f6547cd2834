import { expect, onTestFinished } from "vitest";
import { scratchDatabase } from "../../server/src/testing/scratch-database";
import { portOf, spawnServer } from "./server-process";

/** The built server in a process of its own, on an empty database, until the test ends. */
export async function builtServer(moreEnv = {}) {
  const database = await scratchDatabase();
  const server = {
    database,
    env: { ...database.env, ...moreEnv },
    async start() {
      server.process = await spawnServer(server.env);
      server.origin = server.process.origin;
      server.env.PORT = portOf(server);
    },
  };
  await server.start();
  onTestFinished(() => server.process.stop("SIGKILL").then(database.remove));
  return server;
}

/** Every phone empties its queue, and the server then has each tap once and in order. */
export async function expectPhonesToCatchUp(phones) {
  await expect
    .poll(() => Promise.all(phones.map((phone) => phone.sync().then(phone.pending))), { timeout: 60_000 })
    .toEqual(phones.map(() => 0));
  for (const { game, tapped, onServer } of phones) {
    expect(await onServer()).toEqual(tapped);
    const { homeScore, awayScore, stats } = await game.sheet();
    expect([homeScore + awayScore, stats.reduce((total, { xp }) => total + xp, 0)]).toEqual([
      tapped.length,
      tapped.length,
    ]);
  }
}
