import { type ReactNode, useEffect } from "react";

// The whole page ends at the keyboard, so no view has to avoid it.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";

/** Room kept under a focused field for its error line and its button. */
const FIELD_CLEARANCE = "104px";

/**
 * Chrome and Firefox shrink the page for the keyboard, as the viewport tag asks. Safari lays
 * its keyboard over the page and slides the page about, so the body follows what is left.
 */
function fitPage({ height, pageTop, scale }: VisualViewport): void {
  const isZoomed = scale > 1;
  const isCovered =
    !isZoomed && Math.ceil(height) < document.documentElement.clientHeight;
  const { style } = document.body;
  style.height = isCovered ? `${height}px` : "";
  // A transform takes sheets along too, whose position is fixed.
  style.transform = isCovered ? `translateY(${pageTop}px)` : "";
}

function revealFocusedField(): void {
  const field = document.activeElement;
  if (!(field instanceof HTMLInputElement)) return;
  field.style.scrollMarginBottom = FIELD_CLEARANCE;
  field.scrollIntoView({ block: "nearest" });
}

type Props = { children: ReactNode };

export function KeyboardProvider({ children }: Props): ReactNode {
  useEffect(() => {
    const viewport = window.visualViewport;
    if (!viewport) return;
    const listening = new AbortController();
    const { signal } = listening;
    const fit = (): void => fitPage(viewport);
    viewport.addEventListener("scroll", fit, { signal });
    viewport.addEventListener("resize", fit, { signal });
    viewport.addEventListener("resize", revealFocusedField, { signal });
    return () => listening.abort();
  }, []);
  return children;
}
