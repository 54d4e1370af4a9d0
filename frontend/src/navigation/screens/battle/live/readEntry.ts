import { type Load } from "@workout-battle/core";
import {
  type Checked,
  LIMITS,
  readWeight,
  readWholeNumber,
  showWeight,
  type Unit,
} from "@workout-battle/core/rules";

export interface Lift {
  weightKg: number;
  reps: number;
}

/** What the user typed. A field left out is untouched, and stands for their last set. */
export interface Typed {
  weight?: string;
  reps?: string;
}

export function shownEntry(
  typed: Typed,
  lastSet: Lift | undefined,
  unit: Unit,
): Required<Typed> {
  return {
    weight: typed.weight ?? (lastSet ? showWeight(lastSet.weightKg, unit) : ""),
    reps: typed.reps ?? (lastSet ? String(lastSet.reps) : ""),
  };
}

export function readEntry(
  typed: Typed,
  lastSet: Lift | undefined,
  unit: Unit,
  load: Load,
): { weight: Checked<{ weightKg: number }>; reps: Checked<{ value: number }> } {
  const shown = shownEntry(typed, lastSet, unit);
  const reps = readWholeNumber(shown.reps, "Reps", LIMITS.reps);
  if (load === "none" || (load === "added" && shown.weight.trim() === ""))
    return { weight: { ok: true, weightKg: 0 }, reps };
  // The field shows a rounded figure; reading it back would drift after a change of unit.
  if (typed.weight === undefined && lastSet)
    return { weight: { ok: true, weightKg: lastSet.weightKg }, reps };
  return { weight: readWeight(shown.weight, unit), reps };
}
