import { exercises } from "@workout-battle/core";
import {
  entryRuleOf,
  repRuleOf,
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

test("every rule for a whole weight says what is in it", () => {
  const saysWhatCounts =
    /included|not the|Use only one|on the stack|of the ball|plates held/;
  const silent = exercises.filter(
    (exercise) =>
      exercise.load === "total" && !saysWhatCounts.test(weightRuleOf(exercise)),
  );
  expect(silent.map(({ id }) => id)).toEqual([]);
});

test.each([
  ["leg_press", "Plates or stack only, not the sled."],
  ["sled_push", "Plates only, not the sled. 1 rep = 10 metres."],
  ["landmine_squat", "Plates only, not the bar."],
  [
    "smith_machine_squat",
    "Total weight, bar included as marked. An unmarked bar is 0.",
  ],
  [
    "barbell_bench_press_with_chains",
    "Total weight, bar included, but not the chains. Use the agreed chains.",
  ],
  ["log_clean_and_press", "Total weight, implement included."],
  [
    "iso_lateral_machine_high_row",
    "Plates on one side, not both, and not the machine's arm.",
  ],
  ["band_pull_apart", "No weight, only reps. Use the agreed band."],
  [
    "dumbbell_lunge",
    "Weight of one dumbbell, not both. Use a pair. Count reps per side. Both sides make one set.",
  ],
  ["from_a_newer_app", "Ask the host how to count the weight."],
])("%s is entered as: %s", (id, rule) => {
  expect(entryRuleOf(describeExercise(id))).toBe(rule);
});

test("a battle counted in reps asks for no added weight", () => {
  expect(entryRuleOf(describeExercise("pull_up"), true)).toBe(
    "No weight, only reps.",
  );
});

test("a hold's rule starts with its unit", () => {
  expect(repRuleOf(describeExercise("plank"))).toBe(
    "1 rep = 10 seconds. On forearms and toes, the body stays straight from head to heels.",
  );
});

test("one-sided exercises, and only they, count reps per side", () => {
  expect(
    exercises.filter((exercise) =>
      weightRuleOf(exercise).includes("per side. Both sides make one set."),
    ),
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
