import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Breathing } from "@/platform/Breathing";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/metrics";
import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";

const RETRY_AFTER_MS = 10_000;
const BREATH_MS = 600;
const ROWS = [0, 1, 2];

type Props = { onRetry: () => void; error?: string | null };

export function Waiting({ onRetry, error }: Props): ReactElement {
  const { ground } = useTheme();
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), RETRY_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.stack}>
      {(isSlow || Boolean(error)) && (
        <View style={styles.retry}>
          <Text role="alert" tone="muted">
            {error ?? "This is taking longer than usual."}
          </Text>
          <Button kind="secondary" label="Retry" onPress={onRetry} />
        </View>
      )}
      <Breathing dimTo={0.5} duration={BREATH_MS}>
        <View
          accessible
          role="progressbar"
          aria-label="Loading"
          style={styles.stack}
        >
          {ROWS.map((row) => (
            <Card key={row}>
              <View style={[styles.longBar, ground.track]} />
              <View style={[styles.shortBar, ground.track]} />
            </Card>
          ))}
        </View>
      </Breathing>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  retry: { gap: SPACE.md, marginBottom: SPACE.sm },
  longBar: { width: "55%", height: 16, borderRadius: SPACE.xs },
  shortBar: { width: "35%", height: 12, borderRadius: SPACE.xs },
});
