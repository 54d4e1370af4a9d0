import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions } from "react-native";
import { useVisibleHeight } from "@/hooks/useVisibleHeight";

const { height } = Dimensions.get("window");

function keyboard(event: "Show" | "Hide", screenY: number): void {
  const endCoordinates = { screenY, height: 300 };
  act(
    () =>
      void DeviceEventEmitter.emit(`keyboardDid${event}`, { endCoordinates }),
  );
}

test("the visible height ends at the keyboard", () => {
  const { result } = renderHook(useVisibleHeight);
  keyboard("Show", height - 300);
  expect(result.current).toBe(height - 300);
  keyboard("Hide", height);
  expect(result.current).toBe(height);
});

test("the top of 0 that iOS reports with cross-fades on is ignored", () => {
  const { result } = renderHook(useVisibleHeight);
  keyboard("Show", 0);
  expect(result.current).toBe(height);
});
