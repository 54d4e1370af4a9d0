import stepsById from "./steps.json";

const steps = new Map<string, readonly string[]>(Object.entries(stepsById));

/**
 * How to do an exercise: the set-up, then the movement. Empty for an id from a
 * newer library. The text is large, so import this module only when it is shown.
 */
export function stepsOf(exerciseId: string): readonly string[] {
  return steps.get(exerciseId) ?? [];
}
