import { type MouseEvent, type TouchEvent } from "react";

/** A finger that lands this soon after a scroll may only be stopping it. */
const SETTLING_MS = 200;

let scrolledAt = -Infinity;
let isPlainTap = false;

addEventListener(
  "scroll",
  () => {
    scrolledAt = performance.now();
    isPlainTap = false;
  },
  { capture: true },
);

/**
 * A browser clicks only after imitating a mouse, which a plain tap need not wait
 * for. A touch that may have been a scroll is still left for it to judge.
 */
export const directTap = {
  onTouchStart: ({ touches, timeStamp }: TouchEvent): void => {
    isPlainTap = touches.length === 1 && timeStamp - scrolledAt > SETTLING_MS;
  },
  onTouchMove: (): void => {
    isPlainTap = false;
  },
  onTouchEnd: (event: TouchEvent): void => {
    if (!isPlainTap || !event.cancelable) return;
    event.preventDefault();
    (event.target as HTMLElement).click();
  },
  onMouseDown: (event: MouseEvent): void => event.preventDefault(),
};
