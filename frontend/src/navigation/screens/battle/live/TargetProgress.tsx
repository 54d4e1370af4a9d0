import {
  type Battle,
  type ScoredSet,
  tallySets,
  type Target,
} from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { showTarget } from "@/format/score";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/metrics";

type Props = { battle: Battle; target: Target; sets: readonly ScoredSet[] };

export function TargetProgress({ battle, target, sets }: Props): ReactElement {
  const { ground } = useTheme();
  const done = Number(tallySets(battle, sets).points);
  return (
    <View style={styles.block}>
      <View style={styles.bars}>
        {Array.from({ length: target.sets }, (_, index) => (
          <View
            key={index}
            style={[styles.bar, index < done ? ground.text : ground.track]}
          />
        ))}
      </View>
      <Text variant="compact">{`${done} of ${showTarget(target)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm, marginBottom: SPACE.xs },
  bars: { flexDirection: "row", gap: SPACE.xs },
  bar: { flex: 1, height: 6, borderRadius: 3 },
});
