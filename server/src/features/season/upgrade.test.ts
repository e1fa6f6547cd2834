import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteDialect } from "kysely";
import pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import { firstRelease } from "../../platform/database/migrations/001-first-release";
import { seasons } from "../../platform/database/migrations/004-seasons";
import { runStatements } from "../../platform/database/migrations/statements";
import { onPostgres, scratchDatabase } from "../../testing/scratch-database";

/** What 0.1.0 could come to hold, and its saved fixture does not. */
const AWKWARD_LEAGUE = `
  insert into users (id, "displayName", gender, "createdAt") values
    ('ada', 'Ada', 'other', '1'), ('early', 'E', 'other', '1'), ('late', 'L', 'other', '1');
  insert into leagues values ('league', 'Valley', 'men', 'ABC234', 20, 4, 60, 3, 1, 0, '1');
  insert into seasons values
    ('s1', 'league', 1, 'Season 1', 'closed', '1', '2', '2', 3, 1, 0),
    ('s2', 'league', 2, 'Season 2', 'registration', '3', null, null, 3, 1, 0);
  insert into awards values ('award', 's1', 1, null, 'mixed', 'ada', 6, 6, 0, 'ada', '2', null, null, null, '{}');
  insert into teams values ('old', 'Hawks', '1'), ('young', 'hawks', '2'), ('refused', 'Hawks', '0');
  insert into registrations values
    ('r1', 's2', 'old', 'approved', 'ada', '3'), ('r2', 's2', 'young', 'approved', 'ada', '3'),
    ('r3', 's2', 'refused', 'rejected', 'ada', '3');
  insert into referees values ('s1', 'early', 0), ('s1', 'late', 0), ('s2', 'late', 0);
  insert into invites values
    ('entered', 'team', 's2', 'a@example.com', 'A', 'ada', 'ada', '3', '4'),
    ('stranded', 'team', 's2', 'l@example.com', 'B', 'ada', 'late', '3', '4')`;

let scratch, db;
const rowsOf = (table, order = "id") => db.selectFrom(table).selectAll().orderBy(order).execute();

beforeAll(async () => {
  scratch = await scratchDatabase();
  const dialect = onPostgres
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString: scratch.env.DATABASE_URL }) })
    : new SqliteDialect({ database: new Sqlite(":memory:") });
  db = new Kysely({ dialect });
  await firstRelease(db, { serial: "integer primary key", bytes: "bytea", clustered: "" });
  await runStatements(db, AWKWARD_LEAGUE);
  await seasons(db);
});
afterAll(() => db.destroy().then(scratch.remove));

test("a season that holds a mixed award was mixed, whatever its league is now", async () => {
  expect(await rowsOf("seasons")).toMatchObject([
    { leagueCategory: "mixed", leagueName: "Valley", leagueMinPlayers: 4 },
    { leagueCategory: "men" },
  ]);
});

test("two teams of one name are told apart", async () => {
  expect((await rowsOf("registrations")).map(({ teamName }) => teamName)).toEqual([
    "Hawks",
    "hawks (2)",
    "Hawks",
  ]);
});

test("a closed season gets back a referee who was removed only later, without their access", async () => {
  expect(await rowsOf("referees", "userId")).toEqual([{ seasonId: "s1", userId: "late", active: 0 }]);
});

test("a team invite that was used up with no team entered works again", async () => {
  expect((await rowsOf("invites")).map(({ outcome }) => outcome)).toEqual(["accepted", null]);
});
