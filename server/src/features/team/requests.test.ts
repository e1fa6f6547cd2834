import { endpoints, ROSTER_LIMITS, teamLink } from "@flag-league/domain";
import { expect, test } from "vitest";
import { askByLink, buildTeam, listPlayers } from "../../api-client/api-league";
import { newUser, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { answer, shirtsOf, teamPage } from "../../testing/teams";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const renew = async ({ coach, id }) => (await coach.call(endpoints.renewTeamLink, { params: { id } })).code;
const ask = (user, code) => user.attempt(endpoints.askToJoinTeam, { body: { code } });

test("a link shows only the team's name, and gives nothing until the coach says yes", async () => {
  const team = await buildTeam(server.origin, { name: "Foxes" });
  const [ana, old, code] = [
    await newUser(server, "Ana Díaz", { jersey: 9 }),
    await renew(team),
    await renew(team),
  ];
  const look = () => ana.call(endpoints.linkedTeam, { query: { code } });
  expect(await verdict(ask(ana, old))).toBe("404 unknown_code");
  expect(await look()).toEqual({ teamName: "Foxes", standing: "stranger", teamId: null });

  const typed = [code, ` ${code.toLowerCase()} `, teamLink("https://example.com", code)];
  const ids = new Set((await Promise.all(typed.map((text) => ask(ana, text)))).map(({ body }) => body.id));
  expect((await teamPage(team)).requests.map(({ id }) => id)).toEqual([...ids]);
  expect(await notificationsOf(team.coach)).toMatchObject([
    { text: "Ana Díaz asked to join Foxes.", refId: team.id },
  ]);
  expect(await look()).toEqual({ teamName: "Foxes", standing: "pending", teamId: null });
  expect(await verdict(ana.attempt(endpoints.team, { params: { id: team.id } }))).toBe("403 forbidden");

  const [id] = ids;
  expect(await answer(ana, id)).toBe("403 forbidden");
  expect([await answer(team.coach, id), await answer(team.coach, id)]).toEqual(["200", "200"]);
  expect(await answer(team.coach, id, { status: "rejected" })).toBe("409 already_answered");
  expect(await teamPage(team, ana)).toMatchObject({ roster: [{ jersey: 9 }], linkCode: null });
  expect(await notificationsOf(ana)).toMatchObject([{ text: "You are on the roster of Foxes, as #9." }]);

  await team.coach.call(endpoints.dropPlayer, { params: { id: team.id, userId: ana.id } });
  await answer(team.coach, id);
  expect(await shirtsOf(team)).toEqual([]);
});

test("on a full roster an account can take a listed player's place, and only one can", async () => {
  const { hawks } = await smallLeague(server, { teams: 1, rosterMax: 4 });
  const [listed] = await listPlayers(hawks.coach, hawks.id, [{ name: "A. Díaz", jersey: 30 }]);
  const ids = [];
  for (let count = 0; count < 3; count += 1)
    ids.push(await askByLink(await newUser(server, "Ana Díaz"), hawks));
  expect(await answer(hawks.coach, ids[0])).toBe("409 roster_full");
  const answers = await Promise.all(ids.map((id) => answer(hawks.coach, id, { sameAs: listed.id })));
  expect(answers.sort()).toEqual(["200", "409 already_joined", "409 already_joined"]);
  expect((await shirtsOf(hawks)).slice(3)).toEqual(["#30 Ana Díaz"]);
  expect((await teamPage(hawks)).requests).toHaveLength(2);
});

test("asking again and again, or guessing at links, comes to an end", async () => {
  const team = await buildTeam(server.origin, { name: "Foxes" });
  const [pest, code] = [await newUser(server), await renew(team)];
  for (let count = 0; count < ROSTER_LIMITS.refusalsPerLink; count += 1)
    expect(await answer(team.coach, (await ask(pest, code)).body.id, { status: "rejected" })).toBe("200");
  expect(await verdict(ask(pest, code))).toBe("409 request_refused");
  expect(await verdict(ask(pest, await renew(team)))).toBe("200");

  const guesses = [];
  for (const letter of "ABCDEFGHIJK")
    guesses.push(await verdict(pest.attempt(endpoints.linkedTeam, { query: { code: letter.repeat(12) } })));
  expect(guesses).toEqual([...Array(10).fill("404 unknown_code"), "429 too_many_requests"]);
});
