import { endpoints, LIMITS } from "@flag-league/domain";
import { expect, test } from "vitest";
import { askByLink, buildTeam } from "../../api-client/api-league";
import { everyRowOf } from "../../testing/every-row";
import { newUser, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { join, shirtsOf, teamPage } from "../../testing/teams";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const foxes = (more) => buildTeam(server.origin, { name: "Foxes", players: [{ name: "Max Fox" }], ...more });
const roleNews = async (user) => (await notificationsOf(user, "role")).map(({ text }) => text).reverse();

test("Create team sent again saves the corrected name, but only for its coach", async () => {
  const [coach, other] = [await newUser(server), await newUser(server)];
  for (const name of ["Tigres", "Tigers"])
    await coach.call(endpoints.createTeam, { body: { id: "t", name } });
  expect(await verdict(other.attempt(endpoints.createTeam, { body: { id: "t", name: "Mine" } }))).toBe(
    "409 id_taken",
  );
  expect((await teamPage({ id: "t", coach })).name).toBe("Tigers");
});

test("teams made at once stop at the limit", async () => {
  const coach = await newUser(server);
  const create = () => verdict(coach.attempt(endpoints.createTeam, { body: { name: "Many" } }));
  for (let count = 1; count < LIMITS.teamsPerCoach; count += 1) await create();
  await coach.refresh();
  expect((await Promise.all([create(), create(), create()])).sort()).toEqual([
    "200",
    "409 too_many_teams",
    "409 too_many_teams",
  ]);
});

test("playing and coaching end separately, and each is announced", async () => {
  const team = await foxes();
  const [{ id, coach }, [max]] = [team, team.players];
  const params = { id, userId: max.id };
  await coach.call(endpoints.addCoach, { params, body: { userId: max.id } });
  for (let tries = 0; tries < 2; tries += 1) await coach.call(endpoints.dropPlayer, { params });
  expect(await teamPage(team, max)).toMatchObject({ roster: [], mayList: true });

  await coach.call(endpoints.removeCoach, { params });
  expect(await verdict(max.attempt(endpoints.team, { params }))).toBe("403 forbidden");
  expect(await roleNews(max)).toEqual([
    "You are now a coach of Foxes.",
    "You were removed from the roster of Foxes.",
    "You are no longer a coach of Foxes.",
  ]);
});

test.each(["each other", "themselves"])("two coaches who remove %s at once leave one", async (whom) => {
  const { id, coach, players } = await foxes();
  const coaches = [coach, players[0]];
  await coach.call(endpoints.addCoach, { params: { id }, body: { userId: players[0].id } });
  await players[0].refresh();
  const targets = whom === "themselves" ? coaches : coaches.toReversed();
  const answers = await Promise.all(
    coaches.map((user, at) =>
      verdict(user.attempt(endpoints.removeCoach, { params: { id, userId: targets[at].id } })),
    ),
  );
  expect(answers.sort()).toEqual(["200", whom === "themselves" ? "409 last_coach" : "403 forbidden"]);
});

test("a player can leave, and the coach cannot bring them back by a join", async () => {
  const team = await foxes({ listed: [{ name: "Ana", jersey: 7 }] });
  const [max] = team.players;
  await max.call(endpoints.dropPlayer, { params: { id: team.id, userId: max.id } });
  expect(await roleNews(team.coach)).toEqual(["Max Fox left the roster of Foxes."]);
  expect(await join(team.coach, team.listed[0], max)).toBe("409 left_team");
  expect(await shirtsOf(team)).toEqual(["#7 Ana"]);
});

test("a sheet entered days later has the player who has left since kickoff", async () => {
  const league = await smallLeague(server);
  const [max] = league.hawks.players;
  const game = await league.newGame({ kickoff: server.now() + 1000 });
  await server.travel(2 * 86_400_000);
  await max.call(endpoints.dropPlayer, { params: { id: league.hawks.id, userId: max.id } });
  await game.act({ kind: "start", at: new Date(server.now()).toISOString() }, league.admin);
  expect((await game.sheet()).attendance.map(({ userId }) => userId)).toContain(max.id);
});

test("a team that never registered is deleted with all that it had, and one that did is kept", async () => {
  const team = await foxes({ listed: [{ name: "Ana" }, { name: "Anna" }] });
  await join(team.coach, ...team.listed);
  await askByLink(await newUser(server), team);
  const remove = ({ coach, id }) => verdict(coach.attempt(endpoints.deleteTeam, { params: { id } }));
  expect([await remove(team), await remove(team)]).toEqual(["200", "404 not_found"]);
  expect(JSON.stringify({ ...(await everyRowOf(server.db)), notifications: "", invites: "" })).not.toContain(
    team.id,
  );
  expect(await roleNews(team.players[0])).toEqual(["Foxes was deleted by its coach."]);
  expect(await notificationsOf(team.coach, "rosterRequest")).toEqual([]);

  expect(await remove((await smallLeague(server, { teams: 1 })).hawks)).toBe("409 team_registered");
});

test("a team cannot take the name of another in its league", async () => {
  const { owls } = await smallLeague(server);
  const rename = owls.coach.attempt(endpoints.renameTeam, {
    params: { id: owls.id },
    body: { name: "háwks" },
  });
  expect(await verdict(rename)).toBe("409 name_taken");
});
