import type { Page } from "@playwright/test";
import { button, shownText } from "./support/screens";
import { expect, test } from "./support/test";

/** As Safari does after 7 days without a visit: all that scripts wrote goes, and the server's cookies stay. */
async function eraseStorage(page: Page): Promise<void> {
  await page.goto("/health");
  await page.evaluate(() => localStorage.clear());
  await page.goto("/");
}

test("a local account outlives the erasing of the site's storage, time after time", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  const battle = await api.createBattle();

  for (let round = 0; round < 2; round++) {
    await eraseStorage(page);
    const again = await gym.sessionOf(page, () =>
      button(page, "Continue as Ann").click(),
    );
    expect(again.user.id).toBe(api.user.id);
    await expect(shownText(page, battle.name)).toBeVisible();
  }
  expect(await page.evaluate(() => document.cookie)).toBe("");
});

test("an account that has no cookie yet gets one at its next visit", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await page.goto("/health");
  await page.context().clearCookies();
  await page.goto("/");
  await expect.poll(() => page.context().cookies()).toHaveLength(1);

  await eraseStorage(page);
  await expect(button(page, "Continue as Ann")).toBeVisible();
});
