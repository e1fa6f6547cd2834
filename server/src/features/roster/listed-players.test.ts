import { endpoints, ROSTER_LIMITS } from "@flag-league/domain";
import { expect, test } from "vitest";
import { buildTeam, listPlayers } from "../../api-client/api-league";
import { everyRowOf } from "../../testing/every-row";
import { newUser, smallLeague, verdict } from "../../testing/small-league";
import { shirtsOf, teamPage } from "../../testing/teams";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const woman = (displayName, more) => ({ displayName, gender: "women", ...more });
const add = (user, team, ...players) =>
  user.attempt(endpoints.listPlayers, { params: { id: team.id }, body: { players } });

test("a list is saved whole or not at all, and a refusal names its rows", async () => {
  const { hawks, admin } = await smallLeague(server, { teams: 1, rosterMax: 6 });
  const before = await shirtsOf(hawks);
  const refused = await add(hawks.coach, hawks, woman("Ana"), woman("Bo", { jersey: "00" }));
  expect(refused.body).toEqual({
    code: "jersey_taken",
    message: "#0 is taken by Zed Hawk, so row 2 (Bo) cannot have it.",
  });
  expect((await add(admin, hawks, ...["A", "B", "C", "D"].map((name) => woman(name)))).body).toMatchObject({
    code: "roster_full",
    message: expect.stringContaining("row 4 (D)"),
  });
  expect(await shirtsOf(hawks)).toEqual(before);

  const { body } = await add(admin, hawks, woman(" Ana  Díaz "), woman("Bo", { jersey: 1 }));
  expect(body.players).toMatchObject([{ displayName: "Ana Díaz", jersey: 2 }, { jersey: 1 }]);
  const lastPlace = await Promise.all(
    [..."CDEFG"].map((name) => verdict(add(hawks.coach, hawks, woman(name)))),
  );
  expect(lastPlace.sort()).toEqual(["200", ...Array(4).fill("409 roster_full")]);
});

test("a list sent again saves its corrections, and adds nobody twice", async () => {
  const team = await buildTeam(server.origin, { name: "Foxes" });
  await add(team.coach, team, woman("Anna", { id: "a", jersey: 1 }), woman("Bo", { id: "b", jersey: 2 }));
  await add(team.coach, team, woman("Ana", { id: "a", jersey: 2 }), woman("Bo", { id: "b", jersey: 1 }));
  expect(await shirtsOf(team)).toEqual(["#1 Bo", "#2 Ana"]);
});

test("a listed player is checked in, tops the list and wins it, and keeps the award once erased", async () => {
  const league = await smallLeague(server);
  const { hawks, owls, admin, seasonId } = league;
  const [ana] = await listPlayers(hawks.coach, hawks.id, [
    { name: "Ana Dias" },
    { name: "B" },
    { name: "C" },
  ]);
  const params = { id: ana.id };
  await admin.call(endpoints.editListedPlayer, {
    params,
    body: { displayName: "Ana Díaz", gender: "women" },
  });
  expect((await owls.players[0].call(endpoints.player, { params })).displayName).toBe("Ana Díaz");
  expect(await verdict((await newUser(server)).attempt(endpoints.player, { params }))).toBe("403 forbidden");
  expect(JSON.stringify(await teamPage(hawks, owls.coach))).not.toContain("gender");

  const game = await league.finalGame([["td", hawks.id, ana.id]]);
  expect((await game.sheet()).stats).toHaveLength(9);
  const slot = { seasonId, matchDayId: game.day.id, category: "women" };
  const [top] = (await admin.call(endpoints.candidates, { query: slot })).candidates;
  expect(top).toMatchObject({ userId: ana.id, rating: 6 });
  await admin.call(endpoints.giveAward, { body: { ...slot, userId: ana.id, rating: 6 } });

  await hawks.coach.call(endpoints.eraseListedPlayer, { params });
  const { awards } = await admin.call(endpoints.awards, { query: { seasonId } });
  expect(awards).toMatchObject([{ userId: ana.id, displayName: "Former player" }]);
  expect(JSON.stringify(await everyRowOf(server.db)).match(new RegExp(`${ana.id}[^}]*Ana D`))).toBeNull();
  expect(await verdict(hawks.coach.attempt(endpoints.restoreListedPlayer, { params }))).toBe(
    "409 player_erased",
  );
});

test("a removed listed player can be put back, and can never be a coach", async () => {
  const team = await buildTeam(server.origin, { name: "Foxes", listed: [{ name: "Ana", jersey: 7 }] });
  const [{ coach, id }, userId] = [team, team.listed[0].id];
  expect(await verdict(coach.attempt(endpoints.addCoach, { params: { id }, body: { userId } }))).toBe(
    "409 no_account",
  );
  await coach.call(endpoints.dropPlayer, { params: { id, userId } });
  expect(await teamPage(team)).toMatchObject({ roster: [], formerPlayers: [{ userId }] });
  await coach.call(endpoints.restoreListedPlayer, { params: { id: userId } });
  expect(await shirtsOf(team)).toEqual(["#7 Ana"]);
  expect((await everyRowOf(server.db)).notifications).not.toContain(userId);
});

test("removing players makes no room for an endless number of them", async () => {
  const team = await buildTeam(server.origin, { name: "Foxes" });
  const hundred = Array.from({ length: 100 }, () => woman("Ana"));
  for (let count = 0; count < ROSTER_LIMITS.listedPerTeam; count += 100) {
    expect(await verdict(add(team.coach, team, ...hundred))).toBe("200");
    await server.db
      .updateTable("rosterEntries")
      .set({ status: "removed" })
      .where("teamId", "=", team.id)
      .execute();
  }
  expect(await verdict(add(team.coach, team, woman("Ana")))).toBe("409 too_many_players");
});
