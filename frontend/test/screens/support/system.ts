// What the phone itself does to the app.
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Linking,
  Modal,
  type ModalProps,
  Platform,
} from "react-native";
import { pass } from "./phone";

export function openSheets(): string[] {
  return screen
    .UNSAFE_queryAllByType(Modal)
    .map(({ props }): ModalProps => props)
    .filter(({ visible }) => visible)
    .map((props) => props["aria-label"] ?? "");
}

/** On a screen that guards against leaving, iOS puts the screen back and tells the app. */
function swipeFromEdge(): void {
  const top = screen.UNSAFE_root.findAll(
    ({ props }) => props.onNativeDismissCancelled,
  ).at(-1)!;
  act(() =>
    top.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
}

/**
 * Android's Back, which a sheet's window hears before the app does. An iPhone has
 * no such button; its counterparts are the edge swipe and, for a sheet, VoiceOver's
 * escape gesture.
 */
export async function pressBack(): Promise<void> {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (!sheet && Platform.OS === "ios") swipeFromEdge();
  else if (!sheet) act(() => void DeviceEventEmitter.emit("hardwareBackPress"));
  else if (Platform.OS === "android") fireEvent(sheet, "requestClose");
  else
    fireEvent(
      sheet.findAll(({ props }) => props.onAccessibilityEscape)[0]!,
      "accessibilityEscape",
    );
  await pass(50);
}

/** A link tapped in another app while this one is running. */
export async function receiveLink(url: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
  await pass(100);
}

/** Has the next launch come from a link. */
export function launchByLink(url: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}
