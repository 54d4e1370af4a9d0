import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/metrics";
import { Text } from "./Text";

type Props = { items: readonly { label: string; value: string }[] };

export function Stats({ items }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {items.map(({ label, value }) => (
        <View key={label} accessible style={styles.item}>
          <Text variant="label">{label}</Text>
          <Text variant="stat">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 28,
    rowGap: SPACE.md,
  },
  item: { gap: SPACE.xs, maxWidth: "100%" },
});
