import { join } from "node:path";
import { endpoints } from "@flag-league/domain";
import { markAll } from "@flag-league/domain/src/testing/acting";
import { expect, test } from "vitest";
import { intentOf } from "../../server/src/api-client/api-game";
import { by, smallLeague } from "../../server/src/testing/small-league";
import { builtServer } from "../support/built-server";
import { queueOf } from "../support/phone";
import { runCommand } from "../support/server-process";

test("after a real restore, phones deliver their games again by themselves", async () => {
  const server = await builtServer();
  const { admin, referee, hawks, owls, newGame } = await smallLeague(server);
  // The admin's game is on nobody's list of assigned games.
  const phones = [
    { user: referee, game: await newGame(), disk: new Map() },
    { user: admin, game: await newGame({ refereeId: null }), disk: new Map() },
  ];
  async function launch({ user, game, disk }, ...taps) {
    const queue = queueOf(user, disk);
    await queue.load();
    if (!queue.stored(game.id)) await queue.offerSheet(await game.sheet());
    await queue.record(game.id, ...taps);
    queue.noteAssignments(await user.call(endpoints.assignedStamps));
    await queue.sync(game.id);
    expect(queue.recording(game.id).pending).toEqual([]);
  }

  for (const phone of phones)
    await launch(
      phone,
      markAll(await phone.game.sheet()),
      { kind: "start" },
      intentOf(by("td", hawks, 0, 1)),
    );
  const file = join(server.env.DATA_DIR, "half-time.db");
  expect(runCommand(server.env, "backup", file).status).toBe(0);
  const submitted = [];
  for (const phone of phones) {
    await launch(phone, intentOf(by("xp2", hawks, 2)), intentOf(by("td", owls, 1)), { kind: "submit" });
    submitted.push(await phone.game.sheet());
    phone.game.version = submitted.at(-1).version;
    await phone.game.act({ kind: "confirm" }, admin);
    await launch(phone);
  }

  await server.process.stop();
  expect(runCommand(server.env, "restore", file).status).toBe(0);
  await server.start();
  for (const [place, phone] of phones.entries()) {
    expect(await phone.game.sheet()).toMatchObject({ state: "live", homeScore: 6, awayScore: 0 });
    await launch(phone);
    expect(await phone.game.sheet()).toEqual(submitted[place]);
  }
});
