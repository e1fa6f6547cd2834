import { API_BASE_PATH, endpoints, pathOf } from "@flag-league/domain";
import { beforeAll, expect, test } from "vitest";
import { buildTeam } from "./api-client/api-league";
import { uploadPhoto } from "./testing/photo";
import { by, newUser, smallLeague } from "./testing/small-league";
import { useTestServer } from "./testing/test-server";

const registered = [];
const noteRoute = ({ method, url }) =>
  method !== "HEAD" && registered.push(`${method} ${url.replace(API_BASE_PATH, "")}`);
const server = useTestServer({ prepare: (app) => app.addHook("onRoute", noteRoute) });

const ADMIN = ["admin"];
const COACH = ["coach"];
const RECORDERS = ["admin", "referee"];
const MEMBERS = ["admin", "referee", "otherReferee", "coach", "player", "otherCoach"];
const SIGNED_IN = [...MEMBERS, "pendingCoach", "otherAdmin", "removed"];
const ANYONE = [...SIGNED_IN, "signedOut"];

let callers, world;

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
  world = {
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
    award: await admin.call(endpoints.giveAward, {
      body: { seasonId, category: "men", userId: player.id, rating: 6 },
    }),
  };
  const otherAdmin = (await smallLeague(server, { teams: 0 })).admin;
  callers = {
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
  };
});

const league = (more) => () => ({ params: { id: world.leagueId }, ...more });
const season = (more) => () => ({ params: { id: world.seasonId, userId: "nobody" }, ...more });
const team = (more) => () => ({
  params: { id: world.hawks.id, userId: "nobody", seasonId: world.seasonId },
  ...more,
});
const inSeason = () => ({
  query: {
    seasonId: world.seasonId,
    category: "men",
    userId: world.player.id,
    firstTeamId: world.hawks.id,
    secondTeamId: world.owls.id,
  },
});
const action = (fields) => () => ({
  params: { id: world.game.id },
  body: { clientId: "walk", version: 0, at: "2027-01-01T00:00:00Z", ...fields },
});
const body = (fields) => () => ({ body: fields });
const nothing = () => ({});
const SETTINGS = { name: "Valley League", category: "mixed" };

/** Who may make each call. The inputs are valid, and change nothing that a later entry depends on. */
const ACCESS = [
  [endpoints.health, ANYONE, nothing],
  [endpoints.signUp, ANYONE, body({ email: "walk@example.com", password: "a long password" })],
  [endpoints.signIn, ANYONE, body({ email: "walk@example.com", password: "a long password" })],
  [endpoints.refresh, ANYONE, () => ({ body: world.owls.coach.session })],
  [endpoints.signOut, ANYONE, body({ refreshToken: "unknown" })],
  [endpoints.resetPassword, ANYONE, body({ token: "unknown", password: "a long password" })],
  [endpoints.changePassword, SIGNED_IN, body({ currentPassword: "wrong", newPassword: "a long password" })],
  [endpoints.eraseAccount, SIGNED_IN, body({ password: "wrong" })],
  [endpoints.profile, SIGNED_IN, nothing],
  [endpoints.saveProfile, SIGNED_IN, body({ displayName: "Walker", gender: "men", birthYear: 1987 })],
  [endpoints.saveNotifySettings, SIGNED_IN, body({ pushToken: "private-push-token" })],
  [{ method: "GET", path: "/photos/:id" }, MEMBERS, () => ({ params: { id: world.photoId } })],
  [endpoints.savePhoto, SIGNED_IN, nothing],
  [endpoints.removePhoto, SIGNED_IN, nothing],
  [{ method: "GET", path: "/live" }, SIGNED_IN, nothing],
  [endpoints.home, SIGNED_IN, nothing],
  [endpoints.notifications, SIGNED_IN, nothing],
  [endpoints.leagues, SIGNED_IN, nothing],
  [endpoints.createLeague, SIGNED_IN, () => ({ body: { ...SETTINGS, id: world.leagueId } })],
  [endpoints.league, MEMBERS, league()],
  [endpoints.saveLeague, ADMIN, league({ body: SETTINGS })],
  [endpoints.leagueMembers, ADMIN, league()],
  [endpoints.addAdmin, ADMIN, league({ body: { userId: "nobody" } })],
  [endpoints.addSeason, ADMIN, league({ body: {} })],
  [endpoints.feed, MEMBERS, () => ({ query: { leagueId: world.leagueId } })],
  [endpoints.season, MEMBERS, season()],
  [endpoints.moveSeason, ADMIN, season({ body: { status: "active" } })],
  [endpoints.referees, ADMIN, season()],
  [endpoints.removeReferee, ADMIN, season()],
  [endpoints.standings, MEMBERS, season()],
  [endpoints.registrations, ADMIN, inSeason],
  [endpoints.registerTeam, COACH, () => ({ body: { joinCode: world.joinCode, teamId: world.hawks.id } })],
  [
    endpoints.decideRegistration,
    ADMIN,
    () => ({ params: { id: world.registrationId }, body: { status: "approved" } }),
  ],
  [
    endpoints.decideRegistration,
    COACH,
    () => ({ params: { id: world.registrationId }, body: { status: "withdrawn" } }),
  ],
  [endpoints.createTeam, SIGNED_IN, () => ({ body: { id: world.hawks.id, name: "Hawks" } })],
  [endpoints.team, MEMBERS, team()],
  [endpoints.teamSeason, MEMBERS, team()],
  [endpoints.renameTeam, COACH, team({ body: { name: "Hawks" } })],
  [endpoints.joinOwnRoster, COACH, team()],
  [endpoints.setJersey, COACH, team({ body: { jersey: 1 } })],
  [endpoints.dropPlayer, COACH, team()],
  [endpoints.addCoach, COACH, team({ body: { userId: "nobody" } })],
  [
    endpoints.sendInvite,
    COACH,
    () => ({ body: { kind: "player", scopeId: world.hawks.id, targetEmail: "invited@example.com" } }),
  ],
  [
    endpoints.sendInvite,
    ADMIN,
    () => ({ body: { kind: "referee", scopeId: world.seasonId, targetEmail: "invited@example.com" } }),
  ],
  [
    endpoints.sendInvite,
    ADMIN,
    () => ({ body: { kind: "team", scopeId: world.seasonId, targetEmail: "invited@example.com" } }),
  ],
  [endpoints.sentInvites, COACH, () => ({ query: { kind: "player", scopeId: world.hawks.id } })],
  [endpoints.redeemInvite, [], () => ({ body: world.invite })],
  [endpoints.withdrawInvite, COACH, () => ({ params: world.invite })],
  [endpoints.matchDays, MEMBERS, inSeason],
  [
    endpoints.saveMatchDay,
    ADMIN,
    () => ({ body: { seasonId: world.seasonId, number: 1, date: "2027-01-01", fixtures: [] } }),
  ],
  [
    endpoints.assignReferee,
    ADMIN,
    () => ({ params: { id: world.game.id }, body: { refereeId: world.referee.id } }),
  ],
  [endpoints.assignedGames, SIGNED_IN, nothing],
  [endpoints.game, MEMBERS, () => ({ params: { id: world.game.id } })],
  [endpoints.attendance, RECORDERS, action({ marks: [] })],
  [endpoints.start, RECORDERS, action()],
  [endpoints.play, RECORDERS, action({ type: "td", teamId: "any" })],
  [endpoints.credit, RECORDERS, action({ playClientId: "any", playerIds: [] })],
  [endpoints.undo, RECORDERS, action({ playClientId: "any" })],
  [endpoints.submit, RECORDERS, action()],
  [endpoints.confirm, ADMIN, action()],
  [endpoints.forfeit, ADMIN, action({ winnerTeamId: "any" })],
  [endpoints.cancel, ADMIN, action()],
  [endpoints.reopen, ADMIN, action({ reason: "Any" })],
  [endpoints.player, MEMBERS, () => ({ params: { id: world.player.id } })],
  [endpoints.playerStats, MEMBERS, () => ({ params: { id: world.player.id }, ...inSeason() })],
  [
    endpoints.playerStats,
    [...MEMBERS, "removed"],
    () => ({ params: { id: callers.removed.id }, ...inSeason() }),
  ],
  [endpoints.candidates, ADMIN, inSeason],
  [endpoints.awardCost, ADMIN, inSeason],
  [endpoints.awardSlots, ADMIN, inSeason],
  [endpoints.awards, MEMBERS, inSeason],
  [endpoints.giveAward, ADMIN, () => ({ body: { ...inSeason().query, rating: 0 } })],
  [endpoints.revokeAward, ADMIN, () => ({ params: world.award, body: { reason: "Any" } })],
  [endpoints.projections, ADMIN, inSeason],
  [endpoints.attendanceReport, ADMIN, inSeason],
  [endpoints.comparison, ADMIN, inSeason],
  [endpoints.renewJoinCode, ADMIN, league()],
].map(([endpoint, allowed, input]) => [`${endpoint.method} ${endpoint.path}`, allowed, endpoint, input]);

async function callAs(user, endpoint, input) {
  const headers = {
    "content-type": "application/json",
    ...(user && { authorization: `Bearer ${await user.refresh()}` }),
  };
  const request = { method: endpoint.method, headers, body: input.body && JSON.stringify(input.body) };
  const reply = await fetch(server.origin + API_BASE_PATH + pathOf(endpoint, input), request);
  const isStream = reply.headers.get("content-type") === "text/event-stream";
  return { status: reply.status, text: isStream ? ((await reply.body.cancel()) ?? "") : await reply.text() };
}

/** What must not be in a reply to this role, whatever the route. */
const secretsFrom = (role, endpoint) => [
  ...(role === "admin" ? [] : [world.joinCode]),
  ...(role === "coach" ? [] : [world.invite.code]),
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
    const { status, text } = await callAs(callers[role], endpoint, input());
    const expected = allowed.includes(role) ? [200, 400, 404, 409] : [role === "signedOut" ? 401 : 403];
    expect(
      endpoint.method === "GET" && allowed.includes(role) ? [200] : expected,
      `${role}: ${text}`,
    ).toContain(status);
    expect(text, "the entry's input is valid").not.toContain("bad_input");
    for (const secret of secretsFrom(role, endpoint)) expect(text, role).not.toContain(secret);
  }
});
