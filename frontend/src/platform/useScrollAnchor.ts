import { type RefObject } from "react";
import { type ScrollViewProps } from "react-native";
import { type Scroller } from "./keyboard";

/** Props that keep a scroll view's child at `index` still while those above it grow or shrink. */
export function useScrollAnchor(
  _scroller: RefObject<Scroller | null>,
  index: number,
): ScrollViewProps {
  return { maintainVisibleContentPosition: { minIndexForVisible: index } };
}
