import { type Lift } from "@workout-battle/core/rules";
import { useOwnSets, usePreferences, willCount } from "@/state";

/** The user's sets of an exercise that stand, oldest first, after the last one from an earlier battle. */
export function useLiftHistory(
  battleId: string,
  exerciseId: string,
): (Lift & { id?: string })[] {
  const sets = useOwnSets(battleId, exerciseId);
  const lastEverSet = usePreferences(({ lastSets }) => {
    const last = lastSets[exerciseId];
    // The server's last set may be one that was just swiped away or corrected.
    return last && sets.every(({ placedAt }) => placedAt > last.loggedAt)
      ? last
      : undefined;
  });
  const surviving = sets.filter(willCount);
  return lastEverSet ? [lastEverSet, ...surviving] : surviving;
}
