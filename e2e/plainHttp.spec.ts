import type { Page } from "@playwright/test";
import { launchOptions } from "./support/chromium";
import type { Gym, Lifter } from "./support/Gym";
import { button, openBattle, shownText } from "./support/screens";
import { expect, test } from "./support/test";

/** A name for the test's own server that the browser does not trust, like an address on the local network. */
const INSECURE_HOST = "gym.test";

test.use({
  launchOptions: {
    ...launchOptions(),
    args: [
      `--host-resolver-rules=MAP ${INSECURE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
    ],
  },
});

async function arriveOverHttp(gym: Gym): Promise<Lifter> {
  const baseURL = `http://${INSECURE_HOST}:${new URL(gym.backend.url).port}`;
  gym.allowOrigin(baseURL);
  const ann = await gym.arrive("Ann", { baseURL });
  expect(await ann.page.evaluate(() => isSecureContext)).toBe(false);
  return ann;
}

/** What a paste into another tab gives. */
async function pasted(page: Page): Promise<string> {
  const chat = await page.context().newPage();
  await chat.setContent("<textarea></textarea>");
  await chat.getByRole("textbox").press("ControlOrMeta+V");
  return chat.getByRole("textbox").inputValue();
}

test("Share invite copies the invite in the lobby", async ({ gym }) => {
  const { page, api } = await arriveOverHttp(gym);
  const battle = await api.createBattle();
  await openBattle(page, battle);

  await button(page, "Share invite").click();

  await expect(shownText(page, "Invite copied")).toBeVisible();
  expect(await pasted(page)).toContain(`/join/${battle.code}`);
});

test("Share invite copies the invite from Live's sheet", async ({ gym }) => {
  const { page, api } = await arriveOverHttp(gym);
  const battle = await api.hostLiveBattle();
  await openBattle(page, battle);

  await button(page, "Invite").click();
  await button(page, "Share invite").click();

  await expect(
    shownText(page.getByRole("dialog"), "Invite copied"),
  ).toBeVisible();
  expect(await pasted(page)).toContain(`/join/${battle.code}`);
});

test("a browser that refuses to copy says so, and shows the link", async ({
  gym,
}) => {
  const { page, api } = await arriveOverHttp(gym);
  const battle = await api.createBattle();
  await openBattle(page, battle);
  await page.evaluate(() => {
    document.execCommand = () => false;
  });

  await button(page, "Share invite").click();

  await expect(page.getByRole("alert")).toContainText("Couldn't share");
  await expect(page.getByText(`/join/${battle.code}`)).toBeVisible();
  await expect(shownText(page, "Invite copied")).toBeHidden();
});
