import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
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
  const slide = useRef<Animation>(null);

  // Not a CSS transition, which a row loses when React moves it among its siblings.
  useLayoutEffect(() => {
    const isStill = matchMedia("(prefers-reduced-motion: reduce)").matches;
    if (previous.current !== transform && !isStill) {
      const row = view.current as unknown as HTMLElement;
      // A second slide takes over from the first: two at once would run on the main thread.
      const isSliding = slide.current?.playState === "running";
      const from = isSliding
        ? getComputedStyle(row).transform
        : previous.current;
      slide.current?.cancel();
      slide.current = row.animate(
        { transform: [from, transform] },
        { duration, easing: "ease-in-out" },
      );
    }
    previous.current = transform;
  }, [transform, duration]);

  return <View ref={view} {...props} style={[style, { transform }]} />;
}
