import {
  type Battle,
  decimalsToTellApart,
  type Unit,
} from "@workout-battle/core/rules";
import { count } from "@/format/plural";
import { showLoad, showOtherUnit } from "@/format/score";
import { showReps } from "@/format/sets";
import { type Outcome } from "./verdictWords";

export interface ExerciseRow {
  userId: string;
  name: string;
  figure: string;
  /** A best lift in the unit that it was typed in, where that is not the viewer's. */
  asTyped: string | null;
  isBest: boolean;
}

interface Work {
  score: number;
  reps: number;
}

const NO_WORK: Work = { score: 0, reps: 0 };

/** As in the standings, reps decide only between people who scored nothing. In a race, reps that missed the target never do. */
function betterFirst(battle: Battle, a: Work, b: Work): number {
  const goesByReps = a.score === 0 && battle.mode !== "first_to_finish";
  return b.score - a.score || (goesByReps ? b.reps - a.reps : 0);
}

/** Everyone's work at one exercise, best first. Equals keep the order of the standings, and share the mark. */
export function rankByExercise(
  { battle, leaderboard }: Outcome,
  exerciseId: string,
  unit: Unit,
): ExerciseRow[] {
  const ranked = leaderboard
    .map(({ userId, displayName, byExercise }) => ({
      userId,
      name: displayName,
      ...(byExercise[exerciseId] ?? NO_WORK),
    }))
    .sort((a, b) => betterFirst(battle, a, b));
  const best = ranked[0] ?? NO_WORK;
  const hasBest = betterFirst(battle, best, NO_WORK) < 0;
  const target = battle.targets[exerciseId];
  const decimals = decimalsToTellApart(
    ranked.map(({ score }) => score),
    unit,
  );

  function figureOf({ score, reps }: Work): string {
    if (reps === 0) return "No sets";
    if (target) return `${score} of ${count(target.sets, "set")}`;
    return score > 0
      ? showLoad(score, unit, decimals)
      : showReps(exerciseId, reps);
  }

  return ranked.map(({ userId, name, ...work }) => ({
    userId,
    name,
    figure: figureOf(work),
    asTyped:
      battle.mode === "heaviest_lift" ? showOtherUnit(work.score, unit) : null,
    isBest: hasBest && betterFirst(battle, best, work) === 0,
  }));
}
