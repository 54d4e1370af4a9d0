import {
  type Battle,
  type BattleState,
  stateAt,
} from "@workout-battle/core/rules";
import { useClockValue } from "./useClockValue";

/** The state by the clock, so that a battle starts and ends on time without a signal. */
export function useBattleState(battle: Battle): BattleState {
  const timeline = {
    state: battle.state,
    startAt: Date.parse(battle.startAt),
    endAt: Date.parse(battle.endAt),
  };
  return useClockValue((now) => stateAt(timeline, now));
}
