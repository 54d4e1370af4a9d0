import { type Unit } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { showSet } from "@/format/sets";
import { showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { useToastAction } from "@/hooks/useToastAction";
import { SetLine } from "@/navigation/screens/battle/SetLine";
import { deleteSet, dismissRefusal, type OwnSet } from "@/state";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";
import { SwipeToDelete } from "./SwipeToDelete";

function marksOf({ status, isEdited }: OwnSet): string[] {
  return [
    status === "pending" && "pending",
    status === "refused" && "not counted",
    isEdited && "edited",
  ].filter((mark) => mark !== false);
}

type Props = {
  battleId: string;
  set: OwnSet;
  number: number | null;
  unit: Unit;
  isBest: boolean;
  isLast: boolean;
  miss: string | undefined;
  onEdit: (set: OwnSet, number: number) => void;
};

export function SetRow({
  battleId,
  set,
  number,
  unit,
  isBest,
  isLast,
  miss,
  onEdit,
}: Props): ReactElement {
  const { ground, border } = useTheme();
  const today = useToday();
  const remove = useToastAction(() => deleteSet(battleId, set.id)).run;
  const dismiss = useToastAction(() => dismissRefusal(set.id)).run;
  const isDeleting = set.status === "deleting";
  const words = showSet(set, unit);
  const time = showMoment(set.placedAt, today);
  const marks = marksOf(set);
  const spoken = [words, isBest && "best", ...marks, time, miss].filter(
    Boolean,
  );
  const line = (
    <SetLine
      number={number}
      words={words}
      time={time}
      isBest={isBest}
      marks={marks}
      note={miss}
      isEditable={set.status === "saved"}
      isStruck={isDeleting}
    />
  );

  return (
    <View role="listitem" style={!isLast && [styles.ruled, border.separator]}>
      {number === null ? (
        line
      ) : (
        <SwipeToDelete enabled={!isDeleting} onDelete={remove}>
          <View style={[styles.row, ground.card]}>
            <Touchable
              aria-label={`Edit set ${number}, ${spoken.join(", ")}`}
              disabled={isDeleting}
              onPress={() => onEdit(set, number)}
              style={styles.edit}
            >
              {line}
            </Touchable>
            <Touchable
              aria-label={`Delete ${words}`}
              disabled={isDeleting}
              onPress={remove}
              style={styles.action}
            >
              <Icon name="trash-outline" size={18} tone="muted" />
            </Touchable>
          </View>
        </SwipeToDelete>
      )}
      {set.reason !== undefined && (
        <View style={[styles.row, styles.refusal]}>
          <Text variant="caption" tone="danger" style={styles.grows}>
            {set.reason}
          </Text>
          <Touchable
            aria-label={`Dismiss ${words}`}
            onPress={dismiss}
            style={styles.action}
          >
            <Text variant="compact">Dismiss</Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: "row", alignItems: "center" },
  grows: { flex: 1 },
  edit: { flex: 1, justifyContent: "center" },
  action: { alignItems: "flex-end", justifyContent: "center" },
  refusal: { gap: SPACE.md, paddingLeft: SPACE.xl, paddingBottom: SPACE.xs },
});
