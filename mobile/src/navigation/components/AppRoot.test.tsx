import { endpoints, LIMITS } from "@flag-league/domain";
import { REFEREE } from "@flag-league/domain/src/testing/made-up-game";
import { launchImageLibraryAsync } from "expo-image-picker";
import { addEventListener, getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { keepSession } from "@/api";
import { reloadApp } from "@/lib/reload-app";
import { noteOpenGame } from "@/queue/open-game";
import { freshServer, NEWCOMER, passTime, press, renderApp, startOnServer } from "@/testing/render-app";
import { redirectSystemPath } from "../../../app/+native-intent";
import NotificationsRoute from "../../../app/(app)/notifications";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock("@/lib/reload-app", () => ({ reloadApp: jest.fn() }));
jest.mock("../../../app/(app)/notifications", () => ({ __esModule: true, default: jest.fn() }));

// A phone's own, which takes a file's address where Node's takes only its bytes.
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;

const PROFILE = {
  id: NEWCOMER.userId,
  email: "sam@example.com",
  displayName: "Sam",
  gender: "women",
  birthYear: null,
  defaultJersey: null,
  photoUrl: null,
  pushToken: null,
  notifyPrefs: {},
  createdAt: "2027-01-01T00:00:00.000Z",
};

let server;
beforeEach(() => {
  jest.clearAllMocks();
  server = freshServer();
});

const withoutProfile = () => ({ ...server.sessionOf(NEWCOMER.userId), hasProfile: false });
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

describe("a link", () => {
  const INVITE = {
    link: "flagleague://invite?code=ABCDEF2345",
    lookUp: endpoints.receivedInvite,
    reply: { invite: null },
  };
  const TEAM = {
    link: "https://league.example/join-team?code=ABCDEFGH2345",
    lookUp: endpoints.linkedTeam,
    reply: { teamName: "Hawks", standing: "stranger", teamId: null },
  };

  /** iOS hands over the link at once, and Android in a promise. */
  function launchBy(link) {
    getLinkingURL.mockReturnValue(link);
    Linking.getInitialURL.mockResolvedValue(link);
    return renderApp(server, undefined, null);
  }

  async function openWhileRunning(url) {
    await renderApp(server, undefined, "/");
    await act(() => addEventListener.mock.lastCall[1]({ url }));
    await passTime(100);
  }

  test.each([
    ["to an invite that starts the app", launchBy, INVITE],
    ["to a team that starts the app", launchBy, TEAM],
    ["that comes while the app is open", openWhileRunning, INVITE],
  ])("%s carries its code through sign-up", async (_, open, { link, lookUp, reply }) => {
    const code = link.split("=")[1];
    const lookedUp = jest.fn(() => reply);
    server.on(lookUp, lookedUp);
    server.on(endpoints.signUp, withoutProfile);
    server.on(endpoints.saveProfile, () => PROFILE);
    await open(link);
    type("Email", PROFILE.email);
    type("Password", "a long password");
    await press("Create account");
    type("Name", "Sam");
    fireEvent.press(screen.getByRole("radio", { name: "Women" }));
    await press("Continue");
    expect(screen).toHaveSearchParams({ code });
    expect(lookedUp.mock.lastCall).toMatchObject([{ query: { code } }, { userId: NEWCOMER.userId }]);
  });

  test("with a league's code waits for a sign-in, and then for a profile", () => {
    const opened = () => redirectSystemPath({ path: "flagleague://join?code=ABC234", initial: true });
    expect(opened()).toBe("/sign-in?next=%2Fjoin%3Fcode%3DABC234");
    keepSession(withoutProfile());
    expect(opened()).toBe("/welcome?next=%2Fjoin%3Fcode%3DABC234");
  });

  test("wins over the game that was being recorded, which only a plain launch reopens", () => {
    keepSession(server.sessionOf(REFEREE.userId));
    noteOpenGame(REFEREE.userId, "game");
    const opened = (path, initial = true) => redirectSystemPath({ path, initial });
    expect(opened(INVITE.link)).toBe(INVITE.link);
    expect(opened("flagleague:///")).toBe("/games/game/record");
    expect(opened("flagleague:///", false)).toBe("flagleague:///");
    keepSession(server.sessionOf(NEWCOMER.userId));
    expect(opened("flagleague:///")).toBe("flagleague:///");
  });
});

describe("the photo picker", () => {
  const PHOTO = { uri: "file:///cache/1.png", fileName: "me.png", mimeType: "image/png", fileSize: 2000 };
  const uploads = () =>
    fetch.mock.calls
      .filter(([address]) => address.endsWith(endpoints.savePhoto.path))
      .map(([, { body }]) => body.getAll("photo"));

  async function choose(asset) {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: !asset, assets: asset ? [asset] : null });
    await press("Choose photo");
  }

  beforeEach(async () => {
    server.on(endpoints.savePhoto, () => PROFILE);
    keepSession(withoutProfile());
    await renderApp(server, undefined, "/welcome");
  });

  test("sends the chosen file by its address, with a name and a type even if the phone gave none", async () => {
    await choose(PHOTO);
    await choose({ uri: "file:///cache/2.jpg", fileName: null, fileSize: null });
    expect(uploads()).toEqual([
      [{ uri: PHOTO.uri, name: "me.png", type: "image/png" }],
      [{ uri: "file:///cache/2.jpg", name: "photo.jpg", type: "image/jpeg" }],
    ]);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("sends nothing when it fails, the photo is too large or the user cancels", async () => {
    launchImageLibraryAsync.mockRejectedValueOnce(new Error("Failed to read picked image"));
    await press("Choose photo");
    expect(screen.getByText(/^That photo could not be opened/)).toBeVisible();
    await choose({ ...PHOTO, fileSize: LIMITS.photoBytes + 1 });
    expect(screen.getByText(/^A photo can be at most/)).toBeVisible();
    await choose(undefined);
    expect([screen.queryByText(/^A photo can be at most/), uploads()]).toEqual([null, []]);
  });
});

test("a screen that throws offers Reload, and a play that was waiting is still sent", async () => {
  const reactReport = jest.spyOn(console, "error").mockImplementation(() => undefined);
  NotificationsRoute.mockImplementation(() => {
    throw new Error("A bug");
  });
  startOnServer(server);
  await renderApp(server, REFEREE, "/games/game/record");
  await screen.findByText("Everything is sent");
  server.fail("offline", { times: Infinity });
  await press("Touchdown", "#7 Hawk 7, Hawks");
  await passTime(1000);
  act(() => router.push("/notifications"));
  expect(await screen.findByText("Something went wrong")).toBeVisible();

  // Offline, it only draws the screen again.
  NotificationsRoute.mockClear();
  await press("Reload");
  expect(NotificationsRoute).toHaveBeenCalled();
  expect([reloadApp.mock.calls, server.games.stored("game").homeScore]).toEqual([[], 0]);

  server.recover();
  await passTime(16_000);
  expect(server.games.stored("game").homeScore).toBe(6);
  await press("Reload");
  expect(reloadApp).toHaveBeenCalledTimes(1);
  await press("Back");
  expect([
    screen.queryByText("Something went wrong"),
    screen.getByTestId("home-score").props.children,
  ]).toEqual([null, 6]);
  reactReport.mockRestore();
});
