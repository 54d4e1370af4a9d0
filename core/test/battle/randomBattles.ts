import * as fc from "fast-check";
import { type ScoredSet, type ScoringRules, UNITS } from "../../src/rules";
import { typedKg } from "../support";
import { type TypedSet } from "./oracle";

/** Both take added weight, so they fit every kind of battle. */
export const EXERCISE_IDS = ["pull_up", "chin_up"] as const;

// Few distinct values, so that ties, equal times and finishes are common.
const anyWeight = fc.oneof(
  { arbitrary: fc.constantFrom(0, 0, 5000, 10_000), weight: 6 },
  { arbitrary: fc.integer({ min: 0, max: 50_000 }), weight: 1 },
);

function setsOf(hundredths: fc.Arbitrary<number>): fc.Arbitrary<TypedSet> {
  const reps = fc.integer({ min: 1, max: 4 });
  const correction = fc.record({ hundredths, reps, delay: fc.nat(4) });
  return fc.record({
    exerciseId: fc.constantFrom(...EXERCISE_IDS),
    hundredths,
    unit: fc.constantFrom(...UNITS),
    reps,
    loggedAt: fc.integer({ min: 1, max: 12 }),
    corrections: fc.oneof(
      fc.constant([]),
      fc.array(correction, { maxLength: 2 }),
    ),
  });
}

const upToThree = fc.integer({ min: 1, max: 3 });
const target = fc.record(
  { sets: upToThree, minReps: upToThree, minWeightKg: fc.constantFrom(40, 50) },
  { requiredKeys: ["sets", "minReps"], noNullPrototype: true },
);

interface Kind {
  name: string;
  rules: fc.Arbitrary<ScoringRules>;
  typedSets: fc.Arbitrary<TypedSet>;
}

export const KINDS: Kind[] = [
  {
    name: "Max volume",
    rules: fc.constant({ mode: "max_volume", targets: {} }),
    typedSets: setsOf(anyWeight),
  },
  {
    name: "Max volume in reps",
    rules: fc.constant({ mode: "max_volume", targets: {}, repsOnly: true }),
    typedSets: setsOf(fc.constant(0)),
  },
  {
    name: "Heaviest lift",
    rules: fc.constant({ mode: "heaviest_lift", targets: {} }),
    typedSets: setsOf(anyWeight),
  },
  {
    name: "First to finish",
    rules: fc
      .record({ pull_up: target, chin_up: target })
      .map((targets) => ({ mode: "first_to_finish", targets })),
    typedSets: setsOf(anyWeight),
  },
];

/** The set as first logged, then as each correction leaves it, read as the app reads what is typed. */
export function versionsOf(set: TypedSet): ScoredSet[] {
  let { loggedAt } = set;
  return [{ ...set, delay: 0 }, ...set.corrections].map(
    ({ hundredths, reps, delay }) => ({
      exerciseId: set.exerciseId,
      weightKg: typedKg((hundredths / 100).toFixed(2), set.unit),
      reps,
      loggedAt: (loggedAt += delay),
    }),
  );
}
