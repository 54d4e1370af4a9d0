import type { Battle, NewBattle } from "@workout-battle/core/rules";
import type { Gym, Lifter } from "./Gym";
import { openBattle } from "./screens";

export interface Duel {
  ann: Lifter;
  bo: Lifter;
  battle: Battle;
}

/** Ann hosts Bo, and both have the live battle open. */
export async function startDuel(
  gym: Gym,
  plan: Partial<NewBattle> = {},
): Promise<Duel> {
  const [ann, bo] = await Promise.all([gym.arrive("Ann"), gym.arrive("Bo")]);
  const battle = await ann.api.hostLiveBattle([bo.api], plan);
  await Promise.all([ann, bo].map(({ page }) => openBattle(page, battle)));
  return { ann, bo, battle };
}
