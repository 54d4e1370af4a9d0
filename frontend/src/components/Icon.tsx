import Ionicons from "@expo/vector-icons/Ionicons";
import { type ComponentProps, type ReactElement } from "react";
import { type StyleProp, type TextStyle } from "react-native";
import { type ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";

export type IconName = ComponentProps<typeof Ionicons>["name"];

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
