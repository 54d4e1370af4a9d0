import {
  type Equipment,
  type Exercise,
  getExercise,
  type Mode,
} from "@workout-battle/core";

const BARS: readonly Equipment[] = [
  "barbell",
  "ez bar",
  "trap bar",
  "smith machine",
];

const ONE_OF_A_PAIR: Partial<Record<Equipment, string>> = {
  dumbbell: "dumbbell",
  kettlebell: "kettlebell",
  cable: "stack",
};

function loadRuleOf({ load, equipment }: Exercise): string {
  switch (load) {
    case "total":
      return BARS.includes(equipment)
        ? "Total weight, bar included."
        : "Total weight.";
    case "each":
      return `Weight of one ${ONE_OF_A_PAIR[equipment] ?? "side"}, not both.`;
    case "added":
      return "Added weight only. Leave blank for bodyweight.";
    case "none":
      return "No weight, only reps.";
  }
}

/** What to type for a set, so that rivals count alike. */
export function weightRuleOf(exercise: Exercise): string {
  if (!getExercise(exercise.id)) return "Ask the host how to count the weight.";
  return (
    loadRuleOf(exercise) + (exercise.perSide ? " Count reps per side." : "")
  );
}

/** The weight's rule, and the unit of a hold or of cardio, where a rep is no plain rep. */
export function entryRuleOf(exercise: Exercise): string {
  const rule = weightRuleOf(exercise);
  return exercise.repRule.startsWith("1 rep =")
    ? `${rule} ${exercise.repRule}`
    : rule;
}

/** Says which picks are worth nothing in a mode that scores weight, or null if all score. */
export function zeroScoreWarning(
  picks: readonly Exercise[],
  mode: Mode,
): string | null {
  if (mode === "first_to_finish") return null;
  const sentences = (
    [
      ["none", "in this mode"],
      ["added", "without added weight"],
    ] as const
  ).flatMap(([load, condition]) => {
    const [first, ...others] = picks.filter((pick) => pick.load === load);
    if (!first) return [];
    const subject =
      others.length === 0
        ? `${first.name} scores`
        : `${first.name} and ${others.length} more score`;
    return `${subject} nothing ${condition}.`;
  });
  return sentences.join(" ") || null;
}
