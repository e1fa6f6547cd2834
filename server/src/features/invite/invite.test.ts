import { endpoints, inviteLink } from "@flag-league/domain";
import { beforeEach, expect, test } from "vitest";
import { newUser, notificationsOf, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";
import { DAY_MS } from "../../platform/time";

const server = useTestServer();
let league, hawks;
beforeEach(async () => void ({ hawks } = league = await smallLeague(server, { teams: 1 })));

const invite = (targetEmail) =>
  hawks.coach.call(endpoints.sendInvite, { body: { kind: "player", scopeId: hawks.id, targetEmail } });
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
  const sent = async () =>
    (await hawks.coach.call(endpoints.sentInvites, { query: { kind: "player", scopeId: hawks.id } })).invites;
  expect(await sent()).toMatchObject([{ status: "expired" }]);
  expect([await accept(late, (await invite(late.email)).code), await sent()]).toEqual(["200", []]);
});

test("a team's invite gives the join code, and no access until the team is approved", async () => {
  const coach = await newUser(server);
  const { code } = await league.admin.call(endpoints.sendInvite, {
    body: { kind: "team", scopeId: league.seasonId, targetEmail: coach.email },
  });
  expect((await coach.call(endpoints.redeemInvite, { body: { code } })).joinCode).toBe(league.joinCode);
  expect((await coach.call(endpoints.leagues)).leagues).toEqual([]);
});
