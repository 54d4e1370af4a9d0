import { type ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { type ColorName, useColors } from "../theme/colors";
import { MAX_FONT_SCALE } from "../theme/metrics";
import { TYPE, type TypeName } from "../theme/type";

type Props = TextProps & { variant?: TypeName; tone?: ColorName };

export function Text({
  variant = "body",
  tone = variant === "label" ? "muted" : "text",
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.wrapping, TYPE[variant], { color: colors[tone] }, style]}
    />
  );
}

// Lets a long unbroken name wrap inside a row in browsers too.
const styles = StyleSheet.create({ wrapping: { minWidth: 0 } });
