import { endpoints } from "@flag-league/domain";
import { expect, test } from "vitest";
import { PASSWORD } from "../server/src/api-client/api-user";
import { smallLeague } from "../server/src/testing/small-league";
import { builtServer } from "./support/built-server";
import { runCommand } from "./support/server-process";

test("the most talkative log holds no token, password or code", async () => {
  const server = await builtServer({ LOG_LEVEL: "debug" });
  const { admin, seasonId, joinCode } = await smallLeague(server);
  const { code } = await admin.call(endpoints.sendInvite, {
    body: { kind: "referee", scopeId: seasonId, targetEmail: "a@example.com" },
  });
  const resetToken = /token=(\S+)/.exec(runCommand(server.env, "reset-password", admin.email).output)[1];
  for (const path of [
    `/invite?code=${code}`,
    `/reset-password?token=${resetToken}`,
    `/api/v1/nowhere/${joinCode}`,
    `/api/v1/games/%E0?${code}`,
  ]) {
    await fetch(server.origin + path);
  }
  await fetch(`${server.origin}/api/v1/auth/signin`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: `{"password":"${PASSWORD}`,
  });
  await server.process.stop();

  const log = server.process.output();
  expect(log).toContain("/api/v1/auth/signup");
  for (const secret of [
    PASSWORD,
    code,
    joinCode,
    resetToken,
    admin.email,
    admin.session.accessToken,
    admin.session.refreshToken,
  ])
    expect(log).not.toContain(secret);
});
