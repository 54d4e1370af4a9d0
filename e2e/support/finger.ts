import type { Locator } from "@playwright/test";

type Distance = { x: number; y: number };

export interface Finger {
  land(): Promise<unknown>;
  /** To this distance from where it landed. */
  slide(by: Distance): Promise<unknown>;
  lift(): Promise<unknown>;
}

/** A finger held over the middle of `target`. */
export async function fingerOver(target: Locator): Promise<Finger> {
  const box = await target.boundingBox();
  if (!box) throw new Error("There is nothing on the screen to touch.");
  const screen = await target.page().context().newCDPSession(target.page());
  const send = (
    type: "touchStart" | "touchMove" | "touchEnd",
    ...distances: Distance[]
  ): Promise<unknown> =>
    screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: distances.map(({ x, y }) => ({
        x: box.x + box.width / 2 + x,
        y: box.y + box.height / 2 + y,
      })),
    });
  return {
    land: () => send("touchStart", { x: 0, y: 0 }),
    slide: (by) => send("touchMove", by),
    lift: () => send("touchEnd"),
  };
}

export async function drag(target: Locator, by: Distance): Promise<void> {
  const STEPS = 12;
  await target.evaluate((node) => node.scrollIntoView({ block: "center" }));
  const finger = await fingerOver(target);
  await finger.land();
  for (let step = 1; step <= STEPS; step++)
    await finger.slide({ x: (by.x * step) / STEPS, y: (by.y * step) / STEPS });
  await finger.lift();
}

export function swipeLeft(row: Locator): Promise<void> {
  return drag(row, { x: -160, y: 0 });
}
