import { expect, type Page } from "@playwright/test";
import type { Battle } from "@workout-battle/core/rules";
import { scriptsOf } from "./releases";
import { button } from "./screens";

export const FIRST_VISIT_BUDGET_BYTES = 600_000;

/** What a friend does who has only the link to a live battle, up to a usable Add set. */
export async function followInvite(
  page: Page,
  { code }: Battle,
  whileTyping: () => Promise<void> = () => Promise.resolve(),
): Promise<void> {
  await page.goto(`/join/${code}`);
  await page.getByRole("textbox").fill("Ann");
  await whileTyping();
  await page.keyboard.press("Enter");
  await expect(button(page, /^Add set/)).toBeEnabled();
}

/** Resolves once the service worker holds all that a battle needs. */
export async function offlineCopyReady(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

export async function storedPaths(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const paths = [];
    for (const name of await caches.keys())
      for (const { url } of await (await caches.open(name)).keys())
        paths.push(new URL(url).pathname);
    return paths;
  });
}

/** Resolves once the device holds every script of the build, those loaded on demand too. */
export async function wholeAppStored(
  page: Page,
  webDir?: string,
): Promise<void> {
  await expect
    .poll(() => storedPaths(page), { timeout: 60_000 })
    .toEqual(expect.arrayContaining(await scriptsOf(webDir)));
}
