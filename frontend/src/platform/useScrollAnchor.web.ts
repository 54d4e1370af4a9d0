import { type RefObject, useLayoutEffect } from "react";
import { type ScrollViewProps } from "react-native";
import { type Scroller } from "./keyboard";

/** A browser's own anchoring can't be told which child to hold, and rests at the top of the page. */
export function useScrollAnchor(
  scroller: RefObject<Scroller | null>,
  index: number,
): ScrollViewProps {
  useLayoutEffect(() => {
    const page: HTMLElement | undefined = scroller.current?.getScrollableNode();
    const content = page?.firstElementChild;
    if (!page || !content) return;
    page.style.overflowAnchor = "none";

    const measure = (): number | undefined => {
      const anchor = content.children[index];
      // A screen further down the stack is hidden, and has no layout.
      return anchor instanceof HTMLElement && anchor.offsetParent
        ? anchor.offsetTop
        : undefined;
    };
    let anchorTop = measure();
    // Noted beforehand, since a page that shrinks at its end has already been pulled back.
    let scrolled = page.scrollTop;
    const noteScroll = (): void => void (scrolled = page.scrollTop);
    // It runs between layout and paint, so no frame shows the jump.
    const observer = new ResizeObserver(() => {
      const before = anchorTop;
      anchorTop = measure();
      if (
        before !== undefined &&
        anchorTop !== undefined &&
        anchorTop !== before
      )
        page.scrollTop = scrolled + anchorTop - before;
    });
    observer.observe(content);
    page.addEventListener("scroll", noteScroll);
    return () => {
      observer.disconnect();
      page.removeEventListener("scroll", noteScroll);
    };
  }, [scroller, index]);
  return {};
}
