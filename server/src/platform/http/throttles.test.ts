import { API_BASE_PATH, endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { PASSWORD } from "../../api-client/api-user";
import { by, newUser, smallLeague, verdict } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

// The tests stand in for a proxy, and name each caller's address in its header.
const server = useTestServer({ env: { TRUST_PROXY: "loopback" } });
const direct = useTestServer();

const post = (target, endpoint, body, address) =>
  fetch(target.origin + API_BASE_PATH + endpoint.path, {
    method: "POST",
    headers: { "content-type": "application/json", "x-forwarded-for": address },
    body: JSON.stringify(body),
  });
const signIn = async (email, password, address, target = server) =>
  (await post(target, endpoints.signIn, { email, password }, address)).status;
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const tally = (values) =>
  values.reduce((counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }), {});

test("a stranger's guesses are cut off, even in a burst, and neither sign the referee out nor lock them out", async () => {
  const { referee, hawks, liveGame } = await smallLeague(server);
  const game = await liveGame();
  expect(tally(await times(40, () => signIn(referee.email, "a guess", "192.0.2.1")))).toEqual({
    401: 10,
    429: 30,
  });
  const refused = await post(
    server,
    endpoints.signIn,
    { email: referee.email, password: PASSWORD },
    "192.0.2.1",
  );
  expect([refused.status, Number(refused.headers.get("retry-after")) > 0]).toEqual([429, true]);

  await referee.refresh();
  expect((await game.play(...by("td", hawks, 0))).play.points).toBe(6);
  expect(await signIn(referee.email, PASSWORD, "192.0.2.2")).toBe(200);
});

test("guesses at one account from many addresses are cut off too", async () => {
  const { email } = await newUser(server);
  expect(tally(await times(110, (index) => signIn(email, "a guess", `198.51.100.${index}`)))).toEqual({
    401: 100,
    429: 10,
  });
});

test("without TRUST_PROXY, a caller cannot choose their own address", async () => {
  const { email } = await newUser(direct);
  expect(tally(await times(12, (index) => signIn(email, "a guess", `198.51.100.${index}`, direct)))).toEqual({
    401: 10,
    429: 2,
  });
});

test("200 people on one Wi-Fi can sign up together, and then all sign in", async () => {
  const emailOf = (index) => `crowd${index}@example.com`;
  const signUp = async (index) =>
    (await post(server, endpoints.signUp, { email: emailOf(index), password: PASSWORD }, "203.0.113.1"))
      .status;
  expect(tally(await times(200, signUp))).toEqual({ 200: 200 });
  expect(tally(await times(200, (index) => signIn(emailOf(index), PASSWORD, "203.0.113.1")))).toEqual({
    200: 200,
  });
});

test("guessed join and invite codes share one allowance", async () => {
  const user = await newUser(server);
  const { id: teamId } = await user.call(endpoints.createTeam, { body: { name: "Guessers" } });
  const guesses = [
    ...(await times(6, () =>
      verdict(user.attempt(endpoints.registerTeam, { body: { joinCode: "AAAAAA", teamId } })),
    )),
    ...(await times(6, () =>
      verdict(user.attempt(endpoints.redeemInvite, { body: { code: "AAAAAAAAAA" } })),
    )),
  ];
  expect(tally(guesses)).toEqual({ "404 unknown_code": 10, "429 too_many_requests": 2 });
});
