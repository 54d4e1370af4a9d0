import { type ReactElement, type ReactNode, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

export type BreathingProps = {
  children: ReactNode;
  dimTo: number;
  duration: number;
};

/** Fades its children out and in for as long as it is shown. */
export function Breathing({
  children,
  dimTo,
  duration,
}: BreathingProps): ReactElement {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(dimTo, { duration }), -1, true));
  }, [opacity, dimTo, duration]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
