import { useMemo, useSyncExternalStore } from "react";
import { type OwnSet, selectOwnSets } from "@/sync/ownSets";
import { useBattles } from "./battles";
import { useQueue } from "./queue";

export type { OwnSet };

function subscribe(onChange: () => void): () => void {
  const stops = [useBattles.subscribe(onChange), useQueue.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

/** Oldest first. Redraws only when one of these rows changes. */
export function useOwnSets(battleId: string, exerciseId?: string): OwnSet[] {
  const select = useMemo(
    () => selectOwnSets(battleId, exerciseId),
    [battleId, exerciseId],
  );
  return useSyncExternalStore(subscribe, () =>
    select(
      useBattles.getState().byId[battleId]?.sets,
      useQueue.getState().entries,
    ),
  );
}
