import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  addSet,
  rank,
  type ScoredSet,
  type ScoringRules,
  tallySets,
} from "../../src/rules";
import { SEEDED } from "../support";
import {
  type Lifter,
  refereeStandings,
  type Standing,
  type TypedSet,
} from "./oracle";
import { KINDS, versionsOf } from "./randomBattles";

function fieldsOf(typedSets: fc.Arbitrary<TypedSet>): fc.Arbitrary<Lifter[]> {
  return fc.uniqueArray(
    fc.record({
      userId: fc.constantFrom("ann", "bo", "cy", "di", "ed"),
      joinedAt: fc.integer({ min: 0, max: 2 }),
      sets: fc.array(typedSets, { maxLength: 10 }),
    }),
    { minLength: 2, maxLength: 5, selector: ({ userId }) => userId },
  );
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

/** The version of a set that survives its corrections. */
function scored(set: TypedSet): ScoredSet {
  return versionsOf(set).reduce((_, later) => later);
}

function standings(rules: ScoringRules, lifters: Lifter[]): Standing[] {
  const contenders = lifters.map((lifter) => ({
    ...lifter,
    tally: tallySets(rules, lifter.sets.map(scored)),
  }));
  return rank(contenders).map(({ userId, tally: { marks, ...tally } }) => ({
    userId,
    ...tally,
  }));
}

describe.each(KINDS)("$name", ({ rules: anyRules, typedSets }) => {
  test("in whatever order sets arrive, the standings are a referee's", () => {
    fc.assert(
      fc.property(
        anyRules,
        fieldsOf(typedSets).chain(withArrivalOrder),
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
        anyRules,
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
        anyRules,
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
