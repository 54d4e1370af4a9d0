import { type GestureResponderEvent, type ViewProps } from "react-native";
import { noteLanding, noteLift, repeatsLastTap } from "./doubleTap";

/** The props of the app's root view, which every touch bubbles up to, also from a sheet. */
export const touchWatch: ViewProps = {
  onTouchStart: ({ nativeEvent: { pageX, pageY, timestamp } }) =>
    noteLanding({ x: pageX, y: pageY, time: timestamp }),
  onTouchEnd: ({ nativeEvent: { pageX, pageY, timestamp } }) =>
    noteLift({ x: pageX, y: pageY, time: timestamp }),
};

/** A press by a key or by TalkBack has no place on the screen, and is never a second tap. */
export function isSecondTap(press: GestureResponderEvent | undefined): boolean {
  return press?.nativeEvent?.pageX !== undefined && repeatsLastTap();
}
