import type { Locator, Page } from "@playwright/test";
import { trainAlone } from "./support/alone";
import { button, repsField } from "./support/screens";
import { expect, test } from "./support/test";

const SCREEN = { width: 390, height: 844 };
const ABOVE_KEYBOARD = 470;

type Band = { top: number; bottom: number };

/** Opens a keyboard, and answers which part of the page is left in view. */
const KEYBOARDS: Record<string, (page: Page) => Promise<Band>> = {
  "shrinks the page, as Chrome's does": async (page) => {
    await page.setViewportSize({ ...SCREEN, height: ABOVE_KEYBOARD });
    return { top: 0, bottom: ABOVE_KEYBOARD };
  },
  // Chromium can't show one, so this gives the page the figures and the event that Safari would.
  "covers the page and slides it up, as Safari's does": async (page) => {
    const pageTop = 120;
    await page.evaluate(
      (figures) => {
        for (const [name, value] of Object.entries(figures))
          Object.defineProperty(visualViewport, name, { value });
        visualViewport?.dispatchEvent(new Event("resize"));
      },
      { height: ABOVE_KEYBOARD, pageTop },
    );
    return { top: pageTop, bottom: pageTop + ABOVE_KEYBOARD };
  },
};

async function expectWithin(band: Band, control: Locator): Promise<void> {
  await expect(async () => {
    const box = await control.boundingBox();
    expect(box?.y).toBeGreaterThanOrEqual(band.top);
    expect(box && box.y + box.height).toBeLessThanOrEqual(band.bottom);
  }).toPass({ timeout: 20_000 });
  // Nor is it cut off by the edge of what scrolls.
  await expect(control).toBeInViewport({ ratio: 0.99 });
}

for (const [behaviour, openKeyboard] of Object.entries(KEYBOARDS)) {
  test(`Next and a sheet stay above a keyboard that ${behaviour}`, async ({
    gym,
  }) => {
    const { page } = await gym.arrive("Ann");
    await button(page, "New battle").click();
    const name = page.getByRole("textbox", { name: "Battle name" });
    await name.fill("Friday push");

    const inView = await openKeyboard(page);

    await expectWithin(inView, name);
    await expectWithin(inView, button(page, "Next"));
    await button(page, "Back").click();
    await expectWithin(inView, button(page, "Keep editing"));
  });

  test(`Add set stays above a keyboard that ${behaviour}`, async ({ gym }) => {
    const { page } = await trainAlone(gym);
    await repsField(page).tap();

    const inView = await openKeyboard(page);

    await expectWithin(inView, repsField(page));
    await expectWithin(inView, button(page, "Add set"));
  });
}

test("controls keep clear of the notch and the home bar", async ({ gym }) => {
  const insets = { top: 47, bottom: 34 };
  const safe = { top: insets.top, bottom: SCREEN.height - insets.bottom };
  const { page } = await gym.arrive("Ann");
  const screen = await page.context().newCDPSession(page);
  await screen.send("Emulation.setSafeAreaInsetsOverride", { insets });

  await expectWithin(safe, page.getByRole("tab", { name: "Profile" }));
  await button(page, "New battle").click();
  await page.getByRole("textbox", { name: "Battle name" }).fill("Friday push");
  await expectWithin(safe, button(page, "Next"));
  await expectWithin(safe, button(page, "Back"));
  await button(page, "Back").click();
  await expectWithin(safe, button(page, "Keep editing"));
});
