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

const BENCH_STEPS = /How to do it1Lie .+2.+/;

async function atPicker(gym: Gym): Promise<Page> {
  const { page } = await gym.arrive("Ann");
  await openPicker(page, "Friday push");
  return page;
}

function topResult(page: Page): Promise<string | null> {
  return page.getByRole("checkbox").first().getAttribute("aria-label");
}

/** Sends the picker's list straight to its end, and gives the name on the last card then in view. */
function jumpToEnd(page: Page): Promise<string | null> {
  return page
    .getByRole("checkbox")
    .last()
    .evaluate(async (card) => {
      let list: Element = card;
      while (list.parentElement && getComputedStyle(list).overflowY !== "auto")
        list = list.parentElement;
      list.scrollTop = list.scrollHeight;
      await new Promise(requestAnimationFrame);
      const { top, bottom } = list.getBoundingClientRect();
      const inView = [...list.querySelectorAll('[role="checkbox"]')].filter(
        (drawn) => {
          const box = drawn.getBoundingClientRect();
          return box.top >= top && box.bottom <= bottom;
        },
      );
      return inView.at(-1)?.ariaLabel ?? null;
    });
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

test("each jump to the end of the list shows cards, and a new search starts at the top", async ({
  gym,
}) => {
  const page = await atPicker(gym);
  await expect(pickerCard(page, "Bench press")).toBeVisible();
  const reached = new Set<string | null>();
  await expect
    .poll(async () => reached.add(await jumpToEnd(page)).size, {
      intervals: [100],
    })
    .toBeGreaterThan(10);
  expect(reached).not.toContain(null);

  await searchField(page).fill("bench");
  await expect(pickerCard(page, "Bench press")).toBeInViewport();
});

test("after a pick the next search starts clean, and the results wait for it", async ({
  gym,
}) => {
  const page = await atPicker(gym);

  await pickExercise(page, "Burpee");
  await expect(pickerCard(page, "Burpee")).toBeChecked();
  await searchField(page).tap();
  await page.keyboard.type("ohp");

  await expect(searchField(page)).toHaveValue("ohp");
  await expect.poll(() => topResult(page)).toBe("Barbell overhead press");
});

test("a category offers its muscles, and says when it hides the best match", async ({
  gym,
}) => {
  const page = await atPicker(gym);
  await page.getByRole("radio", { name: "Legs" }).click();
  await page.getByRole("radio", { name: "Calves" }).click();
  await expect.poll(() => topResult(page)).toMatch(/calf/i);
  await expect(page.getByRole("checkbox").first()).toContainText("Calves");

  await page.getByRole("radio", { name: "Hamstrings" }).click();
  await searchField(page).fill("deadlift");
  await expect(
    shownText(page, "A filter hides Barbell deadlift."),
  ).toBeVisible();
  await button(page, "Drop the Legs filter").click();
  await expect.poll(() => topResult(page)).toBe("Barbell deadlift");
});

test("a short list shows and picks only its matches, and its picks are there on coming back", async ({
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

  await expect(button(page, /^Remove /)).toContainText(["Pallof", "Zercher"]);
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
  await goToStep(page, "Targets");
  await button(page, "Back").click();
  await expect(shownText(page, "8 of 8")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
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
  await expect(sheet).toContainText("the bar touches the chest with no bounce");
  await button(sheet, "Paused barbell bench press").click();
  await expect(heading(sheet, "Paused barbell bench press")).toBeVisible();
  await button(sheet, "Pick this exercise").click();

  await expect(button(page, "Remove Paused barbell bench press")).toBeVisible();
});

test("the sheet shows the steps, the muscles and your own best", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  const bo = await gym.register("Bo");
  const battle = await bo.hostLiveBattle([api]);
  await api.logSet(battle, 100, 5);
  await api.logSet(battle, 80, 10);
  await openPicker(page, "Friday push");
  const sheet = page.getByRole("dialog");

  await button(page, "About Bench press").click();

  await expect(sheet).toContainText(BENCH_STEPS);
  await expect(sheet.getByTestId("muscle-drawings").locator("svg")).toHaveCount(
    2,
  );
  await expect(shownText(sheet, "100 kg × 5")).toBeVisible();
  await expect(button(sheet, "Pick this exercise")).toBeInViewport();
});

test("a sheet opened without signal says what is missing, still picks, and fills in later", async ({
  gym,
}) => {
  gym.expectLostConnections();
  const { page } = await gym.arrive("Ann", { serviceWorkers: "block" });
  await openPicker(page, "Friday push");
  const sheet = page.getByRole("dialog");
  await page.context().setOffline(true);

  await button(page, "About Bench press").click();
  await expect(sheet).toContainText("need a signal");
  await expect(sheet).toContainText("Total weight, bar included.");
  await button(sheet, "Pick this exercise").click();
  await expect(shownText(page, "1 of 8")).toBeVisible();

  await page.context().setOffline(false);
  await button(page, "About Bench press").click();
  await expect(sheet).toContainText(BENCH_STEPS);
});

test("a pick that would score nothing offers First to finish", async ({
  gym,
}) => {
  const page = await atPicker(gym);

  await pickExercise(page, "Bench press");
  await pickExercise(page, "Pull-up");
  await expect(page.getByText(/Pull-up scores nothing/)).toBeVisible();
  await button(page, "Switch to First to finish").click();

  await goToStep(page, "Targets");
  await expect(heading(page, "Set the targets")).toBeVisible();
});
