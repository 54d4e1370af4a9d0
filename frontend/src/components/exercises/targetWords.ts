import {
  type Exercise,
  realAmount,
  type Target,
  typableAtLeast,
  type Unit,
} from "@workout-battle/core";
import { count } from "@/format/plural";
import { showLoad, showOtherUnit } from "@/format/score";

/** Rounded up, so that lifting what it says counts: 40 kg is "88.19 lb (40 kg)". */
function showMinimum(weightKg: number, unit: Unit): string {
  const asTyped = showOtherUnit(weightKg, unit);
  const shown = showLoad(typableAtLeast(weightKg, unit), unit);
  return asTyped ? `${shown} (${asTyped})` : shown;
}

/** "3 sets of 60 s", or "3 sets of at least 10 reps with 40 kg or more". */
export function showTargetOf(
  exercise: Exercise,
  { sets, minReps, minWeightKg }: Target,
  unit: Unit,
): string {
  const amount =
    realAmount(exercise, minReps) ?? `at least ${count(minReps, "rep")}`;
  const words = `${count(sets, "set")} of ${amount}${exercise.perSide ? " per side" : ""}`;
  if (!minWeightKg) return words;
  const weight = `${showMinimum(minWeightKg, unit)} or more`;
  if (exercise.load === "each") return `${words}, with ${weight} each`;
  return `${words}, with ${weight}${exercise.load === "added" ? " added" : ""}`;
}
