import { FREE_PLAN, PREMIUM_PLAN } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { SPACE } from "@/theme/metrics";

const BENEFITS = [
  { name: "Battles you host at once", limit: "openBattles" },
  { name: "People in each battle", limit: "participants" },
] as const;

export function PlanComparison(): ReactElement {
  return (
    <Card>
      <View aria-hidden style={[styles.row, styles.head]}>
        <Text variant="fieldLabel" tone="muted" style={styles.cell}>
          Free
        </Text>
        <Text variant="fieldLabel" style={styles.cell}>
          Premium
        </Text>
      </View>
      {BENEFITS.map(({ name, limit }) => (
        <View
          key={limit}
          accessible
          role="group"
          aria-label={`${name}: ${FREE_PLAN[limit]} free, ${PREMIUM_PLAN[limit]} with premium`}
          style={styles.row}
        >
          <Text style={styles.name}>{name}</Text>
          <Text variant="stat" tone="muted" style={styles.cell}>
            {FREE_PLAN[limit]}
          </Text>
          <Text variant="stat" style={styles.cell}>
            {PREMIUM_PLAN[limit]}
          </Text>
        </View>
      ))}
      <Text variant="caption" tone="muted">
        Joining other people&apos;s battles is always free.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  head: { justifyContent: "flex-end" },
  name: { flex: 1 },
  cell: { minWidth: 62, textAlign: "center" },
});
