import { describe, expect, test } from "vitest";
import {
  type Contender,
  EMPTY_TALLY,
  rank,
  type ScoredSet,
  scoreOf,
  type ScoringRules,
  tallySets,
  winnerOf,
} from "../../src/rules";
import { at, set } from "../support";

const VOLUME: ScoringRules = { mode: "max_volume", targets: {} };
const HEAVIEST: ScoringRules = { mode: "heaviest_lift", targets: {} };
const RACE: ScoringRules = {
  mode: "first_to_finish",
  targets: { bench: { sets: 3, minReps: 5 }, squat: { sets: 2, minReps: 8 } },
};

type Field = Record<string, ScoredSet[]>;

function score(rules: ScoringRules, sets: ScoredSet[]): number {
  return scoreOf(rules.mode, tallySets(rules, sets).points);
}

/** People join in the order in which they are written. */
function ranked(rules: ScoringRules, field: Field): Contender[] {
  return rank(
    Object.entries(field).map(([userId, sets], joinedAt) => ({
      userId,
      joinedAt,
      tally: tallySets(rules, sets),
    })),
  );
}

function order(rules: ScoringRules, field: Field): string[] {
  return ranked(rules, field).map(({ userId }) => userId);
}

describe("Max volume", () => {
  test("adds weight times reps over every set", () => {
    expect(score(VOLUME, [set("13.75x4")])).toBe(55);
    expect(score(VOLUME, [set("100x5"), set("100x5")])).toBe(1000);
    expect(score(VOLUME, [set("100x5"), set("80x10", "18:20", "squat")])).toBe(
      1300,
    );
  });

  test("equal work in pounds ties exactly", () => {
    const points = (...sets: string[]): bigint =>
      tallySets(
        VOLUME,
        sets.map((written) => set(written)),
      ).points;
    expect(points("135lbx10")).toBe(points("225lbx6"));
    expect(points("225lbx5", "225lbx5", "225lbx5")).toBe(points("225lbx15"));
  });

  test("stays exact at the largest score that the limits allow", () => {
    const sets = Array.from({ length: 2000 }, () => set("1102.31lbx200"));
    expect(tallySets(VOLUME, sets).points).toBe(
      110_231n * 45_359_237n * 200n * 2000n,
    );
  });

  test("a tie goes to whoever reached the score first", () => {
    const bo = [set("50x10", "18:10")];
    expect(order(VOLUME, { bo, ann: [set("100x5", "18:05")] })).toEqual([
      "ann",
      "bo",
    ]);
    expect(order(VOLUME, { ann: [set("100x5", "18:15")], bo })).toEqual([
      "bo",
      "ann",
    ]);
  });

  test("a later set that adds nothing does not lose the tie", () => {
    const ann = [set("100x5", "18:05"), set("0x10", "18:30")];
    expect(order(VOLUME, { bo: [set("50x10", "18:10")], ann })).toEqual([
      "ann",
      "bo",
    ]);
  });
});

describe("Heaviest lift", () => {
  test("adds the best weight of each exercise, whatever the reps", () => {
    const others = [set("90x8"), set("140x1", "18:20", "squat")];
    expect(score(HEAVIEST, [set("100x1"), ...others])).toBe(240);
    expect(score(HEAVIEST, others)).toBe(230);
  });

  test("repeating a best lift does not lose the tie", () => {
    const ann = [set("100x1", "18:30"), set("100x1", "18:05")];
    expect(order(HEAVIEST, { bo: [set("100x5", "18:10")], ann })).toEqual([
      "ann",
      "bo",
    ]);
  });
});

describe("First to finish", () => {
  const oneShort = (): ScoredSet[] => [
    ...[5, 4, 5, 6, 5].map((reps, index) => set(`60x${reps}`, `18:0${index}`)),
    set("80x8", "18:10", "squat"),
  ];
  const finishing = (time: string): ScoredSet[] => [
    ...oneShort(),
    set("80x8", time, "squat"),
  ];

  test("counts neither short sets nor sets beyond a target", () => {
    expect(score(RACE, oneShort())).toBe(4);
    expect(tallySets(RACE, oneShort()).finishedAt).toBeNull();
  });

  test("finishes when the completing set was logged, and later sets don't move that", () => {
    const sets = [...finishing("18:20"), set("80x8", "18:25", "squat")];
    expect(score(RACE, sets)).toBe(5);
    expect(tallySets(RACE, sets).finishedAt).toBe(at("18:20"));
  });

  test("finishers rank by their time, ahead of everyone else", () => {
    const field = {
      cy: oneShort(),
      ann: finishing("18:20"),
      bo: finishing("18:18"),
    };
    expect(order(RACE, field)).toEqual(["bo", "ann", "cy"]);
  });
});

describe("ranking", () => {
  test.each([VOLUME, HEAVIEST])(
    "in $mode, people on 0 rank by reps, below any score",
    (rules) => {
      const field = {
        host: [],
        bo: [set("0x20", "18:01")],
        ann: [set("0x150")],
      };
      expect(order(rules, field)).toEqual(["ann", "bo", "host"]);
      expect(winnerOf("finished", ranked(rules, field))).toBe("ann");
      expect(order(rules, { ...field, cy: [set("0.01x1")] })[0]).toBe("cy");
    },
  );

  test("a dead heat goes to the earlier joiner, then to the lower id", () => {
    expect(order(VOLUME, { bo: [set("100x5")], ann: [set("100x5")] })).toEqual([
      "bo",
      "ann",
    ]);
    const twins = ["bo", "ann"].map((userId) => ({
      userId,
      joinedAt: 0,
      tally: EMPTY_TALLY,
    }));
    expect(rank(twins).map(({ userId }) => userId)).toEqual(["ann", "bo"]);
  });

  test("nobody wins a battle without sets", () => {
    expect(
      winnerOf("finished", ranked(VOLUME, { ann: [], bo: [] })),
    ).toBeNull();
  });

  test.each(["lobby", "live", "cancelled"] as const)(
    "a %s battle names no winner",
    (state) => {
      expect(
        winnerOf(state, ranked(VOLUME, { ann: [set("100x5")] })),
      ).toBeNull();
    },
  );
});
