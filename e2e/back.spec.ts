import type { Locator, Page } from "@playwright/test";
import { trainAlone } from "./support/alone";
import {
  button,
  goToStep,
  heading,
  openPicker,
  pickExercise,
  searchField,
  shownText,
} from "./support/screens";
import { expect, test } from "./support/test";

/** The browser's Back, once the app has had a moment to bring its history up to date. */
async function goBack(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.goBack();
}

/** Tells the entries of the browser's history apart, also those of one address. */
function entryOf(page: Page): Promise<unknown> {
  return page.evaluate(() => history.state);
}

function sheet(page: Page): Locator {
  return page.getByRole("dialog");
}

async function openExerciseSheet(page: Page): Promise<void> {
  await searchField(page).fill("Bench press");
  await button(page, "About Bench press").click();
  await sheet(page).waitFor();
}

test("Back closes a sheet on the wizard's second step, and then goes a step back", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await openPicker(page, "Friday push");
  await openExerciseSheet(page);

  await goBack(page);
  await expect(sheet(page)).toBeHidden();
  await pickExercise(page, "Bench press");

  await goBack(page);
  await expect(page.getByRole("textbox", { name: "Battle name" })).toHaveValue(
    "Friday push",
  );
  await goToStep(page, "Exercises");
});

test("Back asks before discarding a battle, closes that question, and leaves on Discard", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await button(page, "New battle").click();
  const name = page.getByRole("textbox", { name: "Battle name" });
  await name.fill("Friday push");

  await goBack(page);
  await expect(sheet(page)).toContainText("Discard this battle?");
  await goBack(page);
  await expect(sheet(page)).toBeHidden();
  await expect(name).toHaveValue("Friday push");
  await expect(page).toHaveURL("/app/new");

  await goBack(page);
  await button(page, "Discard").click();
  await expect(heading(page, "Battles")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("Back closes a sheet on the first page of a visit, and doesn't leave the site", async ({
  gym,
}) => {
  const { page, battle } = await trainAlone(gym);
  await button(page, "Cancel battle").click();
  await sheet(page).waitFor();

  await goBack(page);

  await expect(sheet(page)).toBeHidden();
  await expect(button(page, "Add set")).toBeVisible();
  await expect(page).toHaveURL(`/app/battle/${battle.id}`);
});

test("on Progress, Back closes the sheet, then the picker, then leaves the tab", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await page.getByRole("tab", { name: "Progress" }).click();
  await button(page, "Pick an exercise").click();
  await openExerciseSheet(page);

  await goBack(page);
  await expect(sheet(page)).toBeHidden();
  await expect(searchField(page)).toBeVisible();
  await goBack(page);
  await expect(button(page, "Pick an exercise")).toBeVisible();
  await expect(page).toHaveURL("/app/progress");
  await goBack(page);
  await expect(heading(page, "Battles")).toBeVisible();
});

test("a sheet and its picker that close together cost no extra Back", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await page.getByRole("tab", { name: "Progress" }).click();
  await expect(page).toHaveURL("/app/progress");
  const progressEntry = await entryOf(page);
  await button(page, "Pick an exercise").click();
  await openExerciseSheet(page);

  await button(page, "Pick this exercise").click();

  await expect.poll(() => entryOf(page)).toEqual(progressEntry);
  await goBack(page);
  await expect(heading(page, "Battles")).toBeVisible();
});

test("a sheet closed by its button, or passed by Forward, costs no extra Back", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page).toHaveURL("/app/profile");
  const profileEntry = await entryOf(page);

  await button(page, "Delete account").click();
  await button(page, "Keep my account").click();
  await expect.poll(() => entryOf(page)).toEqual(profileEntry);
  await page.goForward();
  await expect.poll(() => entryOf(page)).toEqual(profileEntry);
  await expect(sheet(page)).toBeHidden();

  await goBack(page);
  await expect(heading(page, "Battles")).toBeVisible();
});

test("Back from the checkout cancels the purchase and stays on the Paywall", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await page.getByRole("tab", { name: "Profile" }).click();
  await button(page, "Upgrade").click();
  await button(page, "Buy premium").click();
  await sheet(page).waitFor();

  await goBack(page);

  await expect(shownText(page, /^Purchase cancelled/)).toBeVisible();
  await expect(button(page, "Buy premium")).toBeEnabled();
});
