import { type MouseEvent } from "react";
import { noteLanding, noteLift, repeatsLastTap } from "./doubleTap";

/** The window does the watching, since it hears a mouse too. */
export const touchWatch = {};

const BEFORE_THE_APP = { capture: true };
let isFinger = false;

addEventListener(
  "pointerdown",
  ({ screenX, screenY, timeStamp, pointerType }) => {
    isFinger = pointerType !== "mouse";
    noteLanding({ x: screenX, y: screenY, time: timeStamp });
  },
  BEFORE_THE_APP,
);
addEventListener(
  "pointerup",
  ({ screenX, screenY, timeStamp }) =>
    noteLift({ x: screenX, y: screenY, time: timeStamp }),
  BEFORE_THE_APP,
);
// A tap on a field can move it. The second tap then lands beside it, and must not close its keyboard.
addEventListener(
  "mousedown",
  (event) => {
    const isInField = event.target instanceof HTMLInputElement;
    if (isFinger && !isInField && repeatsLastTap()) event.preventDefault();
  },
  BEFORE_THE_APP,
);

/** A press by a key or a screen reader counts no clicks, and is never a second tap. */
export function isSecondTap(press: MouseEvent): boolean {
  return press.detail > 0 && repeatsLastTap();
}
