import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { UnitChips } from "@/components/UnitChips";
import { usePreferences } from "@/state";
import { SPACE } from "@/theme/metrics";

/** Asked once, before the first set ever: 225 meant as pounds must not score as kilos. */
export function UnitQuestion(): ReactElement | null {
  const wasAsked = usePreferences(({ unitAsked }) => unitAsked);
  if (wasAsked) return null;
  return (
    <Card style={styles.card}>
      <Text variant="heading" style={styles.question}>
        kg or lb?
      </Text>
      <UnitChips />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  question: { flex: 1 },
});
