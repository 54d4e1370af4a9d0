import { exercises } from "@workout-battle/core";
import {
  weightRuleOf,
  zeroScoreWarning,
} from "@/components/exercises/counting";
import { describeExercise } from "@/components/exercises/describeExercise";

test("only exercises done with a bar are told to include it", () => {
  const equipment = exercises
    .filter((exercise) => weightRuleOf(exercise).includes("bar included"))
    .map((exercise) => exercise.equipment);
  expect(new Set(equipment)).toEqual(
    new Set(["barbell", "ez bar", "trap bar", "smith machine"]),
  );
});

test("one-sided exercises, and only they, count reps per side", () => {
  expect(
    exercises.filter((exercise) => weightRuleOf(exercise).includes("per side")),
  ).toEqual(exercises.filter(({ perSide }) => perSide));
});

test("weighted lifts and First to finish bring no warning", () => {
  expect(
    zeroScoreWarning([describeExercise("bench_press")], "heaviest_lift"),
  ).toBeNull();
  expect(
    zeroScoreWarning([describeExercise("pull_up")], "first_to_finish"),
  ).toBeNull();
});
