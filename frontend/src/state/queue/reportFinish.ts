import { type BattleSummary, summaryFor } from "@workout-battle/core/rules";
import { isRefusal } from "@/api/errors";
import { type Account } from "@/state/account";
import { askAbout } from "@/state/battles/fetch";
import {
  awaitsThisDevice,
  setReported,
  trimBattles,
} from "@/state/battles/store";
import { countUnsent } from "./entries";

/** Time for a set tapped at the last moment, in any tab, to reach the device's storage. */
export const LAST_TAP_GRACE_MS = 1000;

/** Gives the time until it is worth another look. */
async function reportFinish(
  account: Account,
  { id, state, endAt }: BattleSummary,
): Promise<number> {
  const { api, clock, queue } = account;
  // Until our own clock is past the end, a tap still makes a set that counts.
  const dueInMs = Date.parse(endAt) + LAST_TAP_GRACE_MS - clock.now();
  if (dueInMs > 0) return dueInMs;
  await queue.reload();
  if (
    countUnsent(account.state.entries, id) > 0 ||
    [...account.undecided].some(({ battleId }) => battleId === id)
  )
    return Infinity;
  try {
    if (state !== "finished") {
      // Only the device's clock says that it ended, and the answer checks that clock too.
      await askAbout(account, id, () => api.battles.get(id));
      return LAST_TAP_GRACE_MS;
    }
    await askAbout(account, id, () => api.battles.reportSynced(id));
    setReported(account, id, true);
    await trimBattles(account);
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
  return Infinity;
}

/** Tells the server of each ended battle that has nothing more coming from this device. Gives the time until the next one ends. */
export async function reportFinishes(account: Account): Promise<number> {
  let waitMs = Infinity;
  for (const held of Object.values(account.state.battles)) {
    const row = summaryFor(held, account.userId);
    if (row && !held.removal && awaitsThisDevice(account, row))
      waitMs = Math.min(waitMs, await reportFinish(account, row));
  }
  return waitMs;
}
