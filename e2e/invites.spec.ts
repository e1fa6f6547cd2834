import { endpoints } from "@flag-league/domain";
import { PASSWORD } from "../server/src/api-client/api-user";
import { newUser } from "../server/src/testing/small-league";
import { expect, test } from "./support/fixtures";
import { button, fill, press, see } from "./support/screen";

test("a coach corrects their email, accepts a team's invite before registration opens, and declines another", async ({
  open,
  server,
}) => {
  const admin = await newUser(server, "Ada Admin");
  const { season } = await admin.call(endpoints.createLeague, {
    body: { name: "Hill League", category: "mixed" },
  });
  const coach = await newUser(server, "Cora Coach");
  const targetEmail = `right.${coach.email}`;
  const invite = (kind) =>
    admin.call(endpoints.sendInvite, { body: { kind, scopeId: season.id, targetEmail } });

  const page = await open(coach, `/invite?code=${(await invite("team")).code}`);
  await see(page, `This invite is not for ${coach.email}, or it has been withdrawn.`);
  await press(page, "Change my email");
  await fill(page, { Email: targetEmail, Password: PASSWORD });
  await press(page, "Save email");
  await see(page, "Ada Admin invited you to enter a team in Hill League");
  for (const name of ["Accept invite", "Continue"]) await press(page, name);
  await fill(page, { "Team name": "Foxes" });
  for (const name of ["Create team", "Ask to join"]) await press(page, name);
  await see(page, "Foxes will be entered when registration opens");
  await admin.call(endpoints.moveSeason, { params: season, body: { status: "registration" } });
  await see(page, /Pending/);

  await invite("referee");
  const adminPage = await open(admin, `/seasons/${season.id}/referees`);
  await page.goto("/");
  for (const name of [/referee in Hill League/, "Decline", "Decline invite"]) await press(page, name);
  await see(adminPage, "Declined");
  await expect(button(page, /referee in Hill League/)).toHaveCount(0);
});
