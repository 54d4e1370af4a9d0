import { join } from "node:path";
import { chromium, type Page } from "@playwright/test";
import {
  type Battle,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from "@workout-battle/core/rules";
import type { Account } from "./support/Account";
import { launchOptions } from "./support/chromium";
import { Gym } from "./support/Gym";
import {
  button,
  heading,
  openBattle,
  openPicker,
  pickExercise,
  searchField,
  setRows,
  shownText,
} from "./support/screens";

const FOLDER = join(import.meta.dirname, "../docs/screenshots");
const EVENING = Date.parse("2027-03-08T18:00:00Z");
/** Long enough for slides and scrolls to come to rest. */
const SETTLE_MS = 700;

async function shoot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
}

/** Everyone does one set of the same reps a round, with a minute between lifters. */
async function playRounds(
  gym: Gym,
  battle: Battle,
  lifters: [Account, weightsKg: number[]][],
  repsByRound: number[],
): Promise<void> {
  for (const [round, reps] of repsByRound.entries()) {
    for (const [lifter, weightsKg] of lifters) {
      gym.backend.advance(MINUTE_MS);
      await lifter.logSet(battle, weightsKg[round] ?? 0, reps);
    }
  }
}

async function shootAll(gym: Gym): Promise<void> {
  gym.backend.advance(EVENING - gym.backend.now());
  const { page, api: ann } = await gym.arrive("Ann", { deviceScaleFactor: 2 });
  const [marcus, priya] = await Promise.all([
    gym.register("Marcus"),
    gym.register("Priya"),
  ]);

  await openPicker(page, "Friday push day");
  await pickExercise(page, "Bench press");
  await pickExercise(page, "Barbell back squat");
  await searchField(page).fill("db incline");
  await searchField(page).blur();
  await shoot(page, "picker");

  const deadlifts = await priya.hostLiveBattle([ann, marcus], {
    name: "Deadlift showdown",
    mode: "heaviest_lift",
    exerciseIds: ["deadlift"],
  });
  await playRounds(
    gym,
    deadlifts,
    [
      [priya, [120, 135]],
      [marcus, [130, 140]],
      [ann, [125, 142.5]],
    ],
    [3, 1],
  );
  gym.backend.advance(HOUR_MS);
  for (const lifter of [ann, marcus, priya]) {
    await lifter.call("POST", `/battles/${deadlifts.id}/synced`);
  }
  await openBattle(page, deadlifts);
  await heading(page, "Ann wins").waitFor();
  await shoot(page, "result");

  gym.backend.advance(EVENING + 4 * DAY_MS - gym.backend.now());
  const pushDay = await ann.createBattle({
    name: "Friday push day",
    exerciseIds: ["bench_press", "incline_dumbbell_bench_press"],
  });
  for (const rival of [marcus, priya]) await rival.join(pushDay);
  await openBattle(page, pushDay);
  await shoot(page, "lobby");

  await ann.call("POST", `/battles/${pushDay.id}/start`);
  await playRounds(
    gym,
    pushDay,
    [
      [marcus, [70, 75, 80]],
      [ann, [65, 72.5, 75]],
      [priya, [55, 60, 62.5]],
    ],
    [10, 8, 6],
  );
  await openBattle(page, pushDay);
  await setRows(page).first().waitFor();
  await shoot(page, "live");

  const pullUps = await marcus.createBattle({
    name: "Weekend pull-up race",
    mode: "first_to_finish",
    startAt: new Date(EVENING + 4 * DAY_MS + 16 * HOUR_MS).toISOString(),
    exerciseIds: ["pull_up"],
    targets: { pull_up: { sets: 10, minReps: 8 } },
  });
  await ann.join(pullUps);
  await button(page, "Back").click();
  await shownText(page, pullUps.name).waitFor();
  await shoot(page, "battles");
}

const browser = await chromium.launch(launchOptions());
const gym = await Gym.open(browser, { PUBLIC_URL: "https://battle.example" });
try {
  await shootAll(gym);
  console.log(`The screenshots are in ${FOLDER}.`);
} finally {
  await gym.close().finally(() => browser.close());
}
