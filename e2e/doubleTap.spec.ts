import type { Locator, Page } from "@playwright/test";
import { type BattlePage, HOUR_MS } from "@workout-battle/core/rules";
import { trainAlone } from "./support/alone";
import { doubleTap } from "./support/doubleTap";
import {
  button,
  goToStep,
  heading,
  openPicker,
  pickExercise,
  repsField,
  searchField,
  setRows,
  shownText,
  typeSet,
  weightField,
} from "./support/screens";
import { expect, test } from "./support/test";

const RIGHT_END = 0.94;

function step(page: Page, name: string): Locator {
  return shownText(page, new RegExp(`^Step \\d of 4 · ${name}$`));
}

/** Makes the phone just so tall that a sheet's button lies over a control on the page. */
async function layOver(sheetButton: Locator, control: Locator): Promise<void> {
  const page = control.page();
  const screen = page.viewportSize();
  const [over, under] = await Promise.all(
    [sheetButton, control].map((part) => part.boundingBox()),
  );
  if (!screen || !over || !under) throw new Error("Both must be on screen.");
  const height = screen.height + Math.round(under.y - over.y);
  await page.setViewportSize({ ...screen, height });
}

test("Delete account leaves its question waiting", async ({ gym }) => {
  const { page, api } = await gym.arrive("Ann");
  await page.getByRole("tab", { name: "Profile" }).click();
  const question = heading(page, "Delete your account?");
  const deleteAccount = button(page, "Delete account");
  await deleteAccount.click();
  await layOver(button(page, "Delete my account"), deleteAccount);
  await button(page, "Keep my account").click();

  await doubleTap(deleteAccount, { brings: question });

  await expect(question).toBeVisible();
  expect(await api.call("GET", "/me")).toMatchObject({ displayName: "Ann" });
});

test("Create, for a battle two days off, opens a lobby and starts nothing", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  const inTwoDays = new Date(Date.now() + 48 * HOUR_MS).toISOString();
  await button(page, "New battle").click();
  await page.getByRole("textbox", { name: "Battle name" }).fill("Sunday");
  await page.getByRole("radio", { name: "Later" }).click();
  await page.locator("input[type=datetime-local]").fill(inTwoDays.slice(0, 16));
  await button(page, "Done").click();
  await goToStep(page, "Exercises");
  await pickExercise(page, "Bench press");
  await goToStep(page, "Targets");
  await goToStep(page, "Review");

  await doubleTap(button(page, "Create"), {
    across: 0.75,
    brings: button(page, "Start now"),
  });

  await expect(page.getByRole("dialog")).toBeHidden();
  const { battles } = await api.call<BattlePage>("GET", "/battles");
  expect(battles).toMatchObject([{ state: "lobby" }]);
});

test("the right end of Add set saves a first ever set once, and keeps it", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym);
  await weightField(page).fill("60");
  await repsField(page).fill("5");

  await doubleTap(button(page, "Add set"), {
    across: RIGHT_END,
    brings: setRows(page).first(),
  });

  await expect(button(page, "Undo")).toBeHidden();
  await expect(setRows(page)).toHaveCount(1);
  await expect.poll(() => api.storedSets(battle)).toEqual(["60x5"]);
});

test("the right end of “Yes, save it” leaves the sets beneath the sheet alone", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym, [
    [40, 5],
    [40, 5],
  ]);
  await typeSet(page, 400, 5);
  await layOver(button(page, "Yes, save it"), setRows(page).last());

  await doubleTap(button(page, "Yes, save it"), {
    across: RIGHT_END,
    brings: setRows(page).nth(2),
  });

  await expect(button(page, "Undo")).toBeHidden();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect
    .poll(() => api.storedSets(battle))
    .toEqual(["40x5", "40x5", "400x5"]);
});

test("Next moves the wizard one step", async ({ gym }) => {
  const { page, api } = await gym.arrive("Ann");
  await openPicker(page, "Friday push");
  await pickExercise(page, "Bench press");

  for (const name of ["Targets", "Review"]) {
    const brings = step(page, name);
    await doubleTap(button(page, "Next"), { across: 0.8, brings });
    await expect(brings).toBeVisible();
  }
  expect(await api.call("GET", "/battles")).toMatchObject({ battles: [] });
});

test("Buy premium opens the checkout", async ({ gym }) => {
  const { page } = await gym.arrive("Ann");
  await page.goto("/app/premium");
  const confirm = button(page, "Confirm purchase");

  await doubleTap(button(page, "Buy premium"), { brings: confirm });

  await expect(confirm).toBeEnabled();
  await expect(shownText(page, /^Purchase cancelled/)).toBeHidden();
});

test("a set's bin deletes that one set", async ({ gym }) => {
  const { page, api, battle } = await trainAlone(gym, [
    [60, 5],
    [70, 5],
    [80, 5],
  ]);

  await doubleTap(button(page, "Delete 60 kg × 5"), {
    brings: button(page, "Undo"),
  });

  await expect.poll(() => api.storedSets(battle)).toEqual(["70x5", "80x5"]);
});

test("a sheet's backdrop stays up under the second tap", async ({ gym }) => {
  const { page } = await gym.arrive("Ann");
  await button(page, "New battle").click();
  await page.getByRole("textbox", { name: "Battle name" }).fill("Friday");
  const question = heading(page, "Discard this battle?");

  await doubleTap(button(page, "Back"), { brings: question });

  await expect(question).toBeVisible();
});

test("a field that moves at the first tap keeps the focus, and nothing beside it is pressed", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await openPicker(page, "Friday push");
  const chosen = page.locator("[aria-checked=true]:visible");
  const before = await chosen.allTextContents();

  await doubleTap(searchField(page));

  await expect(searchField(page)).toBeFocused();
  expect(await chosen.allTextContents()).toEqual(before);
});

test("a mouse's double click counts once too", async ({ gym }) => {
  const { page } = await gym.arrive("Ann", { hasTouch: false });
  await openPicker(page, "Friday push");
  await pickExercise(page, "Bench press");
  await goToStep(page, "Targets");

  await button(page, "Back").dblclick();

  await expect(step(page, "Exercises")).toBeVisible();
});

test("a quick tap elsewhere is not held up, however new its control", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await page.getByRole("tab", { name: "Profile" }).click();
  const close = button(page, "Close");

  await doubleTap(button(page, "Delete account"), {
    brings: close,
    thenOn: close,
  });

  await expect(close).toBeHidden();
});

test("a key and a screen reader are not held up, even after a double tap", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Ann");
  await openPicker(page, "Friday push");
  await pickExercise(page, "Bench press");
  await doubleTap(button(page, "Next"), { brings: step(page, "Targets") });

  await button(page, "Next").press("Enter");
  await expect(step(page, "Review")).toBeVisible();
  await button(page, "Back").dispatchEvent("click");
  await expect(step(page, "Targets")).toBeVisible();
});

test("a stepper counts both taps", async ({ gym }) => {
  const { page } = await gym.arrive("Ann");
  await button(page, "New battle").click();
  await page.getByRole("textbox", { name: "Battle name" }).fill("Bench race");
  await page.getByRole("radio", { name: /First to finish/ }).click();
  await goToStep(page, "Exercises");
  await pickExercise(page, "Bench press");
  await goToStep(page, "Targets");
  const sets = page.getByRole("textbox", { name: "Sets for Bench press" });
  await sets.fill("3");

  await doubleTap(button(page, "More sets for Bench press"));

  await expect(sets).toHaveValue("5");
});
