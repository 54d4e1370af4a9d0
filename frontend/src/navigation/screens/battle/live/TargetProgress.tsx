import {
  type Battle,
  type Exercise,
  ownScoreOn,
  rivalOn,
  scoreOn,
  type Target,
  type Unit,
} from "@workout-battle/core";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { showTargetOf } from "@/components/exercises/targetWords";
import { Text } from "@/components/Text";
import { RowName } from "@/navigation/screens/battle/RowName";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/metrics";
import { TYPE } from "@/theme/type";
import { useTextScale } from "@/theme/useTextScale";
import { useOutlook } from "./useOutlook";

type Props = { battle: Battle; exercise: Exercise; target: Target; unit: Unit };

export function TargetProgress({
  battle,
  exercise,
  target,
  unit,
}: Props): ReactElement {
  const { ground } = useTheme();
  const outlook = useOutlook(battle);
  const height = TYPE.caption.lineHeight * useTextScale();
  const done = ownScoreOn(outlook, exercise.id).score;
  const rival = rivalOn(outlook, exercise.id);
  return (
    <View style={styles.block}>
      <View style={[styles.row, { height }]}>
        {Array.from({ length: target.sets }, (_, index) => (
          <View
            key={index}
            style={[styles.bar, index < done ? ground.text : ground.track]}
          />
        ))}
        {rival && (
          <View accessible style={[styles.row, styles.rival]}>
            <RowName name={rival.displayName} variant="caption" tone="muted" />
            <Text variant="caption">{`${scoreOn(rival, exercise.id).score}/${target.sets}`}</Text>
          </View>
        )}
      </View>
      <Text variant="compact">{`${done} of ${showTargetOf(exercise, target, unit)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  bar: { flex: 1, height: 6, borderRadius: 3 },
  rival: { maxWidth: "45%", marginLeft: SPACE.sm },
});
