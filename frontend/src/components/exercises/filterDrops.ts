import {
  type Exercise,
  type ExerciseFilter,
  findExercises,
} from "@workout-battle/core";
import { labelOf } from "./labels";

export interface FilterDrop {
  label: string;
  /** What is left of the filter. */
  filter: ExerciseFilter;
}

/** The least to drop from a filter that brings back `wanted`, or else any match. */
export function smallestDrop(
  query: string,
  { category, muscle, equipment }: ExerciseFilter,
  wanted: Exercise | undefined,
): FilterDrop | undefined {
  const dropOf = (
    dropped: string | undefined,
    filter: ExerciseFilter,
  ): FilterDrop[] =>
    dropped ? [{ label: `Drop the ${labelOf(dropped)} filter`, filter }] : [];
  return [
    ...dropOf(muscle, { category, equipment }),
    ...dropOf(equipment, { category, muscle }),
    // A muscle is a part of its category, and goes with it.
    ...dropOf(category, { equipment }),
    ...(category && equipment
      ? [{ label: "Drop both filters", filter: {} }]
      : []),
  ].find(({ filter }) => {
    const matches = findExercises(query, filter);
    return wanted ? matches.includes(wanted) : matches.length > 0;
  });
}
