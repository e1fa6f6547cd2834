import { endpoints, SEASONS_PER_LEAGUE } from "@flag-league/domain";
import { describe, expect, test } from "vitest";
import { by, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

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
  const { admin, referee, hawks, leagueId, seasonId, newGame, liveGame } = await smallLeague(server);
  const [future, live] = [await newGame(), await liveGame()];
  await admin.call(endpoints.removeReferee, { params: { id: seasonId, userId: referee.id } });
  const sheetOf = ({ id }) => admin.call(endpoints.game, { params: { id } });
  expect([await sheetOf(future), await sheetOf(live)]).toMatchObject([
    { refereeId: null, version: 1 },
    { refereeId: referee.id },
  ]);
  await expect(live.play(...by("td", hawks, 0))).rejects.toMatchObject({ status: 403 });
  expect(await notificationsOf(referee, "role")).toMatchObject([
    { text: "Ada Admin removed you as a referee of Valley League.", leagueId },
  ]);
});

test("a season follows its league's category until it starts, and its name until it closes", async () => {
  const [draft, started] = [await smallLeague(server, { teams: 0 }), await smallLeague(server)];
  const seasons = [];
  for (const { admin, leagueId } of [draft, started]) {
    const body = { name: "Hill League", category: "women" };
    seasons.push((await admin.call(endpoints.saveLeague, { params: { id: leagueId }, body })).seasons[0]);
  }
  expect(seasons).toMatchObject([
    { leagueName: "Hill League", leagueCategory: "women" },
    { leagueName: "Hill League", leagueCategory: "mixed" },
  ]);
});

test("a season sent again saves its corrected name, and a league's seasons have a limit", async () => {
  const { admin, leagueId, moveTo } = await smallLeague(server);
  const add = (body) => admin.attempt(endpoints.addSeason, { params: { id: leagueId }, body });
  await moveTo("closed");
  await add({ id: "spring", name: "Sprnig" });
  await add({ id: "spring", name: "Spring" });
  const { seasons } = await admin.call(endpoints.league, { params: { id: leagueId } });
  expect(seasons.map(({ name }) => name)).toEqual(["Spring", "Season 1"]);

  await server.store.write(async ({ db }) => {
    const spring = await db
      .updateTable("seasons")
      .set({ status: "closed" })
      .where("id", "=", "spring")
      .returningAll()
      .executeTakeFirst();
    const more = Array.from({ length: SEASONS_PER_LEAGUE - 2 }, (_, index) => ({
      ...spring,
      id: `more-${index}`,
      number: index + 3,
    }));
    await db.insertInto("seasons").values(more).execute();
  });
  expect(await verdict(add({}))).toBe("409 too_many_seasons");
});
