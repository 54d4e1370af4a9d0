import {
  battleNameSchema,
  type Checked,
  durationSchema,
  exerciseIdsSchema,
  LIMITS,
  type NewBattle,
  planTimeline,
  readWholeNumber,
  refuse,
  type Target,
} from "@workout-battle/core/rules";
import { type Draft, type TypedTarget, typedTargetOf } from "./draft";

export const STEPS = ["Basics", "Exercises", "Targets", "Review"] as const;
export type Step = (typeof STEPS)[number];

export const MINUTES_IN = { days: 24 * 60, hours: 60, minutes: 1 } as const;
export const DURATION_PARTS = ["days", "hours", "minutes"] as const;
export const ANY_AMOUNT = { min: 0, max: Infinity };

export interface DraftErrors {
  name?: string;
  start?: string;
  duration?: string;
  exercises?: string;
  targets?: Record<string, Partial<TypedTarget>>;
}

export type DraftReading =
  | { battle: NewBattle; errors: DraftErrors; firstInvalidStep: null }
  | { battle: null; errors: DraftErrors; firstInvalidStep: Step };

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

/** Only the targets that count: those of the current picks, in First to finish. */
function readTargets(draft: Draft): {
  targets?: Record<string, Target>;
  errors?: DraftErrors["targets"];
} {
  if (draft.mode !== "first_to_finish") return {};
  const targets: Record<string, Target> = {};
  let errors: DraftErrors["targets"];
  for (const id of draft.exerciseIds) {
    const typed = typedTargetOf(draft, id);
    const sets = readWholeNumber(typed.sets, "Sets", LIMITS.targetSets);
    const minReps = readWholeNumber(
      typed.minReps,
      "Minimum reps",
      LIMITS.targetReps,
    );
    if (sets.ok && minReps.ok)
      targets[id] = { sets: sets.value, minReps: minReps.value };
    else
      errors = {
        ...errors,
        [id]: { sets: messageOf(sets), minReps: messageOf(minReps) },
      };
  }
  return { targets, errors };
}

/** Checks a draft by the server's own rules, and gives the request or what is wrong with it. */
export function readDraft(draft: Draft, now: number): DraftReading {
  const { id, mode, startAt, exerciseIds } = draft;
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
    targets: targetErrors,
  };
  const invalid = (firstInvalidStep: Step): DraftReading => ({
    battle: null,
    errors,
    firstInvalidStep,
  });

  if (!name.success || !start.ok || !duration.ok) return invalid("Basics");
  if (errors.exercises) return invalid("Exercises");
  if (errors.targets) return invalid("Targets");
  return {
    errors,
    firstInvalidStep: null,
    battle: {
      id,
      name: name.data,
      mode,
      startAt: startAt === null ? null : new Date(startAt).toISOString(),
      durationMinutes: duration.minutes,
      exerciseIds,
      ...(targets && { targets }),
    },
  };
}
