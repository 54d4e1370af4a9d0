import {
  type Battle,
  decimalsToTellApart,
  type Participant,
  showWeight,
  totalTargetSets,
  typedUnitOf,
  type Unit,
} from "@workout-battle/core/rules";
import { count } from "./plural";
import { showElapsed } from "./time";

export type Scored = Pick<Participant, "score" | "reps" | "finishedAt">;
export type ScoreFormatter = (scored: Scored) => string;

/** "82.5 kg", "12,000 lb". */
export function showLoad(
  weightKg: number,
  unit: Unit,
  decimals?: number,
): string {
  return `${showWeight(weightKg, unit, decimals)} ${unit}`;
}

/** A lead, which never reads as 0. */
export function showLoadGap(gapKg: number, unit: Unit): string {
  return showLoad(gapKg, unit, decimalsToTellApart([gapKg, 0], unit));
}

/** "90 kg" for a viewer in pounds, where that is what the lifter typed; otherwise null. */
export function showOtherUnit(weightKg: number, unit: Unit): string | null {
  const typedUnit = typedUnitOf(weightKg) ?? unit;
  return typedUnit === unit ? null : showLoad(weightKg, typedUnit);
}

/** A rival's weight: "198.42 lb (90 kg)", or "90 kg" for a viewer in kilos. */
export function showLoadAsTyped(weightKg: number, unit: Unit): string {
  const typed = showOtherUnit(weightKg, unit);
  return showLoad(weightKg, unit) + (typed ? ` (${typed})` : "");
}

/** The fewest decimals of a second at which no two different times read alike. */
function decimalsForTimes(times: readonly number[]): number {
  const distinct = new Set(times).size;
  const tellsApart = (decimals: number): boolean =>
    new Set(times.map((ms) => showElapsed(ms, decimals))).size === distinct;
  return [0, 1, 2].find(tellsApart) ?? 3;
}

/** Writes the scores of one leaderboard, with enough decimals that different ones never look equal. */
export function scoreFormatter(
  battle: Pick<Battle, "mode" | "targets" | "startAt" | "repsOnly">,
  leaderboard: readonly Scored[],
  unit: Unit,
): ScoreFormatter {
  const timeOf = (finishedAt: string): number =>
    Date.parse(finishedAt) - Date.parse(battle.startAt);
  const timeDecimals = decimalsForTimes(
    leaderboard.flatMap(({ finishedAt }) =>
      finishedAt ? timeOf(finishedAt) : [],
    ),
  );
  const decimals = decimalsToTellApart(
    leaderboard.map(({ score }) => score),
    unit,
  );
  return ({ score, reps, finishedAt }) => {
    if (battle.repsOnly) return count(reps, "rep");
    if (finishedAt) return showElapsed(timeOf(finishedAt), timeDecimals);
    const shown =
      battle.mode === "first_to_finish"
        ? `${score} of ${count(totalTargetSets(battle), "set")}`
        : showLoad(score, unit, decimals);
    return score === 0 && reps > 0 ? `${shown} · ${count(reps, "rep")}` : shown;
  };
}

export function showRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ["th", "st", "nd", "rd"][rank % 10]) || "th"}`;
}
