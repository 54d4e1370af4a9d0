import { type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { ground, border } = useTheme();
  return (
    <View {...props} style={[styles.card, ground.card, border.edge, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
