import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { shareText } from "./share-text";
import { toast } from "./toast";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("./toast", () => ({ toast: jest.fn() }));

const MESSAGE = "Join Hawks: https://league.example/join-team?code=ABCDEFGH2345";
const share = jest.spyOn(Share, "share");

beforeEach(() => jest.clearAllMocks());

test.each([
  ["shared", async () => ({ action: Share.sharedAction, activityType: null })],
  ["dismissed", async () => ({ action: Share.dismissedAction, activityType: null })],
  ["closed in a browser", () => Promise.reject(Object.assign(new Error("Canceled"), { name: "AbortError" }))],
])("a sheet that is %s needs nothing more", async (_, reply) => {
  share.mockImplementation(reply);
  await shareText(MESSAGE);
  expect(share).toHaveBeenCalledWith({ message: MESSAGE });
  expect([setStringAsync.mock.calls, toast.mock.calls]).toEqual([[], []]);
});

test("when the sheet cannot open, the text is copied instead", async () => {
  share.mockRejectedValue(new Error("Failed to open share dialog"));
  await shareText(MESSAGE);
  expect([setStringAsync.mock.calls, toast.mock.calls]).toEqual([[[MESSAGE]], [["good", "Copied"]]]);
});

test.each([
  ["declines", async () => false],
  ["throws", () => Promise.reject(new Error("The clipboard is unavailable"))],
])("when the clipboard %s too, the user is told", async (_, reply) => {
  share.mockRejectedValue(new Error("Failed to open share dialog"));
  setStringAsync.mockImplementationOnce(reply);
  await shareText(MESSAGE);
  expect(toast.mock.calls).toEqual([["bad", expect.stringContaining("could not be copied")]]);
});
