import { expect, test } from "vitest";
import { getExercise, likelySlip } from "../../src";
import { set } from "../support";

/** The field that the last of these sets is asked about. */
function askedAbout(exerciseId: string, written: string): string | undefined {
  const sets = written.split(" ").map((one) => set(one));
  return likelySlip(getExercise(exerciseId)!, sets.at(-1)!, sets.slice(0, -1))
    ?.field;
}

test.each([
  ["bench_press", "37.5x5 375x5", "weight"],
  ["bench_press", "40x5 400x5", "weight"],
  ["leg_press", "40x5 400x5", "weight"],
  ["bench_press", "400x1", "weight"],
  ["bench_press", "100x5 400x5", "weight"],
  ["dumbbell_lateral_raise", "7.5x12 75x12", "weight"],
  ["dumbbell_bench_press", "225x8", "weight"],
  ["pull_up", "0x8 200x8", "weight"],
  ["bench_press", "90x8 90x88", "reps"],
  ["bench_press", "40x18 40x180", "reps"],
  ["bench_press", "100x3 100x33", "reps"],
  ["bench_press", "40x180", "reps"],
  ["bench_press", "90x88", "reps"],
  ["bench_press", "20x20 90x8 90x88", "reps"],
  ["pull_up", "0x8 0x88", "reps"],
])("%s: %s asks about the %s", (exerciseId, sets, field) => {
  expect(askedAbout(exerciseId, sets)).toBe(field);
});

test.each([
  ["bench_press", "20x10 60x5"],
  ["bench_press", "45lbx10 135lbx5"],
  ["bench_press", "20x10 100x5"],
  ["bench_press", "60x5 140x1"],
  ["bench_press", "100x1 60x15"],
  ["bench_press", "100x3 20x50"],
  ["bench_press", "180x1 20x10 180x1"],
  ["pull_up", "0x8 20x5"],
  ["pull_up", "1.25x8 10x5"],
  ["push_up", "0x20 0x60"],
  ["deadlift", "20x10 140x5"],
  ["deadlift", "260x1"],
  ["leg_press", "400x10"],
  ["kettlebell_swing", "24x100"],
  ["jump_rope", "0x200"],
])("%s: %s is ordinary training", (exerciseId, sets) => {
  expect(askedAbout(exerciseId, sets)).toBeUndefined();
});

test.each(["37.5x5 375x5 375x5", "400x1 410x1", "40x18 40x180 40x180"])(
  "%s has been asked about once already",
  (sets) => expect(askedAbout("bench_press", sets)).toBeUndefined(),
);

test("the question knows the best earlier figure, if there is one", () => {
  const bench = getExercise("bench_press")!;
  const earlier = [set("40x12"), set("30x18")];
  expect(likelySlip(bench, set("400x5"), earlier)?.bestBefore).toBe(40);
  expect(likelySlip(bench, set("40x180"), earlier)?.bestBefore).toBe(18);
  expect(likelySlip(bench, set("400x5"), [])?.bestBefore).toBeNull();
});
