import { type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";

type Props = { exerciseName: string; onPress: () => void; ref?: Ref<View> };

/** It names its exercise, since the top of its card may have scrolled away. */
export function AddSetButton({
  exerciseName,
  onPress,
  ref,
}: Props): ReactElement {
  const { ground } = useTheme();
  return (
    <View ref={ref}>
      <Touchable
        aria-label="Add set"
        accessibilityHint={exerciseName}
        onPress={onPress}
        style={[styles.button, ground.text]}
      >
        <Icon name="add" tone="onSolid" />
        <Text variant="rowTitle" tone="onSolid">
          Add set
        </Text>
        <Text tone="onSolid" numberOfLines={2} style={styles.name}>
          {`· ${exerciseName}`}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
  },
  name: { flexShrink: 1, opacity: 0.75 },
});
