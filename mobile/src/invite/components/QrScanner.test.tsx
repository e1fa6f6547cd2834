import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import QrScanner from "./QrScanner";

async function openScanner(granted) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<QrScanner {...handlers} />);
  await act(async () => undefined);
  return handlers;
}

test("it hands on what the phone's camera reads", async () => {
  const { onScan } = await openScanner(true);
  fireEvent(screen.UNSAFE_getByType("CameraView"), "barcodeScanned", { data: "league:ABC234" });
  expect(onScan).toHaveBeenCalledWith("league:ABC234");
});

test("it gives up when the camera is denied", async () => {
  const { onUnavailable } = await openScanner(false);
  expect([onUnavailable.mock.calls.length, screen.UNSAFE_queryByType("CameraView")]).toEqual([1, null]);
});
