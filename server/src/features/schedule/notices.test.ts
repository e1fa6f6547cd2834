import { endpoints, NEWS_KEPT } from "@flag-league/domain";
import { beforeEach, expect, test } from "vitest";
import { ApiGameDriver } from "../../api-client/api-game";
import { notices } from "../../platform/database/migrations/007-notices";
import { runStatements } from "../../platform/database/migrations/statements";
import { notificationsOf, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
let league, admin, referee, hawks, owls, bears, seasonId;
beforeEach(async () => {
  ({ admin, referee, hawks, owls, bears, seasonId } = league = await smallLeague(server, { teams: 3 }));
});

const at = (hour, day = 20) => new Date(Date.UTC(2040, 4, day, hour)).toISOString();
const fixture = (name, home, away, hour, more) => ({
  id: `${seasonId}-${name}`,
  homeTeamId: home.id,
  awayTeamId: away.id,
  startsAt: at(hour),
  field: "North",
  ...more,
});
const save = (fixtures, date = "2040-05-20") =>
  admin.call(endpoints.saveMatchDay, {
    body: { id: `${seasonId}-day`, seasonId, number: 4, date, fixtures },
  });
const noticesOf = (user) => notificationsOf(user, "scheduleChange");
const latest = (...users) => Promise.all(users.map(async (user) => (await noticesOf(user))[0]));

test("new games tell each reader their own kickoff, name the league, and lead to the game or its day", async () => {
  const [early, late] = [
    fixture("a", hawks, owls, 9),
    fixture("b", bears, owls, 14, { refereeId: referee.id }),
  ];
  const day = await save([early, late]);
  expect(await latest(hawks.coach, bears.players[0], owls.coach, referee)).toMatchObject([
    { text: "New game: Hawks v Owls on match day 4, on North.", kickoff: at(9), refId: early.id },
    { leagueName: "Valley League", kickoff: at(14), kickoffIsOff: false, refId: late.id },
    { text: "You have 2 new games on match day 4.", kickoff: at(9), kickoffIsOff: false, matchDayId: day.id },
    { text: "You referee Bears v Owls on match day 4, on North.", kickoff: at(14), refId: late.id },
  ]);
  expect(await league.feed()).toMatchObject([
    { text: "Match day 4 has 2 new games.", kickoff: null, matchDayId: day.id },
  ]);
});

test("a new date is told in words, and only to those whose games moved", async () => {
  const [played, toPlay] = [fixture("a", hawks, owls, 9), fixture("b", bears, owls, 14)];
  await save([played, toPlay]);
  await (await ApiGameDriver.open(admin, played.id)).act({ kind: "forfeit", winnerTeamId: hawks.id });
  await save(
    [
      { ...played, field: "South" },
      { ...toPlay, startsAt: at(14, 27) },
    ],
    "2040-05-27",
  );
  expect(await noticesOf(hawks.coach)).toHaveLength(1);
  expect(await noticesOf(bears.coach)).toMatchObject([
    { text: "Bears v Owls has a new kickoff.", kickoff: at(14, 27), kickoffIsOff: false },
    { kickoff: at(14), kickoffIsOff: true },
  ]);
  expect((await league.feed())[0].text).toMatch(/^Match day 4 is now on Sunday,? 27 May 2040\.$/);
});

test("a swap of referees or teams says to each what it means for them", async () => {
  const game = fixture("a", hawks, owls, 9, { refereeId: admin.id });
  await save([game]);
  await admin.call(endpoints.assignReferee, { params: { id: game.id }, body: { refereeId: referee.id } });
  expect(await latest(admin, referee, hawks.coach)).toMatchObject([
    { text: "You no longer referee Hawks v Owls on match day 4.", kickoff: null },
    { text: "You referee Hawks v Owls on match day 4, on North.", kickoff: at(9) },
    { text: "Remy Referee now referees Hawks v Owls.", kickoff: at(9) },
  ]);
  await save([{ ...game, refereeId: referee.id, awayTeamId: bears.id, field: "South" }]);
  expect(await latest(hawks.coach, owls.coach, bears.coach)).toMatchObject([
    { text: "Hawks v Bears replaces Hawks v Owls and is now on South.", kickoff: at(9) },
    { text: "Hawks v Owls on match day 4 is off. Hawks v Bears takes its place.", kickoff: null },
    { text: "New game: Hawks v Bears on match day 4, on South.", kickoff: at(9) },
  ]);
  await save([]);
  expect(await latest(referee)).toMatchObject([
    { text: "Hawks v Bears on match day 4 was cancelled.", kickoff: at(9), kickoffIsOff: true },
  ]);
});

test("a save makes one notice of many changes, and saves without end leave only the newest", async () => {
  const games = (field) => [9, 10, 11, 12].map((hour) => fixture(hour, hawks, owls, hour, { field }));
  await save(games("North"));
  await save(games("South"));
  expect((await noticesOf(hawks.coach)).map(({ text }) => text)).toEqual([
    "You have 4 changed games on match day 4.",
    "You have 4 new games on match day 4.",
  ]);

  const { leagueId } = league;
  const old = { type: "scheduleChange", text: "Old", refKind: "season", refId: seasonId, leagueId, seasonId };
  await server.store.write(({ db, now }) =>
    db
      .insertInto("feedItems")
      .values(Array(NEWS_KEPT.feedItems).fill({ ...old, createdAt: now }))
      .execute(),
  );
  const [first, ...rest] = games("South");
  for (let count = 1; count <= NEWS_KEPT.notifications; count += 1)
    await save([{ ...first, field: `Field ${count}` }, ...rest]);
  const { items } = await hawks.coach.call(endpoints.notifications, { query: { limit: 100 } });
  expect(items[0].text).toBe(`Hawks v Owls is now on Field ${NEWS_KEPT.notifications}.`);
  expect(items.slice(NEWS_KEPT.notifications)).toMatchObject([{ type: "registrationDecision" }]);
  const feed = server.store.db.selectFrom("feedItems").select("id").where("leagueId", "=", leagueId);
  expect(await feed.execute()).toHaveLength(NEWS_KEPT.feedItems);
});

test("notices stored by 0.1.0 get their reader's kickoff, their match day, and dates in words", async () => {
  const [early, late] = [fixture("a", hawks, owls, 9), fixture("b", bears, owls, 14)];
  const day = await save([early, late]);
  await server.store.write(async ({ db, now }) => {
    await runStatements(
      db,
      `delete from notifications; drop index notifications_kept; alter table notifications drop column unread;
      alter table notifications drop column "matchDayId"; alter table "feedItems" drop column "matchDayId"`,
    );
    const old = {
      type: "scheduleChange",
      refKind: "season",
      refId: seasonId,
      seasonId,
      leagueId: league.leagueId,
    };
    const rows = [
      { text: "Bears v Owls was cancelled.", refKind: "game", refId: late.id },
      { text: "Match day 4 is now on 2027-02-11." },
      { text: "Match day 4 has 2 new games.", kickoff: at(9) },
    ].map((row) => ({ ...old, userId: bears.coach.id, createdAt: now, ...row }));
    await db.insertInto("notifications").values(rows).execute();
    await notices(db);
  });
  expect(await noticesOf(bears.coach)).toMatchObject([
    { kickoff: at(14), matchDayId: day.id, leagueName: "Valley League", unread: false },
    { text: expect.stringMatching(/is now on Thursday,? 11 February 2027\.$/), matchDayId: day.id },
    { kickoff: at(14), matchDayId: null },
  ]);
});
