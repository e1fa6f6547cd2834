// One script, run against the real server and the app's stand-in, so that the two cannot drift apart.
import { API_BASE_PATH, endpoints, pathOf } from "@flag-league/domain";
import { describe, expect, test } from "vitest";
import { createStandIn } from "@/testing/stand-in";
import { smallLeague } from "../server/src/testing/small-league";
import { useTestServer } from "../server/src/testing/test-server";

const server = useTestServer();

async function setUp(target) {
  const league = await smallLeague(server);
  const sheet = await (await league.newGame()).sheet();
  const users = [league.admin, league.referee, ...league.teams.flatMap(({ players }) => players)];
  const standIn = createStandIn();
  standIn.games.put(sheet);
  for (const user of users) {
    await user.refresh();
    standIn.addUser({ ...user.session, gender: (await user.call(endpoints.profile)).gender });
  }

  async function call(user, endpoint, input) {
    const [send, token] =
      target === "server" ? [fetch, user?.session.accessToken] : [standIn.fetch, user?.id];
    const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
    const reply = await send(server.origin + API_BASE_PATH + pathOf(endpoint, input), {
      method: endpoint.method,
      headers,
      body: input.body && JSON.stringify(input.body),
    });
    return { status: reply.status, ...(await reply.json()) };
  }
  const act = (user, kind, clientId, version, fields) =>
    call(user, endpoints[kind], {
      params: sheet,
      body: { clientId, version, at: sheet.startsAt, ...fields },
    });
  return { ...league, sheet, call, act };
}

describe.each(["server", "stand-in"])("the %s", (target) => {
  test("checks access and versions, ignores repeats, and enforces the one-award rule", async () => {
    const { admin, referee, hawks, seasonId, sheet, call, act } = await setUp(target);
    const [max, mia, zed] = hawks.players;
    const touchdown = { type: "td", teamId: hawks.id, playerIds: [max.id] };
    const marks = sheet.attendance.map(({ userId, teamId }) => ({ userId, teamId, present: true }));

    expect(await call(undefined, endpoints.game, { params: sheet })).toMatchObject({
      status: 401,
      code: "signed_out",
    });
    expect(await call(max, endpoints.game, { params: { id: "unknown" } })).toMatchObject({
      status: 404,
      code: "not_found",
    });
    expect(await act(referee, "play", "early", 0, touchdown)).toMatchObject({
      status: 409,
      code: "wrong_state",
    });
    expect(await act(referee, "attendance", "a", 0, { marks })).toEqual({
      status: 200,
      version: 1,
      lastChangeId: expect.any(String),
    });
    expect(await act(max, "start", "b", 1)).toMatchObject({ status: 403, code: "forbidden" });
    await act(referee, "start", "b", 1);
    expect(await act(referee, "play", "c", 2, { ...touchdown, type: "punt" })).toMatchObject({
      status: 400,
      code: "bad_input",
      field: "type",
    });
    const receipt = await act(referee, "play", "c", 2, touchdown);
    expect(receipt).toMatchObject({
      version: 3,
      play: { id: `${sheet.id}.c`, seq: 1, points: 6, createdBy: referee.id, createdAt: sheet.startsAt },
    });
    expect(await act(referee, "play", "c", 2, touchdown)).toEqual(receipt);
    expect(await act(referee, "play", "d", 2, touchdown)).toMatchObject({
      status: 409,
      code: "version_conflict",
    });
    expect(await act(admin, "play", "c", 3, touchdown)).toMatchObject({
      status: 409,
      code: "client_id_taken",
    });
    await act(referee, "submit", "e", 3);
    expect(await call(max, endpoints.game, { params: sheet })).toMatchObject({
      state: "submitted",
      version: 4,
      homeScore: 6,
      plays: [receipt.play],
    });

    const slot = { seasonId, matchDayId: sheet.matchDayId, category: "men" };
    const give = (player, rating, changes) =>
      call(admin, endpoints.giveAward, { body: { ...slot, userId: player.id, rating, ...changes } });
    expect(await give(max, 6)).toMatchObject({ status: 409, code: "games_unsettled" });
    await act(admin, "confirm", "f", 4);
    expect(await call(max, endpoints.candidates, { query: slot })).toMatchObject({ status: 403 });
    expect([(await give(mia, 0)).code, (await give(max, 5)).code]).toEqual([
      "not_eligible",
      "rating_changed",
    ]);
    const { id } = await give(max, 6);
    expect([(await give(max, 6, { matchDayId: null })).code, (await give(zed, 0)).code]).toEqual([
      "already_awarded",
      "slot_taken",
    ]);
    expect(await call(admin, endpoints.candidates, { query: slot })).toMatchObject({
      holdersLeftOut: 1,
      award: { id, displayName: "Max Hawk", matchDayNumber: 1, flagged: false },
      candidates: ["Nil Owl", "Ole Owl", "Zed Hawk"].map((displayName) => ({
        displayName,
        rank: 1,
        rating: 0,
        gamesPresent: 1,
      })),
    });
    await call(admin, endpoints.revokeAward, { params: { id }, body: { reason: "A mistake" } });
    expect((await give(max, 6, { matchDayId: null })).status).toBe(200);
    expect((await call(max, endpoints.awards, { query: { seasonId } })).awards).toMatchObject([
      { kind: "season" },
      { revokeReason: "A mistake" },
    ]);
  });
});
