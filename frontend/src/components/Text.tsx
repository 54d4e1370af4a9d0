import { type ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { type ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { MAX_FONT_SCALE } from "@/theme/metrics";
import { TYPE, type TypeName } from "@/theme/type";

type Props = TextProps & { variant?: TypeName; tone?: ColorName };

export function Text({
  variant = "body",
  tone,
  style,
  ...props
}: Props): ReactElement {
  const { ink } = useTheme();
  const usualTone = variant === "label" ? "muted" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text, TYPE[variant], ink[tone ?? usualTone], style]}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser too, a long unbroken name wraps inside its row, and an Arabic or Hebrew one keeps its side.
  text: { minWidth: 0, textAlign: "left" },
});
