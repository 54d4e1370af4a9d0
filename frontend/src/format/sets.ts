// Apart from score.ts, because these need the exercise library and the first screen must not.
import {
  type Battle,
  getExercise,
  realAmount,
  type ScoredSet,
  type Unit,
} from "@workout-battle/core";
import { count } from "./plural";
import { showLoad, showLoadAsTyped } from "./score";

type ShownSet = Pick<ScoredSet, "exerciseId" | "weightKg" | "reps">;

/** "60 s" for 6 reps of Plank; null where a rep is a plain rep. */
export function amountOf(exerciseId: string, reps: number): string | null {
  const exercise = getExercise(exerciseId);
  return exercise ? realAmount(exercise, reps) : null;
}

/** What a total of reps comes to in a battle counted in reps, where all its exercises have the same rep. */
export function totalAmountOf(
  battle: Pick<Battle, "exerciseIds" | "repsOnly">,
  reps: number,
): string | null {
  if (!battle.repsOnly || reps === 0) return null;
  const [first = null, ...others] = battle.exerciseIds.map((id) =>
    amountOf(id, reps),
  );
  return others.every((amount) => amount === first) ? first : null;
}

/** A total of reps, or a gap between two: "8 reps", or "6 reps · 60 s". */
export function showTotalReps(
  battle: Pick<Battle, "exerciseIds" | "repsOnly">,
  reps: number,
): string {
  return [count(reps, "rep"), totalAmountOf(battle, reps)]
    .filter(Boolean)
    .join(" · ");
}

function withAmount(words: string, exerciseId: string, reps: number): string {
  const amount = amountOf(exerciseId, reps);
  return amount ? `${words} · ${amount}` : words;
}

/** "8 reps", or "6 reps · 60 s". */
export function showReps(exerciseId: string, reps: number): string {
  return withAmount(count(reps, "rep"), exerciseId, reps);
}

function setInWords(
  { exerciseId, weightKg, reps }: ShownSet,
  load: string,
): string {
  return weightKg === 0
    ? showReps(exerciseId, reps)
    : withAmount(`${load} × ${reps}`, exerciseId, reps);
}

/** "100 kg × 5", "8 reps", or "20 kg × 6 · 60 s". */
export function showSet(set: ShownSet, unit: Unit): string {
  return setInWords(set, showLoad(set.weightKg, unit));
}

/** Also in the unit that it was typed in: "198.42 lb (90 kg) × 5". */
export function showRivalSet(set: ShownSet, unit: Unit): string {
  return setInWords(set, showLoadAsTyped(set.weightKg, unit));
}
