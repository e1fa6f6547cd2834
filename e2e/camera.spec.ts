import { buildTeam } from "../server/src/api-client/api-league";
import { smallLeague } from "../server/src/testing/small-league";
import { cameraFilming, qrPicture } from "./support/fake-camera";
import { expect, test } from "./support/fixtures";
import { field, press, see } from "./support/screen";

const coachOfFoxes = async (server) => (await buildTeam(server.origin, { name: "Foxes", players: [] })).coach;

test("the QR on an admin's screen, filmed by a coach's camera, joins the league", async ({
  open,
  server,
}) => {
  const { admin, seasonId, joinCode } = await smallLeague(server, { teams: 0 });
  const shown = await (
    await open(admin, `/seasons/${seasonId}`)
  )
    .getByRole("img", { name: /^QR code/ })
    .screenshot();
  const page = await open(await coachOfFoxes(server), "/join", { flags: await cameraFilming(shown) });
  await press(page, "Scan QR");
  await expect(field(page, "Code")).toHaveValue(joinCode);
  await press(page, "Ask to join");
  await see(page, /Pending/);
});

test("a foreign QR is named as such, even if it holds six letters", async ({ open, server }) => {
  const page = await open(await coachOfFoxes(server), "/join", {
    flags: await cameraFilming(await qrPicture("BANANA")),
  });
  await press(page, "Scan QR");
  await see(page, /^That QR code is not from Flag League/);
  await press(page, "Type the code instead");
  await expect(field(page, "Code")).toHaveValue("");
});

test("with no camera at all, the code can still be typed", async ({ open, server }) => {
  const page = await open(await coachOfFoxes(server), "/join", {
    flags: ["--use-fake-ui-for-media-stream", "--use-fake-device-for-media-stream=device-count=0"],
  });
  await press(page, "Scan QR");
  await see(page, /The camera is not available/);
});
