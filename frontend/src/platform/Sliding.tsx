import { type ReactElement } from "react";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { type SlidingProps } from "./slidingProps";

/** Slides down to `offset` when it changes. Reanimated jumps instead under reduced motion. */
export function Sliding({
  offset,
  duration,
  style,
  ...props
}: SlidingProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration }) }],
  }));
  return <Animated.View {...props} style={[style, slide]} />;
}
