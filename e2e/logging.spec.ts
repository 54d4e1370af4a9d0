import { trainAlone } from "./support/alone";
import { drag, swipeLeft } from "./support/finger";
import {
  button,
  expectScore,
  openBattle,
  repsField,
  setRows,
  shownText,
  standings,
  typeSet,
  weightField,
} from "./support/screens";
import { expect, test } from "./support/test";

test("Check 5, swipe to delete: undo keeps 1300, and waiting drops the score to 500", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym, [
    [100, 5],
    [80, 10],
  ]);
  const lighterSet = setRows(page).filter({ hasText: "80 kg" });

  await swipeLeft(lighterSet);
  await button(page, "Undo").click();
  // A later set waits behind any delete, so its arrival shows that none was sent.
  await typeSet(page, 0, 1);
  await expect
    .poll(() => api.storedSets(battle))
    .toEqual(["100x5", "80x10", "0x1"]);
  await expectScore(page, "Ann", "1300 kg");

  await swipeLeft(lighterSet);
  await expect(shownText(page, "Deleted 80 kg × 10")).toBeVisible();
  await expectScore(page, "Ann", "500 kg");
  await expect(lighterSet).toBeHidden();
  expect(await api.storedSets(battle)).toEqual(["100x5", "0x1"]);
});

test("scrolling over a set never deletes it, and a delete outlives a reload", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym, [
    [100, 5],
    [80, 10],
  ]);

  await drag(setRows(page).last(), { x: -90, y: -200 });
  await button(page, "Delete 80 kg × 10").press("Enter");
  await expect(button(page, "Undo")).toBeVisible();
  await page.reload();

  await expectScore(page, "Ann", "500 kg");
  expect(await api.storedSets(battle)).toEqual(["100x5"]);
});

test("Check 7, invalid input: 0 reps and 600 kg are blocked with an inline error", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym);
  const error = page.getByRole("alert");

  await typeSet(page, 100, 0);
  await expect(error).toHaveText("Reps must be a whole number from 1 to 200.");
  await typeSet(page, 600, 5);
  await expect(error).toHaveText("Weight must be from 0 to 500 kg.");
  await expect(setRows(page)).toHaveCount(0);

  await typeSet(page, "82,5", 4);
  await expect(error).toBeHidden();
  await expect.poll(() => api.storedSets(battle)).toEqual(["82.5x4"]);
});

test("the limit's error follows the unit", async ({ gym }) => {
  const { page } = await trainAlone(gym, [[100, 5]]);
  const error = page.getByRole("alert");

  await typeSet(page, 600, 5);
  await button(page, "kg, switch to lb").click();
  await expect(error).toBeHidden();

  await typeSet(page, 1200, 5);
  await expect(error).toHaveText("Weight must be from 0 to 1102.31 lb.");
});

test("one tap repeats the last set exactly, also after a change of unit", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym, [[100, 5]]);
  await expect(weightField(page)).toHaveValue("100");

  await button(page, "kg, switch to lb").click();
  await expect(weightField(page)).toHaveValue("220.46");
  await button(page, "Add set").tap();

  await expectScore(page, "Ann", "1000 kg");
  expect(await api.storedSets(battle)).toEqual(["100x5", "100x5"]);
  await page.reload();
  await expect(weightField(page)).toHaveValue("220.46");
});

test("a new set folds the oldest in view, which a tap brings back", async ({
  gym,
}) => {
  const { page } = await trainAlone(gym, [
    [60, 1],
    [60, 2],
    [60, 3],
  ]);

  await typeSet(page, 60, 4);
  await expect(setRows(page)).toHaveText([/× 4/, /× 3/, /× 2/]);

  await button(page, "1 earlier set").click();
  await expect(setRows(page)).toHaveText([/× 4/, /× 3/, /× 2/, /× 1/]);
  await button(page, "Show fewer").click();
  await expect(setRows(page)).toHaveCount(3);
});

test("the first set asks for the unit, and a likely slip asks once", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym);

  await page.getByRole("radio", { name: "lb" }).click();
  await typeSet(page, 225, 1);
  await expectScore(page, "Ann", "225 lb");
  await expect(shownText(page, "kg or lb?")).toBeHidden();

  await typeSet(page, 1100, 1);
  await button(page, "Change the weight").click();
  await typeSet(page, 100, 1);
  await expect
    .poll(() => api.storedSets(battle))
    .toEqual(["102.05828325x1", "45.359237x1"]);
});

test("among 20 the leaderboard stays compact, and rivals' sets leave half-typed text alone", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  await api.buyPremium();
  const rivals = await gym.registerRivals(19);
  const battle = await api.hostLiveBattle(rivals);
  await openBattle(page, battle);
  await weightField(page).focus();
  await page.keyboard.type("82.");

  for (const [index, rival] of rivals.entries()) {
    await rival.logSet(battle, 50 + index, 10);
  }

  await expect(standings(page)).toHaveText([
    /^1Rival 19/,
    /^2Rival 18/,
    /^3Rival 17/,
    /^20Ann/,
  ]);
  await page.keyboard.type("5");
  await expect(weightField(page)).toHaveValue("82.5");
  await expect(repsField(page)).toBeInViewport();
  await button(page, "Show all 20").click();
  await expect(standings(page)).toHaveCount(20);
});

test("the smallest phone opens a battle of 20 with the leader, the user and Add set in view", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann", {
    viewport: { width: 320, height: 568 },
  });
  await api.buyPremium();
  const rivals = await gym.registerRivals(19);
  const battle = await api.hostLiveBattle(rivals);
  await api.logSet(battle, 40, 5);
  for (const rival of rivals) await rival.logSet(battle, 100, 5);
  await openBattle(page, battle);

  await expect(standings(page)).toHaveText([/^1Rival 1/, /^20Ann/]);
  await expect(button(page, "Add set")).toBeInViewport({ ratio: 1 });
});

test("on a small phone, Live opens with Add set in view above the strip and the unit question", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann", {
    viewport: { width: 320, height: 568 },
  });
  const battle = await api.hostLiveBattle(await gym.registerRivals(3), {
    exerciseIds: [
      "dumbbell_bulgarian_split_squat",
      "bench_press",
      "squat",
      "deadlift",
      "plank",
    ],
  });
  await page.goto(`/app/battle/${battle.id}`);

  await expect(button(page, "Add set").first()).toBeInViewport({ ratio: 1 });
});

for (const [reducedMotion, slides] of [
  ["no-preference", 2],
  ["reduce", 0],
] as const) {
  test(`an overtake slides ${slides} rows when reduced motion is "${reducedMotion}"`, async ({
    gym,
  }) => {
    const { page, api } = await gym.arrive("Ann", { reducedMotion });
    const bo = await gym.register("Bo");
    const battle = await api.hostLiveBattle([bo]);
    await openBattle(page, battle);
    await expect(standings(page)).toHaveText([/^–Ann/, /^–Bo/]);
    // Stops the page's animations at their start, so that they can be counted.
    const device = await page.context().newCDPSession(page);
    await device.send("Animation.setPlaybackRate", { playbackRate: 0 });
    const running = () =>
      page
        .getByRole("list", { name: "Leaderboard" })
        .evaluate((list) => list.getAnimations({ subtree: true }).length);

    await bo.logSet(battle, 50, 10);
    await expect(standings(page)).toHaveText([/^1Bo/, /^2Ann/]);
    expect(await running()).toBe(slides);

    // Passing back in mid-slide replaces the slides.
    await api.logSet(battle, 60, 10);
    await expect(standings(page)).toHaveText([/^1Ann/, /^2Bo/]);
    expect(await running()).toBe(slides);
  });
}
