import {
  type Battle,
  decimalsToTellApart,
  type Participant,
  showWeight,
  type Target,
  totalTargetSets,
  type Unit,
} from "@workout-battle/core/rules";
import { count } from "./plural";

type Scored = Pick<Participant, "score" | "reps">;
export type ScoreFormatter = (scored: Scored) => string;

/** Writes the scores of one leaderboard, with enough decimals that different ones never look equal. */
export function scoreFormatter(
  battle: Pick<Battle, "mode" | "targets">,
  leaderboard: readonly Scored[],
  unit: Unit,
): ScoreFormatter {
  const decimals = decimalsToTellApart(
    leaderboard.map(({ score }) => score),
    unit,
  );
  return ({ score, reps }) => {
    const shown =
      battle.mode === "first_to_finish"
        ? `${score} of ${count(totalTargetSets(battle), "set")}`
        : `${showWeight(score, unit, decimals)} ${unit}`;
    return score === 0 && reps > 0 ? `${shown} · ${count(reps, "rep")}` : shown;
  };
}

export function showRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ["th", "st", "nd", "rd"][rank % 10]) || "th"}`;
}

export function showSet(
  { weightKg, reps }: { weightKg: number; reps: number },
  unit: Unit,
): string {
  return weightKg === 0
    ? count(reps, "rep")
    : `${showWeight(weightKg, unit)} ${unit} × ${reps}`;
}

export function showTarget({ sets, minReps }: Target): string {
  return `${count(sets, "set")} of at least ${count(minReps, "rep")}`;
}
