import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/metrics";
import { SerifTitle } from "./SerifTitle";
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
      {serif ? (
        <SerifTitle title={title} />
      ) : (
        <Text role="heading" variant="title">
          {title}
        </Text>
      )}
      {hint !== undefined && <Text tone="muted">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACE.sm } });
