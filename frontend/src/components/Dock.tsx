import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/theme/metrics";
import { FloatingSurface } from "./FloatingSurface";

type Props = { children: ReactNode };

/** The screen's main buttons, side by side under the thumb. */
export function Dock({ children }: Props): ReactElement {
  return (
    <FloatingSurface style={styles.dock}>
      {Children.map(
        children,
        (child) => child && <View style={styles.slot}>{child}</View>,
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.button + SPACE.xs,
  },
  slot: { flex: 1 },
});
