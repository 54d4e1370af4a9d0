import { type Battle, type NewBattle } from "@workout-battle/core/rules";

export const EARLIER_PLAN_STANDS =
  "Your first try had already gone through, without your later changes. Cancel it to start over.";

function planText(plan: Battle | NewBattle): string {
  const { name, mode, durationMinutes, exerciseIds, targets } = plan;
  const lifts = exerciseIds.map((id) => [
    id,
    targets?.[id]?.sets,
    targets?.[id]?.minReps,
  ]);
  return JSON.stringify([name, mode, durationMinutes, lifts]);
}

/** False when the host edited a draft whose first Create had arrived, and only its answer was lost. */
export function followsPlan(battle: Battle, plan: NewBattle): boolean {
  return (
    planText(battle) === planText(plan) &&
    (plan.startAt ?? battle.startAt) === battle.startAt
  );
}
