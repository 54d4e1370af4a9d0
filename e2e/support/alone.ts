import type { Battle, NewBattle } from "@workout-battle/core/rules";
import type { Gym, Lifter } from "./Gym";
import { openBattle } from "./screens";

/** Ann alone in a live battle that already holds her `sets`. */
export async function trainAlone(
  gym: Gym,
  sets: [weightKg: number, reps: number][] = [],
  plan: Partial<NewBattle> = {},
): Promise<Lifter & { battle: Battle }> {
  const { page, api } = await gym.arrive("Ann");
  const battle = await api.hostLiveBattle([], plan);
  for (const [weightKg, reps] of sets) await api.logSet(battle, weightKg, reps);
  await openBattle(page, battle);
  return { page, api, battle };
}
