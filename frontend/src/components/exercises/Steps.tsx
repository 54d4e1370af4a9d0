import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { SPACE } from "@/theme/metrics";

type Props = {
  /** Undefined until they have loaded. */
  steps: readonly string[] | undefined;
  hasFailed: boolean;
  onRetry: () => void;
};

export function Steps({
  steps,
  hasFailed,
  onRetry,
}: Props): ReactElement | null {
  if (steps?.length === 0) return null;
  return (
    <Section label="How to do it">
      {steps?.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="compact" tone="muted">
            {index + 1}
          </Text>
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
      {!steps && !hasFailed && <Text tone="muted">Loading…</Text>}
      {!steps && hasFailed && (
        <Notice
          message="The steps and the drawings need a signal the first time."
          actions={[{ label: "Retry", onPress: onRetry }]}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "baseline", gap: SPACE.md },
  words: { flex: 1 },
});
