import { type Battle, HOUR_MS } from "@workout-battle/core/rules";
import type { Account } from "./Account";
import type { Gym } from "./Gym";

/** The clock runs out, and each of `reporters` says that nothing waits on their phone. */
export async function endBattle(
  gym: Gym,
  { id }: Battle,
  reporters: readonly Account[] = [],
): Promise<void> {
  gym.backend.advance(HOUR_MS);
  for (const account of reporters)
    await account.call("POST", `/battles/${id}/synced`);
}
