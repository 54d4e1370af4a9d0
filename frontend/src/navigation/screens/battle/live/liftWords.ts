import {
  decimalsToTellApart,
  type ExerciseScore,
  neighboursOf,
  type Outlook,
  ownScoreOn,
  repsToPass,
  rivalOn,
  scoreOn,
  type ScoringRules,
  type Unit,
  weightToBeat,
} from "@workout-battle/core/rules";
import { isolate } from "@/format/names";
import { count } from "@/format/plural";
import { showLoad, showLoadAsTyped, showLoadGap } from "@/format/score";
import { amountOf, showReps } from "@/format/sets";

export interface LiftScores {
  own: string;
  rival?: { name: string; score: string };
}

/** The user's figure on one lift, and that of the rival to compare it with. */
export function liftScores(
  outlook: Outlook,
  exerciseId: string,
  unit: Unit,
): LiftScores {
  const own = ownScoreOn(outlook, exerciseId);
  const rival = rivalOn(outlook, exerciseId);
  const theirs = rival ? scoreOn(rival, exerciseId) : own;
  const decimals = decimalsToTellApart([own.score, theirs.score], unit);
  const show = ({ score, reps }: ExerciseScore): string =>
    outlook.rules.repsOnly || (score === 0 && reps > 0)
      ? (amountOf(exerciseId, reps) ?? count(reps, "rep"))
      : showLoad(score, unit, decimals);
  const isOneLift = outlook.rules.mode === "heaviest_lift" && theirs.score > 0;
  return {
    own: show(own),
    rival: rival && {
      name: rival.displayName,
      score: isOneLift ? showLoadAsTyped(theirs.score, unit) : show(theirs),
    },
  };
}

/** For someone with nobody to pass. */
function leadOnLift(
  outlook: Outlook,
  exerciseId: string,
  unit: Unit,
): string | null {
  const rival = rivalOn(outlook, exerciseId);
  if (!rival) return null;
  const own = ownScoreOn(outlook, exerciseId);
  const theirs = scoreOn(rival, exerciseId);
  const isInReps = outlook.rules.repsOnly === true;
  const lead = isInReps ? own.reps - theirs.reps : own.score - theirs.score;
  if (lead === 0) return null;
  const gap = isInReps
    ? showReps(exerciseId, Math.abs(lead))
    : showLoadGap(Math.abs(lead), unit);
  return `${gap} ${lead > 0 ? "ahead" : "behind"} on this exercise`;
}

function heaviestAdvice(
  outlook: Outlook,
  exerciseId: string,
  unit: Unit,
): string | null {
  const advice = weightToBeat(outlook, exerciseId, unit);
  if (!advice) return leadOnLift(outlook, exerciseId, unit);
  if (advice.overKg === 0) return "Any weight takes the lead";
  const over = `Over ${showLoad(advice.overKg, unit)}`;
  return advice.takes === "battle"
    ? `${over} takes the lead`
    : `${over} beats ${isolate(advice.rival.displayName)}'s best`;
}

function volumeAdvice(
  outlook: Outlook,
  exerciseId: string,
  unit: Unit,
  weightKg: number | null,
): string | null {
  const { ahead } = neighboursOf(outlook);
  if (!ahead) return leadOnLift(outlook, exerciseId, unit);
  if (ahead.reps === 0 || weightKg === null) return null;
  const reps = repsToPass(outlook, ahead, { exerciseId, weightKg });
  if (reps === null) return null;
  const at = weightKg > 0 ? ` at ${showLoad(weightKg, unit)}` : "";
  return `${showReps(exerciseId, reps)}${at} to pass ${isolate(ahead.displayName)}`;
}

/** What to lift next, given the weight in the field. A name comes after the figures, where a long one is cut. */
export function liftAdvice(
  outlook: Outlook,
  exerciseId: string,
  unit: Unit,
  weightKg: number | null,
): string | null {
  return outlook.rules.mode === "heaviest_lift"
    ? heaviestAdvice(outlook, exerciseId, unit)
    : volumeAdvice(outlook, exerciseId, unit, weightKg);
}

/** Stands in the advice's line while there is none. */
export function howItScores({ mode, repsOnly }: ScoringRules): string {
  if (mode === "heaviest_lift") return "Only your heaviest set counts";
  return repsOnly ? "Every rep counts" : "Each set adds weight × reps";
}
