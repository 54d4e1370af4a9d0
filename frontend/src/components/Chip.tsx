import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { label: string; selected: boolean; onPress: () => void };

export function Chip({ label, selected, onPress }: Props): ReactElement {
  const { ground, border } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          selected ? [ground.text, border.text] : border.chipOutline,
        ]}
      >
        <Text variant="compact" tone={selected ? "onSolid" : "text"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 3, justifyContent: "center" },
  pill: {
    alignItems: "center",
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
});
