import { type ReactElement, useEffect, useRef } from "react";
import type { BreathingProps } from "./Breathing";

/** The browser's own animation, so that the first screen need not wait for Reanimated. */
export function Breathing({
  children,
  dimTo,
  duration,
}: BreathingProps): ReactElement {
  const box = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
    const animation = box.current?.animate(
      { opacity: [1, dimTo] },
      {
        duration,
        iterations: Infinity,
        direction: "alternate",
        easing: "ease-in-out",
      },
    );
    return () => animation?.cancel();
  }, [dimTo, duration]);

  return <div ref={box}>{children}</div>;
}
