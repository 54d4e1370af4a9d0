import { type ScoredSet, type Unit } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { showSet } from "@/format/sets";
import { showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { type OwnSet } from "@/state";

const GAP = 6;

export const SET_BADGES: Partial<Record<OwnSet["status"], string>> = {
  pending: "pending",
  refused: "not counted",
};

type Props = {
  set: ScoredSet;
  unit: Unit;
  badge?: string;
  note?: string;
  isBest?: boolean;
  isEdited?: boolean;
  isEditable?: boolean;
  struck?: boolean;
};

export function SetLine({
  set,
  unit,
  badge,
  note,
  isBest = false,
  isEdited = false,
  isEditable = false,
  struck = false,
}: Props): ReactElement {
  const today = useToday();
  return (
    <View style={styles.line}>
      <View style={[styles.group, styles.figures]}>
        <Text
          variant="rowTitle"
          tone={struck ? "muted" : "text"}
          style={[styles.shrinks, struck && styles.struck]}
        >
          {showSet(set, unit)}
        </Text>
        {isEditable && <Icon name="pencil" size={12} tone="faint" />}
      </View>
      <View style={[styles.group, styles.tags]}>
        {isBest && <Badge label="best" tone="gold" />}
        {badge !== undefined && <Badge label={badge} />}
        {isEdited && (
          <Text variant="caption" tone="muted">
            edited
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {showMoment(set.loggedAt, today)}
        </Text>
      </View>
      {note !== undefined && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: GAP,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: GAP,
  },
  group: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: GAP,
    maxWidth: "100%",
  },
  figures: { flexGrow: 1 },
  tags: { flexWrap: "wrap" },
  shrinks: { flexShrink: 1 },
  note: { width: "100%" },
  struck: { textDecorationLine: "line-through" },
});
