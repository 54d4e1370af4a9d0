import { expect, type Locator, type Page } from "@playwright/test";
import type { Battle } from "@workout-battle/core/rules";

type Scope = Page | Locator;

export function button(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function heading(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("heading", { name, exact: true });
}

/** Screens further down the stack stay in the page, hidden. */
export function shownText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openBattle(page: Page, battle: Battle): Promise<void> {
  await page.goto(`/app/battle/${battle.id}`);
  await shownText(page, battle.name).waitFor();
}

/** The rows of the leaderboard, in rank order. */
export function standings(page: Page): Locator {
  return page.getByRole("list", { name: "Leaderboard" }).getByRole("listitem");
}

export async function expectScore(
  page: Page,
  name: string,
  score: string,
): Promise<void> {
  const row = standings(page).filter({ hasText: name });
  await expect(shownText(row, score)).toBeVisible();
}

export function exerciseCard(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true });
}

export function weightField(scope: Scope): Locator {
  return scope.getByRole("textbox", { name: /^Weight in/ });
}

export function repsField(scope: Scope): Locator {
  return scope.getByRole("textbox", { name: "Reps" });
}

/** Types a set as a lifter does: weight, Enter, reps, Enter. */
export async function typeSet(
  scope: Scope,
  weight: number | string,
  reps: number | string,
): Promise<void> {
  await weightField(scope).fill(String(weight));
  await weightField(scope).press("Enter");
  await expect(repsField(scope)).toBeFocused();
  await repsField(scope).fill(String(reps));
  await repsField(scope).press("Enter");
}

/** The user's own sets, newest first. */
export function setRows(scope: Scope): Locator {
  return scope.getByRole("list", { name: "Your sets" }).getByRole("listitem");
}

export function pendingRows(scope: Scope): Locator {
  return setRows(scope).filter({ hasText: "pending" });
}

export function offlineNote(page: Page): Locator {
  return shownText(page, /^Offline – last updated .*\d\d:\d\d$/);
}

export function searchField(page: Page): Locator {
  return page.getByRole("textbox", { name: "Search exercises" });
}

export function pickerCard(page: Page, name: string): Locator {
  return page.getByRole("checkbox", { name, exact: true });
}

/** From Home to the wizard's second step. */
export async function openPicker(page: Page, name: string): Promise<void> {
  await button(page, "New battle").click();
  await page.getByRole("textbox", { name: "Battle name" }).fill(name);
  await button(page, "Next").click();
  await searchField(page).waitFor();
}

export async function pickExercise(page: Page, name: string): Promise<void> {
  await searchField(page).fill(name);
  // The card's middle can lie under its links.
  await pickerCard(page, name).getByText(name, { exact: true }).click();
}

/** Presses Next and waits for the wizard's step of that name. */
export async function goToStep(page: Page, step: string): Promise<void> {
  await button(page, "Next").click();
  await shownText(page, new RegExp(`^Step \\d of 4 · ${step}$`)).waitFor();
}
