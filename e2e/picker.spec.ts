import type { Page } from "@playwright/test";
import type { Gym } from "./support/Gym";
import {
  button,
  goToStep,
  heading,
  openPicker,
  pickerCard,
  pickExercise,
  searchField,
  shownText,
} from "./support/screens";
import { expect, test } from "./support/test";

async function atPicker(gym: Gym): Promise<Page> {
  const { page } = await gym.arrive("Ann");
  await openPicker(page, "Friday push");
  return page;
}

/** The name on the card that is drawn highest. */
function topResult(page: Page): Promise<string | null | undefined> {
  return page
    .getByRole("checkbox")
    .evaluateAll(
      (cards) =>
        cards.sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )[0]?.ariaLabel,
    );
}

test("Check 12, tutorial link: a video search for the exercise opens outside the app", async ({
  gym,
}) => {
  const YOUTUBE = "https://www.youtube.com";
  const page = await atPicker(gym);
  gym.allowOrigin(YOUTUBE);
  await page.context().route(`${YOUTUBE}/**`, (route) => route.fulfill());

  const [tab] = await Promise.all([
    page.context().waitForEvent("page"),
    page.getByRole("link", { name: "Tutorial for Bench press" }).click(),
  ]);

  await expect(tab).toHaveURL(`${YOUTUBE}/results?search_query=bench%20press`);
  await expect(pickerCard(page, "Bench press")).not.toBeChecked();
});

test("what a lifter would type puts the right exercise first", async ({
  gym,
}) => {
  const page = await atPicker(gym);
  const expected = {
    ohp: /^Barbell overhead press$/,
    "db incline": /^Incline dumbbell (bench )?press$/,
    pullups: /^Pull-up$/,
    "Bench Press (Barbell)": /^Bench press$/,
    romainian: /^(Barbell )?Romanian deadlift$/,
  };

  for (const [query, name] of Object.entries(expected)) {
    await searchField(page).fill(query);
    await expect.poll(() => topResult(page), query).toMatch(name);
  }
});

test("a search draws one screenful, and one long scroll reaches far down the library", async ({
  gym,
}) => {
  const page = await atPicker(gym);
  const cards = page.getByRole("checkbox");

  await searchField(page).fill("db");
  await expect.poll(() => topResult(page)).toMatch(/dumbbell/i);
  expect(await cards.count()).toBeLessThan(10);

  await searchField(page).fill("");
  await pickerCard(page, "Bench press").hover();
  await page.mouse.wheel(0, 30_000);
  await expect
    .poll(() =>
      page.evaluate(
        () =>
          document.elementFromPoint(100, 450)?.closest('[role="checkbox"]')
            ?.textContent,
      ),
    )
    .toContain("Legs");
});

test("a short list shows and picks only its matches, and is the same on coming back", async ({
  gym,
}) => {
  const page = await atPicker(gym);
  const cards = page.getByRole("checkbox");
  async function expectOnly(word: string): Promise<void> {
    await expect(cards.first()).toHaveAccessibleName(new RegExp(word));
    await expect(cards.filter({ hasNotText: word })).toHaveCount(0);
  }

  for (const word of ["Pallof", "Zercher"]) {
    await searchField(page).fill("qqqq");
    await expect(cards).toHaveCount(0);
    await searchField(page).fill(word);
    await expectOnly(word);
    await cards.first().getByText(word).tap();
    await expect(cards.first()).toBeChecked();
  }
  await goToStep(page, "Targets");
  await button(page, "Back").click();

  await expectOnly("Zercher");
  await expect(button(page, "Next")).toHaveCSS("opacity", "1");
});

test("filters combine with the search, and one that hides the match can be dropped", async ({
  gym,
}) => {
  const page = await atPicker(gym);

  await page.getByRole("radio", { name: "Legs" }).click();
  await button(page, "Equipment: any").click();
  await page.getByRole("radio", { name: "Kettlebell" }).click();
  await expect.poll(() => topResult(page)).toMatch(/kettlebell|goblet/i);

  await searchField(page).fill("pullups");
  await expect(shownText(page, "No exercises match")).toBeVisible();
  await button(page, /^Drop /)
    .first()
    .click();
  await expect(shownText(page, "No exercises match")).toBeHidden();

  await searchField(page).fill("qwzxv");
  await expect(shownText(page, "No exercises match")).toBeVisible();
  await expect(button(page, /^Drop /)).toHaveCount(0);
});

test("the tray keeps eight picks in order, and a ninth is told why not", async ({
  gym,
}) => {
  const page = await atPicker(gym);
  const picks = [
    "Bench press",
    "Barbell back squat",
    "Barbell deadlift",
    "Barbell overhead press",
    "Leg press",
    "Cable lat pulldown",
    "Pull-up",
    "Push-up",
  ];

  for (const name of picks) await pickExercise(page, name);
  await pickExercise(page, "Burpee");

  await expect(page.getByRole("alert")).toContainText("holds 8 exercises");
  await expect(button(page, /^Remove /)).toContainText(picks);
  await button(page, "Remove Push-up").click();
  await expect(shownText(page, "7 of 8")).toBeVisible();
});

test("the detail sheet says how to count an exercise and leads to its variations", async ({
  gym,
}) => {
  const page = await atPicker(gym);
  const sheet = page.getByRole("dialog");

  await button(page, "About Bench press").click();
  await expect(sheet).toContainText("Total weight, bar included.");
  await expect(sheet).toContainText("Bar touches the chest, then elbows lock.");
  await button(sheet, "Paused barbell bench press").click();
  await expect(heading(sheet, "Paused barbell bench press")).toBeVisible();
  await button(sheet, "Pick this exercise").click();

  await expect(button(page, "Remove Paused barbell bench press")).toBeVisible();
});

test("a pick that would score nothing offers First to finish", async ({
  gym,
}) => {
  const page = await atPicker(gym);

  await pickExercise(page, "Pull-up");
  await expect(page.getByText(/Pull-up scores nothing/)).toBeVisible();
  await button(page, "Switch to First to finish").click();

  await goToStep(page, "Targets");
  await expect(heading(page, "Set the targets")).toBeVisible();
});
