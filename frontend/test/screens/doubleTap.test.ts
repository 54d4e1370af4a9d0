import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { openApp, pass, tap } from "./support/phone";
import { openSheets } from "./support/system";

const QUESTION = "Delete your account?";
const SPOT = { pageX: 200, pageY: 700 };

/** A finger on the button of that name. Its touches bubble up to the app's root, as on a phone. */
async function touch(name: string, at = SPOT, liftAt = at): Promise<void> {
  const control = screen.getByRole("button", { name });
  const event = (place: typeof SPOT): object => ({
    nativeEvent: { ...place, timestamp: Date.now() },
    preventDefault: () => undefined,
  });
  fireEvent(control, "touchStart", event(at));
  await pass(40);
  if (liftAt === at) fireEvent.press(control, event(at));
  fireEvent(control, "touchEnd", event(liftAt));
  await pass(100);
}

beforeEach(async () => {
  await openApp();
  await tap("Profile", Platform.OS === "ios" ? "button" : "tab");
  await pass(1000);
});

test("a second and a third tap on the spot do nothing, and one after a pause counts", async () => {
  await touch("Delete account");
  await touch("Keep my account", { pageX: 206, pageY: 692 });
  await touch("Keep my account");
  expect(openSheets()).toEqual([QUESTION]);

  await pass(200);
  await touch("Keep my account");
  expect(openSheets()).toEqual([]);
});

test("a tap elsewhere counts at once", async () => {
  await touch("Delete account");
  await touch("Close", { ...SPOT, pageY: SPOT.pageY - 44 });
  expect(openSheets()).toEqual([]);
});

test("a tap where a swipe has just ended counts", async () => {
  await touch("Sign out", { ...SPOT, pageY: 500 }, SPOT);
  await touch("Delete account");
  expect(openSheets()).toEqual([QUESTION]);
});

test.each([
  ["TalkBack or a key", "press"],
  ["VoiceOver", "accessibilityTap"],
])("%s is not held up by a double tap", async (_who, eventName) => {
  await touch("Delete account");
  await touch("Keep my account");

  const control = screen.getByRole("button", { name: "Keep my account" });
  fireEvent(control, eventName, { nativeEvent: {} });

  expect(openSheets()).toEqual([]);
});
