import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/metrics";
import { serifFor } from "../theme/type";
import { Text } from "./Text";

type Props = { label?: string; title: string; serif?: boolean; hint?: string };

export function Heading({
  label,
  title,
  serif = false,
  hint,
}: Props): ReactElement {
  return (
    <View style={styles.block}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      <Text
        role="heading"
        variant={serif ? serifFor(title, "serifTitle") : "title"}
      >
        {title}
      </Text>
      {hint !== undefined && <Text tone="muted">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACE.sm } });
