import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useColors } from "../theme/colors";

/** The ground of the dock and the round buttons: glass where iOS has it, else a card. */
export function FloatingSurface({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  if (isLiquidGlassAvailable()) return <GlassView {...props} style={style} />;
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

const styles = StyleSheet.create({ card: { borderWidth: 1 } });
