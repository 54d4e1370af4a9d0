import { type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ToastPill } from "@/components/ToastPill";
import { showSet } from "@/format/sets";
import { useToastAction } from "@/hooks/useToastAction";
import {
  undoDelete,
  usePreferences,
  useUndoableDeletes,
  useUser,
} from "@/state";
import { SPACE } from "@/theme/metrics";

type Props = { battleId: string };

/** Side by side, newest first: stacked, a second toast would cover a set's bin. */
export function UndoToasts({ battleId }: Props): ReactElement | null {
  const { unit } = useUser();
  const exerciseUnits = usePreferences(({ exerciseUnits }) => exerciseUnits);
  const deletes = useUndoableDeletes(battleId);
  const undo = useToastAction(undoDelete);
  if (deletes.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {[...deletes].reverse().map((deleted) => (
        <View key={deleted.setId} style={styles.toast}>
          <ToastPill
            message={`Deleted ${showSet(deleted, exerciseUnits[deleted.exerciseId] ?? unit)}`}
            action={{ label: "Undo", onPress: () => undo.run(deleted.setId) }}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  row: { flexGrow: 1, gap: SPACE.xs },
  toast: { flexGrow: 1 },
});
