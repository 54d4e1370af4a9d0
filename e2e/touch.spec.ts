import { trainAlone } from "./support/alone";
import { drag, fingerOver, swipeLeft } from "./support/finger";
import {
  button,
  exerciseCard,
  repsField,
  setRows,
  shownText,
  typeSet,
} from "./support/screens";
import { expect, test } from "./support/test";

const LONG_PRESS_MS = 1200;
const LONG_PLAN = { exerciseIds: ["bench_press", "deadlift", "pull_up"] };

test("Add set looks pressed as the finger lands, and a long press adds one set", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym, [[100, 5]]);
  const addSet = button(page, "Add set");
  const finger = await fingerOver(addSet);

  await finger.land();
  expect(await addSet.evaluate((node) => getComputedStyle(node).opacity)).toBe(
    "0.7",
  );
  await page.waitForTimeout(LONG_PRESS_MS);
  await expect(setRows(page)).toHaveCount(1);
  await finger.lift();

  await expect(addSet).toHaveCSS("opacity", "1");
  await typeSet(page, 0, 1);
  await expect
    .poll(() => api.storedSets(battle))
    .toEqual(["100x5", "100x5", "0x1"]);
});

test("a finger that slides off Add set, or scrolls from it, adds nothing", async ({
  gym,
}) => {
  const { page, api, battle } = await trainAlone(gym, [[100, 5]], LONG_PLAN);
  const card = exerciseCard(page, "Bench press");

  await drag(button(card, "Add set"), { x: -180, y: 0 });
  await drag(button(card, "Add set"), { x: 0, y: -120 });

  await typeSet(card, 0, 1);
  await expect.poll(() => api.storedSets(battle)).toEqual(["100x5", "0x1"]);
});

test("a tap on Add set that is refused leaves the focus in the field", async ({
  gym,
}) => {
  const { page } = await trainAlone(gym, [[100, 5]]);

  await repsField(page).fill("0");
  await button(page, "Add set").tap();

  await expect(page.getByRole("alert")).toHaveText(/^Reps must be/);
  await expect(repsField(page)).toBeFocused();
});

test("a swipe, short or whole, by finger or by mouse, never opens the set for editing", async ({
  gym,
}) => {
  const { page } = await trainAlone(gym, [
    [100, 5],
    [80, 10],
  ]);

  await drag(setRows(page).first(), { x: -24, y: 0 });
  await swipeLeft(setRows(page).last());
  await expect(button(page, "Undo")).toHaveCount(1);

  const { x, y, width } = (await setRows(page).first().boundingBox())!;
  await page.mouse.move(x + width - 60, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(shownText(page, "Deleted 80 kg × 10")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
