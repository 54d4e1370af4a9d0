import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";

export function LiveDot(): ReactElement {
  const { ground } = useTheme();
  return <View style={[styles.dot, ground.live]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
