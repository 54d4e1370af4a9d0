import { type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS } from "@/theme/metrics";
import { Text } from "./Text";

const TONES = {
  plain: { ground: "fill", ink: "text" },
  gold: { ground: "gold", ink: "onGold" },
  premium: { ground: "premium", ink: "onPremium" },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

type Props = { label: ReactNode; tone?: keyof typeof TONES };

export function Badge({ label, tone = "plain" }: Props): ReactElement {
  const theme = useTheme();
  const { ground, ink } = TONES[tone];
  return (
    <Text
      variant="badge"
      tone={ink}
      style={[styles.badge, theme.ground[ground]]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    overflow: "hidden",
  },
});
