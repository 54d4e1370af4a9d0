import type { Load } from "../exercises/vocabulary";
import { type Mode } from "./kinds";

/** Only a Max volume battle made wholly of bodyweight work can be counted in reps. */
export function canCountInReps(mode: Mode, loads: readonly Load[]): boolean {
  return (
    mode === "max_volume" &&
    loads.every((load) => load === "added" || load === "none")
  );
}

/** Whether an exercise has a weight field in this battle. Without one, the weight must be 0. */
export function takesWeight(
  { repsOnly }: { repsOnly?: boolean },
  load: Load | undefined,
): boolean {
  return !repsOnly && load !== "none";
}
