import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import QrScanner from "./QrScanner";

const GRANTED = { status: "granted", granted: true, canAskAgain: true, expires: "never" };
const DENIED = { ...GRANTED, status: "denied", granted: false };

const camera = () => screen.UNSAFE_queryByType("CameraView");

async function openScanner(reply) {
  Camera.requestCameraPermissionsAsync.mockImplementation(reply);
  const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<QrScanner {...handlers} />);
  await act(async () => undefined);
  return handlers;
}

test("it starts the camera only once that is allowed, and hands on what it reads", async () => {
  let answer;
  const { onScan, onUnavailable } = await openScanner(() => new Promise((resolve) => (answer = resolve)));
  expect(camera()).toBeNull();
  await act(async () => answer(GRANTED));
  fireEvent(camera(), "barcodeScanned", { type: "qr", data: "league:ABC234" });
  expect([onScan.mock.calls, onUnavailable.mock.calls]).toEqual([[["league:ABC234"]], []]);
});

test.each([
  ["is denied", async () => DENIED],
  ["is denied for good", async () => ({ ...DENIED, canAskAgain: false })],
  ["is left unanswered", async () => ({ ...DENIED, status: "undetermined" })],
  ["cannot be asked for", () => Promise.reject(new Error("Permissions module not found"))],
])("it gives up when the camera %s", async (_, reply) => {
  const { onUnavailable } = await openScanner(reply);
  expect([onUnavailable.mock.calls.length, camera()]).toEqual([1, null]);
});

test("it gives up when a camera that is allowed will not start", async () => {
  const { onUnavailable } = await openScanner(async () => GRANTED);
  fireEvent(camera(), "mountError", { message: "Camera component could not be rendered" });
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
