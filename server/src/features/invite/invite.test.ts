import { endpoints, INVITE_LIMITS, inviteLink } from "@flag-league/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { askByLink, buildTeam, listPlayers } from "../../api-client/api-league";
import { newUser, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";
import { DAY_MS } from "../../platform/time";

const server = useTestServer();
let league, hawks;
beforeEach(async () => void ({ hawks } = league = await smallLeague(server, { teams: 1 })));

const invite = (targetEmail, more) =>
  hawks.coach.call(endpoints.sendInvite, {
    body: { kind: "player", scopeId: hawks.id, targetEmail, ...more },
  });
const sent = async (coach = hawks.coach) =>
  (await coach.call(endpoints.sentInvites, { query: { kind: "player", scopeId: hawks.id } })).invites;
const onHome = async (user) => (await user.call(endpoints.home)).invites;
const accept = (user, code) => verdict(user.attempt(endpoints.redeemInvite, { body: { code } }));

test("it takes both the code and the address, even for someone who had no account yet", async () => {
  const { code } = await invite(" New.Player@Example.com");
  expect(await accept(await newUser(server), code)).toBe("403 wrong_address");
  const invited = await newUser(server, "New", { email: "new.player@example.com" });
  const home = await invited.call(endpoints.home);
  expect(home.invites).toMatchObject([{ kind: "player", scopeName: "Hawks", inviterName: "Hawks coach" }]);
  expect(JSON.stringify(home)).not.toContain(code);
  expect(await accept(invited, "ABCDEFGHJK")).toBe("404 unknown_code");
  expect(await accept(invited, `Join us! ${inviteLink("https://league.example", code.toLowerCase())}`)).toBe(
    "200",
  );
  expect(await invited.call(endpoints.home)).toMatchObject({ invites: [], teams: [{ name: "Hawks" }] });
});

test("inviting twice makes one invite and one notification, which holds no code", async () => {
  const user = await newUser(server);
  const first = await invite(user.email);
  expect(await invite(user.email)).toEqual(first);
  const notifications = await notificationsOf(user);
  expect(notifications).toHaveLength(1);
  expect(JSON.stringify(notifications)).not.toContain(first.code);
});

test("accepting is safe to repeat, but does not undo a removal", async () => {
  const user = await newUser(server);
  const { code } = await invite(user.email);
  expect([await accept(user, code), await accept(user, code)]).toEqual(["200", "200"]);
  await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: user.id } });
  expect(await accept(user, code)).toBe("409 invite_used");
});

test("an invite ends when it is withdrawn, or after 14 days", async () => {
  const [early, late] = [await newUser(server), await newUser(server)];
  const [withdrawn, expiring] = [await invite(early.email), await invite(late.email)];
  await hawks.coach.call(endpoints.withdrawInvite, { params: { id: withdrawn.id } });
  expect(await accept(early, withdrawn.code)).toBe("404 unknown_code");
  await server.travel(14 * DAY_MS);
  expect(await accept(late, expiring.code)).toBe("409 invite_expired");
  expect(await sent()).toMatchObject([{ status: "expired" }]);
  expect([await accept(late, (await invite(late.email)).code), await sent()]).toEqual(["200", []]);
});

test("sent again with a corrected address, it is for that address alone", async () => {
  const [wrong, right] = [await newUser(server), await newUser(server)];
  const [first, second] = [
    await invite(wrong.email, { id: "mine" }),
    await invite(right.email, { id: "mine" }),
  ];
  expect(await sent()).toEqual([{ ...second, id: "mine", targetEmail: right.email }]);
  expect(await onHome(wrong)).toEqual([]);
  expect([await accept(wrong, first.code), await accept(right, second.code)]).toEqual([
    "404 unknown_code",
    "200",
  ]);
});

test("only its addressee can look it up or decline it, and the coach sees the answer", async () => {
  const [user, stranger] = [await newUser(server), await newUser(server)];
  const { id, code } = await invite(user.email);
  for (const query of [{ id }, { code }]) {
    expect((await user.call(endpoints.receivedInvite, { query })).invite).toMatchObject({
      id,
      scopeName: "Hawks",
      inviterName: "Hawks coach",
    });
    expect(await stranger.call(endpoints.receivedInvite, { query })).toEqual({ invite: null });
  }
  const decline = (who) => verdict(who.attempt(endpoints.declineInvite, { params: { id } }));
  expect([await decline(stranger), await decline(user), await decline(user)]).toEqual([
    "403 wrong_address",
    "200",
    "200",
  ]);
  expect([await onHome(user), await sent(), await accept(user, code)]).toMatchObject([
    [],
    [{ status: "declined" }],
    "409 invite_declined",
  ]);
  expect(await accept(user, (await invite(user.email)).code)).toBe("200");
});

test("co-coaches share their invites", async () => {
  const [second] = hawks.players;
  await hawks.coach.call(endpoints.addCoach, { params: hawks, body: { userId: second.id } });
  const made = await invite("shared@example.com");
  expect(await sent(second)).toEqual([made]);
  await second.call(endpoints.withdrawInvite, { params: made });
  expect(await sent()).toEqual([]);
});

test("joining by the team's link spends the invite, so that it cannot undo a removal", async () => {
  const user = await newUser(server);
  const { code } = await invite(user.email);
  const params = { id: await askByLink(user, hawks) };
  await hawks.coach.call(endpoints.answerRosterRequest, { params, body: { status: "approved" } });
  expect([await sent(), await onHome(user)]).toEqual([[], []]);
  await hawks.coach.call(endpoints.dropPlayer, { params: { id: hawks.id, userId: user.id } });
  expect(await accept(user, code)).toBe("409 invite_used");
});

describe("an invite for a listed player", () => {
  const listAna = async ({ coach, id }) =>
    (await listPlayers(coach, id, [{ name: "Ana Díaz", jersey: 23 }]))[0].id;

  test("makes them and the account one, on a full roster too, and voids any other invite for them", async () => {
    const [sameAs, ana, other] = [await listAna(hawks), await newUser(server, "Ana"), await newUser(server)];
    const body = { name: "Valley League", category: "mixed", rosterMax: 4 };
    await league.admin.call(endpoints.saveLeague, { params: { id: league.leagueId }, body });
    const [hers, mistaken] = [await invite(ana.email, { sameAs }), await invite(other.email, { sameAs })];
    expect(hers.playerName).toBe("Ana Díaz");
    expect([
      await accept(ana, hers.code),
      await accept(ana, hers.code),
      await accept(other, mistaken.code),
    ]).toEqual(["200", "200", "404 unknown_code"]);
    const { roster } = await ana.call(endpoints.team, { params: hawks });
    expect([roster.length, roster.at(-1)]).toMatchObject([4, { userId: ana.id, jersey: 23 }]);
  });

  test("cannot name an account, another team's player or a made-up one", async () => {
    const others = await listAna(await buildTeam(server.origin, { name: "Foxes" }));
    for (const sameAs of [hawks.players[0].id, others, "made-up"])
      await expect(invite("ana@example.com", { sameAs })).rejects.toMatchObject({ code: "not_listed" });
    expect(await sent()).toEqual([]);
  });
});

describe("flooding", () => {
  async function pester({ coach }, targetEmail) {
    for (let round = 0; round < INVITE_LIMITS.perInviterAndAddress; round += 2) {
      const { id: scopeId } = await coach.call(endpoints.createTeam, { body: { name: `Team ${round}` } });
      const send = () => coach.call(endpoints.sendInvite, { body: { kind: "player", scopeId, targetEmail } });
      await coach.call(endpoints.withdrawInvite, { params: await send() });
      await send();
    }
  }

  test("one address stops, through withdrawals and other teams too, and real invites still work", async () => {
    const user = await newUser(server);
    await pester(hawks, user.email);
    await expect(invite(user.email)).rejects.toMatchObject({ code: "too_many_invites" });
    await pester({ coach: await newUser(server) }, user.email);
    await user.join(league.admin, "referee", league.seasonId);
    expect(await notificationsOf(user, "invite")).toHaveLength(INVITE_LIMITS.noticesPerAddress);
    await server.travel(14 * DAY_MS);
    expect((await invite(user.email)).status).toBe("open");
  });

  test.each([
    ["openPerScope", null, /^At most 200 invites can be open here/],
    ["perInviter", "withdrawn", /^You can make at most 1000 invites/],
  ])("stops at the limit %s, even in a race", async (limit, outcome, message) => {
    const { id } = await invite("first@example.com");
    await server.store.write(async ({ db }) => {
      const row = await db.selectFrom("invites").selectAll().where("id", "=", id).executeTakeFirst();
      const copy = (_, index) => ({
        ...row,
        outcome,
        id: limit + index,
        code: limit + index,
        targetEmail: `${index}@example.com`,
      });
      await db
        .insertInto("invites")
        .values(Array.from({ length: INVITE_LIMITS[limit] - 2 }, copy))
        .execute();
    });
    const answers = await Promise.allSettled([invite("a@example.com"), invite("b@example.com")]);
    expect(answers.flatMap(({ reason }) => reason?.message ?? [])).toEqual([expect.stringMatching(message)]);
  });
});

describe("a team's invite", () => {
  /** A league in draft, with a coach who has accepted its invite. */
  async function invitedEarly() {
    const { admin } = league;
    const { season } = await admin.call(endpoints.createLeague, {
      body: { name: "Hill League", category: "mixed" },
    });
    async function inviteTeam(name) {
      const { coach, id: teamId } = await buildTeam(server.origin, { name, players: [] });
      const { id, code } = await admin.call(endpoints.sendInvite, {
        body: { kind: "team", scopeId: season.id, targetEmail: coach.email },
      });
      const choose = () =>
        verdict(coach.attempt(endpoints.enterInvitedTeam, { params: { id }, body: { teamId } }));
      expect([await choose(), await accept(coach, code)]).toEqual(["409 not_accepted", "200"]);
      return { coach, choose };
    }
    return {
      inviteTeam,
      open: () => admin.call(endpoints.moveSeason, { params: season, body: { status: "registration" } }),
      entered: async () =>
        (await admin.call(endpoints.registrations, { query: { seasonId: season.id } })).registrations,
    };
  }

  test("gives the join code until a team has asked to join, and no access until it is approved", async () => {
    const { coach, id: teamId } = await buildTeam(server.origin, { name: "Foxes", players: [] });
    const { code } = await league.admin.call(endpoints.sendInvite, {
      body: { kind: "team", scopeId: league.seasonId, targetEmail: coach.email },
    });
    expect(await onHome(coach)).toMatchObject([{ joinCode: null }]);
    const { joinCode } = await coach.call(endpoints.redeemInvite, { body: { code } });
    expect(await onHome(coach)).toMatchObject([{ status: "entering", joinCode: league.joinCode }]);
    await coach.call(endpoints.registerTeam, { body: { joinCode, teamId } });
    expect((await coach.call(endpoints.leagues)).leagues).toEqual([]);
    expect([await onHome(coach), await accept(coach, code)]).toEqual([[], "409 invite_used"]);
  });

  test("lapses when the season starts, and cannot be made then", async () => {
    const { admin, seasonId, joinCode, moveTo } = league;
    const [late, owls] = [await newUser(server), await buildTeam(server.origin, { name: "Owls" })];
    const send = () =>
      admin.attempt(endpoints.sendInvite, {
        body: { kind: "team", scopeId: seasonId, targetEmail: late.email },
      });
    const { code } = (await send()).body;
    const params = await owls.coach.call(endpoints.registerTeam, { body: { joinCode, teamId: owls.id } });
    await admin.call(endpoints.decideRegistration, { params, body: { status: "approved" } });
    await moveTo("active");
    expect([await onHome(late), await accept(late, code), await verdict(send())]).toEqual([
      [],
      "409 registration_closed",
      "409 registration_closed",
    ]);
  });

  test("accepted before registration opens enters the team when it does, however much later", async () => {
    const { inviteTeam, open, entered } = await invitedEarly();
    const { coach, choose } = await inviteTeam("Foxes");
    expect([await choose(), await entered()]).toEqual(["200", []]);
    await server.travel(40 * DAY_MS);
    await inviteTeam("Later");
    expect(await onHome(coach)).toMatchObject([{ teamName: "Foxes" }]);
    await open();
    expect(await entered()).toMatchObject([{ teamName: "Foxes", status: "pending" }]);
    expect([await onHome(coach), await choose()]).toEqual([[], "200"]);
    expect((await notificationsOf(coach))[0].text).toBe(
      "Hill League has opened registration, and Foxes has asked to join.",
    );
  });

  test("stays usable, and says why, if registration opens and no team can be entered", async () => {
    const { inviteTeam, open, entered } = await invitedEarly();
    const [first, namesake, undecided] = [
      await inviteTeam("Foxes"),
      await inviteTeam("foxes"),
      await inviteTeam("Cubs"),
    ];
    for (const { choose } of [first, namesake]) await choose();
    await open();
    expect((await notificationsOf(namesake.coach))[0].text).toMatch(
      /not entered: Hill League already has a team called Foxes/,
    );
    expect(await onHome(namesake.coach)).toMatchObject([{ status: "entering", teamName: null }]);
    expect((await notificationsOf(undecided.coach))[0].text).toMatch(/Choose the team to enter/);
    await undecided.choose();
    expect((await entered()).map(({ teamName }) => teamName)).toEqual(["Cubs", "Foxes"]);
  });
});
