import createIconSet from "@expo/vector-icons/createIconSet";
import { type ReactElement } from "react";
import { type StyleProp, type TextStyle } from "react-native";
import glyphs from "@/assets/icons.json";
import font from "@/assets/icons.ttf";
import { type ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";

/** To use another Ionicon, write its name and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet<IconName, "icons">(glyphs, "icons", font);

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
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={style}
    />
  );
}
