import { type Unit } from "@workout-battle/core/rules";
import { usePreferences, useUser } from "@/state";

/** The user's unit, unless they have switched this exercise's field. */
export function useExerciseUnit(exerciseId: string): Unit {
  const { unit } = useUser();
  return (
    usePreferences(({ exerciseUnits }) => exerciseUnits[exerciseId]) ?? unit
  );
}
