/** From one tap's lift to the next one's landing. */
const DOUBLE_TAP_MS = 300;
/** How far a finger strays and is still on the same spot: about half a control. */
const SAME_SPOT = 24;

interface Touch {
  x: number;
  y: number;
  /** When the screen felt it, which on a busy phone is well before the app hears of it. */
  time: number;
}

let landing: Touch | undefined;
let lastTap: Touch | undefined;
let isRepeat = false;

function isSameSpot(one: Touch, other: Touch): boolean {
  return Math.hypot(one.x - other.x, one.y - other.y) <= SAME_SPOT;
}

export function noteLanding(touch: Touch): void {
  isRepeat =
    lastTap !== undefined &&
    touch.time - lastTap.time < DOUBLE_TAP_MS &&
    isSameSpot(touch, lastTap);
  landing = touch;
  lastTap = undefined;
}

export function noteLift(touch: Touch): void {
  // A swipe that ends here was no tap.
  lastTap = landing && isSameSpot(touch, landing) ? touch : undefined;
}

/** Whether the latest touch came straight after a tap on the same spot. */
export function repeatsLastTap(): boolean {
  return isRepeat;
}
