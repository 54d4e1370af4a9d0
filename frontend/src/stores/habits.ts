import { type Unit } from "@workout-battle/core/rules";
import { NO_HABITS } from "@/sync/habits";
import { currentAccount, followAccount } from "./client";

export const usePreferences = followAccount(
  ({ habits }) => habits.store,
  NO_HABITS,
);

/** Works without signal: the server is told when it can be. */
export function chooseUnit(unit: Unit): void {
  currentAccount()?.profile.chooseUnit(unit);
}

export function setExerciseUnit(exerciseId: string, unit: Unit): void {
  currentAccount()?.profile.chooseExerciseUnit(exerciseId, unit);
}

export function rememberPicks(exerciseIds: readonly string[]): void {
  currentAccount()?.habits.rememberPicks(exerciseIds);
}
