import { UNITS } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../../../components/Card";
import { Chip } from "../../../../components/Chip";
import { Text } from "../../../../components/Text";
import { chooseUnit, useHabits } from "../../../../stores/habits";
import { useUser } from "../../../../stores/session";
import { SPACE } from "../../../../theme/metrics";

/** Asked once, before the first set ever: 225 meant as pounds must not score as kilos. */
export function UnitQuestion(): ReactElement | null {
  const user = useUser();
  const wasAsked = useHabits(({ unitAsked }) => unitAsked);
  if (wasAsked) return null;
  return (
    <Card role="radiogroup" aria-label="kg or lb?" style={styles.card}>
      <Text variant="heading" style={styles.question}>
        kg or lb?
      </Text>
      {UNITS.map((unit) => (
        <Chip
          key={unit}
          label={unit}
          selected={unit === user.unit}
          onPress={() => chooseUnit(unit)}
        />
      ))}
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
