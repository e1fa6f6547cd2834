import { endpoints, NO_ROLES, notFound } from "@flag-league/domain";
import { ADMIN, madeUpGame, REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { dropSession, keepSession, setOnline } from "@/api";
import { useMisunderstood } from "@/api/connection";
import { deviceStore } from "@/lib/device-store";
import { durableStore } from "@/lib/durable-store";
import { createStandIn } from "./stand-in";

const SEASON = {
  id: "season",
  leagueId: "league",
  leagueName: "Valley League",
  leagueCategory: "mixed",
  name: "Season 1",
  status: "active",
  startDate: "2027-01-01",
  endDate: null,
  closedAt: null,
  pointsRules: { win: 3, draw: 1, loss: 0 },
};
const LEAGUE = {
  ...SEASON,
  id: "league",
  name: "Valley League",
  category: "mixed",
  rosterMax: 20,
  minPlayers: 2,
  gameMinutes: 60,
  joinCode: "ABC234",
  admins: [],
  seasons: [SEASON],
};

export const OTHER_REFEREE = { ...REFEREE, userId: "other-referee" };
export const NEWCOMER = { userId: "newcomer", roles: NO_ROLES };

/** A clean device, and a stand-in for the server that holds Hawks v Owls, due now. */
export function freshServer() {
  dropSession();
  setOnline(true);
  useMisunderstood.setState({ calls: [] });
  deviceStore.keys().forEach(deviceStore.remove);
  void durableStore.removeAll("");
  const server = createStandIn();
  for (const user of [ADMIN, REFEREE, OTHER_REFEREE, NEWCOMER]) server.addUser(user);
  server.games.put(madeUpGame({ startsAt: new Date().toISOString() }));
  server.on(endpoints.home, () => ({
    displayName: "Sam",
    leagues: [],
    teams: [],
    games: [],
    gamesByRole: { admin: [], coach: [], player: [] },
    invites: [],
    feed: [],
  }));
  server.on(endpoints.health, () => ({ status: "ok" }));
  // A route that is missing altogether would mean that the app is out of date.
  server.on(endpoints.profile, () => {
    throw notFound("profile");
  });
  server.on(endpoints.notifications, () => ({ items: [], nextCursor: null, unreadCount: 0 }));
  server.on(endpoints.leagues, () => ({ leagues: [], mayCreate: true }));
  server.on(endpoints.league, () => LEAGUE);
  server.on(endpoints.season, () => ({
    ...SEASON,
    formerTeams: [],
    teams: ["Hawks", "Owls"].map((name) => ({ id: name.toLowerCase(), name })),
  }));
  globalThis.fetch = jest.fn(server.fetch);
  return server;
}

/** Acts on the stand-in's game directly, as another device would. */
export function actOnServer(server, ...intents) {
  for (const intent of intents) {
    const { version } = server.games.stored("game");
    server.games.act(ADMIN, "game", {
      clientId: `server-${version}`,
      version,
      at: new Date().toISOString(),
      ...intent,
    });
  }
}

export function startOnServer(server) {
  const marks = server.games
    .stored("game")
    .attendance.map(({ userId, teamId }) => ({ userId, teamId, present: true }));
  actOnServer(server, { kind: "attendance", marks }, { kind: "start" });
}

export const passTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** The whole app, with its real routes, under fake timers. */
export async function renderApp(server, user, initialUrl) {
  if (user) keepSession(server.sessionOf(user.userId));
  renderRouter("./app", { initialUrl });
  await passTime(100);
}

export async function press(...names) {
  for (const name of names) {
    // The last is the one in front, where a menu repeats a name.
    fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
    await passTime(50);
  }
}
