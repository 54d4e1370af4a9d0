import type { Page } from "@playwright/test";
import { button, heading, shownText } from "./support/screens";
import { expect, test } from "./support/test";

async function openProfile(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Profile" }).click();
}

async function beginPurchase(page: Page): Promise<void> {
  await openProfile(page);
  await button(page, "Upgrade").click();
  await button(page, "Buy premium").click();
}

test("Check 8, free limit: New battle opens the Paywall while a hosted battle is live", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  const battle = await api.hostLiveBattle();
  await page.reload();
  await shownText(page, battle.name).waitFor();

  await button(page, "New battle").click();
  await expect(button(page, "Buy premium")).toBeVisible();
  await expect(shownText(page, "$2.99 a month")).toBeVisible();
  await expect(
    shownText(page, "This is a test purchase with no charge."),
  ).toBeVisible();
  await expect(
    page.getByRole("group", {
      name: "Battles you host at once: 1 free, 10 with premium",
    }),
  ).toBeVisible();
});

test("Check 9, premium purchase: Profile shows premium, and a fifth participant can join", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  const rivals = await Promise.all(
    ["Bo", "Cy", "Di"].map((name) => gym.register(name)),
  );
  const battle = await api.hostLiveBattle(rivals);
  const fifth = await gym.register("Ed");
  await expect(fifth.join(battle)).rejects.toThrow("Battle full");

  await beginPurchase(page);
  await button(page, "Confirm purchase").click();
  await expect(heading(page, "You have premium")).toBeVisible();
  await button(page, "Done").click();

  await expect(button(page, "Sign out")).toBeVisible();
  await expect(shownText(page, "Premium")).toBeVisible();
  await expect(button(page, "Upgrade")).toBeHidden();
  expect((await fifth.join(battle)).leaderboard).toHaveLength(5);

  await page.reload();
  await expect(shownText(page, "Premium")).toBeVisible();
});

test("a cancelled purchase shows an error and changes nothing", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  await beginPurchase(page);
  await button(page, "Cancel").click();

  await expect(
    shownText(page, "Purchase cancelled. Nothing has changed."),
  ).toBeVisible();
  expect(await api.call("GET", "/me")).toMatchObject({ isPremium: false });
});

test("Restore purchases reads the account's premium from the server", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  await openProfile(page);
  await button(page, "Restore purchases").click();
  await expect(shownText(page, "No purchases to restore")).toBeVisible();

  await api.buyPremium();
  await button(page, "Restore purchases").click();
  await expect(shownText(page, "Premium restored")).toBeVisible();
  await expect(shownText(page, "Premium")).toBeVisible();
});

test.describe("with billing off", () => {
  test.use({ settings: { BILLING: "off" } });

  test("a refused purchase shows the reason and changes nothing", async ({
    gym,
  }) => {
    gym.expectError(/status of 403/);
    const { page } = await gym.arrive("Ann");
    await beginPurchase(page);
    await button(page, "Confirm purchase").click();

    await expect(
      shownText(page, "Purchases are turned off on this server."),
    ).toBeVisible();
    await button(page, "Back").click();
    await expect(button(page, "Upgrade")).toBeVisible();
  });
});
