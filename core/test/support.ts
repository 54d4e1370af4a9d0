import { readWeight, type ScoredSet, type Unit } from "../src/rules";

/** The same cases on every run, so that a failure can be repeated. */
export const SEEDED = { seed: 2027, numRuns: 1000 };

/** A time of day on the day of the tests' battle, such as "18:05" or "18:44:59". */
export function at(time: string): number {
  return Date.parse(`2027-03-01T${time}Z`);
}

export function typedKg(text: string, unit: Unit = "kg"): number {
  const read = readWeight(text, unit);
  if (!read.ok) throw new Error(`"${text}" ${unit}: ${read.message}`);
  return read.weightKg;
}

/** A set as lifters write it: "100x5" is 100 kg for 5 reps, "225lbx5" is in pounds. */
export function set(
  written: string,
  time = "18:10",
  exerciseId = "bench",
): ScoredSet {
  const [weight = "", reps] = written.split("x");
  const unit = weight.endsWith("lb") ? "lb" : "kg";
  return {
    exerciseId,
    weightKg: typedKg(weight.replace("lb", ""), unit),
    reps: Number(reps),
    loggedAt: at(time),
  };
}
