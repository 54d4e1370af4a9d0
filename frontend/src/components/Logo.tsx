import { type ReactElement } from "react";
import { View } from "react-native";
import { type ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";

/** Plates on a bar, rising like a podium: left, top, width and height in a square of 100. */
const SHAPES = [
  [2, 46, 96, 8],
  [14, 26, 20, 48],
  [40, 10, 20, 80],
  [66, 35, 20, 30],
] as const;
const CORNER = 5;

type Props = { size: number; tone?: ColorName };

export function Logo({ size, tone = "text" }: Props): ReactElement {
  const { colors } = useTheme();
  const scale = size / 100;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {SHAPES.map(([left, top, width, height]) => (
        <View
          key={left}
          style={{
            position: "absolute",
            left: left * scale,
            top: top * scale,
            width: width * scale,
            height: height * scale,
            borderRadius: CORNER * scale,
            backgroundColor: colors[tone],
          }}
        />
      ))}
    </View>
  );
}
