import { randomUUID } from "node:crypto";
import { endpoints } from "@flag-league/domain";
import { describe, expect, test } from "vitest";
import { PASSWORD, send } from "../../api-client/api-user";
import { MINUTE, newUser, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";
import { issueResetToken } from "./passwords";

const server = useTestServer();
const open = (endpoint, body) => send(server.origin, endpoint, { body });
const readProfile = (token) => verdict(send(server.origin, endpoints.profile, {}, token));

describe("signing up and in", () => {
  test("spaces, letter case and the spelling of accents make no difference", async () => {
    const { body } = await open(endpoints.signUp, {
      email: " Zoë@Example.COM ",
      password: "café au lait".normalize("NFD"),
    });
    const signedIn = await open(endpoints.signIn, {
      email: "zoë@example.com".normalize("NFD"),
      password: "café au lait",
    });
    expect(signedIn.body).toMatchObject({ userId: body.userId, hasProfile: false });
    expect(await verdict(open(endpoints.signUp, { email: "ZOË@example.com", password: PASSWORD }))).toBe(
      "409 email_taken",
    );
  });

  test("a bad field is named, with a sentence that says what to do", async () => {
    const { status, body } = await open(endpoints.signUp, { email: "a@example.com", password: "seven77" });
    expect([status, body.field, body.message]).toEqual([
      400,
      "password",
      "A password has at least 8 characters.",
    ]);
    expect((await open(endpoints.signUp, { email: "nobody", password: PASSWORD })).body.field).toBe("email");
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await newUser(server);
    const wrong = await open(endpoints.signIn, { email, password: "not the password" });
    expect(wrong.status).toBe(401);
    expect(await open(endpoints.signIn, { email: "unknown@example.com", password: PASSWORD })).toEqual(wrong);
  });

  test("the database holds an Argon2 hash and no usable token", async () => {
    const user = await newUser(server);
    const stored = await server.db
      .selectFrom("users")
      .innerJoin("sessions", "sessions.userId", "users.id")
      .selectAll()
      .where("users.id", "=", user.id)
      .executeTakeFirst();
    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(stored)).not.toContain(user.session.refreshToken);
  });
});

describe("tokens", () => {
  test("an access token lasts 15 minutes and outlives a restart; refreshing is safe to repeat", async () => {
    const user = await newUser(server);
    const { accessToken } = user.session;
    await server.restart();
    await server.travel(14 * MINUTE);
    expect(await readProfile(accessToken)).toBe("200");
    await server.travel(2 * MINUTE);
    expect(await readProfile(accessToken)).toBe("401 signed_out");
    for (const token of [await user.refresh(), await user.refresh()])
      expect(await readProfile(token)).toBe("200");
  });

  test("a token carries the roles, and stops working when they change", async () => {
    const user = await newUser(server);
    const before = user.session.accessToken;
    const { id } = await user.call(endpoints.createTeam, { body: { name: "Hawks" } });
    expect(await readProfile(before)).toBe("401 signed_out");
    const claims = JSON.parse(Buffer.from((await user.refresh()).split(".")[1], "base64url").toString());
    expect(claims).toMatchObject({ sub: user.id, roles: { coach: [id], admin: [] } });
  });

  test("a token whose roles were edited is refused", async () => {
    const [header, payload, signature] = (await newUser(server)).session.accessToken.split(".");
    const claims = JSON.parse(Buffer.from(payload, "base64url").toString());
    const edited = Buffer.from(
      JSON.stringify({ ...claims, roles: { ...claims.roles, admin: ["any"] } }),
    ).toString("base64url");
    expect(await readProfile([header, edited, signature].join("."))).toBe("401 signed_out");
  });

  test("signing out ends both tokens of that sign-in and no other", async () => {
    const { email, session } = await newUser(server);
    const other = (await open(endpoints.signIn, { email, password: PASSWORD })).body;
    await open(endpoints.signOut, { refreshToken: session.refreshToken });
    expect(await readProfile(session.accessToken)).toBe("401 signed_out");
    expect(await verdict(open(endpoints.refresh, { refreshToken: session.refreshToken }))).toBe(
      "401 signed_out",
    );
    expect(await readProfile(other.accessToken)).toBe("200");
  });
});

describe("passwords", () => {
  test("changing one takes the current one, and ends the other sign-ins", async () => {
    const user = await newUser(server);
    const other = (await open(endpoints.signIn, { email: user.email, password: PASSWORD })).body;
    const change = (currentPassword) =>
      verdict(
        user.attempt(endpoints.changePassword, { body: { currentPassword, newPassword: "a new password" } }),
      );
    expect(await change("a wrong guess")).toBe("400 wrong_password");
    expect(await change(PASSWORD)).toBe("200");
    expect([await readProfile(user.session.accessToken), await readProfile(other.accessToken)]).toEqual([
      "200",
      "401 signed_out",
    ]);
    expect(await verdict(open(endpoints.signIn, { email: user.email, password: "a new password" }))).toBe(
      "200",
    );
  });

  test("a reset link works once, within a day", async () => {
    const user = await newUser(server);
    const issue = () => server.store.write((tx) => issueResetToken(tx, user.email));
    const reset = (token) => verdict(open(endpoints.resetPassword, { token, password: "a new password" }));
    const token = await issue();
    expect([await reset(token), await reset(token)]).toEqual(["200", "400 reset_link_used"]);
    expect(await readProfile(user.session.accessToken)).toBe("401 signed_out");
    const late = await issue();
    await server.travel(25 * 60 * MINUTE);
    expect(await reset(late)).toBe("400 reset_link_used");
  });
});

test("a profile is cleaned as typed, and its text stays text", async () => {
  const user = await newUser(server);
  const body = {
    displayName: "  Robert');   DROP <b>users</b> ",
    gender: "men",
    birthYear: " 1990",
    defaultJersey: "00",
  };
  expect(await user.call(endpoints.saveProfile, { body })).toMatchObject({
    displayName: "Robert'); DROP <b>users</b>",
    birthYear: 1990,
    defaultJersey: 0,
  });
  for (const displayName of [" ", "\u200b", "a\u0000b", "x".repeat(81)]) {
    expect((await user.attempt(endpoints.saveProfile, { body: { ...body, displayName } })).body.field).toBe(
      "displayName",
    );
  }
});

describe("after a lost reply", () => {
  const signIn = (email, password) => verdict(open(endpoints.signIn, { email, password }));

  test("signing up again saves the corrections, until the account is in use", async () => {
    const first = { email: "tpyo@example.com", password: PASSWORD, retryKey: randomUUID() };
    const corrected = { ...first, email: "typo@example.com", password: "a better password" };
    const sessions = [];
    for (const body of [first, first, corrected]) sessions.push((await open(endpoints.signUp, body)).body);
    expect(sessions.map(({ userId }) => userId)).toEqual(Array(3).fill(sessions[0].userId));
    expect([await signIn(first.email, PASSWORD), await signIn(corrected.email, corrected.password)]).toEqual([
      "401 wrong_credentials",
      "200",
    ]);
    expect(await verdict(open(endpoints.signUp, { ...corrected, retryKey: randomUUID() }))).toBe(
      "409 email_taken",
    );

    await send(
      server.origin,
      endpoints.saveProfile,
      { body: { displayName: "Ty", gender: "men" } },
      sessions[2].accessToken,
    );
    expect(await verdict(open(endpoints.signUp, { ...corrected, password: PASSWORD }))).toBe(
      "409 email_taken",
    );
  });

  test("changing the password again says that it worked", async () => {
    const user = await newUser(server);
    const change = () =>
      verdict(
        user.attempt(endpoints.changePassword, {
          body: { currentPassword: PASSWORD, newPassword: "a new password" },
        }),
      );
    expect([await change(), await change(), await signIn(user.email, "a new password")]).toEqual([
      "200",
      "200",
      "200",
    ]);
  });

  test("a reset link works again for that caller alone, within the hour", async () => {
    const user = await newUser(server);
    const body = {
      token: await server.store.write((tx) => issueResetToken(tx, user.email)),
      password: "a new password",
      retryKey: randomUUID(),
    };
    const reset = (more) => verdict(open(endpoints.resetPassword, { ...body, ...more }));
    expect([
      await reset(),
      await reset({ retryKey: randomUUID() }),
      await reset({ password: "a corrected one" }),
    ]).toEqual(["200", "400 reset_link_used", "200"]);
    await server.travel(61 * MINUTE);
    expect([await reset(), await signIn(user.email, "a corrected one")]).toEqual([
      "400 reset_link_used",
      "200",
    ]);
  });
});

describe("changing an email", () => {
  const change = (user, email, password = PASSWORD) =>
    verdict(user.attempt(endpoints.changeEmail, { body: { email, password } }));

  test("takes the password and a free address, is safe to repeat, and brings that address's invites", async () => {
    const [user, coach] = [await newUser(server), await newUser(server)];
    const { id: scopeId } = await coach.call(endpoints.createTeam, { body: { name: "Hawks" } });
    const { code } = await coach.call(endpoints.sendInvite, {
      body: { kind: "player", scopeId, targetEmail: "right@example.com" },
    });
    expect([
      await change(user, "right@example.com", "a wrong guess"),
      await change(user, coach.email),
    ]).toEqual(["400 wrong_password", "409 email_taken"]);
    expect([await change(user, " Right@Example.com"), await change(user, "right@example.com")]).toEqual([
      "200",
      "200",
    ]);
    expect(await verdict(user.attempt(endpoints.redeemInvite, { body: { code } }))).toBe("200");
    expect(
      (await open(endpoints.signIn, { email: "right@example.com", password: PASSWORD })).body.userId,
    ).toBe(user.id);
  });

  test("gives an address to only one of those who race for it", async () => {
    const [email, users] = ["wanted@example.com", [await newUser(server), await newUser(server)]];
    const answers = await Promise.all([
      ...users.map((user) => change(user, email)),
      verdict(open(endpoints.signUp, { email, password: PASSWORD })),
    ]);
    expect(answers.sort()).toEqual(["200", "409 email_taken", "409 email_taken"]);
  });
});
