import {
  addSet,
  type Battle,
  EMPTY_TALLY,
  type Unit,
} from "@workout-battle/core/rules";
import { type ReactElement, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { count } from "@/format/plural";
import { type OwnSet } from "@/state";
import { FoldToggle } from "@/navigation/screens/battle/FoldToggle";
import { SetRow } from "./SetRow";

const NEWEST = 3;
const PAGE = 20;

/** In First to finish, why each set that added nothing didn't count. */
function missedTargets(
  battle: Battle,
  sets: readonly OwnSet[],
): Map<string, string> {
  const misses = new Map<string, string>();
  if (battle.mode !== "first_to_finish") return misses;
  let tally = EMPTY_TALLY;
  for (const set of sets) {
    const next = addSet(battle, tally, set);
    const minReps = battle.targets[set.exerciseId]?.minReps ?? 0;
    if (next.points === tally.points)
      misses.set(
        set.id,
        `Didn't count: ${set.reps < minReps ? `under ${count(minReps, "rep")}` : "target already met"}`,
      );
    tally = next;
  }
  return misses;
}

type Props = {
  battle: Battle;
  sets: readonly OwnSet[];
  surviving: readonly OwnSet[];
  unit: Unit;
};

export function SetList({
  battle,
  sets,
  surviving,
  unit,
}: Props): ReactElement {
  const [shownCount, setShownCount] = useState(NEWEST);
  const misses = missedTargets(battle, surviving);
  const foldedCount = sets.length - shownCount;
  // The new row comes first; this follows a frame later.
  const earlierCount = useDeferredValue(foldedCount);
  const hasFold = earlierCount + shownCount > NEWEST;
  // A refused set is never folded away.
  const isFolded = ({ status }: OwnSet, index: number): boolean =>
    index < foldedCount && status !== "refused";
  // Taking a row apart is costly too, so the one that a new set folds is hidden first.
  const justFolded = foldedCount === earlierCount + 1 ? earlierCount : -1;
  const rows = sets
    .map((set, index) => ({ set, folded: isFolded(set, index) }))
    .filter(({ folded }, index) => !folded || index === justFolded)
    .reverse();

  return (
    <View>
      <View role="list" aria-label="Your sets">
        {rows.map(({ set, folded }) => (
          <SetRow
            key={set.id}
            battleId={battle.id}
            set={set}
            unit={unit}
            folded={folded}
            miss={misses.get(set.id)}
          />
        ))}
      </View>
      {hasFold && (
        <FoldToggle
          hasMore={earlierCount > 0}
          label={
            earlierCount > 0 ? count(earlierCount, "earlier set") : "Show fewer"
          }
          onPress={() =>
            setShownCount(earlierCount > 0 ? shownCount + PAGE : NEWEST)
          }
        />
      )}
    </View>
  );
}
