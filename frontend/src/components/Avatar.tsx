import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme/colors";
import { RADIUS } from "../theme/metrics";
import { Text } from "./Text";

type Props = { name: string; size?: number };

export function Avatar({ name, size = 40 }: Props): ReactElement {
  const colors = useColors();
  const [initial = ""] = name;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors.text },
      ]}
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
