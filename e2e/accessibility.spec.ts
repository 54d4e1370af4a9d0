import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { HOUR_MS } from "@workout-battle/core/rules";
import {
  button,
  goToStep,
  heading,
  openBattle,
  pickExercise,
  setRows,
  shownText,
  standings,
  typeSet,
} from "./support/screens";
import { expect, test } from "./support/test";

const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function audit(page: Page, screen: string): Promise<void> {
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  // A sheet that is still fading in has too little contrast.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: WCAG, resultTypes: ["violations"] })
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id} ${html} ${failureSummary}`),
  );
  expect.soft(findings, screen).toEqual([]);
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds nothing from Sign-in through the wizard to the Lobby, ${colorScheme}`, async ({
    gym,
  }) => {
    const page = await gym.newPhone({ colorScheme });
    await page.goto("/");
    await button(page, "Continue").waitFor();
    await audit(page, "Sign-in");

    await gym.signIn(page, "Ann");
    await button(page, "Join").click();
    await button(page, "Join battle").click();
    await audit(page, "Join");

    await button(page, "Back").click();
    await button(page, "New battle").click();
    await page.getByRole("textbox", { name: "Battle name" }).fill("Bench race");
    await audit(page, "Basics");

    await goToStep(page, "Exercises");
    await pickExercise(page, "Pull-up");
    await audit(page, "Exercises");
    await button(page, "About Pull-up").click();
    await audit(page, "Exercise sheet");
    await button(page, "Close").click();

    await button(page, "Switch to First to finish").click();
    await goToStep(page, "Targets");
    await audit(page, "Targets");
    await goToStep(page, "Review");
    await audit(page, "Review");

    await button(page, "Create").click();
    await button(page, "Start now").waitFor();
    await audit(page, "Lobby");
  });

  test(`axe finds nothing from Live through the Result to the tabs, ${colorScheme}`, async ({
    gym,
  }) => {
    const { page, api } = await gym.arrive("Ann", { colorScheme });
    const bo = await gym.register("Bo");
    const battle = await api.hostLiveBattle([bo]);
    await api.logSet(battle, 100, 5);
    await bo.logSet(battle, 60, 5);
    await openBattle(page, battle);
    await setRows(page).waitFor();
    await typeSet(page, 100, 0);
    await audit(page, "Live");
    await standings(page).filter({ hasText: "Bo" }).click();
    await page.getByText("60 kg × 5").waitFor();
    await audit(page, "A rival's sets");
    await button(page, "Close").click();

    gym.backend.advance(HOUR_MS);
    await heading(page, "Ann wins").waitFor();
    await audit(page, "Result");

    await button(page, "Back").click();
    await shownText(page, "Won").waitFor();
    await audit(page, "Battles");
    await page.getByRole("tab", { name: "Progress" }).click();
    await heading(page, "Bench press").waitFor();
    await audit(page, "Progress");
    await page.getByRole("tab", { name: "Profile" }).click();
    await button(page, "Upgrade").waitFor();
    await audit(page, "Profile");
    await button(page, "Upgrade").click();
    await button(page, "Buy premium").waitFor();
    await audit(page, "Paywall");
  });
}
