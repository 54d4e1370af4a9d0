import { MINUTE_MS } from "@workout-battle/core/rules";
import { startDuel } from "./support/duel";
import {
  button,
  exerciseCard,
  expectScore,
  heading,
  openBattle,
  setRows,
  shownText,
  standings,
  typeSet,
} from "./support/screens";
import { expect, test } from "./support/test";

test("Check 4, volume scoring: 100 kg × 5 and 80 kg × 10 score 1300 on both phones", async ({
  gym,
}) => {
  const { ann, bo } = await startDuel(gym);

  await typeSet(ann.page, 100, 5);
  await typeSet(ann.page, 80, 10);

  await expectScore(ann.page, "Ann", "1300 kg");
  await expectScore(bo.page, "Ann", "1300 kg");
  await expect(shownText(ann.page, "Leading by 1300 kg")).toBeVisible();
  await expect(shownText(bo.page, "1300 kg behind Ann")).toBeVisible();

  await standings(bo.page).filter({ hasText: "Ann" }).click();
  const sheet = bo.page.getByRole("dialog");
  await expect(sheet).toContainText("100 kg × 5");
  await expect(sheet).toContainText("80 kg × 10");
});

test("Check 6, first to finish: a short set doesn't count, and the third full one wins", async ({
  gym,
}) => {
  const { ann, bo } = await startDuel(gym, {
    mode: "first_to_finish",
    targets: { bench_press: { sets: 3, minReps: 5 } },
  });

  await typeSet(bo.page, 60, 5);
  await typeSet(bo.page, 60, 4);
  await expect(setRows(bo.page).first()).toContainText("Didn't count");
  await typeSet(bo.page, 60, 6);
  await expectScore(ann.page, "Bo", "2 of 3 sets");
  await expect(shownText(bo.page, "1 set to go")).toBeVisible();

  await typeSet(bo.page, 60, 5);
  await expect(heading(bo.page, "Bo wins")).toBeVisible();
  await expect(heading(ann.page, "Bo wins")).toBeVisible();
  await expect(shownText(ann.page, "2nd of 2")).toBeVisible();
});

test("the clock ends a Heaviest lift battle, and the best lifts added up win", async ({
  gym,
}) => {
  const { ann, bo, battle } = await startDuel(gym, {
    mode: "heaviest_lift",
    exerciseIds: ["bench_press", "squat"],
  });
  await typeSet(exerciseCard(ann.page, "Bench press"), 100, 1);
  await typeSet(exerciseCard(ann.page, "Bench press"), 90, 8);
  await typeSet(exerciseCard(ann.page, "Barbell back squat"), 140, 1);
  await typeSet(exerciseCard(bo.page, "Barbell back squat"), 200, 10);
  await expectScore(bo.page, "Ann", "240 kg");
  await expectScore(ann.page, "Bo", "200 kg");

  gym.backend.advance(45 * MINUTE_MS);

  for (const { page } of [ann, bo]) {
    await expect(heading(page, "Ann wins")).toBeVisible();
    await expect(standings(page)).toHaveText([/Ann.*240 kg/, /Bo.*200 kg/]);
    // A phone reports in once its own clock is past the end, and a launch resets that clock.
    await page.reload();
  }
  await expect
    .poll(async () => (await ann.api.read(battle)).battle.final)
    .toBe(true);
  await expect(ann.page.getByText(/^Waiting for/)).toBeHidden();
});

test("the result explains a tie and names the phone that it waits for", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  const bo = await gym.register("Bo");
  const battle = await api.hostLiveBattle([bo]);
  await bo.logSet(battle, 50, 10);
  gym.backend.advance(MINUTE_MS);
  await api.logSet(battle, 100, 5);
  gym.backend.advance(45 * MINUTE_MS);

  await openBattle(page, battle);

  await expect(heading(page, "Bo wins")).toBeVisible();
  await expect(page.getByText("Bo got there first")).toBeVisible();
  await expect(page.getByText(/^Waiting for Bo's phone until/)).toBeVisible();
});

test("a finish that arrives late but was made first wins, and is not called a tie", async ({
  gym,
}) => {
  const { page, api } = await gym.arrive("Ann");
  const bo = await gym.register("Bo");
  const battle = await api.hostLiveBattle([bo], {
    mode: "first_to_finish",
    targets: { bench_press: { sets: 1, minReps: 5 } },
  });
  const loggedAt = new Date(gym.backend.now()).toISOString();
  gym.backend.advance(MINUTE_MS);
  await api.logSet(battle, 60, 5);
  await bo.logSet(battle, 60, 5, { loggedAt });

  await openBattle(page, battle);

  await expect(heading(page, "Bo wins")).toBeVisible();
  await expect(
    shownText(page, "Bo and Ann both finished. Bo got there first."),
  ).toBeVisible();
});

test("cancelling asks first, then ends the battle for everyone with no winner", async ({
  gym,
}) => {
  const { ann, bo, battle } = await startDuel(gym);
  await expect(button(bo.page, "Cancel battle")).toBeHidden();

  await button(ann.page, "Cancel battle").click();
  await button(ann.page, "Yes, cancel it").click();

  await expect(heading(ann.page, "Battle cancelled")).toBeVisible();
  await expect(heading(bo.page, "Battle cancelled")).toBeVisible();
  expect((await bo.api.read(battle)).battle.winnerId).toBeNull();
});

test("a battle carries on through a restart of the server", async ({ gym }) => {
  const { ann, bo } = await startDuel(gym);
  await typeSet(ann.page, 100, 5);
  await expectScore(bo.page, "Ann", "500 kg");

  gym.expectLostConnections();
  gym.expectError(/status of 503/);
  await gym.backend.restart();
  await typeSet(ann.page, 80, 10);

  await expectScore(bo.page, "Ann", "1300 kg");
});
