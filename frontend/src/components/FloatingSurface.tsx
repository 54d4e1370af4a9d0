import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";

/** The ground of the dock and the round buttons: glass where iOS has it, else a card. */
export function FloatingSurface({ style, ...props }: ViewProps): ReactElement {
  const { ground, border } = useTheme();
  if (isLiquidGlassAvailable()) return <GlassView {...props} style={style} />;
  return (
    <View {...props} style={[styles.card, ground.card, border.edge, style]} />
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 1 } });
