import { execFile } from "node:child_process";
import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { uploadPhoto } from "../../server/src/testing/photo";
import { smallLeague } from "../../server/src/testing/small-league";
import { builtServer } from "../support/built-server";
import { phoneRecording } from "../support/phone";
import { CLI, runCommand } from "../support/server-process";

test("a backup taken while games are recorded restores whole, with photos and sign-ins", async () => {
  const server = await builtServer({ RATE_LIMIT_SCALE: "10" });
  const { hawks, seasonId, liveGame } = await smallLeague(server);
  const [max] = hawks.players;
  const { photoUrl } = (await uploadPhoto(max)).body;
  const photo = async () =>
    (
      await fetch(server.origin + photoUrl, {
        headers: { authorization: `Bearer ${max.session.accessToken}` },
      })
    ).arrayBuffer();
  const original = await photo();
  const phones = [];
  while (phones.length < 10) phones.push(await phoneRecording(await liveGame()));

  const file = join(server.env.DATA_DIR, "backups", "first.db");
  let isBackedUp = false;
  const backup = promisify(execFile)(process.execPath, [CLI, "backup", file], { env: server.env }).finally(
    () => (isBackedUp = true),
  );
  const keepRecording = async (phone) => {
    while (!isBackedUp && phone.tapped.length < 900) {
      phone.tap();
      expect(await phone.sync()).toBe(true);
    }
  };
  await Promise.all([backup, ...phones.map(keepRecording)]);
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(runCommand(server.env, "backup", file).output).toContain("already exists");
  expect(runCommand(server.env, "restore", file).output).toContain("The server is running");

  await server.process.stop("SIGKILL");
  server.env.DATA_DIR = join(server.env.DATA_DIR, "new-machine");
  expect(runCommand(server.env, "restore", file).status).toBe(0);
  await server.start();
  expect(Buffer.from(await photo())).toEqual(Buffer.from(original));
  const { games } = await max.call(endpoints.playerStats, { params: { id: max.id }, query: { seasonId } });
  for (const { game, tapped } of phones) {
    const { plays, version, homeScore, awayScore } = await game.sheet();
    expect(plays.length).toBeGreaterThan(0);
    expect(plays.map(({ clientId }) => clientId)).toEqual(tapped.slice(0, plays.length));
    expect(version).toBe(2 + plays.length);
    const stored = games.find(({ gameId }) => gameId === game.id);
    expect(stored).toMatchObject({
      pointsFor: homeScore,
      pointsAgainst: awayScore,
      xp: plays.filter(({ playerIds }) => playerIds[0] === max.id).length,
    });
  }
});

test("a restore refuses what is no backup, and keeps the database that it replaces", async () => {
  const server = await builtServer();
  const { admin } = await smallLeague(server, { teams: 0 });
  const inData = (name) => join(server.env.DATA_DIR, name);
  runCommand(server.env, "backup", inData("good.db"));
  await server.process.stop("SIGKILL");
  writeFileSync(inData("notes.txt"), "not a database");
  writeFileSync(inData("empty.db"), "");
  for (const name of ["notes.txt", "empty.db", "missing.db"])
    expect(runCommand(server.env, "restore", inData(name)).output).toContain(
      "is not a sound Flag League backup",
    );

  expect(runCommand(server.env, "restore", inData("good.db")).output).toContain("is kept as");
  expect(readdirSync(server.env.DATA_DIR).filter((name) => /replaced-\d+$/.test(name))).toHaveLength(1);
  await server.start();
  expect((await admin.call(endpoints.leagues)).leagues).toHaveLength(1);
});
