import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  countingSets,
  exerciseScores,
  neighboursOf,
  type Outlook,
  rank,
  repsToPass,
  rivalOn,
  type ScoredSet,
  scoreOf,
  type ScoringRules,
  showWeight,
  tallySets,
  type Unit,
  UNITS,
  weightToBeat,
} from "../../src/rules";
import { at, SEEDED, set, typedKg } from "../support";

const VOLUME: ScoringRules = { mode: "max_volume", targets: {} };
const REPS_ONLY: ScoringRules = { ...VOLUME, repsOnly: true };
const HEAVIEST: ScoringRules = { mode: "heaviest_lift", targets: {} };

/** Each person's saved sets, in joining order. The advice is for Ann. */
type Field = Record<string, ScoredSet[]>;

function leaderboardOf(
  rules: ScoringRules,
  field: Field,
): Outlook["leaderboard"] {
  const contenders = Object.entries(field).map(([userId, sets], index) => ({
    userId,
    joinedAt: at("17:50") + index,
    tally: tallySets(rules, sets),
  }));
  return rank(contenders).map(({ userId, joinedAt, tally }) => ({
    userId,
    displayName: userId,
    joinedAt: new Date(joinedAt).toISOString(),
    score: scoreOf(rules.mode, tally.points),
    reps: tally.reps,
    byExercise: exerciseScores(rules.mode, tally),
  }));
}

function outlookOf(
  rules: ScoringRules,
  field: Field,
  unsent: ScoredSet[] = [],
): Outlook {
  return {
    rules,
    leaderboard: leaderboardOf(rules, field),
    userId: "Ann",
    tally: tallySets(rules, [...field.Ann!, ...unsent]),
  };
}

/** The server's order once Ann's further sets have arrived. */
function orderAfter(
  rules: ScoringRules,
  field: Field,
  more: ScoredSet[],
): string[] {
  return leaderboardOf(rules, { ...field, Ann: [...field.Ann!, ...more] }).map(
    ({ userId }) => userId,
  );
}

function next(weightKg: number, reps: number): ScoredSet {
  return { exerciseId: "bench", weightKg, reps, loggedAt: at("18:40") };
}

function repsFor(outlook: Outlook, weightKg: number): number | null {
  const { ahead } = neighboursOf(outlook);
  return repsToPass(outlook, ahead!, { exerciseId: "bench", weightKg });
}

describe("Max volume", () => {
  const field = {
    Ann: [set("100x5")],
    Bo: [set("100x8")],
    Cy: [set("100x20")],
  };

  test("drawing level with the person ahead is not enough", () => {
    expect(repsFor(outlookOf(VOLUME, field), 100)).toBe(4);
    expect(repsFor(outlookOf(VOLUME, field), 80)).toBe(4);
  });

  test("unsent sets move the lifter on to the next person", () => {
    const outlook = outlookOf(VOLUME, field, [set("100x10", "18:30")]);
    expect(rivalOn(outlook, "bench")?.userId).toBe("Cy");
    expect(repsFor(outlook, 100)).toBe(6);
  });

  test("no number of unweighted reps passes a score", () => {
    expect(repsFor(outlookOf(VOLUME, field), 0)).toBeNull();
  });

  test("a week's score is still exact", () => {
    const week = Array.from({ length: 1500 }, () => set("225lbx12"));
    const outlook = outlookOf(VOLUME, { Ann: week.slice(1), Bo: week });
    expect(repsFor(outlook, typedKg("225", "lb"))).toBe(13);
  });
});

describe("Heaviest lift", () => {
  const total = (squat: string, bench: string): ScoredSet[] => [
    set(squat, "18:05", "squat"),
    set(bench),
  ];
  const adviceFor = (field: Field, unit: Unit = "kg"): string | null => {
    const advice = weightToBeat(outlookOf(HEAVIEST, field), "bench", unit);
    return (
      advice &&
      `over ${showWeight(advice.overKg, unit)} for ${advice.rival.userId}'s ${advice.takes}`
    );
  };

  test("the weight makes up the gap in the total", () => {
    const field = { Ann: total("170x1", "100x1"), Bo: total("180x1", "105x1") };
    expect(adviceFor(field)).toBe("over 115 for Bo's battle");
    expect(adviceFor(field, "lb")).toBe("over 253.53 for Bo's battle");
  });

  test("while the total is out of reach, the lift's own lead is the aim", () => {
    const field = { Ann: [], Bo: total("180x1", "105x1"), Cy: [set("120x1")] };
    expect(adviceFor(field)).toBe("over 120 for Cy's lift");
    expect(adviceFor({ ...field, Ann: [set("125x1")] })).toBeNull();
  });

  test("the leader is told only of a lift that a rival holds", () => {
    const Bo = total("150x1", "105x1");
    expect(adviceFor({ Ann: total("200x1", "100x1"), Bo })).toBe(
      "over 105 for Bo's lift",
    );
    expect(adviceFor({ Ann: total("200x1", "110x1"), Bo })).toBeNull();
  });

  test("no weight beyond the limit is advised", () => {
    expect(adviceFor({ Ann: [], Bo: [set("500x1")] })).toBeNull();
  });
});

describe("logging the advice", () => {
  // Few and round weights, in both units, so that ties are common.
  const weights = fc
    .tuple(
      fc.constantFrom("20", "45", "60", "82.5", "135"),
      fc.constantFrom(...UNITS),
    )
    .map(([text, unit]) => typedKg(text, unit));
  const setsOf = (
    weightKg: fc.Arbitrary<number>,
    from: string,
  ): fc.Arbitrary<ScoredSet[]> =>
    fc.array(
      fc.record({
        exerciseId: fc.constantFrom("bench", "squat"),
        weightKg,
        reps: fc.integer({ min: 1, max: 6 }),
        loggedAt: fc.nat(600).map((seconds) => at(from) + 1000 * seconds),
      }),
      { maxLength: 3 },
    );
  const battles = (
    weightKg: fc.Arbitrary<number>,
  ): fc.Arbitrary<[Field, ScoredSet[]]> => {
    const saved = setsOf(weightKg, "18:00");
    return fc.tuple(
      fc.record({ Bo: saved, Ann: saved, Cy: saved }),
      setsOf(weightKg, "18:20"),
    );
  };

  test.each([
    ["weights", VOLUME, weights],
    [
      "bodyweight among weights",
      VOLUME,
      fc.oneof(fc.constant(0), fc.constant(0), weights),
    ],
    ["reps only", REPS_ONLY, fc.constant(0)],
  ])(
    "passes the person ahead, and one rep less does not: %s",
    (_, rules, weightKg) => {
      fc.assert(
        fc.property(battles(weightKg), weightKg, ([field, unsent], inField) => {
          const outlook = outlookOf(rules, field, unsent);
          const { ahead } = neighboursOf(outlook);
          const before = orderAfter(rules, field, unsent);
          expect(ahead?.userId).toBe(before[before.indexOf("Ann") - 1]);
          if (!ahead) return;

          const passes = (reps: number): boolean => {
            const order = orderAfter(rules, field, [
              ...unsent,
              next(inField, reps),
            ]);
            return order.indexOf("Ann") < order.indexOf(ahead.userId);
          };
          const reps = repsFor(outlook, inField);
          expect(passes(reps ?? 200)).toBe(reps !== null);
          if (reps !== null && reps > 1) expect(passes(reps - 1)).toBe(false);
        }),
        SEEDED,
      );
    },
  );

  test("takes the lead with a hundredth more than the weight named, and not with that weight", () => {
    fc.assert(
      fc.property(
        battles(weights),
        fc.constantFrom(...UNITS),
        ([field, unsent], unit) => {
          const advice = weightToBeat(
            outlookOf(HEAVIEST, field, unsent),
            "bench",
            unit,
          );
          fc.pre(advice !== null);
          const named = Number(showWeight(advice.overKg, unit));
          const takes = (figure: number): boolean => {
            const lift = next(typedKg(figure.toFixed(2), unit), 1);
            if (advice.takes === "battle")
              return (
                orderAfter(HEAVIEST, field, [...unsent, lift])[0] === "Ann"
              );
            return [...field.Bo!, ...field.Cy!].every(
              (theirs) =>
                theirs.exerciseId !== "bench" ||
                theirs.weightKg < lift.weightKg,
            );
          };
          expect(takes(named + 0.01)).toBe(true);
          if (named > 0) expect(takes(named)).toBe(false);
        },
      ),
      SEEDED,
    );
  });
});

describe("the sets that count", () => {
  test("in Heaviest lift, the first at the best weight", () => {
    const sets = [
      set("90x8", "18:01"),
      set("100x1", "18:02"),
      set("100x3", "18:03"),
    ];
    expect(countingSets(HEAVIEST, sets)).toEqual([sets[1]]);
  });

  test("in a race, the first to meet the target, where a correction counts from when it was made", () => {
    const race: ScoringRules = {
      mode: "first_to_finish",
      targets: { bench: { sets: 2, minReps: 10, minWeightKg: 40 } },
    };
    const sets = [
      set("40x10", "18:30"),
      set("39.99x10", "18:02"),
      set("90lbx10", "18:03"),
      set("40x9", "18:04"),
      set("40x10", "18:05"),
    ];
    expect(countingSets(race, sets)).toEqual([sets[2], sets[4]]);
  });
});
