import { setTimeout as sleep } from "node:timers/promises";
import type { Locator } from "@playwright/test";
import { deliberately } from "./pace";

const CONTACT_MS = 40;
const GAP_MS = 150;
/** No finger lands on the very same point twice. */
const WOBBLE = 3;

type Point = { x: number; y: number };

interface Options {
  /** Where on the target, from 0 at its left to 1 at its right. */
  across?: number;
  /** What the first tap brings up. The second lands once it is there. */
  brings?: Locator;
  /** Has the second tap land on the middle of this, in place of the same spot. */
  thenOn?: Locator;
}

async function pointOn(target: Locator, across: number): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error("There is nothing on the screen to touch.");
  return { x: box.x + box.width * across, y: box.y + box.height / 2 };
}

/**
 * Two real touches on one spot. They carry their own times, 150 ms apart,
 * so they are a double tap however long a busy machine takes between them.
 */
export async function doubleTap(
  target: Locator,
  { across = 0.5, brings, thenOn }: Options = {},
): Promise<void> {
  const page = target.page();
  const screen = await page.context().newCDPSession(page);

  async function touch(time: number, ...touchPoints: Point[]): Promise<void> {
    await sleep(Math.max(0, time - Date.now()));
    await screen.send("Input.dispatchTouchEvent", {
      type: touchPoints.length > 0 ? "touchStart" : "touchEnd",
      touchPoints,
      timestamp: time / 1000,
    });
  }

  await target.scrollIntoViewIfNeeded();
  await deliberately(page, async () => {
    const spot = await pointOn(target, across);
    const first = Date.now();
    await touch(first, spot);
    await touch(first + CONTACT_MS);
    await brings?.waitFor();

    const second = first + CONTACT_MS + GAP_MS;
    const nearby = { ...spot, x: spot.x - WOBBLE };
    await touch(second, thenOn ? await pointOn(thenOn, 0.5) : nearby);
    await touch(second + CONTACT_MS);
  });
  // The test then looks at what a second tap would have had time to do.
  await deliberately(page, () => page.evaluate(() => undefined));
}
