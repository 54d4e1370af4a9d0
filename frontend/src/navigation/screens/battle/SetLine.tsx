import { type ScoredSet, type Unit } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/Badge";
import { Text } from "../../../components/Text";
import { showSet } from "../../../format/score";
import { showMoment } from "../../../format/time";
import { serverNow } from "../../../stores/clock";
import { SPACE } from "../../../theme/metrics";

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
  return (
    <View style={styles.block}>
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
          {showMoment(set.loggedAt, serverNow())}
        </Text>
      </View>
      {note !== undefined && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
  figures: { flexGrow: 1 },
  struck: { textDecorationLine: "line-through" },
});
