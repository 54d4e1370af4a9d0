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
        <View style={styles.label}>
          <Icon name="add" size={18} tone="onSolid" />
          <Text variant="rowTitle" tone="onSolid">
            Add set
          </Text>
        </View>
        <Text
          variant="labelNote"
          tone="onSolid"
          numberOfLines={1}
          style={styles.name}
        >{`of ${exerciseName}`}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
  },
  label: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  name: { maxWidth: "100%", opacity: 0.75 },
});
