import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { startDuel } from "./support/duel";
import { endBattle } from "./support/endings";
import type { Gym, Lifter } from "./support/Gym";
import {
  button,
  expectScore,
  heading,
  openBattle,
  shownText,
} from "./support/screens";
import { expect, test } from "./support/test";

const LONGEST_NAME = "W".repeat(40);

interface SharedCard {
  type: string;
  size: number[];
  /** The card's lines, as they stood when its picture was taken. */
  lines: string[];
  overflows: boolean;
  goldPixels: number;
  whitePixels: number;
}

/** Ann beats Bo by 1300 to 500 for good, and `viewer` has the Result open. */
async function openResult(
  gym: Gym,
  viewer: "Ann" | "Bo",
  name: string,
): Promise<Lifter> {
  const lifter = await gym.arrive(viewer);
  const rival = await gym.register(viewer === "Ann" ? "Bo" : "Ann");
  const [ann, bo] =
    viewer === "Ann" ? [lifter.api, rival] : [rival, lifter.api];
  const battle = await ann.hostLiveBattle([bo], { name });
  await ann.logSet(battle, 130, 10);
  await bo.logSet(battle, 100, 5);
  await endBattle(gym, battle, [ann, bo]);
  await openBattle(lifter.page, battle);
  return lifter;
}

/** Taps share with a stand-in for the system's sheet, and describes what it was handed. */
async function shareCard(page: Page): Promise<SharedCard> {
  const sheet = await page.evaluateHandle(() => ({
    shown: new Promise<{ file?: File; lines: string[]; overflows: boolean }>(
      (resolve) => {
        navigator.canShare = () => true;
        navigator.share = (data) => {
          const card = document.querySelector<HTMLElement>(
            "[data-testid=victory-card]",
          );
          resolve({
            file: data?.files?.[0],
            lines: card?.innerText.split("\n") ?? [],
            overflows:
              !card ||
              card.scrollHeight > card.offsetHeight ||
              card.scrollWidth > card.offsetWidth,
          });
          return Promise.resolve();
        };
      },
    ),
  }));
  await button(page, "Share victory card").click();
  return sheet.evaluate(async ({ shown }) => {
    const { file, ...card } = await shown;
    if (!file) throw new Error("The share sheet was given no file.");
    const image = await createImageBitmap(file);
    const canvas = new OffscreenCanvas(image.width, image.height).getContext(
      "2d",
    );
    if (!canvas) throw new Error("The browser has no canvas.");
    canvas.drawImage(image, 0, 0);
    const pixels = new Uint32Array(
      canvas.getImageData(0, 0, image.width, image.height).data.buffer,
    );
    return {
      ...card,
      type: file.type,
      size: [image.width, image.height],
      goldPixels: pixels.filter((abgr) => abgr === 0xff00d7ff).length,
      whitePixels: pixels.filter((abgr) => abgr === 0xffffffff).length,
    };
  });
}

test("Check 10, victory card: the share sheet opens with an image of the rank and score", async ({
  gym,
}) => {
  const { page } = await openResult(gym, "Ann", "Friday bench");
  const card = await shareCard(page);

  expect(card).toMatchObject({ type: "image/png", size: [1080, 1920] });
  expect(card.lines).toEqual([
    "WINNER",
    "Friday bench",
    expect.stringMatching(/^Max volume · \d+ \w+ \d{4}$/),
    "1st",
    "OF 2",
    "Ann",
    "1300 kg",
    "Workout Battle",
  ]);
  // The rank is drawn in gold, and the score in white.
  expect(card.goldPixels).toBeGreaterThan(20_000);
  expect(card.whitePixels).toBeGreaterThan(10_000);
});

test("the runner-up's card claims no win, and the longest name fits", async ({
  gym,
}) => {
  const { page } = await openResult(gym, "Bo", LONGEST_NAME);
  const card = await shareCard(page);

  expect(card.lines).toEqual(
    expect.arrayContaining([LONGEST_NAME, "2nd", "500 kg"]),
  );
  expect(card.lines).not.toContain("WINNER");
  expect(card).toMatchObject({ overflows: false, size: [1080, 1920] });
});

test("a browser that can't share files downloads the card", async ({ gym }) => {
  const { page } = await openResult(gym, "Ann", "Friday bench");
  await page.evaluate(() => {
    navigator.canShare = () => false;
  });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Share victory card").click(),
  ]);

  expect(download.suggestedFilename()).toBe("victory-card.png");
  expect((await readFile(await download.path())).toString("ascii", 1, 4)).toBe(
    "PNG",
  );
  await expect(shownText(page, "Victory card downloaded")).toBeVisible();
});

test("no card says Winner until the result is final", async ({ gym }) => {
  const { page, api } = await gym.arrive("Ann");
  const bo = await gym.register("Bo");
  const battle = await api.hostLiveBattle([bo]);
  await api.logSet(battle, 130, 10);
  await endBattle(gym, battle);
  await openBattle(page, battle);

  const provisional = await shareCard(page);
  expect(provisional.lines).toEqual(
    expect.arrayContaining(["PROVISIONAL RESULT", "1st"]),
  );
  expect(provisional.lines).not.toContain("WINNER");

  await endBattle(gym, battle, [bo]);
  await expect(shownText(page, /^Waiting for/)).toBeHidden();
  await expect
    .poll(async () => (await shareCard(page)).lines)
    .toContain("WINNER");
});

test("after a rename, your row and a new card have the new name", async ({
  gym,
}) => {
  const { page } = await openResult(gym, "Ann", "Friday bench");
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("textbox", { name: "Display name" }).fill("Annika");
  await button(page, "Save name").click();
  await heading(page, "Annika").waitFor();
  await page.getByRole("tab", { name: "Battles" }).click();
  await shownText(page, "Annika won").click();

  await expect(heading(page, "Annika wins")).toBeVisible();
  await expectScore(page, "Annika", "1300 kg");
  expect((await shareCard(page)).lines).toContain("Annika");
});

test("a race's card gives the finishing time, and a bodyweight battle's the reps", async ({
  gym,
}) => {
  const { ann, battle: race } = await startDuel(gym, {
    mode: "first_to_finish",
    targets: { bench_press: { sets: 1, minReps: 5 } },
  });
  await ann.api.logSet(race, 60, 5);
  expect((await shareCard(ann.page)).lines).toContainEqual(
    expect.stringMatching(/^\d+:\d\d$/),
  );

  const planks = await ann.api.hostLiveBattle([], {
    repsOnly: true,
    exerciseIds: ["plank"],
  });
  await ann.api.logSet(planks, 0, 9);
  await endBattle(gym, planks);
  await openBattle(ann.page, planks);
  expect((await shareCard(ann.page)).lines).toEqual(
    expect.arrayContaining(["9 reps", "90 s"]),
  );
});

test("Arabic is drawn a word at a time, so that its letters join", async ({
  gym,
}) => {
  const { page } = await openResult(gym, "Ann", "تحدي الجمعة");
  const drawn = await page.evaluateHandle(() => {
    const pieces: string[] = [];
    const { fillText } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
      pieces.push(text.trim());
      fillText.call(this, text, x, y);
    };
    return pieces;
  });
  await shareCard(page);

  expect(await drawn.jsonValue()).toEqual(
    expect.arrayContaining(["تحدي", "الجمعة"]),
  );
});
