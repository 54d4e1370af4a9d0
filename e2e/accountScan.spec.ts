import { copyFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { launchOptions } from "./support/chromium";
import { button, openBattle, shownText } from "./support/screens";
import { expect, test } from "./support/test";

/** What the fake camera sees. One JPEG is a whole MJPEG film, read each time the camera opens. */
const CAMERA_FILE = join(tmpdir(), `workout-battle-${process.pid}.mjpeg`);
const WIFI_QR = join(import.meta.dirname, "fixtures/wifiQr.jpg");
const WITH_CAMERA = { permissions: ["camera"] };

const { args = [], ...chromium } = launchOptions();
test.use({
  launchOptions: {
    ...chromium,
    args: [
      ...args,
      "--deny-permission-prompts",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
    ],
  },
});
test.beforeEach(() => copyFile(WIFI_QR, CAMERA_FILE));
test.afterEach(() => rm(CAMERA_FILE, { force: true }));

async function tapScan(page: Page): Promise<void> {
  await button(page, "Join").click();
  await button(page, "Scan QR").click();
}

test("Check 3, join by QR: with the camera denied, an explanation and the code field appear", async ({
  gym,
}) => {
  const battle = await (await gym.register("Ann")).createBattle();
  const { page } = await gym.arrive("Bo", { permissions: [] });
  await tapScan(page);

  await expect(shownText(page, "Camera access is off")).toBeVisible();
  await button(page, "Open settings").click();
  await expect(
    shownText(page, /site's settings and allow Camera/),
  ).toBeVisible();

  await page.getByRole("textbox", { name: "Invite code" }).fill(battle.code);
  await button(page, "Join battle").click();
  await expect(page.getByTestId("battle-code")).toHaveText(battle.code);
});

test("scanning the Lobby's QR joins its battle, once", async ({ gym }) => {
  const [ann, bo] = await Promise.all([
    gym.arrive("Ann"),
    gym.arrive("Bo", WITH_CAMERA),
  ]);
  const battle = await ann.api.createBattle();
  await openBattle(ann.page, battle);
  await ann.page
    .getByRole("img", { name: /^QR code/ })
    .scrollIntoViewIfNeeded();
  await writeFile(CAMERA_FILE, await ann.page.screenshot({ type: "jpeg" }));

  const joins: unknown[] = [];
  bo.page.on("request", (request) => {
    if (request.url().endsWith("/battles/join"))
      joins.push(request.postDataJSON());
  });
  await tapScan(bo.page);

  await expect(bo.page.getByTestId("battle-code")).toHaveText(battle.code);
  await expect(shownText(ann.page, "Bo")).toBeVisible();
  await expect(bo.page.locator("video")).toHaveCount(0);
  expect(joins).toEqual([{ code: battle.code }]);
});

test("another kind of QR code gets a message, and the camera stays open", async ({
  gym,
}) => {
  const { page } = await gym.arrive("Bo", WITH_CAMERA);
  await tapScan(page);

  await expect(
    shownText(page, "That QR code isn't a battle invite."),
  ).toBeVisible();
  await expect(page.locator("video")).toBeVisible();
  await button(page, "Close").click();
  await expect(page.locator("video")).toHaveCount(0);
});
