import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { awardDesk } from "../../testing/award-desk";
import { by, smallLeague } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();

const placesIn = ({ rows }) =>
  rows.map(({ rank, displayName, tie, isWinner }) => [rank, displayName, isWinner || tie]);

test("any member can read why an award went where it did, as things stood then", async () => {
  const league = await smallLeague(server);
  const [{ hawks, owls, seasonId }, desk] = [league, awardDesk(league)];
  const [max, mia, zed, ole, oda] = [...hawks.players, ...owls.players];
  const game = await league.finalGame([by("td", hawks, 0, 1), by("int", owls, 0), by("int", hawks, 2)]);
  const ofDay = await desk.give(game, "men", max);
  const ofSeason = await desk.give(undefined, "men", ole);
  const passingOver = await desk.give(game, "women", oda);

  const explanation = await desk.explain(ofSeason, mia);
  expect(explanation).toMatchObject({
    award: { userId: ole.id, kind: "season" },
    figures: "kept",
    stats: { int: 1, td: 0, rating: 4 },
    listed: 3,
    passedOver: [],
    holders: [
      { displayName: "Max Hawk", rating: 6, award: { ...ofDay, category: "men", matchDayNumber: 1 } },
    ],
  });
  expect(placesIn(explanation)).toEqual([
    [1, "Ole Owl", true],
    [2, "Zed Hawk", "firstPlay"],
    [3, "Nil Owl", null],
  ]);
  expect(await desk.explain(passingOver, zed)).toMatchObject({
    passedOver: [{ displayName: "Mia Hawk" }],
    rows: [{ rating: 0.5 }, { rank: 2, isWinner: true }],
    holders: [],
  });

  const leadersBy = async (by) =>
    (await mia.call(endpoints.leaders, { params: { id: seasonId }, query: { by, limit: 3 } })).players;
  expect(await leadersBy()).toMatchObject([
    { rank: 1, displayName: "Max Hawk", teamName: "Hawks", jersey: 7, games: 1, catches: 1, award: ofDay },
    { rank: 2, displayName: "Ole Owl", award: ofSeason },
    { rank: 2, displayName: "Zed Hawk", award: null },
  ]);
  expect((await leadersBy("tdPasses"))[0]).toMatchObject({ userId: mia.id, tdPasses: 1 });

  await desk.correct(game, [by("td", hawks, 2), by("sack", owls, 0)]);
  await desk.revoke(ofDay);
  expect(await desk.explain(ofSeason, mia)).toEqual({
    ...explanation,
    award: expect.objectContaining({ flagged: true, rating: 4, ratingNow: 7 }),
  });
});
