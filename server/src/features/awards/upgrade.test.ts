import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { awards as upgradeAwards } from "../../platform/database/migrations/006-awards";
import { runStatements } from "../../platform/database/migrations/statements";
import { awardDesk } from "../../testing/award-desk";
import { by, MINUTE, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

const AS_RELEASED = `
  drop table "seasonTotals"; drop table "seasonCategories"; drop index awards_user;
  alter table awards drop column changes;
  alter table awards add column "ratingNow" double precision;
  alter table awards add column "leaderChanged" integer`;

const idsOf = (players) => players.map(({ id }) => id);

test("awards given by 0.1.0 stay as flagged or unflagged as they were, and explain what they can", async () => {
  const league = await smallLeague(server);
  const [{ admin, hawks, owls }, desk] = [league, awardDesk(league)];
  const everyone = [...hawks.players, ...owls.players];
  const [max, mia, zed, ole, oda, nil] = everyone;
  const rows = [];
  /** The row that 0.1.0 stored, where `listed` starts with the list's leader. */
  function given(id, scope, category, winner, rating, listed, flag = {}) {
    const chosenFrom = JSON.stringify({
      leagueCategory: "mixed",
      leaderIds: [listed[0].id],
      listedIds: idsOf(listed),
      leftOutIds: idsOf(everyone.filter((player) => !listed.includes(player))),
    });
    const stamp = { number: rows.length + 1, awardedBy: admin.id, awardedAt: server.store.now() };
    rows.push({
      id,
      ...desk.slot(scope, category),
      userId: winner.id,
      rating,
      ratingNow: rating,
      leaderChanged: 0,
      chosenFrom,
      ...stamp,
      ...flag,
    });
  }

  // Ole's game kicked off first and was typed last, so by tap time Max is ahead.
  const later = await league.finalGame([
    by("td", hawks, 0),
    by("td", hawks, 2),
    by("sack", hawks, 2),
    by("sack", hawks, 1),
  ]);
  const earlier = await league.liveGame({ kickoff: server.now() - 90 * MINUTE });
  earlier.lastTap = server.now() - MINUTE;
  await earlier.finish([by("td", owls, 0), by("int", owls, 2), by("flagPull", owls, 1)], admin);
  given("plain", later, "men", zed, 9, [zed, max, ole, nil]);
  given("tied", undefined, "men", max, 6, [max, ole, nil]);
  // Nil's profile said women for this one, and Ole's has said so since the last.
  given("passing-over", earlier, "women", oda, 1, [nil, oda, mia]);
  given("corrected", later, "women", mia, 3, [mia], { ratingNow: 4 });
  await server.travel(1000);
  await desk.correct(later, [by("flagPull", hawks, 1)]);
  await ole.call(endpoints.saveProfile, { body: { displayName: ole.name, gender: "women" } });

  await runStatements(server.db, AS_RELEASED);
  await server.db.insertInto("awards").values(rows).execute();
  await upgradeAwards(server.db, { clustered: "" });
  await server.restart();

  const flagged = [{ id: "corrected", flagCauses: ["correction"], ratingNow: 4, leaderChanged: false }];
  expect(await desk.flagged()).toMatchObject(flagged);
  for (const game of [earlier, later]) await desk.correct(game);
  expect(await desk.flagged()).toMatchObject(flagged);
  expect(await desk.namesOn(earlier, "men")).toEqual(["Ole Owl"]);

  expect(await desk.explain({ id: "tied" })).toMatchObject({
    figures: "recounted",
    listed: 3,
    passedOver: [],
    stats: { td: 1 },
    rows: [{ userId: max.id, rank: 1 }, { userId: ole.id, tie: "firstPlay" }, { userId: nil.id }],
    holders: [{ userId: zed.id, rating: 9, award: { id: "plain" } }],
  });
  expect((await desk.explain({ id: "passing-over" })).passedOver).toMatchObject([{ userId: nil.id }]);
  expect(await desk.explain({ id: "corrected" })).toMatchObject({ figures: "lost", stats: null, rows: [] });

  await desk.correct(earlier, [by("sack", owls, 0)]);
  expect(await desk.flagged()).toMatchObject([...flagged, { id: "tied", leaderChanged: true }]);
});
