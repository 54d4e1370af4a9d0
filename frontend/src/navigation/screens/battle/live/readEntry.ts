import { type Load } from "@workout-battle/core";
import {
  type Checked,
  type Lift,
  LIMITS,
  readWeight,
  readWholeNumber,
  showWeight,
  type Unit,
} from "@workout-battle/core/rules";

export type Field = "weight" | "reps";

/** What the user typed. A field left out is untouched, and holds the prefill. */
export type Typed = Partial<Record<Field, string>>;

export interface Entry {
  shown: Record<Field, string>;
  weight: Checked<{ weightKg: number }>;
  reps: Checked<{ value: number }>;
}

export function readEntry(
  typed: Typed,
  prefill: Partial<Lift>,
  unit: Unit,
  load: Load,
): Entry {
  const { weightKg } = prefill;
  const shown = {
    weight:
      typed.weight ??
      (weightKg === undefined ? "" : showWeight(weightKg, unit)),
    reps: typed.reps ?? String(prefill.reps ?? ""),
  };
  const reps = readWholeNumber(shown.reps, "Reps", LIMITS.reps);
  if (load === "none" || (load === "added" && shown.weight.trim() === ""))
    return { shown, weight: { ok: true, weightKg: 0 }, reps };
  // The field shows a rounded figure; reading it back would drift after a change of unit.
  if (typed.weight === undefined && weightKg !== undefined)
    return { shown, weight: { ok: true, weightKg }, reps };
  return { shown, weight: readWeight(shown.weight, unit), reps };
}
