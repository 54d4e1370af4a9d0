import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = {
  icon?: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.centre}>
      {icon && <Icon name={icon} size={44} tone="faint" />}
      <Text variant="serifLine" style={styles.words}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="muted" style={styles.words}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  words: { textAlign: "center" },
});
