import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  addSet,
  MODES,
  type Mode,
  rank,
  type ScoredSet,
  type ScoringRules,
  tallySets,
  UNITS,
} from "../../src/rules";
import { SEEDED, typedKg } from "../support";
import {
  type Lifter,
  refereeStandings,
  type Standing,
  type TypedSet,
} from "./oracle";

// Few distinct values, so that ties, equal times and finishes are common.
const typedSets: fc.Arbitrary<TypedSet> = fc.record({
  exerciseId: fc.constantFrom("bench", "squat"),
  hundredths: fc.oneof(
    { arbitrary: fc.constantFrom(0, 0, 5000, 10_000), weight: 6 },
    { arbitrary: fc.integer({ min: 0, max: 50_000 }), weight: 1 },
  ),
  unit: fc.constantFrom(...UNITS),
  reps: fc.integer({ min: 1, max: 4 }),
  loggedAt: fc.integer({ min: 1, max: 12 }),
});

const fields: fc.Arbitrary<Lifter[]> = fc.uniqueArray(
  fc.record({
    userId: fc.constantFrom("ann", "bo", "cy", "di", "ed"),
    joinedAt: fc.integer({ min: 0, max: 2 }),
    sets: fc.array(typedSets, { maxLength: 10 }),
  }),
  { minLength: 2, maxLength: 5, selector: ({ userId }) => userId },
);

function rulesOf(mode: Mode): fc.Arbitrary<ScoringRules> {
  if (mode !== "first_to_finish") return fc.constant({ mode, targets: {} });
  const upToThree = fc.integer({ min: 1, max: 3 });
  const target = fc.record({ sets: upToThree, minReps: upToThree });
  return fc
    .record({ bench: target, squat: target })
    .map((targets) => ({ mode, targets }));
}

function shuffled<Item>(items: Item[]): fc.Arbitrary<Item[]> {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

function withArrivalOrder(
  lifters: Lifter[],
): fc.Arbitrary<{ lifters: Lifter[]; arrived: Lifter[] }> {
  const mixed = lifters.map((lifter) =>
    shuffled(lifter.sets).map((sets) => ({ ...lifter, sets })),
  );
  return fc
    .tuple(...mixed)
    .chain(shuffled)
    .map((arrived) => ({ lifters, arrived }));
}

function scored({ hundredths, unit, ...set }: TypedSet): ScoredSet {
  return { ...set, weightKg: typedKg((hundredths / 100).toFixed(2), unit) };
}

function standings(rules: ScoringRules, lifters: Lifter[]): Standing[] {
  const contenders = lifters.map((lifter) => ({
    ...lifter,
    tally: tallySets(rules, lifter.sets.map(scored)),
  }));
  return rank(contenders).map(
    ({ userId, tally: { marks, byExercise, ...tally } }) => ({
      userId,
      ...tally,
    }),
  );
}

describe.each(MODES)("%s", (mode) => {
  test("in whatever order sets arrive, the standings are a referee's", () => {
    fc.assert(
      fc.property(
        rulesOf(mode),
        fields.chain(withArrivalOrder),
        (rules, { lifters, arrived }) => {
          expect(standings(rules, arrived)).toEqual(
            refereeStandings(rules, lifters),
          );
        },
      ),
      SEEDED,
    );
  });

  test("adding a set and then deleting it changes nothing", () => {
    const history = fc.array(typedSets.map(scored), { maxLength: 10 });
    fc.assert(
      fc.property(
        rulesOf(mode),
        history,
        typedSets.map(scored),
        fc.gen(),
        (rules, sets, extra, pick) => {
          const before = tallySets(rules, sets);
          const untouched = structuredClone(before);
          addSet(rules, before, extra);
          // A delete replays the survivors, in the order that the database gives them.
          const replayed = tallySets(rules, pick(shuffled<ScoredSet>, sets));
          expect(before).toEqual(untouched);
          expect(replayed).toEqual(untouched);
        },
      ),
      SEEDED,
    );
  });

  test("a further set never lowers a score or delays a finish", () => {
    const history = fc.array(typedSets.map(scored), { maxLength: 10 });
    fc.assert(
      fc.property(
        rulesOf(mode),
        history,
        typedSets.map(scored),
        (rules, sets, extra) => {
          const before = tallySets(rules, sets);
          const after = addSet(rules, before, extra);
          expect(after.points).toBeGreaterThanOrEqual(before.points);
          expect(after.finishedAt ?? Infinity).toBeLessThanOrEqual(
            before.finishedAt ?? Infinity,
          );
        },
      ),
      SEEDED,
    );
  });
});
