import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme/colors";
import { RADIUS, SPACE } from "../theme/metrics";

type Props = { children: ReactNode };

/** The screen's main buttons, side by side under the thumb. */
export function Dock({ children }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.dock,
        { backgroundColor: colors.card, borderColor: colors.edge },
      ]}
    >
      {Children.map(
        children,
        (child) => child && <View style={styles.slot}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.button + SPACE.xs,
    borderWidth: 1,
  },
  slot: { flex: 1 },
});
