import { execFileSync } from "node:child_process";
import { renameSync, statSync } from "node:fs";
import { join } from "node:path";
import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { smallLeague } from "../../server/src/testing/small-league";
import { builtServer, expectPhonesToCatchUp } from "../support/built-server";
import { phoneRecording } from "../support/phone";

async function phonesWithPlays(server) {
  const { liveGame } = await smallLeague(server);
  const phones = [];
  while (phones.length < 5) phones.push(await phoneRecording(await liveGame()));
  for (const phone of phones) while (phone.pending() < 20) phone.tap();
  return phones;
}

const syncAll = (phones) => Promise.all(phones.map((phone) => phone.sync()));

// A limit on the process's file size stands in for the disk: its writes then fail part of the way, as on a full one.
test.runIf(process.platform === "linux")(
  "a full disk gives errors and no acknowledgement, and the phones catch up once there is room",
  async () => {
    const server = await builtServer();
    const limitFiles = (bytes) =>
      execFileSync("prlimit", ["--pid", String(server.process.pid), `--fsize=${bytes}:`]);
    const phones = await phonesWithPlays(server);
    limitFiles(statSync(join(server.env.DATA_DIR, "league.db-wal")).size + 5000);

    expect(await syncAll(phones)).toEqual(phones.map(() => false));
    for (const phone of phones) expect(await phone.onServer()).toEqual(phone.acknowledged);
    expect(server.process.output()).toMatch(/SQLITE_(FULL|IOERR)/);
    limitFiles("unlimited");
    await expectPhonesToCatchUp(phones);
  },
);

test("a database that has gone gives errors and no acknowledgement, and the phones catch up once it is back", async () => {
  const server = await builtServer();
  const phones = await phonesWithPlays(server);
  const { DATA_DIR } = server.env;
  renameSync(DATA_DIR, `${DATA_DIR}-gone`);

  expect(await syncAll(phones)).toEqual(phones.map(() => false));
  expect(phones.flatMap(({ acknowledged }) => acknowledged)).toEqual([]);
  expect((await phones[0].game.user.attempt(endpoints.health)).status).toBe(500);
  await server.process.stop("SIGKILL");
  renameSync(`${DATA_DIR}-gone`, DATA_DIR);
  await server.start();
  await expectPhonesToCatchUp(phones);
});
