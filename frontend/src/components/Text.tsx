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
      style={[styles.wrapping, TYPE[variant], ink[tone ?? usualTone], style]}
    />
  );
}

// Lets a long unbroken name wrap inside a row in browsers too.
const styles = StyleSheet.create({ wrapping: { minWidth: 0 } });
