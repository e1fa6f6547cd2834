import { endpoints } from "@flag-league/domain";
import { test } from "vitest";
import { readSettings } from "../../server/src/platform/settings";
import { startServer } from "../../server/src/start-server";
import { listenAs } from "../../server/src/testing/event-stream";
import { by, smallLeague } from "../../server/src/testing/small-league";
import { useTestServer } from "../../server/src/testing/test-server";
import { freezeHolding, openRelay } from "../support/postgres-faults";

const server = useTestServer();

test.concurrent(
  "writes that wait for a dead process's locks go through, with no error",
  async ({ expect, onTestFinished }) => {
    const { admin, hawks, leagueId, liveGame } = await smallLeague(server);
    const game = await liveGame();
    onTestFinished(await freezeHolding(server.settings.databaseUrl, leagueId, game.id));

    await Promise.all([
      game.play(...by("td", hawks, 0)),
      admin.call(endpoints.renewJoinCode, { params: { id: leagueId } }),
    ]);
    expect(await game.sheet()).toMatchObject({ homeScore: 6, field: "Field 1" });
  },
);

test.concurrent(
  "when a server's connections drop silently, its viewers are told to reload, and live scores go on",
  async ({ expect, onTestFinished }) => {
    const { hawks, liveGame } = await smallLeague(server);
    const game = await liveGame();
    const relay = await openRelay(server.settings.databaseUrl);
    const cutOff = await startServer(
      readSettings({ DATABASE_URL: relay.url, PORT: "0", LOG_LEVEL: "silent" }),
    );
    onTestFinished(() => cutOff.stop(0).then(relay.close));
    const before = await listenAs(hawks.coach, cutOff.origin);
    await game.play(...by("td", hawks, 0));
    await expect.poll(() => before.games, { timeout: 20_000 }).toHaveLength(1);

    relay.dropSilently();
    await game.play(...by("td", hawks, 0));
    await expect.poll(() => before.ended, { timeout: 60_000 }).toBe(true);
    expect(before.games).toHaveLength(1);

    const after = await listenAs(hawks.coach, cutOff.origin);
    await game.play(...by("td", hawks, 0));
    await expect.poll(() => after.games, { timeout: 20_000 }).toMatchObject([{ homeScore: 18 }]);
  },
);
