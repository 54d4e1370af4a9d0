import { setTimeout as sleep } from "node:timers/promises";
import type { Locator, Page } from "@playwright/test";

/** A little over the time in which the app takes two taps on one spot for a slip. */
const PAUSE_MS = 320;
const TAPS = ["click", "dblclick", "tap", "check", "uncheck"] as const;

const lastTapAt = new WeakMap<Page, number>();
let isPaced = false;

/** Runs `tap` as a person would: not before they have seen what their last tap did. */
export async function deliberately(
  page: Page,
  tap: () => Promise<unknown>,
): Promise<void> {
  const readyAt = (lastTapAt.get(page) ?? -Infinity) + PAUSE_MS;
  await sleep(Math.max(0, readyAt - performance.now()));
  await tap();
  lastTapAt.set(page, performance.now());
}

/** Makes every locator's clicks and taps deliberate, since Playwright has no setting for a pause between them. */
export function tapDeliberately(anyPage: Page): void {
  if (isPaced) return;
  isPaced = true;
  const locators = Object.getPrototypeOf(anyPage.locator("html")) as Locator;
  for (const name of TAPS) {
    const tap = locators[name];
    locators[name] = function (this: Locator, options?: object) {
      return deliberately(this.page(), () => tap.call(this, options));
    };
  }
}
