import { type Draft } from "./draft";

export const STEPS = ["Basics", "Exercises", "Targets", "Review"] as const;
export type Step = (typeof STEPS)[number];

/** A new battle starts blank at the first step; the other two start filled, at Review. */
export type Purpose = "new" | "again" | "edit";

export interface Place {
  step: Step;
  /** A step that was opened from Review leads back to it, and not to its neighbours. */
  isRevising: boolean;
}

const REVIEW: Place = { step: "Review", isRevising: false };

function neighbourOf(step: Step, offset: number): Place | null {
  const neighbour = STEPS[STEPS.indexOf(step) + offset];
  return neighbour ? { step: neighbour, isRevising: false } : null;
}

/** Where the main button leads, or null where it sends the plan. */
export function placeAhead(
  { step, isRevising }: Place,
  purpose: Purpose,
  { mode, exerciseIds, targets }: Draft,
): Place | null {
  if (!isRevising || step === "Review") return neighbourOf(step, 1);
  const lacksTargets =
    mode === "first_to_finish" && exerciseIds.some((id) => !targets[id]);
  if (lacksTargets && step !== "Targets")
    return { step: "Targets", isRevising };
  // An edit is saved from the step itself, which spares the host a tap.
  return purpose === "edit" ? null : REVIEW;
}

/** Where Back leads, or null where it leaves the wizard. Review shows only a valid plan. */
export function placeBehind(
  { step, isRevising }: Place,
  purpose: Purpose,
  isValid: boolean,
): Place | null {
  if (isRevising && isValid && step !== "Review") return REVIEW;
  return purpose === "new" ? neighbourOf(step, -1) : null;
}
