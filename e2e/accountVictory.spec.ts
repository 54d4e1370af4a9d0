import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { HOUR_MS } from "@workout-battle/core/rules";
import type { Gym, Lifter } from "./support/Gym";
import { button, openBattle, shownText } from "./support/screens";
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

/** Ann beats Bo by 1300 to 500, and `viewer` has the Result open. */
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
  gym.backend.advance(HOUR_MS);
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
    expect.stringMatching(/^Max volume · \d+ \w{3} \d{4}$/),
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
