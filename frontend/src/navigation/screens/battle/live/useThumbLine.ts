import { LIMITS } from "@workout-battle/core/rules";
import { createRef, type RefObject, useState } from "react";
import { type ScrollViewProps, type View, type ViewProps } from "react-native";
import { type Scroller } from "@/platform/keyboard";
import { useScrollAnchor } from "@/platform/useScrollAnchor";
import { SPACE } from "@/theme/metrics";

/** Room under the thumb line for the newest sets. */
const ROOM_BELOW = 104;
/** Room above it for the top of a wordy card, which comes first on a short screen. */
const ROOM_ABOVE = 300;

interface ThumbLine {
  scrollProps: ScrollViewProps;
  headProps: ViewProps;
  cardProps: (card: number) => ViewProps;
  addSetRefs: RefObject<View | null>[];
  /** The card that the user last touched or scrolled to. */
  current: number;
  bringUnderThumb: (card: number) => void;
  /** The least height of the last card's block, for the page to scroll as far as it must. */
  tailHeight: number;
}

/**
 * Scrolls a page of one head and several cards. The current card stays still when
 * anything above it changes, and any card's Add set can be brought to one same spot.
 */
export function useThumbLine(
  scroller: RefObject<Scroller | null>,
  head: RefObject<View | null>,
): ThumbLine {
  // Made once, since a card that is given a new ref is drawn again.
  const [addSetRefs] = useState(() =>
    Array.from({ length: LIMITS.exercises.max }, createRef<View>),
  );
  const [current, setCurrent] = useState(0);
  // Someone who unfolds the leaderboard wants the cards to move, not the board.
  const [isHeadHeld, setHeadHeld] = useState(false);
  const [pageHeight, setPageHeight] = useState(0);
  const [leastHeadHeight, setLeastHeadHeight] = useState(Infinity);
  const anchorProps = useScrollAnchor(scroller, isHeadHeld ? 0 : current + 1);

  function hold(card: number): void {
    setCurrent(card);
    setHeadHeld(false);
  }

  /** How far down the page each Add set ends, and how far down the screen the thumb expects one. */
  function measure(): { bottoms: number[]; thumbLine: number } {
    const top = head.current?.getBoundingClientRect().top ?? 0;
    const bottoms = addSetRefs.map(({ current: button }) =>
      button ? button.getBoundingClientRect().bottom - top : Infinity,
    );
    const lowest = Math.max(
      pageHeight - ROOM_BELOW,
      Math.min(ROOM_ABOVE, pageHeight),
    );
    return { bottoms, thumbLine: Math.min(bottoms[0] ?? 0, lowest) };
  }

  function followScroll(offset: number): void {
    const { bottoms, thumbLine } = measure();
    const onScreen = (bottoms[current] ?? Infinity) - offset;
    if (onScreen > 0 && onScreen <= pageHeight) return hold(current);
    const distances = bottoms.map((bottom) =>
      Math.abs(bottom - offset - thumbLine),
    );
    hold(distances.indexOf(Math.min(...distances)));
  }

  function bringUnderThumb(card: number): void {
    const { bottoms, thumbLine } = measure();
    hold(card);
    // At once: during a glide, the next tap could land on another card's Add set.
    scroller.current?.scrollTo({
      y: (bottoms[card] ?? 0) - thumbLine,
      animated: false,
    });
  }

  /** On a small phone the first Add set may lie below the screen, so the page opens scrolled to it. */
  function takeHeight(height: number): void {
    const hidden = (measure().bottoms[0] ?? 0) + SPACE.xs - height;
    if (pageHeight === 0 && height > 0 && hidden > 0 && hidden < Infinity)
      scroller.current?.scrollTo({ y: hidden, animated: false });
    setPageHeight(height);
  }

  return {
    scrollProps: {
      ...anchorProps,
      onLayout: ({ nativeEvent }) => takeHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y),
    },
    headProps: {
      onTouchStart: () => setHeadHeld(true),
      onFocus: () => setHeadHeld(true),
      onLayout: ({ nativeEvent: { layout } }) => {
        // A browser gives a hidden screen no height.
        if (layout.height > 0)
          setLeastHeadHeight((least) => Math.min(least, layout.height));
      },
    },
    cardProps: (card) => ({
      onTouchStart: () => hold(card),
      onFocus: () => hold(card),
    }),
    addSetRefs,
    current,
    bringUnderThumb,
    tailHeight: Math.max(0, pageHeight - leastHeadHeight),
  };
}
