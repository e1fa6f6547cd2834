import { API_BASE_PATH, endpoints } from "@flag-league/domain";
import { beforeAll, expect, test } from "vitest";
import { askByLink, buildTeam, listPlayers } from "./api-client/api-league";
import { callAs, ENTRIES } from "./testing/access/entries";
import { callers, MEMBERS, world } from "./testing/access/cast";
import { uploadPhoto } from "./testing/photo";
import { by, newUser, smallLeague } from "./testing/small-league";
import { useTestServer } from "./testing/test-server";

const registered = [];
const noteRoute = ({ method, url }) =>
  method !== "HEAD" && registered.push(`${method} ${url.replace(API_BASE_PATH, "")}`);
const server = useTestServer({ prepare: (app) => app.addHook("onRoute", noteRoute) });

beforeAll(async () => {
  const league = await smallLeague(server, { teams: 1 });
  const { admin, hawks, joinCode, seasonId } = league;
  const [owls, pending] = [
    await buildTeam(server.origin, { name: "Owls", players: [] }),
    await buildTeam(server.origin, { name: "Pending", players: [] }),
  ];
  const register = ({ coach, id }) => coach.call(endpoints.registerTeam, { body: { joinCode, teamId: id } });
  await register(pending);
  await admin.call(endpoints.decideRegistration, {
    params: { id: (await register(owls)).id },
    body: { status: "approved" },
  });
  await league.moveTo("active");
  const otherReferee = await newUser(server);
  await otherReferee.join(admin, "referee", seasonId);

  const [player, removed] = hawks.players;
  const game = await league.finalGame([by("td", hawks, 0)], { away: owls });
  await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: removed.id } });
  Object.assign(world, {
    ...league,
    owls,
    game,
    player,
    photoId: (await uploadPhoto(player)).body.photoUrl.split("/").at(-1),
    registrationId: (await hawks.coach.call(endpoints.team, { params: { id: hawks.id } })).registrations[0]
      .id,
    invite: await hawks.coach.call(endpoints.sendInvite, {
      body: { kind: "player", scopeId: hawks.id, targetEmail: "invited@example.com" },
    }),
    listed: (await listPlayers(hawks.coach, hawks.id, [{ name: "Lis Ted" }]))[0],
    requestId: await askByLink(await newUser(server), hawks),
    teamCode: (await hawks.coach.call(endpoints.team, { params: { id: hawks.id } })).linkCode,
    award: await admin.call(endpoints.giveAward, {
      body: { seasonId, category: "men", userId: player.id, rating: 6 },
    }),
  });
  const otherAdmin = (await smallLeague(server, { teams: 0 })).admin;
  Object.assign(callers, {
    admin,
    referee: league.referee,
    otherReferee,
    coach: hawks.coach,
    player,
    otherCoach: owls.coach,
    pendingCoach: pending.coach,
    otherAdmin,
    removed,
    signedOut: undefined,
  });
});

const ACCESS = ENTRIES.map(([endpoint, allowed, input]) => [
  `${endpoint.method} ${endpoint.path}`,
  allowed,
  endpoint,
  input,
]);

/** What must not be in a reply to this role, whatever the route. */
const secretsFrom = (role, endpoint) => [
  ...(role === "admin" ? [] : [world.joinCode]),
  ...(role === "coach" ? [] : [world.invite.code, world.teamCode]),
  ...Object.values(callers).flatMap((user) => (user && user !== callers[role] ? [user.email] : [])),
  ...(endpoint.path.startsWith("/profile") ? [] : ["birthYear", "private-push-token", "notifyPrefs"]),
  ...(MEMBERS.includes(role) || role === "removed" || endpoint.open ? [] : [world.game.id]),
  "argon2",
];

test("every registered route has an entry", () => {
  expect([...new Set(ACCESS.map(([route]) => route))].sort()).toEqual(registered.sort());
});

test.each(ACCESS)("%s is for %j", async (_, allowed, endpoint, input) => {
  const refused = Object.keys(callers).filter((role) => !allowed.includes(role));
  for (const role of [...refused, ...allowed]) {
    const { status, text } = await callAs(server, callers[role], endpoint, input());
    const expected = allowed.includes(role) ? [200, 400, 404, 409] : [role === "signedOut" ? 401 : 403];
    expect(
      endpoint.method === "GET" && allowed.includes(role) ? [200] : expected,
      `${role}: ${text}`,
    ).toContain(status);
    expect(text, "the entry's input is valid").not.toContain("bad_input");
    for (const secret of secretsFrom(role, endpoint)) expect(text, role).not.toContain(secret);
  }
});
