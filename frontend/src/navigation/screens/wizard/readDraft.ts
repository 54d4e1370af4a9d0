import {
  battleNameSchema,
  type BattlePlan,
  type Checked,
  durationSchema,
  type Exercise,
  exerciseIdsSchema,
  LIMITS,
  planTimeline,
  readWeight,
  readWholeNumber,
  refuse,
  type Target,
  type Unit,
} from "@workout-battle/core";
import {
  type Draft,
  hasNothingToLift,
  isRepsOnly,
  picksOf,
  type TypedTarget,
  typedTargetOf,
} from "./draft";
import { type Step } from "./steps";

export const MINUTES_IN = { days: 24 * 60, hours: 60, minutes: 1 } as const;
export const DURATION_PARTS = ["days", "hours", "minutes"] as const;
export const ANY_AMOUNT = { min: 0, max: Infinity };

export type TargetErrors = Partial<Record<keyof TypedTarget, string>>;

export interface DraftErrors {
  name?: string;
  start?: string;
  duration?: string;
  exercises?: string;
  mode?: string;
  targets?: Record<string, TargetErrors>;
}

export type DraftReading =
  | { plan: BattlePlan; errors: DraftErrors; firstInvalidStep: null }
  | { plan: null; errors: DraftErrors; firstInvalidStep: Step };

function messageOf(checked: Checked<object>): string | undefined {
  return checked.ok ? undefined : checked.message;
}

function readDuration(
  duration: Draft["duration"],
): Checked<{ minutes: number }> {
  if (typeof duration === "number") return { ok: true, minutes: duration };
  let minutes = 0;
  for (const part of DURATION_PARTS) {
    const amount = readWholeNumber(
      duration[part].trim() || "0",
      part,
      ANY_AMOUNT,
    );
    if (!amount.ok)
      return refuse("Days, hours and minutes must be whole numbers.");
    minutes += amount.value * MINUTES_IN[part];
  }
  const problem = durationSchema.safeParse(minutes).error?.issues[0];
  return problem ? refuse(problem.message) : { ok: true, minutes };
}

/** A blank minimum weight, like 0, asks for none. */
function readMinWeight(
  typed: TypedTarget["minWeight"],
  unit: Unit,
): Checked<{ weightKg: number }> {
  if (typeof typed === "number") return { ok: true, weightKg: typed };
  return readWeight(typed.trim() || "0", unit);
}

export function readTarget(
  draft: Draft,
  exercise: Exercise,
): { target?: Target; errors?: TargetErrors } {
  const typed = typedTargetOf(draft, exercise);
  const sets = readWholeNumber(typed.sets, "Sets", LIMITS.targetSets);
  const minReps = readWholeNumber(
    typed.minReps,
    "Minimum reps",
    LIMITS.targetReps,
  );
  const minWeight = readMinWeight(typed.minWeight, draft.unit);
  if (!sets.ok || !minReps.ok || !minWeight.ok)
    return {
      errors: {
        sets: messageOf(sets),
        minReps: messageOf(minReps),
        minWeight: messageOf(minWeight),
      },
    };
  return {
    target: {
      sets: sets.value,
      minReps: minReps.value,
      ...(minWeight.weightKg > 0 && { minWeightKg: minWeight.weightKg }),
    },
  };
}

/** Only the targets that count: those of the current picks, in First to finish. */
function readTargets(draft: Draft): {
  targets?: Record<string, Target>;
  errors?: DraftErrors["targets"];
} {
  if (draft.mode !== "first_to_finish") return {};
  const targets: Record<string, Target> = {};
  let errors: DraftErrors["targets"];
  for (const exercise of picksOf(draft)) {
    const read = readTarget(draft, exercise);
    if (read.target) targets[exercise.id] = read.target;
    if (read.errors) errors = { ...errors, [exercise.id]: read.errors };
  }
  return { targets, errors };
}

/** Checks a draft by the server's own rules, and gives the request or what is wrong with it. */
export function readDraft(draft: Draft, now: number): DraftReading {
  const { mode, startAt, exerciseIds } = draft;
  const name = battleNameSchema.safeParse(draft.name);
  const start = planTimeline(startAt, LIMITS.durationMinutes.min, now);
  const duration = readDuration(draft.duration);
  const { targets, errors: targetErrors } = readTargets(draft);
  const errors: DraftErrors = {
    name: name.error?.issues[0]?.message,
    start: messageOf(start),
    duration: messageOf(duration),
    exercises:
      exerciseIdsSchema.safeParse(exerciseIds).error?.issues[0]?.message,
    mode: hasNothingToLift(draft)
      ? "Switch the mode, or pick an exercise with a weight, to go on."
      : undefined,
    targets: targetErrors,
  };
  const invalid = (firstInvalidStep: Step): DraftReading => ({
    plan: null,
    errors,
    firstInvalidStep,
  });

  if (!name.success || !start.ok || !duration.ok) return invalid("Basics");
  if (errors.exercises) return invalid("Exercises");
  if (errors.mode || errors.targets) return invalid("Targets");
  return {
    errors,
    firstInvalidStep: null,
    plan: {
      name: name.data,
      mode,
      startAt: startAt === null ? null : new Date(startAt).toISOString(),
      durationMinutes: duration.minutes,
      exerciseIds,
      ...(isRepsOnly(draft) && { repsOnly: true }),
      ...(targets && { targets }),
    },
  };
}
