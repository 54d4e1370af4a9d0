import {
  type Lift,
  type Target,
  typableAtLeast,
  type Unit,
} from "@workout-battle/core/rules";

/** What one tap on Add set logs: the last set again, or in a race a set that meets the target. */
export function prefillOf(
  lastSet: Lift | undefined,
  target: Target | undefined,
  unit: Unit,
): Partial<Lift> {
  if (!target) return { weightKg: lastSet?.weightKg, reps: lastSet?.reps };
  const { minReps, minWeightKg } = target;
  const isTooLight = minWeightKg && (lastSet?.weightKg ?? 0) < minWeightKg;
  return {
    weightKg: isTooLight
      ? typableAtLeast(minWeightKg, unit)
      : lastSet?.weightKg,
    reps: minReps,
  };
}
