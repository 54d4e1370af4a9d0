import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACE } from "@/theme/metrics";

type Props = {
  label: string; /** For a screen with several toggles of one label. */
  accessibleLabel?: string;
  hasMore: boolean;
  onPress: () => void;
};

export function FoldToggle({
  label,
  accessibleLabel = label,
  hasMore,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={accessibleLabel}
      onPress={onPress}
      style={styles.toggle}
    >
      <Text variant="compact" tone="muted">
        {label}
      </Text>
      <Icon
        name={hasMore ? "chevron-down" : "chevron-up"}
        size={16}
        tone="muted"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    marginBottom: -SPACE.md,
  },
});
