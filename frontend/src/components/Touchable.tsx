import { type ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { pressTiming } from "@/platform/pressTiming";
import { TARGET } from "@/theme/metrics";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressTiming}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
