import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FloatingSurface } from "@/components/FloatingSurface";
import { Text } from "@/components/Text";
import { UnitChips } from "@/components/UnitChips";
import { usePreferences } from "@/state";
import { RADIUS, SPACE } from "@/theme/metrics";

/** Asked once, before the first set ever: 225 meant as pounds must not score as kilos. */
export function UnitQuestion(): ReactElement | null {
  const wasAsked = usePreferences(({ unitAsked }) => unitAsked);
  if (wasAsked) return null;
  return (
    <FloatingSurface style={styles.surface}>
      <Text variant="rowTitle" style={styles.question}>
        kg or lb?
      </Text>
      <UnitChips />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.side,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.feature,
  },
  question: { flex: 1 },
});
