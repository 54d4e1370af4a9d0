import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS } from "@/theme/metrics";
import { Text } from "./Text";

type Props = { name: string; size: number };

export function Avatar({ name, size }: Props): ReactElement {
  const { ground } = useTheme();
  const [initial = ""] = name;
  return (
    <View
      aria-hidden
      style={[styles.disc, ground.text, { width: size, height: size }]}
    >
      <Text
        variant="stat"
        tone="onSolid"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.43 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
