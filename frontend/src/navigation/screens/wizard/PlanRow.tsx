import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACE } from "@/theme/metrics";

type Props = {
  label: string;
  value: string;
  hint?: string;
  onPress: () => void;
};

/** One part of the plan on Review, which opens the step that sets it. */
export function PlanRow({ label, value, hint, onPress }: Props): ReactElement {
  const name = `Change ${label.toLowerCase()}, ${value}`;
  return (
    <Touchable
      aria-label={hint ? `${name}. ${hint}` : name}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.line}>
        <Text tone="muted">{label}</Text>
        <Text variant="compact" style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-forward" size={16} tone="faint" />
      </View>
      {hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", gap: 2, paddingVertical: SPACE.md },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  value: { flex: 1, textAlign: "right" },
});
