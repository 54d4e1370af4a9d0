import { act, screen } from "@testing-library/react-native";
import { inviteLink } from "@workout-battle/core/rules";
import {
  type BarcodeScanningResult,
  Camera,
  CameraView,
  type CameraViewProps,
  type PermissionResponse,
} from "expo-camera";
import { openSettings } from "expo-linking";
import { TestServer } from "./support/TestServer";
import { expectText, openApp, tap, type } from "./support/phone";

async function scanWithPermission(granted: boolean): Promise<string> {
  const server = new TestServer();
  const { battle } = server.hostLiveBattle({}, "Bo");
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as PermissionResponse);
  await openApp(server);
  await tap("Join");
  await tap("Scan QR");
  return battle.code;
}

test("a denied camera brings an explanation, a link to settings and the code field", async () => {
  const code = await scanWithPermission(false);
  await expectText(/Scanning a QR code needs the camera/);
  expect(CameraView).not.toHaveBeenCalled();
  await tap("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  await type("Invite code", code.toLowerCase());
  await tap("Join battle");
  await screen.findByRole("button", { name: "Add set" });
});

test("a scanned invite opens its battle", async () => {
  const code = await scanWithPermission(true);
  const camera = jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps;
  const data = inviteLink("http://localhost:8080", code);
  await act(async () =>
    camera.onBarcodeScanned?.({ data } as BarcodeScanningResult),
  );
  await screen.findByRole("button", { name: "Add set" });
});
