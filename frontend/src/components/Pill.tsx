import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  actionLabel: string;
  icon: IconName;
  solid: boolean;
  maxWidth?: number;
  onPress: () => void;
};

/** A chip that does something, named by its trailing icon, where `Chip` is one of a choice. */
export function Pill({
  label,
  actionLabel,
  icon,
  solid,
  maxWidth,
  onPress,
}: Props): ReactElement {
  const { ground } = useTheme();
  const ink = solid ? "onSolid" : "text";
  return (
    <Touchable
      aria-label={actionLabel}
      onPress={onPress}
      style={[styles.target, { maxWidth }]}
    >
      <View style={[styles.pill, solid ? ground.text : ground.fill]}>
        <Text
          variant="compact"
          tone={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name={icon} size={16} tone={ink} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  label: { flexShrink: 1 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
  },
});
