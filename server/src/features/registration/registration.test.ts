import { endpoints } from "@flag-league/domain";
import { describe, expect, test } from "vitest";
import { buildTeam } from "../../api-client/api-league";
import { PASSWORD } from "../../api-client/api-user";
import { listenAs } from "../../testing/event-stream";
import { by, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const emptyTeam = (name = "Foxes") => buildTeam(server.origin, { name, players: [] });
const register = (team, joinCode, id) =>
  team.coach.attempt(endpoints.registerTeam, { body: { id, joinCode, teamId: team.id } });
const decide = (user, id, status) =>
  verdict(user.attempt(endpoints.decideRegistration, { params: { id }, body: { status } }));
const registrationsOf = async ({ admin, seasonId }) =>
  (await admin.call(endpoints.registrations, { query: { seasonId } })).registrations;

describe("registration", () => {
  test("takes a code however it is typed, once per team, and tells the admin", async () => {
    const { admin, joinCode } = await smallLeague(server, { teams: 0 });
    const team = await emptyTeam();
    const typed = ` League:${joinCode.toLowerCase().replaceAll("o", "0").replaceAll("i", "1").split("").join(" ")} `;
    expect((await register(team, typed, "first")).body).toMatchObject({ id: "first", status: "pending" });
    expect([
      await verdict(register(team, joinCode, "first")),
      await verdict(register(team, joinCode)),
    ]).toEqual(["200", "409 already_registered"]);
    expect(await notificationsOf(admin)).toMatchObject([
      { type: "registrationRequest", text: "Foxes asked to join Valley League." },
    ]);
  });

  test("refuses an old code, a season that has started, and a roster over the limit", async () => {
    const { admin, leagueId, joinCode: old } = await smallLeague(server, { teams: 0, rosterMax: 2 });
    const { joinCode } = await admin.call(endpoints.renewJoinCode, { params: { id: leagueId } });
    const started = await smallLeague(server);
    expect(await verdict(register(await emptyTeam(), old))).toBe("404 unknown_code");
    expect(await verdict(register(await emptyTeam(), started.joinCode))).toBe("409 registration_closed");
    expect(await verdict(register(started.hawks, joinCode))).toBe("409 roster_too_large");
  });

  test("can be decided after the start, and changed or withdrawn unless the team has a game to play", async () => {
    const { admin, joinCode, leagueId, hawks, moveTo, newGame } = await smallLeague(server, { teams: 1 });
    const [second, late] = [await emptyTeam("Second"), await emptyTeam("Late")];
    const [secondId, lateId] = [
      (await register(second, joinCode)).body.id,
      (await register(late, joinCode)).body.id,
    ];
    expect((await moveTo("active")).body.message).toMatch(/^At least 2 approved teams/);
    await decide(admin, secondId, "approved");
    await moveTo("active");

    const reads = () => verdict(late.coach.attempt(endpoints.league, { params: { id: leagueId } }));
    expect([await decide(late.coach, lateId, "approved"), await reads()]).toEqual([
      "403 forbidden",
      "403 forbidden",
    ]);
    expect([await decide(admin, lateId, "approved"), await reads()]).toEqual(["200", "200"]);
    expect([await decide(admin, lateId, "rejected"), await reads()]).toEqual(["200", "403 forbidden"]);
    expect((await notificationsOf(late.coach)).map(({ text }) => text)).toEqual([
      "Valley League rejected Late.",
      "Valley League approved Late.",
    ]);
    await newGame({ home: hawks, away: second });
    expect([
      await decide(admin, secondId, "rejected"),
      await decide(second.coach, secondId, "withdrawn"),
    ]).toEqual(Array(2).fill("409 games_unsettled"));
  });

  test("a withdrawn team can ask again, but a rejected one cannot get round its rejection", async () => {
    const { admin, joinCode } = await smallLeague(server, { teams: 0 });
    const team = await emptyTeam();
    expect(await decide(team.coach, (await register(team, joinCode)).body.id, "withdrawn")).toBe("200");
    const { id } = (await register(team, joinCode)).body;
    await decide(admin, id, "rejected");
    expect(await decide(team.coach, id, "withdrawn")).toBe("409 rejected");
  });
});

test("a team that played one game can withdraw once its others are cancelled, and its opponent keeps the result", async () => {
  const league = await smallLeague(server);
  const { admin, hawks, owls, seasonId, finalGame, newGame, standings } = league;
  await finalGame([by("td", hawks, 0)]);
  const others = [await newGame(), await newGame()];
  const { id } = (await registrationsOf(league)).find(({ teamId }) => teamId === owls.id);
  const withdraw = () =>
    owls.coach.attempt(endpoints.decideRegistration, { params: { id }, body: { status: "withdrawn" } });
  expect((await withdraw()).body).toEqual({
    code: "games_unsettled",
    message:
      "Owls has 2 games that must first be final, forfeit or cancelled: Hawks v Owls (match day 2), Hawks v Owls (match day 3).",
    games: others.map((game) => ({ id: game.id })),
  });

  for (const game of others) await game.act({ kind: "cancel" }, admin);
  expect(await verdict(withdraw())).toBe("200");
  expect(await standings()).toMatchObject([
    { teamId: hawks.id, points: 3 },
    { teamId: owls.id, lost: 1 },
  ]);
  expect(await admin.call(endpoints.season, { params: { id: seasonId } })).toMatchObject({
    teams: [{ name: "Hawks" }],
    formerTeams: [{ name: "Owls" }],
  });
  expect((await notificationsOf(admin))[0].text).toBe("Owls withdrew from Valley League.");
});

test("a request sent again with a corrected code or team replaces the mistaken one, unless that was answered", async () => {
  const [wrong, right] = [await smallLeague(server, { teams: 0 }), await smallLeague(server, { teams: 0 })];
  const foxes = await emptyTeam();
  const cubs = { ...foxes, ...(await foxes.coach.call(endpoints.createTeam, { body: { name: "Cubs" } })) };
  await register(foxes, wrong.joinCode, "mine");
  await register(foxes, right.joinCode, "mine");
  await register(cubs, right.joinCode, "mine");
  expect([await registrationsOf(wrong), await registrationsOf(right)]).toMatchObject([
    [],
    [{ id: "mine", teamName: "Cubs" }],
  ]);
  expect(await verdict(register(await emptyTeam("Others"), right.joinCode, "mine"))).toBe("409 id_taken");

  await decide(right.admin, "mine", "rejected");
  await register(foxes, right.joinCode, "mine");
  expect(await registrationsOf(right)).toMatchObject([
    { teamName: "Cubs", status: "rejected" },
    { teamName: "Foxes", status: "pending" },
  ]);
});

test("a team whose only coach deleted their account cannot be approved", async () => {
  const league = await smallLeague(server, { teams: 0 });
  const team = await emptyTeam();
  const { id } = (await register(team, league.joinCode)).body;
  await team.coach.call(endpoints.eraseAccount, { body: { password: PASSWORD } });
  expect(await registrationsOf(league)).toMatchObject([{ needsCoach: true }]);
  expect([await decide(league.admin, id, "approved"), await decide(league.admin, id, "rejected")]).toEqual([
    "409 no_coach",
    "200",
  ]);
});

test("a team that is not yet approved hears of the answer", async () => {
  const { admin, joinCode } = await smallLeague(server, { teams: 0 });
  const team = await emptyTeam();
  const { id } = (await register(team, joinCode)).body;
  const stream = await listenAs(team.coach);
  await decide(admin, id, "rejected");
  await expect.poll(() => stream.teams).toContainEqual({ teamId: team.id, topic: "registrations" });
  stream.close();
});

describe("two teams of one season cannot share a name", () => {
  test("by asking, by a changed decision or by renaming", async () => {
    const league = await smallLeague(server, { teams: 0 });
    const { admin, joinCode } = league;
    const [first, second] = [await emptyTeam("Hawks"), await emptyTeam(" HÁWKS! ")];
    const rename = (team, name) =>
      verdict(team.coach.attempt(endpoints.renameTeam, { params: team, body: { name } }));
    const { id } = (await register(first, joinCode)).body;
    expect((await register(second, joinCode)).body.message).toBe(
      "Valley League already has a team called Hawks, so this one needs another name.",
    );
    await decide(admin, id, "rejected");
    expect([await verdict(register(second, joinCode)), await decide(admin, id, "approved")]).toEqual([
      "200",
      "409 name_taken",
    ]);
    expect([
      await rename(second, "North Hawks"),
      await decide(admin, id, "approved"),
      await rename(first, "north  hawks"),
    ]).toEqual(["200", "200", "409 name_taken"]);
    expect((await registrationsOf(league)).map(({ teamName }) => teamName)).toEqual(["Hawks", "North Hawks"]);
  });

  test("by asking at once", async () => {
    const { joinCode } = await smallLeague(server, { teams: 0 });
    const teams = [await emptyTeam("Hawks"), await emptyTeam("hawks")];
    const answers = await Promise.all(teams.map((team) => verdict(register(team, joinCode))));
    expect(answers.sort()).toEqual(["200", "409 name_taken"]);
  });
});
