import { type Battle, type Exercise, type Unit } from "@workout-battle/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { count } from "@/format/plural";
import { FoldToggle } from "@/navigation/screens/battle/FoldToggle";
import { type OwnSet, useOwnSets } from "@/state";
import { SPACE } from "@/theme/metrics";
import { notesOn } from "./setNotes";
import { SetRow } from "./SetRow";

const NEWEST = 3;
const PAGE = 20;

/** Newest first. A refused set is no part of the workout, so it has no number. */
function numbered(
  sets: readonly OwnSet[],
): { set: OwnSet; number: number | null }[] {
  let last = 0;
  return sets
    .map((set) => ({ set, number: set.status === "refused" ? null : ++last }))
    .reverse();
}

type Props = {
  battle: Battle;
  exercise: Exercise;
  unit: Unit;
  onEdit: (set: OwnSet, number: number) => void;
};

/** The user's sets of one exercise. Until the first, its rule stands in their place. */
export function SetList({
  battle,
  exercise,
  unit,
  onEdit,
}: Props): ReactElement {
  const [shownCount, setShownCount] = useState(NEWEST);
  const sets = useOwnSets(battle.id, exercise.id);
  if (sets.length === 0)
    return (
      <Text variant="caption" tone="muted" style={styles.repRule}>
        {exercise.repRule}
      </Text>
    );

  const { bestId, misses } = notesOn(battle, sets, unit);
  // Without signal a deleted row stays a while, and should not crowd out the others.
  const deletingCount = sets.filter(
    ({ status }) => status === "deleting",
  ).length;
  // The set that scores, and one with a refusal to read, are never folded away.
  const rows = numbered(sets).filter(
    ({ set }, index) =>
      index < shownCount + deletingCount ||
      set.id === bestId ||
      set.reason !== undefined,
  );
  const foldedCount = sets.length - rows.length;
  const canFold = shownCount > NEWEST && sets.length > NEWEST;

  return (
    <View style={styles.block}>
      <View role="list" aria-label="Your sets">
        {rows.map(({ set, number }, index) => (
          <SetRow
            key={set.id}
            battleId={battle.id}
            set={set}
            number={number}
            unit={unit}
            isBest={set.id === bestId}
            isLast={index === rows.length - 1}
            miss={misses?.get(set.id)}
            onEdit={onEdit}
          />
        ))}
      </View>
      {(foldedCount > 0 || canFold) && (
        <View style={styles.fold}>
          <FoldToggle
            hasMore={foldedCount > 0}
            label={
              foldedCount > 0 ? count(foldedCount, "earlier set") : "Show fewer"
            }
            onPress={() =>
              setShownCount(foldedCount > 0 ? shownCount + PAGE : NEWEST)
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  repRule: { paddingVertical: SPACE.sm + 2 },
  block: { paddingTop: SPACE.xs },
  fold: { paddingBottom: SPACE.sm },
});
