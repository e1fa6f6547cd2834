import { API_BASE_PATH, endpoints, LIMITS, pathOf } from "@flag-league/domain";
import { beforeAll, expect, test } from "vitest";
import * as z from "zod";
import { by, smallLeague } from "./testing/small-league";
import { useTestServer } from "./testing/test-server";

const server = useTestServer({ env: { RATE_LIMIT_SCALE: "1000" } });

const BAD_TEXT = [
  "",
  " ",
  "\u0000",
  "a\u0000b",
  "\ud800",
  "'; drop table users; --",
  "%",
  "../..",
  "__proto__",
  "constructor",
  "😀".repeat(80),
  "x".repeat(5000),
];
const BAD_MOMENTS = [
  "0000-01-01T00:00:00+23:59",
  "9999-12-31T23:59:59-23:59",
  "2027-02-30T00:00:00Z",
  "2027-02-30",
  "0000-00-00",
];
const BAD_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, "99999999999999999999", "NaN"];
const BAD_VALUES = [
  undefined,
  null,
  true,
  [],
  {},
  [null],
  [[[[]]]],
  { length: 1 },
  ...BAD_TEXT,
  ...BAD_MOMENTS,
  ...BAD_NUMBERS,
];

let user, known;

/** One user is admin, coach and player, so that the input gets past every access check. */
beforeAll(async () => {
  const { admin, hawks, owls, leagueId, seasonId, joinCode, finalGame, liveGame } = await smallLeague(server);
  user = admin;
  await user.join(hawks.coach, "player", hawks.id);
  await hawks.coach.call(endpoints.addCoach, { params: { id: hawks.id }, body: { userId: user.id } });
  const [final, live] = [await finalGame([by("td", hawks, 0)]), await liveGame()];
  const { play } = await live.play(...by("td", hawks, 0));
  const userId = hawks.players[0].id;
  const award = await admin.call(endpoints.giveAward, {
    body: { seasonId, matchDayId: final.day.id, category: "men", userId, rating: 6 },
  });
  const [registration] = (await admin.call(endpoints.registrations, { query: { seasonId } })).registrations;
  known = {
    ids: {
      leagues: leagueId,
      seasons: seasonId,
      teams: hawks.id,
      games: live.id,
      players: userId,
      awards: award.id,
      registrations: registration.id,
      invites: "none",
    },
    ...{
      leagueId,
      seasonId,
      joinCode,
      userId,
      playerIds: userId,
      refereeId: admin.id,
      scopeId: seasonId,
      matchDayId: final.day.id,
      playClientId: play.clientId,
    },
    ...Object.fromEntries(
      ["teamId", "homeTeamId", "winnerTeamId", "firstTeamId"].map((name) => [name, hawks.id]),
    ),
    ...{
      awayTeamId: owls.id,
      secondTeamId: owls.id,
      at: play.createdAt,
      startsAt: play.createdAt,
      date: "2027-03-21",
      number: 50,
      cursor: "5",
      code: "ABCDEFGHJK",
    },
    ...{
      email: "fuzz@example.com",
      targetEmail: "fuzz@example.com",
      birthYear: 1990,
      rosterMax: 20,
      gameMinutes: 60,
    },
  };
});

/** A value that the schema accepts, made of things that exist. */
function sampleOf(schema, name) {
  if (name in known && schema.type !== "array") return known[name];
  if (schema.enum) return schema.enum[0];
  if (schema.anyOf) return sampleOf(schema.anyOf[0], name);
  const [type] = [schema.type].flat();
  if (type === "array") return [sampleOf(schema.items, name)];
  if (type === "object")
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([key, part]) => [key, sampleOf(part, key)]),
    );
  return { string: `any-${crypto.randomUUID()}`, boolean: true }[type] ?? 1;
}

/** The path to every value within a value, itself included. */
const pathsIn = (value) => [
  [],
  ...(value && typeof value === "object"
    ? Object.keys(value).flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]))
    : []),
];

function withValueAt(value, [key, ...rest], bad) {
  if (key === undefined) return bad;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: withValueAt(value[key], rest, bad),
  });
}

function goodInputOf(endpoint) {
  const parts = ["params", "query", "body"].filter((part) => endpoint[part]);
  const input = Object.fromEntries(
    parts.map((part) => [part, sampleOf(z.toJSONSchema(endpoint[part], { io: "input" }), part)]),
  );
  if (input.params) input.params.id = known.ids[endpoint.path.split("/")[1]];
  return input;
}

function expectClearAnswer({ status, body }, sent) {
  expect([200, 400, 401, 403, 404, 409, 413], sent).toContain(status);
  if (status !== 200)
    expect(body, sent).toMatchObject({ code: expect.any(String), message: expect.stringMatching(/\.$/) });
}

const WITH_INPUT = Object.entries(endpoints).filter(([, { params, query, body }]) => params || query || body);

test.each(WITH_INPUT)(
  "%s answers every bad value of every field clearly, and never with a 500",
  async (_, endpoint) => {
    expect((await user.attempt(endpoint, goodInputOf(endpoint))).body.code).not.toBe("bad_input");
    const paths = pathsIn(goodInputOf(endpoint)).filter(([part, field]) => part === "body" || field);
    for (const path of paths) {
      // An address cannot hold half a character.
      for (const bad of BAD_VALUES.filter((value) => path[0] === "body" || value !== "\ud800")) {
        const input = goodInputOf(endpoint);
        if (input.body?.version)
          input.body.version = (await user.call(endpoints.game, { params: input.params })).version;
        expectClearAnswer(
          await user.attempt(endpoint, withValueAt(input, path, bad)),
          `${path.join(".")} = ${JSON.stringify(bad)?.slice(0, 40)}`,
        );
      }
    }
  },
);

test.each([
  ["cut-off JSON", "application/json", '{"name":', 400],
  ["a poisoned prototype", "application/json", '{"__proto__":{"admin":true},"name":"A"}', 400],
  ["deep nesting", "application/json", `{"name":${"[".repeat(50_000)}${"]".repeat(50_000)}}`, 400],
  ["a body over the limit", "application/json", JSON.stringify({ name: "x".repeat(LIMITS.bodyBytes) }), 413],
  ["another content type", "application/xml", "<name/>", 400],
])("%s is refused", async (name, type, body, status) => {
  const headers = { authorization: `Bearer ${await user.refresh()}`, "content-type": type };
  const reply = await fetch(server.origin + API_BASE_PATH + pathOf(endpoints.createTeam), {
    method: "POST",
    headers,
    body,
  });
  expect(reply.status).toBe(status);
  expectClearAnswer({ status, body: await reply.json() }, name);
});

test.each(["/games/%E0%A4%A", "/photos/%00", "/no/such/route"])(
  "the address %s is refused in the API's own shape",
  async (path) => {
    const reply = await fetch(server.origin + API_BASE_PATH + path, {
      headers: { authorization: `Bearer ${await user.refresh()}` },
    });
    expect(reply.ok).toBe(false);
    expectClearAnswer({ status: reply.status, body: await reply.json() }, path);
  },
);
