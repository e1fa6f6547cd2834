import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { buildTeam } from "./api-client/api-league";
import { smallLeague } from "./testing/small-league";
import { useTestServer } from "./testing/test-server";

const server = useTestServer();

const day = ({ seasonId }, more) => ({ seasonId, number: 9, date: "2030-03-03", ...more });
const fixture = ({ hawks, owls }, id) => ({
  id,
  homeTeamId: hawks.id,
  awayTeamId: owls.id,
  startsAt: "2030-03-03T10:00:00Z",
  field: "North",
});

/** Each gives the caller, endpoint and input that create a thing with this id in this league. */
const CREATES = {
  league: ({ admin }, id) => [admin, "createLeague", { body: { id, name: "Hill", category: "men" } }],
  team: ({ admin }, id) => [admin, "createTeam", { body: { id, name: "Foxes" } }],
  "match day": (league, id) => [
    league.admin,
    "saveMatchDay",
    { body: day(league, { id, fixtures: [fixture(league)] }) },
  ],
  fixture: (league, id) => [
    league.admin,
    "saveMatchDay",
    { body: day(league, { id: league.seasonId, fixtures: [fixture(league, id)] }) },
  ],
  invite: ({ hawks }, id) => [
    hawks.coach,
    "sendInvite",
    { body: { id, kind: "player", scopeId: hawks.id, targetEmail: `${id}@example.com` } },
  ],
  "listed player": ({ hawks }, id) => [
    hawks.coach,
    "listPlayers",
    { params: { id: hawks.id }, body: { players: [{ id, displayName: "Lee", gender: "men" }] } },
  ],
  async award({ admin, hawks, seasonId, finalGame }, id) {
    await finalGame([]);
    return [
      admin,
      "giveAward",
      { body: { id, seasonId, category: "men", userId: hawks.players[0].id, rating: 0 } },
    ];
  },
  async registration(_, id) {
    const { joinCode } = await smallLeague(server, { teams: 0 });
    const team = await buildTeam(server.origin, { name: "Foxes", players: [] });
    return [team.coach, "registerTeam", { body: { id, joinCode, teamId: team.id } }];
  },
};

test.each(Object.entries(CREATES))(
  "of two leagues that race to make a %s with one id, one succeeds on every retry and the other gets 409",
  async (_, create) => {
    const id = crypto.randomUUID();
    const sides = await Promise.all([1, 2].map(async () => create(await smallLeague(server), id)));
    for (const [user] of sides) await user.refresh();
    const answers = await Promise.all(
      sides.map(([user, name, input]) =>
        Promise.all(
          [1, 2].map(() =>
            user.call(endpoints[name], input).then(
              () => "200",
              ({ status, code }) => `${status} ${code}`,
            ),
          ),
        ),
      ),
    );
    expect(answers.sort()).toEqual([
      ["200", "200"],
      ["409 id_taken", "409 id_taken"],
    ]);
  },
);
