import { endpoints } from "@flag-league/domain";
import { describe, expect, test } from "vitest";
import { buildTeam } from "../../api-client/api-league";
import { by, newUser, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const emptyTeam = (name = "Foxes") => buildTeam(server.origin, { name, players: [] });
const register = (team, joinCode, id) =>
  team.coach.attempt(endpoints.registerTeam, { body: { id, joinCode, teamId: team.id } });
const decide = (user, id, status) =>
  verdict(user.attempt(endpoints.decideRegistration, { params: { id }, body: { status } }));

describe("a league", () => {
  test("starts with a draft season, a 6-character code and the usual limits; sending it again makes no copy", async () => {
    const admin = await newUser(server);
    const body = { id: "valley", name: "Valley League", category: "mixed" };
    const made = await admin.call(endpoints.createLeague, { body });
    expect(made).toMatchObject({
      league: { joinCode: expect.stringMatching(/^[A-Z2-9]{6}$/), rosterMax: 20, minPlayers: 5 },
      season: { status: "draft" },
    });
    expect(await admin.call(endpoints.createLeague, { body })).toEqual(made);
    expect((await admin.call(endpoints.leagues)).leagues).toHaveLength(1);
    expect(await verdict((await newUser(server)).attempt(endpoints.createLeague, { body }))).toBe(
      "409 id_taken",
    );
  });

  test("cannot lower its roster limit below a team's size, or change a started season's points", async () => {
    const { admin, leagueId, hawks, finalGame, standings } = await smallLeague(server, {
      pointsRules: { win: 2, draw: 1, loss: 0 },
    });
    const save = (changes) =>
      verdict(
        admin.attempt(endpoints.saveLeague, {
          params: { id: leagueId },
          body: { name: "New", category: "mixed", ...changes },
        }),
      );
    expect(await save({ rosterMax: 2 })).toBe("409 roster_too_large");
    expect(await save({ pointsRules: { win: 5, draw: 2, loss: 1 } })).toBe("200");
    await finalGame([by("td", hawks, 0)]);
    expect((await standings()).map(({ points }) => points)).toEqual([2, 0]);
  });

  test("can make only a member an admin", async () => {
    const { admin, leagueId, hawks } = await smallLeague(server);
    const add = ({ id }) =>
      verdict(admin.attempt(endpoints.addAdmin, { params: { id: leagueId }, body: { userId: id } }));
    expect([await add(await newUser(server)), await add(hawks.coach)]).toEqual(["409 not_a_member", "200"]);
    expect((await hawks.coach.call(endpoints.league, { params: { id: leagueId } })).joinCode).toHaveLength(6);
  });
});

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

  test("can be decided after the start, and changed or withdrawn until the team has a fixture", async () => {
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

describe("closing", () => {
  test("is blocked by unsettled games, which it lists", async () => {
    const { admin, newGame, finalGame, moveTo } = await smallLeague(server);
    const [waiting] = [await newGame(), await finalGame([])];
    expect(await moveTo("closed")).toMatchObject({ status: 409, body: { games: [{ id: waiting.id }] } });
    expect(await verdict(moveTo("draft"))).toBe("409 wrong_status");
    await waiting.act({ kind: "cancel" }, admin);
    expect((await moveTo("closed")).body.status).toBe("closed");
  });

  test("leaves the season read-only, and the next one starts afresh with the same referees", async () => {
    const { admin, referee, hawks, leagueId, seasonId, finalGame, moveTo, standings } =
      await smallLeague(server);
    const game = await finalGame([by("td", hawks, 0)]);
    const addSeason = () => admin.attempt(endpoints.addSeason, { params: { id: leagueId }, body: {} });
    expect(await verdict(addSeason())).toBe("409 season_open");
    await moveTo("closed");

    const writes = [
      game.prepare({ kind: "reopen", reason: "Too late" }),
      [endpoints.saveMatchDay, { body: { seasonId, number: 9, date: "2027-01-01", fixtures: [] } }],
      [endpoints.assignReferee, { params: { id: game.id }, body: { refereeId: null } }],
      [endpoints.removeReferee, { params: { id: seasonId, userId: referee.id } }],
      [endpoints.sendInvite, { body: { kind: "referee", scopeId: seasonId, targetEmail: "a@example.com" } }],
      [endpoints.giveAward, { body: { seasonId, category: "men", userId: hawks.players[0].id, rating: 6 } }],
      [endpoints.moveSeason, { params: { id: seasonId }, body: { status: "active" } }],
    ];
    for (const write of writes) expect(await verdict(admin.attempt(...write))).toBe("409 season_closed");

    const next = (await addSeason()).body;
    expect(await admin.call(endpoints.season, { params: { id: next.id } })).toMatchObject({
      name: "Season 2",
      status: "draft",
      teams: [],
    });
    expect((await admin.call(endpoints.referees, { params: { id: next.id } })).referees).toMatchObject([
      { userId: referee.id },
    ]);
    expect((await standings())[0].points).toBe(3);
  });

  test("and a reopening that race never leave a live game in a closed season", async () => {
    for (let round = 0; round < 3; round += 1) {
      const { admin, finalGame, moveTo } = await smallLeague(server);
      const game = await finalGame([]);
      const answers = await Promise.all([
        moveTo("closed"),
        admin.attempt(...game.prepare({ kind: "reopen", reason: "Race" })),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });
});

test("removing a referee unassigns their games that have not started, and ends their access", async () => {
  const { admin, referee, hawks, seasonId, newGame, liveGame } = await smallLeague(server);
  const [future, live] = [await newGame(), await liveGame()];
  await admin.call(endpoints.removeReferee, { params: { id: seasonId, userId: referee.id } });
  const sheetOf = ({ id }) => admin.call(endpoints.game, { params: { id } });
  expect([await sheetOf(future), await sheetOf(live)]).toMatchObject([
    { refereeId: null, version: 1 },
    { refereeId: referee.id },
  ]);
  await expect(live.play(...by("td", hawks, 0))).rejects.toMatchObject({ status: 403 });
});
