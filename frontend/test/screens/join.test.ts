import { act } from "@testing-library/react-native";
import { inviteLink } from "@workout-battle/core/rules";
import {
  type BarcodeScanningResult,
  Camera,
  CameraView,
  type CameraViewProps,
  type PermissionResponse,
} from "expo-camera";
import { openSettings } from "expo-linking";
import { FakeServer } from "./support/FakeServer";
import { expectText, openApp, tap, type } from "./support/phone";

async function scanWithPermission(granted: boolean): Promise<void> {
  const server = new FakeServer();
  server.hostLiveBattle();
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as PermissionResponse);
  await openApp(server);
  await tap("Join");
  await tap("Scan QR");
}

test("a denied camera brings an explanation, a link to settings and the code field", async () => {
  await scanWithPermission(false);
  await expectText(/Scanning a QR code needs the camera/);
  expect(CameraView).not.toHaveBeenCalled();
  await tap("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  await type("Invite code", "k7m2qx");
  await tap("Join battle");
  await expectText("Time left");
});

test("a scanned invite opens its battle", async () => {
  await scanWithPermission(true);
  const camera = jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps;
  const data = inviteLink("http://localhost:8080", "K7M2QX");
  await act(async () =>
    camera.onBarcodeScanned?.({ data } as BarcodeScanningResult),
  );
  await expectText("Time left");
});
