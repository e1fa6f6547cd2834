import { endpoints, HOUR_MS } from "@flag-league/domain";
import { expect, test } from "vitest";
import { smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

test("an admin who also plays gets their own game, however many of the league's come first", async () => {
  const { admin, referee, hawks, owls, bears, addMatchDay } = await smallLeague(server, { teams: 3 });
  await admin.join(bears.coach, "player", bears.id);
  const { games } = await addMatchDay(
    [...Array(9).fill(owls), bears].map((away, hour) => ({
      home: hawks,
      away,
      kickoff: server.now() + hour * HOUR_MS,
    })),
  );
  const [firstEight, last] = [games.slice(0, 8), games.slice(9)];
  expect(await admin.call(endpoints.home)).toMatchObject({
    games: firstEight,
    gamesByRole: { admin: firstEight, coach: [], player: last },
  });
  expect(await bears.coach.call(endpoints.home)).toMatchObject({
    games: last,
    gamesByRole: { admin: [], coach: last, player: [] },
  });
  expect((await referee.call(endpoints.home)).games).toEqual(firstEight);
});
