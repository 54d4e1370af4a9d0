import type { Exercise } from "../exercises/schema";

export interface Lift {
  weightKg: number;
  reps: number;
}

/** A figure that is probably mistyped, and the best earlier one, if there is any. */
export interface Slip {
  field: "weight" | "reps";
  bestBefore: number | null;
}

type Kind = Pick<Exercise, "load" | "category" | "equipment">;

/** A stray digit makes a figure ten times larger; a warm-up's next step stays below this. */
const STRAY_DIGIT = 8;
/** Smaller jumps, such as 1.25 to 10 kg or 2 to 20 reps, are ordinary whatever their ratio. */
const LEAST_JUMP = { weightKg: 20, reps: 30 };
/** A long set with a light weight is a burn-out, unless it is also worth this many earlier ones. */
const VOLUME_JUMP = 4;
/** Someone who has confirmed a rare figure may go this far beyond it. */
const NEXT_STEP = 1.25;
const RARE_REPS = 100;
const RARE_VOLUME = { reps: 40, kg: 6000 };

/** What hardly anyone in a gym lifts, for a lifter with no sets to compare with. */
function rareWeightKg({ load, category, equipment }: Kind): number {
  if (load === "added") return 100;
  if (load === "each" && equipment === "dumbbell") return 100;
  if (["chest", "shoulders", "arms", "core"].includes(category)) return 250;
  return ["machine", "sled", "strongman"].includes(equipment) ? Infinity : 350;
}

function bestOf(
  lifts: readonly Lift[],
  measure: (lift: Lift) => number,
): number {
  return lifts.reduce((best, lift) => Math.max(best, measure(lift)), 0);
}

function hasStrayDigit(
  figure: number,
  best: number,
  leastJump: number,
): boolean {
  return best > 0 && figure >= STRAY_DIGIT * best && figure - best >= leastJump;
}

const volumeOf = ({ weightKg, reps }: Lift): number => weightKg * reps;

/** Whether to ask before saving a set, given the lifter's earlier sets of the exercise. */
export function likelySlip(
  exercise: Kind,
  lift: Lift,
  earlier: readonly Lift[],
): Slip | null {
  const bestKg = bestOf(earlier, ({ weightKg }) => weightKg);
  if (
    hasStrayDigit(lift.weightKg, bestKg, LEAST_JUMP.weightKg) ||
    lift.weightKg > Math.max(rareWeightKg(exercise), NEXT_STEP * bestKg)
  )
    return { field: "weight", bestBefore: bestKg || null };

  const bestReps = bestOf(earlier, ({ reps }) => reps);
  const isJump =
    hasStrayDigit(lift.reps, bestReps, LEAST_JUMP.reps) &&
    volumeOf(lift) >= VOLUME_JUMP * bestOf(earlier, volumeOf);
  const isRare =
    exercise.category !== "cardio" &&
    lift.reps > NEXT_STEP * bestReps &&
    (lift.reps > RARE_REPS ||
      (lift.reps > RARE_VOLUME.reps && volumeOf(lift) > RARE_VOLUME.kg));
  return isJump || isRare
    ? { field: "reps", bestBefore: bestReps || null }
    : null;
}
