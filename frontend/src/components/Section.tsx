import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/metrics";
import { Text } from "./Text";

type Props = { label: string; children: ReactNode };

export function Section({ label, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
