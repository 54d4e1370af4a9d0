import { type ReactElement } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { pressTiming } from "@/platform/pressTiming";
import { isSecondTap } from "@/platform/touchWatch";
import { TARGET } from "@/theme/metrics";

type Props = Omit<PressableProps, "style" | "onPress"> & {
  onPress?: () => void;
  /** For a stepper, where every tap counts. Other controls ignore the second tap of a double tap. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({
  onPress,
  repeats = false,
  style,
  ...props
}: Props): ReactElement {
  function press(event: GestureResponderEvent): void {
    // Preventing the default keeps a browser from following a link.
    if (!repeats && isSecondTap(event)) event.preventDefault();
    else onPress?.();
  }

  return (
    <Pressable
      role="button"
      {...pressTiming}
      {...props}
      onPress={press}
      // Without this, VoiceOver imitates a finger.
      onAccessibilityTap={props.disabled ? undefined : () => onPress?.()}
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
