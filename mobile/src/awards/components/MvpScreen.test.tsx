import { endpoints, NO_ROLES } from "@flag-league/domain";
import { ADMIN } from "@flag-league/domain/src/testing/made-up-game";
import { fireEvent, screen } from "expo-router/testing-library";
import { actOnServer, freshServer, passTime, press, renderApp, startOnServer } from "@/testing/render-app";

let server;
beforeEach(async () => {
  server = freshServer();
  for (const userId of ["hawks-7", "owls-7"]) server.addUser({ userId, roles: NO_ROLES, gender: "men" });
  server.on(endpoints.awardSlots, () => ({
    slots: [],
    matchDays: [{ id: "day-1", number: 1 }],
    open: 0,
  }));
  server.on(endpoints.awardCost, () => ({ places: [], namesakes: [] }));
  startOnServer(server);
  actOnServer(
    server,
    { kind: "play", type: "td", teamId: "hawks", playerIds: ["hawks-7"] },
    { kind: "submit" },
    { kind: "confirm" },
  );
  await renderApp(server, ADMIN, "/seasons/season/mvp?scope=day-1&category=men");
});

test("the top player is preselected, and is off the season's list once confirmed", async () => {
  await press("Confirm Hawk 7", "Give the award");
  fireEvent.press(screen.getByRole("radio", { name: "Season" }));
  await passTime(100);
  expect(await screen.findByRole("button", { name: "Confirm Owl 7" })).toBeVisible();
  expect(screen.queryByText("Hawk 7")).toBeNull();
  expect(screen.getByText("1 player is left out for already holding an award.")).toBeVisible();
});

test("a slow server gets a toast whose Retry gives the award", async () => {
  server.fail("timeout", { only: endpoints.giveAward });
  await press("Confirm Hawk 7", "Give the award");
  await passTime(8000);
  await press("Retry");
  expect(await screen.findByText(/^Rating 6\. Given by/)).toBeVisible();
});
