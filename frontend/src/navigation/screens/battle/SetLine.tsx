import { type ScoredSet, type Unit } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import { showSet } from "@/format/score";
import { showMoment } from "@/format/time";
import { useToday } from "@/hooks/useClockValue";
import { type OwnSet } from "@/state";
import { SPACE } from "@/theme/metrics";

export const SET_BADGES: Partial<Record<OwnSet["status"], string>> = {
  pending: "pending",
  refused: "not counted",
};

type Props = {
  set: ScoredSet;
  unit: Unit;
  badge?: string;
  note?: string;
  struck?: boolean;
};

export function SetLine({
  set,
  unit,
  badge,
  note,
  struck = false,
}: Props): ReactElement {
  const today = useToday();
  return (
    <View style={styles.line}>
      <Text
        variant="rowTitle"
        tone={struck ? "muted" : "text"}
        style={[styles.figures, struck && styles.struck]}
      >
        {showSet(set, unit)}
      </Text>
      {badge !== undefined && <Badge label={badge} />}
      <Text variant="caption" tone="muted">
        {showMoment(set.loggedAt, today)}
      </Text>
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
    paddingVertical: SPACE.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.xs,
  },
  figures: { flexGrow: 1 },
  note: { width: "100%" },
  struck: { textDecorationLine: "line-through" },
});
