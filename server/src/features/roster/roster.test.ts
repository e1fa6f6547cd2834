import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { by, newUser, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const rosterOf = async ({ coach, id }) => (await coach.call(endpoints.team, { params: { id } })).roster;
const inviteTo = (team, { email }) =>
  team.coach.attempt(endpoints.sendInvite, {
    body: { kind: "player", scopeId: team.id, targetEmail: email },
  });

test("a joining player gets their default jersey if it is free, else the lowest free one; a coach can play", async () => {
  const { hawks } = await smallLeague(server, { teams: 1 });
  await (await newUser(server, "Free", { jersey: 99 })).join(hawks.coach, "player", hawks.id);
  await (await newUser(server, "Taken", { jersey: 7 })).join(hawks.coach, "player", hawks.id);
  await hawks.coach.call(endpoints.joinOwnRoster, { params: { id: hawks.id } });
  expect((await rosterOf(hawks)).map(({ jersey, displayName }) => `${jersey} ${displayName}`)).toEqual([
    "0 Zed Hawk",
    "1 Taken",
    "2 Hawks coach",
    "7 Max Hawk",
    "8 Mia Hawk",
    "99 Free",
  ]);
});

test("a team in two leagues obeys the smaller limit, however many accept at once", async () => {
  const { hawks } = await smallLeague(server, { teams: 1, rosterMax: 10 });
  const { joinCode } = await smallLeague(server, { teams: 0, rosterMax: 4 });
  await hawks.coach.call(endpoints.registerTeam, { body: { joinCode, teamId: hawks.id } });
  const invited = [];
  for (let count = 0; count < 10; count += 1) {
    const user = await newUser(server);
    invited.push([user, (await inviteTo(hawks, user)).body.code]);
  }
  const answers = await Promise.all(
    invited.map(([user, code]) => verdict(user.attempt(endpoints.redeemInvite, { body: { code } }))),
  );
  expect(answers.sort()).toEqual(["200", ...Array(9).fill("409 roster_full")]);
  expect((await inviteTo(hawks, { email: "one.more@example.com" })).body.message).toBe(
    "The roster of Hawks is full: it holds 4 players.",
  );
});

test("one jersey goes to one of those who ask at once", async () => {
  const { hawks } = await smallLeague(server, { teams: 1 });
  const ask = ({ id }) =>
    verdict(
      hawks.coach.attempt(endpoints.setJersey, {
        params: { id: hawks.id, userId: id },
        body: { jersey: 42 },
      }),
    );
  expect((await Promise.all(hawks.players.map(ask))).sort()).toEqual([
    "200",
    "409 jersey_taken",
    "409 jersey_taken",
  ]);
});

test("a removed player loses the league and frees their jersey, but keeps their own stats", async () => {
  const { hawks, leagueId, seasonId, finalGame } = await smallLeague(server);
  const [max, mia] = hawks.players;
  await finalGame([by("td", hawks, 0)]);
  await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: max.id } });
  expect(await verdict(max.attempt(endpoints.feed, { query: { leagueId } }))).toBe("403 forbidden");
  expect((await max.call(endpoints.player, { params: { id: max.id } })).seasons).toMatchObject([
    { id: seasonId, teamNames: ["Hawks"] },
  ]);
  expect(
    (await max.call(endpoints.playerStats, { params: { id: max.id }, query: { seasonId } })).totals,
  ).toMatchObject({ td: 1, gamesPresent: 1 });
  expect(
    await verdict(
      hawks.coach.attempt(endpoints.setJersey, {
        params: { id: hawks.id, userId: mia.id },
        body: { jersey: 7 },
      }),
    ),
  ).toBe("200");
});
