import { type Battle, takesWeight } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { describeExercise } from "@/components/exercises/describeExercise";
import { FloatingSurface } from "@/components/FloatingSurface";
import { useVisibleHeight } from "@/hooks/useVisibleHeight";
import { UndoToasts } from "@/navigation/screens/battle/UndoToasts";
import { useUndoableDeletes } from "@/state";
import { RADIUS } from "@/theme/metrics";
import { ExerciseStrip } from "./ExerciseStrip";
import { RaceLine } from "./RaceLine";
import { UnitQuestion } from "./UnitQuestion";

/** With less height above the keyboard, the strip gives its room to the fields. */
const STRIP_NEEDS_HEIGHT = 480;

type Props = {
  battle: Battle;
  currentCard: number;
  onPickCard: (index: number) => void;
};

/** What is pinned under the cards. Its parts come and go here, where they move no Add set. */
export function LiveDock({
  battle,
  currentCard,
  onPickCard,
}: Props): ReactElement {
  const hasRoom = useVisibleHeight() >= STRIP_NEEDS_HEIGHT;
  const canUndo = useUndoableDeletes(battle.id).length > 0;
  const hasWeights = battle.exerciseIds.some((id) =>
    takesWeight(battle, describeExercise(id).load),
  );
  return (
    <>
      {hasWeights && <UnitQuestion />}
      <FloatingSurface style={styles.dock}>
        <View>
          <View style={canUndo && styles.hidden}>
            <RaceLine battle={battle} />
          </View>
          {/* Undo lies over the race line, so that it covers no set's bin. */}
          <View style={styles.undo}>
            <UndoToasts battleId={battle.id} />
          </View>
        </View>
        {battle.exerciseIds.length > 1 && hasRoom && (
          <ExerciseStrip
            battle={battle}
            current={currentCard}
            onPick={onPickCard}
          />
        )}
      </FloatingSurface>
    </>
  );
}

const styles = StyleSheet.create({
  dock: { borderRadius: RADIUS.card },
  hidden: { opacity: 0 },
  undo: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
