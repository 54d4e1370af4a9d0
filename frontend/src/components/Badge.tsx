import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type ColorName, useColors } from "../theme/colors";
import { RADIUS } from "../theme/metrics";
import { Text } from "./Text";

const TONES = {
  plain: { ground: "fill", ink: "text" },
  solid: { ground: "text", ink: "onSolid" },
  gold: { ground: "gold", ink: "onGold" },
  premium: { ground: "premium", ink: "onPremium" },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

type Props = { label: string; tone?: keyof typeof TONES };

export function Badge({ label, tone = "plain" }: Props): ReactElement {
  const colors = useColors();
  const { ground, ink } = TONES[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
        <Text variant="badge" tone={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: "row" },
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
