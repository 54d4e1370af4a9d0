import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LiveDot } from "@/components/LiveDot";
import { SerifTitle } from "@/components/SerifTitle";
import { Text } from "@/components/Text";
import { MODE_INFO } from "@/format/modes";
import { SPACE } from "@/theme/metrics";

type Props = { battle: Battle; oneLine: boolean };

export function LiveTitle({ battle, oneLine }: Props): ReactElement {
  const mode = MODE_INFO[battle.mode].name;
  if (oneLine)
    return (
      <View style={styles.line}>
        <LiveDot />
        <Text
          role="heading"
          variant="compact"
          numberOfLines={1}
          style={styles.name}
        >
          {battle.name}
        </Text>
        <Text variant="labelNote" tone="muted">
          {mode}
        </Text>
      </View>
    );
  return (
    <View style={styles.title}>
      <View style={styles.line}>
        <LiveDot />
        <Text variant="label">{`Live · ${mode}`}</Text>
      </View>
      <SerifTitle title={battle.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACE.xs },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  name: { flex: 1 },
});
