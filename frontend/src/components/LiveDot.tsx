import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme/colors";

export function LiveDot(): ReactElement {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colors.live }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
