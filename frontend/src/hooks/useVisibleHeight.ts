import { useEffect, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";

/** The height of the window above the keyboard. */
export function useVisibleHeight(): number {
  const { height } = useWindowDimensions();
  // Its top, since Android leaves the navigation bar out of its height.
  const [keyboardTop, setKeyboardTop] = useState<number>();
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) => {
        // With "Prefer Cross-Fade Transitions" on, iOS can report a top of 0.
        if (endCoordinates.screenY > 0) setKeyboardTop(endCoordinates.screenY);
      }),
      Keyboard.addListener("keyboardDidHide", () => setKeyboardTop(undefined)),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      // A hidden screen keeps its state, but hears no keyboard close.
      setKeyboardTop(undefined);
    };
  }, []);
  return keyboardTop ?? height;
}
