import { endpoints, stampOf } from "@flag-league/domain";
import { beforeAll, expect, test } from "vitest";
import { listPlayers } from "../../api-client/api-league";
import { by, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
let league, referee, hawks, owls, bears;
beforeAll(async () => ({ referee, hawks, owls, bears } = league = await smallLeague(server, { teams: 3 })));

test("sheets and stamps read together hold only their own game's walk-ons and joined players", async () => {
  const [lee] = await listPlayers(hawks.coach, hawks.id, [{ name: "Lee Hawk" }]);
  await hawks.coach.call(endpoints.joinPlayers, {
    params: { id: lee.id },
    body: { userId: hawks.players[0].id },
  });
  const games = [await league.liveGame(), await league.liveGame({ home: bears }), await league.newGame()];
  const walkOn = { teamId: owls.id, present: true, walkOn: true, jersey: 23 };
  const marks = ["walk-on", "the-same-again"].map((userId) => ({ ...walkOn, userId }));
  await games[0].act({ kind: "attendance", marks });
  await games[1].play(...by("td", bears, 0));

  const alone = await Promise.all(games.map((game) => game.sheet()));
  expect(alone.map(({ aliases }) => aliases.length)).toEqual([2, 0, 1]);
  expect((await referee.call(endpoints.assignedGames, { query: {} })).sheets).toEqual(
    expect.arrayContaining(alone),
  );
  expect((await referee.call(endpoints.assignedStamps)).toStore.map(stampOf).sort()).toEqual(
    alone.map(stampOf).sort(),
  );
});

test("the stored lines of a live game follow each play, correction, undo and check-in", async () => {
  const [max, mia, zed] = hawks.players;
  const game = await league.liveGame({}, [zed.id]);
  const { clientId: playClientId } = (await game.play(...by("td", hawks, 0, 1))).play;
  const lines = server.db
    .selectFrom("gamePlayers")
    .selectAll()
    .where("gameId", "=", game.id)
    .where("present", "=", 1);
  const inOrder = (rows) => rows.sort((a, b) => a.userId.localeCompare(b.userId));

  for (const intent of [
    { kind: "play", type: "completion", teamId: hawks.id, playerIds: [mia.id, max.id] },
    { kind: "credit", playClientId, playerIds: [zed.id] },
    { kind: "attendance", marks: [{ userId: zed.id, teamId: hawks.id, present: true }] },
    { kind: "undo", playClientId },
  ]) {
    await game.act(intent);
    expect(inOrder(await lines.execute())).toMatchObject(inOrder((await game.sheet()).stats));
  }
});
