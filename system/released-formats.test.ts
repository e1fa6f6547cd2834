import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { endpoints } from "@flag-league/domain";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { memoryStore } from "@/testing/memory-store";
import { ApiUser, PASSWORD } from "../server/src/api-client/api-user";
import { readSettings } from "../server/src/platform/settings";
import { startServer } from "../server/src/start-server";
import { onPostgres, scratchDatabase } from "../server/src/testing/scratch-database";
import { queueOf } from "./support/phone";
import { everythingShownTo, FIXTURES } from "./support/released-formats";

async function putInPlace(saved, { env, dataDir }) {
  if (!onPostgres) return writeFileSync(join(dataDir, "league.db"), saved);
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  // Lines that start with a backslash are for psql.
  return client.query(saved.toString().replace(/^\\.*/gm, "")).finally(() => client.end());
}

test.each(readdirSync(FIXTURES))("a database and a phone's queue saved by %s open whole", async (release) => {
  const read = (name) => readFileSync(join(FIXTURES, release, onPostgres ? "postgres" : "sqlite", name));
  const { savedAt, ids, phone, shown, ...people } = JSON.parse(read("saved.json"));
  const database = await scratchDatabase();
  await putInPlace(gunzipSync(read("database.gz")), database);
  const server = await startServer(readSettings(database.env), { clock: () => savedAt + 1000 });
  onTestFinished(() => server.stop().then(database.remove));
  const [admin, referee] = [people.admin, people.referee].map(
    ({ name, email, session }) => new ApiUser(server.origin, name, email, session),
  );

  expect(await everythingShownTo(admin, ids)).toMatchObject(shown);
  expect(
    (await admin.call(endpoints.signIn, { body: { email: admin.email, password: PASSWORD } })).userId,
  ).toBe(admin.id);
  const { games, totals } = await admin.call(endpoints.playerStats, {
    params: { id: shown.games[0].plays[0].playerIds[1] },
    query: { seasonId: ids.seasonId },
  });
  expect([games.filter(({ provisional }) => !provisional).length, totals]).toMatchObject([
    1,
    { completions: 1, tdPasses: 1, catches: 0 },
  ]);
  const { actions } = await admin.call(endpoints.gameHistory, { params: { id: ids.gameIds[0] } });
  expect(actions.filter(({ kind }) => kind === "play")).toMatchObject(
    shown.games[0].plays.map(({ clientId, type, teamId, playerIds }) => ({
      clientId,
      type,
      teamId,
      playerIds,
    })),
  );
  const photo = await fetch(server.origin + shown.profile.photoUrl, {
    headers: { authorization: `Bearer ${await admin.refresh()}` },
  });
  expect(photo.headers.get("content-type")).toBe("image/webp");

  const stored = () => new Map(Object.entries(phone));
  const [queue, gameId] = [queueOf(referee, stored()), ids.gameIds[1]];
  await queue.load(memoryStore(stored()));
  const result = {
    state: "submitted",
    homeScore: 6,
    plays: [
      { type: "td", playerIds: [expect.any(String)] },
      { type: "xp2", undone: true },
    ],
  };
  expect(queue.recording(gameId)).toMatchObject({ pendingPlays: 1, sheet: result });
  await queue.sync(gameId);
  expect(await referee.call(endpoints.game, { params: { id: gameId } })).toMatchObject({
    ...result,
    version: 7,
  });
});
