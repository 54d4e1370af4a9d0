import { exercises } from "../../src/exercises/library";
import type { Exercise } from "../../src/exercises/schema";

/** The ids of the records that break a rule, so that a failure names them. */
export function offenders(
  breaksRule: (exercise: Exercise) => boolean,
): string[] {
  return exercises.filter(breaksRule).map(({ id }) => id);
}
