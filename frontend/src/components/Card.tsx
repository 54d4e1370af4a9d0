import { type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useColors } from "../theme/colors";
import { RADIUS, SPACE } from "../theme/metrics";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.edge },
        style,
      ]}
    />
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
