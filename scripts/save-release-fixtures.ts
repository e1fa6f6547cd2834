// Run once for each release that changes a stored format. It saves a made-up league and a phone's unsent queue.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { endpoints } from "@flag-league/domain";
import { version } from "../package.json";
import { uploadPhoto } from "../server/src/testing/photo";
import { scratchDatabase } from "../server/src/testing/scratch-database";
import { by, smallLeague } from "../server/src/testing/small-league";
import { queueOf } from "../system/support/phone";
import { everythingShownTo, FIXTURES } from "../system/support/released-formats";
import { spawnServer } from "../system/support/server-process";
import { findPostgres } from "./programs.mjs";
import { startThrowawayPostgres } from "./throwaway-postgres.mjs";

async function phoneWithUnsentGame({ referee, hawks }, game) {
  const disk = new Map();
  const queue = queueOf(referee, disk);
  await queue.offerSheet(await game.sheet());
  const record = (intent) => queue.record(game.id, intent);
  const lastPlay = () => queue.recording(game.id).sheet.plays.at(-1).clientId;
  await record({
    kind: "attendance",
    marks: hawks.players.map(({ id }) => ({ userId: id, teamId: hawks.id, present: true })),
  });
  await record({ kind: "start" });
  // So that it also holds a second copy of what was sent.
  await queue.sync(game.id);
  await record({ kind: "play", type: "td", teamId: hawks.id, playerIds: [] });
  await record({ kind: "credit", playClientId: lastPlay(), playerIds: [hawks.players[0].id] });
  await record({ kind: "play", type: "xp2", teamId: hawks.id, playerIds: [] });
  await record({ kind: "undo", playClientId: lastPlay() });
  await record({ kind: "submit" });
  return Object.fromEntries(disk);
}

async function save(engine: string, env: Record<string, string>, dump: () => Buffer) {
  const server = await spawnServer(env);
  const league = await smallLeague(server);
  const { admin, referee, hawks, owls, leagueId, seasonId } = league;
  await uploadPhoto(admin);
  await admin.call(endpoints.sendInvite, {
    body: { kind: "referee", scopeId: seasonId, targetEmail: "made.up@example.com" },
  });
  const [played, unsent] = [
    await league.finalGame([by("td", hawks, 0, 1), by("int", owls, 2)]),
    await league.newGame(),
  ];
  await admin.call(endpoints.giveAward, {
    body: { seasonId, matchDayId: played.day.id, category: "men", userId: hawks.players[0].id, rating: 6 },
  });
  const ids = { leagueId, seasonId, gameIds: [played.id, unsent.id] };
  const saved = {
    savedAt: Date.now(),
    admin,
    referee,
    ids,
    phone: await phoneWithUnsentGame(league, unsent),
    shown: await everythingShownTo(admin, ids),
  };
  await server.stop();

  const folder = join(FIXTURES, version, engine);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, "database.gz"), gzipSync(dump()), { flag: "wx" });
  const withoutAddresses = (key: string, value: unknown) => (key === "origin" ? undefined : value);
  writeFileSync(join(folder, "saved.json"), `${JSON.stringify(saved, withoutAddresses)}\n`);
}

const { env, dataDir, remove } = await scratchDatabase();
await save("sqlite", env, () => readFileSync(join(dataDir, "league.db")));
const url = startThrowawayPostgres(findPostgres());
await save("postgres", { ...env, DATABASE_URL: url }, () =>
  execFileSync(join(findPostgres(), "pg_dump"), ["--inserts", "--no-owner", url]),
);
remove();
