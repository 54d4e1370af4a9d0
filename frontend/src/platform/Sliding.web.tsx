import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { type SlidingProps } from "./slidingProps";

/** The browser animates off the main thread, where Reanimated's frames would delay a tap. */
export function Sliding({
  offset,
  duration,
  style,
  ...props
}: SlidingProps): ReactElement {
  const view = useRef<View>(null);
  const transform = `translateY(${offset}px)`;
  const previous = useRef(transform);
  const isStill = useReducedMotion();

  // Not a CSS transition, which a row loses when React moves it among its siblings.
  useLayoutEffect(() => {
    if (previous.current !== transform && !isStill)
      (view.current as unknown as HTMLElement).animate(
        { transform: [previous.current, transform] },
        { duration, easing: "ease-in-out" },
      );
    previous.current = transform;
  }, [transform, duration, isStill]);

  return <View ref={view} {...props} style={[style, { transform }]} />;
}
