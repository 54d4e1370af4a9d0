import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { showCountdown } from "@/format/time";
import { useClockValue } from "@/hooks/useClockValue";

type Props = { label: string; until: string };

export function Countdown({ label, until }: Props): ReactElement {
  const remaining = useClockValue((now) =>
    showCountdown(Date.parse(until) - now),
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${remaining}`}
      style={styles.clock}
    >
      <Text variant="label">{label}</Text>
      <Text variant="figure">{remaining}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ clock: { flex: 1, alignItems: "center" } });
