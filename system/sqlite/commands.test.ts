import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { endpoints } from "@flag-league/domain";
import Database from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { apiReference } from "../../server/src/api-reference";
import { ApiGameDriver } from "../../server/src/api-client/api-game";
import { ApiUser, PASSWORD, send } from "../../server/src/api-client/api-user";
import { scratchDatabase } from "../../server/src/testing/scratch-database";
import { builtServer } from "../support/built-server";
import { CLI, runCommand, spawnServer } from "../support/server-process";

test.each([
  [["frobnicate"], {}, 'There is no command "frobnicate".'],
  [["backup"], {}, "Usage: flag-league backup <file>"],
  [["serve"], { PORT: "http" }, "PORT:"],
  [["serve"], { DATABASE_URL: "mysql://localhost/league" }, "DATABASE_URL: expected a postgres:// address"],
  [["reset-password", "a@example.com"], {}, "There is no database in"],
  [["backup", "any.db"], { DATABASE_URL: "postgres://localhost/league" }, "pg_dump"],
])("%j with %j fails, and says why", async (words, env, message) => {
  const database = await scratchDatabase();
  onTestFinished(database.remove);
  expect(runCommand({ ...database.env, ...env }, ...words)).toEqual({
    status: 1,
    output: expect.stringContaining(message),
  });
});

test("serve keeps its data private, serves the app at any page's address, and says when its port is taken", async () => {
  const server = await builtServer();
  for (const name of readdirSync(server.env.DATA_DIR))
    expect(statSync(join(server.env.DATA_DIR, name)).mode & 0o077, name).toBe(0);
  const page = await fetch(`${server.origin}/games/any/record?from=a.b`);
  expect([page.status, page.headers.get("cache-control")]).toEqual([200, "no-cache"]);
  expect(page.headers.get("content-security-policy")).toContain("default-src 'self'");
  const script = await fetch(server.origin + /src="([^"]*entry[^"]*)"/.exec(await page.text())[1]);
  expect(script.headers.get("cache-control")).toContain("immutable");
  expect(script.headers.get("content-encoding")).toMatch(/br|gzip/);
  for (const path of ["/missing.js", "/league.db", "/..%2f..%2fpackage.json"])
    expect((await fetch(server.origin + path)).status, path).toBe(404);
  expect(runCommand(server.env, "serve").output).toContain("Set PORT to a free one.");
  expect(runCommand(server.env, "reset-password", "nobody@example.com").output).toContain(
    "That account does not exist.",
  );
});

test("passwords are hashed at the cost that OWASP recommends", async () => {
  const server = await builtServer();
  await ApiUser.signUp(server.origin, { name: "Sam" });
  const db = new Database(join(server.env.DATA_DIR, "league.db"), { readonly: true });
  onTestFinished(() => db.close());
  expect(db.prepare('select "passwordHash" from users').pluck().get()).toContain(
    "$argon2id$v=19$m=19456,t=2,p=1$",
  );
});

test("demo keeps to loopback and its own data, and has a game to start, awards given, one to give and a tie", async () => {
  const { env, dataDir, remove } = await scratchDatabase();
  const demo = await spawnServer({ ...env, HOST: "0.0.0.0" }, [CLI, "demo"]);
  onTestFinished(() => demo.stop().then(remove));
  expect([new URL(demo.origin).hostname, readdirSync(dataDir)]).toEqual(["127.0.0.1", []]);
  await expect.poll(demo.output).toMatch(/made up[^]*admin@[^]*coach@[^]*player@[^]*referee@/);

  const users = {};
  for (const role of ["admin", "coach", "player", "referee"]) {
    const email = `${role}@example.com`;
    users[role] = new ApiUser(
      demo.origin,
      role,
      email,
      (await send(demo.origin, endpoints.signIn, { body: { email, password: PASSWORD } })).body,
    );
    expect(users[role].session.roles[role]).toHaveLength(1);
  }
  const [{ id, seasonId }] = (await users.referee.call(endpoints.assignedGames)).sheets;
  expect((await (await (await ApiGameDriver.open(users.referee, id)).begin()).sheet()).state).toBe("live");
  const { slots } = await users.admin.call(endpoints.awardSlots, { query: { seasonId } });
  expect(slots.filter(({ status }) => status === "given")).toHaveLength(7);
  const { matchDayId, category } = slots.find(({ status }) => status === "open");
  expect(
    (await users.admin.call(endpoints.candidates, { query: { seasonId, matchDayId, category } }))
      .candidates[0].tieBelow,
  ).toBe("firstPlay");
});

test("the API reference is current (npm run docs:api rewrites it)", async () => {
  expect(JSON.parse(readFileSync("docs/openapi.json", "utf8"))).toEqual(
    JSON.parse(JSON.stringify(await apiReference())),
  );
});
