import { expect, test as base } from "@playwright/test";
import { Account } from "./support/Account";
import { type Backend, startBackend } from "./support/backend";
import { Link } from "./support/Link";
import { inFirefox, inWebKit, type Tab } from "./support/otherBrowsers";

const test = base.extend<{ backend: Backend; link: Link }>({
  backend: async ({ playwright: _playwright }, provide) => {
    const backend = await startBackend({});
    await provide(backend);
    await backend.close();
  },
  link: async ({ backend }, provide) => {
    const link = await Link.open(backend.url);
    await provide(link);
    await link.close();
  },
});

const field = (name: string): string =>
  `//input[starts-with(@aria-label, "${name}")]`;
const button = (name: string): string =>
  `//*[@role="button"][starts-with(@aria-label, "${name}") or contains(., "${name}")]`;

async function expectText(tab: Tab, text: string | RegExp): Promise<void> {
  await expect
    .poll(() => tab.evaluate("document.body.innerText"), { timeout: 60_000 })
    .toMatch(text);
}

for (const [name, inBrowser] of Object.entries({
  WebKit: inWebKit,
  Firefox: inFirefox,
})) {
  test(`${name} plays a battle from the invite to the result, with a start that has no signal`, async ({
    backend,
    link,
  }) => {
    test.slow();
    const bo = await Account.register(backend.url, "Bo");
    const lobby = await bo.createBattle({
      mode: "first_to_finish",
      targets: { bench_press: { sets: 1, minReps: 5 } },
    });

    await inBrowser(async (tab) => {
      await tab.open(`${link.url}/join/${lobby.code}`);
      await tab.type("//input", "Ann");
      await tab.click(`//input/following::*[@role="button"][1]`);
      await expectText(tab, "Share invite");

      await bo.call("POST", `/battles/${lobby.id}/start`);
      await expectText(tab, "Add set");
      await expect
        .poll(() => tab.evaluate("navigator.serviceWorker.controller !== null"))
        .toBe(true);

      link.set("cut", "everything");
      await tab.open(`${link.url}/app/battle/${lobby.id}`);
      await tab.type(field("Weight in"), "82.5");
      await tab.type(field("Reps"), "5");
      await tab.click(button("Add set"));
      await expectText(tab, /pending/i);

      link.set("up");
      await expectText(tab, "Share victory card");
      const { battle, leaderboard } = await bo.read(lobby);
      expect(leaderboard[0]).toMatchObject({
        displayName: "Ann",
        userId: battle.winnerId,
      });
    });
  });
}
