import { endpoints } from "@flag-league/domain";
import { send } from "../server/src/api-client/api-user";
import { expect, test } from "./support/fixtures";
import { fill, pickChip, pickTab, press, see } from "./support/screen";

test("an account is made, changed and deleted, though each first reply is lost", async ({
  open,
  server,
  link,
}) => {
  const email = `nia.${Date.now()}@example.com`;
  const signIn = async (password) =>
    (await send(server.origin, endpoints.signIn, { body: { email, password } })).status;
  const page = await open(undefined, "/sign-up", { origin: link.origin });
  async function loseReplyTo(action) {
    link.set("losingReplies");
    await press(page, action);
    await see(page, /^The server is slow or cannot be reached/);
    link.set("up");
  }

  await fill(page, { Email: email, Password: "a first password" });
  await loseReplyTo("Create account");
  await press(page, "Retry");
  await fill(page, { Name: "former  PLAYER" });
  await pickChip(page, "Women");
  await press(page, "Continue");
  await see(page, /is kept for erased names/);
  await fill(page, { Name: "Nia Okoro" });
  await see(page, "NO");
  await press(page, "Continue");

  await pickTab(page, "Account");
  await press(page, "Change password");
  await fill(page, { "Current password": "a first password", "New password": "a secnod password" });
  await loseReplyTo("Save password");
  await fill(page, { "New password": "a second password" });
  await press(page, "Save password");
  await see(page, "Password changed");
  expect(await signIn("a second password")).toBe(200);

  await press(page, "Delete account");
  await fill(page, { Password: "a second password" });
  await loseReplyTo("Delete my account");
  await see(page, "Your account has been deleted");
  expect(await signIn("a second password")).toBe(401);
});
