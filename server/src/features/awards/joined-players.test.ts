import { endpoints } from "@flag-league/domain";
import { beforeEach, expect, test } from "vitest";
import { listPlayers } from "../../api-client/api-league";
import { awardDesk } from "../../testing/award-desk";
import { by, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
let league, desk, admin, hawks, owls, max, mia, ole, lee;
beforeEach(async () => {
  ({ admin, hawks, owls } = league = await smallLeague(server));
  [max, mia, , ole] = [...hawks.players, ...owls.players];
  [lee] = await listPlayers(hawks.coach, hawks.id, [{ name: "Lee Hawk", gender: "men" }]);
  desk = awardDesk(league);
});

const join = ({ id }, second) =>
  verdict(hawks.coach.attempt(endpoints.joinPlayers, { params: { id }, body: { userId: second.id } }));
const part = ({ id }, user = admin) => verdict(user.attempt(endpoints.partPlayers, { params: { id } }));
const byLee = (type) => [type, hawks.id, lee.id];
const awardNews = async () =>
  (await league.feed()).filter(({ type }) => type === "award").map(({ text }) => text);

const stored = () =>
  Promise.all(
    ["awards", "seasonCategories", "seasonTotals"].map(async (table) => {
      const rows = await server.db
        .selectFrom(table)
        .selectAll()
        .where("seasonId", "=", league.seasonId)
        .execute();
      return rows.map((row) => JSON.stringify(row)).sort();
    }),
  );

async function gameWithWalkOn(absent) {
  const game = await league.liveGame({}, absent);
  const walkOn = { id: `walk-on-${game.id}` };
  await game.act({
    kind: "attendance",
    marks: [{ userId: walkOn.id, teamId: hawks.id, present: true, jersey: 23, walkOn: true }],
  });
  await game.finish([["td", hawks.id, walkOn.id], by("int", owls, 0)], admin);
  return { game, walkOn };
}

test("a join moves awards, revoked ones and their news too, and is refused while both hold one", async () => {
  const first = await league.finalGame([byLee("td")], {}, [max.id]);
  const second = await league.finalGame([by("td", hawks, 0)], {}, [lee.id]);
  await desk.revoke(await desk.give(first, "mixed", lee));
  const award = await desk.give(first, "men", lee);
  const own = await desk.give(second, "men", max);
  expect(await join(lee, max)).toBe("409 already_awarded");
  await desk.revoke(own);

  const [before, newsBefore] = [await stored(), await awardNews()];
  expect(await join(lee, max)).toBe("200");
  expect(await desk.history()).toMatchObject(Array(3).fill({ userId: max.id, flagged: false }));
  expect(await awardNews()).toEqual(newsBefore.map((text) => text.replace("Lee", "Max")));
  expect(await desk.explain(award)).toMatchObject({
    passedOver: [],
    rows: { 0: { userId: max.id, isWinner: true } },
  });
  expect(await desk.namesOn(second)).not.toContain("Max Hawk");

  expect([await part(lee, hawks.coach), await part(lee)]).toEqual(["403 forbidden", "200"]);
  expect([await stored(), await awardNews()]).toEqual([before, newsBefore]);
});

test("a rated walk-on is pointed out and on no list, and naming them flags an award that they would have topped", async () => {
  const { game, walkOn } = await gameWithWalkOn([max.id]);
  expect(await desk.listOf(game, "mixed")).toMatchObject({
    walkOns: [{ userId: walkOn.id, jersey: 23, teamId: hawks.id, teamName: "Hawks", rating: 6 }],
    candidates: { 0: { userId: ole.id } },
  });
  await desk.give(game, "men", ole);
  const before = await stored();
  await join(walkOn, max);
  expect(await desk.flagged()).toMatchObject([{ flagCauses: ["joined"], leaderChanged: true }]);
  expect(await desk.listOf(game)).toMatchObject({
    walkOns: [],
    candidates: { 0: { userId: max.id, jersey: 23 } },
  });
  await part(walkOn, hawks.coach);
  expect(await stored()).toEqual(before);

  await league.moveTo("closed");
  expect([await join(walkOn, max), await desk.flagged()]).toEqual(["200", []]);
});

test("a flag that a join cleared comes back with its own cause when the join is undone", async () => {
  await desk.give(await league.finalGame([], {}, [lee.id]), "men", max);
  const game = await league.finalGame([by("int", owls, 0)], {}, [max.id]);
  await desk.give(game, "men", ole);
  await desk.correct(game, [byLee("td")]);
  await join(lee, max);
  expect(await desk.flagged()).toEqual([]);
  await part(lee);
  expect(await desk.flagged()).toMatchObject([{ userId: ole.id, flagCauses: ["correction"] }]);
});

test("an award given while two were joined goes to the one who played, and has to be revoked if both did", async () => {
  const first = await league.finalGame([byLee("td")], {}, [max.id]);
  await join(lee, max);
  await league.finalGame([by("td", hawks, 0)]);
  const shared = await desk.give(undefined, "men", max);
  expect(await part(lee)).toBe("409 award_shared");
  await desk.revoke(shared);

  const passingOver = await desk.give(first, "mixed", ole);
  await desk.give(first, "men", max);
  expect(await part(lee)).toBe("200");
  expect(await desk.history()).toMatchObject(
    [lee, ole, max].map(({ id }) => ({ userId: id, flagged: false })),
  );
  expect((await desk.explain(passingOver)).passedOver).toEqual([{ userId: lee.id, displayName: "Lee Hawk" }]);
});

test("a joined player keeps the category of their first check-in, whatever the account's profile says", async () => {
  await league.finalGame([byLee("td")], {}, [mia.id]);
  await join(lee, mia);
  await league.finalGame([]);
  expect(await desk.listOf()).toMatchObject({
    candidates: { 0: { userId: mia.id, gamesPresent: 2 } },
    categoryChanges: [{ userId: mia.id, gender: "men", profileGender: "women" }],
  });
  await part(lee);
  expect([(await desk.namesOn())[0], await desk.namesOn(undefined, "women")]).toEqual([
    "Lee Hawk",
    ["Oda Owl", "Mia Hawk"],
  ]);
});

test("confirming warns of a holder with the same name, however it is spelt", async () => {
  const [twin] = await listPlayers(owls.coach, owls.id, [{ name: "LÉE  hawk", gender: "men" }]);
  const game = await league.finalGame([]);
  await desk.give(game, "men", lee);
  const namesakesOf = async ({ id }) =>
    (await admin.call(endpoints.awardCost, { query: { ...desk.slot(), userId: id } })).namesakes;
  expect([await namesakesOf(twin), await namesakesOf(max)]).toEqual([
    [{ userId: lee.id, displayName: "Lee Hawk", category: "men", matchDayNumber: 1 }],
    [],
  ]);
});

test("parting the player who topped a list flags its award, though neither half rates as high as the winner", async () => {
  const game = await league.finalGame([byLee("int"), by("int", hawks, 0), by("td", owls, 0)]);
  await join(lee, max);
  await desk.give(game, "men", ole);
  expect(await part(lee)).toBe("200");
  expect(await desk.flagged()).toMatchObject([
    { userId: ole.id, leaderChanged: true, flagCauses: ["parted"] },
  ]);
});
