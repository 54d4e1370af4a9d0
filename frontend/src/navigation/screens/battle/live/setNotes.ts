import {
  type Battle,
  countingSets,
  meetsTarget,
  type Target,
  typableAtLeast,
  type Unit,
} from "@workout-battle/core/rules";
import { count } from "@/format/plural";
import { showLoad } from "@/format/score";
import { amountOf } from "@/format/sets";
import { type OwnSet, willCount } from "@/state";

export interface SetNotes {
  /** In Heaviest lift, the one set that scores. */
  bestId?: string;
  /** In First to finish, why each set that adds nothing doesn't count. */
  misses?: ReadonlyMap<string, string>;
}

function missOf(set: OwnSet, target: Target, unit: Unit): string {
  if (meetsTarget(set, target)) return "target already met";
  const { minReps, minWeightKg = 0 } = target;
  return set.reps < minReps
    ? `under ${amountOf(set.exerciseId, minReps) ?? count(minReps, "rep")}`
    : `under ${showLoad(typableAtLeast(minWeightKg, unit), unit)}`;
}

export function notesOn(
  battle: Battle,
  sets: readonly OwnSet[],
  unit: Unit,
): SetNotes {
  if (battle.mode === "max_volume") return {};
  const surviving = sets.filter(willCount);
  const counting = countingSets(battle, surviving);
  if (battle.mode === "heaviest_lift") return { bestId: counting[0]?.id };
  const misses = new Map<string, string>();
  for (const set of surviving) {
    const target = battle.targets[set.exerciseId];
    if (target && !counting.includes(set))
      misses.set(set.id, `Didn't count: ${missOf(set, target, unit)}`);
  }
  return { misses };
}
