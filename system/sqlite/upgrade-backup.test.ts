import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openStore } from "../../server/src/platform/database/store";
import { everyRowOf } from "../../server/src/testing/every-row";
import { scratchDatabase } from "../../server/src/testing/scratch-database";
import { runCommand } from "../support/server-process";

const BACKUP = "league.db.before-002-people";

function rowsIn(file) {
  const db = new Kysely({ dialect: new SqliteDialect({ database: new Database(file) }) });
  return everyRowOf(db).finally(() => db.destroy());
}

const backupsIn = (dataDir) => readdirSync(dataDir).filter((name) => name.includes("before"));

async function firstReleaseData() {
  const { dataDir, env, remove } = await scratchDatabase();
  onTestFinished(remove);
  const file = join(dataDir, "league.db");
  writeFileSync(file, gunzipSync(readFileSync("system/fixtures/0.1.0/sqlite/database.gz")));
  return { dataDir, env, file, rows: await rowsIn(file) };
}

test("an earlier release's database is copied, whole and private, before it is upgraded, and only then", async () => {
  const { dataDir, rows } = await firstReleaseData();
  const newDataDir = join(dataDir, "new");
  for (const folder of [dataDir, dataDir, newDataDir]) await (await openStore({ dataDir: folder })).close();
  expect([backupsIn(dataDir), backupsIn(newDataDir)]).toEqual([[BACKUP], []]);
  expect(statSync(join(dataDir, BACKUP)).mode & 0o077).toBe(0);
  expect(await rowsIn(join(dataDir, BACKUP))).toEqual(rows);
});

test("where the copy cannot be written, nothing is upgraded", async () => {
  const { dataDir, env, file, rows } = await firstReleaseData();
  mkdirSync(join(dataDir, BACKUP));
  expect(runCommand(env, "reset-password", "a@example.com")).toEqual({
    status: 1,
    output: expect.stringContaining("The database was not upgraded"),
  });
  expect(await rowsIn(file)).toEqual(rows);
});
