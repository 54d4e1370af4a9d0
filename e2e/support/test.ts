import { test as base } from "@playwright/test";
import type { Settings } from "./backend";
import { Gym } from "./Gym";

export { expect } from "@playwright/test";

/** Each test has a server of its own; `test.use({ settings })` sets its environment. */
export const test = base.extend<{ settings: Settings; gym: Gym }>({
  settings: [{}, { option: true }],
  gym: async ({ browser, settings }, provide) => {
    const gym = await Gym.open(browser, settings);
    await provide(gym);
    await gym.close();
  },
});
