import { endpoints } from "@flag-league/domain";
import { REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { fireEvent, screen } from "expo-router/testing-library";
import { freshServer, NEWCOMER, press, renderApp } from "@/testing/render-app";

const roleTabs = () => ["Admin", "Coach", "Player", "Referee"].filter((name) => screen.queryByText(name));

test("a newcomer signs in to the three ways to start, and no role's tab", async () => {
  const server = freshServer();
  server.on(endpoints.signIn, ({ body }) => server.sessionOf(body.email.split("@")[0]));
  await renderApp(server, undefined, "/");
  fireEvent.changeText(
    await screen.findByLabelText("Email"),
    ` ${NEWCOMER.userId.toUpperCase()}@example.com `,
  );
  fireEvent.changeText(screen.getByLabelText("Password"), "a long password");
  await press("Sign in");
  for (const action of ["Create a league", "Create a team", "Join with a code"])
    expect(await screen.findByText(action)).toBeVisible();
  expect(roleTabs()).toEqual([]);
});

test("a referee has that tab alone, and cannot reach another by its address", async () => {
  await renderApp(freshServer(), REFEREE, "/admin");
  expect([roleTabs(), screen.queryByText("Your leagues")]).toEqual([["Referee"], null]);
});
