import { API_BASE_PATH, endpoints, LIMITS, pathOf } from "@flag-league/domain";
import { beforeAll, describe, expect, test } from "vitest";
import * as z from "zod";
import { everyRowOf } from "./testing/every-row";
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

/** Tried in turn where a field's name and type do not say what it takes. */
const OTHER_GOOD_VALUES = ["5", "ABCDEFGHJKMN", "live", "2027-03-21", "2027-03-21T10:00:00Z", 30, undefined];

let user, known, idsByPath;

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
  idsByPath = {
    leagues: leagueId,
    seasons: seasonId,
    teams: hawks.id,
    games: live.id,
    players: userId,
    awards: award.id,
    registrations: registration.id,
    "match-days": final.day.id,
  };
  known = {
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
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return sampleOf(choice, name);
  if (schema.enum || "const" in schema) return schema.enum?.[0] ?? schema.const;
  const [type] = [schema.type].flat();
  if (type === "array") return [sampleOf(schema.items, name)];
  if (name in known) return known[name];
  if (type === "object")
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([key, part]) => [key, sampleOf(part, key)]),
    );
  const text = { date: known.date, "date-time": known.at }[schema.format] ?? `any-${crypto.randomUUID()}`;
  return { string: text, boolean: true }[type] ?? Math.max(1, schema.minimum ?? 1);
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

const partsOf = (endpoint) => ["params", "query", "body"].filter((part) => endpoint[part]);

function withValidFields(schema, sample) {
  // A list that is sent as one text has its faults deeper than the input goes.
  const fieldAt = (path) =>
    pathsIn(sample).findLast((field) => field.every((key, depth) => key === `${path[depth]}`));
  const faultsOf = (value) => schema.safeParse(value).error?.issues.map(({ path }) => fieldAt(path)) ?? [];
  return faultsOf(sample).reduce(
    (value, path) =>
      OTHER_GOOD_VALUES.map((other) => withValueAt(value, path, other)).find(
        (mended) => !faultsOf(mended).map(String).includes(String(path)),
      ) ?? value,
    sample,
  );
}

/** Returns a maker of good input, with new ids each time. */
function goodInputsOf(endpoint) {
  const schemas = partsOf(endpoint).map((part) => [part, z.toJSONSchema(endpoint[part], { io: "input" })]);
  return () => {
    const input = Object.fromEntries(
      schemas.map(([part, schema]) => [part, withValidFields(endpoint[part], sampleOf(schema, part))]),
    );
    if (input.params?.id) input.params.id = idsByPath[endpoint.path.split("/")[1]] ?? "none";
    return input;
  };
}

function breaksSchema(endpoint, { params = {}, query = {}, body }) {
  const inAddress = (entries) => Object.fromEntries(entries.map(([name, value]) => [name, `${value ?? ""}`]));
  const received = {
    params: inAddress(Object.entries(params)),
    query: inAddress(Object.entries(query).filter(([, value]) => value !== undefined && value !== null)),
    body: JSON.parse(JSON.stringify(body ?? null)),
  };
  return partsOf(endpoint).some((part) => !endpoint[part].safeParse(received[part]).success);
}

const expectClearRefusal = ({ body }, sent) =>
  expect(body, sent).toMatchObject({ code: expect.any(String), message: expect.stringMatching(/[.?]$/) });

const WITH_INPUT = Object.entries(endpoints).filter(([, { params, query, body }]) => params || query || body);

describe.each(WITH_INPUT)("%s", (_, endpoint) => {
  const goodInput = goodInputsOf(endpoint);

  /** Every bad value in every field. */
  const spoilings = () =>
    pathsIn(goodInput())
      .filter(([part, field]) => part === "body" || field)
      .flatMap((path) =>
        // An address cannot hold half a character.
        BAD_VALUES.filter((bad) => path[0] === "body" || bad !== "\ud800").map((bad) => ({
          sent: `${path.join(".")} = ${JSON.stringify(bad)?.slice(0, 40)}`,
          spoil: (input) => withValueAt(input, path, bad),
          isInvalid: breaksSchema(endpoint, withValueAt(goodInput(), path, bad)),
        })),
      );

  test("input that breaks its schema gets 400 and changes nothing", async () => {
    const good = goodInput();
    expect(breaksSchema(endpoint, good), `Add to \`known\` what ${JSON.stringify(good)} needs`).toBe(false);
    const invalid = spoilings().filter(({ isInvalid }) => isInvalid);
    expect(invalid).not.toHaveLength(0);

    // Timed work that is due would otherwise pass for a change.
    await server.travel(0);
    const before = await everyRowOf(server.db);
    for (const { sent, spoil } of invalid) {
      const answer = await user.attempt(endpoint, spoil(good));
      expect(answer.status, sent).toBe(400);
      expectClearRefusal(answer, sent);
    }
    expect(await everyRowOf(server.db)).toEqual(before);
  });

  test("odd input that its schema allows is taken or clearly refused, and never a 500", async () => {
    for (const { sent, spoil } of spoilings().filter(({ isInvalid }) => !isInvalid)) {
      const input = goodInput();
      if (input.body?.version && endpoint.path.startsWith("/games/"))
        input.body.version = (await user.call(endpoints.game, { params: input.params })).version;
      const answer = await user.attempt(endpoint, spoil(input));
      expect([200, 400, 401, 403, 404, 409], sent).toContain(answer.status);
      if (answer.status !== 200) expectClearRefusal(answer, sent);
    }
  });
});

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
  expectClearRefusal({ body: await reply.json() }, name);
});

test.each(["/games/%E0%A4%A", "/photos/%00", "/no/such/route"])(
  "the address %s is refused in the API's own shape",
  async (path) => {
    const reply = await fetch(server.origin + API_BASE_PATH + path, {
      headers: { authorization: `Bearer ${await user.refresh()}` },
    });
    expect([400, 404]).toContain(reply.status);
    expectClearRefusal({ body: await reply.json() }, path);
  },
);
