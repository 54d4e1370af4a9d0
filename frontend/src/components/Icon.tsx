import { type ReactElement } from "react";
import { type StyleProp, StyleSheet, Text, type TextStyle } from "react-native";
import glyphs from "@/assets/icons.json";
import { type ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { ICONS } from "@/theme/type";

/** To use another Ionicon, write its name and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

type Props = {
  name: IconName;
  size?: number;
  tone?: ColorName;
  style?: StyleProp<TextStyle>;
};

export function Icon({
  name,
  size = 20,
  tone = "text",
  style,
}: Props): ReactElement {
  const { ink } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, ink[tone], { fontSize: size }, style]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: ICONS, userSelect: "none" },
});
