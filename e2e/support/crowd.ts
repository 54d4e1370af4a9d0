import type { Battle } from "@workout-battle/core/rules";
import type { Account } from "./Account";
import { endBattle } from "./endings";
import type { Gym } from "./Gym";

const EXERCISES = [
  "bench_press",
  "squat",
  "deadlift",
  "overhead_press",
  "barbell_row",
  "half_kneeling_single_arm_cable_lat_pulldown",
  "lat_pulldown",
  "leg_press",
];
const RIVALS = 19;

/**
 * The largest battle there can be, finished: 20 people and 8 exercises. Rival n lifts 100 + n kg
 * ten times at each, and the host is last, with 50. The server needs RATE_LIMITS=off.
 */
export async function finishCrowdedBattle(
  gym: Gym,
  host: Account,
): Promise<Battle> {
  await host.buyPremium();
  const rivals = await gym.registerRivals(RIVALS);
  const battle = await host.hostLiveBattle(rivals, {
    name: "Club night",
    exerciseIds: EXERCISES,
  });
  await Promise.all(
    [host, ...rivals].map(async (lifter, number) => {
      for (const exerciseId of EXERCISES) {
        await lifter.logSet(battle, number === 0 ? 50 : 100 + number, 10, {
          exerciseId,
        });
      }
    }),
  );
  await endBattle(gym, battle, rivals);
  return battle;
}
