import { endpoints, LIMITS } from "@flag-league/domain";
import { expect, test } from "vitest";
import { listenAs } from "../../testing/event-stream";
import { by, newUser, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

test("each change of a game reaches its league's members, in order, and nobody else", async () => {
  const [{ hawks, liveGame }, other] = [await smallLeague(server), await smallLeague(server)];
  const [game, otherGame] = [await liveGame(), await other.liveGame()];
  const [member, outsider] = [await listenAs(hawks.players[0]), await listenAs(other.admin)];
  await game.play("td", "no-such-team").catch(() => undefined);
  await game.play(...by("td", hawks, 0));
  await game.finish([]);
  await otherGame.finish([]);

  await expect
    .poll(() => member.games)
    .toMatchObject([
      { gameId: game.id, version: 3, state: "live", homeScore: 6, awayScore: 0 },
      { gameId: game.id, version: 4, state: "submitted", homeScore: 6, awayScore: 0 },
    ]);
  await expect.poll(() => outsider.games.map(({ gameId }) => gameId)).toEqual([otherGame.id]);
});

test("an event of any size arrives whole", async () => {
  const user = await newUser(server);
  const stream = await listenAs(user);
  const sent = [{ text: "😀".repeat(20_000) }, { text: 'é\n"'.repeat(5000) }];
  await server.store.write(async ({ publish }) => {
    for (const data of sent) publish({ kind: "event", to: { userId: user.id }, name: "user", data });
  });
  await expect.poll(() => stream.users.filter(({ text }) => text)).toEqual(sent);
});

test("a stream closes when its user loses a role or signs out", async () => {
  const { hawks } = await smallLeague(server);
  const [removed, leaving, staying] = await Promise.all(hawks.players.map((player) => listenAs(player)));
  await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: hawks.players[0].id } });
  await hawks.players[1].call(endpoints.signOut, { body: hawks.players[1].session });
  await expect.poll(() => [removed.ended, leaving.ended, staying.ended]).toEqual([true, true, false]);
});

test("one user's streams are limited, and a closed one frees its place", async () => {
  const user = await newUser(server);
  const streams = [];
  while (streams.length < LIMITS.streamsPerUser) streams.push(await listenAs(user));
  expect((await listenAs(user)).status).toBe(429);
  streams[0].close();
  await expect.poll(async () => (await listenAs(user)).status).toBe(200);
});
