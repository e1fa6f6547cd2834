import { setTimeout } from "node:timers/promises";
import { seededRandom } from "@flag-league/domain";
import { expect, test } from "vitest";
import { smallLeague } from "../server/src/testing/small-league";
import { builtServer, expectPhonesToCatchUp } from "./support/built-server";
import { phoneRecording } from "./support/phone";

const KILLS = Number(process.env.KILLS ?? 4);

test(
  `${KILLS} kill -9s while 20 games record lose and double nothing that was acknowledged`,
  { timeout: 60_000 + KILLS * 10_000 },
  async () => {
    const server = await builtServer();
    const { liveGame } = await smallLeague(server);
    const phones = [];
    while (phones.length < 20) phones.push(await phoneRecording(await liveGame()));
    const random = seededRandom(9);
    const acknowledged = () => phones.reduce((total, phone) => total + phone.acknowledged.length, 0);

    let killsMidStream = 0;
    for (let kill = 0; kill < KILLS; kill += 1) {
      for (const phone of phones) while (phone.pending() < 9) phone.tap();
      const killAt = acknowledged() + 1 + Math.floor(random() * 100);
      const syncs = Promise.all(phones.map((phone) => phone.sync()));
      let isOver = false;
      void syncs.then(() => (isOver = true));
      while (!isOver && acknowledged() < killAt) await setTimeout(1);
      await server.process.stop("SIGKILL");
      if ((await syncs).includes(false)) killsMidStream += 1;
      await server.start();
      for (const phone of phones)
        expect((await phone.onServer()).slice(0, phone.acknowledged.length)).toEqual(phone.acknowledged);
    }
    expect(killsMidStream).toBeGreaterThan(KILLS / 2);
    await expectPhonesToCatchUp(phones);
    console.log(`${KILLS} kills, ${killsMidStream} with plays in flight, ${acknowledged()} plays`);
  },
);
