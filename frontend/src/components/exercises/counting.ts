import {
  type Equipment,
  type Exercise,
  getExercise,
  type Mode,
  unitInWords,
} from "@workout-battle/core";

const WITH_BAR = "Total weight, bar included.";

const TOTAL_RULES: Partial<Record<Equipment, string>> = {
  barbell: WITH_BAR,
  "ez bar": WITH_BAR,
  "trap bar": WITH_BAR,
  "smith machine":
    "Total weight, bar included as marked. An unmarked bar is 0.",
  dumbbell: "Weight of the dumbbell. Use only one.",
  kettlebell: "Weight of the kettlebell. Use only one.",
  cable: "The number on the stack.",
  machine: "The stack or all the plates, not the machine's arms.",
  plate: "Weight of all the plates held.",
  "medicine ball": "Weight of the ball.",
};

const EACH_RULES: Partial<Record<Equipment, string>> = {
  dumbbell: "Weight of one dumbbell, not both. Use a pair.",
  kettlebell: "Weight of one kettlebell, not both. Use a pair.",
  cable: "Weight of one stack, not both.",
  machine: "Plates on one side, not both, and not the machine's arm.",
};

function totalRuleOf({ equipment, excludes }: Exercise): string {
  if (!excludes)
    return TOTAL_RULES[equipment] ?? "Total weight, implement included.";
  if (equipment === "barbell")
    return `Total weight, bar included, but not the ${excludes}.`;
  return `${equipment === "machine" ? "Plates or stack" : "Plates"} only, not the ${excludes}.`;
}

function loadRuleOf(exercise: Exercise): string {
  switch (exercise.load) {
    case "total":
      return totalRuleOf(exercise);
    case "each":
      return (
        EACH_RULES[exercise.equipment] ??
        "Weight of one side, implement included, not both."
      );
    case "added":
      return "Added weight only. Leave blank for bodyweight.";
    case "none":
      return "No weight, only reps.";
  }
}

/** What bands and chains add can't be typed, so a lighter one would win. */
function gearRuleOf({ equipment, excludes }: Exercise): string | null {
  if (equipment === "band") return "Use the agreed band.";
  return excludes === "bands" || excludes === "chains"
    ? `Use the agreed ${excludes}.`
    : null;
}

function unitRuleOf(exercise: Exercise): string | null {
  const unit = unitInWords(exercise);
  return unit && `1 rep = ${unit}.`;
}

function inOneText(...sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(" ");
}

/** What to type for a set, so that rivals count alike. A battle counted in reps takes no weight. */
export function weightRuleOf(exercise: Exercise, repsOnly = false): string {
  if (!getExercise(exercise.id) && !repsOnly)
    return "Ask the host how to count the weight.";
  return inOneText(
    loadRuleOf(repsOnly ? { ...exercise, load: "none" } : exercise),
    gearRuleOf(exercise),
    exercise.perSide ? "Count reps per side. Both sides make one set." : null,
  );
}

/** The weight's rule, and the unit of a hold or of cardio, where a rep is no plain rep. */
export function entryRuleOf(exercise: Exercise, repsOnly = false): string {
  return inOneText(weightRuleOf(exercise, repsOnly), unitRuleOf(exercise));
}

/** What makes a rep count, after its unit if it has one. */
export function repRuleOf(exercise: Exercise): string {
  return inOneText(unitRuleOf(exercise), exercise.repRule);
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
